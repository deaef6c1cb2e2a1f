"""What the storms of `dev.storms` leave on a lattice: echoes, and cores swept along their tracks."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from couplet.layers.grids.grid import NOTHING_DETECTED
from dev.grids.lattice import Field, Lattice, Patch
from dev.radar.echoes import Gates, SupercellEcho
from dev.radar.textures import sample_noise
from dev.storms import STORM_LIFETIME, Storm, get_storms

Stamps = Iterator[tuple[Patch, Field]]

ECHO_HALF_SIZE_KM = 78
MIN_ECHO_DBZ = 5


@dataclass(frozen=True)
class Core:
    """A bell-shaped feature that moves with a storm. Offsets are from the mesocyclone."""

    peak: float
    radius_km: float
    ahead_km: float = 0
    left_km: float = 0


def find_storm_patch(
    lattice: Lattice, storm: Storm, time: datetime, half_width_km: float, half_height_km: float
) -> Patch | None:
    return lattice.find_patch(*storm.get_position(time), half_width_km, half_height_km)


def rotate_to_track(storm: Storm, east_km: Field, north_km: Field) -> tuple[Field, Field]:
    """Return the distances ahead and to the left."""
    sine, cosine = math.sin(math.radians(storm.heading_deg)), math.cos(math.radians(storm.heading_deg))
    return east_km * sine + north_km * cosine, north_km * sine - east_km * cosine


def draw_echo(storm: Storm, patch: Patch, time: datetime, height_km: float) -> Field:
    ahead_km, left_km = rotate_to_track(storm, patch.east_km, patch.north_km)
    # An echo stays inside this ellipse, which has a third of the patch's cells.
    scale = storm.size_factor * (0.55 + 0.45 * storm.get_intensity(time))
    is_near = ((ahead_km - 10) / 68) ** 2 + ((left_km - 12) / 44) ** 2 < scale**2
    east_km, north_km = (axis[is_near] for axis in np.broadcast_arrays(patch.east_km, patch.north_km))
    heights_km = np.full_like(east_km, height_km)
    gates = Gates(east_km, north_km, heights_km, heights_km, np.random.default_rng(storm.seed))
    near_dbz = SupercellEcho(gates, storm, time, (0, 0)).mean_dbz
    dbz = np.full_like(ahead_km, NOTHING_DETECTED)
    dbz[is_near] = np.where(near_dbz > MIN_ECHO_DBZ, near_dbz, NOTHING_DETECTED)
    return dbz


def draw_echoes(lattice: Lattice, time: datetime, height_km: float) -> Stamps:
    """Yield the reflectivity that the simulated radar measures, in dBZ, or NOTHING_DETECTED."""
    for storm in get_storms(time):
        if patch := find_storm_patch(lattice, storm, time, ECHO_HALF_SIZE_KM, ECHO_HALF_SIZE_KM):
            yield patch, draw_echo(storm, patch, time, height_km)


def get_storms_between(start: datetime, end: datetime) -> list[Storm]:
    """Return every storm of the last hour. Earlier storms repeat the same tracks, so a few suffice."""
    times = {max(start, end - timedelta(hours=hour_count)) for hour_count in (0, 1, 5)}
    return list({storm.id: storm for time in times for storm in get_storms(time)}.values())


def sweep_core(lattice: Lattice, core: Core, storm: Storm, start: datetime, end: datetime) -> Stamps:
    start, end = max(start, storm.start_time), min(end, storm.start_time + STORM_LIFETIME)
    middle = start + (end - start) / 2
    half_length_km = storm.speed_mps * (end - start).total_seconds() / 2000
    reach_km = 2.5 * core.radius_km + math.hypot(core.ahead_km, core.left_km)
    patch = find_storm_patch(lattice, storm, middle, half_length_km + reach_km, half_length_km / 2 + reach_km)
    if patch is None:
        return
    ahead_km, left_km = rotate_to_track(storm, patch.east_km, patch.north_km)
    ahead_km, left_km = (
        ahead_km - core.ahead_km * storm.size_factor,
        left_km - core.left_km * storm.size_factor,
    )
    # Each cell takes its value from the moment at which the core was nearest.
    travel_km = np.clip(ahead_km, -half_length_km, half_length_km)
    lifetime_km = storm.speed_mps * STORM_LIFETIME.total_seconds() / 1000
    age_fraction = (middle - storm.start_time) / STORM_LIFETIME + travel_km / lifetime_km
    pulse = 0.86 + 0.14 * np.sin(age_fraction * 27 + storm.seed % 7)
    strength = np.clip(4 * np.minimum(age_fraction, 1 - age_fraction), 0, 1) ** 2 * pulse
    radius_km = core.radius_km * storm.size_factor
    bell = np.exp(-((ahead_km - travel_km) ** 2 + left_km**2) / radius_km**2)
    track_km = ahead_km + (middle - storm.start_time) / STORM_LIFETIME * lifetime_km
    roughness = 1 + 0.09 * sample_noise(track_km, left_km, radius_km / 14, storm.seed, storm.seed // 1024)
    yield patch, core.peak * (1 if storm.is_tornadic else 0.65) * strength * bell * roughness


def draw_cores(lattice: Lattice, time: datetime, core: Core, duration: timedelta = timedelta()) -> Stamps:
    """Yield the largest value of each storm's core during the `duration` before `time`."""
    for storm in get_storms_between(time - duration, time):
        yield from sweep_core(lattice, core, storm, time - duration, time)


def combine_maxima(field: Field, stamps: Stamps) -> Field:
    for patch, values in stamps:
        np.maximum(field[patch.cells], values, out=field[patch.cells])
    return field
