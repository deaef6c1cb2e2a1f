import logging
from contextlib import suppress

from redis.exceptions import LockNotOwnedError

from couplet.context import Context
from couplet.errors import CoupletError
from couplet.radar.archive.index import prune_archive_index
from couplet.radar.archive.jobs import LOAD_BATCH_TASK, WindowJob
from couplet.radar.archive.store import ArchiveStore, get_archive_download_cache
from couplet.radar.archive.window import Window, WindowLoader
from couplet.radar.sites import load_site, load_sites

logger = logging.getLogger(__name__)

PRUNE_TASK = "radar.archive.prune"
RETAIN_SITES_TASK = "radar.archive.retain_sites"
RETAIN_SITE_TASK = "radar.archive.retain_site"
PRUNE_INTERVAL_S = 300
RETAIN_INTERVAL_S = 300


def register_archive_tasks(context: Context) -> None:
    task_queue, retention = context.task_queue, context.sources.radar.dwd_retention

    @task_queue.task(name=LOAD_BATCH_TASK, shared=False)
    def load_batch(site_id: str, feed_id: str, window_json: str) -> None:
        store = ArchiveStore(context, load_site(context.database, site_id), feed_id)
        WindowJob(WindowLoader(store, Window.model_validate_json(window_json))).run_batch()

    @task_queue.task(name=PRUNE_TASK, shared=False)
    def prune_archive() -> None:
        get_archive_download_cache(context).prune()
        prune_archive_index(context)

    task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_archive.s(), expires=PRUNE_INTERVAL_S)
    if retention is None:
        return

    @task_queue.task(name=RETAIN_SITES_TASK, shared=False)
    def retain_sites() -> None:
        retention.prune()
        for site in load_sites(context.database):
            if site.network == "DWD":
                retain_site.apply_async((site.id,), expires=RETAIN_INTERVAL_S)

    @task_queue.task(name=RETAIN_SITE_TASK, shared=False)
    def retain_site(site_id: str) -> None:
        lock = context.redis.lock(f"couplet:lock:radar:{site_id}:retention", timeout=RETAIN_INTERVAL_S)
        if not lock.acquire(blocking=False):
            return
        try:
            site = load_site(context.database, site_id)
            retention.open_feed(site, get_archive_download_cache(context)).retain_volumes()
        except CoupletError as error:
            logger.warning("Retaining the volumes of %s failed: %s", site_id, error)
        finally:
            with suppress(LockNotOwnedError):
                lock.release()

    task_queue.add_periodic_task(RETAIN_INTERVAL_S, retain_sites.s(), expires=RETAIN_INTERVAL_S)
