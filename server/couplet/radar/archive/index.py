"""The volumes of one site and feed in PostgreSQL. A day is listed, and a volume read, on first use."""

import logging
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.archive.models import ArchiveDayRow, ArchiveVolumeRow
from couplet.radar.index import CUT_LIST
from couplet.radar.national.times import list_days
from couplet.radar.provider import CutEntry, VolumeEntry, VolumeFeed

logger = logging.getLogger(__name__)

DAY = timedelta(days=1)
# After the start of a volume, the time by which all of it is published.
PUBLICATION_DELAY = timedelta(minutes=25)
# For an entry that was made before its publication was complete.
PROVISIONAL_LIFETIME = timedelta(minutes=2)
# Upstreams fill gaps and replace damaged files later.
RECHECK_INTERVAL = timedelta(days=1)
UNUSED_DAY_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class IndexedVolume:
    entry: VolumeEntry
    cuts: list[CutEntry]
    # The volume has not been read, or must be read again.
    is_pending: bool
    is_unreadable: bool


@dataclass(frozen=True)
class ArchiveIndex:
    context: Context
    site_id: str
    feed_id: str
    feed: VolumeFeed

    def load_volumes(self, start_time: datetime, end_time: datetime) -> list[IndexedVolume]:
        """Return the volumes that began within the inclusive range and before now, oldest first."""
        end_time = min(end_time, self.context.get_time())
        days = [day.date() for day in list_days(start_time, end_time + timedelta.resolution)]
        for day in days:
            self._ensure_listing(day)
        statement = (
            select(ArchiveVolumeRow)
            .filter_by(site_id=self.site_id, feed_id=self.feed_id)
            .where(ArchiveVolumeRow.day.in_(days), ArchiveVolumeRow.start_time.between(start_time, end_time))
            .order_by(ArchiveVolumeRow.start_time)
        )
        with Session(self.context.database) as session:
            return [self._convert_row(row) for row in session.scalars(statement)]

    def index_volume(self, entry: VolumeEntry) -> IndexedVolume:
        """Read the volume's cuts, unless another caller already has."""
        key = {**self._get_day_key(entry.start_time.date()), "start_time": entry.start_time}

        def read_indexed_volume() -> IndexedVolume | None:
            with Session(self.context.database) as session:
                row = session.get(ArchiveVolumeRow, key)
                volume = None if row is None else self._convert_row(row)
            return None if volume is None or volume.is_pending else volume

        def store_cuts() -> IndexedVolume:
            try:
                cuts = self.feed.list_cuts(entry)
            except (DecodeError, NotFoundError) as error:
                logger.warning("Skipped the archive volume %s: %s", entry.locator, error)
                cuts = None
            stored_cuts = None if cuts is None else CUT_LIST.dump_python(cuts, mode="json")
            statement = update(ArchiveVolumeRow).filter_by(**key)
            with self.context.database.begin() as connection:
                connection.execute(statement.values(cuts=stored_cuts, indexed_at=self.context.get_time()))
            return IndexedVolume(entry, cuts or [], is_pending=False, is_unreadable=cuts is None)

        lock_key = self._get_lock_key(entry.start_time)
        return load_once(self.context.redis, lock_key, read_indexed_volume, store_cuts)

    def _ensure_listing(self, day: date) -> None:
        start_time = datetime.combine(day, time(), UTC)

        def read_listing_time() -> datetime | None:
            with Session(self.context.database) as session:
                row = session.get(ArchiveDayRow, self._get_day_key(day))
            if row is None or self._has_expired(row.listed_at, start_time + DAY, RECHECK_INTERVAL):
                return None
            return row.listed_at

        def list_day() -> datetime:
            now = self.context.get_time()
            self._store_listing(day, list(self.feed.list_volumes(start_time, start_time + DAY)), now)
            return now

        load_once(self.context.redis, self._get_lock_key(day), read_listing_time, list_day)

    def _store_listing(self, day: date, entries: list[VolumeEntry], listed_at: datetime) -> None:
        key = self._get_day_key(day)
        is_withdrawn = ArchiveVolumeRow.locator.not_in([entry.locator for entry in entries])
        rows = [{**key, "start_time": entry.start_time, "locator": entry.locator} for entry in entries]
        with Session(self.context.database) as session, session.begin():
            session.merge(ArchiveDayRow(**key, listed_at=listed_at))
            session.flush()
            session.execute(delete(ArchiveVolumeRow).filter_by(**key).where(is_withdrawn))
            if rows:
                session.execute(insert(ArchiveVolumeRow).values(rows).on_conflict_do_nothing())

    def _convert_row(self, row: ArchiveVolumeRow) -> IndexedVolume:
        lifetime = RECHECK_INTERVAL if row.cuts is None else timedelta.max
        is_pending = row.indexed_at is None or self._has_expired(row.indexed_at, row.start_time, lifetime)
        return IndexedVolume(
            VolumeEntry(row.start_time.astimezone(UTC), row.locator),
            CUT_LIST.validate_python(row.cuts or []),
            is_pending,
            is_unreadable=not is_pending and row.cuts is None,
        )

    def _has_expired(self, stored_at: datetime, data_time: datetime, final_lifetime: timedelta) -> bool:
        is_final = stored_at - data_time >= PUBLICATION_DELAY
        return self.context.get_time() - stored_at > (final_lifetime if is_final else PROVISIONAL_LIFETIME)

    def _get_day_key(self, day: date) -> dict[str, object]:
        return {"site_id": self.site_id, "feed_id": self.feed_id, "day": day}

    def _get_lock_key(self, subject: date) -> str:
        return f"radar:{self.site_id}:{self.feed_id}:archive:{subject.isoformat()}"


def prune_archive_index(context: Context) -> None:
    """A day that is in use is listed again every RECHECK_INTERVAL, so only unused days are deleted."""
    is_unused = ArchiveDayRow.listed_at < context.get_time() - UNUSED_DAY_LIFETIME
    with context.database.begin() as connection:
        connection.execute(delete(ArchiveDayRow).where(is_unused))
