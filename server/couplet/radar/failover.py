"""Chooses among the feeds of one site. No choice is stored, so failing back needs no separate step."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.errors import CoupletError
from couplet.radar.provider import MAX_DATA_AGE
from couplet.radar.routing import MAX_PROVIDER_LAG
from couplet.radar.store import FeedStore

logger = logging.getLogger(__name__)

# When every feed is behind, a later one must be ahead by this much to replace an earlier one.
MIN_LEAD = timedelta(minutes=1)


@dataclass(frozen=True)
class FeedStatus:
    store: FeedStore
    has_failed: bool
    newest_time: datetime | None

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


def select_store(stores: list[FeedStore]) -> FeedStore:
    """Return the first current feed, or else the one with the newest data. Watches each one that it tries."""
    best: FeedStatus | None = None
    for store in stores:
        store.start_watch()
        status, now = load_feed_status(store), store.context.get_time()
        if status.is_current(now):
            return store
        if best is None or status.is_better_than(best, now):
            best = status
    assert best is not None, "a site has at least one feed"
    return best.store
