from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

from redis import Redis
from redis.exceptions import LockNotOwnedError

from couplet.errors import ServiceUnavailableError

Value = TypeVar("Value")

LOCK_POLL_INTERVAL_S = 0.02
# After FAST_POLL_DURATION_S a caller polls less often, or those of a hanging upstream would fill a core.
FAST_POLL_DURATION_S = 1.0
SLOW_POLL_INTERVAL_S = 0.2


def is_loading(redis: Redis, key: str) -> bool:
    return bool(redis.exists(f"couplet:lock:{key}"))


def load_once(
    redis: Redis,
    key: str,
    read_cached: Callable[[], Value | None],
    load: Callable[[], Value],
    timeout_s: float = 30,
) -> Value:
    """Return the cached value, or run `load` in one process while the other callers of `key` wait.

    `load` must store its result where `read_cached` finds it.
    """
    if (cached := read_cached()) is not None:
        return cached
    lock = redis.lock(f"couplet:lock:{key}", timeout=timeout_s, sleep=LOCK_POLL_INTERVAL_S)
    if not (
        lock.acquire(blocking_timeout=FAST_POLL_DURATION_S)
        or lock.acquire(sleep=SLOW_POLL_INTERVAL_S, blocking_timeout=timeout_s - FAST_POLL_DURATION_S)
    ):
        raise ServiceUnavailableError(f"{key} was still loading after {timeout_s} s")
    try:
        cached = read_cached()
        return load() if cached is None else cached
    finally:
        # The lock expires by itself when `load` takes longer than timeout_s.
        with suppress(LockNotOwnedError):
            lock.release()
