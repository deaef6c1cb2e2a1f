from datetime import UTC, datetime

import numpy as np
import pytest

from couplet.radar.frame_options import StormMotion, round_storm_motion
from couplet.radar.storm_relative import subtract_storm_motion
from couplet.radar.sweep import NO_DATA_CODE, RANGE_FOLDED_CODE, Sweep

AZIMUTHS_DEG = np.arange(360, dtype=np.float32) + 0.5
VALUE_TABLE = (np.arange(256, dtype=np.float32) - 129) / 2


def create_west_wind_sweep(speed_mps, tilt_deg=0.5, nyquist_mps=None):
    radial_mps = speed_mps * np.sin(np.radians(AZIMUTHS_DEG)) * np.cos(np.radians(tilt_deg))
    nyquist_velocities_mps = None
    if nyquist_mps:
        radial_mps = (radial_mps + nyquist_mps) % (2 * nyquist_mps) - nyquist_mps
        nyquist_velocities_mps = np.full(360, nyquist_mps, np.float32)
    codes = np.repeat(np.rint(2 * radial_mps + 129).astype(np.uint8)[:, None], 100, axis=1)
    time = datetime(2026, 5, 20, tzinfo=UTC)
    return Sweep(
        "VEL", tilt_deg, time, AZIMUTHS_DEG, 1, 2000, 250, codes, VALUE_TABLE, nyquist_velocities_mps
    )


@pytest.mark.parametrize(
    "arguments", [{}, {"tilt_deg": 19.5}, {"nyquist_mps": 26}], ids=["level", "steep", "aliased"]
)
def test_air_that_moves_with_the_storm_is_at_rest(arguments):
    motion = StormMotion(from_deg=270, speed_mps=40)
    sweep = subtract_storm_motion(create_west_wind_sweep(40, **arguments), motion)
    assert np.abs(sweep.decode_values()).max() < 0.3


def test_calm_air_is_outbound_where_the_storm_comes_from():
    sweep = subtract_storm_motion(create_west_wind_sweep(0), StormMotion(from_deg=180, speed_mps=15))
    assert sweep.decode_values()[180, 0] == pytest.approx(15, abs=0.05)


def test_missing_and_range_folded_gates_are_kept():
    velocity = create_west_wind_sweep(10)
    velocity.codes[90, :2] = NO_DATA_CODE, RANGE_FOLDED_CODE
    sweep = subtract_storm_motion(velocity, StormMotion(from_deg=240, speed_mps=15))
    assert sweep.codes[90, :2].tolist() == [NO_DATA_CODE, RANGE_FOLDED_CODE]


def test_direction_just_west_of_north_rounds_to_north():
    assert round_storm_motion(358, 12.3) == StormMotion(from_deg=0, speed_mps=12.5)
