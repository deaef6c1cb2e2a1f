"""Scans the simulated storms with a simulated radar."""

import math
import zlib
from collections.abc import Iterator
from datetime import datetime
from functools import partial

import numpy as np
from pyproj import Geod

from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sweep import Sweep
from dev.radar.canvas import Geometry, SweepCanvas
from dev.radar.echoes import ClearAirEcho, SupercellEcho
from dev.storms import Storm, get_long_range_sites, get_site_storms

GEOD = Geod(a=6_371_000, f=0)
CLEAR_AIR_RADIUS_KM = 62
MIN_CLEAR_AIR_DBZ = -20
MIN_STORM_DBZ = 2
# The circle, relative to the mesocyclone, that holds a storm's echo.
ECHO_OFFSET_KM = (14, 12)
ECHO_RADIUS_KM = 88
MAX_STORM_SITE_DISTANCE_M = 420_000


def locate_storms(site: RadarSite, time: datetime) -> Iterator[tuple[Storm, tuple[float, float]]]:
    """Yield the storms near `site` with their (east_km, north_km) offsets."""
    for storm_site in get_long_range_sites():
        if GEOD.inv(site.lon, site.lat, storm_site.lon, storm_site.lat)[2] < MAX_STORM_SITE_DISTANCE_M:
            for storm in get_site_storms(storm_site, time):
                bearing_deg, _, distance_m = GEOD.inv(site.lon, site.lat, *storm.get_position(time))
                bearing = math.radians(bearing_deg)
                yield storm, (distance_m / 1000 * math.sin(bearing), distance_m / 1000 * math.cos(bearing))


def render_sweep(
    site: RadarSite,
    geometry: Geometry,
    product_code: ProductCode,
    tilt_deg: float,
    time: datetime,
    has_clear_air: bool = True,
) -> Sweep:
    canvas = SweepCanvas(
        geometry, tilt_deg, product_code, zlib.crc32(f"{site.id} {time.timestamp()}".encode())
    )
    for storm, (east_km, north_km) in locate_storms(site, time):
        create_echo = partial(SupercellEcho, storm=storm, time=time, center_km=(east_km, north_km))
        echo_center_km = (east_km + ECHO_OFFSET_KM[0], north_km + ECHO_OFFSET_KM[1])
        canvas.draw_echo(create_echo, echo_center_km, ECHO_RADIUS_KM, MIN_STORM_DBZ)
    if has_clear_air:
        create_clear_air = partial(ClearAirEcho, seed=zlib.crc32(site.id.encode()))
        canvas.draw_echo(create_clear_air, (0, 0), CLEAR_AIR_RADIUS_KM, MIN_CLEAR_AIR_DBZ)
    if product_code in ("VEL", "SW") and tilt_deg < 1.5:
        canvas.fold_second_trip()
    return Sweep(
        product_code=product_code,
        tilt_deg=tilt_deg,
        start_time=time,
        azimuths_deg=canvas.azimuths_deg.astype(np.float32),
        radial_width_deg=360 / geometry.radial_count,
        gate_start_m=geometry.gate_start_m,
        gate_size_m=geometry.gate_size_m,
        codes=canvas.codes,
        value_table=canvas.value_table,
    )
