import bz2
import gzip
import struct

import eccodes
import numpy as np
import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.layers.grids.decoders.files import decode_first_grid, decode_grib_field
from couplet.layers.grids.decoders.grib_sections import split_fields
from couplet.layers.grids.encoding import get_values
from tests.layers.grids.builders import build_lambert_message, build_lat_lon_message, build_mrms_message

VALUES = [[280, 281, 282], [283, 284, 285]]


def replace_grid_size(message, column_count, row_count):
    field = next(split_fields(message))
    section = bytearray(field.sections[3])
    struct.pack_into(">I", section, 6, column_count * row_count % 2**32)
    struct.pack_into(">II", section, 30, column_count, row_count)
    field.sections[3] = bytes(section)
    return field.to_message()


@pytest.mark.parametrize("packing", ["grid_simple", "grid_complex", "grid_ccsds"])
def test_each_packing_gives_the_same_values(packing):
    grid = decode_first_grid(build_lat_lon_message(VALUES, packing=packing))
    np.testing.assert_allclose(get_values(grid), VALUES, atol=0.01)


@pytest.mark.parametrize("bit_count", [8, 16, 24])
def test_png_of_each_depth_is_read(bit_count):
    grid = decode_first_grid(build_mrms_message(VALUES, bit_count=bit_count))
    np.testing.assert_allclose(get_values(grid), VALUES)


@pytest.mark.parametrize("compress", [gzip.compress, bz2.compress])
def test_compressed_file_is_read(compress):
    assert decode_first_grid(compress(build_lat_lon_message(VALUES))).get_nearest_value(-97.9, 35.9) == 284


def test_point_outside_the_grid_has_no_value():
    assert decode_first_grid(build_lat_lon_message(VALUES)).get_nearest_value(-98.06, 36) is None


def test_cell_masked_by_the_bitmap_has_no_value():
    grid = decode_first_grid(build_lat_lon_message([[np.nan, 1], [2, 3]]))
    assert grid.get_nearest_value(-98, 36) is None


def test_grid_continues_across_longitude_zero():
    grid = decode_first_grid(build_lat_lon_message(VALUES, west=359.9))
    assert [grid.get_nearest_value(lon, 36) for lon in (-0.1, 0, 0.1)] == [280, 281, 282]


def test_lambert_cells_lie_where_eccodes_puts_them():
    message = build_lambert_message(np.arange(12).reshape(3, 4))
    points = eccodes.codes_grib_get_data(eccodes.codes_new_from_message(message))
    grid = decode_first_grid(message)
    assert [grid.get_nearest_value(point["lon"], point["lat"]) for point in points] == list(range(12))


@pytest.mark.parametrize(
    ("parameter", "stored", "expected"),
    [
        ((209, 10, 0), [-999, -99, -3, -1], [np.nan, -np.inf, -3, -1]),
        ((209, 3, 57), [-999, -99, -3, -1], [np.nan, -np.inf, -3, -1]),
        ((209, 3, 28), [-3, -1, 0, 20], [np.nan, -np.inf, 0, 20]),
        ((209, 3, 0), [0, -1, -3, 20], [-np.inf, -1, -3, 20]),
    ],
)
def test_mrms_marks_depend_on_the_product(parameter, stored, expected):
    grid = decode_first_grid(build_mrms_message([stored, stored], parameter))
    np.testing.assert_array_equal(get_values(grid)[0], expected)


@pytest.mark.parametrize("number", [1, 192, 198], ids=["PRMSL", "MSLET", "MSLMA"])
def test_each_sea_level_pressure_is_in_pascals(number):
    message = build_lat_lon_message(VALUES, parameter=(0, 3, number), typeOfFirstFixedSurface=101)
    assert decode_first_grid(message).unit == "Pa"


def test_second_field_of_a_message_inherits_its_grid():
    first, second = (build_lat_lon_message(np.add(VALUES, offset)) for offset in (0, 10))
    sections = next(split_fields(second)).sections
    body = first[16:-4] + b"".join(sections[number] for number in (4, 5, 6, 7)) + b"7777"
    message = first[:8] + (16 + len(body)).to_bytes(8) + body
    assert decode_grib_field(message, 1).get_nearest_value(-98, 36) == 290


def test_absent_field_is_rejected():
    with pytest.raises(DecodeError, match="no field number 2"):
        decode_grib_field(build_lat_lon_message(VALUES), 1)


@pytest.mark.parametrize("content", [b"", b"GRIB", b"<html>Not found</html>", b"GRIB\0\0\0\1" + bytes(20)])
def test_other_content_is_rejected(content):
    with pytest.raises(DecodeError):
        decode_first_grid(content)


def test_every_truncation_is_rejected():
    message = build_lat_lon_message(VALUES)
    for length in range(len(message)):
        with pytest.raises(DecodeError):
            decode_first_grid(message[:length])


def test_corrupt_png_is_rejected():
    with pytest.raises(DecodeError, match="PNG"):
        decode_first_grid(build_mrms_message(VALUES).replace(b"IDAT", b"XXXX"))


def test_png_of_another_size_than_its_grid_is_rejected():
    with pytest.raises(DecodeError, match="does not match"):
        decode_first_grid(replace_grid_size(build_mrms_message(VALUES), 2, 3))


def test_unsupported_projection_is_named():
    with pytest.raises(DecodeError, match="polar_stereographic"):
        decode_first_grid(build_lambert_message(VALUES, gridType="polar_stereographic"))


def test_unsupported_scanning_mode_is_rejected():
    with pytest.raises(DecodeError, match="scanning mode 80"):
        decode_first_grid(build_lambert_message(VALUES, scanningMode=80))


@pytest.mark.parametrize("side", [6000, 50_000])
def test_oversized_grid_is_rejected_before_unpacking(side):
    with pytest.raises(SizeLimitError):
        decode_first_grid(replace_grid_size(build_lat_lon_message(VALUES), side, side))
