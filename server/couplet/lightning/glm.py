"""Flashes from the Geostationary Lightning Mapper, in files of 20 seconds."""

import io
import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
import numpy as np

from couplet.bbox import BoundingBox
from couplet.errors import DecodeError
from couplet.layers.features.segments import EPOCH, Records, Segment
from couplet.lightning.strikes import create_strikes, select_strikes
from couplet.upstream.http import MEBIBYTE
from couplet.upstream.s3 import S3Bucket

MAX_FILE_BYTE_COUNT = 16 * MEBIBYTE
MAX_FLASH_COUNT = 100_000
KEY_PATTERN = re.compile(r"_s(\d{13})\d_e(\d{13})\d_c\d+\.nc$")
SECONDS_PER_UNIT = {"seconds": 1, "milliseconds": 0.001}

# Both satellites see the western United States. Each flash comes from the nearer one.
DIVIDING_LON = -106.2
EAST_COVERAGE = BoundingBox(DIVIDING_LON, -54, -25, 54)
WEST_COVERAGE = BoundingBox(172, -54, DIVIDING_LON, 54)
# (first day in service, satellite number), newest first.
EAST_SATELLITES = [(datetime(2025, 4, 8, tzinfo=UTC), 19), (EPOCH, 16)]
WEST_SATELLITES = [(datetime(2023, 1, 5, tzinfo=UTC), 18), (EPOCH, 17)]


def decode_flashes(content: bytes) -> Records:
    """Keeps flashes with a degraded quality flag: those are the largest and longest real flashes."""
    # Unlike netCDF4, h5py is thread-safe, and it opens this file six times faster.
    import h5py

    try:
        with h5py.File(io.BytesIO(content)) as file:
            offsets = file["flash_time_offset_of_first_event"]
            if offsets.size > MAX_FLASH_COUNT:
                raise ValueError(f"more than {MAX_FLASH_COUNT} flashes")
            packed = offsets[:].view(np.uint16) if "_Unsigned" in offsets.attrs else offsets[:]
            unpacked = packed.astype(float) * offsets.attrs["scale_factor"] + offsets.attrs["add_offset"]
            unit, _, origin = offsets.attrs["units"].decode().partition(" since ")
            origin_timestamp = datetime.fromisoformat(origin).replace(tzinfo=UTC).timestamp()
            times = origin_timestamp + unpacked * SECONDS_PER_UNIT[unit]
            return create_strikes(times, file["flash_lon"][:], file["flash_lat"][:])
    except (OSError, KeyError, ValueError, RuntimeError, AttributeError, TypeError) as error:
        raise DecodeError(f"the GLM file is unreadable: {error}") from error


def parse_stamp(stamp: str) -> datetime:
    return datetime.strptime(stamp, "%Y%j%H%M%S").replace(tzinfo=UTC)


@dataclass
class GlmSource:
    http: httpx.Client
    bucket_url_template: str
    satellites: list[tuple[datetime, int]]
    name: str
    coverage: BoundingBox
    credit: str = "NOAA GOES Geostationary Lightning Mapper"

    def get_bucket(self, time: datetime) -> S3Bucket:
        satellite = next(number for first_day, number in self.satellites if time >= first_day)
        return S3Bucket(self.http, self.bucket_url_template.format(satellite=satellite))

    def list_segments(self, hour: datetime) -> list[Segment]:
        segments = []
        for entry in self.get_bucket(hour).list_objects(f"GLM-L2-LCFA/{hour:%Y/%j/%H}/"):
            if match := KEY_PATTERN.search(entry.key):
                with suppress(ValueError):
                    segments.append(
                        Segment(key=entry.key, start=parse_stamp(match[1]), end=parse_stamp(match[2]))
                    )
        # A reprocessed file has the same start and a later creation stamp, so it is listed last.
        return list({segment.start: segment for segment in segments}.values())

    def fetch_records(self, segment: Segment) -> Records:
        content = self.get_bucket(segment.start).fetch_object(segment.key, MAX_FILE_BYTE_COUNT)
        return select_strikes(decode_flashes(content), self.coverage)


def create_glm_sources(http: httpx.Client, bucket_url_template: str) -> list[GlmSource]:
    return [
        GlmSource(http, bucket_url_template, EAST_SATELLITES, "GOES-East", EAST_COVERAGE),
        GlmSource(http, bucket_url_template, WEST_SATELLITES, "GOES-West", WEST_COVERAGE),
    ]
