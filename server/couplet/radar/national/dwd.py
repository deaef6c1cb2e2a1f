"""Germany: one ODIM file for each sweep and quantity, in one HTML index for each quantity.

An index is about 1 MB, so only the reflectivity index is polled: the files of one sweep differ only in
their directory and quantity. A file is downloaded only when its sweep is loaded.
"""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import compress

from pydantic import BaseModel

from couplet.errors import DecodeError
from couplet.radar.national.downloads import Downloader
from couplet.radar.national.settings import get_national_settings
from couplet.radar.national.times import parse_name_time
from couplet.radar.odim.reader import read_odim_sweep
from couplet.radar.product_codes import ProductCode
from couplet.radar.provider import CutEntry, PollResult, VolumeEntry
from couplet.radar.sweep import Sweep

# The directory and the quantity in the file name.
DIRECTORIES: dict[ProductCode, tuple[str, str]] = {
    "REF": ("sweep_vol_z/{}/hdf5/filter_polarimetric", "dbzh"),
    "VEL": ("sweep_vol_v/{}/hdf5/filter_polarimetric", "vradh"),
    "ZDR": ("sweep_vol_zdr/{}/unfiltered", "uzdr"),
    "CC": ("sweep_vol_rhohv/{}/unfiltered", "urhohv"),
    "PHI": ("sweep_vol_phidp/{}/unfiltered", "uphidp"),
}
# By the sweep number in the file name. The name holds the end time, which is later by the duration.
TILTS_DEG = (5.5, 4.5, 3.5, 2.5, 1.5, 0.5, 8, 12, 17, 25)
DURATIONS_S = (22, 22, 22, 22, 22, 30, 20, 12, 12, 12)
NAME_PATTERN = r"ras07-vol5minng01_sweeph5onem_[a-z]+_0\d-(\d{14})00-[a-z]{3}-\d+-hd5"
VOLUME_INTERVAL_S = 300
# All quantities of a sweep are published within this time of its end.
PUBLICATION_DELAY = timedelta(seconds=30)
PRODUCT_CHECK_INTERVAL_S = 3600
MAX_NAME_TIME_DIFFERENCE = timedelta(minutes=2)


class Cursor(BaseModel):
    interval_start: datetime
    newest_end_time: datetime


@dataclass(frozen=True)
class SweepFile:
    name: str
    sweep_number: int
    end_time: datetime

    def get_volume_time(self) -> datetime:
        return datetime.fromtimestamp(self.end_time.timestamp() // VOLUME_INTERVAL_S * VOLUME_INTERVAL_S, UTC)


def parse_file_name(name: str) -> SweepFile | None:
    """Return None for the name of a file that is not a sweep."""
    end_time = parse_name_time(name, NAME_PATTERN, "%Y%m%d%H%M%S")
    return None if end_time is None else SweepFile(name, int(name.split("-")[1][-1]), end_time)


def create_volume_entry(time: datetime) -> VolumeEntry:
    return VolumeEntry(time, f"dwd {time.isoformat()}")


def decode_dwd_sweep(content: bytes, cut: CutEntry, product_code: ProductCode) -> Sweep:
    sweep = read_odim_sweep(content, "dataset1", product_code)
    if abs(sweep.start_time - cut.start_time) > MAX_NAME_TIME_DIFFERENCE:
        raise DecodeError(f"{cut.locator} has the implausible start time {sweep.start_time}")
    # Clients compare a frame's time with the index, so the two must be equal to the second.
    return replace(sweep, start_time=cut.start_time)


@dataclass(frozen=True)
class DwdFeed:
    """A cut's locator is the URL of its file."""

    downloader: Downloader
    # The last three letters of the site id.
    site_code: str

    def poll_cuts(self, cursor: str) -> PollResult:
        interval_start = self.downloader.get_interval_start()
        previous = Cursor.model_validate_json(cursor) if cursor else None
        if previous and previous.interval_start == interval_start:
            return PollResult([], cursor)
        files = self._list_files()
        restart_time = None
        if previous:
            newest_end_time = previous.newest_end_time
        else:
            restart_time = files[-1].get_volume_time() if files else interval_start - PUBLICATION_DELAY
            newest_end_time = restart_time - timedelta(seconds=1)
        files = [file for file in files if file.end_time > newest_end_time]
        state = Cursor(
            interval_start=interval_start, newest_end_time=files[-1].end_time if files else newest_end_time
        )
        return PollResult(self._create_cuts(files), state.model_dump_json(), restart_time)

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        for time in sorted({file.get_volume_time() for file in self._list_files()}, reverse=True):
            if start_time <= time < end_time:
                yield create_volume_entry(time)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        return self._create_cuts(
            [file for file in self._list_files() if file.get_volume_time() == volume.start_time]
        )

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        return decode_dwd_sweep(self.downloader.load_odim_file(cut.locator), cut, product_code)

    def _get_directory_url(self, product_code: ProductCode) -> str:
        return f"{get_national_settings().dwd_url}/{DIRECTORIES[product_code][0].format(self.site_code)}/"

    def _list_files(self) -> list[SweepFile]:
        """Return the reflectivity files of the sweeps whose quantities are all published, oldest first."""
        latest_time = self.downloader.get_interval_start() - PUBLICATION_DELAY
        names = self.downloader.load_file_names(self._get_directory_url("REF"))
        parsed_files = (parse_file_name(name) for name in names if "_dbzh_" in name)
        files = [file for file in parsed_files if file and file.end_time <= latest_time]
        return sorted(files, key=lambda file: file.end_time)

    def _has_product(self, product_code: ProductCode) -> bool:
        if product_code == "REF":
            return True
        url = self._get_directory_url(product_code)
        names = self.downloader.load_file_names(url, PRODUCT_CHECK_INTERVAL_S)
        return any(f"_{DIRECTORIES[product_code][1]}_" in name for name in names)

    def _create_cuts(self, files: list[SweepFile]) -> list[CutEntry]:
        if not files:
            return []
        with ThreadPoolExecutor(len(DIRECTORIES)) as executor:
            product_codes = list(compress(DIRECTORIES, executor.map(self._has_product, DIRECTORIES)))
        return [
            CutEntry(
                start_time=file.end_time - timedelta(seconds=DURATIONS_S[file.sweep_number]),
                tilt_deg=TILTS_DEG[file.sweep_number],
                product_codes=(code,),
                locator=self._get_directory_url(code) + file.name.replace("dbzh", DIRECTORIES[code][1]),
            )
            for file in files
            for code in product_codes
        ]


def open_dwd_feed(downloader: Downloader, site_id: str) -> DwdFeed:
    return DwdFeed(downloader, site_id[-3:].lower())
