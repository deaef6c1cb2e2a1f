"""Shares each upstream result, and each failure, between all API processes."""

import zlib
from collections.abc import Callable
from datetime import timedelta

from couplet.cache.shared import load_shared_bytes
from couplet.context import Context

FAILURE_LIFETIME = timedelta(seconds=10)


def load_cached(context: Context, name: str, lifetime: timedelta, load: Callable[[], bytes]) -> bytes:
    key = f"couplet:tracks:{context.sources.tracks.provider.name}:{name}"
    content = load_shared_bytes(context.redis, key, lifetime, lambda: zlib.compress(load()), FAILURE_LIFETIME)
    return zlib.decompress(content)
