import logging
from contextlib import suppress
from datetime import timedelta

from redis.exceptions import LockNotOwnedError

from couplet.context import Context
from couplet.errors import CoupletError
from couplet.radar.frames import get_frame_cache
from couplet.radar.schemas import ProductCode
from couplet.radar.settings import get_radar_settings
from couplet.radar.store import get_download_cache, open_store
from couplet.radar.watches import list_watched_sites

logger = logging.getLogger(__name__)

POLL_SITES_TASK = "live.radar.poll_watched_sites"
POLL_SITE_TASK = "live.radar.poll_site"
FILL_LOOP_TASK = "radar.fill_loop"
PRUNE_TASK = "radar.prune_caches"
POLL_TIMEOUT_S = 30
FILL_TIMEOUT_S = 120
FILL_RETRY_DELAY_S = 15
PRUNE_INTERVAL_S = 300


def get_fill_key(site_id: str, product_code: ProductCode, tilt_deg: float, count: int) -> str:
    return f"couplet:radar:{site_id}:fill:{product_code}:{tilt_deg}:{count}"


def start_loop_fill(
    context: Context, site_id: str, product_code: ProductCode, tilt_deg: float, count: int
) -> None:
    """Queue the backfill unless it is already queued, running or waiting to be retried."""
    arguments = (site_id, product_code, tilt_deg, count)
    if context.redis.set(get_fill_key(*arguments), 1, nx=True, ex=FILL_TIMEOUT_S):
        context.task_queue.signature(FILL_LOOP_TASK, arguments).apply_async(expires=FILL_TIMEOUT_S)


def register_radar_tasks(context: Context) -> None:
    task_queue = context.task_queue
    poll_interval_s = get_radar_settings().poll_interval_s

    @task_queue.task(name=POLL_SITES_TASK, shared=False)
    def poll_watched_sites() -> None:
        for site_id in list_watched_sites(context):
            poll_site.apply_async((site_id,), expires=poll_interval_s)

    @task_queue.task(name=POLL_SITE_TASK, shared=False)
    def poll_site(site_id: str) -> None:
        # A slow site occupies one thread, not one more at every interval.
        lock = context.redis.lock(f"couplet:lock:radar:{site_id}:poll-task", timeout=POLL_TIMEOUT_S)
        if not lock.acquire(blocking=False):
            return
        try:
            open_store(context, site_id).poll_and_encode(timedelta(seconds=poll_interval_s / 4))
        finally:
            with suppress(LockNotOwnedError):
                lock.release()

    @task_queue.task(name=FILL_LOOP_TASK, shared=False)
    def fill_loop(site_id: str, product_code: ProductCode, tilt_deg: float, count: int) -> None:
        key = get_fill_key(site_id, product_code, tilt_deg, count)
        try:
            open_store(context, site_id).fill_loop(product_code, tilt_deg, count)
        except CoupletError as error:
            logger.warning("Filling the %s loop of %s failed: %s", product_code, site_id, error)
            context.redis.expire(key, FILL_RETRY_DELAY_S)
        else:
            context.redis.delete(key)

    @task_queue.task(name=PRUNE_TASK, shared=False)
    def prune_caches() -> None:
        get_frame_cache(context).prune()
        get_download_cache(context).prune()

    task_queue.add_periodic_task(poll_interval_s, poll_watched_sites.s(), expires=poll_interval_s)
    task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_caches.s(), expires=PRUNE_INTERVAL_S)
