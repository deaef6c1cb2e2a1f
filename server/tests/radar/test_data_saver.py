from datetime import UTC, datetime

import numpy as np
import pytest

from couplet.radar.encoding import encode_sweep
from couplet.radar.level2.reader import read_level2_sweeps
from couplet.radar.level3.file import open_level3
from couplet.radar.level3.reader import read_level3_sweep
from couplet.radar.product_codes import HydrometeorClass
from couplet.radar.sweep import RANGE_FOLDED_CODE, Sweep, index_values


def reduce_values(product_code, rows, azimuths_deg=(0.25, 0.75), range_folded_level=None):
    values = np.array(rows, np.float64)
    levels = np.arange(values.size, dtype=np.uint16).reshape(values.shape)
    codes, value_table = index_values(levels, values.ravel(), range_folded_level)
    time, azimuths = datetime(2026, 5, 20, tzinfo=UTC), np.array(azimuths_deg, np.float32)
    sweep = Sweep(product_code, 0.5, time, azimuths, 0.5, 2000, 250, codes, value_table)
    return encode_sweep(sweep, data_saver=True).sweep


def test_reflectivity_keeps_the_maximum_of_each_block():
    sweep = reduce_values("REF", [[10, 61.5, 20], [np.nan, 30, np.nan]])
    assert sweep.decode_values().tolist() == [[61.5, 20]]


def test_merged_gates_cover_the_same_area():
    sweep = reduce_values("REF", [[10, 10], [10, 10]])
    assert (*sweep.azimuths_deg, sweep.radial_width_deg, sweep.gate_start_m, sweep.gate_size_m) == (
        0.5,
        1,
        2000,
        500,
    )


def test_missing_sector_stays_missing():
    assert reduce_values("REF", [[10], [10]], (359.75, 90.25)).azimuths_deg.tolist() == [90.5, 359.5]


def test_velocity_keeps_both_halves_of_a_couplet():
    sweep = reduce_values("VEL", [[5, -58, 10], [-5, 60, 10]])
    assert sweep.decode_values().tolist() == [[-58], [60]]


def test_correlation_coefficient_keeps_the_minimum():
    sweep = reduce_values("CC", [[0.99, 0.45], [np.nan, 0.98]])
    assert sweep.decode_values()[0, 0] == pytest.approx(0.45)


def test_hail_outranks_rain_and_unknown():
    rows = [[HydrometeorClass.UNKNOWN, HydrometeorClass.HAIL], [HydrometeorClass.RAIN, np.nan]]
    assert reduce_values("HCA", rows).decode_values().tolist() == [[HydrometeorClass.HAIL]]


def test_range_folding_outranks_no_data():
    assert reduce_values("VEL", [[np.nan], [np.nan]], range_folded_level=0).codes[0, 0] == RANGE_FOLDED_CODE


def test_merged_levels_never_understate_reflectivity():
    assert reduce_values("REF", [[60], [61.5]], (0.25, 1.25)).decode_values().tolist() == [[61.5], [61.5]]


@pytest.mark.parametrize(
    "name", ["LOT_N0B_2026_07_17_19_30_15", "LOT_N0C_2026_07_17_19_30_15", "TBW_N0G_2022_09_28_19_08_22"]
)
def test_frame_is_at_most_half_of_the_level3_file(samples_directory, name):
    content = (samples_directory / "radar/level3" / name).read_bytes()
    encoded = encode_sweep(read_level3_sweep(open_level3(content)), data_saver=True)
    assert len(encoded.data) <= len(content) / 2


def test_moore_debris_keeps_its_reflectivity_maximum(samples_directory):
    sweep = next(
        read_level2_sweeps((samples_directory / "radar/level2/KTLX20130520_201643_V06.gz").read_bytes())
    )
    reduced = encode_sweep(sweep, data_saver=True).sweep
    assert np.nanmax(reduced.decode_values()) == np.nanmax(sweep.decode_values())
