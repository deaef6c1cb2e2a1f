"""The simulated storms that every simulated source shares, as a pure function of time."""

import math
import random
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from couplet.radar.schemas import RadarSite
from couplet.radar.sites import get_bundled_sites

# A storm starts near each long-range radar every STORM_INTERVAL, so one is always mature.
STORM_INTERVAL = timedelta(minutes=80)
STORM_LIFETIME = 2 * STORM_INTERVAL
EPOCH = datetime(1990, 1, 1, tzinfo=UTC)
METERS_PER_DEGREE = 111_195


@dataclass(frozen=True)
class Storm:
    """A supercell that moves in a straight line. Its position is that of the mesocyclone."""

    id: str
    site: RadarSite
    seed: int
    start_time: datetime
    # Offset from the site at half of the lifetime.
    midpoint_east_m: float
    midpoint_north_m: float
    heading_deg: float
    speed_mps: float
    size_factor: float
    is_tornadic: bool

    def get_position(self, time: datetime) -> tuple[float, float]:
        """Return (lon, lat)."""
        distance_m = self.speed_mps * (time - self.start_time - STORM_LIFETIME / 2).total_seconds()
        east_m = self.midpoint_east_m + distance_m * math.sin(math.radians(self.heading_deg))
        north_m = self.midpoint_north_m + distance_m * math.cos(math.radians(self.heading_deg))
        lat = self.site.lat + north_m / METERS_PER_DEGREE
        return self.site.lon + east_m / (METERS_PER_DEGREE * math.cos(math.radians(lat))), lat

    def get_intensity(self, time: datetime) -> float:
        """Return 0 outside the lifetime, and 1 during its middle half."""
        age_fraction = (time - self.start_time) / STORM_LIFETIME
        return max(0.0, min(1.0, 4 * age_fraction, 4 * (1 - age_fraction)))


def create_storm(site: RadarSite, generation: int, start_time: datetime) -> Storm:
    generator = random.Random(f"{site.id}-{generation}")
    # Consecutive storms pass on opposite sides of the site and never overlap.
    side = 1 if generation % 2 else -1
    return Storm(
        id=f"{site.id}-{generation}",
        site=site,
        seed=generator.getrandbits(32),
        start_time=start_time,
        midpoint_east_m=generator.uniform(-25_000, -5_000),
        midpoint_north_m=side * generator.uniform(28_000, 42_000),
        heading_deg=generator.uniform(62, 80),
        speed_mps=generator.uniform(11, 15),
        size_factor=generator.uniform(0.9, 1.2),
        is_tornadic=site.id == "KTLX" or generator.random() < 0.35,
    )


def get_site_storms(site: RadarSite, time: datetime) -> list[Storm]:
    """Return the two storms that belong to `site` at `time`, older first."""
    epoch = EPOCH + STORM_INTERVAL * random.Random(site.id).random()
    newest = (time - epoch) // STORM_INTERVAL
    return [create_storm(site, index, epoch + index * STORM_INTERVAL) for index in (newest - 1, newest)]


def get_long_range_sites() -> list[RadarSite]:
    return [site for site in get_bundled_sites() if site.network != "TDWR" and site.valid_until is None]


def get_storm_sites() -> list[RadarSite]:
    """Return the sites whose storms the simulated US sources report."""
    return [site for site in get_long_range_sites() if site.country == "US"]


def get_storms(time: datetime) -> list[Storm]:
    """Return every US storm that is alive at `time`."""
    return [storm for site in get_storm_sites() for storm in get_site_storms(site, time)]
