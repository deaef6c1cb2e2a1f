import gzip
import json

import numpy as np
import pytest
import shapely

from couplet.layers.grids.grid import NOTHING_DETECTED, Geometry, Grid
from couplet.layers.grids.mercator import Tile
from couplet.layers.grids.rendering import render_isoline_tile
from tests.layers.grids.builders import locate_pixel

GLOBAL_GEOMETRY = Geometry("", 0, 90, 1, -1, 360, 181)
GLOBAL_LATITUDES = np.tile(np.arange(90.0, -91, -1)[:, None], 360)


def trace_lines(frame, tile):
    """Return the lines of each (level, unit)."""
    features = json.loads(gzip.decompress(render_isoline_tile(frame.path, frame.product, tile)))["features"]
    return {
        (feature["properties"]["level"], feature["properties"]["unit"]): feature["geometry"]["coordinates"]
        for feature in features
    }


def store_single_cell(store_frame, value, product_id):
    values = np.full((200, 200), NOTHING_DETECTED)
    values[20, 20] = value
    return store_frame([Grid(Geometry("", -97.5, 35.5, 0.01, -0.01, 200, 200), values)], product_id)


@pytest.mark.parametrize(("level", "expected_lat"), [((10, "°C"), 20), ((60, "°F"), 31.11)])
def test_isotherm_of_each_unit_lies_at_its_value(store_frame, level, expected_lat):
    frame = store_frame([Grid(GLOBAL_GEOMETRY, GLOBAL_LATITUDES / 2)], "temperature")
    (line,) = trace_lines(frame, Tile(3, 1, 3))[level]
    assert [lat for _, lat in line] == pytest.approx([expected_lat] * len(line), abs=0.1)


@pytest.mark.parametrize(("west_x", "east_x"), [(3, 4), (7, 0)], ids=["longitude 0", "antimeridian"])
def test_lines_of_adjacent_tiles_meet(store_frame, west_x, east_x):
    values = GLOBAL_LATITUDES / 2 + 3 * np.sin(np.radians(6 * np.arange(360)))
    frame = store_frame([Grid(GLOBAL_GEOMETRY, values)], "temperature")
    (west_line,), (east_line,) = (trace_lines(frame, Tile(3, x, 3))[10, "°C"] for x in (west_x, east_x))
    (west_lon, west_lat), (east_lon, east_lat) = max(west_line), min(east_line)
    assert (west_lon % 360, west_lat) == pytest.approx((east_lon % 360, east_lat), abs=0.001)


def test_edge_of_coverage_is_not_an_isoline(store_frame):
    frame = store_frame([Grid(Geometry("", -99, 37, 1, -1, 4, 4), np.full((4, 4), 25.0))], "temperature")
    assert trace_lines(frame, locate_pixel(-98, 36, 4)[0]) == {}


@pytest.mark.parametrize("zoom", [2, 5, 7])
def test_single_hail_cell_has_a_contour_for_each_threshold_it_reaches(store_frame, zoom):
    lines = trace_lines(store_single_cell(store_frame, 25.4, "hail-size"), locate_pixel(-97.3, 35.3, zoom)[0])
    assert lines.keys() == {(10, "mm"), (20, "mm"), (0.5, "in"), (1, "in")}


def test_contour_surrounds_its_cell(store_frame):
    lines = trace_lines(
        store_single_cell(store_frame, 90, "hail-probability"), locate_pixel(-97.3, 35.3, 7)[0]
    )
    assert shapely.Polygon(lines[10, "%"][0]).contains(shapely.Point(-97.3, 35.3))
