"""Keeps German sweeps beyond DWD's three days, as `{site}/{YYYY-MM-DD}/{HHMM}/{DWD's file name}`."""

import logging
import shutil
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import islice
from pathlib import Path

import httpx
from pydantic import TypeAdapter

from couplet.cache.disk import DiskCache
from couplet.clock import Clock
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.archive.limits import NATIONAL_DEPTH
from couplet.radar.national.downloads import Downloader
from couplet.radar.national.dwd import (
    DwdFeed,
    create_volume_entry,
    decode_dwd_sweep,
    open_dwd_feed,
    parse_file_name,
)
from couplet.radar.national.times import list_days
from couplet.radar.product_codes import ProductCode
from couplet.radar.provider import CutEntry, VolumeEntry
from couplet.radar.schemas import RadarSite
from couplet.radar.sweep import Sweep

logger = logging.getLogger(__name__)

UPSTREAM_DEPTH = timedelta(days=3)
# After the start of a volume, the time by which its last sweep is listed.
VOLUME_COMPLETION_DELAY = timedelta(minutes=8)
# One volume is new in each run. The others close the gap after an outage or a first start.
MAX_VOLUME_COUNT_PER_RUN = 3
DOWNLOAD_THREAD_COUNT = 8
# Written last, so a directory that has it is complete.
MANIFEST_NAME = "cuts.json"
MANIFEST = TypeAdapter(list[CutEntry])


@dataclass(frozen=True)
class RetainedDwdFeed:
    """Reads a volume from `site_directory`, or from DWD when it has not been retained."""

    upstream: DwdFeed
    site_directory: Path

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        times = {
            datetime.strptime(f"{day.date()} {path.parent.name}", "%Y-%m-%d %H%M").replace(tzinfo=UTC)
            for day in list_days(start_time, end_time)
            for path in self.site_directory.glob(f"{day.date()}/*/{MANIFEST_NAME}")
        }
        if end_time > self.upstream.downloader.get_time() - UPSTREAM_DEPTH:
            times.update(volume.start_time for volume in self.upstream.list_volumes(start_time, end_time))
        return (create_volume_entry(time) for time in sorted(times)[::-1] if start_time <= time < end_time)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        path = self._get_directory(volume.start_time) / MANIFEST_NAME
        return MANIFEST.validate_json(path.read_bytes()) if path.exists() else self.upstream.list_cuts(volume)

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        path = self._get_path(cut)
        if path.exists() and path.with_name(MANIFEST_NAME).exists():
            return decode_dwd_sweep(path.read_bytes(), cut, product_code)
        return self.upstream.load_sweep(cut, product_code)

    def retain_volumes(self) -> None:
        """Download the newest complete volumes that have not been retained."""
        now = self.upstream.downloader.get_time()
        missing_volumes = (
            volume
            for volume in self.upstream.list_volumes(now - UPSTREAM_DEPTH, now - VOLUME_COMPLETION_DELAY)
            if not (self._get_directory(volume.start_time) / MANIFEST_NAME).exists()
        )
        for volume in islice(missing_volumes, MAX_VOLUME_COUNT_PER_RUN):
            directory, cuts = self._get_directory(volume.start_time), self.upstream.list_cuts(volume)
            directory.mkdir(parents=True, exist_ok=True)
            with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as executor:
                retained_cuts = [cut for cut in executor.map(self._retain_cut, cuts) if cut is not None]
            temporary_path = directory / f"{MANIFEST_NAME}.partial"
            temporary_path.write_bytes(MANIFEST.dump_json(retained_cuts))
            temporary_path.replace(directory / MANIFEST_NAME)

    def _retain_cut(self, cut: CutEntry) -> CutEntry | None:
        try:
            self._get_path(cut).write_bytes(self.upstream.downloader.fetch_odim_file(cut.locator))
        except (DecodeError, NotFoundError) as error:
            logger.warning("Did not retain a sweep: %s", error)
            return None
        return cut

    def _get_directory(self, volume_time: datetime) -> Path:
        return self.site_directory / f"{volume_time:%Y-%m-%d/%H%M}"

    def _get_path(self, cut: CutEntry) -> Path:
        file = parse_file_name(cut.locator.rpartition("/")[2])
        assert file is not None, "DwdFeed makes each locator from the name of a sweep"
        return self._get_directory(file.get_volume_time()) / file.name


@dataclass(frozen=True)
class DwdRetention:
    http: httpx.Client
    get_time: Clock
    directory: Path

    def open_feed(self, site: RadarSite, downloads: DiskCache) -> RetainedDwdFeed:
        upstream = open_dwd_feed(Downloader(self.http, self.get_time, downloads), site.id)
        return RetainedDwdFeed(upstream, self.directory / site.id)

    def prune(self) -> None:
        """Delete the days that ended more than NATIONAL_DEPTH ago."""
        oldest_name = str((self.get_time() - NATIONAL_DEPTH).date())
        for directory in self.directory.glob("de???/[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]"):
            if directory.name < oldest_name:
                shutil.rmtree(directory)
