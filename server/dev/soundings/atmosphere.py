"""A supercell environment: moist inflow under a capping inversion, steep lapse rates and veering wind."""

import math
from datetime import datetime

import numpy as np

from couplet.soundings.launch import ReportedLevel
from couplet.soundings.profile import SCALE_HEIGHT_M_PER_K, ZERO_CELSIUS_K, Floats
from dev.soundings.stations import LaunchSite

HEIGHTS_AGL_M = np.concatenate([np.arange(0, 3000, 125.0), np.arange(3000, 17_500, 300.0)])
# (height above ground in m, u, v in m/s). Its right mover is that of dev.storms: 13 m/s toward 70 degrees.
HODOGRAPH = np.array(
    [
        (0, -3, 4),
        (400, -2, 11),
        (1000, 3, 15),
        (2000, 10, 14),
        (3000, 14, 12),
        (6000, 23, 9),
        (9000, 30, 10),
        (11_500, 36, 11),
        (14_000, 23, 6),
        (17_500, 9, 0),
    ]
)


def smooth_profile(values: Floats, sigma: float) -> Floats:
    # SciPy is slow to import, and every development process imports this module.
    from scipy.ndimage import gaussian_filter1d

    return np.asarray(gaussian_filter1d(values, sigma))


def create_noise(generator: np.random.Generator, amplitude: float) -> Floats:
    noise = smooth_profile(generator.normal(0, 2 * amplitude, len(HEIGHTS_AGL_M)), 1.1)
    noise *= np.clip(HEIGHTS_AGL_M / 2500, 0, 1)
    return noise


def create_temperatures(
    site: LaunchSite, time: datetime, generator: np.random.Generator
) -> tuple[Floats, Floats]:
    solar_hour = time.hour + site.lon / 15
    heating = (1 + math.cos((solar_hour - 15.5) * math.pi / 12)) / 2
    offset_c = generator.uniform(-1, 1) - 0.3 * max(site.lat - 35, -3) - 0.0065 * (site.elevation_m - 350)
    cap_m = generator.uniform(1050, 1350)
    cap_base_c = 26.5 - 0.0082 * cap_m
    dewpoint_c = generator.uniform(18.5, 19.8)
    tropopause_m = generator.uniform(11_400, 12_400) - site.elevation_m
    tropopause_c = -36.5 - 0.0074 * (tropopause_m - 8500)
    # (height above ground, temperature, dewpoint)
    anchors = np.array(
        [
            (0, 20.5 + 8.5 * heating, dewpoint_c - 0.6 + 1.2 * heating),
            (375, 21.5 + 3.4 * heating, dewpoint_c - 1),
            (cap_m, cap_base_c, min(dewpoint_c - 2.8, cap_base_c - 0.5)),
            (cap_m + 350, cap_base_c + 3.4 - 1.2 * heating, generator.uniform(-2, 6)),
            (3000, 6.8, generator.uniform(-12, -5)),
            (5500, -13.2, generator.uniform(-32, -22)),
            (8500, -36.5, generator.uniform(-52, -44)),
            (tropopause_m, tropopause_c, tropopause_c - 10),
            (14_000, tropopause_c + 1, tropopause_c - 19),
            (17_500, tropopause_c - 3, tropopause_c - 24),
        ]
    )
    temperature_c = np.interp(HEIGHTS_AGL_M, anchors[:, 0], anchors[:, 1]) + create_noise(generator, 0.35)
    dewpoints_c = np.interp(HEIGHTS_AGL_M, anchors[:, 0], anchors[:, 2]) + create_noise(generator, 2.8)
    return temperature_c + offset_c, np.minimum(dewpoints_c, temperature_c) + offset_c


def create_winds(generator: np.random.Generator) -> tuple[Floats, Floats]:
    """Return (direction in degrees, speed in m/s)."""
    speed_factor = generator.uniform(0.9, 1.1)
    u_mps, v_mps = (
        smooth_profile(np.interp(HEIGHTS_AGL_M, HODOGRAPH[:, 0], component), 0.8)
        + create_noise(generator, 0.8)
        for component in speed_factor * HODOGRAPH[:, 1:].T
    )
    return np.degrees(np.arctan2(-u_mps, -v_mps)) % 360, np.hypot(u_mps, v_mps)


def create_levels(site: LaunchSite, time: datetime) -> list[ReportedLevel]:
    generator = np.random.default_rng(list(f"{site.id}{time:%Y%m%d%H}".encode()))
    temperature_c, dewpoint_c = create_temperatures(site, time, generator)
    scale_height_m = SCALE_HEIGHT_M_PER_K * (temperature_c + ZERO_CELSIUS_K)
    surface_hpa = generator.uniform(1002, 1010) * math.exp(-site.elevation_m / 8600)
    pressure_hpa = surface_hpa * np.exp(-np.cumsum(np.diff(HEIGHTS_AGL_M, prepend=0) / scale_height_m))
    columns = [
        pressure_hpa,
        site.elevation_m + HEIGHTS_AGL_M,
        temperature_c,
        dewpoint_c,
        *create_winds(generator),
    ]
    return [ReportedLevel(*row) for row in np.column_stack(columns).round(1).tolist()]
