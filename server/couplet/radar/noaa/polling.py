"""Follows the chunk bucket, and reads the archive bucket when chunks are absent, stalled or failing."""

import logging
from datetime import datetime, timedelta
from itertools import islice

from pydantic import BaseModel

from couplet.errors import CoupletError, DecodeError
from couplet.radar.noaa.archive import Archive
from couplet.radar.noaa.chunk_listing import NO_TIME, add_volume_numbers
from couplet.radar.noaa.chunks import ChunkPosition, ChunkReader
from couplet.radar.provider import MAX_DATA_AGE, CutEntry, PollResult

logger = logging.getLogger(__name__)

# Chunks normally arrive at most 12 s apart.
STALL_DURATION = timedelta(seconds=30)
SEARCH_INTERVAL = timedelta(seconds=20)
MAX_VOLUME_DURATION = timedelta(minutes=12)
# From the start of the newest archived volume to the upload of the next.
MAX_ARCHIVE_LAG = timedelta(minutes=25)
MAX_ARCHIVE_ATTEMPT_COUNT = 3


class Cursor(BaseModel):
    position: ChunkPosition | None = None
    chunk_arrival_time: datetime = NO_TIME
    search_time: datetime = NO_TIME
    # Start of the newest volume that was read to its end, from either bucket.
    finished_volume_time: datetime = NO_TIME

    def get_followed_time(self) -> datetime:
        return self.position.volume.start_time if self.position else NO_TIME


class Poll:
    """One poll of one site. The cuts read before a chunk failure are kept."""

    def __init__(self, chunks: ChunkReader, archive: Archive, cursor: str, now: datetime) -> None:
        self.chunks, self.archive, self.now = chunks, archive, now
        self.cursor = Cursor.model_validate_json(cursor) if cursor else Cursor()
        self.cuts: list[CutEntry] = []
        self.restart_time: datetime | None = None

    def run(self) -> PollResult:
        chunk_error = None
        try:
            self._follow_chunks()
            if self._is_search_due():
                self._seek_newest_chunks()
        except CoupletError as error:
            logger.warning("The chunks of %s failed: %s", self.archive.site_id, error)
            chunk_error = error
        if self._is_search_due():
            self.cursor.search_time = self.now
            self._read_archive()
            # A silent archive does not prove that the radar is down while the chunks are failing.
            if (
                chunk_error
                and not self.cuts
                and self.now - self.cursor.finished_volume_time > MAX_ARCHIVE_LAG
            ):
                raise chunk_error
        return PollResult(self.cuts, self.cursor.model_dump_json(), self.restart_time)

    def _is_stalled(self) -> bool:
        return self.now - self.cursor.chunk_arrival_time > STALL_DURATION

    def _is_search_due(self) -> bool:
        return self._is_stalled() and self.now - self.cursor.search_time >= SEARCH_INTERVAL

    def _follow_chunks(self) -> None:
        position = self.cursor.position
        if position is None:
            return
        if not position.has_ended():
            position = self._read_chunks(position)
        # A volume that the radar abandons has no E chunk.
        if position.has_ended() or self._is_stalled():
            following = self.chunks.listing.find_volume(add_volume_numbers(position.volume.number, 1))
            if following.start_time > position.volume.start_time:
                self._read_chunks(ChunkPosition(volume=following))

    def _seek_newest_chunks(self) -> None:
        volume = self.chunks.listing.find_newest_volume()
        read_time = max(self.cursor.get_followed_time(), self.cursor.finished_volume_time)
        if volume is not None and volume.start_time > max(read_time, self.now - MAX_DATA_AGE):
            self._read_chunks(ChunkPosition(volume=volume))
            self.restart_time = volume.start_time

    def _read_chunks(self, previous: ChunkPosition) -> ChunkPosition:
        cuts, position = self.chunks.read_new_cuts(previous)
        self.cuts += cuts
        self.cursor.position = position
        volume_time = position.volume.start_time
        if position.last_key != previous.last_key and self.now - volume_time < MAX_VOLUME_DURATION:
            self.cursor.chunk_arrival_time = self.now
        if position.has_ended():
            self.cursor.finished_volume_time = max(self.cursor.finished_volume_time, volume_time)
        return position

    def _read_archive(self) -> None:
        """Read the newest unread volume that can be decoded."""
        unread_time = max(
            self.cursor.finished_volume_time + timedelta(seconds=1), self.cursor.get_followed_time()
        )
        oldest_time = self.now - MAX_DATA_AGE
        listing = self.archive.list_volumes(max(unread_time, oldest_time), self.chunks.listing.max_time)
        volumes = list(islice(listing, MAX_ARCHIVE_ATTEMPT_COUNT))
        errors = []
        for volume in volumes:
            try:
                self.cuts += self.archive.list_cuts(volume)
            except DecodeError as error:
                errors.append(error)
                continue
            self.cursor.finished_volume_time = volume.start_time
            if len(volumes) > 1 or unread_time < oldest_time:
                self.restart_time = volume.start_time
            return
        if errors:
            raise errors[0]
