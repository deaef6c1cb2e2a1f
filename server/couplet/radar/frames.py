"""Encoded frames: the Scan in Redis and its data on disk."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from couplet.cache.disk import DiskCache
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.radar.encoding import encode_sweep
from couplet.radar.index import HISTORY_WINDOW
from couplet.radar.provider import CutEntry, RadarFeed, RadarProvider
from couplet.radar.schemas import ProductCode, Scan
from couplet.radar.settings import get_radar_settings
from couplet.upstream.http import MEBIBYTE

DATA_PATH_PREFIX = "/scan/data/"
DIGEST_LENGTH = 16
# Outlasts the Scan that refers to the file.
FRAME_FILE_LIFETIME = HISTORY_WINDOW + timedelta(hours=1)


def get_frame_cache(context: Context) -> DiskCache:
    max_byte_count = get_radar_settings().frame_cache_mib * MEBIBYTE
    return DiskCache(context.settings.cache_directory / "radar-frames", max_byte_count, FRAME_FILE_LIFETIME)


@dataclass(frozen=True)
class FrameStore:
    context: Context
    site_id: str
    provider: RadarProvider
    feed: RadarFeed

    def read_scans(self, cuts: list[CutEntry], product_code: ProductCode) -> list[Scan]:
        """Return the frames of `cuts` that are already encoded."""
        stored = self.context.redis.mget([f"couplet:{self._get_name(cut, product_code)}" for cut in cuts])
        scans = [Scan.model_validate_json(text) for text in stored if text is not None]
        cache = get_frame_cache(self.context)
        return [scan for scan in scans if cache.contains(scan.data_path)]

    def load_scan(self, cut: CutEntry, product_code: ProductCode) -> Scan:
        return load_once(
            self.context.redis,
            self._get_name(cut, product_code),
            lambda: next(iter(self.read_scans([cut], product_code)), None),
            lambda: self._encode_frame(cut, product_code),
        )

    def _encode_frame(self, cut: CutEntry, product_code: ProductCode) -> Scan:
        encoded = encode_sweep(self.feed.load_sweep(cut, product_code))
        # The digest makes the path change with the bytes, whatever the provider or encoder does.
        digest = hashlib.sha256(encoded.data).hexdigest()[:DIGEST_LENGTH]
        scan = encoded.build_scan(
            site_id=self.site_id,
            provider_id=self.provider.id,
            provider_name=self.provider.name,
            data_path=f"{DATA_PATH_PREFIX}{self.site_id}-{product_code}-{cut.start_time:%Y%m%dT%H%M%S}-{digest}",
        )
        get_frame_cache(self.context).write(scan.data_path, encoded.data)
        key = f"couplet:{self._get_name(cut, product_code)}"
        self.context.redis.set(key, scan.model_dump_json(), ex=HISTORY_WINDOW)
        return scan

    def _get_name(self, cut: CutEntry, product_code: ProductCode) -> str:
        return f"radar:{self.site_id}:scan:{self.provider.id}:{product_code}:{cut.start_time.isoformat()}"
