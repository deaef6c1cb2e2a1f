"""The stations and their launch times, cached in Redis."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from itertools import dropwhile
from typing import cast

from pydantic import TypeAdapter

from couplet import VERSION
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.soundings.schemas import SoundingStation, SoundingTimes

FIRST_YEAR = 1947
NEWEST_SEARCH_YEAR_COUNT = 3
RECENT_LISTING_TTL = timedelta(minutes=5)
STABLE_LISTING_TTL = timedelta(days=1)
TIME_WINDOW_RADIUS = timedelta(days=7)
# A balloon is released up to an hour before its nominal time.
RELEASE_LEAD = timedelta(hours=1)

STATIONS_ADAPTER = TypeAdapter(list[SoundingStation])
TIMES_ADAPTER = TypeAdapter(list[datetime])


def get_cache_key(context: Context, name: str) -> str:
    return f"couplet:sounding:{VERSION}:{context.sources.soundings.provider.name}:{name}"


def get_cached_json(context: Context, name: str, ttl: timedelta, fetch_json: Callable[[], bytes]) -> bytes:
    key = get_cache_key(context, name)

    def load() -> bytes:
        content = fetch_json()
        context.redis.set(key, content, ex=ttl)
        return content

    return load_once(context.redis, key, lambda: cast(bytes | None, context.redis.get(key)), load)


# Every request for a newest sounding reads both listings.
@lru_cache(maxsize=1)
def parse_stations(content: bytes) -> list[SoundingStation]:
    return STATIONS_ADAPTER.validate_json(content)


@lru_cache(maxsize=128)
def parse_times(content: bytes) -> list[datetime]:
    return sorted(TIMES_ADAPTER.validate_json(content), reverse=True)


def get_stations(context: Context) -> list[SoundingStation]:
    def fetch_json() -> bytes:
        return STATIONS_ADAPTER.dump_json(context.sources.soundings.provider.fetch_stations())

    return parse_stations(get_cached_json(context, "stations", STABLE_LISTING_TTL, fetch_json))


def get_station(context: Context, station_id: str) -> SoundingStation:
    for station in get_stations(context):
        if station.id == station_id:
            return station
    raise NotFoundError(f"station {station_id} does not exist")


def get_year_times(context: Context, station_id: str, year: int) -> list[datetime]:
    """Newest first. One upstream request lists a whole year, special launches included."""
    now = context.get_time()
    if not FIRST_YEAR <= year <= now.year:
        return []

    def fetch_json() -> bytes:
        # An unknown station causes no upstream request.
        get_station(context, station_id)
        return TIMES_ADAPTER.dump_json(context.sources.soundings.provider.fetch_times(station_id, year))

    ttl = RECENT_LISTING_TTL if year == now.year else STABLE_LISTING_TTL
    return parse_times(get_cached_json(context, f"times:{station_id}:{year}", ttl, fetch_json))


def find_newest_times(context: Context, station_id: str) -> list[datetime]:
    """Return the launches of the station's last year with data, newest first."""
    latest_time = context.get_time() + RELEASE_LEAD
    last_year = (get_station(context, station_id).last_launch_date or context.get_time()).year
    for year in range(last_year, last_year - NEWEST_SEARCH_YEAR_COUNT, -1):
        times = get_year_times(context, station_id, year)
        if released_times := list(dropwhile(lambda time: time > latest_time, times)):
            return released_times
    return []


def get_times(context: Context, station_id: str, center_time: datetime | None) -> SoundingTimes:
    """List the launches around `center_time`, which defaults to the newest launch."""
    now = context.get_time()
    center_time = min(center_time or max(find_newest_times(context, station_id), default=now), now)
    center_time = max(center_time, datetime(FIRST_YEAR, 1, 1, tzinfo=UTC))
    start_time = center_time - TIME_WINDOW_RADIUS
    end_time = min(center_time + TIME_WINDOW_RADIUS, now + RELEASE_LEAD)
    times = {
        launch_time
        for year in range(start_time.year, end_time.year + 1)
        for launch_time in get_year_times(context, station_id, year)
        if start_time <= launch_time <= end_time
    }
    return SoundingTimes(
        station_id=station_id, start_time=start_time, end_time=end_time, times=sorted(times, reverse=True)
    )
