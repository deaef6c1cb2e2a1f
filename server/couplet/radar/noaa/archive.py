"""The archive bucket: one object for each finished volume, under `YYYY/MM/DD/SITE/`."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.national.times import list_days
from couplet.radar.noaa.downloads import CachedBucket
from couplet.radar.noaa.pieces import decode_sweep, locate_file_cuts
from couplet.radar.provider import CutEntry, VolumeEntry
from couplet.radar.schemas import ProductCode
from couplet.radar.sweep import Sweep

ARCHIVE_SCHEME = "archive"
# Excludes the _MDM, .tar and NWS_NEXRAD_ objects that share the directory.
VOLUME_KEY = re.compile(r".*/[A-Z0-9]{4}(\d{8}_\d{6})(_V\d\d)?(\.gz)?")


def parse_volume_time(key: str) -> datetime | None:
    if match := VOLUME_KEY.fullmatch(key):
        with suppress(ValueError):
            return datetime.strptime(match[1], "%Y%m%d_%H%M%S").replace(tzinfo=UTC)
    return None


@dataclass(frozen=True)
class Archive:
    """A volume's locator is `archive KEY SIZE`; a cut's is `archive KEY METADATA_END START END`."""

    objects: CachedBucket
    site_id: str

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        """Yield newest first. An earlier day is listed only when the caller reads that far."""
        for day in list_days(start_time, end_time):
            prefix = f"{day:%Y/%m/%d}/{self.site_id}/"
            for entry in reversed(list(self.objects.bucket.list_objects(prefix))):
                time = parse_volume_time(entry.key)
                if time is not None and start_time <= time < end_time:
                    yield VolumeEntry(time, f"{ARCHIVE_SCHEME} {entry.key} {entry.byte_count}")

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        """Return the complete cuts, also of a truncated volume. Raises DecodeError when there is none."""
        _, key, byte_count = volume.locator.split()
        if int(byte_count) > self.objects.max_byte_count:
            raise SizeLimitError(f"{key} is larger than {self.objects.max_byte_count} bytes")
        cuts = [
            cut.to_entry(f"{ARCHIVE_SCHEME} {key} {metadata_end} {byte_range.start} {byte_range.stop}")
            for cut, metadata_end, byte_range in locate_file_cuts(self.objects.load_object(key))
        ]
        if not cuts:
            raise DecodeError(f"{key} has no complete Level II sweep")
        return cuts

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        return decode_sweep(self.load_cut_content(cut), cut.start_time, product_code)

    def load_cut_content(self, cut: CutEntry) -> bytes:
        _, key, *offsets = cut.locator.split()
        metadata_end, start, end = map(int, offsets)
        if metadata_end == 0:
            return self.objects.load_object(key)
        if (content := self.objects.read_cached(key)) is not None:
            return content[:metadata_end] + content[start:end]
        return b"".join(
            self.objects.bucket.fetch_object(key, self.objects.max_byte_count, *byte_range)
            for byte_range in ((0, metadata_end), (start, end))
        )
