"""The cells of one volume, which each attribute product adds to."""

import math
from dataclasses import dataclass, field
from datetime import datetime

from pyproj import Geod

from couplet.tracks.schemas import MIN_MESOCYCLONE_RANK, Location, StormTrack, TrackPosition
from couplet.units import KM_PER_NAUTICAL_MILE

# The sphere on which the app draws the radar image.
EARTH = Geod(a=6_371_000, f=0)
# About 11 m. The products resolve 250 m.
COORDINATE_DECIMAL_COUNT = 4

# Kilometres east and north of the radar.
Offset = tuple[float, float]


def convert_polar_offset(azimuth_deg: str, range_nmi: str) -> Offset:
    azimuth, range_km = math.radians(int(azimuth_deg)), int(range_nmi) * KM_PER_NAUTICAL_MILE
    return range_km * math.sin(azimuth), range_km * math.cos(azimuth)


@dataclass
class CellTable:
    site_suffix: str
    radar: Location
    time: datetime
    tracks: dict[str, StormTrack] = field(default_factory=dict)

    def locate_offset(self, offset: Offset) -> Location:
        azimuth_deg, range_m = math.degrees(math.atan2(*offset)), math.hypot(*offset) * 1000
        lon, lat, _ = EARTH.fwd(self.radar.lon, self.radar.lat, azimuth_deg, range_m)
        return Location(lat=round(lat, COORDINATE_DECIMAL_COUNT), lon=round(lon, COORDINATE_DECIMAL_COUNT))

    def create_position(self, offset: Offset, time: datetime) -> TrackPosition:
        location = self.locate_offset(offset)
        return TrackPosition(lat=location.lat, lon=location.lon, time=time)

    def ensure_track(self, cell_id: str, offset: Offset) -> StormTrack:
        """Return the track of `cell_id`. `offset` positions a cell that no earlier product has listed."""
        if cell_id not in self.tracks:
            self.tracks[cell_id] = StormTrack(
                id=f"{self.site_suffix}-{self.time:%Y%m%dT%H%M%S}-{cell_id}",
                cell_id=cell_id,
                time=self.time,
                positions=[self.create_position(offset, self.time)],
            )
        return self.tracks[cell_id]


def add_circulation_rank(track: StormTrack, rank: int) -> None:
    track.meso_rank = max(rank, track.meso_rank or 0)
    track.meso = track.meso_rank >= MIN_MESOCYCLONE_RANK
