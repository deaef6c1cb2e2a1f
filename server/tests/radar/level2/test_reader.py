import gzip
from datetime import UTC, datetime

import numpy as np
import pytest

from couplet.radar.level2.reader import Level2Reader, read_level2_sweeps
from couplet.radar.sweep import NO_DATA_CODE, RANGE_FOLDED_CODE
from dev.level2_builder import (
    CUT_DURATION,
    DEFAULT_START_TIME,
    DOPPLER_MOMENTS,
    SURVEILLANCE_MOMENTS,
    CutSpec,
    VolumeSpec,
    build_chunks,
    build_uncompressed_volume,
    build_volume,
    create_split_cut,
)


def read_volume(*cuts, **options):
    reader = Level2Reader(build_volume(VolumeSpec(cuts or [CutSpec()], **options)))
    return reader, list(reader.read_sweeps())


def read_product(product_code, *cuts, **options):
    return [sweep for sweep in read_volume(*cuts, **options)[1] if sweep.product_code == product_code]


def get_cut_index(sweep):
    return (sweep.start_time - DEFAULT_START_TIME) / CUT_DURATION


@pytest.mark.parametrize(
    ("moment", "product_code", "code", "expected"),
    [
        ("REF", "REF", 166, 50),
        ("VEL", "VEL", 109, -10),
        ("SW", "SW", 139, 5),
        ("ZDR", "ZDR", 482, 2),
        ("RHO", "CC", 235, 0.985),
        ("PHI", "PHI", 1022, 359.649),
    ],
)
def test_moment_is_scaled_to_its_unit(moment, product_code, code, expected):
    [sweep] = read_product(product_code, CutSpec(moments=[moment], codes={moment: code}))
    assert sweep.decode_values() == pytest.approx(expected, abs=1e-3)


def test_range_folding_is_distinct_from_no_data():
    [sweep] = read_product("VEL", CutSpec(gate_count=2, codes={"VEL": [0, 1]}))
    assert sweep.codes[0].tolist() == [NO_DATA_CODE, RANGE_FOLDED_CODE]


def test_each_sails_repeat_is_a_frame_with_its_own_time():
    cuts = [cut for elevation in (1.5, 2.4, 3.1, 4.0) for cut in (*create_split_cut(), CutSpec(elevation))]
    lowest = [sweep for sweep in read_product("REF", *cuts) if sweep.tilt_deg == 0.5]
    assert list(map(get_cut_index, lowest)) == [0, 3, 6, 9]


def test_split_cut_gives_one_frame_per_product():
    _, sweeps = read_volume(*create_split_cut())
    cut_indexes = [(sweep.product_code, get_cut_index(sweep)) for sweep in sweeps]
    assert cut_indexes == [("REF", 0), ("ZDR", 0), ("PHI", 0), ("CC", 0), ("VEL", 1), ("SW", 1)]


def test_split_cut_with_two_doppler_cuts_gives_one_velocity_frame():
    assert len(read_product("VEL", *create_split_cut(), CutSpec(0.5))) == 1


def test_repeat_without_a_surveillance_cut_gives_reflectivity():
    sweeps = read_product("REF", *create_split_cut(), CutSpec(1.0), CutSpec(0.5))
    assert list(map(get_cut_index, sweeps)) == [0, 2, 3]


def test_moment_with_zero_gates_is_absent():
    assert read_product("REF", CutSpec(moments=["VEL"], empty_moments=["REF"])) == []


def test_unknown_block_is_skipped():
    _, sweeps = read_volume(CutSpec(moments=["CFP", "REF"]))
    assert [sweep.product_code for sweep in sweeps] == ["REF"]


def test_azimuths_are_radial_centers_across_north():
    [sweep] = read_product("REF", CutSpec(azimuths_deg=[359.75, 0.25], radial_width_deg=0.5))
    assert (sweep.azimuths_deg.tolist(), sweep.radial_width_deg) == ([359.75, 0.25], 0.5)


def test_radial_width_comes_from_the_header_despite_jitter():
    [sweep] = read_product("REF", CutSpec(azimuths_deg=[0.25, 0.73, 1.22, 1.71], radial_width_deg=0.5))
    assert 360 / sweep.radial_width_deg == 720


def test_first_gate_starts_half_a_gate_before_its_center():
    [sweep] = read_product("REF", CutSpec(first_gate_center_m=2125, gate_size_m=250))
    assert (sweep.gate_start_m, sweep.gate_size_m) == (2000, 250)


def test_gate_size_is_read_per_sweep():
    sweeps = read_product("REF", CutSpec(0.5, gate_size_m=300), CutSpec(1.0, gate_size_m=150))
    assert [sweep.gate_size_m for sweep in sweeps] == [300, 150]


def test_nyquist_velocity_comes_from_the_doppler_cut():
    surveillance = CutSpec(moments=SURVEILLANCE_MOMENTS, nyquist_velocity_mps=8.5)
    [sweep] = read_product("VEL", surveillance, CutSpec(nyquist_velocity_mps=28))
    assert set(sweep.nyquist_velocities_mps) == {28}


