"""A cut is the radials of one antenna rotation. It holds one sweep per moment."""

import statistics
from collections import Counter
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from couplet.radar.level2.messages import decode_time
from couplet.radar.level2.radials import Radial
from couplet.radar.product_codes import ProductCode
from couplet.radar.sweep import Sweep

START_OF_CUT_STATUSES = (0, 3, 5)
END_OF_VOLUME_STATUS = 4
END_OF_CUT_STATUSES = (2, END_OF_VOLUME_STATUS)


@dataclass(frozen=True)
class Cut:
    radials: list[Radial]
    tilt_deg: float

    @property
    def number(self) -> int:
        return self.radials[0].cut_number

    @property
    def start_time(self) -> datetime:
        return decode_time(self.radials[0].day, self.radials[0].time_ms)

    @property
    def is_complete(self) -> bool:
        first, last = self.radials[0], self.radials[-1]
        return first.status in START_OF_CUT_STATUSES and last.status in END_OF_CUT_STATUSES

    @property
    def product_codes(self) -> list[ProductCode]:
        return list({product: None for radial in self.radials for product in radial.moments})


def compute_median_elevation(radials: list[Radial]) -> float:
    return statistics.median(radial.elevation_deg for radial in radials)


def build_sweep(cut: Cut, product_code: ProductCode) -> Sweep:
    moments = [radial.moments.get(product_code) for radial in cut.radials]
    moment_format = Counter(moment[0] for moment in moments if moment).most_common(1)[0][0]
    # A radial in another format would be drawn at the wrong range or value, so it stays empty.
    rows = [
        radial.body[moment[1]] if moment and moment[0] == moment_format else b""
        for radial, moment in zip(cut.radials, moments, strict=True)
    ]
    row_size = max(map(len, rows))
    data = b"".join(row.ljust(row_size, b"\0") for row in rows)
    codes = (
        np.frombuffer(data, np.uint8)
        if moment_format.word_size == 1
        else np.frombuffer(data, ">u2").astype(np.uint16)
    )
    code_count = max(256, int(codes.max()) + 1)
    nyquist_velocities_mps = np.array([radial.nyquist_velocity_mps for radial in cut.radials], np.float32)
    # TDWR dealiases at the radar and states a Nyquist velocity of zero.
    may_be_aliased = product_code == "VEL" and nyquist_velocities_mps.any()
    return Sweep(
        product_code=product_code,
        tilt_deg=cut.tilt_deg,
        start_time=cut.start_time,
        azimuths_deg=np.array([radial.azimuth_deg for radial in cut.radials], np.float32),
        radial_width_deg=cut.radials[0].width_deg,
        gate_start_m=moment_format.first_gate_center_m - moment_format.gate_size_m / 2,
        gate_size_m=moment_format.gate_size_m,
        codes=codes.reshape(len(rows), -1),
        value_table=((np.arange(code_count) - moment_format.offset) / moment_format.scale).astype(np.float32),
        nyquist_velocities_mps=nyquist_velocities_mps if may_be_aliased else None,
    )


class SplitCutFilter:
    """Gives each product of a split cut once: a surveillance cut, then Doppler cuts at the same tilt."""

    def __init__(self) -> None:
        self._next_doppler_cut: tuple[int, float] | None = None
        self._delivered_products: set[ProductCode] = set()

    def select_products(self, cut: Cut) -> list[ProductCode]:
        products = cut.product_codes
        is_surveillance = "VEL" not in products
        is_doppler = not is_surveillance and (cut.number, cut.tilt_deg) == self._next_doppler_cut
        if not is_doppler:
            self._delivered_products = set()
        self._next_doppler_cut = (cut.number + 1, cut.tilt_deg) if is_surveillance or is_doppler else None
        selected = [product for product in products if product not in self._delivered_products]
        self._delivered_products.update(selected)
        return selected
