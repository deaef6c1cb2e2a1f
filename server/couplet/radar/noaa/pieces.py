"""Locates cuts in the pieces of a volume, so that a sweep is later decoded from only its own pieces.

A piece is a real-time chunk or one compressed record of an archived volume.
"""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise

from couplet.errors import DecodeError
from couplet.radar.level2.container import BATCH_RECORD_COUNT, RECORD_SIZE, VOLUME_HEADER_SIZE
from couplet.radar.level2.cuts import END_OF_VOLUME_STATUS, START_OF_CUT_STATUSES, SplitCutFilter, build_sweep
from couplet.radar.level2.reader import Level2Reader
from couplet.radar.provider import CutEntry
from couplet.radar.schemas import ProductCode
from couplet.radar.sweep import Sweep
from couplet.upstream.compression import BZIP2_MAGIC

logger = logging.getLogger(__name__)

# Above this count, pieces are decompressed in parallel batches, and cuts are located only to a batch.
MAX_SERIAL_PIECE_COUNT = 24


@dataclass(frozen=True)
class LocatedCut:
    start_time: datetime
    tilt_deg: float
    product_codes: tuple[ProductCode, ...]
    # Indices of the pieces that hold the cut. The first ones may hold only the previous cut.
    piece_range: range
    is_doppler_half: bool
    ends_volume: bool

    def to_entry(self, locator: str) -> CutEntry:
        return CutEntry(
            start_time=self.start_time,
            tilt_deg=self.tilt_deg,
            product_codes=self.product_codes,
            locator=locator,
        )


def find_record_offsets(content: bytes) -> list[int]:
    """Return the offset of each bzip2 record of a volume. Files from before June 2016 have none."""
    offsets = []
    offset = VOLUME_HEADER_SIZE
    while content.startswith(BZIP2_MAGIC, offset + RECORD_SIZE.size):
        offsets.append(offset)
        offset += RECORD_SIZE.size + abs(RECORD_SIZE.unpack_from(content, offset)[0])
    return offsets


def is_interior_piece(piece: bytes) -> bool:
    """Return True when `piece` is intact and neither starts nor ends a cut."""
    reader = Level2Reader(piece)
    try:
        if reader.read_cut() is not None:
            return False
        cut = reader.finish()
    except DecodeError:
        return False
    return cut is not None and cut.radials[0].status not in START_OF_CUT_STATUSES


def locate_cuts(metadata: bytes, pieces: Sequence[bytes]) -> Iterator[LocatedCut]:
    """Yield the complete cuts. Reading continues after a corrupt piece."""
    reader, split_cut_filter, first_index = Level2Reader(metadata), SplitCutFilter(), 0
    batch_size = BATCH_RECORD_COUNT if len(pieces) > MAX_SERIAL_PIECE_COUNT else 1
    for index in range(0, len(pieces), batch_size):
        end_index = min(index + batch_size, len(pieces))
        try:
            reader.feed(b"".join(pieces[index:end_index]))
            while cut := reader.read_cut():
                if cut.is_complete and (product_codes := split_cut_filter.select_products(cut)):
                    is_doppler_half = product_codes != cut.product_codes
                    piece_range = range(first_index, end_index)
                    yield LocatedCut(
                        cut.start_time,
                        cut.tilt_deg,
                        tuple(product_codes),
                        piece_range,
                        is_doppler_half,
                        cut.radials[-1].status == END_OF_VOLUME_STATUS,
                    )
                first_index = index
        except DecodeError as error:
            logger.warning("Skipped a piece of a volume: %s", error)
            reader, first_index = Level2Reader(metadata), end_index


def locate_file_cuts(content: bytes, start_offset: int = 0) -> Iterator[tuple[LocatedCut, int, range]]:
    """Yield each complete cut from `start_offset` on, with the metadata's length and its own byte range."""
    # The first record is metadata. A file without records is a single piece.
    record_offsets = find_record_offsets(content)[1:] or [0]
    offsets = [*(offset for offset in record_offsets if offset >= start_offset), len(content)]
    pieces = [content[start:end] for start, end in pairwise(offsets)]
    for cut in locate_cuts(content[: record_offsets[0]], pieces):
        yield cut, record_offsets[0], range(offsets[cut.piece_range.start], offsets[cut.piece_range.stop])


def decode_sweep(content: bytes, start_time: datetime, product_code: ProductCode) -> Sweep:
    reader = Level2Reader(content)
    while cut := reader.read_cut():
        if cut.is_complete and cut.start_time == start_time and product_code in cut.product_codes:
            return build_sweep(cut, product_code)
    raise DecodeError(f"the volume has no complete {product_code} sweep with start_time {start_time}")
