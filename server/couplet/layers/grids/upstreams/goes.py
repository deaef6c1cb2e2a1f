import re
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from couplet.errors import NotFoundError
from couplet.layers.grids.datasets import Dataset
from couplet.layers.grids.decoders.files import MAX_FILE_BYTE_COUNT, decode_first_grid
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.schemas import GridProductId
from couplet.layers.grids.upstreams.settings import GridSettings
from couplet.upstream.s3 import S3Bucket

GOES_19_START = datetime(2025, 4, 7, 15, tzinfo=UTC)
GOES_18_START = datetime(2023, 1, 4, 18, tzinfo=UTC)
# Level 1b radiances replace an hour of Level 2 imagery that is missing.
PRODUCT_PREFIXES = ("ABI-L2-CMIP", "ABI-L1b-Rad")
SECTOR_BANDS: dict[GridProductId, int] = {"visible": 2, "water-vapor": 9, "infrared": 13}
# A full disk of band 2 has 470 million cells; the blue band has a quarter of that.
FULL_DISK_BANDS: dict[GridProductId, int] = {**SECTOR_BANDS, "visible": 1}


def get_satellite_number(dataset: Dataset, time: datetime) -> int:
    if dataset.id.startswith("east"):
        return 19 if time >= GOES_19_START else 16
    return 18 if time >= GOES_18_START else 17


@dataclass(frozen=True)
class GoesSource:
    http: httpx.Client
    settings: GridSettings

    def list_frames(self, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
        return [Frame(dataset, product_id, time) for time in self._list_keys(dataset, product_id, hour)]

    def fetch_grids(self, frame: Frame) -> list[Grid]:
        key = self._list_keys(frame.dataset, frame.product_id, frame.time).get(frame.time)
        if key is None:
            raise NotFoundError(f"{frame.dataset.label} has no scan that starts at {frame.time:%FT%TZ}")
        bucket = self._get_bucket(frame.dataset, frame.time)
        return [decode_first_grid(bucket.fetch_object(key, MAX_FILE_BYTE_COUNT))]

    def _get_bucket(self, dataset: Dataset, time: datetime) -> S3Bucket:
        return S3Bucket(
            self.http, self.settings.goes_url.format(satellite=get_satellite_number(dataset, time))
        )

    def _list_keys(self, dataset: Dataset, product_id: GridProductId, time: datetime) -> dict[datetime, str]:
        """Return the keys of the hour around `time`, by scan start."""
        sector, bands = ("F", FULL_DISK_BANDS) if dataset.id.endswith("disk") else ("C", SECTOR_BANDS)
        for product_prefix in PRODUCT_PREFIXES:
            prefix = self.settings.goes_key_prefix.format(
                product=product_prefix + sector,
                time=time,
                band=bands[product_id],
                satellite=get_satellite_number(dataset, time),
            )
            pattern = re.compile(rf"{re.escape(prefix)}{time:%Y%j%H}([0-5]\d)([0-5]\d)\d_\w+\.nc")
            keys = {
                time.replace(minute=int(match[1]), second=int(match[2])): entry.key
                for entry in self._get_bucket(dataset, time).list_objects(prefix)
                if (match := pattern.fullmatch(entry.key))
            }
            if keys:
                return keys
        return {}
