"""The background load of one window. It runs while clients keep requesting the window."""

import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta

from couplet.errors import CoupletError, UpstreamUnavailableError
from couplet.radar.archive.errors import EmptyWindowError, InvalidWindowError, UnreadableVolumeError
from couplet.radar.archive.window import WindowLoader

logger = logging.getLogger(__name__)

# On the bulk queue, so that a window never delays a live sweep or an alert.
LOAD_BATCH_TASK = "radar.archive.load_batch"
# Each batch is a task of its own, so other windows and other bulk jobs run between two batches.
BATCH_VOLUME_COUNT = 4
BATCH_TIMEOUT_S = 60
# A client that has sent no request for this long has cancelled.
LEASE_DURATION = timedelta(seconds=10)


@dataclass(frozen=True)
class WindowJob:
    loader: WindowLoader

    def start(self) -> None:
        """Renew the lease, and queue a batch unless one is queued or running."""
        context = self.loader.store.context
        expiry_time = context.get_time() + LEASE_DURATION
        context.redis.set(self._get_key("lease"), expiry_time.timestamp(), ex=LEASE_DURATION)
        if context.redis.set(self._get_key("running"), 1, nx=True, ex=BATCH_TIMEOUT_S):
            self._queue_batch()

    def check_success(self) -> None:
        """Report a failed batch once. The next request starts the job again."""
        message = self.loader.store.context.redis.getdel(self._get_key("failure"))
        if isinstance(message, bytes):
            raise UpstreamUnavailableError(message.decode())

    def run_batch(self) -> None:
        redis, has_loaded = self.loader.store.context.redis, False
        try:
            has_loaded = self._has_lease() and self._load_pending_volumes()
        except CoupletError as error:
            logger.warning("Loading an archive window of %s failed: %s", self.loader.store.site.id, error)
            redis.set(self._get_key("failure"), str(error), ex=LEASE_DURATION)
        finally:
            if not has_loaded:
                redis.delete(self._get_key("running"))
        if has_loaded:
            redis.expire(self._get_key("running"), BATCH_TIMEOUT_S)
            self._queue_batch()

    def _load_pending_volumes(self) -> bool:
        """Return False when nothing was left to load."""
        try:
            volumes = self.loader.read_progress().pending_volumes[:BATCH_VOLUME_COUNT]
        # The client's next request gets the same error from the index.
        except (InvalidWindowError, EmptyWindowError, UnreadableVolumeError):
            return False
        with ThreadPoolExecutor(BATCH_VOLUME_COUNT) as executor:
            list(executor.map(self.loader.load_volume, volumes))
        return bool(volumes)

    def _has_lease(self) -> bool:
        context = self.loader.store.context
        expiry = context.redis.get(self._get_key("lease"))
        return isinstance(expiry, bytes) and float(expiry) > context.get_time().timestamp()

    def _queue_batch(self) -> None:
        store = self.loader.store
        arguments = (store.site.id, store.feed_id, self.loader.window.model_dump_json())
        store.context.task_queue.signature(LOAD_BATCH_TASK, arguments).apply_async(expires=BATCH_TIMEOUT_S)

    def _get_key(self, name: str) -> str:
        store = self.loader.store
        window_json = self.loader.window.model_dump_json()
        return f"couplet:radar:{store.site.id}:{store.feed_id}:window:{window_json}:{name}"
