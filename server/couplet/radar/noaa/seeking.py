"""Finds one frame in a long run of chunks by binary search on the cut numbers of the scan pattern."""

from bisect import bisect_left, bisect_right
from functools import cache
from itertools import groupby

from couplet.errors import DecodeError
from couplet.radar.catalog import find_nearest_tilt, is_same_tilt
from couplet.radar.level2.reader import Level2Reader
from couplet.radar.noaa.chunks import CHUNKS_SCHEME, ChunkReader
from couplet.radar.noaa.pieces import locate_cuts
from couplet.radar.provider import CutEntry
from couplet.radar.schemas import ProductCode

# The search reads about this many chunks, so a shorter volume is read whole.
MIN_CHUNK_COUNT = 24


def list_tilt_runs(elevations_deg: list[float], tilt_deg: float) -> list[list[int]]:
    """Return the runs of consecutive cut numbers at one tilt, last run first. A split cut is one run."""
    numbers = range(1, len(elevations_deg) + 1)
    runs = groupby(numbers, lambda number: is_same_tilt(elevations_deg[number - 1], tilt_deg))
    return [list(run) for is_match, run in runs if is_match][::-1]


def read_planned_elevations(metadata: bytes) -> list[float]:
    reader = Level2Reader(metadata)
    reader.read_cut()
    return list(reader.coverage_pattern.elevations_deg) if reader.coverage_pattern else []


def read_first_cut_number(chunk: bytes) -> int:
    reader = Level2Reader(chunk)
    if (cut := reader.read_cut() or reader.finish()) is None:
        raise DecodeError("a chunk has no radial")
    return cut.number


def seek_chunk_cuts(chunks: ChunkReader, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
    volume = chunks.listing.find_newest_volume()
    keys = chunks.listing.list_keys(volume) if volume else []
    if len(keys) < MIN_CHUNK_COUNT or not keys[0].endswith("S"):
        return []
    metadata_key = keys.pop(0)
    metadata, _ = chunks.objects.load_objects([metadata_key, keys[-1]])
    elevations_deg = read_planned_elevations(metadata)
    if (nearest_deg := find_nearest_tilt(elevations_deg, tilt_deg)) is None:
        return []
    load_cut_number = cache(lambda key: read_first_cut_number(chunks.objects.load_object(key)))
    for run in list_tilt_runs(elevations_deg, nearest_deg):
        if run[0] > load_cut_number(keys[-1]):
            continue
        # A cut can begin in the middle of the preceding chunk.
        start = max(bisect_left(keys, run[0], key=load_cut_number) - 1, 0) if run[0] > 1 else 0
        run_keys = keys[start : bisect_right(keys, run[-1], key=load_cut_number)]
        cuts = [
            cut.to_entry(
                " ".join([CHUNKS_SCHEME, metadata_key, *(run_keys[index] for index in cut.piece_range)])
            )
            for cut in locate_cuts(metadata, chunks.objects.load_objects(run_keys))
            if is_same_tilt(cut.tilt_deg, nearest_deg)
        ]
        if any(product_code in cut.product_codes for cut in cuts):
            return cuts
    return []
