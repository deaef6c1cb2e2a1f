import numpy as np
import pyproj
import pytest

from couplet.errors import DecodeError
from couplet.layers.grids.decoders.files import decode_first_grid
from couplet.layers.grids.encoding import rotate_to_true_north
from couplet.layers.grids.grid import Geometry, Grid
from tests.layers.grids.builders import build_lambert_message

GEOMETRY = Geometry("", -99, 37, 1, -1, 2, 2)


def decode_wind(u, v, is_grid_relative):
    return [
        decode_first_grid(build_lambert_message(np.full((2, 2), value), uvRelativeToGrid=is_grid_relative))
        for value in (u, v)
    ]


@pytest.mark.parametrize(
    ("product_id", "unit", "value", "expected"),
    [
        ("temperature", "K", 293.15, 20),
        ("pressure", "Pa", 101_300, 1013),
        ("precipitation-total", "m", 0.012, 12),
        ("precipitation-total", "kg m**-2", 12, 12),
        ("visible", "1", 0.45, 45),
    ],
)
def test_file_unit_is_converted(store_frame, product_id, unit, value, expected):
    frame = store_frame([Grid(GEOMETRY, np.full((2, 2), float(value)), unit=unit)], product_id)
    assert frame.read_value(-98.5, 36.5) == expected


def test_wind_along_the_grid_axis_gets_the_true_bearing_of_that_axis():
    grids = decode_wind(0, 10, is_grid_relative=1)
    lon, lat = grids[0].geometry.to_lon_lat(np.zeros(2), np.array([0, 0.01]))
    expected_bearing, _, _ = pyproj.Geod(ellps="sphere").inv(lon[0], lat[0], lon[1], lat[1])
    u, v = rotate_to_true_north(*grids)
    assert np.degrees(np.arctan2(u[0, 0], v[0, 0])) == pytest.approx(expected_bearing, abs=0.01)


def test_earth_relative_wind_is_not_rotated():
    u, v = rotate_to_true_north(*decode_wind(0, 10, is_grid_relative=0))
    assert (u[0, 0], v[0, 0]) == (0, 10)


def test_wind_value_is_its_speed(store_frame):
    assert store_frame(decode_wind(6, 8, is_grid_relative=1), "wind").read_value(-120, 38) == 10


def test_components_on_different_grids_are_rejected(store_frame):
    with pytest.raises(DecodeError, match="one grid"):
        store_frame([decode_wind(1, 1, 1)[0], Grid(GEOMETRY, np.ones((2, 2)))], "wind")
