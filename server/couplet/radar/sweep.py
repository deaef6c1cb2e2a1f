from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from couplet.radar.product_codes import ProductCode

NO_DATA_CODE = 0
RANGE_FOLDED_CODE = 1
FIRST_VALUE_CODE = 2


@dataclass(frozen=True)
class Sweep:
    """One product of one antenna rotation. A gate's value is `value_table[code]` for codes above 1."""

    product_code: ProductCode
    tilt_deg: float
    start_time: datetime
    # Radial centres, in any order.
    azimuths_deg: NDArray[np.float32]
    radial_width_deg: float
    # Slant range of the first gate's near edge.
    gate_start_m: float
    gate_size_m: float
    codes: NDArray[np.uint8] | NDArray[np.uint16]
    value_table: NDArray[np.float32]
    # Per radial. Set only on velocity that may still be aliased.
    nyquist_velocities_mps: NDArray[np.float32] | None = None

    def decode_values(self) -> NDArray[np.float32]:
        """Return the value of every gate, with NaN for no data and range folding."""
        return np.where(self.codes >= FIRST_VALUE_CODE, self.value_table[self.codes], np.float32("nan"))


def index_values(
    levels: NDArray[np.uint8] | NDArray[np.uint16],
    level_values: NDArray[np.float64],
    range_folded_level: int | None = None,
) -> tuple[NDArray[np.uint8] | NDArray[np.uint16], NDArray[np.float32]]:
    """Return the codes and ascending value table for a format's own levels. A NaN value means no data."""
    is_used = np.zeros(len(level_values), np.bool_)
    is_used[levels] = True
    value_levels = np.flatnonzero(is_used & np.isfinite(level_values))
    values, indexes = np.unique(level_values[value_levels], return_inverse=True)
    value_table = np.concatenate([np.zeros(FIRST_VALUE_CODE), values]).astype(np.float32)
    lookup = np.full(len(level_values), NO_DATA_CODE, np.min_scalar_type(len(value_table) - 1))
    lookup[value_levels] = indexes + FIRST_VALUE_CODE
    if range_folded_level is not None:
        lookup[range_folded_level] = RANGE_FOLDED_CODE
    return lookup.take(levels), value_table
