import json
from collections.abc import Iterable

import shapely
from shapely.affinity import translate
from shapely.errors import ShapelyError

from couplet.alerts.schemas import MultiPolygonCoordinates
from couplet.errors import DecodeError

# A forecaster's polygon has at most 20 vertices and is served unchanged.
MAX_EXACT_VERTEX_COUNT = 32
SIMPLIFY_TOLERANCE_DEG = 0.005
DECIMAL_COUNT = 3
WORLD = shapely.box(-180, -90, 180, 90)


def get_polygons(geometry: shapely.Geometry) -> list[shapely.Polygon]:
    if isinstance(geometry, shapely.Polygon):
        return [] if geometry.is_empty else [geometry]
    if isinstance(geometry, shapely.MultiPolygon | shapely.GeometryCollection):
        return [polygon for part in geometry.geoms for polygon in get_polygons(part)]
    return []


def split_at_antimeridian(polygon: shapely.Polygon) -> list[shapely.Polygon]:
    """Return valid polygons within 180 degrees. A ring wider than 180 degrees crosses the antimeridian."""
    west, _, east, _ = polygon.bounds
    if east - west > 180:
        polygon = shapely.transform(polygon, lambda points: points + (points < 0) * [360, 0])
    valid = shapely.make_valid(polygon)
    if WORLD.covers(valid):
        return get_polygons(valid)
    return [part for lon in (-360, 0, 360) for part in get_polygons(translate(valid, lon) & WORLD)]


def parse_geometry(geojson: object) -> shapely.MultiPolygon:
    """Read the area of a parsed GeoJSON geometry."""
    try:
        polygons = get_polygons(shapely.from_geojson(json.dumps(geojson)))
        area = merge_areas(part for polygon in polygons for part in split_at_antimeridian(polygon))
    except ShapelyError as error:
        raise DecodeError(f"the GeoJSON geometry is invalid: {error}") from error
    if area.is_empty:
        raise DecodeError("the GeoJSON geometry has no area")
    return area


def merge_areas(areas: Iterable[shapely.Geometry]) -> shapely.MultiPolygon:
    return shapely.MultiPolygon(get_polygons(shapely.union_all(list(areas))))


def convert_to_coordinates(area: shapely.Geometry) -> MultiPolygonCoordinates:
    """Round the vertices. A detailed outline grows before it is simplified, so it excludes no coast."""
    if shapely.get_num_coordinates(area) > MAX_EXACT_VERTEX_COUNT:
        margin_deg = SIMPLIFY_TOLERANCE_DEG + 10**-DECIMAL_COUNT
        area = shapely.buffer(area, margin_deg, quad_segs=2).simplify(SIMPLIFY_TOLERANCE_DEG) & WORLD
    return [
        [
            [(round(point[0], DECIMAL_COUNT), round(point[1], DECIMAL_COUNT)) for point in ring.coords]
            for ring in (polygon.exterior, *polygon.interiors)
        ]
        for polygon in get_polygons(area)
    ]


def convert_to_area(coordinates: MultiPolygonCoordinates) -> shapely.Geometry:
    return shapely.make_valid(shapely.MultiPolygon([(shell, holes) for shell, *holes in coordinates]))
