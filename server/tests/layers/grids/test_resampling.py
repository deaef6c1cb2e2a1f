import numpy as np
import pytest

from couplet.layers.grids.decoders.files import decode_first_grid
from couplet.layers.grids.grid import NOTHING_DETECTED, Geometry, Grid
from couplet.layers.grids.mercator import Tile
from tests.layers.grids.builders import build_lambert_message, locate_pixel

GLOBAL_GEOMETRIES = [Geometry("", first_lon, 90, 0.25, -0.25, 1440, 721) for first_lon in (0, 180)]


def create_regional_grid(values, west=-99, step=0.005):
    return Grid(Geometry("", west, 37, step, -step, values.shape[1], values.shape[0]), values)


def get_tile_maximum(frame, lon, lat, zoom):
    return frame.product.table.to_list()[frame.render_codes(locate_pixel(lon, lat, zoom)[0]).max()]


def test_single_cell_maximum_survives_at_every_zoom(store_frame):
    values = np.full((1101, 1101), NOTHING_DETECTED)
    values[301, 377] = 64
    frame = store_frame([create_regional_grid(values)], "hail-size")
    assert [get_tile_maximum(frame, -97.115, 35.495, zoom) for zoom in range(8)] == [64] * 8


def test_no_cell_is_skipped_when_cells_are_slightly_smaller_than_pixels(store_frame):
    values = np.full((40, 200), NOTHING_DETECTED)
    values[20] = np.tile([-np.inf, 1], 100) * (np.arange(200) + 1) / 4
    frame = store_frame([create_regional_grid(values, west=-98)], "hail-size")
    assert len(np.unique(frame.render_codes(locate_pixel(-97.5, 36.9, 7)[0]))) == 2 + 100


def test_maximum_of_a_lambert_grid_survives_at_every_zoom(store_frame):
    values = np.full((90, 90), -10.0)
    values[41, 37] = 70
    grid = decode_first_grid(build_lambert_message(values, step_m=3000, parameter=(0, 16, 196)))
    lon, lat = grid.geometry.to_lon_lat(np.array([37]), np.array([41]))
    frame = store_frame([grid], "simulated-reflectivity")
    assert [get_tile_maximum(frame, lon[0], lat[0], zoom) for zoom in range(8)] == [70] * 8


def test_no_coverage_differs_from_no_echo(store_frame):
    values = np.array([[np.nan, NOTHING_DETECTED]] * 2)
    frame = store_frame([create_regional_grid(values, step=1)], "composite-reflectivity")
    assert (frame.read_code(-99, 37), frame.read_code(-98, 37)) == (0, 1)


def test_tile_away_from_the_grid_has_no_coverage(store_frame):
    frame = store_frame([create_regional_grid(np.ones((4, 4)))], "temperature")
    assert not frame.render_codes(Tile(5, 20, 20)).any()


def test_smooth_field_is_interpolated(store_frame):
    frame = store_frame([create_regional_grid(np.array([[10.0, 20]] * 2), step=1)], "temperature")
    assert frame.read_value(-98.75, 36.5) == 12.5


def test_missing_cells_do_not_leak_into_interpolation(store_frame):
    frame = store_frame([create_regional_grid(np.array([[10, np.nan]] * 2), step=1)], "temperature")
    assert (frame.read_value(-98.55, 36.5), frame.read_value(-98.45, 36.5)) == (10, None)


def test_reduced_smooth_field_is_averaged(store_frame):
    checkerboard = 20.0 * (np.indices((1200, 1200)).sum(axis=0) % 2)
    assert store_frame([create_regional_grid(checkerboard)], "temperature").read_value(-96, 34, zoom=3) == 10


@pytest.mark.parametrize("geometry", GLOBAL_GEOMETRIES, ids=["GFS", "ECMWF"])
@pytest.mark.parametrize("zoom", [0, 5])
def test_global_grid_has_no_seam(store_frame, geometry, zoom):
    lon = geometry.first_x + 0.25 * np.arange(1440)
    frame = store_frame([Grid(geometry, np.tile(30 * np.sin(np.radians(lon + 30)), (721, 1)))], "temperature")
    values = [frame.read_value(edge_lon, 10, zoom) for edge_lon in (-0.01, 0.01, 179.99, -179.99)]
    assert values == [15, 15, -15, -15]


def test_regional_grid_continues_across_the_antimeridian(store_frame):
    frame = store_frame(
        [create_regional_grid(np.array([[10.0, 20]] * 2), 179.5, 1)], "composite-reflectivity"
    )
    assert [frame.read_value(lon, 37) for lon in (179.9, -179.9, 0)] == [10, 20, None]
