"""Reduces a sweep for slow connections. Wherever gates or levels merge, the most significant value stays."""

from dataclasses import replace
from math import ceil

import numpy as np
from numpy.typing import NDArray

from couplet.radar.product_codes import CATEGORICAL_PRODUCT_CODES, HydrometeorClass, ProductCode
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep

VELOCITY_PRODUCT_CODES = ("VEL", "SRV")
RADIAL_WIDTH_DEG = 1.0
# Gates merge until one is at least this long and covers this many of the source's gates.
MIN_GATE_SIZE_M = 750
MIN_REFLECTIVITY_GATE_SIZE_M = 500
MIN_MERGED_GATE_COUNT = 3
# In the product's unit. The other products keep their levels.
VALUE_STEPS: dict[ProductCode, float] = {
    "REF": 2,
    "VEL": 2,
    "SRV": 2,
    "SW": 1,
    "ZDR": 0.25,
    "CC": 0.01,
    "PHI": 4,
    "KDP": 0.2,
}


def reduce_sweep(sweep: Sweep) -> Sweep:
    """`sweep` has 8-bit codes, and its velocity is already dealiased."""
    values = sweep.value_table[FIRST_VALUE_CODE:]
    significance_order = np.argsort(compute_significances(sweep.product_code, values), kind="stable")
    # No data and range folding keep their codes, and so rank below every value.
    rank_codes = np.concatenate([range(FIRST_VALUE_CODE), significance_order + FIRST_VALUE_CODE])
    ranks = np.argsort(rank_codes).astype(np.uint8).take(sweep.codes)
    merged = merge_gates(replace(sweep, codes=ranks))
    codes = rank_codes.astype(np.uint8).take(merged.codes)
    return merge_levels(replace(merged, codes=codes), rank_codes)


def compute_significances(product_code: ProductCode, values: NDArray[np.float32]) -> NDArray[np.float32]:
    if product_code in VELOCITY_PRODUCT_CODES:
        return np.abs(values)
    if product_code == "CC":
        # Debris shows as a minimum.
        return -values
    if product_code in CATEGORICAL_PRODUCT_CODES:
        # The other classes ascend from insects to giant hail.
        return np.where(values == HydrometeorClass.UNKNOWN, np.float32(0), values)
    return values


def merge_gates(sweep: Sweep) -> Sweep:
    """Give each block of gates its highest code."""
    source_width_deg = sweep.radial_width_deg
    # The two halves of a couplet lie in adjacent radials, and merging them would keep only one.
    if sweep.product_code not in VELOCITY_PRODUCT_CODES and round(RADIAL_WIDTH_DEG / source_width_deg) > 1:
        sweep = merge_radials(sweep)
    merged_radial_count = sweep.radial_width_deg / source_width_deg
    min_size_m = MIN_REFLECTIVITY_GATE_SIZE_M if sweep.product_code == "REF" else MIN_GATE_SIZE_M
    merged_gate_count = ceil(max(min_size_m / sweep.gate_size_m, MIN_MERGED_GATE_COUNT / merged_radial_count))
    codes = np.pad(sweep.codes, ((0, 0), (0, -sweep.codes.shape[1] % merged_gate_count)))
    codes = np.maximum.reduce([codes[:, offset::merged_gate_count] for offset in range(merged_gate_count)])
    return replace(sweep, codes=codes, gate_size_m=sweep.gate_size_m * merged_gate_count)


def merge_radials(sweep: Sweep) -> Sweep:
    """Merge the radials whose centres lie in the same whole degree. A missing sector stays missing."""
    sectors = sweep.azimuths_deg // RADIAL_WIDTH_DEG
    order = np.argsort(sectors)
    used_sectors, first_rows = np.unique(sectors[order], return_index=True)
    return replace(
        sweep,
        codes=np.maximum.reduceat(sweep.codes[order], first_rows),
        azimuths_deg=((used_sectors + 0.5) * RADIAL_WIDTH_DEG).astype(np.float32),
        radial_width_deg=RADIAL_WIDTH_DEG,
    )


def merge_levels(sweep: Sweep, rank_codes: NDArray[np.intp]) -> Sweep:
    """Replace the codes within each value step by the most significant one that the sweep uses."""
    if sweep.product_code not in VALUE_STEPS:
        return sweep
    is_used = np.bincount(sweep.codes.ravel(), minlength=len(rank_codes)) > 0
    used_codes = [code for code in rank_codes[FIRST_VALUE_CODE:] if is_used[code]]
    steps = np.floor(sweep.value_table / VALUE_STEPS[sweep.product_code])
    step_codes = {steps[code]: code for code in used_codes}
    lookup = np.arange(len(rank_codes), dtype=np.uint8)
    lookup[used_codes] = [step_codes[steps[code]] for code in used_codes]
    return replace(sweep, codes=lookup.take(sweep.codes))
