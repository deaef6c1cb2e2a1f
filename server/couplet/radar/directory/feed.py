"""Follows the newest file of a polling directory while it grows."""

import logging
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime

import httpx
from pydantic import BaseModel

from couplet.cache.disk import DiskCache
from couplet.clock import Clock
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.directory.client import DirectoryClient, Listing, VolumeFile
from couplet.radar.noaa.chunk_listing import NO_TIME
from couplet.radar.noaa.pieces import decode_sweep, find_record_offsets, locate_file_cuts
from couplet.radar.noaa.seeking import seek_located_cuts
from couplet.radar.provider import (
    MAX_DATA_AGE,
    MAX_FUTURE_OFFSET,
    CutEntry,
    PollResult,
    RadarProvider,
    VolumeEntry,
)
from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sweep import Sweep

logger = logging.getLogger(__name__)

# After a longer pause, polling restarts at the newest file.
MAX_UNREAD_FILE_COUNT = 3


class FilePosition(BaseModel):
    file: VolumeFile
    # At or before the last cut that is not a Doppler half, which determines the products of the next.
    resume_offset: int = 0
    newest_cut_time: datetime = NO_TIME
    has_ended: bool = False


class Cursor(BaseModel):
    list_time: datetime = NO_TIME
    position: FilePosition | None = None


@dataclass(frozen=True)
class DirectoryFeed:
    """A volume's locator is its file name; a cut's is `NAME METADATA_END START END`."""

    client: DirectoryClient

    def poll_cuts(self, cursor: str) -> PollResult:
        state = Cursor.model_validate_json(cursor) if cursor else Cursor()
        listing = self.client.load_listing()
        if listing.request_time == state.list_time:
            return PollResult([], cursor)
        state.list_time = listing.request_time
        files, restart_time = self._select_unread_files(listing, state.position), None
        if files and (state.position is None or len(files) > MAX_UNREAD_FILE_COUNT):
            files, restart_time = files[-1:], files[-1].time
        cuts = []
        for file in files:
            if state.position is None or state.position.file.name != file.name:
                state.position = FilePosition(file=file)
            elif state.position.has_ended or (file.byte_count is not None and file == state.position.file):
                continue
            state.position.file = file
            try:
                cuts += self._read_new_cuts(state.position)
            except (DecodeError, NotFoundError) as error:
                # An invalid file fails the poll only until a newer one is listed.
                if file == files[-1]:
                    raise
                logger.warning("Skipped %s: %s", file.name, error)
        return PollResult(cuts, state.model_dump_json(), restart_time)

    def seek_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        files = self._select_unread_files(self.client.load_listing(), None)
        if not files:
            return []
        name = files[-1].name
        content = self.client.load_volume(name, files[-1].byte_count)
        # The last record is left out, because it may be incomplete.
        offsets = [0, *find_record_offsets(content)[1:]]

        def load_records(indices: Iterable[int]) -> list[bytes]:
            return [content[offsets[index] : offsets[index + 1]] for index in indices]

        return [
            cut.to_entry(
                f"{name} {offsets[1]} {offsets[cut.piece_range.start]} {offsets[cut.piece_range.stop]}"
            )
            for cut in seek_located_cuts(len(offsets) - 1, load_records, product_code, tilt_deg)
        ]

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        for file in reversed(self.client.load_listing().files):
            if start_time <= file.time < end_time:
                yield VolumeEntry(file.time, file.name)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        file = VolumeFile(name=volume.locator, time=volume.start_time, byte_count=None)
        if cuts := self._read_new_cuts(FilePosition(file=file)):
            return cuts
        raise DecodeError(f"{file.name} has no complete Level II sweep")

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        name, *offsets = cut.locator.split()
        metadata_end, start, end = map(int, offsets)
        content = self.client.load_volume(name, min_byte_count=end)
        return decode_sweep(content[:metadata_end] + content[start:end], cut.start_time, product_code)

    def _select_unread_files(self, listing: Listing, position: FilePosition | None) -> list[VolumeFile]:
        now = listing.request_time
        start_time = position.file.time if position else now - MAX_DATA_AGE
        return [file for file in listing.files if start_time <= file.time <= now + MAX_FUTURE_OFFSET]

    def _read_new_cuts(self, position: FilePosition) -> list[CutEntry]:
        """Advances `position` past the cuts that it returns."""
        name = position.file.name
        content = self.client.load_volume(name, position.file.byte_count)
        cuts = []
        for cut, metadata_end, byte_range in locate_file_cuts(content, position.resume_offset):
            if cut.start_time <= position.newest_cut_time:
                continue
            cuts.append(cut.to_entry(f"{name} {metadata_end} {byte_range.start} {byte_range.stop}"))
            position.newest_cut_time, position.has_ended = cut.start_time, cut.ends_volume
            if not cut.is_doppler_half:
                position.resume_offset = byte_range.start
        if position.has_ended:
            self.client.mark_complete(name)
        return cuts


def create_directory_provider(
    http: httpx.Client, clock: Clock, provider_id: str, name: str, base_url: str
) -> RadarProvider:
    def open_feed(site: RadarSite, downloads: DiskCache) -> DirectoryFeed:
        return DirectoryFeed(
            DirectoryClient(http, clock, downloads, provider_id, base_url.rstrip("/"), site.id)
        )

    return RadarProvider(provider_id, name, open_feed)