def test_velocity_without_a_nyquist_velocity_is_not_marked_as_aliased():
    [sweep] = read_product("VEL", CutSpec(nyquist_velocity_mps=0))
    assert sweep.nyquist_velocities_mps is None


@pytest.mark.parametrize("has_coverage_pattern", [True, False])
def test_negative_tilt_is_listed_first(has_coverage_pattern):
    reader, _ = read_volume(CutSpec(0.5), CutSpec(-0.2), has_coverage_pattern=has_coverage_pattern)
    assert reader.tilts_deg == [-0.2, 0.5]


def test_tilt_comes_from_the_coverage_pattern():
    sweeps = read_product("REF", CutSpec(0.44), CutSpec(0.83), planned_elevations_deg=[0.48, 0.88])
    assert [sweep.tilt_deg for sweep in sweeps] == [0.5, 0.9]


def test_tilt_comes_from_the_radials_when_the_coverage_pattern_contradicts_them():
    [sweep] = read_product("REF", CutSpec(4.0), planned_elevations_deg=[0.5])
    assert sweep.tilt_deg == 4.0


def test_split_cut_without_a_coverage_pattern_has_one_tilt():
    cuts = CutSpec(0.44, SURVEILLANCE_MOMENTS), CutSpec(0.48, DOPPLER_MOMENTS)
    _, sweeps = read_volume(*cuts, has_coverage_pattern=False)
    assert {sweep.tilt_deg for sweep in sweeps} == {0.4}


def test_day_one_is_the_first_of_january_1970():
    content = bytearray(build_volume(VolumeSpec()))
    content[12:20] = (1).to_bytes(4) + bytes(4)
    reader = Level2Reader(content)
    reader.read_cut()
    assert reader.volume_time == datetime(1970, 1, 1, tzinfo=UTC)


def test_missing_interior_cut_leaves_the_other_sweeps():
    chunks = build_chunks(VolumeSpec([CutSpec(tilt, ["REF"]) for tilt in range(12)]), chunks_per_cut=1)
    del chunks[11]
    assert [sweep.tilt_deg for sweep in read_level2_sweeps(b"".join(chunks))] == [*range(10), 11]


def test_antenna_height_is_ground_plus_feedhorn():
    reader, _ = read_volume(ground_height_m=369, feedhorn_height_m=20)
    assert reader.position.antenna_height_m == 389


def test_tdwr_height_is_not_counted_twice():
    reader, _ = read_volume(ground_height_m=189, feedhorn_height_m=189)
    assert reader.position.antenna_height_m == 189


def test_tdwr_position_in_thousandths_is_converted_to_degrees():
    reader, _ = read_volume(lat=32926, lon=-96968)
    assert (reader.position.lat, reader.position.lon) == (32.926, -96.968)


def test_legacy_volume_states_no_position():
    reader, _ = read_volume(is_legacy=True)
    assert (reader.site_id, reader.position) == ("KTLX", None)


def test_blank_site_id_is_none():
    reader, _ = read_volume(is_legacy=True, site_id="    ")
    assert reader.site_id is None


def test_legacy_gate_geometry_is_read_per_moment():
    _, sweeps = read_volume(CutSpec(first_gate_center_m=-375), is_legacy=True)
    geometries = [(sweep.product_code, sweep.gate_start_m, sweep.gate_size_m) for sweep in sweeps]
    assert geometries == [("REF", -500, 1000), ("VEL", -500, 250), ("SW", -500, 250)]


def test_legacy_sweep_of_367_radials_keeps_each_azimuth():
    azimuths_deg = np.arange(367) * 0.985 % 360
    volume = VolumeSpec([CutSpec(moments=["REF"], azimuths_deg=azimuths_deg)], is_legacy=True)
    [sweep] = read_level2_sweeps(gzip.compress(build_uncompressed_volume(volume)))
    assert sweep.azimuths_deg == pytest.approx(azimuths_deg, abs=0.01)


def read_spliced_sweep(first_cut, second_cut):
    """Radials 0 to 7 follow `first_cut` and radials 8 to 11 follow `second_cut`."""
    first, second = (build_chunks(VolumeSpec([cut]), chunks_per_cut=3) for cut in (first_cut, second_cut))
    return next(read_level2_sweeps(b"".join([*first[:3], second[3]])))


def test_shorter_radials_are_padded_with_no_data():
    sweep = read_spliced_sweep(CutSpec(gate_count=2), CutSpec(gate_count=1))
    assert sweep.codes[7:9].tolist() == [[140, 140], [140, NO_DATA_CODE]]


def test_radials_with_another_gate_size_stay_empty():
    sweep = read_spliced_sweep(CutSpec(gate_size_m=250), CutSpec(gate_size_m=1000))
    assert sweep.codes.any(axis=1).tolist() == [True] * 8 + [False] * 4
