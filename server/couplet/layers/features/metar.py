"""The Aviation Weather Center's file of every station's latest METAR."""

import csv
import math
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import dropwhile
from typing import get_args

import httpx

from couplet.bbox import WORLD_BBOX, BoundingBox
from couplet.clock import Clock
from couplet.errors import DecodeError, NotFoundError
from couplet.layers.features.records import create_feature_records, create_observation_feature
from couplet.layers.features.schemas import (
    CloudLayer,
    FlightCategory,
    Observation,
    ObservationFeature,
    SkyCover,
)
from couplet.layers.features.segments import HOUR, Records, Segment, floor_time, list_times
from couplet.units import HPA_PER_INCH_HG, METERS_PER_FOOT, METERS_PER_MILE, MPS_PER_KNOT
from couplet.upstream.compression import decompress_file
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_FILE_BYTE_COUNT = 32 * MEBIBYTE
REFRESH_INTERVAL = timedelta(minutes=2)
HISTORY_INTERVAL = timedelta(minutes=10)

SKY_COVERS: tuple[SkyCover, ...] = get_args(SkyCover)
FLIGHT_CATEGORIES: dict[str, FlightCategory] = {name: name for name in get_args(FlightCategory)}
CLEAR_SKY_PATTERN = re.compile(r" (CLR|SKC|NSC|NCD|CAVOK)\b")


def parse_number(text: str, factor: float = 1, digit_count: int = 2) -> float | None:
    if not text:
        return None
    if not math.isfinite(number := float(text)):
        raise ValueError(f"{text} is not a finite number")
    return round(number * factor, digit_count)


def parse_clouds(cells: list[str], cover_indexes: list[int]) -> list[CloudLayer]:
    """The header repeats `sky_cover` and `cloud_base_ft_agl` once for each layer."""
    return [
        CloudLayer(cover=cells[index], base_m=parse_number(cells[index + 1], METERS_PER_FOOT, 1))
        for index in cover_indexes
        if cells[index] in SKY_COVERS[1:]
    ]


def get_sky_cover(raw: str, clouds: list[CloudLayer]) -> SkyCover | None:
    if clouds:
        return max((layer.cover for layer in clouds), key=SKY_COVERS.index)
    # The cloud columns are empty both for a clear sky and for a sky that was not observed.
    return "CLR" if CLEAR_SKY_PATTERN.search(raw.partition(" RMK")[0]) else None


def parse_report(row: dict[str, str], clouds: list[CloudLayer]) -> ObservationFeature:
    report = Observation(
        station_id=row["station_id"],
        time=datetime.fromisoformat(row["observation_time"]),
        raw=row["raw_text"],
        temperature_c=parse_number(row["temp_c"]),
        dewpoint_c=parse_number(row["dewpoint_c"]),
        # North is 360. Calm and variable winds are 0 or VRB.
        wind_direction_deg=parse_number(row["wind_dir_degrees"].removeprefix("VRB")) or None,
        wind_speed_mps=parse_number(row["wind_speed_kt"], MPS_PER_KNOT),
        wind_gust_mps=parse_number(row["wind_gust_kt"], MPS_PER_KNOT),
        visibility_m=parse_number(row["visibility_statute_mi"].removesuffix("+"), METERS_PER_MILE, 0),
        is_visibility_lower_bound=row["visibility_statute_mi"].endswith("+"),
        altimeter_hpa=parse_number(row["altim_in_hg"], HPA_PER_INCH_HG),
        sea_level_pressure_hpa=parse_number(row["sea_level_pressure_mb"]),
        weather=row["wx_string"] or None,
        sky_cover=get_sky_cover(row["raw_text"], clouds),
        clouds=clouds,
        flight_category=FLIGHT_CATEGORIES.get(row["flight_category"]),
    )
    return create_observation_feature(float(row["longitude"]), float(row["latitude"]), report)


def decode_metars(content: bytes) -> Iterator[ObservationFeature]:
    """Skips each row that is malformed or has no position (empty, or -99.99)."""
    lines = decompress_file(content, MAX_FILE_BYTE_COUNT).decode(errors="replace").splitlines()
    rows = csv.reader(dropwhile(lambda line: not line.startswith("raw_text,"), lines))
    report_count = 0
    try:
        header = next(rows, [])
        cover_indexes = [index for index, name in enumerate(header) if name == "sky_cover"]
        for cells in rows:
            with suppress(ValueError):
                row = dict(zip(header, cells, strict=True))
                yield parse_report(row, parse_clouds(cells, cover_indexes))
                report_count += 1
    except (csv.Error, LookupError) as error:
        raise DecodeError(f"the METAR file does not have the expected columns: {error!r}") from error
    if report_count == 0:
        raise DecodeError("the METAR file has no readable report")


def list_snapshots(hour: datetime, now: datetime) -> list[Segment]:
    """Return the history snapshots and the current one. A snapshot is taken at its segment's end."""
    current_time = floor_time(now, REFRESH_INTERVAL)
    times = {*list_times(hour + HISTORY_INTERVAL, hour + HOUR, HISTORY_INTERVAL), current_time}
    return [
        Segment(key=time.isoformat(), start=time - HISTORY_INTERVAL, end=time)
        for time in times
        if time <= current_time and floor_time(time - HISTORY_INTERVAL, HOUR) == hour
    ]


@dataclass
class MetarSource:
    """The upstream has no history, so past snapshots exist only where a beat task cached them."""

    http: httpx.Client
    clock: Clock
    url: str
    name: str = "METAR"
    credit: str = "NOAA Aviation Weather Center"
    coverage: BoundingBox = WORLD_BBOX

    def list_segments(self, hour: datetime) -> list[Segment]:
        return list_snapshots(hour, self.clock())

    def fetch_records(self, segment: Segment) -> Records:
        if self.clock() - segment.end > 1.5 * REFRESH_INTERVAL:
            raise NotFoundError(f"no METAR snapshot was taken at {segment.key}")
        return create_feature_records(decode_metars(fetch_bytes(self.http, self.url, MAX_FILE_BYTE_COUNT)))
