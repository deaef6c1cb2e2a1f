"""Finds noisy areas, where continuity between gates holds only by chance.

Following it there, as among birds or along a sun spike, builds up false extreme velocities.
"""

import numpy as np
from numpy.typing import NDArray

from couplet.radar.dealias_background import Gates, Neighborhoods
from couplet.radar.dealias_regions import Floats

SECTOR_COUNT = 120
RING_GATE_COUNT = 8
# The mean cosine of the phase step from gate to gate: 1 in a smooth field and 0 in pure noise.
MIN_COHERENCE = 0.4


def smooth_noise(gates: Gates, azimuths_deg: Floats) -> tuple[Floats, NDArray[np.bool_]]:
    """Return the phases, with the neighbourhood's circular mean in noisy areas, and the noisy gates."""
    neighborhoods = Neighborhoods.create(gates, azimuths_deg, SECTOR_COUNT, RING_GATE_COUNT)
    angles = (2 * np.pi * gates.phases).astype(np.float32)
    has_step = np.diff(gates.rows, prepend=-1) == 0
    step_cosines = np.cos(np.diff(angles, prepend=0))
    is_noisy = (neighborhoods.sum_values(has_step * (step_cosines - MIN_COHERENCE)) < 0)[neighborhoods.cells]
    sine_sums, cosine_sums = (neighborhoods.sum_values(function(angles)) for function in (np.sin, np.cos))
    mean_phases = np.arctan2(sine_sums, cosine_sums) / (2 * np.pi)
    return np.where(is_noisy, mean_phases[neighborhoods.cells], gates.phases), is_noisy
