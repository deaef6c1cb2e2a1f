"""Traces a tile's isolines. Lines of adjacent tiles meet, because each is traced with a margin."""

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray

from couplet.layers.grids.mercator import Tile, Window
from couplet.layers.grids.products import Product
from couplet.layers.grids.pyramid import Pyramid
from couplet.layers.grids.resampling import resample
from couplet.layers.grids.schemas import Isoline, IsolineCollection, IsolineGeometry, Position
from couplet.layers.grids.value_tables import NO_COVERAGE_CODE

# At zoom 7, 256 samples across a tile match the 1 km cells of MRMS.
PEAK_SAMPLE_COUNT = 256
SMOOTH_SAMPLE_COUNT = 128
# The following lengths are in samples.
MARGIN = 8
SMOOTHING_SIGMA = 1.5
SIMPLIFY_TOLERANCE = 0.05
MIN_SMOOTH_RING_LENGTH = 12
COORDINATE_DECIMAL_COUNT = 4


def sample_values(pyramid: Pyramid, product: Product, window: Window) -> NDArray[np.float64]:
    codes = resample(pyramid, window)
    values = product.table.decode(codes)
    if product.keeps_maxima:
        return values
    # SciPy is slow to import, and most processes never trace an isoline.
    from scipy.ndimage import gaussian_filter

    is_covered = codes != NO_COVERAGE_CODE
    weights = gaussian_filter(is_covered.astype(float), SMOOTHING_SIGMA)
    smoothed = np.full_like(values, np.nan)
    np.divide(gaussian_filter(values, SMOOTHING_SIGMA), weights, out=smoothed, where=is_covered)
    return smoothed


def trace_lines(
    generator: contourpy.ContourGenerator, value: float, product: Product, window: Window
) -> list[list[Position]]:
    # A threshold includes the cells that were rounded to it.
    threshold = value - product.table.get_step(value) / 2 if product.keeps_maxima else value
    lines = [shapely.LineString(np.asarray(points)) for points in generator.lines(threshold)]
    if not product.keeps_maxima:
        lines = [line for line in lines if not line.is_closed or line.length >= MIN_SMOOTH_RING_LENGTH]
    if not lines:
        return []
    tile_end = window.size - MARGIN
    parts = shapely.get_parts(shapely.clip_by_rect(lines, MARGIN, MARGIN, tile_end, tile_end))
    return [convert_to_positions(line, window) for line in shapely.simplify(parts, SIMPLIFY_TOLERANCE)]


def convert_to_positions(line: shapely.LineString, window: Window) -> list[Position]:
    lon, lat = np.round(window.to_lon_lat(*shapely.get_coordinates(line).T), COORDINATE_DECIMAL_COUNT)
    return list(zip(lon.tolist(), lat.tolist(), strict=True))


def trace_isolines(pyramid: Pyramid, product: Product, tile: Tile) -> IsolineCollection:
    window = tile.get_window(PEAK_SAMPLE_COUNT if product.keeps_maxima else SMOOTH_SAMPLE_COUNT, MARGIN)
    centers = np.arange(window.size) + 0.5
    values = np.ma.masked_invalid(sample_values(pyramid, product, window))
    generator = contourpy.contour_generator(centers, centers, values, line_type="Separate")
    features = [
        Isoline(geometry=IsolineGeometry(coordinates=lines), properties=level)
        for level in product.levels
        if (lines := trace_lines(generator, level.value, product, window))
    ]
    return IsolineCollection(features=features)
