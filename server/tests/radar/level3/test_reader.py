import numpy as np
import pytest

from couplet.errors import DecodeError
from couplet.radar.level3.file import open_level3
from couplet.radar.level3.reader import read_level3_sweep
from couplet.radar.product_codes import HydrometeorClass
from couplet.radar.sweep import NO_DATA_CODE, RANGE_FOLDED_CODE
from dev.level3_builder import RASTER_MESSAGE_CODE, RASTER_THRESHOLDS, ProductSpec, build_product


def read_sweep(**fields):
    return read_level3_sweep(open_level3(build_product(ProductSpec(**fields))))


def read_raster(rows):
    return read_sweep(message_code=RASTER_MESSAGE_CODE, thresholds=RASTER_THRESHOLDS, rows=rows)


def test_super_resolution_reflectivity_is_decoded():
    np.testing.assert_array_equal(read_sweep(message_code=153).decode_values()[0], [np.nan, np.nan, 0, 50])


def test_super_resolution_velocity_is_decoded():
    sweep = read_sweep(message_code=154, thresholds=(-635, 5, 254), rows=[[2, 129]])
    assert sweep.decode_values().tolist() == [[-63.5, 0]]


def test_velocity_is_not_dealiased_again():
    assert read_sweep(message_code=154).nyquist_velocities_mps is None


def test_range_folding_differs_from_no_data():
    assert read_sweep(message_code=154).codes[0, :2].tolist() == [NO_DATA_CODE, RANGE_FOLDED_CODE]


def test_start_azimuths_become_centers():
    assert read_sweep().azimuths_deg.tolist() == [0.25, 0.75]


def test_gate_size_does_not_depend_on_the_gate_count():
    assert read_sweep(tilt_deg=3.1).gate_size_m == 250


def test_negative_tilt_keeps_its_sign():
    assert read_sweep(tilt_deg=-0.2).tilt_deg == -0.2


def test_hydrometeor_levels_become_classes():
    values = read_sweep(message_code=165, rows=[[60, 100]]).decode_values()
    assert values.tolist() == [[HydrometeorClass.RAIN, HydrometeorClass.HAIL]]


def test_range_folding_is_not_a_hydrometeor_class():
    assert read_sweep(message_code=165, rows=[[150, 150]]).codes[0, 0] == RANGE_FOLDED_CODE


def test_echo_tops_are_in_meters_with_or_without_the_topped_flag():
    sweep = read_sweep(message_code=135, thresholds=(127, 1, 2, 128), rows=[[12, 128 + 12]])
    assert sweep.decode_values().tolist() == [[3048, 3048]]


def test_volume_product_has_no_tilt():
    assert read_sweep(message_code=135, thresholds=(127, 1, 2, 128), tilt_deg=19.5).tilt_deg == 0


def test_raster_quadrants_lie_clockwise_from_north():
    values = read_raster([[4, 1], [3, 2]]).decode_values()
    assert values[[180, 540, 900, 1260], 0].tolist() == [5, 10, 15, 20]


def test_raster_values_are_not_interpolated():
    assert np.unique(read_raster([[1, 9], [9, 1]]).decode_values()).tolist() == [5, 45]


def test_radials_of_unequal_length_are_rejected():
    with pytest.raises(DecodeError, match="no valid data array"):
        read_sweep(rows=[[2, 2], [2, 2, 2, 2]])


def test_attribute_product_is_not_a_sweep():
    with pytest.raises(DecodeError, match="not a supported radial or raster product"):
        read_sweep(message_code=32)
