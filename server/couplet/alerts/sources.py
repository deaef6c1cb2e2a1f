from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx
import shapely

from couplet.alerts.archive.client import IemArchive, IemArchiveSettings
from couplet.alerts.australia.client import BomClient, BomSettings
from couplet.alerts.canada.client import EcccClient, EcccSettings
from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.nws.client import NwsClient, NwsSettings
from couplet.alerts.schemas import AlertRevision
from couplet.clock import Clock


class AlertFeed(Protocol):
    """One agency's active alerts. Each feed is polled separately and has its own status."""

    @property
    def id(self) -> str: ...

    @property
    def country(self) -> str: ...

    @property
    def credit(self) -> str: ...

    def fetch_snapshot(self) -> FeedSnapshot: ...


class AlertArchive(Protocol):
    """One country's past warnings and watches."""

    @property
    def id(self) -> str: ...

    @property
    def country(self) -> str: ...

    @property
    def credit(self) -> str: ...

    @property
    def start_time(self) -> datetime: ...

    def fetch_revisions(
        self, start_time: datetime, end_time: datetime, region: shapely.Geometry | None
    ) -> list[AlertRevision]:
        """Return the revisions that apply in `region` at any time of the inclusive range."""

    def fetch_text(self, text_id: str) -> str: ...


@dataclass(frozen=True)
class AlertSources:
    """Every function raises a CoupletError when its data is unavailable."""

    feeds: Sequence[AlertFeed]
    fetch_zone: Callable[[str], shapely.MultiPolygon]
    fetch_watch_text: Callable[[int], str]
    archive: AlertArchive
    # Reported in the status, and never polled.
    disabled_feeds: Sequence[AlertFeed] = ()


def create_alert_sources(http: httpx.Client, clock: Clock) -> AlertSources:
    nws = NwsClient(http, clock, NwsSettings())
    bom_settings = BomSettings()
    feeds: list[AlertFeed] = [nws, EcccClient(http, clock, EcccSettings())]
    disabled_feeds: list[AlertFeed] = []
    (feeds if bom_settings.bom_alerts_enabled else disabled_feeds).append(
        BomClient(http, clock, bom_settings)
    )
    archive = IemArchive(http, IemArchiveSettings())
    return AlertSources(feeds, nws.fetch_zone, nws.fetch_watch_text, archive, disabled_feeds)
