"""The bundled map's highways, with section-line roads between them. Each region is one bundled tile."""

from dataclasses import dataclass

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from couplet.basemaps.models import Road, RoadLayer, ShieldKind
from couplet.basemaps.road_tiles import get_tile_box
from couplet.basemaps.shape_sets import WORLD
from couplet.layers.grids.mercator import Tile
from dev.basemaps.bundled_tiles import MAX_LEVEL, read_features

# The tiles over the contiguous United States.
COLUMNS, ROWS = range(39, 81), range(88, 110)
LAYERS: tuple[RoadLayer, ...] = ("motorway", "primary", "secondary", "local")
SHIELD_KINDS: dict[str, ShieldKind] = {"interstate": "interstate", "federal": "federal"}
# About 3 km.
NUMBERED_STRETCH_RADIUS = 1e-4
SECTION_ROAD_COUNT = 10


def convert_to_degrees(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.transform(geometry, lambda points: np.column_stack(WORLD.to_lon_lat(*points.T)))


def create_highways(tile: Tile) -> list[Road]:
    """The bundled map has route numbers only as points, so each numbers the stretch of road around it."""
    lines = [
        (line, layer)
        for layer in LAYERS
        for line in shapely.get_parts([geometry for geometry, _ in read_features(tile, layer)])
    ]
    index = shapely.STRtree([line for line, _ in lines])
    roads = [Road(convert_to_degrees(line), layer, None) for line, layer in lines]
    for points, properties in read_features(tile, "shield"):
        shield = (SHIELD_KINDS.get(properties["kind"], "route"), str(properties["name"]))
        for point in shapely.get_parts(points):
            for line_index in index.query_nearest(point, all_matches=False):
                line, layer = lines[line_index]
                stretch = line.intersection(point.buffer(NUMBERED_STRETCH_RADIUS))
                roads.append(Road(convert_to_degrees(stretch), layer, shield))
    return roads


def create_section_roads(tile: Tile) -> list[Road]:
    """A grid with gaps, whose junctions are displaced alike in neighbouring tiles."""
    steps = np.arange(SECTION_ROAD_COUNT + 1)
    column, row = np.meshgrid(tile.x * SECTION_ROAD_COUNT + steps, tile.y * SECTION_ROAD_COUNT + steps)
    x = column + 0.25 * np.sin(column * 2.3) + 0.04 * np.sin(row * 1.7 + column)
    y = row + 0.25 * np.sin(row * 2.9) + 0.04 * np.sin(column * 1.3 + row)
    junctions = np.stack([x, y], axis=-1) / (SECTION_ROAD_COUNT << tile.zoom)
    pairs = [(junctions[:-1, :-1], junctions[:-1, 1:]), (junctions[:-1, :-1], junctions[1:, :-1])]
    segments = np.concatenate([np.stack(pair, axis=2).reshape(-1, 2, 2) for pair in pairs])
    is_built = np.random.default_rng([tile.x, tile.y]).random(len(segments)) < 0.8
    land = shapely.union_all(shapely.make_valid([geometry for geometry, _ in read_features(tile, "land")]))
    lines = shapely.get_parts(shapely.intersection(shapely.linestrings(segments[is_built]), land))
    return [Road(convert_to_degrees(line), "local", None) for line in lines if line.length > 0]


@dataclass
class SimulatedRoads:
    cache_name: str = "simulated"
    credit: str = "Simulated"

    def fetch_regions(self) -> dict[str, BaseGeometry]:
        return {
            f"{x}-{y}": convert_to_degrees(get_tile_box(Tile(MAX_LEVEL, x, y))) for x in COLUMNS for y in ROWS
        }

    def fetch_roads(self, region_id: str) -> list[Road]:
        tile = Tile(MAX_LEVEL, *map(int, region_id.split("-")))
        return create_highways(tile) + create_section_roads(tile)
