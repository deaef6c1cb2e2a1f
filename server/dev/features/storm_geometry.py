import math
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from dev.storms import METERS_PER_DEGREE, Storm

# The precipitation core lies ahead and to the left of the mesocyclone.
CORE_AHEAD_M = 9_000
CORE_LEFT_M = 7_000


def project_core_offsets(
    storm: Storm, time: datetime, ahead_m: NDArray[np.float64], left_m: NDArray[np.float64]
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return (lon, lat) of offsets from the core, along and across the storm's heading."""
    lon, lat = storm.get_position(time)
    heading = math.radians(storm.heading_deg)
    ahead_m, left_m = (ahead_m + CORE_AHEAD_M) * storm.size_factor, (left_m + CORE_LEFT_M) * storm.size_factor
    east_m = ahead_m * math.sin(heading) - left_m * math.cos(heading)
    north_m = ahead_m * math.cos(heading) + left_m * math.sin(heading)
    return lon + east_m / (METERS_PER_DEGREE * math.cos(math.radians(lat))), lat + north_m / METERS_PER_DEGREE


def get_flash_rate_per_min(storm: Storm, time: datetime) -> float:
    return 14 * storm.size_factor**2 * storm.get_intensity(time) ** 2
