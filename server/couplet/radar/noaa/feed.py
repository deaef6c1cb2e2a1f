import logging
from collections.abc import Iterator
from datetime import datetime
from itertools import chain

import httpx

from couplet.cache.disk import DiskCache
from couplet.clock import Clock
from couplet.errors import CoupletError
from couplet.radar.noaa.archive import ARCHIVE_SCHEME, Archive
from couplet.radar.noaa.chunk_listing import ChunkListing
from couplet.radar.noaa.chunks import ChunkReader
from couplet.radar.noaa.downloads import CachedBucket
from couplet.radar.noaa.pieces import decode_sweep
from couplet.radar.noaa.polling import Poll
from couplet.radar.provider import MAX_FUTURE_OFFSET, CutEntry, PollResult, RadarProvider, VolumeEntry
from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.settings import get_radar_settings
from couplet.radar.sweep import Sweep
from couplet.upstream.http import MEBIBYTE
from couplet.upstream.s3 import S3Bucket

logger = logging.getLogger(__name__)

MAX_CHUNK_BYTE_COUNT = 8 * MEBIBYTE
MAX_VOLUME_BYTE_COUNT = 64 * MEBIBYTE


def open_archive_feed(http: httpx.Client, site: RadarSite, downloads: DiskCache) -> Archive:
    bucket = S3Bucket(http, get_radar_settings().archive_url)
    return Archive(CachedBucket(bucket, downloads, MAX_VOLUME_BYTE_COUNT), site.id)


class NoaaFeed:
    def __init__(self, http: httpx.Client, clock: Clock, site: RadarSite, downloads: DiskCache) -> None:
        chunk_bucket = S3Bucket(http, get_radar_settings().chunks_url)
        self.get_time = clock
        self.max_time = clock() + MAX_FUTURE_OFFSET
        listing = ChunkListing(chunk_bucket, site.id, self.max_time)
        self.chunks = ChunkReader(CachedBucket(chunk_bucket, downloads, MAX_CHUNK_BYTE_COUNT), listing)
        self.archive = open_archive_feed(http, site, downloads)

    def poll_cuts(self, cursor: str) -> PollResult:
        return Poll(self.chunks, self.archive, cursor, self.get_time()).run()

    def seek_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        return self.chunks.seek_cuts(product_code, tilt_deg)

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        """The archive lags, so the volumes after its newest one come from the chunks."""
        archived = self.archive.list_volumes(start_time, self.max_time)
        try:
            newest = next(archived, None)
        except CoupletError:
            yield from self.chunks.list_volumes(start_time, end_time)
            raise
        if newest is None or newest.start_time < end_time:
            try:
                yield from self.chunks.list_volumes(newest.start_time if newest else start_time, end_time)
            except CoupletError as error:
                logger.warning("The chunks of %s failed: %s", self.archive.site_id, error)
        if newest is not None:
            yield from (volume for volume in chain([newest], archived) if volume.start_time < end_time)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        return self._select_source(volume.locator).list_cuts(volume)

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        return decode_sweep(
            self._select_source(cut.locator).load_cut_content(cut), cut.start_time, product_code
        )

    def _select_source(self, locator: str) -> Archive | ChunkReader:
        return self.archive if locator.startswith(ARCHIVE_SCHEME) else self.chunks


def create_noaa_provider(http: httpx.Client, clock: Clock) -> RadarProvider:
    return RadarProvider("noaa", "NOAA", lambda site, downloads: NoaaFeed(http, clock, site, downloads))
