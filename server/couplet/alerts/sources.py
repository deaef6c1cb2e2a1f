from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Protocol

import httpx
import shapely

from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.nws.client import NwsClient, NwsSettings
from couplet.clock import Clock


class AlertFeed(Protocol):
    """One agency's active alerts. Each feed is polled separately and has its own status."""

    @property
    def id(self) -> str: ...

    @property
    def country(self) -> str: ...

    def fetch_snapshot(self) -> FeedSnapshot: ...


@dataclass(frozen=True)
class AlertSources:
    """Every function raises a CoupletError when its data is unavailable."""

    feeds: Sequence[AlertFeed]
    fetch_zone: Callable[[str], shapely.MultiPolygon]
    fetch_watch_text: Callable[[int], str]


def create_alert_sources(http: httpx.Client, clock: Clock) -> AlertSources:
    nws = NwsClient(http, clock, NwsSettings())
    return AlertSources(feeds=[nws], fetch_zone=nws.fetch_zone, fetch_watch_text=nws.fetch_watch_text)
