import numpy as np
from numpy.typing import ArrayLike

from couplet.bbox import BoundingBox
from couplet.layers.features.segments import Records, intersects_bbox

# `time` is in seconds since 1970. `peak_ka` is NaN where the sensor measures no current.
STRIKE_DTYPE = np.dtype([("time", "f8"), ("lon", "f4"), ("lat", "f4"), ("peak_ka", "f4")])


def create_strikes(time: ArrayLike, lon: ArrayLike, lat: ArrayLike, peak_ka: ArrayLike = np.nan) -> Records:
    strikes = np.empty(np.size(time), STRIKE_DTYPE)
    strikes["time"], strikes["lon"], strikes["lat"], strikes["peak_ka"] = time, lon, lat, peak_ka
    return strikes


def select_strikes(strikes: Records, bbox: BoundingBox) -> Records:
    return strikes[intersects_bbox(bbox, strikes["lon"], strikes["lat"], strikes["lon"], strikes["lat"])]
