import gzip
from collections.abc import Callable
from datetime import datetime, timedelta

from couplet.alerts.schemas import AlertHistory, AlertKind, AlertList, AlertText, FeedStatus
from couplet.bbox import BoundingBox
from couplet.cache.locks import load_once
from couplet.cache.shared import read_bytes
from couplet.context import Context
from couplet.radar.archive.limits import check_depth, check_window

CACHE_LIFETIME = timedelta(minutes=10)
# A window that ends within CACHE_LIFETIME of now can still gain alerts, and missing tags can still load.
PROVISIONAL_CACHE_LIFETIME = timedelta(seconds=30)


def load_cached(context: Context, name: str, fetch: Callable[[], tuple[str, timedelta]]) -> bytes:
    """Return the content compressed with gzip. `fetch` returns it with its lifetime in the cache."""
    key = f"couplet:alerts:archive:gzip:{name}"

    def store_content() -> bytes:
        text, lifetime = fetch()
        content = gzip.compress(text.encode(), compresslevel=6)
        context.redis.set(key, content, ex=lifetime)
        return content

    return load_once(context.redis, key, lambda: read_bytes(context.redis, key), store_content)


def load_history_body(
    context: Context, start_time: datetime, end_time: datetime, bbox: BoundingBox | None
) -> bytes:
    """Return an AlertHistory as gzip-compressed JSON."""
    archive, now = context.sources.alerts.archive, context.get_time()
    check_window(start_time, end_time, now)
    check_depth(end_time, archive.start_time)

    def fetch_history() -> tuple[str, timedelta]:
        revisions = archive.fetch_revisions(
            start_time, min(end_time, now), bbox.to_geometry() if bbox else None
        )
        revisions.sort(key=lambda revision: (revision.alert.rank, revision.start), reverse=True)
        status = FeedStatus(
            id=archive.id,
            country=archive.country,
            credit=archive.credit,
            is_enabled=True,
            is_available=True,
            updated=now,
        )
        is_provisional = now - end_time <= CACHE_LIFETIME or any(
            revision.are_tags_missing for revision in revisions
        )
        lifetime = PROVISIONAL_CACHE_LIFETIME if is_provisional else CACHE_LIFETIME
        return AlertHistory(revisions=revisions, feeds=[status]).model_dump_json(), lifetime

    name = f"{start_time.isoformat()}:{end_time.isoformat()}:{bbox}"
    return load_cached(context, name, fetch_history)


def load_past_alert_list(
    context: Context, time: datetime, bbox: BoundingBox | None, kinds: set[AlertKind]
) -> AlertList:
    history = AlertHistory.model_validate_json(gzip.decompress(load_history_body(context, time, time, bbox)))
    alerts = [revision.alert for revision in history.revisions if revision.alert.kind in kinds]
    return AlertList(version=0, alerts=alerts, unchanged_ids=[], feeds=history.feeds)


def load_alert_text(context: Context, text_id: str) -> AlertText:
    archive = context.sources.alerts.archive
    content = load_cached(context, f"text:{text_id}", lambda: (archive.fetch_text(text_id), CACHE_LIFETIME))
    return AlertText(text=gzip.decompress(content).decode())
