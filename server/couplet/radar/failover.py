"""Chooses among the feeds of one site. No choice is stored, so failing back needs no separate step."""

import logging
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.errors import CoupletError
from couplet.radar.provider import MAX_DATA_AGE
from couplet.radar.routing import MAX_PROVIDER_LAG
from couplet.radar.schemas import Scan
from couplet.radar.store import FeedStore
from couplet.radar.watches import Selection

logger = logging.getLogger(__name__)

# When every feed is behind, a later one must be ahead by this much to replace an earlier one.
MIN_LEAD = timedelta(minutes=1)
# The next feed is tried in parallel with one that takes longer, so that the app's 10 s timeout is met.
HEDGE_DELAY_S = 3.0


@dataclass(frozen=True)
class FeedStatus:
    store: FeedStore
    has_failed: bool
    newest_time: datetime | None
    # The requested frame, when it was found without a poll.
    sought_scan: Scan | None = None

    def is_current(self, now: datetime) -> bool:
        return (
            not self.has_failed
            and self.newest_time is not None
            and now - self.newest_time <= MAX_PROVIDER_LAG
        )

    def is_better_than(self, other: "FeedStatus", now: datetime) -> bool:
        if self.has_failed or self.newest_time is None or now - self.newest_time > MAX_DATA_AGE:
            return False
        if other.newest_time is None:
            return True
        return self.newest_time - other.newest_time > (-MIN_LEAD if other.has_failed else MIN_LEAD)


def load_feed_status(store: FeedStore) -> FeedStatus:
    if store.index.has_failed_recently():
        state = store.index.read_state()
        return FeedStatus(store, has_failed=True, newest_time=state.get_newest_time() if state else None)
    try:
        state = store.index.poll()
        return FeedStatus(store, state.error_message is not None, store.load_newest_time(state))
    except CoupletError as error:
        logger.warning("The feed %s of %s failed: %s", store.feed_id, store.site.id, error)
        return FeedStatus(store, has_failed=True, newest_time=None)


def try_feed(store: FeedStore, seek_selection: Selection | None) -> FeedStatus:
    min_time = store.context.get_time() - MAX_PROVIDER_LAG
    if seek_selection is not None and (scan := store.seek_scan(seek_selection, min_time)):
        return FeedStatus(store, has_failed=False, newest_time=scan.scan_time, sought_scan=scan)
    store.start_watch()
    return load_feed_status(store)


def wait_for_current_feed(
    attempts: list[Future[FeedStatus]],
    timeout_s: float | None,
    last_attempt: Future[FeedStatus] | None = None,
) -> FeedStatus | None:
    """Return None after `timeout_s`, or once `last_attempt` or every attempt has ended without one."""
    with suppress(TimeoutError):
        for attempt in as_completed(attempts, timeout_s):
            status = attempt.result()
            if status.sought_scan or status.is_current(status.store.context.get_time()):
                return status
            if attempt is last_attempt:
                break
    return None


def select_feed(stores: list[FeedStore], selection: Selection | None = None) -> FeedStatus:
    """Return the first current feed, or else the one with the newest data. Watches each one that it tries.

    With `selection`, the preferred feed may find that frame before its first poll.
    """
    attempts: list[Future[FeedStatus]] = []
    executor = ThreadPoolExecutor(len(stores))
    try:
        for store in stores:
            attempts.append(executor.submit(try_feed, store, None if attempts else selection))
            if status := wait_for_current_feed(attempts, HEDGE_DELAY_S, attempts[-1]):
                return status
    finally:
        executor.shutdown(wait=False)
    has_fallback = any(attempt.done() and attempt.result().newest_time for attempt in attempts)
    if status := wait_for_current_feed(attempts, HEDGE_DELAY_S if has_fallback else None):
        return status
    statuses = [attempt.result() for attempt in attempts if attempt.done()]
    best, now = statuses[0], stores[0].context.get_time()
    for status in statuses[1:]:
        if status.is_better_than(best, now):
            best = status
    return best
