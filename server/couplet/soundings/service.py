"""Finished `GET /sounding` bodies: computed once, then served as stored gzip bytes."""

import gzip
from contextlib import suppress
from datetime import datetime, timedelta

from couplet.cache.disk import DiskCache
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.soundings.catalog import (
    FIRST_YEAR,
    RECENT_LISTING_TTL,
    RELEASE_LEAD,
    find_newest_times,
    get_cache_key,
    get_station,
)
from couplet.upstream.http import MEBIBYTE

# A listed launch can lack a profile; then the one before it is the newest.
NEWEST_ATTEMPT_COUNT = 3


def get_body_cache(context: Context) -> DiskCache:
    return DiskCache(context.settings.cache_directory / "soundings", 128 * MEBIBYTE, timedelta(days=30))


def compute_body(context: Context, station_id: str, time: datetime) -> bytes:
    provider = context.sources.soundings.provider
    launch = provider.fetch_launch(station_id, time)
    # Imported on first use, because MetPy takes seconds to load.
    from couplet.soundings.analysis.sounding import create_sounding

    return gzip.compress(create_sounding(launch, provider.name).model_dump_json().encode())


def get_body(context: Context, station_id: str, time: datetime) -> bytes:
    cache = get_body_cache(context)
    key = get_cache_key(context, f"{station_id}:{time.isoformat()}")
    missing_key = f"{key}:missing"
    missing_error = NotFoundError(f"station {station_id} has no sounding at {time.isoformat()}")
    is_whole_minute = time == time.replace(second=0, microsecond=0)
    if time.year < FIRST_YEAR or time > context.get_time() + RELEASE_LEAD or not is_whole_minute:
        raise missing_error

    def load() -> bytes:
        get_station(context, station_id)
        if context.redis.exists(missing_key):
            raise missing_error
        try:
            body = compute_body(context, station_id, time)
        except NotFoundError:
            context.redis.set(missing_key, 1, ex=RECENT_LISTING_TTL)
            raise missing_error from None
        cache.write(key, body)
        return body

    return load_once(context.redis, key, lambda: cache.read(key), load)


def get_newest_body(context: Context, station_id: str) -> bytes:
    for time in find_newest_times(context, station_id)[:NEWEST_ATTEMPT_COUNT]:
        with suppress(NotFoundError):
            return get_body(context, station_id, time)
    raise NotFoundError(f"station {station_id} has no recent sounding")
