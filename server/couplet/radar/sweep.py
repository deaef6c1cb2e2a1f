from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from couplet.radar.schemas import ProductCode

NO_DATA_CODE = 0
RANGE_FOLDED_CODE = 1
FIRST_VALUE_CODE = 2


@dataclass(frozen=True)
class Sweep:
    """One product of one antenna rotation. A gate's value is `value_table[code]` for codes above 1."""

    product_code: ProductCode
    tilt_deg: float
    start_time: datetime
    azimuths_deg: NDArray[np.float32]
    radial_width_deg: float
    gate_start_m: float
    gate_size_m: float
    codes: NDArray[np.uint8] | NDArray[np.uint16]
    value_table: NDArray[np.float32]
    # Per radial. Set only on velocity that may still be aliased.
    nyquist_velocities_mps: NDArray[np.float32] | None = None
