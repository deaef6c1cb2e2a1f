"""What a source delivers, before quality control."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Protocol

from couplet.soundings.schemas import SoundingStation


class ReportedLevel(NamedTuple):
    """A missing value is None or NaN."""

    pressure_hpa: float | None
    height_m: float | None
    temperature_c: float | None
    dewpoint_c: float | None
    wind_direction_deg: float | None
    wind_speed_mps: float | None


@dataclass(frozen=True)
class Launch:
    station_id: str
    time: datetime
    levels: list[ReportedLevel]


class LaunchProvider(Protocol):
    name: str

    def fetch_stations(self) -> list[SoundingStation]: ...

    def fetch_times(self, station_id: str, year: int) -> list[datetime]: ...

    def fetch_launch(self, station_id: str, time: datetime) -> Launch:
        """Raises NotFoundError when `station_id` has no launch at exactly `time`."""
