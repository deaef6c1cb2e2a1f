"""Scans the simulated storms with a simulated radar."""

import math
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray
from pyproj import Geod

from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sweep import RANGE_FOLDED_CODE, Sweep
from dev.radar.echoes import ClearAirEcho, Gates, SupercellEcho
from dev.storms import Storm, get_site_storms, get_storm_sites

GEOD = Geod(a=6_371_000, f=0)
EFFECTIVE_EARTH_RADIUS_KM = 4 / 3 * 6371
CLEAR_AIR_RADIUS_KM = 62
# The circle, relative to the mesocyclone, that holds a storm's echo.
ECHO_OFFSET_KM = (12, 14)
ECHO_RADIUS_KM = 82
MAX_STORM_SITE_DISTANCE_M = 420_000
SECOND_TRIP_RANGE_KM = (148, 160)
# The value of code 2 and the step between codes, as in Level II.
SCALES: dict[ProductCode, tuple[float, float]] = {
    "REF": (-32, 0.5),
    "VEL": (-95.25, 0.75),
    "SW": (0, 0.5),
    "ZDR": (-7.875, 0.0625),
    "CC": (0.2083, 1 / 300),
    "PHI": (0, 360 / 254),
}


@dataclass(frozen=True)
class Geometry:
    radial_count: int
    gate_count: int
    gate_start_m: float
    gate_size_m: float


class SweepCanvas:
    """Keeps the strongest echo at each gate."""

    def __init__(self, geometry: Geometry, tilt_deg: float, product_code: ProductCode, seed: int) -> None:
        self.product_code = product_code
        self.generator = np.random.default_rng(seed)
        self.azimuths_deg = (
            (np.arange(geometry.radial_count, dtype=np.float32) + 0.5) * 360 / geometry.radial_count
        )
        gate_centers = np.arange(geometry.gate_count, dtype=np.float32) + 0.5
        range_km = (geometry.gate_start_m + gate_centers * geometry.gate_size_m) / 1000
        tilt = math.radians(tilt_deg)
        self.height_km = range_km * math.sin(tilt) + range_km**2 / (2 * EFFECTIVE_EARTH_RADIUS_KM)
        self.ground_range_km = range_km * math.cos(tilt) * (1 - self.height_km / EFFECTIVE_EARTH_RADIUS_KM)
        self.east_km = np.sin(np.radians(self.azimuths_deg))[:, None] * self.ground_range_km
        self.north_km = np.cos(np.radians(self.azimuths_deg))[:, None] * self.ground_range_km
        # Starts as the weakest detectable reflectivity.
        self.strongest_dbz = np.tile(20 * np.log10(range_km) - 40, geometry.radial_count)
        self.codes = np.zeros((geometry.radial_count, geometry.gate_count), np.uint8)

    def select_gates(
        self, east_km: float, north_km: float, radius_km: float
    ) -> tuple[NDArray[np.intp], Gates]:
        """Return the flat indices and the coordinates of the gates in a circle, below the storm tops."""
        distance_km, bearing = math.hypot(east_km, north_km), math.atan2(east_km, north_km)
        half_angle = math.asin(radius_km / distance_km) if distance_km > radius_km else math.pi
        rows = np.flatnonzero(np.cos(np.radians(self.azimuths_deg) - bearing) >= math.cos(half_angle))
        is_near = (np.abs(self.ground_range_km - distance_km) < radius_km) & (self.height_km < 15)
        columns = np.flatnonzero(is_near)
        indices = (rows[:, None] * len(self.height_km) + columns).ravel()
        return indices, Gates(
            self.east_km.take(indices),
            self.north_km.take(indices),
            np.tile(self.ground_range_km[columns], len(rows)),
            np.tile(self.height_km[columns], len(rows)),
            self.generator,
        )

    def draw_echo(self, indices: NDArray[np.intp], echo: ClearAirEcho | SupercellEcho) -> None:
        first_value, step = SCALES[self.product_code]
        is_stronger = echo.dbz > self.strongest_dbz.take(indices)
        values = echo.measure(self.product_code)[is_stronger]
        self.strongest_dbz.put(indices[is_stronger], echo.dbz[is_stronger])
        self.codes.put(indices[is_stronger], np.clip((values - first_value) / step + 2.5, 2, 255))

    def fold_second_trip(self) -> None:
        """Mask weak echo just beyond the unambiguous range, where nearby clutter overlays it."""
        start, end = np.searchsorted(self.ground_range_km, SECOND_TRIP_RANGE_KM)
        codes = self.codes[:, start:end]
        overlaid_dbz = np.linspace(50, 5, end - start) + 6 * self.generator.standard_normal(codes.shape)
        dbz = self.strongest_dbz.reshape(self.codes.shape)[:, start:end]
        codes[(codes > 0) & (dbz < overlaid_dbz)] = RANGE_FOLDED_CODE


def locate_storms(site: RadarSite, time: datetime) -> Iterator[tuple[Storm, tuple[float, float]]]:
    """Yield the storms near `site` with their (east_km, north_km) offsets."""
    for storm_site in get_storm_sites():
        if GEOD.inv(site.lon, site.lat, storm_site.lon, storm_site.lat)[2] < MAX_STORM_SITE_DISTANCE_M:
            for storm in get_site_storms(storm_site, time):
                bearing_deg, _, distance_m = GEOD.inv(site.lon, site.lat, *storm.get_position(time))
                bearing = math.radians(bearing_deg)
                yield storm, (distance_m / 1000 * math.sin(bearing), distance_m / 1000 * math.cos(bearing))


def render_sweep(
    site: RadarSite, geometry: Geometry, product_code: ProductCode, tilt_deg: float, time: datetime
) -> Sweep:
    canvas = SweepCanvas(
        geometry, tilt_deg, product_code, zlib.crc32(f"{site.id} {time.timestamp()}".encode())
    )
    indices, gates = canvas.select_gates(0, 0, CLEAR_AIR_RADIUS_KM)
    echoes: list[tuple[NDArray[np.intp], ClearAirEcho | SupercellEcho]] = [
        (indices, ClearAirEcho(gates, zlib.crc32(site.id.encode())))
    ]
    for storm, (east_km, north_km) in locate_storms(site, time):
        indices, gates = canvas.select_gates(
            east_km + ECHO_OFFSET_KM[0], north_km + ECHO_OFFSET_KM[1], ECHO_RADIUS_KM
        )
        echoes.append((indices, SupercellEcho(gates, storm, time, (east_km, north_km))))
    for indices, echo in echoes:
        canvas.draw_echo(indices, echo)
    if product_code in ("VEL", "SW") and tilt_deg < 1.5:
        canvas.fold_second_trip()
    first_value, step = SCALES[product_code]
    return Sweep(
        product_code=product_code,
        tilt_deg=tilt_deg,
        start_time=time,
        azimuths_deg=canvas.azimuths_deg,
        radial_width_deg=360 / geometry.radial_count,
        gate_start_m=geometry.gate_start_m,
        gate_size_m=geometry.gate_size_m,
        codes=canvas.codes,
        value_table=(first_value + step * (np.arange(256) - 2)).astype(np.float32),
    )
