"""Region-based velocity dealiasing of one sweep, with no sounding and no earlier volume.

A phase is a velocity in Nyquist intervals: from -0.5 to 0.5 as measured, and one fold adds 1.
"""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from couplet.radar.dealias_background import Gates, find_group_offsets, limit_unreliable_folds
from couplet.radar.dealias_noise import smooth_noise
from couplet.radar.dealias_regions import Borders, Floats, Indexes, merge_regions
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep

# Neighbours within one third of the interval are taken to have the same fold count.
BAND_COUNT = 3
# Distances across missing data are in gates. One degree counts as many, because the radial component of
# even a uniform wind changes with azimuth.
GATES_PER_DEGREE = 12
MAX_DISTANCE_GATE_COUNT = 400
MIN_CONTINUITY = 0.01

# Nyquist velocities are stated in cm/s, so this table holds every dealiased value.
CODES_PER_MPS = 100
ZERO_CODE = 2**15
VELOCITY_TABLE = ((np.arange(2**16) - ZERO_CODE) / CODES_PER_MPS).astype(np.float32)


def label_areas(mask: NDArray[np.bool_]) -> Indexes:
    """Return the number, from 0, of the connected area of each true element."""
    # SciPy is slow to import, and only velocity needs it.
    from scipy import ndimage

    return np.asarray(ndimage.label(mask)[0][mask] - 1, np.intp)


def label_regions(phases: Floats, is_valid: NDArray[np.bool_]) -> Indexes:
    """Number the connected areas of gates whose phases share a band."""
    gate_bands = np.clip((phases + 0.5) * BAND_COUNT, 0, BAND_COUNT - 1).astype(np.int8)
    bands = np.full(is_valid.shape, -1, np.int8)
    bands[is_valid] = gate_bands
    regions = np.full(len(phases), -1, np.intp)
    for band in range(BAND_COUNT):
        regions[gate_bands == band] = label_areas(bands == band) + (regions.max() + 1)
    return regions


def find_range_neighbors(gates: Gates, regions: Indexes) -> tuple[Indexes, Indexes, Floats]:
    """Pair each gate with the next one outward, if that is in another region, and give their distance."""
    first = np.flatnonzero((gates.rows[1:] == gates.rows[:-1]) & (regions[1:] != regions[:-1]))
    return first, first + 1, (gates.columns[first + 1] - gates.columns[first]).astype(np.float64)


def find_azimuth_neighbors(
    gates: Gates, regions: Indexes, azimuths_deg: Floats, radial_width_deg: float
) -> tuple[Indexes, Indexes, Floats]:
    """Pair each gate with the next one clockwise, if that is in another region, and give their distance."""
    # NumPy sorts 16-bit keys in linear time.
    first = np.argsort(gates.columns.astype(np.uint16), kind="stable")
    second = np.roll(first, -1)
    circle_ends = np.flatnonzero(np.diff(gates.columns[first], append=-1))
    second[circle_ends] = first[np.append(0, circle_ends[:-1] + 1)]
    is_border = regions[first] != regions[second]
    first, second = first[is_border], second[is_border]
    angles_deg = (azimuths_deg[gates.rows[second]] - azimuths_deg[gates.rows[first]]) % 360
    return first, second, 1 + np.maximum(angles_deg - radial_width_deg, 0) * GATES_PER_DEGREE


def find_borders(gates: Gates, regions: Indexes, azimuths_deg: Floats, radial_width_deg: float) -> Borders:
    in_range = find_range_neighbors(gates, regions)
    in_azimuth = find_azimuth_neighbors(gates, regions, azimuths_deg, radial_width_deg)
    first, second, distances = (np.concatenate(parts) for parts in zip(in_range, in_azimuth, strict=True))
    is_near = distances <= MAX_DISTANCE_GATE_COUNT
    first, second, distances = first[is_near], second[is_near], distances[is_near]
    folds = gates.phases[first] - gates.phases[second]
    # A jump of half an interval, as in noise or across a vortex, is no evidence for either fold count.
    continuities = 1 + MIN_CONTINUITY - 2 * np.abs(folds - np.rint(folds))
    return Borders(regions[first], regions[second], folds, continuities / distances)


def dealias_sweep(sweep: Sweep) -> Sweep:
    """Add whole Nyquist intervals to the gates of a velocity sweep. Any other sweep is returned as it is."""
    if sweep.nyquist_velocities_mps is None:
        return sweep
    order = np.argsort(sweep.azimuths_deg)
    azimuths_deg = sweep.azimuths_deg[order].astype(np.float64)
    codes = sweep.codes[order].astype(np.uint16)
    is_valid = codes >= FIRST_VALUE_CODE
    if not is_valid.any():
        return replace(sweep, nyquist_velocities_mps=None)
    rows, columns = np.divmod(np.flatnonzero(is_valid), codes.shape[1])
    stated_mps = sweep.nyquist_velocities_mps[order].astype(np.float64)
    intervals_mps = 2 * np.where(stated_mps > 0, stated_mps, stated_mps.max())[rows]
    measured = Gates(rows, columns, sweep.value_table[codes[is_valid]] / intervals_mps)
    smoothed_phases, is_noisy = smooth_noise(measured, azimuths_deg)
    gates = replace(measured, phases=smoothed_phases)

    regions = label_regions(gates.phases, is_valid)
    borders = find_borders(gates, regions, azimuths_deg, sweep.radial_width_deg)
    region_groups, region_fold_counts = merge_regions(borders, int(regions.max()) + 1)
    groups, fold_counts = region_groups[regions], region_fold_counts[regions]
    fold_counts -= find_group_offsets(gates, fold_counts, groups, azimuths_deg)[groups]
    fold_counts += np.rint(gates.phases - measured.phases)
    fold_counts = limit_unreliable_folds(measured, fold_counts, label_areas(is_valid), is_noisy, azimuths_deg)

    velocity_codes = np.rint((measured.phases + fold_counts) * intervals_mps * CODES_PER_MPS) + ZERO_CODE
    codes[is_valid] = np.clip(velocity_codes, FIRST_VALUE_CODE, len(VELOCITY_TABLE) - 1)
    codes = codes[np.argsort(order)]
    return replace(sweep, codes=codes, value_table=VELOCITY_TABLE, nyquist_velocities_mps=None)
