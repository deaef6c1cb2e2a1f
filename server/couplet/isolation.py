"""Gives each blocking route its own share of the threads, so that a hanging upstream delays no other."""

import asyncio
import inspect
import logging
from collections.abc import Callable, Coroutine, Hashable
from contextlib import suppress
from typing import Any

from anyio.lowlevel import RunVar
from anyio.to_thread import current_default_thread_limiter
from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.requests import ClientDisconnect

from couplet.errors import CoupletError, ServiceUnavailableError

logger = logging.getLogger(__name__)

RequestHandler = Callable[[Request], Coroutine[Any, Any, Response]]
RouteSemaphores = dict[Hashable, asyncio.Semaphore]

# The routes' own limits bound the threads. AnyIO's default of 40 would make routes wait for each other.
MAX_THREAD_COUNT = 1000
ROUTE_SEMAPHORES: RunVar[RouteSemaphores] = RunVar("route_semaphores")


def get_route_semaphores() -> RouteSemaphores:
    """Like AnyIO's thread limit, the semaphores belong to the event loop."""
    if (semaphores := ROUTE_SEMAPHORES.get(None)) is None:
        current_default_thread_limiter().total_tokens = MAX_THREAD_COUNT
        ROUTE_SEMAPHORES.set(semaphores := {})
    return semaphores


def log_late_error(task: asyncio.Task[Response]) -> None:
    if not task.cancelled() and (error := task.exception()) and not isinstance(error, CoupletError):
        logger.error("A request failed after its timeout with %r", type(error))


class IsolatedRoute(APIRoute):
    """Answers 503 after `response_timeout_s`. The thread continues, so a retry finds its result cached."""

    max_concurrent_count = 16

    def get_upstream_group(self, request: Request) -> Hashable:
        """Requests of different groups do not share a limit. The set of groups must be finite."""
        return None

    def get_route_handler(self) -> RequestHandler:
        call_endpoint = super().get_route_handler()
        if inspect.iscoroutinefunction(self.endpoint):
            return call_endpoint

        async def handle_request(request: Request) -> Response:
            # A slow upload must not hold the semaphore. FastAPI reports the disconnect.
            if self.body_field:
                with suppress(ClientDisconnect):
                    await request.body()
            timeout_s = request.app.state.context.settings.response_timeout_s
            try:
                async with asyncio.timeout(timeout_s):
                    return await self._call_within_limit(call_endpoint, request)
            except TimeoutError:
                raise ServiceUnavailableError(f"{self.name} had no result after {timeout_s} s") from None

        return handle_request

    async def _call_within_limit(self, call_endpoint: RequestHandler, request: Request) -> Response:
        key = (self.name, self.get_upstream_group(request))
        semaphore = get_route_semaphores().setdefault(key, asyncio.Semaphore(self.max_concurrent_count))
        await semaphore.acquire()
        # A thread cannot be cancelled, so it holds the semaphore until it ends.
        task = asyncio.create_task(call_endpoint(request))
        task.add_done_callback(lambda _: semaphore.release())
        try:
            return await asyncio.shield(task)
        except asyncio.CancelledError:
            task.add_done_callback(log_late_error)
            raise
