"""Reads the app's bundled map, so that simulated imagery and roads agree with its coasts and towns."""

from functools import cache, lru_cache
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from couplet.layers.grids.mercator import Tile

ARCHIVE_PATH = Path(__file__).parents[3] / "assets/basemap/tiles.db"
MAX_LEVEL = 8

Features = list[tuple[BaseGeometry, dict[str, Any]]]


@cache
def read_index() -> dict[Tile, tuple[int, int]]:
    """Return the start and end offset of each stored tile. The layout is in docs/base-map.md."""
    tile_count = int(np.fromfile(ARCHIVE_PATH, "<u4", 1)[0])
    words = np.fromfile(ARCHIVE_PATH, "<u4", 2 * tile_count + 1, offset=4).tolist()
    keys, offsets = words[:tile_count], words[tile_count:]
    return {
        Tile(key >> 16, key >> 8 & 255, key & 255): (offsets[index], offsets[index + 1])
        for index, key in enumerate(keys)
    }


@lru_cache(32)
def decode_stored_tile(tile: Tile) -> dict[str, Features]:
    start, end = read_index()[tile]
    content = np.fromfile(ARCHIVE_PATH, np.uint8, end - start, offset=start).tobytes()

    def to_world(feature: dict[str, Any], extent: int) -> BaseGeometry:
        geometry = shape(feature["geometry"])
        return shapely.transform(geometry, lambda points: (points / extent + (tile.x, tile.y)) / 2**tile.zoom)

    return {
        name: [(to_world(feature, layer["extent"]), feature["properties"]) for feature in layer["features"]]
        for name, layer in mapbox_vector_tile.decode(content, default_options={"y_coord_down": True}).items()
    }


def read_features(tile: Tile, layer_name: str) -> Features:
    """Return a layer of `tile` or of its nearest stored ancestor, in Web Mercator from 0 to 1."""
    while tile not in read_index():
        tile = Tile(tile.zoom - 1, tile.x >> 1, tile.y >> 1)
    return decode_stored_tile(tile).get(layer_name, [])
