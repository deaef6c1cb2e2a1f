"""Encoded frames: the Scan in Redis and its data on disk."""

import hashlib
import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta

from couplet.cache.disk import DiskCache
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.catalog import get_source_product_code
from couplet.radar.encoding import encode_sweep
from couplet.radar.frame_options import DEFAULT_OPTIONS, FrameOptions
from couplet.radar.index import HISTORY_WINDOW
from couplet.radar.provider import ArchiveProvider, CutEntry, RadarProvider, VolumeFeed
from couplet.radar.schemas import ProductCode, Scan
from couplet.radar.settings import get_radar_settings
from couplet.radar.storm_relative import subtract_storm_motion
from couplet.upstream.http import MEBIBYTE

logger = logging.getLogger(__name__)

PARALLEL_FRAME_COUNT = 4
DATA_PATH_PREFIX = "/scan/data/"
SUBSCRIBER_DATA_PATH_PREFIX = "/data-plan/scan/data/"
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
    provider: RadarProvider | ArchiveProvider
    feed: VolumeFeed
    # Set for frames that only one data plan subscriber may read. It prefixes their Redis and file keys.
    subscriber_id: str = ""

    def read_scans(
        self, cuts: list[CutEntry], product_code: ProductCode, options: FrameOptions = DEFAULT_OPTIONS
    ) -> list[Scan]:
        """Return the frames of `cuts` that are already encoded, also those from another provider."""
        keys = [f"couplet:{self._get_name(cut, product_code, options)}" for cut in cuts]
        scans = [Scan.model_validate_json(text) for text in self.context.redis.mget(keys) if text is not None]
        cache = get_frame_cache(self.context)
        provider_fields = {"provider_id": self.provider.id, "provider_name": self.provider.name}
        return [
            scan.model_copy(update=provider_fields)
            for scan in scans
            if cache.contains(self.subscriber_id + scan.data_path)
        ]

    def load_scan(
        self, cut: CutEntry, product_code: ProductCode, options: FrameOptions = DEFAULT_OPTIONS
    ) -> Scan:
        return load_once(
            self.context.redis,
            self._get_name(cut, product_code, options),
            lambda: next(iter(self.read_scans([cut], product_code, options)), None),
            lambda: self._encode_frame(cut, product_code, options),
        )

    def load_moments(self, cuts: list[CutEntry], options: FrameOptions) -> list[Scan]:
        """Return every product of `cuts`, with SRV when `options` has a storm motion."""
        frames = [
            (cut, code) for cut in sorted(cuts, key=lambda cut: cut.start_time) for code in cut.product_codes
        ]
        if options.storm_motion is not None:
            frames += [(cut, "SRV") for cut, code in frames if code == "VEL"]
        return self.load_intact_scans(frames, options)

    def load_intact_scans(
        self, frames: list[tuple[CutEntry, ProductCode]], options: FrameOptions
    ) -> list[Scan]:
        """Load in parallel, and leave out the frames whose file is missing or cannot be decoded."""

        def load_intact_scan(frame: tuple[CutEntry, ProductCode]) -> Scan | None:
            try:
                return self.load_scan(*frame, options)
            except (DecodeError, NotFoundError) as error:
                logger.warning("Left out a %s frame of %s: %s", frame[1], self.site_id, error)
                return None

        with ThreadPoolExecutor(PARALLEL_FRAME_COUNT) as executor:
            return [scan for scan in executor.map(load_intact_scan, frames) if scan is not None]

    def _encode_frame(self, cut: CutEntry, product_code: ProductCode, options: FrameOptions) -> Scan:
        sweep = self.feed.load_sweep(cut, get_source_product_code(product_code))
        if product_code == "SRV":
            assert options.storm_motion is not None, "FrameQuery.get_options requires it"
            sweep = subtract_storm_motion(sweep, options.storm_motion)
        encoded = encode_sweep(sweep, data_saver=options.is_data_saver)
        # The digest makes the path change with the bytes, whatever the provider or encoder does.
        digest = hashlib.sha256(encoded.data).hexdigest()[:DIGEST_LENGTH]
        prefix = SUBSCRIBER_DATA_PATH_PREFIX if self.subscriber_id else DATA_PATH_PREFIX
        scan = encoded.build_scan(
            site_id=self.site_id,
            provider_id=self.provider.id,
            provider_name=self.provider.name,
            data_path=f"{prefix}{self.site_id}-{product_code}-{cut.start_time:%Y%m%dT%H%M%S}-{digest}",
        )
        get_frame_cache(self.context).write(self.subscriber_id + scan.data_path, encoded.data)
        key = f"couplet:{self._get_name(cut, product_code, options)}"
        self.context.redis.set(key, scan.model_dump_json(), ex=HISTORY_WINDOW)
        return scan

    def _get_name(self, cut: CutEntry, product_code: ProductCode, options: FrameOptions) -> str:
        """The provider is not part of the name, so one sweep from two providers is one frame."""
        sweep_name = f"{product_code}:{cut.tilt_deg}:{cut.start_time.isoformat()}"
        options_json = options.restrict_to(product_code).model_dump_json()
        return f"radar:{self.subscriber_id}{self.site_id}:scan:{sweep_name}:{options_json}"
