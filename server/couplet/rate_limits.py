"""Limits on the rate and size of requests."""

import math
import time
from collections import Counter

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import Field
from pydantic_settings import BaseSettings
from starlette.datastructures import Headers
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from couplet.context import Context
from couplet.digests import compute_keyed_digest
from couplet.error_handlers import create_error_response
from couplet.errors import BodyTooLargeError, CoupletError, RateLimitedError

MAX_BODY_BYTE_COUNT = 128 * 1024


class LimitSettings(BaseSettings):
    # A mobile carrier puts many users behind one address.
    requests_per_minute: int = Field(6000, ge=1, description="For each client address and API process.")


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


def check_rate_limit(context: Context, action: str, identity: str, limit: str) -> None:
    """Count one `action` by `identity` across all processes. `limit` reads like "5/minute" or "3/2 hours".

    Blocks on Redis, which stores only a keyed hash of `identity`.
    """
    digest = compute_keyed_digest(context.settings, identity)
    storage = RedisStorage("redis://", context.redis.connection_pool, key_prefix="couplet:rate")
    limiter, hit = FixedWindowRateLimiter(storage), (parse(limit), action, digest)
    if not limiter.hit(*hit):
        retry_after_s = limiter.get_window_stats(*hit).reset_time - time.time()
        raise RateLimitedError(f"{action} is limited to {limit}", math.ceil(retry_after_s))


class RequestLimitMiddleware:
    """Counts in memory, because a Redis round trip would cost more than the most frequent request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.max_request_count = LimitSettings().requests_per_minute
        self.request_counts: Counter[str] = Counter()
        self.window_end_s = 0.0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app
        if scope["type"] != "lifespan":
            try:
                self._check_request(scope)
            except CoupletError as error:
                app = create_error_response(error)
        await app(scope, receive, send)

    def _check_request(self, scope: Scope) -> None:
        now_s, address = time.monotonic(), get_client_address(HTTPConnection(scope))
        if now_s >= self.window_end_s:
            self.request_counts, self.window_end_s = Counter(), now_s + 60
        self.request_counts[address] += 1
        if self.request_counts[address] > self.max_request_count:
            message = f"requests are limited to {self.max_request_count}/minute"
            raise RateLimitedError(message, math.ceil(self.window_end_s - now_s))
        # RequestBodyLimitMiddleware bounds a body without this header, but would answer this one untyped.
        declared_length = Headers(scope=scope).get("content-length", "")
        if declared_length.isdecimal() and int(declared_length) > MAX_BODY_BYTE_COUNT:
            raise BodyTooLargeError(f"the request body exceeds {MAX_BODY_BYTE_COUNT} bytes")
