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
