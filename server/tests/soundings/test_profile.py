import math

import numpy as np
import pytest

from couplet.errors import NotFoundError
from couplet.soundings.profile import create_profile

NO_MEASUREMENTS = {"tmpc": None, "dwpc": None, "drct": None, "sknt": None}


@pytest.fixture
def clean(create_launch):
    return lambda levels: create_profile(create_launch(levels))


def test_drops_a_standard_level_below_ground(levels, clean):
    profile = clean([{"pres": 1000, "hght": 80, **NO_MEASUREMENTS}, *levels])
    assert (profile.pressure_hpa[0], profile.surface_height_m) == (970, 350)


def test_drops_a_wind_level_just_below_the_surface(levels, clean):
    wind_level = {**levels[0], "pres": 970.3, "hght": 347, "tmpc": None, "dwpc": None}
    assert clean([wind_level, *levels]).pressure_hpa[0] == 970


def test_merges_levels_of_one_pressure(levels, clean):
    wind_level = {**levels[2], "tmpc": None, "dwpc": None}
    levels[2].update(drct=None, sknt=None)
    profile = clean([*levels, wind_level])
    assert len(profile.pressure_hpa) == len(levels)
    assert (profile.temperature_c[2], profile.wind_direction_deg[2]) == (20, 205)


def test_sorts_levels_from_the_surface_upward(levels, clean):
    assert clean(levels[::-1]).pressure_hpa.tolist() == [level["pres"] for level in levels]


@pytest.mark.parametrize("value", [None, math.nan, math.inf, -9999])
def test_reads_a_fill_value_as_missing(levels, clean, value):
    levels[3]["tmpc"] = value
    assert np.isnan(clean(levels).temperature_c[3])


def test_drops_a_wind_speed_without_a_direction(levels, clean):
    levels[3]["drct"] = None
    assert np.isnan(clean(levels).wind_speed_mps[3])


def test_limits_the_dewpoint_to_the_temperature(levels, clean):
    levels[1]["dwpc"] = 25
    assert clean(levels).dewpoint_c[1] == 24


def test_computes_a_missing_surface_height(levels, clean):
    levels[0]["hght"] = None
    assert clean(levels).surface_height_m == pytest.approx(350, abs=10)


def test_replaces_an_implausible_height(levels, clean):
    levels[4]["hght"] = 13150
    assert clean(levels).height_agl_m[4] == pytest.approx(2800, abs=30)


def test_computes_heights_above_ground_when_none_is_reported(levels, clean):
    profile = clean([{**level, "hght": None} for level in levels])
    assert profile.surface_height_m is None
    assert profile.height_agl_m[6] == pytest.approx(5480, abs=50)


def test_reports_a_launch_without_measurements_as_not_found(levels, clean):
    with pytest.raises(NotFoundError):
        clean([{**level, **NO_MEASUREMENTS} for level in levels])
