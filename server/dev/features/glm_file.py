import io

import h5py
import numpy as np
from numpy.typing import ArrayLike

TIME_SCALE_S = 0.00038148
TIME_OFFSET_S = -5


def create_glm_file(flashes: ArrayLike, origin: str = "2026-05-20 20:59:20.000") -> bytes:
    """Build a GLM file for tests and benchmarks. Each flash is (seconds after `origin`, lon, lat)."""
    offsets_s, lon, lat = np.array(flashes, float).reshape(-1, 3).T
    buffer = io.BytesIO()
    with h5py.File(buffer, "w") as file:
        file["flash_lon"], file["flash_lat"] = lon.astype("f4"), lat.astype("f4")
        name = "flash_time_offset_of_first_event"
        file[name] = np.round((offsets_s - TIME_OFFSET_S) / TIME_SCALE_S).astype("u2").view("i2")
        file[name].attrs.update(
            _Unsigned=np.bytes_("true"),
            scale_factor=np.array([TIME_SCALE_S], "f4"),
            add_offset=np.array([TIME_OFFSET_S], "f4"),
            units=np.bytes_(f"seconds since {origin}"),
        )
    return buffer.getvalue()
