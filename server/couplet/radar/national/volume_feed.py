"""A radar feed over a service that publishes each volume as one ODIM file."""

import logging
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import islice

from pydantic import BaseModel

from couplet.errors import DecodeError
from couplet.radar.national.downloads import Downloader
from couplet.radar.odim.reader import list_odim_cuts, read_odim_sweep
from couplet.radar.product_codes import ProductCode
from couplet.radar.provider import MAX_DATA_AGE, MAX_FUTURE_OFFSET, CutEntry, PollResult, VolumeEntry
from couplet.radar.sweep import Sweep

logger = logging.getLogger(__name__)

# A file's name holds a nominal time near its sweeps.
MAX_NAME_TIME_DIFFERENCE = timedelta(minutes=20)

# Yields at least the files of a time range, newest first. A locator is a URL.
FileLister = Callable[[datetime, datetime], Iterator[VolumeEntry]]


class Cursor(BaseModel):
    interval_start: datetime
    # Files from this time on have not been read.
    next_volume_time: datetime


@dataclass(frozen=True)
class VolumeFileFeed:
    """A cut's locator is `URL DATASET`."""

    downloader: Downloader
    list_files: FileLister

    def poll_cuts(self, cursor: str) -> PollResult:
        interval_start = self.downloader.get_interval_start()
        previous = Cursor.model_validate_json(cursor) if cursor else None
        if previous and previous.interval_start == interval_start:
            return PollResult([], cursor)
        now = self.downloader.get_time()
        start_time = max(previous.next_volume_time, now - MAX_DATA_AGE) if previous else now - MAX_DATA_AGE
        volumes = list(
            islice(self.list_volumes(start_time, now + MAX_FUTURE_OFFSET), None if previous else 1)
        )
        cuts = self._list_intact_cuts(volumes)
        next_volume_time = volumes[0].start_time + timedelta(seconds=1) if volumes else start_time
        state = Cursor(interval_start=interval_start, next_volume_time=next_volume_time)
        restart_time = volumes[0].start_time if volumes and not previous else None
        return PollResult(cuts, state.model_dump_json(), restart_time)

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        files = self.list_files(start_time, end_time)
        return (volume for volume in files if start_time <= volume.start_time < end_time)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        cuts = [
            CutEntry(
                start_time=cut.start_time,
                tilt_deg=cut.tilt_deg,
                product_codes=cut.product_codes,
                locator=f"{volume.locator} {cut.dataset_name}",
            )
            for cut in list_odim_cuts(self.downloader.load_odim_file(volume.locator))
            if abs(cut.start_time - volume.start_time) <= MAX_NAME_TIME_DIFFERENCE
        ]
        if not cuts:
            raise DecodeError(f"{volume.locator} has only sweeps with an implausible time")
        return cuts

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        url, dataset_name = cut.locator.split()
        return read_odim_sweep(self.downloader.load_odim_file(url), dataset_name, product_code)

    def _list_intact_cuts(self, volumes: list[VolumeEntry]) -> list[CutEntry]:
        """An invalid file fails the poll only until a newer, valid one is published."""
        cuts: list[CutEntry] = []
        for volume in volumes:
            try:
                cuts += self.list_cuts(volume)
            except DecodeError as error:
                if not cuts:
                    raise
                logger.warning("Skipped %s: %s", volume.locator, error)
        return cuts
