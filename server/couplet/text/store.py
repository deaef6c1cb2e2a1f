"""Shares upstream answers between requests and processes, so upstream load is independent of users."""

import gzip
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import TypeVar

from isal import igzip
from pydantic import BaseModel

from couplet.cache.shared import load_shared_bytes
from couplet.context import Context
from couplet.layers.features.segments import HOUR, floor_time, list_times
from couplet.rate_limits import check_rate_limit
from couplet.text.provider import Batch, Item
from couplet.text.schemas import Outlook, OutlookKey, StormReportFeature, TextProduct, TextType

Argument = TypeVar("Argument")

DAY = timedelta(days=1)
OPEN_LIFETIME = timedelta(minutes=1)
CLOSED_LIFETIME = HOUR
BULLETIN_LATENCY = timedelta(minutes=30)
# Most reports reach an office within hours of their event.
REPORT_LATENCY = timedelta(hours=8)
REPORT_BATCH_DURATION = timedelta(hours=6)
# Users choose the archive's dates, so all of them share a limit. Live data is never this old.
ARCHIVE_MIN_AGE = 2 * DAY
ARCHIVE_FETCH_LIMIT = "120/minute"


def load_compressed(
    context: Context, name: str, lifetime: timedelta, create: Callable[[], BaseModel]
) -> bytes:
    """Return the model as gzip-compressed JSON. `create` runs once in each period of `lifetime`."""
    key = f"couplet:text:{name}:{lifetime}:{floor_time(context.get_time(), lifetime)}"

    def create_content() -> bytes:
        content: bytes = igzip.compress(create().model_dump_json().encode(), compresslevel=3)
        return content

    return load_shared_bytes(context.redis, key, lifetime, create_content)


def merge_batches(load: Callable[[Argument], Batch[Item]], arguments: Iterable[Argument]) -> Batch[Item]:
    with ThreadPoolExecutor() as executor:
        batches = list(executor.map(load, arguments))
    items = [item for batch in batches for item in batch.items]
    return Batch(items=items, is_complete=all(batch.is_complete for batch in batches))


def list_days(start: datetime, end: datetime) -> list[date]:
    return [midnight.date() for midnight in list_times(floor_time(start, DAY), end, DAY)]


def get_midnight(day: date) -> datetime:
    return datetime.combine(day, time(), UTC)


@dataclass(frozen=True)
class TextStore:
    context: Context

    def load_bulletins(
        self, text_type: TextType, office_id: str | None, days: list[date]
    ) -> Batch[TextProduct]:
        def load_day(day: date) -> Batch[TextProduct]:
            return self._load(
                Batch[TextProduct],
                f"bulletins:{text_type}:{office_id}:{day}",
                get_midnight(day) + DAY + BULLETIN_LATENCY,
                lambda: self.context.sources.text.provider.fetch_bulletins(text_type, office_id, day),
            )

        return merge_batches(load_day, days)

    def load_storm_reports(self, start: datetime, end: datetime) -> Batch[StormReportFeature]:
        """The result also has reports from before `start` and after `end`."""

        def load_period(period_start: datetime) -> Batch[StormReportFeature]:
            period_end = period_start + REPORT_BATCH_DURATION
            return self._load(
                Batch[StormReportFeature],
                f"reports:{period_start}",
                period_end + REPORT_LATENCY,
                lambda: self.context.sources.text.provider.fetch_storm_reports(period_start, period_end),
            )

        first_start = floor_time(start, REPORT_BATCH_DURATION)
        return merge_batches(load_period, list_times(first_start, end, REPORT_BATCH_DURATION))

    def load_newest_outlooks(self, key: OutlookKey) -> Batch[Outlook]:
        return self._load(
            Batch[Outlook],
            f"outlook:{key.type}:{key.day}",
            self.context.get_time() + DAY,
            lambda: self.context.sources.text.provider.fetch_newest_outlooks(key),
        )

    def load_archived_outlooks(self, key: OutlookKey, valid_dates: list[date]) -> Batch[Outlook]:
        def load_date(valid_date: date) -> Batch[Outlook]:
            return self._load(
                Batch[Outlook],
                f"outlook:{key.type}:{key.day}:{valid_date}",
                get_midnight(valid_date) + DAY + 2 * HOUR,
                lambda: self.context.sources.text.provider.fetch_archived_outlooks(key, valid_date),
            )

        return merge_batches(load_date, valid_dates)

    def _load(
        self, model: type[Batch[Item]], name: str, last_change: datetime, fetch: Callable[[], Batch[Item]]
    ) -> Batch[Item]:
        age = self.context.get_time() - last_change

        def fetch_within_limit() -> Batch[Item]:
            if age > ARCHIVE_MIN_AGE:
                check_rate_limit(self.context, "text archive", "all users", ARCHIVE_FETCH_LIMIT)
            return fetch()

        lifetime = CLOSED_LIFETIME if age > timedelta(0) else OPEN_LIFETIME
        content = load_compressed(self.context, name, lifetime, fetch_within_limit)
        return model.model_validate_json(gzip.decompress(content))
