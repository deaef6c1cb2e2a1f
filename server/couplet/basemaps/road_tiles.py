"""Cuts roads into Mapbox Vector Tiles with the layers of the app's bundled map."""

from collections import defaultdict
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from mapbox_vector_tile.encoder import on_invalid_geometry_make_valid
from shapely.geometry.base import BaseGeometry

from couplet.basemaps.shape_sets import ShapeSet
from couplet.layers.grids.mercator import Tile

EXTENT = 4096
# Lines reach past the tile's edge, so that their caps are never visible.
BUFFER = 48
SIMPLIFY_TOLERANCE = 1.5
SHIELD_SPACING = EXTENT / 6
# A route that only touches the tile gets no shield.
MIN_SHIELD_LINE_LENGTH = EXTENT / 40


def get_tile_box(tile: Tile, buffer: int = 0) -> BaseGeometry:
    size, margin = 0.5**tile.zoom, buffer / EXTENT
    left, top, width = (tile.x - margin) * size, (tile.y - margin) * size, (1 + 2 * margin) * size
    return shapely.box(left, top, left + width, top + width)


def cut_shapes(geometries: list[BaseGeometry], tile: Tile, buffer: int) -> list[BaseGeometry]:
    """Return the parts inside the tile, in tile units."""
    clipped = shapely.clip_by_rect(geometries, *get_tile_box(tile, buffer).bounds)
    scaled = shapely.transform(clipped, lambda points: (points * 2**tile.zoom - (tile.x, tile.y)) * EXTENT)
    return list(shapely.get_parts(scaled[~shapely.is_empty(scaled)]))


def merge_lines(lines: list[BaseGeometry], tile: Tile, buffer: int) -> BaseGeometry:
    merged = shapely.line_merge(shapely.GeometryCollection(cut_shapes(lines, tile, buffer)))
    return shapely.simplify(merged, SIMPLIFY_TOLERANCE, preserve_topology=False)


def get_shield_points(route: BaseGeometry) -> BaseGeometry:
    points: list[shapely.Point] = []
    for line in shapely.get_parts(route):
        if line.length >= MIN_SHIELD_LINE_LENGTH:
            count = int(np.ceil(line.length / SHIELD_SPACING))
            points.extend(
                shapely.line_interpolate_point(line, (np.arange(count) + 0.5) / count, normalized=True)
            )
    return shapely.MultiPoint(points)


def create_layer(name: str, features: list[tuple[BaseGeometry, dict[str, str]]]) -> dict[str, Any]:
    return {
        "name": name,
        "features": [
            {"geometry": shape, "properties": values} for shape, values in features if not shape.is_empty
        ],
    }


def render_road_tile(tile: Tile, outlines: list[BaseGeometry], road_sets: list[ShapeSet]) -> bytes:
    """The `coverage` layer holds `outlines`: inside them, these roads replace the bundled ones."""
    lines_by_layer, lines_by_shield = defaultdict(list), defaultdict(list)
    for road_set in road_sets:
        for line, (layer, shield) in road_set.find_shapes(get_tile_box(tile, BUFFER)):
            lines_by_layer[layer].append(line)
            if shield:
                lines_by_shield[tuple(shield)].append(line)
    coverage = shapely.simplify(cut_shapes(outlines, tile, 0), SIMPLIFY_TOLERANCE)
    shields = [
        (get_shield_points(merge_lines(lines, tile, 0)), {"kind": kind, "name": number})
        for (kind, number), lines in lines_by_shield.items()
    ]
    layers = [
        create_layer("coverage", [(outline, {}) for outline in coverage]),
        *(
            create_layer(name, [(merge_lines(lines, tile, BUFFER), {})])
            for name, lines in lines_by_layer.items()
        ),
        create_layer("shield", shields),
    ]
    options = {"y_coord_down": True, "extents": EXTENT, "on_invalid_geometry": on_invalid_geometry_make_valid}
    content: bytes = mapbox_vector_tile.encode(layers, default_options=options)
    return content
