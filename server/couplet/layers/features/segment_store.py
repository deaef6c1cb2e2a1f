"""Shares listings, segments and failures between processes, so upstream load is independent of users."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import TypeAdapter

from couplet.cache.disk import DiskCache
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import DecodeError, NotFoundError, SizeLimitError, UpstreamUnavailableError
from couplet.layers.features.segments import HOUR, Segment, SegmentSource, encode_records, floor_time

OPEN_LISTING_LIFETIME = timedelta(seconds=15)
# No source adds a segment later than this after its hour.
SETTLING_TIME = timedelta(minutes=20)
FAILURE_LIFETIME = timedelta(seconds=20)
UPSTREAM_ERRORS = (NotFoundError, UpstreamUnavailableError, DecodeError, SizeLimitError)
ERRORS_BY_CODE = {error_type.code: error_type for error_type in UPSTREAM_ERRORS}
SEGMENT_LIST = TypeAdapter(list[Segment])

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SegmentStore:
    context: Context
    cache: DiskCache
    source: SegmentSource

    def load_listing(self, hour: datetime) -> list[Segment]:
        now = self.context.get_time()
        lifetime = HOUR if now > hour + HOUR + SETTLING_TIME else OPEN_LISTING_LIFETIME
        key = f"couplet:features:listing:{self.source.name}:{hour}:{lifetime}:{floor_time(now, lifetime)}"

        def load() -> bytes:
            content = SEGMENT_LIST.dump_json(self.source.list_segments(hour))
            self.context.redis.set(key, content, ex=lifetime)
            return content

        content = load_shared(self.context, key, lambda: read_bytes(self.context, key), load)
        return SEGMENT_LIST.validate_json(content)

    def read_segment(self, segment: Segment) -> bytes | None:
        return self.cache.read(self._get_key(segment))

    def load_segment(self, segment: Segment) -> bytes:
        def load() -> bytes:
            content = encode_records(self.source.fetch_records(segment))
            self.cache.write(self._get_key(segment), content)
            return content

        return load_shared(self.context, self._get_key(segment), lambda: self.read_segment(segment), load)

    def _get_key(self, segment: Segment) -> str:
        return f"couplet:features:segment:{self.source.name}:{segment.key}"


def load_shared(
    context: Context, key: str, read: Callable[[], bytes | None], load: Callable[[], bytes]
) -> bytes:
    """Like `load_once`, and an upstream failure is also shared for FAILURE_LIFETIME."""
    failure_key = f"{key}:failure"

    def load_unless_failed() -> bytes:
        if failure := read_bytes(context, failure_key):
            code, _, message = failure.decode().partition(" ")
            raise ERRORS_BY_CODE[code](message)
        try:
            return load()
        except UPSTREAM_ERRORS as error:
            if not isinstance(error, NotFoundError):
                logger.warning("%s failed: %s", key, error)
            context.redis.set(failure_key, f"{error.code} {error}", ex=FAILURE_LIFETIME)
            raise

    return load_once(context.redis, key, read, load_unless_failed)


def read_bytes(context: Context, key: str) -> bytes | None:
    value = context.redis.get(key)
    return value if isinstance(value, bytes) else None
