"""Shapes in Web Mercator, where the world is the unit square and y points south, with their properties."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from couplet.layers.grids.mercator import Window

WORLD = Window(world_size=1, left=0, top=0, size=1)
# About 3 m.
SIMPLIFY_TOLERANCE = 1e-7
CACHED_SET_COUNT = 24


@dataclass(frozen=True)
class ShapeSet:
    index: shapely.STRtree
    properties: list[Any]

    def find_shapes(self, area: BaseGeometry) -> list[tuple[BaseGeometry, Any]]:
        indexes = self.index.query(area, predicate="intersects")
        return [(self.index.geometries[index], self.properties[index]) for index in sorted(indexes)]


def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    return np.column_stack(WORLD.to_offsets(coordinates[:, 0], coordinates[:, 1]))


def encode_shape_set(geometries: Sequence[BaseGeometry], properties: Sequence[object]) -> bytes:
    """`geometries` are in degrees, and `properties` has one JSON value for each."""
    projected = shapely.transform(geometries, project_coordinates)
    simplified = shapely.simplify(projected, SIMPLIFY_TOLERANCE, preserve_topology=False)
    # Python converts to and from hexadecimal many times faster than GEOS.
    return json.dumps([[wkb.hex() for wkb in shapely.to_wkb(simplified)], properties]).encode()


@lru_cache(CACHED_SET_COUNT)
def read_shape_set(path: Path) -> ShapeSet:
    geometries, properties = json.loads(path.read_bytes())
    return ShapeSet(shapely.STRtree(shapely.from_wkb(list(map(bytes.fromhex, geometries)))), properties)
