import numpy as np
import pytest

from couplet.radar.level2.reader import read_level2_sweeps
from couplet.radar.level3.file import open_level3
from couplet.radar.level3.reader import read_level3_sweep

AZIMUTHS_DEG, RANGES_M = np.meshgrid(np.arange(0.125, 360, 0.25), np.arange(10_125, 100_000, 250))


@pytest.fixture
def read_sample(samples_directory):
    return lambda name: read_level3_sweep(
        open_level3((samples_directory / "radar/level3" / name).read_bytes())
    )


def sample_reflectivity(sweep, azimuth_offset_deg=0, range_offset_m=0):
    differences_deg = (AZIMUTHS_DEG[0, :, np.newaxis] + azimuth_offset_deg - sweep.azimuths_deg + 180) % 360
    rows = np.abs(differences_deg - 180).argmin(axis=1)
    gates = ((RANGES_M + range_offset_m - sweep.gate_start_m) // sweep.gate_size_m).astype(int)
    return np.fmax(sweep.decode_values()[rows, gates], 20)


def find_best_offset(reference, sweep):
    expected = sample_reflectivity(reference).ravel()
    offsets = [(azimuth_deg, range_m) for azimuth_deg in (-0.5, 0, 0.5) for range_m in (-500, 0, 500)]
    return max(
        offsets, key=lambda offset: np.corrcoef(expected, sample_reflectivity(sweep, *offset).ravel())[0, 1]
    )


def test_moore_level3_overlays_level2_without_an_offset(samples_directory, read_sample):
    volume = (samples_directory / "radar/level2/KTLX20130520_201643_V06.gz").read_bytes()
    level2 = next(sweep for sweep in read_level2_sweeps(volume) if sweep.product_code == "REF")
    assert find_best_offset(level2, read_sample("KOUN_SDUS54_N0QTLX_201305202016")) == (0, 0)


def test_null_accumulation_is_a_sweep_without_data(read_sample):
    assert not read_sample("LOT_DAA_2021_05_08_03_40_29").codes.any()


def test_sixteen_level_velocity_keeps_range_folding(read_sample):
    assert (read_sample("KOUN_SDUS54_N0VTLX_201305202016").codes == 1).sum() == 1457
