from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from couplet.cache.disk import DiskCache
from couplet.upstream.http import MEBIBYTE

CACHE_MAX_AGE = timedelta(hours=25)


@dataclass(frozen=True)
class FeatureLayer:
    id: str
    # A segment that ended up to this long before a time still describes that time.
    max_lag: timedelta
    # Length of the window when the request has no `start`.
    default_span: timedelta
    # A date, or an age when the cache is the only archive.
    history_limit: datetime | timedelta
    # Older segments are left out of a response once it has this many records.
    max_record_count: int
    cache_byte_count: int

    def get_earliest_time(self, now: datetime) -> datetime:
        return now - self.history_limit if isinstance(self.history_limit, timedelta) else self.history_limit

    def get_cache(self, cache_directory: Path) -> DiskCache:
        return DiskCache(cache_directory / self.id, self.cache_byte_count, CACHE_MAX_AGE)


OBSERVATION_LAYER = FeatureLayer(
    id="observation",
    max_lag=timedelta(minutes=60),
    default_span=timedelta(0),
    history_limit=timedelta(hours=24),
    max_record_count=12_000,
    cache_byte_count=512 * MEBIBYTE,
)
PROBABILITY_LAYER = FeatureLayer(
    id="probability",
    max_lag=timedelta(minutes=10),
    default_span=timedelta(0),
    history_limit=datetime(2020, 10, 14, tzinfo=UTC),
    max_record_count=12_000,
    cache_byte_count=128 * MEBIBYTE,
)
LIGHTNING_LAYER = FeatureLayer(
    id="lightning",
    max_lag=timedelta(minutes=10),
    default_span=timedelta(minutes=30),
    history_limit=datetime(2018, 3, 1, tzinfo=UTC),
    max_record_count=150_000,
    cache_byte_count=256 * MEBIBYTE,
)
FEATURE_LAYERS = [OBSERVATION_LAYER, PROBABILITY_LAYER, LIGHTNING_LAYER]
