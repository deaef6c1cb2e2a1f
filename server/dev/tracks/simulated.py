"""The cells that a radar's algorithms would report for the storms of `dev.storms`."""

import string
from datetime import datetime, timedelta

import numpy as np

from couplet.radar.archive.limits import LEVEL2_DEPTH
from couplet.radar.schemas import RadarSite
from couplet.tracks.cells import COORDINATE_DECIMAL_COUNT, EARTH, add_circulation_rank
from couplet.tracks.provider import VolumeListing
from couplet.tracks.schemas import CellMotion, Circulation, Location, StormTrack, TrackPosition, TrackVolume
from couplet.tracks.sources import TrackSources
from dev.features.storm_geometry import project_core_offsets
from dev.radar.echoes import MESOCYCLONE_RADIUS_KM
from dev.radar.simulated import VOLUME_DURATION
from dev.storms import EPOCH, Storm, get_storms

MIN_CELL_INTENSITY = 0.2
MIN_TVS_INTENSITY = 0.9
PAST_POSITION_COUNT = 8
FORECAST_OFFSETS = [timedelta(minutes=minutes) for minutes in (15, 30, 45, 60)]
QUARTER_INCH_MM = 6.35


def locate_core(storm: Storm, time: datetime) -> TrackPosition:
    lon, lat = np.round(project_core_offsets(storm, time, np.zeros(1), np.zeros(1)), COORDINATE_DECIMAL_COUNT)
    return TrackPosition(lat=lat[0], lon=lon[0], time=time)


def create_track(storm: Storm, time: datetime) -> StormTrack:
    intensity = storm.get_intensity(time)
    past_times = [time - index * VOLUME_DURATION for index in range(PAST_POSITION_COUNT, -1, -1)]
    times = [past for past in past_times if storm.get_intensity(past) >= MIN_CELL_INTENSITY]
    times += [time + offset for offset in FORECAST_OFFSETS]
    cell_id = f"{string.ascii_uppercase[storm.seed % 26]}{storm.seed // 26 % 10}"
    track = StormTrack(
        id=f"{storm.id}-{time:%Y%m%dT%H%M%S}",
        cell_id=cell_id,
        time=time,
        positions=[locate_core(storm, position_time) for position_time in times],
        motion=CellMotion(heading_deg=round(storm.heading_deg), speed_mps=round(storm.speed_mps, 1)),
        hail_prob=10 * round(10 * intensity),
        severe_hail_prob=10 * round(7 * storm.size_factor * intensity**2),
        hail_size_mm=QUARTER_INCH_MM * round(8 * storm.size_factor * intensity**2),
        max_dbz=round(38 + 27 * intensity),
        vil_kg_m2=round(62 * storm.size_factor * intensity**2),
        top_m=round(6000 + 7000 * intensity * storm.size_factor),
    )
    lon, lat = (round(degrees, COORDINATE_DECIMAL_COUNT) for degrees in storm.get_position(time))
    rank = round((11 if storm.is_tornadic else 7) * intensity)
    add_circulation_rank(track, rank)
    radius_m = MESOCYCLONE_RADIUS_KM * 1000
    track.circulations = [Circulation(lat=lat, lon=lon, rank=rank, radius_m=radius_m, meso=track.meso)]
    if storm.is_tornadic and intensity >= MIN_TVS_INTENSITY:
        track.tvs, track.tvs_positions = True, [Location(lat=lat, lon=lon)]
    return track


class SimulatedTrackProvider:
    name = "Simulated"
    depth = LEVEL2_DEPTH

    def list_volumes(self, site: RadarSite, start_time: datetime, end_time: datetime) -> list[VolumeListing]:
        # The products of a volume appear when it ends.
        newest_time = end_time - (end_time - EPOCH) % VOLUME_DURATION - VOLUME_DURATION
        count = -((start_time - newest_time) // VOLUME_DURATION)
        times = [newest_time - index * VOLUME_DURATION for index in reversed(range(count))]
        return [VolumeListing(time, (), is_final=True) for time in times]

    def fetch_volume(self, site: RadarSite, listing: VolumeListing) -> TrackVolume:
        storms = [
            storm
            for storm in get_storms(listing.time)
            if storm.get_intensity(listing.time) >= MIN_CELL_INTENSITY
            and EARTH.inv(site.lon, site.lat, *storm.get_position(listing.time))[2] <= site.range_m
        ]
        return TrackVolume(time=listing.time, tracks=[create_track(storm, listing.time) for storm in storms])


def create_simulated_track_sources() -> TrackSources:
    return TrackSources(SimulatedTrackProvider())
