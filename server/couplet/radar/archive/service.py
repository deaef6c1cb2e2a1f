"""The archive of one site as the routes see it."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from threading import BoundedSemaphore

from couplet.billing.access import check_feature
from couplet.billing.features import Tier
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.radar.archive.errors import EmptyWindowError
from couplet.radar.archive.jobs import WindowJob
from couplet.radar.archive.limits import check_depth, check_site_dates, check_window
from couplet.radar.archive.store import ArchiveStore
from couplet.radar.archive.window import Window, WindowLoader, WindowProgress
from couplet.radar.catalog import Catalog
from couplet.radar.frame_options import FrameOptions
from couplet.radar.products import load_site_products
from couplet.radar.routing import has_level3, list_archive_feed_ids
from couplet.radar.schemas import Product, ProductCode, RadarSite, Scan
from couplet.radar.sites import load_site
from couplet.radar.sources import DERIVED_FEED_ID

# Bounds the threads of one API process that decode a window's first frame, which live requests also need.
FIRST_FRAME_SLOTS = BoundedSemaphore(2)


@dataclass(frozen=True)
class SiteArchive:
    context: Context
    site: RadarSite

    def load_window(self, window: Window) -> WindowProgress:
        """Return the frames that are ready, and keep the load of the others running."""
        *preferred, last = self._open_stores(
            window.selection.product_code, window.start_time, window.end_time
        )
        stores = (
            store for store in preferred if store.load_window_volumes(window.start_time, window.end_time)
        )
        loader = WindowLoader(next(stores, last), window)
        job, progress = WindowJob(loader), loader.read_progress()
        if not progress.scans and FIRST_FRAME_SLOTS.acquire(blocking=False):
            try:
                loader.load_volume(progress.pending_volumes[0], max_frame_count=1)
            finally:
                FIRST_FRAME_SLOTS.release()
            progress = loader.read_progress()
        if progress.pending_volumes:
            job.check_success()
            job.start()
        return progress

    def load_moments(
        self, product_code: ProductCode, time: datetime, tilt_deg: float | None, options: FrameOptions
    ) -> list[Scan]:
        for store in self._open_stores(product_code, time, time):
            if cuts := store.load_indexed_catalog(time).select_split_cut(time, tilt_deg, product_code):
                return store.frames.load_moments(cuts, options)
        raise NotFoundError(f"site {self.site.id} has no archive frame at that time and tilt")

    def load_profile(self, product_code: ProductCode, time: datetime, options: FrameOptions) -> list[Scan]:
        for store in self._open_stores(product_code, time, time):
            if cuts := store.load_indexed_catalog(time).select_profile(product_code, time):
                return store.frames.load_intact_scans([(cut, product_code) for cut in cuts], options)
        raise NotFoundError(f"site {self.site.id} has no {product_code} archive frame near that time")

    def load_products(self, time: datetime) -> list[Product]:
        *preferred, last = self._open_stores("REF", time, time)

        def load_base_catalog() -> Catalog:
            for store in preferred:
                with suppress(EmptyWindowError):
                    return store.load_pattern_catalog(time)
            return last.load_pattern_catalog(time)

        def load_derived_catalog() -> Catalog:
            if not has_level3(self.site) or time < self._get_start_time(DERIVED_FEED_ID):
                return Catalog([])
            return ArchiveStore(self.context, self.site, DERIVED_FEED_ID).load_pattern_catalog(time)

        return load_site_products(self.site.id, load_base_catalog, load_derived_catalog)

    def _open_stores(
        self, product_code: ProductCode, start_time: datetime, end_time: datetime
    ) -> list[ArchiveStore]:
        """Return the feeds that reach back to the window. Raises the specific error when none can have it."""
        check_window(start_time, end_time, self.context.get_time())
        check_site_dates(self.site, start_time, end_time)
        feed_ids = list_archive_feed_ids(self.site, product_code)
        check_depth(end_time, min(map(self._get_start_time, feed_ids)))
        return [
            ArchiveStore(self.context, self.site, feed_id)
            for feed_id in feed_ids
            if end_time >= self._get_start_time(feed_id)
        ]

    def _get_start_time(self, feed_id: str) -> datetime:
        return self.context.get_time() - self.context.sources.radar.archives[feed_id].depth


def open_archive(context: Context, site_id: str, tier: Tier) -> SiteArchive:
    check_feature("archive", tier)
    return SiteArchive(context, load_site(context.database, site_id))
