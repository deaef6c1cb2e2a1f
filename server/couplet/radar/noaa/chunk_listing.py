"""Finds volumes in the chunk bucket, whose keys are `SITE/NUMBER/YYYYMMDD-HHMMSS-NNN-{S,I,E}`."""

import re
from bisect import bisect_left
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from itertools import groupby

from couplet.radar.noaa.downloads import PARALLEL_REQUEST_COUNT
from couplet.upstream.s3 import S3Bucket

MAX_VOLUME_NUMBER = 999
CHUNK_KEY = re.compile(r"\w+/\d+/(\d{8}-\d{6})-\d{3}-[SIE]")
DIRECTORY = re.compile(r"\w+/(\d{1,3})/")
TIME_FORMAT = "%Y%m%d-%H%M%S"
NO_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True)
class ChunkVolume:
    number: int
    start_time: datetime


def add_volume_numbers(number: int, offset: int) -> int:
    return (number - 1 + offset) % MAX_VOLUME_NUMBER + 1


def parse_chunk_time(key: str) -> datetime | None:
    if match := CHUNK_KEY.fullmatch(key):
        with suppress(ValueError):
            return datetime.strptime(match[1], TIME_FORMAT).replace(tzinfo=UTC)
    return None


@dataclass(frozen=True)
class ChunkListing:
    """Volume numbers are reused, so a directory can hold several volumes. None after `max_time` is read."""

    bucket: S3Bucket
    site_id: str
    max_time: datetime

    def list_keys(self, volume: ChunkVolume, start_after: str = "") -> list[str]:
        prefix = f"{self.site_id}/{volume.number}/{volume.start_time:{TIME_FORMAT}}-"
        keys = (entry.key for entry in self.bucket.list_objects(prefix, start_after))
        return [key for key in keys if CHUNK_KEY.fullmatch(key)]

    def find_volume(self, number: int) -> ChunkVolume:
        """Return the newest volume of a directory. Its start time is NO_TIME when there is none."""
        times = (
            parse_chunk_time(entry.key) for entry in self.bucket.list_objects(f"{self.site_id}/{number}/")
        )
        return ChunkVolume(
            number, max((time for time in times if time and time <= self.max_time), default=NO_TIME)
        )

    def find_newest_volume(self) -> ChunkVolume | None:
        matches = map(DIRECTORY.fullmatch, self.bucket.list_prefixes(f"{self.site_id}/"))
        numbers = sorted(int(match[1]) for match in matches if match)
        runs = [
            [number for _, number in run]
            for _, run in groupby(enumerate(numbers), lambda item: item[1] - item[0])
        ]
        with ThreadPoolExecutor(PARALLEL_REQUEST_COUNT) as executor:
            candidates = list(executor.map(self._find_newest_of_run, runs))
        return max(candidates, key=lambda volume: volume.start_time, default=None)

    def _find_newest_of_run(self, numbers: list[int]) -> ChunkVolume:
        """Times ascend along consecutive numbers, except where the previous cycle's directories begin."""
        find_volume = cache(self.find_volume)
        first_time = find_volume(numbers[0]).start_time
        if find_volume(numbers[-1]).start_time >= first_time:
            return find_volume(numbers[-1])
        first_stale_index = bisect_left(
            numbers, True, key=lambda number: find_volume(number).start_time < first_time
        )
        return find_volume(numbers[first_stale_index - 1])
