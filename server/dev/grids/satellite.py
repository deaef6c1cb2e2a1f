"""Simulated imagery: a cloud shield over the fronts, cumulus in the warm sector, and anvils."""

import math
from datetime import datetime

import numpy as np
from PIL import Image

from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import Grid
from dev.grids.atmosphere import Atmosphere, smooth_step
from dev.grids.lattice import Field, Lattice, sample_texture
from dev.grids.storm_fields import Stamps, combine_maxima, find_storm_patch, rotate_to_track
from dev.radar.textures import sample_noise
from dev.storms import STORM_LIFETIME, get_storms

SECTOR_STEP_DEG, FULL_DISK_STEP_DEG = 0.03, 0.08
ATMOSPHERE_STEP_DEG = 0.25
LAPSE_RATE_C_PER_KM = 6.6


def draw_anvils(lattice: Lattice, time: datetime) -> Stamps:
    """Yield cloud top heights in km. An anvil spreads downwind with age, under an overshooting top."""
    for storm in get_storms(time):
        if patch := find_storm_patch(lattice, storm, time, 150, 110):
            ahead_km, left_km = rotate_to_track(storm, patch.east_km, patch.north_km)
            size_km = storm.size_factor * (10 + 34 * math.sqrt((time - storm.start_time) / STORM_LIFETIME))
            texture = sample_noise(ahead_km / 2, left_km, 0.8, storm.seed, storm.seed // 1024)
            along_km = ahead_km - 6
            length_km = np.where(along_km > 0, 2.3 * size_km, 0.6 * size_km)
            distance = np.hypot(along_km / length_km, (left_km - 9 - 0.12 * along_km) / (0.9 * size_km))
            anvil_km = (12.4 - 2.4 * distance + 0.12 * texture) * smooth_step(
                (0.95 - distance + 0.07 * texture) * 7
            )
            overshoot_km = 2 * np.exp(-((ahead_km - 2) ** 2 + (left_km - 4) ** 2) / 45)
            yield patch, (anvil_km + overshoot_km) * math.sqrt(storm.get_intensity(time))


def get_solar_elevation_sine(lon: Field, lat: Field, time: datetime) -> Field:
    declination = math.radians(-23.44) * math.cos(math.tau * (time.timetuple().tm_yday + 10) / 365)
    hour_angle = np.radians(lon + 15 * (time.hour + time.minute / 60) - 180)
    latitude = np.radians(lat)
    return np.sin(latitude) * math.sin(declination) + np.cos(latitude) * math.cos(declination) * np.cos(
        hour_angle
    )


def create_satellite_grid(frame: Frame) -> Grid:
    bounds = frame.dataset.bounds
    lattice = Lattice(bounds, FULL_DISK_STEP_DEG if frame.dataset.id.endswith("disk") else SECTOR_STEP_DEG)
    atmosphere = Atmosphere(*Lattice(bounds, ATMOSPHERE_STEP_DEG).axes, frame.time)

    def enlarge(field: Field) -> Field:
        image = Image.fromarray(field.astype(np.float32))
        return np.array(image.resize(lattice.shape[::-1], Image.Resampling.BILINEAR))

    detail = sample_texture(*lattice.axes, 12, 11, 0.35 * atmosphere.hours)
    lift = atmosphere.ascent + 0.16 * atmosphere.sample_texture(2, 12, 0.5) - 0.4 * atmosphere.dry_fraction
    top_km = combine_maxima(
        np.clip(enlarge(10.5 * lift - 1) + 0.6 * detail, 0, 11), draw_anvils(lattice, frame.time)
    )
    if frame.product_id == "visible":
        speckle = sample_texture(*lattice.axes, 90, 13, 0.1 * atmosphere.hours)
        cumulus = np.clip(speckle + 0.6 * detail + enlarge(1.6 * atmosphere.moist_fraction - 2), 0, 2)
        relief = np.gradient(top_km, axis=1)
        albedo = np.maximum(11 + 72 * np.tanh(top_km / 6) + 9 * relief, 11 + 24 * cumulus)
        sunlight = np.sqrt(get_solar_elevation_sine(atmosphere.lon, atmosphere.lat, frame.time).clip(0))
        return Grid(lattice.geometry, albedo * enlarge(sunlight))
    cloud_c = enlarge(0.6 * atmosphere.temperature_c + 6) - LAPSE_RATE_C_PER_KM * top_km
    if frame.product_id == "infrared":
        return Grid(lattice.geometry, cloud_c)
    vapor_c = enlarge(0.2 * atmosphere.temperature_c - 17 * lift - 31) - 0.5 * detail
    return Grid(lattice.geometry, np.minimum(cloud_c, vapor_c))
