"""The CPU-bound steps, from decoded grids to gzip response bodies."""

import gzip
from pathlib import Path

import numpy as np

from couplet.layers.grids.encoding import encode_components
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.isolines import trace_isolines
from couplet.layers.grids.mercator import Tile
from couplet.layers.grids.products import Product
from couplet.layers.grids.pyramid import open_pyramid, serialize_pyramids
from couplet.layers.grids.resampling import resample
from couplet.layers.grids.schemas import Component


def create_pyramid_file(grids: list[Grid], product: Product) -> bytes:
    return serialize_pyramids(grids[0].geometry, encode_components(grids, product), product.keeps_maxima)


def render_value_tile(pyramid_path: Path, component: Component, tile: Tile) -> bytes:
    with open_pyramid(pyramid_path, component) as pyramid:
        codes = np.rint(resample(pyramid, tile.get_window())).astype(np.uint8)
    return gzip.compress(codes.tobytes(), compresslevel=6, mtime=0)


def render_isoline_tile(pyramid_path: Path, product: Product, tile: Tile) -> bytes:
    with open_pyramid(pyramid_path, "value") as pyramid:
        isolines = trace_isolines(pyramid, product, tile)
    return gzip.compress(isolines.model_dump_json().encode(), compresslevel=6, mtime=0)
