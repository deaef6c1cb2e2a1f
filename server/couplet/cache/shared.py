"""Shares upstream results and failures between processes, so upstream load is independent of users."""

import logging
from collections.abc import Callable
from datetime import timedelta

from redis import Redis

from couplet.cache.failures import UPSTREAM_ERRORS, decode_failure, encode_failure
from couplet.cache.locks import load_once
from couplet.errors import NotFoundError

FAILURE_LIFETIME = timedelta(seconds=20)

logger = logging.getLogger(__name__)


def read_bytes(redis: Redis, key: str) -> bytes | None:
    value = redis.get(key)
    return value if isinstance(value, bytes) else None


def load_shared(
    redis: Redis,
    key: str,
    read_cached: Callable[[], bytes | None],
    load: Callable[[], bytes],
    failure_lifetime: timedelta = FAILURE_LIFETIME,
) -> bytes:
    """Like `load_once`, and an upstream failure is also shared for `failure_lifetime`."""
    failure_key = f"{key}:failure"

    def load_unless_failed() -> bytes:
        if failure := read_bytes(redis, failure_key):
            raise decode_failure(failure)
        try:
            return load()
        except UPSTREAM_ERRORS as error:
            if not isinstance(error, NotFoundError):
                logger.warning("%s failed: %s", key, error)
            redis.set(failure_key, encode_failure(error), ex=failure_lifetime)
            raise

    return load_once(redis, key, read_cached, load_unless_failed)


def load_shared_bytes(
    redis: Redis,
    key: str,
    lifetime: timedelta,
    create: Callable[[], bytes],
    failure_lifetime: timedelta = FAILURE_LIFETIME,
) -> bytes:
    """`load_shared` for a result that Redis itself keeps under `key` for `lifetime`."""

    def load() -> bytes:
        content = create()
        redis.set(key, content, ex=lifetime)
        return content

    return load_shared(redis, key, lambda: read_bytes(redis, key), load, failure_lifetime)
