"""A radar feed over the NOAA Level III bucket. Every object is one cut, and its key is the locator.

Indexing reads listings and the header of one object per tilt and time. An object is downloaded in full
only when its sweep is loaded.
"""

import logging
from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

import httpx
from pydantic import BaseModel

from couplet.clock import Clock
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.level3.bucket import ProductKey, list_product_keys
from couplet.radar.level3.file import MAX_FILE_BYTE_COUNT, Level3Header, open_level3, read_level3_header
from couplet.radar.level3.reader import read_level3_sweep
from couplet.radar.level3.series import SERIES_BY_NETWORK, Series
from couplet.radar.level3.settings import get_level3_settings
from couplet.radar.noaa.downloads import PARALLEL_REQUEST_COUNT
from couplet.radar.product_codes import NAMES_AND_UNITS, VOLUME_PRODUCT_TILT_DEG, ProductCode
from couplet.radar.provider import (
    MAX_DATA_AGE,
    MAX_FUTURE_OFFSET,
    CutEntry,
    PollResult,
    RadarProvider,
    VolumeEntry,
)
from couplet.radar.schemas import RadarSite
from couplet.radar.sweep import Sweep
from couplet.upstream.s3 import S3Bucket

logger = logging.getLogger(__name__)

# For the series that have no recent key, such as the tilts that the scan pattern omits.
IDLE_SERIES_POLL_INTERVAL = timedelta(minutes=5)
# The bucket has no volumes, so its history is indexed in periods that are longer than any volume.
PERIOD = timedelta(minutes=15)
HEADER_BYTE_COUNT = 1024
# Some keys are truncated to the minute.
MAX_KEY_TIME_DIFFERENCE = timedelta(minutes=1)
KEY_TIME_RESOLUTION = timedelta(seconds=1)

SeriesKeys = Mapping[Series, list[ProductKey]]


class Cursor(BaseModel):
    poll_time: datetime
    idle_poll_time: datetime
    restart_time: datetime
    # By product id.
    newest_key_times: dict[str, datetime] = {}


