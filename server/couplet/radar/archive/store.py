"""The archived frames of one feed of one site."""

from datetime import datetime, timedelta

from couplet.cache.disk import DiskCache
from couplet.context import Context
from couplet.radar.archive.errors import EmptyWindowError, UnreadableVolumeError
from couplet.radar.archive.index import ArchiveIndex, IndexedVolume
from couplet.radar.catalog import Catalog
from couplet.radar.frames import FrameStore
from couplet.radar.schemas import RadarSite
from couplet.radar.settings import get_radar_settings
from couplet.radar.store import DOWNLOAD_LIFETIME
from couplet.upstream.http import MEBIBYTE

# No volume and no Level III period is longer.
MAX_VOLUME_DURATION = timedelta(minutes=15)
# The time in the key of a legacy volume can be later than its first radial.
MAX_KEY_DELAY = timedelta(minutes=1)
NEARBY_INTERVAL = timedelta(minutes=30)
MAX_PATTERN_ATTEMPT_COUNT = 3


def get_archive_download_cache(context: Context) -> DiskCache:
    """Separate from the live downloads, which a long window would otherwise evict."""
    max_byte_count = get_radar_settings().archive_cache_mib * MEBIBYTE
    return DiskCache(context.settings.cache_directory / "radar-archive", max_byte_count, DOWNLOAD_LIFETIME)


class ArchiveStore:
    def __init__(self, context: Context, site: RadarSite, feed_id: str) -> None:
        provider = context.sources.radar.archives[feed_id]
        feed = provider.open_feed(site, get_archive_download_cache(context))
        self.context, self.site, self.feed_id = context, site, feed_id
        self.index = ArchiveIndex(context, site.id, feed_id, feed)
        self.frames = FrameStore(context, site.id, provider, feed)

    def load_window_volumes(self, start_time: datetime, end_time: datetime) -> list[IndexedVolume]:
        """Return the volumes that began in the window, and the one that was in progress at its start."""
        volumes = self.index.load_volumes(start_time - MAX_VOLUME_DURATION, end_time + MAX_KEY_DELAY)
        earlier_count = sum(volume.entry.start_time <= start_time for volume in volumes)
        return volumes[max(earlier_count - 1, 0) :]

    def load_indexed_catalog(self, time: datetime) -> Catalog:
        """Return the known cuts around `time`, which include those of a frame that has been served."""
        return Catalog(cut for volume in self._load_nearby_volumes(time) for cut in volume.cuts)

    def load_pattern_catalog(self, time: datetime) -> Catalog:
        """Return the cuts of the readable volume that is nearest to `time`."""
        nearest = self._load_nearby_volumes(time)[:MAX_PATTERN_ATTEMPT_COUNT]
        has_unreadable_volume = False
        for volume in (self.index.index_volume(volume.entry) for volume in nearest):
            if volume.cuts:
                return Catalog(volume.cuts)
            has_unreadable_volume |= volume.is_unreadable
        if has_unreadable_volume:
            raise UnreadableVolumeError(f"the volumes of {self.site.id} near {time} cannot be decoded")
        raise EmptyWindowError(f"site {self.site.id} has no volume within {NEARBY_INTERVAL} of {time}")

    def _load_nearby_volumes(self, time: datetime) -> list[IndexedVolume]:
        volumes = self.index.load_volumes(time - NEARBY_INTERVAL, time + NEARBY_INTERVAL)
        return sorted(volumes, key=lambda volume: abs(volume.entry.start_time - time))
