"""Bounds the threads of one process that wait for one upstream."""

import time
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Lock, Semaphore

from couplet.errors import UpstreamUnavailableError

SLOT_COUNT = 8
# An upstream whose slots have all been held for this long is stalled.
STALL_DURATION_S = 1.0


class UpstreamStalledError(UpstreamUnavailableError):
    pass


@dataclass
class Slots:
    semaphore: Semaphore = field(default_factory=lambda: Semaphore(SLOT_COUNT))
    last_acquisition_s: float = 0.0

    def acquire(self) -> bool:
        """Wait for as long as the slots change their holders."""
        while not self.semaphore.acquire(timeout=self._get_remaining_s()):
            if self._get_remaining_s() == 0:
                return False
        self.last_acquisition_s = time.monotonic()
        return True

    def _get_remaining_s(self) -> float:
        return max(0, self.last_acquisition_s + STALL_DURATION_S - time.monotonic())


SLOTS_BY_UPSTREAM: defaultdict[str, Slots] = defaultdict(Slots)
REGISTRY_LOCK = Lock()


@contextmanager
def hold_upstream_slot(upstream_id: str) -> Iterator[None]:
    """Raises UpstreamStalledError in place of waiting behind calls that hang."""
    with REGISTRY_LOCK:
        slots = SLOTS_BY_UPSTREAM[upstream_id]
    if not slots.acquire():
        raise UpstreamStalledError(f"{SLOT_COUNT} calls are already waiting for {upstream_id}")
    try:
        yield
    finally:
        slots.semaphore.release()
