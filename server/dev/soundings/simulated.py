from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from couplet.clock import Clock
from couplet.errors import NotFoundError
from couplet.soundings.launch import Launch
from couplet.soundings.schemas import SoundingStation
from couplet.soundings.sources import SoundingSources
from dev.soundings.stations import get_launch_sites

# Every station follows this cycle of days, so any week shows each kind of launch.
CYCLE_DAY_COUNT = 4
SPECIAL_LAUNCH = (0, 18)
MISSED_LAUNCH = (1, 12)
LAUNCH_WITHOUT_WINDS = (2, 12)


def get_cycle_position(time: datetime) -> tuple[int, int]:
    """Return (day of the cycle, hour)."""
    return time.toordinal() % CYCLE_DAY_COUNT, time.hour


@dataclass
class SimulatedLaunchProvider:
    clock: Clock
    name: str = "Simulated"

    def fetch_stations(self) -> list[SoundingStation]:
        return list(get_launch_sites().values())

    def has_launch(self, station_id: str, time: datetime) -> bool:
        last_launch_date = get_launch_sites()[station_id].last_launch_date
        if time > self.clock() or time.minute or (last_launch_date and time.date() > last_launch_date):
            return False
        position = get_cycle_position(time)
        return position == SPECIAL_LAUNCH or (time.hour % 12 == 0 and position != MISSED_LAUNCH)

    def fetch_times(self, station_id: str, year: int) -> list[datetime]:
        times = (datetime(year, 1, 1, tzinfo=UTC) + timedelta(hours=hour) for hour in range(0, 366 * 24, 6))
        return [time for time in times if time.year == year and self.has_launch(station_id, time)]

    def fetch_launch(self, station_id: str, time: datetime) -> Launch:
        if not self.has_launch(station_id, time):
            raise NotFoundError(f"station {station_id} has no simulated launch at {time}")
        # Imported on first use, because SciPy is slow to load.
        from dev.soundings.atmosphere import create_levels

        levels = create_levels(get_launch_sites()[station_id], time)
        if get_cycle_position(time) == LAUNCH_WITHOUT_WINDS:
            levels = [level._replace(wind_direction_deg=None, wind_speed_mps=None) for level in levels]
        return Launch(station_id, time, levels)


def create_simulated_sounding_sources(clock: Clock) -> SoundingSources:
    return SoundingSources(SimulatedLaunchProvider(clock))
