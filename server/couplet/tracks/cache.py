"""Shares each upstream result, and each failure, between all API processes."""

import zlib
from collections.abc import Callable
from datetime import timedelta

from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import DecodeError, UpstreamUnavailableError

FAILURE_TTL = timedelta(seconds=10)
# A record is a one-byte tag and then the compressed value or the error message.
VALUE_TAG, INVALID_TAG, UNAVAILABLE_TAG = b"v", b"i", b"u"


def load_shared(context: Context, name: str, ttl: timedelta, load: Callable[[], bytes]) -> bytes:
    key = f"couplet:tracks:{context.sources.tracks.provider.name}:{name}"

    def read_record() -> bytes | None:
        record = context.redis.get(key)
        return record if isinstance(record, bytes) else None

    def load_record() -> bytes:
        try:
            record = VALUE_TAG + zlib.compress(load())
        except DecodeError as error:
            record = INVALID_TAG + str(error).encode()
        except UpstreamUnavailableError as error:
            record = UNAVAILABLE_TAG + str(error).encode()
        context.redis.set(key, record, ex=ttl if record.startswith(VALUE_TAG) else FAILURE_TTL)
        return record

    record = load_once(context.redis, key, read_record, load_record)
    tag, payload = record[:1], record[1:]
    if tag == VALUE_TAG:
        return zlib.decompress(payload)
    raise (DecodeError if tag == INVALID_TAG else UpstreamUnavailableError)(payload.decode())
