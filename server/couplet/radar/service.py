"""The live radar of one site as one client sees it: the feeds that its tier and preference allow."""

from dataclasses import dataclass
from datetime import datetime

from couplet.billing.features import Tier
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.radar.catalog import Catalog
from couplet.radar.data_plan.service import Subscription
from couplet.radar.data_plan.store import SubscriberStore
from couplet.radar.failover import select_feed
from couplet.radar.frame_options import FrameOptions
from couplet.radar.products import load_site_products
from couplet.radar.queries import SiteQuery
from couplet.radar.routing import PROVIDERS, has_level3, list_feed_ids
from couplet.radar.schemas import Product, ProductCode, ProviderId, RadarSite, Scan
from couplet.radar.sites import is_operating, load_site
from couplet.radar.sources import DERIVED_FEED_ID
from couplet.radar.store import FeedStore, Loop
from couplet.radar.watches import Selection


@dataclass(frozen=True)
class SiteRadar:
    context: Context
    site: RadarSite
    preferred_id: ProviderId | None
    tier: Tier
    subscription: Subscription | None

    def load_newest_scan(self, selection: Selection, since: datetime | None) -> Scan | None:
        """Return None when the newest frame is not newer than `since`."""
        feed = select_feed(self._open_stores(selection.product_code), selection)
        if scan := feed.sought_scan:
            return scan if since is None or scan.scan_time > since else None
        return feed.store.load_newest_scan(selection, since)

    def read_loop(self, selection: Selection, count: int) -> Loop:
        feed = select_feed(self._open_stores(selection.product_code), selection)
        if scan := feed.sought_scan:
            return Loop(feed.store, scan.tilt, [scan], is_complete=False)
        return feed.store.read_loop(selection, count)

    def load_moments(
        self, product_code: ProductCode, time: datetime, tilt_deg: float | None, options: FrameOptions
    ) -> list[Scan]:
        # The frame may date from before a failover.
        for store in self._open_stores(product_code):
            if cuts := store.index.read_catalog().select_split_cut(time, tilt_deg, product_code):
                return store.frames.load_moments(cuts, options)
        raise NotFoundError(f"site {self.site.id} has no frame at that time and tilt")

    def load_profile(self, product_code: ProductCode, time: datetime, options: FrameOptions) -> list[Scan]:
        store = select_feed(self._open_stores(product_code)).store
        # The upper tilts may be only in the previous volume.
        store.load_full_catalog()
        cuts = store.index.read_catalog().select_profile(product_code, time)
        if not cuts:
            raise NotFoundError(f"site {self.site.id} has no {product_code} frame near that time")
        return store.frames.load_intact_scans([(cut, product_code) for cut in cuts], options)

    def load_products(self) -> list[Product]:
        stores = self._open_stores("REF")
        return load_site_products(
            self.site.id, lambda: select_feed(stores).store.load_full_catalog(), self._load_derived_catalog
        )

    def _load_derived_catalog(self) -> Catalog:
        """Starts no watch, so Level III is polled only while one of its products is displayed."""
        if not has_level3(self.site):
            return Catalog([])
        return FeedStore(self.context, self.site, DERIVED_FEED_ID).load_full_catalog()

    def _open_stores(self, product_code: ProductCode) -> list[FeedStore]:
        feed_ids = list_feed_ids(self.site, product_code, self.preferred_id, self.tier)
        stores = [FeedStore(self.context, self.site, feed_id) for feed_id in feed_ids]
        # The data plan carries the same Level II data as the default provider.
        if self.subscription is not None and feed_ids[0] == PROVIDERS[0].id:
            stores.insert(0, SubscriberStore(self.context, self.site, self.subscription))
        return stores


def open_radar(
    context: Context, query: SiteQuery, tier: Tier, subscription: Subscription | None = None
) -> SiteRadar:
    site = load_site(context.database, query.site)
    if not is_operating(site, context.get_time().date()):
        raise NotFoundError(f"site {site.id} is not in operation")
    return SiteRadar(context, site, query.provider, tier, subscription)
