"""Reprojects a pyramid to Web Mercator pixels."""

import math
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

import numpy as np
from numpy.typing import NDArray

from couplet.layers.grids.grid import FloatArray, Geometry
from couplet.layers.grids.mercator import Window
from couplet.layers.grids.pyramid import Pyramid
from couplet.layers.grids.value_tables import NO_COVERAGE_CODE, NOTHING_DETECTED_CODE

# Up to 0.7 cells per pixel, every cell of a rotated grid contains a pixel centre. The rest is a
# margin for the change of scale within a window.
MAX_LOSSLESS_CELL_DENSITY = 0.6


@dataclass(frozen=True)
class PixelMapping:
    """The fractional level 0 indexes of the window's pixel centres that lie on the grid."""

    is_on_grid: NDArray[np.bool_]
    columns: FloatArray
    rows: FloatArray
    # The median number of cells per pixel along the window's x axis.
    density: float


# The frames of a loop share their mappings, of 2.4 MB each.
@lru_cache(maxsize=32)
def map_pixels(geometry: Geometry, window: Window) -> PixelMapping:
    centers = np.arange(window.size) + 0.5
    columns, rows = np.broadcast_arrays(*geometry.to_indexes(*window.to_lon_lat(centers, centers[:, None])))
    is_on_grid = geometry.contains(columns, rows)
    has_neighbor = is_on_grid[:, 1:] & is_on_grid[:, :-1]
    steps = [indexes[:, 1:][has_neighbor] - indexes[:, :-1][has_neighbor] for indexes in (columns, rows)]
    densities = np.hypot(*steps) if has_neighbor.any() else np.ones(1)
    return PixelMapping(
        is_on_grid,
        columns[is_on_grid].astype(np.float32),
        rows[is_on_grid].astype(np.float32),
        float(np.median(densities)),
    )


@dataclass(frozen=True)
class Block:
    """The part of a level that lies under a window."""

    codes: NDArray[Any]
    first_column: int
    first_row: int


def read_block(level: Any, columns: FloatArray, rows: FloatArray, margin: int, is_global: bool) -> Block:
    """Read the cells around the indexes. Beyond an edge, a global grid wraps and another repeats."""
    row_count, column_count = level.shape
    block_columns, block_rows = (
        np.arange(math.floor(indexes.min()) - margin, math.floor(indexes.max()) + margin + 2)
        for indexes in (columns, rows)
    )
    source_columns = block_columns % column_count if is_global else block_columns.clip(0, column_count - 1)
    source_rows = block_rows.clip(0, row_count - 1)
    left, top = source_columns.min(), source_rows.min()
    stored = level[top : source_rows.max() + 1, left : source_columns.max() + 1]
    codes = stored.take(source_rows - top, axis=0).take(source_columns - left, axis=1)
    return Block(codes, int(block_columns[0]), int(block_rows[0]))


def sample_nearest(block: Block, columns: FloatArray, rows: FloatArray) -> NDArray[Any]:
    return block.codes[(rows + 0.5).astype(np.int32), (columns + 0.5).astype(np.int32)]


def sample_bilinear(block: Block, columns: FloatArray, rows: FloatArray) -> NDArray[Any]:
    """Interpolate, except beside a cell without coverage, where the nearest cell is used."""
    codes = np.where(block.codes == NO_COVERAGE_CODE, np.float32("nan"), block.codes.astype(np.float32))
    left, top = np.floor(columns), np.floor(rows)
    width = codes.shape[1]
    indexes = top.astype(np.intp) * width + left.astype(np.intp)
    upper_left, upper_right, lower_left, lower_right = (
        codes.take(indexes + offset) for offset in (0, 1, width, width + 1)
    )
    upper = upper_left + (upper_right - upper_left) * (columns - left)
    lower = lower_left + (lower_right - lower_left) * (columns - left)
    samples: NDArray[Any] = upper + (lower - upper) * (rows - top)
    is_edge = np.isnan(samples)
    samples[is_edge] = sample_nearest(block, columns[is_edge], rows[is_edge])
    return samples


def add_skipped_maxima(pixels: NDArray[Any], block: Block, geometry: Geometry, window: Window) -> None:
    """Raise each pixel to the largest cell whose centre lies in it."""
    rows, columns = np.nonzero(block.codes > NOTHING_DETECTED_CODE)
    codes = block.codes[rows, columns]
    columns, rows = columns + block.first_column, rows + block.first_row
    x, y = window.to_offsets(*geometry.to_lon_lat(columns, rows))
    is_inside = (x < window.size) & (y >= 0) & (y < window.size)
    if not geometry.is_global:
        is_inside &= geometry.contains(columns, rows)
    indexes = y[is_inside].astype(np.intp) * window.size + x[is_inside].astype(np.intp)
    np.maximum.at(pixels.reshape(-1), indexes, codes[is_inside].astype(pixels.dtype))


def resample(pyramid: Pyramid, window: Window) -> NDArray[np.float32]:
    """Return the unrounded code of each pixel of `window`."""
    pixels = np.full((window.size, window.size), NO_COVERAGE_CODE, np.float32)
    mapping = map_pixels(pyramid.geometry, window)
    if not mapping.is_on_grid.any():
        return pixels
    level_index = min(int(math.log2(max(mapping.density, 1))), len(pyramid.levels) - 1)
    factor = 1 << level_index
    columns, rows = ((indexes - (factor - 1) / 2) / factor for indexes in (mapping.columns, mapping.rows))
    margin = math.ceil(mapping.density / factor) + 1
    block = read_block(pyramid.levels[level_index], columns, rows, margin, pyramid.geometry.is_global)
    sample = sample_nearest if pyramid.keeps_maxima else sample_bilinear
    pixels[mapping.is_on_grid] = sample(block, columns - block.first_column, rows - block.first_row)
    if pyramid.keeps_maxima and mapping.density > MAX_LOSSLESS_CELL_DENSITY:
        add_skipped_maxima(pixels, block, pyramid.geometry.coarsen(factor), window)
    return pixels
