"""Answers the most frequent request, a poll with nothing new, without a thread or the database."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager, suppress
from functools import lru_cache
from typing import Any

from cachetools import TTLCache
from fastapi import FastAPI, Request, Response
from fastapi.datastructures import QueryParams
from fastapi.routing import APIRoute
from pydantic import ValidationError

from couplet.context import Context
from couplet.radar.catalog import find_nearest_tilt
from couplet.radar.index import PollState, get_poll_state_key
from couplet.radar.queries import ScanQuery
from couplet.radar.watches import SITE_WATCH_DURATION, WATCHED_SITES_KEY

# Delays a new sweep by at most this long, and bounds the Redis reads of a busy site.
STATE_CACHE_TTL_S = 0.25
MAX_CACHED_SITE_COUNT = 1024
MAX_CACHED_QUERY_COUNT = 512


class FreshnessChecker:
    """Used only on the event loop."""

    def __init__(self, context: Context) -> None:
        self.context = context
        self.states: TTLCache[str, PollState] = TTLCache(
            MAX_CACHED_SITE_COUNT, STATE_CACHE_TTL_S, timer=lambda: context.get_time().timestamp()
        )

    async def is_unchanged(self, query: ScanQuery) -> bool:
        """Return True when a recent, successful poll found no frame newer than `query.since`."""
        if query.since is None:
            return False
        state = self.states.get(query.site) or await self._fetch_state(query.site)
        times = state.newest_times.get(query.product, {}) if state else {}
        nearest_deg = find_nearest_tilt(times, query.tilt)
        return nearest_deg is not None and times[nearest_deg] <= query.since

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


@asynccontextmanager
async def provide_freshness_checker(app: FastAPI) -> AsyncIterator[dict[str, FreshnessChecker]]:
    yield {"freshness_checker": FreshnessChecker(app.state.context)}


# All clients that watch one product and tilt send the same query.
@lru_cache(MAX_CACHED_QUERY_COUNT)
def parse_scan_query(query_string: bytes) -> ScanQuery:
    return ScanQuery.model_validate(dict(QueryParams(query_string)))


class UnchangedScanRoute(APIRoute):
    """Answers 204 before FastAPI resolves the parameters, which costs more than the rest of the request."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            # The endpoint reports an invalid query.
            with suppress(ValidationError):
                query = parse_scan_query(request.scope["query_string"])
                if await request.state.freshness_checker.is_unchanged(query):
                    return Response(status_code=204)
            return await call_endpoint(request)

        return handle_request
