"""The sites that deliver no data, found without polling any site."""

import logging
from collections.abc import Iterator
from datetime import timedelta

from pydantic import TypeAdapter

from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import CoupletError
from couplet.radar.index import PollState, get_poll_state_key
from couplet.radar.national.eccc import FeedNotLicensedError
from couplet.radar.schemas import RadarSite, SiteOutage
from couplet.radar.sites import is_operating, load_sites
from couplet.radar.store import get_download_cache

logger = logging.getLogger(__name__)

OUTAGES_KEY = "couplet:radar:outages"
OUTAGES_LIFETIME = timedelta(minutes=1)
MAX_US_DATA_GAP = timedelta(minutes=15)
# A national volume is published up to 8 minutes after it ends.
MAX_NATIONAL_DATA_GAP = timedelta(minutes=30)
OUTAGE_LIST = TypeAdapter(list[SiteOutage])


def find_us_outages(context: Context, sites: list[RadarSite]) -> Iterator[SiteOutage]:
    try:
        times = context.sources.radar.fetch_last_data_times()
    except CoupletError as error:
        logger.warning("The radar station status failed: %s", error)
        return
    now = context.get_time()
    # Measured from the report's newest time, so that a stale report does not list every site.
    report_time = min(now, max(times.values(), default=now))
    for site in sites:
        if site.id in times and report_time - times[site.id] > MAX_US_DATA_GAP:
            yield SiteOutage(site_id=site.id, reason="no_recent_data", last_data_time=times[site.id])


def find_national_outage(context: Context, site: RadarSite) -> SiteOutage | None:
    """National services publish no status, so a gap is known only while the site is watched."""
    feed_id = site.provider_ids[0]
    try:
        context.sources.radar.providers[feed_id].open_feed(site, get_download_cache(context))
    except FeedNotLicensedError:
        return SiteOutage(site_id=site.id, reason="feed_not_licensed", last_data_time=None)
    stored = context.redis.get(get_poll_state_key(site.id, feed_id))
    if stored is None or (state := PollState.model_validate_json(stored)).error_message is not None:
        return None
    newest_time = state.get_newest_time()
    if newest_time is not None and context.get_time() - newest_time <= MAX_NATIONAL_DATA_GAP:
        return None
    return SiteOutage(site_id=site.id, reason="no_recent_data", last_data_time=newest_time)


def load_outages(context: Context) -> list[SiteOutage]:
    def read_outages() -> list[SiteOutage] | None:
        stored = context.redis.get(OUTAGES_KEY)
        return None if stored is None else OUTAGE_LIST.validate_json(stored)

    def find_outages() -> list[SiteOutage]:
        sites = [
            site for site in load_sites(context.database) if is_operating(site, context.get_time().date())
        ]
        national_outages = (find_national_outage(context, site) for site in sites if site.country != "US")
        outages = [*find_us_outages(context, sites), *filter(None, national_outages)]
        context.redis.set(OUTAGES_KEY, OUTAGE_LIST.dump_json(outages), ex=OUTAGES_LIFETIME)
        return outages

    return load_once(context.redis, OUTAGES_KEY, read_outages, find_outages)
