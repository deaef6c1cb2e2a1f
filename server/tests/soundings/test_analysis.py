import json

import metpy.calc as mpcalc
import numpy as np
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from metpy.units import units

from couplet.errors import NotFoundError
from couplet.soundings.analysis.sounding import create_sounding


@pytest.fixture
def analyze(create_launch):
    return lambda levels: create_sounding(create_launch(levels), "Test")


def clear_fields(levels, *fields):
    for level in levels:
        level.update(dict.fromkeys(fields))


def get_known_names(sounding):
    return set(sounding.indices.model_dump(exclude_none=True))


def test_computes_every_index_of_a_complete_profile(levels, analyze):
    assert None not in analyze(levels).indices.model_dump().values()


@pytest.mark.parametrize("parcel", ["surface_based", "mixed_layer", "most_unstable"])
def test_cape_and_cin_equal_metpy_for_an_elevated_moist_layer(levels, analyze, parcel):
    levels[0].update(tmpc=22, dwpc=16)
    levels[1].update(dwpc=20)
    arrays = [
        units.Quantity([float(level[field]) for level in levels], unit)
        for field, unit in (("pres", "hPa"), ("tmpc", "degC"), ("dwpc", "degC"))
    ]
    expected = [quantity.m for quantity in getattr(mpcalc, f"{parcel}_cape_cin")(*arrays)]
    indices = analyze(levels).indices
    assert [getattr(indices, f"{parcel}_{name}") for name in ("cape", "cin")] == pytest.approx(
        expected, abs=0.5
    )


def test_the_lfc_and_the_el_lie_where_the_path_crosses_the_environment(levels, analyze):
    sounding = analyze(levels)
    path = sounding.parcels.surface_based.path
    buoyancy_c = np.interp(
        -np.log([sounding.indices.surface_based_lfc_hpa, sounding.indices.surface_based_el_hpa]),
        [-np.log(point.pressure_hpa) for point in path],
        [point.virtual_temperature_c - point.environment_virtual_temperature_c for point in path],
    )
    assert buoyancy_c == pytest.approx([0, 0], abs=0.02)


def test_interpolates_the_freezing_level(levels, analyze):
    assert analyze(levels).indices.freezing_level_agl_m == pytest.approx(3800, abs=1)


def test_a_frozen_surface_is_the_freezing_level(levels, analyze):
    levels[0].update(tmpc=-1, dwpc=-2)
    assert analyze(levels).indices.freezing_level_agl_m == 0


def test_computes_the_lapse_rate_from_reported_heights(levels, analyze):
    assert analyze(levels).indices.lapse_rate_700_to_500_hpa_c_per_km == round(20 / 2.68, 2)


def test_saturated_surface_air_condenses_at_the_ground(levels, analyze):
    levels[0]["dwpc"] = levels[0]["tmpc"]
    assert analyze(levels).indices.surface_based_lcl_agl_m == pytest.approx(0, abs=1)


def test_a_stable_profile_has_a_supercell_composite_of_zero(levels, analyze):
    indices = analyze([{**level, "dwpc": level["tmpc"] - 30} for level in levels]).indices
    assert (indices.most_unstable_cape, indices.most_unstable_lfc_hpa, indices.supercell_composite) == (
        0,
        None,
        0,
    )


def test_a_profile_without_winds_loses_only_the_indices_that_need_wind(levels, analyze):
    all_names = get_known_names(analyze(levels))
    clear_fields(levels, "drct", "sknt")
    prefixes = (
        "shear",
        "srh",
        "rightMover",
        "leftMover",
        "meanWind",
        "effective",
        "significant",
        "supercell",
    )
    assert get_known_names(analyze(levels)) == {name for name in all_names if not name.startswith(prefixes)}


def test_shear_needs_a_surface_wind(levels, analyze):
    clear_fields(levels[:1], "drct", "sknt")
    assert analyze(levels).indices.shear_0_to_6_km_mps is None


def test_shear_is_not_interpolated_across_a_wind_gap(levels, analyze):
    clear_fields(levels[1:4], "drct", "sknt")
    assert analyze(levels).indices.shear_0_to_1_km_mps is None


def test_calm_air_has_no_right_mover(levels, analyze):
    indices = analyze([{**level, "sknt": 0} for level in levels]).indices
    assert (indices.shear_0_to_6_km_mps, indices.right_mover_u_mps, indices.srh_0_to_3_km) == (0, None, None)


def test_a_profile_that_ends_at_600_hpa_keeps_only_the_low_level_indices(levels, analyze):
    expected = analyze(levels).indices.model_dump()
    actual = analyze(levels[:6]).indices.model_dump(exclude_none=True)
    assert {"surfaceBasedCin", "surfaceBasedLclHpa", "shear0To1KmMps", "freezingLevelAglM"} <= set(actual)
    assert actual == pytest.approx({name: expected[name] for name in actual}, abs=0.1)


def test_a_profile_that_ends_inside_the_updraft_gives_lower_bounds_and_no_el(levels, analyze):
    complete, truncated = analyze(levels), analyze(levels[:10])
    assert truncated.parcels.most_unstable.is_truncated
    assert truncated.indices.most_unstable_el_hpa is None
    assert 0 < truncated.indices.most_unstable_cape < complete.indices.most_unstable_cape
    assert 0 < truncated.indices.supercell_composite < complete.indices.supercell_composite


def test_cape_continues_above_the_last_dewpoint(levels, analyze):
    expected_cape = analyze(levels).indices.surface_based_cape
    clear_fields(levels[8:], "dwpc")
    assert analyze(levels).indices.surface_based_cape == pytest.approx(expected_cape, rel=0.005)


def test_precipitable_water_needs_dewpoints_aloft(levels, analyze):
    clear_fields(levels[4:], "dwpc")
    assert analyze(levels).indices.precipitable_water_mm is None


def test_cape_is_not_interpolated_across_a_temperature_gap(levels, analyze):
    clear_fields(levels[4:8], "tmpc", "dwpc")
    assert analyze(levels).indices.surface_based_cape is None


@pytest.mark.parametrize("field", ["tmpc", "dwpc"])
def test_no_parcel_is_lifted_without_the_surface_observation(levels, analyze, field):
    clear_fields(levels[:1], field)
    assert analyze(levels).parcels.model_dump(exclude_none=True) == {}


@settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(data=st.data())
def test_any_pattern_of_missing_values_gives_valid_json_or_not_found(levels, analyze, data):
    cells = st.tuples(st.integers(0, len(levels) - 1), st.sampled_from(sorted(levels[0])))
    damaged_levels = [dict(level) for level in levels]
    for index, field in data.draw(st.lists(cells, min_size=8, max_size=60)):
        damaged_levels[index][field] = None
    try:
        sounding = analyze(damaged_levels[: data.draw(st.integers(1, len(levels)))])
    except NotFoundError:
        return
    assert json.dumps(sounding.model_dump(mode="json"), allow_nan=False)
