"""A segment is an immutable piece of a feed: one upstream file, or the answer to one query."""

import io
from datetime import UTC, datetime, timedelta
from typing import Protocol

import numpy as np
from isal import isal_zlib
from numpy.typing import NDArray
from pydantic import BaseModel

from couplet.bbox import BoundingBox

HOUR = timedelta(hours=1)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

# A structured array with one row per feature or strike.
Records = NDArray[np.void]


class Segment(BaseModel, frozen=True):
    # Unique within its source. Changed content needs a new key.
    key: str
    start: datetime
    end: datetime


class SegmentSource(Protocol):
    name: str
    credit: str
    coverage: BoundingBox

    def list_segments(self, hour: datetime) -> list[Segment]:
        """Return the published segments that start in the hour that begins at `hour`."""

    def fetch_records(self, segment: Segment) -> Records: ...


def floor_time(time: datetime, step: timedelta) -> datetime:
    return time - (time - EPOCH) % step


def list_times(first: datetime, last: datetime, step: timedelta) -> list[datetime]:
    """Return the times from `first` up to and including `last`."""
    return [first + index * step for index in range((last - first) // step + 1)]


def list_query_segments(hour: datetime, now: datetime, step: timedelta, latency: timedelta) -> list[Segment]:
    """Divide an hour of a feed that is queried by time range and may add records up to `latency` late."""
    revision_time = floor_time(now, timedelta(minutes=1))
    return [
        Segment(
            key=f"{start.isoformat()}/{min(start + step + latency, revision_time).isoformat()}",
            start=start,
            end=min(start + step, revision_time),
        )
        for start in list_times(hour, hour + HOUR - step, step)
        if start < revision_time
    ]


def intersects_bbox(
    bbox: BoundingBox,
    west: NDArray[np.float32],
    south: NDArray[np.float32],
    east: NDArray[np.float32],
    north: NDArray[np.float32],
) -> NDArray[np.bool_]:
    """Test the bounds of each record. The bounds themselves do not cross the antimeridian."""
    combine = np.logical_or if bbox.west > bbox.east else np.logical_and
    return combine(east >= bbox.west, west <= bbox.east) & (north >= bbox.south) & (south <= bbox.north)


def encode_records(records: Records) -> bytes:
    buffer = io.BytesIO()
    np.save(buffer, records)
    return isal_zlib.compress(buffer.getvalue())


def decode_records(content: bytes) -> Records:
    records: Records = np.load(io.BytesIO(isal_zlib.decompress(content)))
    return records
