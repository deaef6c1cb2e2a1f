import math
from datetime import UTC, datetime

import pytest

from couplet.soundings.analysis.sounding import create_sounding
from dev.soundings.simulated import SimulatedLaunchProvider

EVENING = datetime(2013, 5, 21, tzinfo=UTC)


@pytest.fixture
def provider(clock):
    return SimulatedLaunchProvider(clock)


def test_a_launch_is_deterministic(provider):
    assert provider.fetch_launch("KOUN", EVENING) == provider.fetch_launch("KOUN", EVENING)


def test_an_evening_launch_supports_the_simulated_supercells(provider):
    indices = create_sounding(provider.fetch_launch("KOUN", EVENING), provider.name).indices
    assert indices.supercell_composite > 4
    assert 62 < math.degrees(math.atan2(indices.right_mover_u_mps, indices.right_mover_v_mps)) < 80


def test_four_days_hold_a_special_launch_and_a_gap(provider):
    hours = [time.hour for time in provider.fetch_times("KOUN", 2013) if time.month == 5 and time.day <= 4]
    assert sorted(hours) == [0, 0, 0, 0, 12, 12, 12, 18]
