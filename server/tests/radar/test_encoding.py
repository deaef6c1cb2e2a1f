import gzip
import struct
from dataclasses import replace

import numpy as np
import pytest

from couplet.radar.encoding import decode_scan_data, encode_sweep
from couplet.radar.sweep import Sweep
from dev.level2_builder import DEFAULT_START_TIME


def create_sweep(codes, dtype=np.uint8):
    codes = np.array(codes, dtype)
    return Sweep(
        product_code="REF",
        tilt_deg=0.5,
        start_time=DEFAULT_START_TIME,
        azimuths_deg=np.arange(len(codes), dtype=np.float32) + 0.5,
        radial_width_deg=1,
        gate_start_m=2000,
        gate_size_m=250,
        codes=codes,
        value_table=np.arange(np.iinfo(dtype).max + 1, dtype=np.float32) / 2 - 33,
    )


def create_folded_sweep():
    """20, 24, 28 and 24 m/s at a Nyquist velocity of 26 m/s."""
    sweep = create_sweep([[106, 114, 18, 114]])
    return replace(sweep, product_code="VEL", nyquist_velocities_mps=np.array([26], np.float32))


def decode_values(encoded):
    data = decode_scan_data(encoded.data, len(encoded.sweep.codes))
    return data.value_table[data.codes]


def build_scan(encoded):
    return encoded.build_scan(site_id="KTLX", provider_id="noaa", provider_name="NOAA", data_path="/data")


def test_data_is_gzip_of_table_azimuths_and_codes():
    sweep = create_sweep([[0, 1, 2], [3, 4, 255]])
    expected = struct.pack("<258f6B", *sweep.value_table, 0.5, 1.5, 0, 1, 2, 3, 4, 255)
    assert gzip.decompress(encode_sweep(sweep).data) == expected


def test_empty_trailing_gates_count_in_the_scan():
    scan = build_scan(encode_sweep(create_sweep([[5, 0, 0], [5, 0, 0]])))
    assert (scan.radial_count, scan.gate_count) == (2, 3)


def test_wide_sweep_with_254_distinct_values_is_exact():
    sweep = create_sweep([np.arange(2, 256) ** 2], np.uint16)
    assert decode_values(encode_sweep(sweep)).tolist() == sweep.decode_values().tolist()


@pytest.mark.parametrize("value_count", [255, 1021, 65534])
def test_wide_sweep_is_within_half_of_a_254th_of_its_range(value_count):
    sweep = create_sweep([np.arange(value_count) + 2], np.uint16)
    values = sweep.decode_values()
    assert np.abs(decode_values(encode_sweep(sweep)) - values).max() <= np.ptp(values) / 508


def create_dealiased_sweep(range_mps):
    return replace(create_sweep([np.arange(2 * range_mps + 1) + 2], np.uint16), product_code="VEL")


def test_velocity_with_a_range_under_127_mps_is_exact():
    sweep = create_dealiased_sweep(126)
    assert decode_values(encode_sweep(sweep)).tolist() == sweep.decode_values().tolist()


def test_velocity_with_a_wider_range_has_steps_of_1_mps():
    values = decode_values(encode_sweep(create_dealiased_sweep(150)))
    assert np.median(np.diff(np.unique(values))) == 1


@pytest.mark.parametrize("range_mps", [127, 150, 254, 400])
def test_wide_velocity_is_within_half_of_a_254th_of_its_range(range_mps):
    sweep = create_dealiased_sweep(range_mps)
    assert np.abs(decode_values(encode_sweep(sweep)) - sweep.decode_values()).max() <= range_mps / 508


def test_wide_sweep_keeps_no_data_and_range_folding():
    encoded = encode_sweep(create_sweep([[0, 1, 900]], np.uint16))
    assert decode_scan_data(encoded.data, 1).codes.tolist() == [[0, 1, 2]]


def test_wide_sweep_without_echoes_is_encoded():
    encoded = encode_sweep(create_sweep([[0, 0]], np.uint16))
    assert decode_scan_data(encoded.data, 1).codes.tolist() == [[0, 0]]


def test_velocity_is_dealiased_by_default():
    encoded = encode_sweep(create_folded_sweep())
    assert decode_values(encoded).tolist() == [[20, 24, 28, 24]]
    assert not build_scan(encoded).is_raw_velocity


def test_raw_velocity_is_labelled():
    encoded = encode_sweep(create_folded_sweep(), keep_raw_velocity=True)
    assert decode_values(encoded).tolist() == [[20, 24, -24, 24]]
    assert build_scan(encoded).is_raw_velocity
