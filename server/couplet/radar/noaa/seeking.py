"""Finds one frame among the pieces of a long volume, by binary search on the planned cut numbers."""

from bisect import bisect_left, bisect_right
from collections.abc import Callable, Iterable
from dataclasses import replace
from functools import cache
from itertools import groupby

from couplet.errors import DecodeError
from couplet.radar.catalog import find_nearest_tilt, is_same_tilt
from couplet.radar.level2.reader import Level2Reader
from couplet.radar.noaa.pieces import LocatedCut, locate_cuts
from couplet.radar.schemas import ProductCode

# The search reads about this many pieces, so a shorter volume is read whole.
MIN_PIECE_COUNT = 24


def list_tilt_runs(elevations_deg: list[float], tilt_deg: float) -> list[list[int]]:
    """Return the runs of consecutive cut numbers at one tilt, last run first. A split cut is one run."""
    numbers = range(1, len(elevations_deg) + 1)
    runs = groupby(numbers, lambda number: is_same_tilt(elevations_deg[number - 1], tilt_deg))
    return [list(run) for is_match, run in runs if is_match][::-1]


def read_planned_elevations(metadata: bytes) -> list[float]:
    reader = Level2Reader(metadata)
    reader.read_cut()
    return list(reader.coverage_pattern.elevations_deg) if reader.coverage_pattern else []


def read_first_cut_number(piece: bytes) -> int:
    reader = Level2Reader(piece)
    if (cut := reader.read_cut() or reader.finish()) is None:
        raise DecodeError("a piece of the volume has no radial")
    return cut.number


def seek_located_cuts(
    piece_count: int,
    load_pieces: Callable[[Iterable[int]], list[bytes]],
    product_code: ProductCode,
    tilt_deg: float | None,
) -> list[LocatedCut]:
    """Return the newest run of cuts that has the product. Piece 0 is the metadata."""
    if piece_count < MIN_PIECE_COUNT:
        return []
    metadata, last_piece = load_pieces([0, piece_count - 1])
    elevations_deg, last_number = read_planned_elevations(metadata), read_first_cut_number(last_piece)
    if (nearest_deg := find_nearest_tilt(elevations_deg, tilt_deg)) is None:
        return []
    indices = range(piece_count)
    load_cut_number = cache(lambda index: read_first_cut_number(*load_pieces([index])))
    for run in list_tilt_runs(elevations_deg, nearest_deg):
        if run[0] > last_number:
            continue
        # A cut can begin in the middle of the preceding piece.
        start = max(bisect_left(indices, run[0], lo=1, key=load_cut_number) - 1, 1) if run[0] > 1 else 1
        stop = bisect_right(indices, run[-1], lo=1, key=load_cut_number)
        cuts = [
            replace(cut, piece_range=range(start + cut.piece_range.start, start + cut.piece_range.stop))
            for cut in locate_cuts(metadata, load_pieces(range(start, stop)))
            if is_same_tilt(cut.tilt_deg, nearest_deg)
        ]
        if any(product_code in cut.product_codes for cut in cuts):
            return cuts
    return []
