from dataclasses import replace

import numpy as np
import pytest

from couplet.radar.dealias import dealias_sweep
from couplet.radar.odim.reader import read_odim_sweep
from couplet.radar.sweep import RANGE_FOLDED_CODE
from dev.velocity_fields import (
    compute_agreement,
    create_aliased_sweep,
    read_level2_velocity,
    read_level3_velocity,
    resample_level3_velocity,
)

# The sweep starts in the south-east, as real sweeps start anywhere.
AZIMUTHS_DEG = (np.arange(360, dtype=np.float32) + 135.5) % 360


def create_wind(speed_mps, toward_deg=0):
    return np.outer(speed_mps * np.cos(np.radians(AZIMUTHS_DEG - toward_deg)), np.ones(120))


def keep_sectors(velocities_mps, *sectors_deg):
    is_kept = np.any([(start < AZIMUTHS_DEG) & (end > AZIMUTHS_DEG) for start, end in sectors_deg], axis=0)
    return np.where(is_kept[:, np.newaxis], velocities_mps, np.nan)


def compute_restored_share(velocities_mps, nyquist_mps=26, azimuths_deg=AZIMUTHS_DEG):
    sweep = dealias_sweep(create_aliased_sweep(velocities_mps, azimuths_deg, nyquist_mps))
    return compute_agreement(sweep.decode_values(), velocities_mps, 1)


def test_40_mps_wind_aliased_at_26_mps_is_restored():
    assert compute_restored_share(create_wind(40)) == 1


def test_wind_folded_several_times_is_restored():
    assert compute_restored_share(create_wind(45), nyquist_mps=8) == 1


def test_noisy_field_with_scattered_gaps_is_restored():
    generator = np.random.default_rng(1)
    velocities_mps = generator.normal(create_wind(40), 4)
    velocities_mps[generator.random(velocities_mps.shape) < 0.5] = np.nan
    assert compute_restored_share(velocities_mps) == 1


def test_sectors_with_different_nyquist_velocities_are_restored():
    assert compute_restored_share(create_wind(40), np.where(AZIMUTHS_DEG < 170, 23, 28)) == 1


def test_echo_on_one_side_of_the_radar_is_restored():
    assert compute_restored_share(keep_sectors(create_wind(40, toward_deg=90), (20, 160))) == 1


def test_detached_echo_continues_its_neighbor():
    velocities_mps = create_wind(40)
    velocities_mps[:, 60:100] = np.nan
    velocities_mps[:, 100:] = keep_sectors(velocities_mps, (0, 10))[:, 100:]
    assert compute_restored_share(velocities_mps) == 1


def test_unaliased_echoes_on_opposite_sides_are_unchanged():
    assert compute_restored_share(keep_sectors(create_wind(22), (0, 20), (180, 200))) == 1


def test_speckle_in_calm_air_is_not_unfolded():
    velocities_mps = create_wind(2)
    velocities_mps[100:109, 50:75] = np.nan
    velocities_mps[104, 55:70] = np.arange(15) * 7 % 52 - 26
    assert compute_restored_share(velocities_mps) == 1


def test_sun_spike_is_not_unfolded():
    velocities_mps = np.pad(create_wind(10), ((0, 0), (0, 400)), constant_values=np.nan)
    velocities_mps[40, 120:] = np.random.default_rng(1).uniform(-25, 25, 400)
    assert compute_restored_share(velocities_mps) >= 0.999


def test_range_folded_gates_are_kept():
    sweep = create_aliased_sweep(create_wind(40), AZIMUTHS_DEG, 26)
    sweep.codes[:, 50:60] = RANGE_FOLDED_CODE
    assert np.array_equal(dealias_sweep(sweep).codes == RANGE_FOLDED_CODE, sweep.codes == RANGE_FOLDED_CODE)


def test_sweep_without_echoes_stays_empty():
    assert not dealias_sweep(create_aliased_sweep(create_wind(np.nan), AZIMUTHS_DEG, 26)).codes.any()


def test_sweep_without_a_nyquist_velocity_is_unchanged():
    sweep = replace(create_aliased_sweep(create_wind(40), AZIMUTHS_DEG, 26), nyquist_velocities_mps=None)
    assert dealias_sweep(sweep) is sweep


@pytest.mark.parametrize(
    ("name", "nyquist_mps"),
    [
        ("KOUN_SDUS54_N0UTLX_201305202016", 18),
        ("TBW_N0G_2022_09_28_19_08_22", 26),
        ("GUA_N0G_2023_05_23_21_45_11", 26),
    ],
)
def test_refolded_level3_field_is_restored(samples_directory, name, nyquist_mps):
    velocities_mps, azimuths_deg = read_level3_velocity(samples_directory / "radar/level3" / name)
    assert compute_restored_share(velocities_mps, nyquist_mps, azimuths_deg) >= 0.99


def test_refolded_tdwr_field_is_restored(samples_directory):
    sweep = read_level2_velocity(samples_directory / "radar/level2/TDAL20191021021543V08.raw.gz")
    assert compute_restored_share(sweep.decode_values(), 16, sweep.azimuths_deg) >= 0.99


def test_birds_at_a_low_nyquist_velocity_stay_below_20_mps(samples_directory):
    content = (samples_directory / "radar/odim/fikor_pvol_20151010T0000Z.h5").read_bytes()
    sweep = dealias_sweep(read_odim_sweep(content, "dataset1", "VEL"))
    assert np.nanmax(np.abs(sweep.decode_values())) < 20


@pytest.fixture(scope="module")
def moore_sweep(samples_directory):
    return dealias_sweep(read_level2_velocity(samples_directory / "radar/level2/KTLX20130520_201643_V06.gz"))


def test_moore_couplet_is_inbound_south_and_outbound_north_of_the_tornado(moore_sweep):
    azimuths_deg = moore_sweep.azimuths_deg
    core_mps = moore_sweep.decode_values()[:, 81:84]
    inbound_mps = core_mps[(azimuths_deg > 264.5) & (azimuths_deg < 266.5)]
    outbound_mps = core_mps[(azimuths_deg > 266.5) & (azimuths_deg < 268.5)]
    assert -70 < inbound_mps.min() < -55 and inbound_mps.max() < -25
    assert 55 < outbound_mps.max() < 70 and outbound_mps.min() > 15


def test_moore_sweep_agrees_with_level3_as_well_as_pyart(samples_directory, moore_sweep):
    pyart_agreement = 0.99907
    path = samples_directory / "radar/level3/KOUN_SDUS54_N0UTLX_201305202016"
    expected_mps = resample_level3_velocity(path, moore_sweep)
    assert compute_agreement(moore_sweep.decode_values(), expected_mps, 26.12) >= pyart_agreement
