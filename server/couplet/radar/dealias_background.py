"""Checks fold counts against the large-scale wind, where continuity between gates cannot decide them."""

from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import ArrayLike, NDArray

from couplet.radar.dealias_regions import Floats, Indexes

RING_GATE_COUNT = 40
# Where a ring covers too narrow a sector to determine its wind, this favours the weaker wind.
WIND_REGULARIZATION = 0.05
SECTOR_COUNT = 36
MAX_SPECKLE_GATE_COUNT = 100


@dataclass(frozen=True)
class Gates:
    """The gates that hold a velocity, ordered by azimuth and then by range."""

    rows: Indexes
    columns: Indexes
    phases: Floats


@dataclass(frozen=True)
class Neighborhoods:
    """A coarse polar grid. The neighbourhood of a cell is the 3 by 3 cells around it."""

    # The cell of each gate.
    cells: Indexes
    sector_count: int
    ring_count: int

    @classmethod
    def create(cls, gates: Gates, azimuths_deg: Floats, sector_count: int, ring_gate_count: int) -> Self:
        ring_count = int(gates.columns.max()) // ring_gate_count + 1
        sectors = (azimuths_deg * sector_count / 360).astype(np.intp) % sector_count
        return cls(
            sectors[gates.rows] * ring_count + gates.columns // ring_gate_count, sector_count, ring_count
        )

    def sum_values(self, values: ArrayLike | None) -> Floats:
        """Return for each cell the sum of the gates' `values` in its neighbourhood, or their count."""
        sums = np.bincount(self.cells, values, self.sector_count * self.ring_count)
        padded = np.pad(sums.reshape(self.sector_count, -1), ((1, 1), (0, 0)), "wrap")
        padded = np.pad(padded, ((0, 0), (1, 1)))
        totals: Floats = sliding_window_view(padded, (3, 3)).sum(axis=(2, 3)).ravel()
        return totals


def find_group_offsets(gates: Gates, fold_counts: Floats, groups: Indexes, azimuths_deg: Floats) -> Floats:
    """Return the whole folds by which each group exceeds a uniform wind in every range ring.

    Continuity fixes only relative fold counts. This fits `offset + u sin(azimuth) + v cos(azimuth)` by least
    squares, with one wind per ring and one offset per group; unlike a zero mean, it suits one-sided echoes.
    """
    ring_count = gates.columns.max() // RING_GATE_COUNT + 1
    rings = groups * ring_count + gates.columns // RING_GATE_COUNT

    def sum_rings(values: Floats | None) -> Floats:
        sums = np.bincount(rings, values, (groups.max() + 1) * ring_count)
        return sums.astype(np.float64).reshape(-1, ring_count)

    sines, cosines = (function(np.radians(azimuths_deg))[gates.rows] for function in (np.sin, np.cos))
    counts, sine_sums, cosine_sums = sum_rings(None), sum_rings(sines), sum_rings(cosines)
    ridge = WIND_REGULARIZATION * np.maximum(counts, 1)
    sine_squares, products = sum_rings(sines * sines), sum_rings(sines * cosines)
    sine_terms, cosine_terms = sine_squares + ridge, counts - sine_squares + ridge
    determinants = sine_terms * cosine_terms - products**2
    # The wind that best imitates an offset of 1. What it leaves unexplained determines the offset.
    u = (cosine_terms * sine_sums - products * cosine_sums) / determinants
    v = (sine_terms * cosine_sums - products * sine_sums) / determinants
    phases = gates.phases + fold_counts
    phase_residuals = sum_rings(phases) - u * sum_rings(phases * sines) - v * sum_rings(phases * cosines)
    unit_residuals = counts - u * sine_sums - v * cosine_sums
    offsets: Floats = np.rint(phase_residuals.sum(axis=1) / unit_residuals.sum(axis=1))
    return offsets


def limit_unreliable_folds(
    gates: Gates, fold_counts: Floats, echoes: Indexes, is_noisy: NDArray[np.bool_], azimuths_deg: Floats
) -> Floats:
    """Return fold counts in which noise and small detached echoes are folded only as their surroundings need.

    Clutter and noise are continuous only by chance, and following them builds up false extreme velocities.
    """
    neighborhoods = Neighborhoods.create(gates, azimuths_deg, SECTOR_COUNT, RING_GATE_COUNT)
    unreliable = np.flatnonzero(is_noisy | (np.bincount(echoes)[echoes] <= MAX_SPECKLE_GATE_COUNT))
    cells = neighborhoods.cells[unreliable]
    # Noise counts as calm, so that it cannot confirm its own folds.
    sums = neighborhoods.sum_values(np.where(is_noisy, 0, gates.phases + fold_counts))
    background = sums[cells] / neighborhoods.sum_values(None)[cells]
    needed, proposed = np.rint(background - gates.phases[unreliable]), fold_counts[unreliable]
    limited = fold_counts.copy()
    limited[unreliable] = np.clip(needed, np.minimum(proposed, 0), np.maximum(proposed, 0))
    return limited
