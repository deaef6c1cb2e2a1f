"""Storm cells from before the Level III bucket, from the attribute tables that IEM has archived."""

import csv
import io
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import groupby

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic_settings import BaseSettings

from couplet.errors import DecodeError, NotFoundError, UpstreamUnavailableError
from couplet.radar.schemas import RadarSite
from couplet.tracks.cells import COORDINATE_DECIMAL_COUNT, EARTH, add_circulation_rank
from couplet.tracks.schemas import StormTrack, TrackPosition, TrackVolume
from couplet.tracks.tables import convert_motion
from couplet.units import METERS_PER_KILOFOOT, MM_PER_INCH
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_TABLE_BYTE_COUNT = 8 * MEBIBYTE
# IEM sends this with status 200.
NO_MATCH_REPLY = "ERROR: no results"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"
# The table has no forecast positions, so they are extrapolated from the cell's motion.
FORECAST_OFFSETS = [timedelta(minutes=minutes) for minutes in (15, 30, 45, 60)]
# Beyond it the radar reports hail as unknown, which IEM stores as zero.
MAX_HAIL_RANGE_M = 230_000


class TrackArchiveSettings(BaseSettings):
    track_archive_url: str = "https://mesonet.agron.iastate.edu/cgi-bin/request/gis/nexrad_storm_attrs.py"


class CellRow(BaseModel):
    model_config = ConfigDict(alias_generator=str.upper, allow_inf_nan=False)

    valid: str
    storm_id: str
    tvs: str
    meso: str
    posh: int
    poh: int
    max_size: float
    vil: int
    max_dbz: int
    top: float
    drct: int
    sknt: int
    lat: float
    lon: float


def create_track(site: RadarSite, row: CellRow) -> StormTrack:
    time = datetime.strptime(row.valid, "%Y%m%d%H%M").replace(tzinfo=UTC)
    # A new cell has no motion, which IEM stores as zero.
    motion = convert_motion(row.drct, row.sknt) if row.drct or row.sknt else None

    def extrapolate_position(offset: timedelta) -> TrackPosition:
        heading_deg, speed_mps = (motion.heading_deg, motion.speed_mps) if motion else (0, 0)
        lon, lat, _ = EARTH.fwd(row.lon, row.lat, heading_deg, speed_mps * offset.total_seconds())
        lat, lon = (round(degrees, COORDINATE_DECIMAL_COUNT) for degrees in (lat, lon))
        return TrackPosition(lat=lat, lon=lon, time=time + offset)

    track = StormTrack(
        id=f"{site.id[-3:]}-{time:%Y%m%dT%H%M%S}-{row.storm_id}",
        cell_id=row.storm_id,
        time=time,
        positions=[
            extrapolate_position(offset) for offset in [timedelta(), *(FORECAST_OFFSETS if motion else [])]
        ],
        motion=motion,
        tvs=row.tvs in ("TVS", "ETVS"),
        # Tables from before the strength rank name the circulation's class.
        meso=row.meso == "MESO",
        max_dbz=row.max_dbz,
        vil_kg_m2=row.vil,
        top_m=round(row.top * METERS_PER_KILOFOOT),
    )
    if (rank := row.meso.rstrip("LS")).isdecimal():
        add_circulation_rank(track, int(rank))
    if EARTH.inv(site.lon, site.lat, row.lon, row.lat)[2] <= MAX_HAIL_RANGE_M:
        track.hail_prob, track.severe_hail_prob = row.poh, row.posh
        track.hail_size_mm = round(row.max_size * MM_PER_INCH, 2)
    return track


def decode_table(site: RadarSite, text: str) -> list[TrackVolume]:
    if text.startswith(NO_MATCH_REPLY):
        return []
    try:
        rows = [CellRow.model_validate(row) for row in csv.DictReader(io.StringIO(text))]
        # IEM stores a product again when it is sent twice.
        tracks_by_id = {track.id: track for track in (create_track(site, row) for row in rows)}
    except (ValidationError, ValueError, csv.Error) as error:
        raise DecodeError(f"the storm attribute table is invalid: {type(error).__name__}") from error
    if not tracks_by_id:
        raise DecodeError("the storm attribute table has no rows")
    tracks = sorted(tracks_by_id.values(), key=lambda track: track.time)
    return [
        TrackVolume(time=time, tracks=list(group))
        for time, group in groupby(tracks, lambda track: track.time)
    ]


@dataclass(frozen=True)
class IemTrackArchive:
    http: httpx.Client
    settings: TrackArchiveSettings
    name: str = "Iowa Environmental Mesonet"
    start_time: datetime = datetime(2005, 1, 1, tzinfo=UTC)

    def fetch_volumes(self, site: RadarSite, start_time: datetime, end_time: datetime) -> list[TrackVolume]:
        """Return the volumes after `start_time` up to and including `end_time` that have a cell."""
        params = {
            "fmt": "csv",
            "radar": site.id[-3:],
            "sts": f"{start_time:{TIME_FORMAT}}",
            "ets": f"{end_time + timedelta(minutes=1):{TIME_FORMAT}}",
        }
        try:
            content = fetch_bytes(self.http, self.settings.track_archive_url, MAX_TABLE_BYTE_COUNT, params)
        except NotFoundError as error:
            raise UpstreamUnavailableError(str(error)) from error
        volumes = decode_table(site, content.decode(errors="replace"))
        return [volume for volume in volumes if start_time < volume.time <= end_time]
