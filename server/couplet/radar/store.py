"""The frames of one site, for routes and tasks. Every method blocks and may decode."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.cache.disk import DiskCache
from couplet.context import Context
from couplet.errors import DecodeError, InvalidParameterError, NotFoundError
from couplet.radar.catalog import Catalog
from couplet.radar.frames import FrameStore
from couplet.radar.index import RECENT_CUT_COUNT, CutIndex, PollState
from couplet.radar.provider import MAX_DATA_AGE, CutEntry
from couplet.radar.schemas import ProductCode, RadarSite, Scan
from couplet.radar.settings import get_radar_settings
from couplet.radar.sites import is_operating, load_site
from couplet.radar.watches import Selection, list_watched_selections, watch_selection, watch_site
from couplet.upstream.http import MEBIBYTE

logger = logging.getLogger(__name__)

DOWNLOAD_LIFETIME = timedelta(hours=2)


def get_download_cache(context: Context) -> DiskCache:
    max_byte_count = get_radar_settings().download_cache_mib * MEBIBYTE
    return DiskCache(context.settings.cache_directory / "radar-downloads", max_byte_count, DOWNLOAD_LIFETIME)


@dataclass(frozen=True)
class Loop:
    tilt_deg: float
    scans: list[Scan]
    is_complete: bool


class SiteStore:
    def __init__(self, context: Context, site: RadarSite) -> None:
        provider = context.sources.radar.providers[site.provider_ids[0]]
        feed = provider.open_feed(site, get_download_cache(context))
        self.context, self.site = context, site
        self.index = CutIndex(context, site.id, feed)
        self.frames = FrameStore(context, site.id, provider, feed)

    def load_full_catalog(self) -> Catalog:
        """Return a catalog that holds every current product and tilt."""
        state = self._start_watch()
        self._index_previous_volume(state)
        return self._check_recent(self.index.read_catalog(RECENT_CUT_COUNT), state)

    def load_newest_scan(
        self, product_code: ProductCode, tilt_deg: float | None, since: datetime | None
    ) -> Scan | None:
        """Return None when the newest frame is not newer than `since`."""
        state = self._start_watch()
        for cut in self._select_recent_cuts(state, product_code, tilt_deg):
            if since is not None and cut.start_time <= since:
                # While polling fails, a newer frame may exist.
                state.check_success()
                return None
            if scan := self._load_intact_scan(cut, product_code):
                return scan
        raise DecodeError(f"no recent {product_code} sweep of site {self.site.id} can be decoded")

    def read_loop(self, product_code: ProductCode, tilt_deg: float | None, count: int) -> Loop:
        """Return the frames that are ready, which always include the newest one."""
        newest = self.load_newest_scan(product_code, tilt_deg, None)
        assert newest is not None
        state = self.index.poll()
        cuts = self.index.read_catalog().select_cuts(product_code, tilt_deg)[:count]
        scans = self.frames.read_scans(cuts, product_code)
        is_indexed = self._is_loop_indexed(cuts, count, self.index.get_history_start(state))
        return Loop(newest.tilt, scans, is_indexed and len(scans) == len(cuts))

    def fill_loop(self, product_code: ProductCode, tilt_deg: float | None, count: int) -> None:
        """Encode the newest `count` frames, newest first, indexing one older volume at a time."""
        while True:
            state = self.index.poll()
            history_start = self.index.get_history_start(state)
            cuts = self.index.read_catalog().select_cuts(product_code, tilt_deg)[:count]
            if not all(self._load_intact_scan(cut, product_code) for cut in cuts):
                continue
            if self._is_loop_indexed(cuts, count, history_start):
                return
            self.index.extend_history(state, history_start)

    def load_moments(self, time: datetime, tilt_deg: float | None) -> list[Scan]:
        cuts = self.index.read_catalog().select_split_cut(time, tilt_deg)
        if not cuts:
            raise NotFoundError(f"site {self.site.id} has no frame at that time and tilt")
        cuts.sort(key=lambda cut: cut.start_time)
        return [self.frames.load_scan(cut, code) for cut in cuts for code in cut.product_codes]

    def load_profile(self, product_code: ProductCode, time: datetime) -> list[Scan]:
        cuts = self.index.read_catalog().select_profile(product_code, time)
        return [self.frames.load_scan(cut, product_code) for cut in cuts]

    def poll_and_encode(self, max_age: timedelta) -> None:
        """Poll the feed, then encode the newest frame of every watched product and tilt."""
        self.index.poll(max_age)
        catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        for selection in list_watched_selections(self.context, self.site.id):
            if cuts := catalog.select_cuts(selection.product_code, selection.tilt_deg):
                self._load_intact_scan(cuts[0], selection.product_code)

    def _start_watch(self) -> PollState:
        if not is_operating(self.site, self.context.get_time().date()):
            raise NotFoundError(f"site {self.site.id} is not in operation")
        watch_site(self.context, self.site.id)
        return self.index.poll()

    def _select_recent_cuts(
        self, state: PollState, product_code: ProductCode, tilt_deg: float | None
    ) -> list[CutEntry]:
        catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        # A volume in progress may not have reached the product or tilt yet.
        if not catalog.has_tilt(product_code, tilt_deg):
            self._index_previous_volume(state)
            catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        cuts = self._check_recent(catalog, state).select_cuts(product_code, tilt_deg)
        if not cuts:
            raise InvalidParameterError("product", f"site {self.site.id} does not provide {product_code}")
        watch_selection(
            self.context, self.site.id, Selection(product_code=product_code, tilt_deg=cuts[0].tilt_deg)
        )
        return cuts

    def _index_previous_volume(self, state: PollState) -> None:
        if state.error_message is None:
            self.index.extend_history(state, state.restart_time)

    def _check_recent(self, catalog: Catalog, state: PollState) -> Catalog:
        if not catalog.cuts or self.context.get_time() - catalog.cuts[0].start_time > MAX_DATA_AGE:
            state.check_success()
            raise NotFoundError(f"site {self.site.id} has no recent data")
        return catalog

    def _is_loop_indexed(self, cuts: list[CutEntry], count: int, history_start: datetime) -> bool:
        has_no_gap = len(cuts) == count and cuts[-1].start_time >= history_start
        return has_no_gap or self.index.is_history_exhausted(history_start)

    def _load_intact_scan(self, cut: CutEntry, product_code: ProductCode) -> Scan | None:
        """Drop a cut that cannot be decoded, which leaves the previous frame as the newest."""
        try:
            return self.frames.load_scan(cut, product_code)
        except (DecodeError, NotFoundError) as error:
            logger.warning("Dropped the cut of %s at %s: %s", self.site.id, cut.start_time, error)
            self.index.remove_cut(cut)
            return None


def open_store(context: Context, site_id: str) -> SiteStore:
    return SiteStore(context, load_site(context.database, site_id))
