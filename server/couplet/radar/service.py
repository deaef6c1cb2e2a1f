"""The live radar of one site as one client sees it: the feeds that its tier and preference allow."""

import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

from couplet.billing.features import Tier
from couplet.context import Context
from couplet.errors import CoupletError, NotFoundError
from couplet.radar.failover import select_store
from couplet.radar.frame_options import FrameOptions
from couplet.radar.product_codes import NAMES_AND_UNITS
from couplet.radar.products import describe_products
from couplet.radar.queries import SiteQuery
from couplet.radar.routing import MAX_PROVIDER_LAG, has_level3, list_feed_ids
from couplet.radar.schemas import Product, ProductCode, ProviderId, RadarSite, Scan
from couplet.radar.sites import is_operating, load_site
from couplet.radar.sources import DERIVED_FEED_ID
from couplet.radar.store import FeedStore, Loop
from couplet.radar.watches import Selection

logger = logging.getLogger(__name__)

# A Level III bucket that does not answer must not withhold the Level II products.
DERIVED_PRODUCTS_TIMEOUT_S = 5


@dataclass(frozen=True)
class SiteRadar:
    context: Context
    site: RadarSite
    preferred_id: ProviderId | None
    tier: Tier

    def load_newest_scan(self, selection: Selection, since: datetime | None) -> Scan | None:
        """Return None when the newest frame is not newer than `since`."""
        stores = self._open_stores(selection.product_code)
        if scan := stores[0].seek_scan(selection, self.context.get_time() - MAX_PROVIDER_LAG):
            return scan if since is None or scan.scan_time > since else None
        return select_store(stores).load_newest_scan(selection, since)

    def read_loop(self, selection: Selection, count: int) -> Loop:
        stores = self._open_stores(selection.product_code)
        if scan := stores[0].seek_scan(selection, self.context.get_time() - MAX_PROVIDER_LAG):
            return Loop(stores[0].feed_id, scan.tilt, [scan], is_complete=False)
        return select_store(stores).read_loop(selection, count)

    def load_moments(
        self, product_code: ProductCode, time: datetime, tilt_deg: float | None, options: FrameOptions
    ) -> list[Scan]:
        # The frame may date from before a failover.
        for store in self._open_stores(product_code):
            if cuts := store.index.read_catalog().select_split_cut(time, tilt_deg, product_code):
                return store.frames.load_moments(cuts, options)
        raise NotFoundError(f"site {self.site.id} has no frame at that time and tilt")

    def load_profile(self, product_code: ProductCode, time: datetime, options: FrameOptions) -> list[Scan]:
        store = select_store(self._open_stores(product_code))
        # The upper tilts may be only in the previous volume.
        store.load_full_catalog()
        cuts = store.index.read_catalog().select_profile(product_code, time)
        if not cuts:
            raise NotFoundError(f"site {self.site.id} has no {product_code} frame near that time")
        return store.frames.load_intact_scans([(cut, product_code) for cut in cuts], options)

    def load_products(self) -> list[Product]:
        stores = self._open_stores("REF")
        executor = ThreadPoolExecutor(1)
        derived_products = executor.submit(self._load_derived_products)
        executor.shutdown(wait=False)
        products = describe_products(select_store(stores).load_full_catalog())
        with suppress(TimeoutError):
            products += derived_products.result(DERIVED_PRODUCTS_TIMEOUT_S)
        codes = list(NAMES_AND_UNITS)
        return sorted(products, key=lambda product: codes.index(product.code))

    def _load_derived_products(self) -> list[Product]:
        """Starts no watch, so Level III is polled only while one of its products is displayed."""
        if not has_level3(self.site):
            return []
        try:
            return describe_products(FeedStore(self.context, self.site, DERIVED_FEED_ID).load_full_catalog())
        except CoupletError as error:
            logger.warning("The Level III products of %s are unavailable: %s", self.site.id, error)
            return []

    def _open_stores(self, product_code: ProductCode) -> list[FeedStore]:
        feed_ids = list_feed_ids(self.site, product_code, self.preferred_id, self.tier)
        return [FeedStore(self.context, self.site, feed_id) for feed_id in feed_ids]


def open_radar(context: Context, query: SiteQuery, tier: Tier) -> SiteRadar:
    site = load_site(context.database, query.site)
    if not is_operating(site, context.get_time().date()):
        raise NotFoundError(f"site {site.id} is not in operation")
    return SiteRadar(context, site, query.provider, tier)
