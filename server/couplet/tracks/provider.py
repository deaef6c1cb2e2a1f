from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from couplet.radar.schemas import RadarSite
from couplet.tracks.schemas import TrackVolume


@dataclass(frozen=True)
class VolumeListing:
    time: datetime
    # The files of the volume that are published so far.
    keys: tuple[str, ...]
    # False while the volume may still gain a file.
    is_final: bool


class TrackProvider(Protocol):
    name: str
    # How far back from now the archive reaches.
    depth: timedelta

    def list_volumes(self, site: RadarSite, start_time: datetime, end_time: datetime) -> list[VolumeListing]:
        """Return the volumes after `start_time`, oldest first."""

    def fetch_volume(self, site: RadarSite, listing: VolumeListing) -> TrackVolume:
        """Raises DecodeError when the volume's tracks are unreadable."""
