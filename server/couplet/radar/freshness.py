"""Answers the most frequent request, a poll with nothing new, without a thread or the database."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager, suppress
from functools import lru_cache
from typing import Any

from cachetools import TTLCache
from fastapi import FastAPI, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.datastructures import QueryParams
from pydantic import ValidationError

from couplet.context import Context
from couplet.errors import CoupletError
from couplet.radar.catalog import find_nearest_tilt
from couplet.radar.data_plan.service import DATA_PLAN_PROVIDER_ID
from couplet.radar.index import PollState, get_poll_state_key
from couplet.radar.isolation import RadarRoute
from couplet.radar.queries import ScanQuery
from couplet.radar.routing import MAX_PROVIDER_LAG, list_feed_ids
from couplet.radar.schemas import ProductCode, ProviderId
from couplet.radar.sites import load_site
from couplet.radar.watches import FEED_WATCH_DURATION, WATCHED_FEEDS_KEY, get_watch_member

# Delays a new sweep by at most this long, and bounds the Redis reads of a busy site.
STATE_CACHE_TTL_S = 0.25
ROUTE_CACHE_TTL_S = 300
MAX_CACHED_ENTRY_COUNT = 4096
MAX_CACHED_QUERY_COUNT = 512


class FreshnessChecker:
    """Used only on the event loop. It reads no token, so it grants only what tier 0 has."""

    def __init__(self, context: Context) -> None:
        def get_timestamp() -> float:
            return context.get_time().timestamp()

        self.context = context
        self.states: TTLCache[tuple[str, str], PollState] = TTLCache(
            MAX_CACHED_ENTRY_COUNT, STATE_CACHE_TTL_S, get_timestamp
        )
        self.routes: TTLCache[tuple[str, ProductCode, ProviderId | None], list[str]] = TTLCache(
            MAX_CACHED_ENTRY_COUNT, ROUTE_CACHE_TTL_S, get_timestamp
        )

    async def is_unchanged(self, query: ScanQuery) -> bool:
        """Return True when the preferred feed is current and has no frame newer than `query.since`."""
        if query.since is None or query.provider == DATA_PLAN_PROVIDER_ID:
            return False
        feed_ids = self.routes.get((query.site, query.product, query.provider)) or await self._load_route(
            query
        )
        state = self.states.get((query.site, feed_ids[0])) or await self._fetch_state(query.site, feed_ids)
        times = state.newest_times.get(query.product, {}) if state else {}
        nearest_deg = find_nearest_tilt(times, query.tilt)
        return nearest_deg is not None and times[nearest_deg] <= query.since

    async def _load_route(self, query: ScanQuery) -> list[str]:
        site = await run_in_threadpool(load_site, self.context.database, query.site)
        feed_ids = list_feed_ids(site, query.product, query.provider, tier=0)
        self.routes[query.site, query.product, query.provider] = feed_ids
        return feed_ids

    async def _fetch_state(self, site_id: str, feed_ids: list[str]) -> PollState | None:
        now, feed_id = self.context.get_time(), feed_ids[0]
        async with self.context.async_redis.pipeline(transaction=False) as pipeline:
            pipeline.get(get_poll_state_key(site_id, feed_id))
            # The site may be closed, so xx renews a watch but never starts one.
            expiry = {get_watch_member(site_id, feed_id): (now + FEED_WATCH_DURATION).timestamp()}
            pipeline.zadd(WATCHED_FEEDS_KEY, expiry, xx=True)
            pipeline.expire(WATCHED_FEEDS_KEY, FEED_WATCH_DURATION)
            stored, *_ = await pipeline.execute()
        state = None if stored is None else PollState.model_validate_json(stored)
        if state is None or state.error_message is not None or not state.is_fresh(now):
            return None
        if len(feed_ids) > 1 and now - (state.get_newest_time() or now) > MAX_PROVIDER_LAG:
            return None
        self.states[site_id, feed_id] = state
        return state


@asynccontextmanager
async def provide_freshness_checker(app: FastAPI) -> AsyncIterator[dict[str, FreshnessChecker]]:
    yield {"freshness_checker": FreshnessChecker(app.state.context)}


# All clients that watch one product and tilt send the same query.
@lru_cache(MAX_CACHED_QUERY_COUNT)
def parse_scan_query(query_string: bytes) -> ScanQuery:
    query = ScanQuery.model_validate(dict(QueryParams(query_string)))
    # Raises when SRV has no storm motion.
    query.get_selection()
    return query


class UnchangedScanRoute(RadarRoute):
    """Answers 204 before FastAPI resolves the parameters, which costs more than the rest of the request."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            # The endpoint reports an invalid query, and checks the tier for the third provider.
            with suppress(ValidationError, CoupletError):
                query = parse_scan_query(request.scope["query_string"])
                if await request.state.freshness_checker.is_unchanged(query):
                    return Response(status_code=204)
            return await call_endpoint(request)

        return handle_request
