"""Shares listings, segments and failures between processes, so upstream load is independent of users."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import TypeAdapter

from couplet.cache.disk import DiskCache
from couplet.cache.shared import load_shared, load_shared_bytes
from couplet.context import Context
from couplet.layers.features.segments import HOUR, Segment, SegmentSource, encode_records, floor_time

OPEN_LISTING_LIFETIME = timedelta(seconds=15)
# No source adds a segment later than this after its hour.
SETTLING_TIME = timedelta(minutes=20)
SEGMENT_LIST = TypeAdapter(list[Segment])


@dataclass(frozen=True)
class SegmentStore:
    context: Context
    cache: DiskCache
    source: SegmentSource

    def load_listing(self, hour: datetime) -> list[Segment]:
        now = self.context.get_time()
        lifetime = HOUR if now > hour + HOUR + SETTLING_TIME else OPEN_LISTING_LIFETIME
        key = f"couplet:features:listing:{self.source.name}:{hour}:{lifetime}:{floor_time(now, lifetime)}"
        content = load_shared_bytes(
            self.context.redis, key, lifetime, lambda: SEGMENT_LIST.dump_json(self.source.list_segments(hour))
        )
        return SEGMENT_LIST.validate_json(content)

    def read_segment(self, segment: Segment) -> bytes | None:
        return self.cache.read(self._get_key(segment))

    def load_segment(self, segment: Segment) -> bytes:
        def load() -> bytes:
            content = encode_records(self.source.fetch_records(segment))
            self.cache.write(self._get_key(segment), content)
            return content

        key = self._get_key(segment)
        return load_shared(self.context.redis, key, lambda: self.read_segment(segment), load)

    def _get_key(self, segment: Segment) -> str:
        return f"couplet:features:segment:{self.source.name}:{segment.key}"
