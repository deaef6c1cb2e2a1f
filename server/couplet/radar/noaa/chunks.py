"""Follows one volume through the chunk bucket."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile

from pydantic import BaseModel

from couplet.radar.noaa.chunk_listing import ChunkListing, ChunkVolume, add_volume_numbers
from couplet.radar.noaa.downloads import CachedBucket
from couplet.radar.noaa.pieces import is_interior_piece, locate_cuts
from couplet.radar.noaa.seeking import seek_located_cuts
from couplet.radar.provider import CutEntry, VolumeEntry
from couplet.radar.schemas import ProductCode

CHUNKS_SCHEME = "chunks"


class ChunkPosition(BaseModel):
    volume: ChunkVolume
    # The S chunk, which has the scan pattern.
    metadata_key: str = ""
    # Decoding resumes with the chunk after this one, at or before the last cut that is not a Doppler
    # half, because that cut determines the products of the next.
    resume_after_key: str = ""
    last_key: str = ""
    # Chunks from the middle of a cut. Locating a cut does not need them, so each is decompressed once.
    interior_keys: frozenset[str] = frozenset()

    def has_ended(self) -> bool:
        return self.last_key.endswith("E")


@dataclass(frozen=True)
class ChunkReader:
    """A volume's locator is `chunks NUMBER TIME`; a cut's is `chunks KEY...`."""

    objects: CachedBucket
    listing: ChunkListing

    def list_volumes(self, after_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        """Yield the volumes that began between the two times, newest first."""
        volume = self.listing.find_newest_volume()
        while volume is not None and (time := volume.start_time) > after_time:
            if time < end_time:
                yield VolumeEntry(time, f"{CHUNKS_SCHEME} {volume.number} {time.isoformat()}")
            previous = self.listing.find_volume(add_volume_numbers(volume.number, -1))
            volume = previous if previous.start_time < time else None

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        number = int(volume.locator.split()[1])
        return self.read_new_cuts(ChunkPosition(volume=ChunkVolume(number, volume.start_time)))[0]

    def read_new_cuts(self, position: ChunkPosition) -> tuple[list[CutEntry], ChunkPosition]:
        """Return the cuts that the chunks after `position` complete, and the position after them."""
        keys = self.listing.list_keys(position.volume, position.resume_after_key)
        new_keys = [key for key in keys if key > position.last_key]
        if not new_keys:
            return [], position
        position = position.model_copy(update={"last_key": keys[-1]})
        if keys[0].endswith("S"):
            position.metadata_key = position.resume_after_key = keys.pop(0)
        interior_count = len(list(takewhile(is_interior_piece, self.objects.load_objects(new_keys))))
        position.interior_keys = position.interior_keys.intersection(keys).union(new_keys[:interior_count])
        if interior_count == len(new_keys):
            return [], position
        return self._locate_new_cuts(position, keys, new_keys[0]), position

    def seek_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        volume = self.listing.find_newest_volume()
        keys = self.listing.list_keys(volume) if volume else []

        def load_chunks(indices: Iterable[int]) -> list[bytes]:
            return self.objects.load_objects([keys[index] for index in indices])

        return [
            cut.to_entry(" ".join([CHUNKS_SCHEME, keys[0], *(keys[index] for index in cut.piece_range)]))
            for cut in seek_located_cuts(len(keys), load_chunks, product_code, tilt_deg)
        ]

    def load_cut_content(self, cut: CutEntry) -> bytes:
        return b"".join(self.objects.load_objects(cut.locator.split()[1:]))

    def _locate_new_cuts(
        self, position: ChunkPosition, keys: list[str], first_new_key: str
    ) -> list[CutEntry]:
        """Advances `position` past the cuts that it returns."""
        metadata = self.objects.load_object(position.metadata_key) if position.metadata_key else b""
        pieces = [b"" if key in position.interior_keys else self.objects.load_object(key) for key in keys]
        cuts = []
        for cut in locate_cuts(metadata, pieces):
            start, stop = cut.piece_range.start, cut.piece_range.stop
            if keys[stop - 1] < first_new_key:
                continue
            cuts.append(cut.to_entry(" ".join([CHUNKS_SCHEME, position.metadata_key, *keys[start:stop]])))
            if start > 0 and not cut.is_doppler_half:
                position.resume_after_key = keys[start - 1]
        return cuts
