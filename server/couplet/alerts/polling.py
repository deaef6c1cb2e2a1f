import logging
import math
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress
from datetime import timedelta
from functools import partial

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
# Leaves time to answer within the app's 10 s timeout.
OVERDUE_POLL_TIMEOUT_S = 6
SUPPLEMENT_TASK_NAME = "live.alerts.load_supplements"
SUPPLEMENT_LOCK_TIMEOUT_S = 120
# A publication rebuilds every alert, so one for each supplement would take quadratic time.
MAX_SUPPLEMENT_PUBLICATION_COUNT = 4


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


def read_recent_record(context: Context, feed: AlertFeed) -> PollRecord | None:
    record = AlertStore(context.redis).read_poll_record(feed.id)
    return record if record and abs(context.get_time() - record.attempted) <= MAX_ATTEMPT_AGE else None


def poll_feed_once(context: Context, feed: AlertFeed) -> None:
    """Poll once for all concurrent callers. No error propagates, because the other feeds are still served."""
    read_record, poll = partial(read_recent_record, context, feed), partial(poll_feed, context, feed)
    try:
        load_once(context.redis, f"alerts:poll:{feed.id}", read_record, poll)
    except Exception:
        logger.exception("The poll of alert feed %s failed", feed.id)


def poll_overdue_feeds(context: Context) -> None:
    """Poll the feeds that the worker has not polled recently. A slow poll finishes in the background."""
    overdue = [feed for feed in context.sources.alerts.feeds if not read_recent_record(context, feed)]
    if overdue:
        executor = ThreadPoolExecutor(len(overdue))
        wait([executor.submit(poll_feed_once, context, feed) for feed in overdue], OVERDUE_POLL_TIMEOUT_S)
        executor.shutdown(wait=False)


def fetch_watch_text(context: Context, watch_number: int) -> str:
    try:
        return context.sources.alerts.fetch_watch_text(watch_number)
    except CoupletError as error:
        logger.warning("The text of watch %d is unavailable: %s", watch_number, error.code)
        return ""


def load_supplements(context: Context) -> None:
    """Download missing watch texts and zones, and publish in batches. Only one call runs at a time."""
    lock = context.redis.lock("couplet:lock:alerts:supplements", timeout=SUPPLEMENT_LOCK_TIMEOUT_S)
    if not lock.acquire(blocking=False):
        return
    store = AlertStore(context.redis)

    def load_watch_text(watch_number: int) -> None:
        store.write_watch_text(watch_number, fetch_watch_text(context, watch_number))

    def load_area(area_key: str, zone_ids: list[str]) -> None:
        store.write_area(area_key, load_zone_area(context, zone_ids))

    # A call that outlives its lock stops, because another call may have started.
    with suppress(LockNotOwnedError):
        try:
            _, missing = read_supplements(context, read_messages(context))
            loads = [partial(load_watch_text, number) for number in missing.watch_numbers]
            loads += [partial(load_area, *item) for item in missing.zone_ids_by_area_key.items()]
            batch_size = math.ceil(len(loads) / MAX_SUPPLEMENT_PUBLICATION_COUNT)
            for loaded_count, load in enumerate(loads, 1):
                load()
                if loaded_count % batch_size == 0 or loaded_count == len(loads):
                    with create_publishing_lock(context):
                        publish_alerts(context)
                lock.reacquire()
        finally:
            lock.release()
