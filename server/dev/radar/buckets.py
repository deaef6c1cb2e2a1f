"""The two NOAA buckets with contents that a test or benchmark publishes."""

from collections.abc import Sequence
from datetime import datetime

from couplet.radar.settings import get_radar_settings
from dev.fake_upstream import FakeUpstream


def create_chunk_objects(
    site_id: str, number: int, time: datetime, chunks: Sequence[bytes]
) -> dict[str, bytes]:
    """Name the chunks of a whole volume, in order."""
    kinds = "S" + "I" * (len(chunks) - 2) + "E"
    return {
        f"{site_id}/{number}/{time:%Y%m%d-%H%M%S}-{index + 1:03}-{kinds[index]}": chunk
        for index, chunk in enumerate(chunks)
    }


def create_archive_key(site_id: str, time: datetime) -> str:
    return f"{time:%Y/%m/%d}/{site_id}/{site_id}{time:%Y%m%d_%H%M%S}_V06"


class NoaaBuckets:
    def __init__(self, upstream: FakeUpstream) -> None:
        self.archive: dict[str, bytes] = {}
        self.chunks: dict[str, bytes] = {}
        upstream.add_bucket(get_radar_settings().archive_url, self.archive.copy)
        upstream.add_bucket(get_radar_settings().chunks_url, self.chunks.copy)