@dataclass(frozen=True)
class Level3Feed:
    bucket: S3Bucket
    get_time: Clock
    site_id: str
    series: list[Series]

    def poll_cuts(self, cursor: str) -> PollResult:
        now = self.get_time()
        if not cursor:
            return self._start_polling(now)
        state = Cursor.model_validate_json(cursor)
        if (now - state.poll_time).total_seconds() < get_level3_settings().poll_interval_s:
            return PollResult([], cursor)
        state.poll_time = now
        if now - state.idle_poll_time >= IDLE_SERIES_POLL_INTERVAL:
            state.idle_poll_time = now
        start_times = {}
        for series in self.series:
            start_time = state.newest_key_times.get(series.product_id)
            if state.idle_poll_time == now or (start_time and now - start_time < MAX_DATA_AGE):
                start_times[series] = start_time or max(state.restart_time, now - MAX_DATA_AGE)
        keys = self._list_keys(start_times, now + MAX_FUTURE_OFFSET)
        state.newest_key_times |= get_newest_key_times(keys)
        return PollResult(self._create_cuts(keys), state.model_dump_json())

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        while end_time > start_time:
            period_start = max(end_time - PERIOD, start_time)
            yield VolumeEntry(period_start, f"{period_start.isoformat()} {end_time.isoformat()}")
            end_time = period_start

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        start_time, end_time = (
            datetime.fromisoformat(text) - KEY_TIME_RESOLUTION for text in volume.locator.split()
        )
        return self._create_cuts(self._list_keys(dict.fromkeys(self.series, start_time), end_time))

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        product = open_level3(self.bucket.fetch_object(cut.locator, MAX_FILE_BYTE_COUNT))
        check_key_time(product.header, ProductKey(cut.locator, cut.start_time))
        sweep = read_level3_sweep(product)
        if sweep.product_code != product_code:
            raise DecodeError(f"{cut.locator} holds {sweep.product_code} instead of {product_code}")
        return replace(sweep, start_time=cut.start_time)

    def _start_polling(self, now: datetime) -> PollResult:
        keys = self._list_keys(dict.fromkeys(self.series, now - MAX_DATA_AGE), now + MAX_FUTURE_OFFSET)
        key_times = get_newest_key_times(keys)
        restart_time = max(key_times.values(), default=now) - PERIOD
        recent_keys = {series: [key for key in keys[series] if key.time >= restart_time] for series in keys}
        state = Cursor(
            poll_time=now, idle_poll_time=now, restart_time=restart_time, newest_key_times=key_times
        )
        return PollResult(self._create_cuts(recent_keys), state.model_dump_json(), restart_time)

    def _list_keys(self, start_times: Mapping[Series, datetime], end_time: datetime) -> SeriesKeys:
        def list_series_keys(series: Series) -> list[ProductKey]:
            if end_time < series.start_time or series.end_time < start_times[series]:
                return []
            return list_product_keys(
                self.bucket, self.site_id, series.product_id, start_times[series], end_time
            )

        with ThreadPoolExecutor(PARALLEL_REQUEST_COUNT) as executor:
            return dict(zip(start_times, executor.map(list_series_keys, start_times), strict=True))

    def _create_cuts(self, keys: SeriesKeys) -> list[CutEntry]:
        rotations: dict[tuple[str | None, datetime], dict[ProductCode, ProductKey]] = defaultdict(dict)
        for series, series_keys in keys.items():
            for key in series_keys:
                rotations[series.tilt_character, key.time].setdefault(series.product_code, key)

        def find_tilt(rotation: tuple[str | None, datetime]) -> float | None:
            is_volume_product = rotation[0] is None
            return VOLUME_PRODUCT_TILT_DEG if is_volume_product else self._fetch_tilt(rotations[rotation])

        with ThreadPoolExecutor(PARALLEL_REQUEST_COUNT) as executor:
            tilts_deg = list(executor.map(find_tilt, rotations))
        return [
            CutEntry(start_time=key.time, tilt_deg=tilt_deg, product_codes=(product_code,), locator=key.key)
            for product_keys, tilt_deg in zip(rotations.values(), tilts_deg, strict=True)
            if tilt_deg is not None
            for product_code, key in product_keys.items()
        ]

    def _fetch_tilt(self, product_keys: Mapping[ProductCode, ProductKey]) -> float | None:
        """Return the tilt of the first object with a valid header, or None when there is none."""
        for key in product_keys.values():
            try:
                start = self.bucket.fetch_object(key.key, MAX_FILE_BYTE_COUNT, end=HEADER_BYTE_COUNT)
                header = read_level3_header(start)
                check_key_time(header, key)
                return header.tilt_deg
            except (DecodeError, NotFoundError) as error:
                logger.warning("Skipped %s: %s", key.key, error)
        return None


def get_newest_key_times(keys: SeriesKeys) -> dict[str, datetime]:
    return {series.product_id: series_keys[-1].time for series, series_keys in keys.items() if series_keys}


def check_key_time(header: Level3Header, key: ProductKey) -> None:
    if abs(header.volume_time - key.time) > MAX_KEY_TIME_DIFFERENCE:
        raise DecodeError(f"{key.key} has the implausible volume time {header.volume_time}")


def create_level3_provider(
    http: httpx.Client, clock: Clock, product_codes: Collection[ProductCode] = tuple(NAMES_AND_UNITS)
) -> RadarProvider:
    """The feeds list and offer only `product_codes`."""
    bucket = S3Bucket(http, get_level3_settings().bucket_url)

    def open_feed(site: RadarSite) -> Level3Feed:
        series = [item for item in SERIES_BY_NETWORK[site.network] if item.product_code in product_codes]
        return Level3Feed(bucket, clock, site.id, series)

    return RadarProvider("noaa-level3", "NOAA Level III", lambda site, _: open_feed(site))
