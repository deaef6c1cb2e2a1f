"""Answers the most frequent request, a poll with nothing new, without a thread or the database."""

from datetime import datetime

from cachetools import TTLCache

from couplet.context import Context
from couplet.radar.catalog import find_nearest_tilt
from couplet.radar.index import PollState, get_poll_state_key
from couplet.radar.schemas import ProductCode
from couplet.radar.watches import SITE_WATCH_DURATION, WATCHED_SITES_KEY

# Delays a new sweep by at most this long, and bounds the Redis reads of a busy site.
STATE_CACHE_TTL_S = 0.25
MAX_CACHED_SITE_COUNT = 1024


class FreshnessChecker:
    """Used only on the event loop."""

    def __init__(self, context: Context) -> None:
        self.context = context
        self.states: TTLCache[str, PollState] = TTLCache(
            MAX_CACHED_SITE_COUNT, STATE_CACHE_TTL_S, timer=lambda: context.get_time().timestamp()
        )

    async def is_unchanged(
        self, site_id: str, product_code: ProductCode, tilt_deg: float | None, since: datetime
    ) -> bool:
        """Return True when a recent, successful poll found no frame newer than `since`."""
        state = self.states.get(site_id) or await self._fetch_state(site_id)
        if state is None:
            return False
        times = state.newest_times.get(product_code, {})
        nearest_deg = find_nearest_tilt(times, tilt_deg)
        return nearest_deg is not None and times[nearest_deg] <= since

    async def _fetch_state(self, site_id: str) -> PollState | None:
        now = self.context.get_time()
        async with self.context.async_redis.pipeline(transaction=False) as pipeline:
            pipeline.get(get_poll_state_key(site_id))
            # site_id is not validated here, so xx renews a watch but never starts one.
            pipeline.zadd(WATCHED_SITES_KEY, {site_id: (now + SITE_WATCH_DURATION).timestamp()}, xx=True)
            pipeline.expire(WATCHED_SITES_KEY, SITE_WATCH_DURATION)
            stored, *_ = await pipeline.execute()
        state = None if stored is None else PollState.model_validate_json(stored)
        if state is None or state.error_message is not None or not state.is_fresh(now):
            return None
        self.states[site_id] = state
        return state
