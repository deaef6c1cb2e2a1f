"""Traces a tile's isolines. Lines of adjacent tiles meet, because each is traced with a margin."""

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter

from couplet.layers.grids.mercator import Tile, Window
from couplet.layers.grids.products import Product
from couplet.layers.grids.pyramid import Pyramid
from couplet.layers.grids.resampling import resample
from couplet.layers.grids.schemas import Isoline, IsolineCollection, IsolineGeometry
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
    is_covered = codes != NO_COVERAGE_CODE
    weights = gaussian_filter(is_covered.astype(float), SMOOTHING_SIGMA)
    smoothed = gaussian_filter(values, SMOOTHING_SIGMA)
    return np.divide(smoothed, weights, out=np.full_like(values, np.nan), where=is_covered)


def trace_lines(
    generator: contourpy.ContourGenerator, value: float, product: Product, window: Window
) -> list[list[tuple[float, float]]]:
    # A threshold includes the cells that were rounded to it.
    threshold = value - product.table.get_step(value) / 2 if product.keeps_maxima else value
    lines = np.array([shapely.LineString(points) for points in generator.lines(threshold)], object)
    if not product.keeps_maxima:
        lines = lines[~shapely.is_closed(lines) | (shapely.length(lines) >= MIN_SMOOTH_RING_LENGTH)]
    tile_end = window.size - MARGIN
    parts = shapely.get_parts(shapely.clip_by_rect(lines, MARGIN, MARGIN, tile_end, tile_end))
    projected = shapely.transform(
        shapely.simplify(parts, SIMPLIFY_TOLERANCE),
        lambda points: np.column_stack(window.to_lon_lat(*points.T)).round(COORDINATE_DECIMAL_COUNT),
    )
    return [shapely.get_coordinates(line).tolist() for line in projected]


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
