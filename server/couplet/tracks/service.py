from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import datetime, timedelta

from pydantic import TypeAdapter

from couplet.context import Context
from couplet.errors import DecodeError
from couplet.layers.errors import OutOfCoverageError
from couplet.radar.archive.index import PUBLICATION_DELAY
from couplet.radar.archive.limits import check_depth, check_site_dates, check_window
from couplet.radar.schemas import RadarSite
from couplet.tracks.cache import load_cached
from couplet.tracks.iem import IemTrackArchive
from couplet.tracks.provider import VolumeListing
from couplet.tracks.schemas import TrackPage, TrackVolume

TRACKED_NETWORKS = ("WSR-88D", "TDWR")
# The longest loop has 50 frames, which are 10 minutes apart in clear air.
MAX_HISTORY = timedelta(hours=9)
DEFAULT_HISTORY = timedelta(hours=1)
LISTING_TTL = timedelta(seconds=20)
OLDER_PAGE_TTL = timedelta(hours=1)
# Bounds the downloads of one request, which must end within the app's timeout.
PAGE_SIZE = 12
DOWNLOAD_THREAD_COUNT = 6
LISTINGS = TypeAdapter(list[VolumeListing])


def get_listings(context: Context, site: RadarSite) -> list[VolumeListing]:
    def load() -> bytes:
        now = context.get_time()
        return LISTINGS.dump_json(context.sources.tracks.provider.list_volumes(site, now - MAX_HISTORY, now))

    return LISTINGS.validate_json(load_cached(context, f"{site.id}:listing", LISTING_TTL, load))


def get_archive_listings(context: Context, site: RadarSite, end_time: datetime) -> list[VolumeListing]:
    provider, now = context.sources.tracks.provider, context.get_time()

    def load() -> bytes:
        # The same range for each page of a window.
        listings = provider.list_volumes(site, end_time - MAX_HISTORY, min(end_time, now))
        return LISTINGS.dump_json(listings)

    listings = LISTINGS.validate_json(
        load_cached(context, f"{site.id}:listing:{end_time.isoformat()}", LISTING_TTL, load)
    )
    if now - end_time < PUBLICATION_DELAY:
        return listings
    return [replace(listing, is_final=True) for listing in listings]


def get_volume(context: Context, site: RadarSite, listing: VolumeListing) -> TrackVolume | DecodeError:
    def load() -> bytes:
        return context.sources.tracks.provider.fetch_volume(site, listing).model_dump_json().encode()

    name = f"{site.id}:{listing.time.isoformat()}:{len(listing.keys)}"
    try:
        return TrackVolume.model_validate_json(load_cached(context, name, MAX_HISTORY, load))
    except DecodeError as error:
        return error


def create_page(
    context: Context, site: RadarSite, listings: list[VolumeListing], since: datetime
) -> TrackPage:
    """Return the oldest volumes after `since` and the newest one. An unreadable volume is left out."""
    pending = [listing for listing in listings if listing.time > since]
    has_more = len(pending) > PAGE_SIZE + 1
    page = pending[:PAGE_SIZE] if has_more else pending
    selected = [*page, pending[-1]] if has_more else page
    with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as pool:
        results = list(pool.map(lambda listing: get_volume(context, site, listing), selected))
    volumes = [result for result in results if isinstance(result, TrackVolume)]
    if not volumes and results and isinstance(results[-1], DecodeError):
        raise results[-1]
    return TrackPage(
        provider=context.sources.tracks.provider.name,
        volumes=volumes,
        next_since=max((listing.time for listing in page if listing.is_final), default=since),
        has_more=has_more,
    )


def get_older_page(
    context: Context, site: RadarSite, archive: IemTrackArchive, since: datetime, end_time: datetime
) -> TrackPage:
    check_depth(end_time, archive.start_time)

    def load() -> bytes:
        volumes = archive.fetch_volumes(site, since, end_time)
        page = TrackPage(provider=archive.name, volumes=volumes, next_since=end_time, has_more=False)
        return page.model_dump_json().encode()

    name = f"{site.id}:older:{since.isoformat()}:{end_time.isoformat()}"
    return TrackPage.model_validate_json(load_cached(context, name, OLDER_PAGE_TTL, load))


def get_track_page(
    context: Context, site: RadarSite, since: datetime | None, end_time: datetime | None = None
) -> TrackPage:
    """`end_time` selects the archive."""
    if site.network not in TRACKED_NETWORKS:
        raise OutOfCoverageError(f"site {site.id} of the network {site.network} publishes no storm tracks")
    sources, now = context.sources.tracks, context.get_time()
    since = since or (end_time or now) - DEFAULT_HISTORY
    if end_time is None:
        return create_page(context, site, get_listings(context, site), since)
    check_window(since, end_time, now, MAX_HISTORY)
    check_site_dates(site, since, end_time)
    if sources.older_archive and end_time < now - sources.provider.depth:
        return get_older_page(context, site, sources.older_archive, since, end_time)
    check_depth(end_time, now - sources.provider.depth)
    return create_page(context, site, get_archive_listings(context, site, end_time), since)
