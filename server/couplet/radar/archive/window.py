"""Loads the frames of a time window, from its target time outward."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import BaseModel

from couplet.errors import DecodeError, NotFoundError
from couplet.radar.archive.errors import EmptyWindowError, ProductNotRecordedError, UnreadableVolumeError
from couplet.radar.archive.index import IndexedVolume
from couplet.radar.archive.store import ArchiveStore
from couplet.radar.catalog import find_nearest_tilt, get_source_product_code, is_same_tilt
from couplet.radar.provider import CutEntry
from couplet.radar.schemas import Scan
from couplet.radar.watches import Selection

logger = logging.getLogger(__name__)

# A product that this many readable volumes lack was not recorded, so the rest need no download.
PRODUCT_PROBE_VOLUME_COUNT = 3
UNREADABLE_FRAME_LIFETIME = timedelta(hours=1)


class Window(BaseModel, frozen=True):
    start_time: datetime
    end_time: datetime
    target_time: datetime
    selection: Selection
    max_frame_count: int


@dataclass(frozen=True)
class WindowProgress:
    # Newest first.
    scans: list[Scan]
    volume_count: int
    # Nearest to the target time first.
    pending_volumes: list[IndexedVolume]
    unreadable_times: list[datetime]
    is_truncated: bool


@dataclass(frozen=True)
class WindowLoader:
    store: ArchiveStore
    window: Window

    def read_progress(self) -> WindowProgress:
        """Decodes nothing. Raises the specific error of a window that will have no frame."""
        volumes = self._load_volumes()
        self._check_product(volumes, PRODUCT_PROBE_VOLUME_COUNT)
        tilt_deg, selection = self._find_tilt(volumes), self.window.selection
        selected = self._select_volumes(volumes, tilt_deg)
        scans, pending_volumes, unreadable_times = [], [], []
        for volume in selected:
            cuts = self._select_cuts(volume, tilt_deg)
            intact_cuts = [cut for cut in cuts if not self._is_unreadable(cut)]
            ready_scans = self.store.frames.read_scans(intact_cuts, selection.product_code, selection.options)
            scans += ready_scans
            if volume.is_pending or len(ready_scans) < len(intact_cuts):
                pending_volumes.append(volume)
            is_in_window = self.window.start_time <= volume.entry.start_time <= self.window.end_time
            if (volume.is_unreadable and is_in_window) or len(intact_cuts) < len(cuts):
                unreadable_times.append(volume.entry.start_time)
        if not scans and not pending_volumes:
            self._raise_frameless_error(volumes, len(unreadable_times))
        scans.sort(key=lambda scan: abs(scan.scan_time - self.window.target_time))
        return WindowProgress(
            sorted(scans[: self.window.max_frame_count], key=lambda scan: scan.scan_time, reverse=True),
            len(selected),
            pending_volumes,
            sorted(unreadable_times),
            is_truncated=len(selected) < len(volumes) or len(scans) > self.window.max_frame_count,
        )

    def load_volume(self, volume: IndexedVolume, max_frame_count: int | None = None) -> None:
        """Index the volume and encode its frames, nearest to the target time first."""
        volume, selection = self.store.index.index_volume(volume.entry), self.window.selection
        cuts = self._select_cuts(volume, self._find_tilt(self._load_volumes()))
        cuts.sort(key=lambda cut: abs(cut.start_time - self.window.target_time))
        for cut in cuts[:max_frame_count]:
            try:
                self.store.frames.load_scan(cut, selection.product_code, selection.options)
            except (DecodeError, NotFoundError) as error:
                logger.warning("Skipped the cut of %s at %s: %s", self.store.site.id, cut.start_time, error)
                self.store.context.redis.set(self._get_unreadable_key(cut), 1, ex=UNREADABLE_FRAME_LIFETIME)

    def _load_volumes(self) -> list[IndexedVolume]:
        volumes = self.store.load_window_volumes(self.window.start_time, self.window.end_time)
        return sorted(volumes, key=lambda volume: abs(volume.entry.start_time - self.window.target_time))

    def _select_volumes(self, volumes: list[IndexedVolume], tilt_deg: float | None) -> list[IndexedVolume]:
        """Return the first volumes that hold `max_frame_count` frames. An unread one counts as average."""
        frame_counts = [len(self._select_cuts(volume, tilt_deg)) for volume in volumes]
        known_counts = [count for count in frame_counts if count]
        mean_count = sum(known_counts) / len(known_counts) if known_counts else 1
        total_count = 0.0
        for index, volume in enumerate(volumes):
            if total_count >= self.window.max_frame_count:
                return volumes[:index]
            total_count += mean_count if volume.is_pending else frame_counts[index]
        return volumes

    def _list_product_cuts(self, volume: IndexedVolume) -> list[CutEntry]:
        source_code = get_source_product_code(self.window.selection.product_code)
        return [cut for cut in volume.cuts if source_code in cut.product_codes]

    def _find_tilt(self, volumes: list[IndexedVolume]) -> float | None:
        tilts_deg = {cut.tilt_deg for volume in volumes for cut in self._list_product_cuts(volume)}
        return find_nearest_tilt(tilts_deg, self.window.selection.tilt_deg)

    def _select_cuts(self, volume: IndexedVolume, tilt_deg: float | None) -> list[CutEntry]:
        cuts_by_time = {
            cut.start_time: cut
            for cut in self._list_product_cuts(volume)
            if tilt_deg is not None
            and is_same_tilt(cut.tilt_deg, tilt_deg)
            and self.window.start_time <= cut.start_time <= self.window.end_time
        }
        return list(cuts_by_time.values())

    def _check_product(self, volumes: list[IndexedVolume], min_volume_count: int) -> None:
        readable_count = sum(bool(volume.cuts) for volume in volumes)
        if readable_count >= min_volume_count and self._find_tilt(volumes) is None:
            product_code = self.window.selection.product_code
            raise ProductNotRecordedError(f"site {self.store.site.id} did not record {product_code} then")

    def _raise_frameless_error(self, volumes: list[IndexedVolume], unreadable_count: int) -> None:
        self._check_product(volumes, min_volume_count=1)
        if unreadable_count:
            raise UnreadableVolumeError(f"none of the window's {unreadable_count} volumes can be decoded")
        raise EmptyWindowError(f"site {self.store.site.id} has no scan in the window")

    def _is_unreadable(self, cut: CutEntry) -> bool:
        return bool(self.store.context.redis.exists(self._get_unreadable_key(cut)))

    def _get_unreadable_key(self, cut: CutEntry) -> str:
        sweep_name = f"{self.window.selection.product_code}:{cut.tilt_deg}:{cut.start_time.isoformat()}"
        return f"couplet:radar:{self.store.site.id}:{self.store.feed_id}:unreadable:{sweep_name}"
