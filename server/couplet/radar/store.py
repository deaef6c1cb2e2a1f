"""The frames of one feed of one site, for routes and tasks. Every method blocks and may decode."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.cache.disk import DiskCache
from couplet.context import Context
from couplet.errors import DecodeError, InvalidParameterError, NotFoundError
from couplet.radar.catalog import Catalog, get_source_product_code
from couplet.radar.frames import FrameStore
from couplet.radar.index import RECENT_CUT_COUNT, CutIndex, PollState
from couplet.radar.provider import MAX_DATA_AGE, CutEntry, RadarProvider
from couplet.radar.schemas import RadarSite, Scan
from couplet.radar.settings import get_radar_settings
from couplet.radar.watches import Selection, list_watched_selections, watch_feed, watch_selection
from couplet.upstream.http import MEBIBYTE

logger = logging.getLogger(__name__)

DOWNLOAD_LIFETIME = timedelta(hours=2)


def get_download_cache(context: Context) -> DiskCache:
    max_byte_count = get_radar_settings().download_cache_mib * MEBIBYTE
    return DiskCache(context.settings.cache_directory / "radar-downloads", max_byte_count, DOWNLOAD_LIFETIME)


@dataclass(frozen=True)
class Loop:
    store: "FeedStore"
    tilt_deg: float
    scans: list[Scan]
    is_complete: bool


class FeedStore:
    def __init__(
        self, context: Context, site: RadarSite, feed_id: str, provider: RadarProvider | None = None
    ) -> None:
        provider = provider or context.sources.radar.providers[feed_id]
        feed = provider.open_feed(site, get_download_cache(context))
        self.context, self.site, self.feed_id = context, site, feed_id
        self.index = CutIndex(context, site.id, feed_id, feed)
        self.frames = FrameStore(context, site.id, provider, feed)

    def start_watch(self) -> None:
        watch_feed(self.context, self.site.id, self.feed_id)

    def load_newest_time(self, state: PollState) -> datetime | None:
        """Return the start of the newest cut. A volume that has just begun may have none yet."""
        if (newest_time := state.get_newest_time()) is not None:
            return newest_time
        self._index_previous_volume(state)
        return next((cut.start_time for cut in self.index.read_catalog(1).cuts), None)

    def load_full_catalog(self) -> Catalog:
        """Return a catalog that holds every current product and tilt."""
        state = self.index.poll()
        self._index_previous_volume(state)
        return self._check_recent(self.index.read_catalog(RECENT_CUT_COUNT), state)

    def seek_scan(self, selection: Selection, min_time: datetime) -> Scan | None:
        """Return the newest frame of a feed that has not been polled, where that is faster than a poll."""
        cuts = self.index.seek_cuts(get_source_product_code(selection.product_code), selection.tilt_deg)
        for cut in Catalog(cuts).select_cuts(selection.product_code, selection.tilt_deg):
            if cut.start_time >= min_time and (scan := self._load_intact_scan(cut, selection)):
                self.start_watch()
                self._watch_selection(selection, cut)
                return scan
        return None

    def load_newest_scan(self, selection: Selection, since: datetime | None) -> Scan | None:
        """Return None when the newest frame is not newer than `since`."""
        state = self.index.poll()
        for cut in self._select_recent_cuts(state, selection):
            if since is not None and cut.start_time <= since:
                # While polling fails, a newer frame may exist.
                state.check_success()
                return None
            if scan := self._load_intact_scan(cut, selection):
                return scan
        raise DecodeError(f"no recent {selection.product_code} sweep of site {self.site.id} can be decoded")

    def read_loop(self, selection: Selection, count: int) -> Loop:
        """Return the frames that are ready, which always include the newest one."""
        newest = self.load_newest_scan(selection, None)
        assert newest is not None
        state = self.index.poll()
        cuts = self.index.read_catalog().select_cuts(selection.product_code, selection.tilt_deg)[:count]
        scans = self.frames.read_scans(cuts, selection.product_code, selection.options)
        is_indexed = self._is_loop_indexed(cuts, count, self.index.get_history_start(state))
        return Loop(self, newest.tilt, scans, is_indexed and len(scans) == len(cuts))

    def fill_loop(self, selection: Selection, count: int) -> None:
        """Encode the newest `count` frames, newest first, indexing one older volume at a time."""
        while True:
            state = self.index.poll()
            history_start = self.index.get_history_start(state)
            cuts = self.index.read_catalog().select_cuts(selection.product_code, selection.tilt_deg)[:count]
            if not all(self._load_intact_scan(cut, selection) for cut in cuts):
                continue
            if self._is_loop_indexed(cuts, count, history_start):
                return
            self.index.extend_history(state, history_start)

    def poll_and_encode(self, max_age: timedelta) -> None:
        """Poll the feed, then encode the newest frame of every watched product and tilt."""
        self.index.poll(max_age)
        catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        for selection in list_watched_selections(self.context, self.site.id, self.feed_id):
            if cuts := catalog.select_cuts(selection.product_code, selection.tilt_deg):
                self._load_intact_scan(cuts[0], selection)

    def _select_recent_cuts(self, state: PollState, selection: Selection) -> list[CutEntry]:
        product_code, tilt_deg = selection.product_code, selection.tilt_deg
        catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        # A volume in progress may not have reached the product or tilt yet.
        if not catalog.has_tilt(product_code, tilt_deg):
            self._index_previous_volume(state)
            catalog = self.index.read_catalog(RECENT_CUT_COUNT)
        cuts = self._check_recent(catalog, state).select_cuts(product_code, tilt_deg)
        if not cuts:
            raise InvalidParameterError("product", f"site {self.site.id} does not provide {product_code}")
        self._watch_selection(selection, cuts[0])
        return cuts

    def _watch_selection(self, selection: Selection, cut: CutEntry) -> None:
        # Storm motions are many and short-lived, so their frames are not encoded in advance.
        if selection.options.storm_motion is None:
            matched = selection.model_copy(update={"tilt_deg": cut.tilt_deg})
            watch_selection(self.context, self.site.id, self.feed_id, matched)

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

    def _load_intact_scan(self, cut: CutEntry, selection: Selection) -> Scan | None:
        """Drop a cut that cannot be decoded, which leaves the previous frame as the newest."""
        try:
            return self.frames.load_scan(cut, selection.product_code, selection.options)
        except (DecodeError, NotFoundError) as error:
            logger.warning("Dropped the cut of %s at %s: %s", self.site.id, cut.start_time, error)
            self.index.remove_cut(cut)
            return None
