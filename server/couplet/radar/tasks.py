import logging
from contextlib import suppress
from datetime import timedelta

from fastapi import BackgroundTasks
from redis.exceptions import LockNotOwnedError

from couplet.context import Context
from couplet.errors import CoupletError
from couplet.radar.archive.tasks import register_archive_tasks
from couplet.radar.data_plan.store import SubscriberStore
from couplet.radar.frames import get_frame_cache
from couplet.radar.settings import get_radar_settings
from couplet.radar.sites import load_site
from couplet.radar.store import FeedStore, get_download_cache
from couplet.radar.watches import Selection, list_watched_feeds
from couplet.upstream.slots import UpstreamStalledError, hold_upstream_slot

logger = logging.getLogger(__name__)

POLL_SITES_TASK = "live.radar.poll_watched_sites"
POLL_FEED_TASK = "live.radar.poll_feed"
# On the live queue, so that a loop never waits behind a model or archive job.
FILL_LOOP_TASK = "live.radar.fill_loop"
PRUNE_TASK = "radar.prune_caches"
POLL_TIMEOUT_S = 30
FILL_TIMEOUT_S = 120
FILL_RETRY_DELAY_S = 15
PRUNE_INTERVAL_S = 300


def get_fill_key(store: FeedStore, selection: Selection, count: int) -> str:
    return f"couplet:radar:{store.site.id}:{store.feed_id}:fill:{selection.model_dump_json()}:{count}"


def acquire_fill_slot(context: Context) -> str | None:
    """Return the key of a free slot. The slots bound the share of the live worker that backfill takes."""
    for index in range(get_radar_settings().max_loop_fill_count):
        slot_key = f"couplet:radar:fill-slot:{index}"
        if context.redis.set(slot_key, 1, nx=True, ex=FILL_TIMEOUT_S):
            return slot_key
    return None


def reserve_loop_fill(store: FeedStore, selection: Selection, count: int) -> str | None:
    """Return the key of a slot, or None when the fill is running, is waiting to be retried or has no slot."""
    redis, key = store.context.redis, get_fill_key(store, selection, count)
    if not redis.set(key, 1, nx=True, ex=FILL_TIMEOUT_S):
        return None
    if (slot_key := acquire_fill_slot(store.context)) is None:
        redis.delete(key)
    return slot_key


def run_loop_fill(store: FeedStore, selection: Selection, count: int, slot_key: str) -> None:
    redis, key = store.context.redis, get_fill_key(store, selection, count)
    try:
        store.fill_loop(selection, count)
    except CoupletError as error:
        logger.warning("Filling the %s loop of %s failed: %s", selection.product_code, store.site.id, error)
        redis.expire(key, FILL_RETRY_DELAY_S)
    else:
        redis.delete(key)
    finally:
        redis.delete(slot_key)


def start_loop_fill(
    store: FeedStore, selection: Selection, count: int, background_tasks: BackgroundTasks
) -> None:
    """Start the backfill when it gets a slot. Otherwise the client retries."""
    if (slot_key := reserve_loop_fill(store, selection, count)) is None:
        return
    if isinstance(store, SubscriberStore):
        # A Celery task would put the subscriber's key in Redis.
        background_tasks.add_task(run_loop_fill, store, selection, count, slot_key)
    else:
        arguments = (store.site.id, store.feed_id, selection.model_dump_json(), count, slot_key)
        store.context.task_queue.signature(FILL_LOOP_TASK, arguments).apply_async(expires=FILL_TIMEOUT_S)


def open_feed_store(context: Context, site_id: str, feed_id: str) -> FeedStore:
    return FeedStore(context, load_site(context.database, site_id), feed_id)


def register_radar_tasks(context: Context) -> None:
    task_queue = context.task_queue
    poll_interval_s = get_radar_settings().poll_interval_s

    @task_queue.task(name=POLL_SITES_TASK, shared=False)
    def poll_watched_sites() -> None:
        for site_id, feed_id in list_watched_feeds(context):
            poll_feed.apply_async((site_id, feed_id), expires=poll_interval_s)

    @task_queue.task(name=POLL_FEED_TASK, shared=False)
    def poll_feed(site_id: str, feed_id: str) -> None:
        # A slow feed occupies one thread, not one more at every interval.
        lock = context.redis.lock(f"couplet:lock:radar:{site_id}:{feed_id}:poll-task", timeout=POLL_TIMEOUT_S)
        if not lock.acquire(blocking=False):
            return
        try:
            store = open_feed_store(context, site_id, feed_id)
            # The next interval tries again.
            with suppress(UpstreamStalledError), hold_upstream_slot(feed_id):
                store.poll_and_encode(timedelta(seconds=poll_interval_s / 4))
        except CoupletError as error:
            logger.warning("Encoding the frames of %s from %s failed: %s", site_id, feed_id, error)
        finally:
            with suppress(LockNotOwnedError):
                lock.release()

    @task_queue.task(name=FILL_LOOP_TASK, shared=False)
    def fill_loop(site_id: str, feed_id: str, selection_json: str, count: int, slot_key: str) -> None:
        selection = Selection.model_validate_json(selection_json)
        run_loop_fill(open_feed_store(context, site_id, feed_id), selection, count, slot_key)

    @task_queue.task(name=PRUNE_TASK, shared=False)
    def prune_caches() -> None:
        get_frame_cache(context).prune()
        get_download_cache(context).prune()

    task_queue.add_periodic_task(poll_interval_s, poll_watched_sites.s(), expires=poll_interval_s)
    task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_caches.s(), expires=PRUNE_INTERVAL_S)
    register_archive_tasks(context)
