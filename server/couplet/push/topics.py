"""A topic is one value that any number of clients watch. A process loads it once for all of them."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime
from typing import Generic, TypeVar

from anyio import CapacityLimiter, to_thread

from couplet.alerts.schemas import AlertKind
from couplet.alerts.service import AlertQuery, get_alert_list
from couplet.bbox import WORLD_BBOX
from couplet.billing.features import FEATURE_TABLE
from couplet.context import Context
from couplet.push.schemas import AlertRevisions
from couplet.radar.queries import SelectionQuery
from couplet.radar.service import open_radar

logger = logging.getLogger(__name__)

Value = TypeVar("Value")

# Without a notice, a load still renews the worker's watch, detects a failed feed and covers a lost notice.
RELOAD_INTERVAL_S = 15.0
LOAD_TIMEOUT_S = 10.0


class Topic(Generic[Value]):
    def __init__(self, subject: str, load_value: Callable[[], Value], limiter: CapacityLimiter) -> None:
        self.subject, self.limiter = subject, limiter
        self.value: Value | None = None
        # Each is set when `value` changes.
        self.listeners: list[asyncio.Event] = []
        self.is_outdated = asyncio.Event()
        self.task = asyncio.create_task(self._keep_current(load_value))

    async def _keep_current(self, load_value: Callable[[], Value]) -> None:
        while True:
            self.is_outdated.clear()
            # A thread cannot be cancelled, so a load that hangs only withdraws the value.
            timer = asyncio.get_running_loop().call_later(LOAD_TIMEOUT_S, self._set_value, None)
            try:
                self._set_value(await to_thread.run_sync(load_value, limiter=self.limiter))
            except Exception as error:
                logger.warning("Loading the push topic of %s failed with %r", self.subject, type(error))
                self._set_value(None)
            finally:
                timer.cancel()
            with suppress(TimeoutError):
                await asyncio.wait_for(self.is_outdated.wait(), RELOAD_INTERVAL_S)

    def _set_value(self, value: Value | None) -> None:
        if value != self.value:
            self.value = value
            for listener in self.listeners:
                listener.set()


def load_alert_revisions(context: Context) -> AlertRevisions:
    def load_etag(*kinds: AlertKind) -> str:
        return get_alert_list(context, AlertQuery(WORLD_BBOX, None, set(kinds)))[1]

    return AlertRevisions(alerts=load_etag("warning", "watch"), statements=load_etag("statement"))


def create_scan_time_loader(context: Context, query: SelectionQuery) -> Callable[[], datetime | None]:
    """The loader acts as a polling client does, so a scan is encoded before it is announced."""
    scan_time: datetime | None = None

    def load_scan_time() -> datetime | None:
        nonlocal scan_time
        radar = open_radar(context, query, FEATURE_TABLE.required_tiers["push"])
        if scan := radar.load_newest_scan(query.get_selection(), scan_time):
            scan_time = scan.scan_time
        return scan_time

    return load_scan_time
