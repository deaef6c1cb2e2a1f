import logging
from contextlib import suppress
from datetime import timedelta

from redis.exceptions import LockNotOwnedError

from couplet.alerts.messages import FeedSnapshot, merge_snapshots
from couplet.alerts.publishing import create_publishing_lock, publish_alerts, read_messages, read_supplements
from couplet.alerts.sources import AlertFeed
from couplet.alerts.store import AlertStore, PollRecord
from couplet.alerts.zones import load_zone_area
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import CoupletError

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(seconds=15)
MAX_ATTEMPT_AGE = 3 * POLL_INTERVAL
SUPPLEMENT_TASK_NAME = "live.alerts.load_supplements"
SUPPLEMENT_LOCK_TIMEOUT_S = 120


def fetch_snapshot(feed: AlertFeed) -> FeedSnapshot | None:
    try:
        return feed.fetch_snapshot()
    except CoupletError as error:
        logger.warning("Alert feed %s failed: %s", feed.id, error)
        return None


def store_snapshot(store: AlertStore, feed_id: str, received: FeedSnapshot) -> bool:
    """Return False for a snapshot that is older than the stored one, as a stale CDN node can send."""
    stored = store.read_snapshot(feed_id)
    if stored and received.generated < stored.generated:
        logger.warning("Alert feed %s sent a snapshot that is older than the stored one", feed_id)
        return False
    store.write_snapshot(feed_id, merge_snapshots(stored, received) if stored else received)
    return True


def poll_feed(context: Context, feed: AlertFeed) -> PollRecord:
    """Fetch and publish `feed`. After a failure its stored alerts remain until they expire."""
    store = AlertStore(context.redis)
    received = fetch_snapshot(feed)
    with create_publishing_lock(context):
        earlier = store.read_poll_record(feed.id)
        record = PollRecord(attempted=context.get_time(), succeeded=earlier.succeeded if earlier else None)
        if received and store_snapshot(store, feed.id, received):
            record.succeeded = record.attempted
        missing = publish_alerts(context)
        store.write_poll_record(feed.id, record)
    if missing:
        context.task_queue.signature(SUPPLEMENT_TASK_NAME).delay()
    return record


def load_poll_record(context: Context, feed: AlertFeed) -> PollRecord:
    """Return the worker's last poll. Poll here, once for all callers, when there is no recent one."""

    def read_recent_record() -> PollRecord | None:
        record = AlertStore(context.redis).read_poll_record(feed.id)
        return record if record and abs(context.get_time() - record.attempted) <= MAX_ATTEMPT_AGE else None

    return load_once(
        context.redis, f"alerts:poll:{feed.id}", read_recent_record, lambda: poll_feed(context, feed)
    )


def fetch_watch_text(context: Context, watch_number: int) -> str:
    try:
        return context.sources.alerts.fetch_watch_text(watch_number)
    except CoupletError as error:
        logger.warning("The text of watch %d is unavailable: %s", watch_number, error.code)
        return ""


def load_supplements(context: Context) -> None:
    """Download missing watch texts and zones, and publish after each. Only one call runs at a time."""
    lock = context.redis.lock("couplet:lock:alerts:supplements", timeout=SUPPLEMENT_LOCK_TIMEOUT_S)
    if not lock.acquire(blocking=False):
        return
    store = AlertStore(context.redis)

    def publish_progress() -> None:
        with create_publishing_lock(context):
            publish_alerts(context)
        lock.reacquire()

    # A call that outlives its lock stops, because another call may have started.
    with suppress(LockNotOwnedError):
        try:
            _, missing = read_supplements(context, read_messages(context))
            for watch_number in missing.watch_numbers:
                store.write_watch_text(watch_number, fetch_watch_text(context, watch_number))
                publish_progress()
            for area_key, zone_ids in missing.zone_ids_by_area_key.items():
                store.write_area(area_key, load_zone_area(context, zone_ids))
                publish_progress()
        finally:
            lock.release()
