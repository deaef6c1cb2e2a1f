"""The interface between a source of radar data and the store.

A feed only indexes cuts while it polls. The store asks for a sweep when someone needs it, so
products and tilts that nobody watches are never encoded.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol, runtime_checkable

from pydantic import BaseModel

from couplet.cache.disk import DiskCache
from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sweep import Sweep

# A site whose newest cut is older has no recent data.
MAX_DATA_AGE = timedelta(hours=3)
# A later time is implausible. The margin allows for a radar whose clock has drifted.
MAX_FUTURE_OFFSET = timedelta(minutes=10)


class CutEntry(BaseModel, frozen=True):
    """One complete antenna rotation. Only the feed that made `locator` interprets it."""

    start_time: datetime
    tilt_deg: float
    product_codes: tuple[ProductCode, ...]
    locator: str


@dataclass(frozen=True)
class VolumeEntry:
    start_time: datetime
    locator: str


@dataclass(frozen=True)
class PollResult:
    cuts: list[CutEntry]
    # The argument of the next poll.
    cursor: str
    # Set when the feed started or restarted at this volume time; earlier cuts may be missing.
    restart_time: datetime | None = None


class VolumeFeed(Protocol):
    """One site of one provider. A failure raises a CoupletError and never returns an empty result."""

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        """Yield the volumes that began from `start_time` up to but excluding `end_time`, newest first."""

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]: ...

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep: ...


class RadarFeed(VolumeFeed, Protocol):
    def poll_cuts(self, cursor: str) -> PollResult:
        """Return the cuts completed since `cursor`, or those of the newest volume when it is empty."""


@runtime_checkable
class SeekableFeed(Protocol):
    """A feed whose first poll is slow, and that can find one frame without it."""

    def seek_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        """Return the newest cut, or split cut, with the product at the nearest tilt. Empty means: poll."""


@dataclass(frozen=True)
class RadarProvider:
    id: str
    name: str
    # The DiskCache holds the feed's downloads between indexing and decoding.
    open_feed: Callable[[RadarSite, DiskCache], RadarFeed]


@dataclass(frozen=True)
class ArchiveProvider:
    id: str
    name: str
    open_feed: Callable[[RadarSite, DiskCache], VolumeFeed]
    # How far back from now the archive reaches.
    depth: timedelta
