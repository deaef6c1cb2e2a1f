"""Turns decoded grids into the codes that tiles are cut from."""

from dataclasses import replace
from typing import Any

import numpy as np
from numpy.typing import NDArray

from couplet.errors import DecodeError
from couplet.layers.grids.grid import FloatArray, Grid
from couplet.layers.grids.products import Product
from couplet.layers.grids.schemas import Component
from couplet.layers.grids.value_tables import VECTOR_COMPONENT, ValueTable

# (scale, offset) from a file's unit to the API's. ECMWF gives precipitation in metres.
UNIT_CONVERSIONS = {"K": (1, -273.15), "Pa": (0.01, 0), "m": (1000, 0), "1": (100, 0)}
# NumPy widens indexes and values to 8 bytes; a band of this many rows keeps that in the CPU cache.
BAND_ROW_COUNT = 16


def encode_values(values: FloatArray, unit: str, table: ValueTable, dtype: type[np.number]) -> NDArray[Any]:
    scale, offset = UNIT_CONVERSIONS.get(unit, (1, 0))
    codes = table.encode(values * scale + offset)
    return (np.rint(codes) if dtype is np.uint8 else codes).astype(dtype)


def encode_grid(grid: Grid, table: ValueTable, dtype: type[np.number] = np.uint8) -> NDArray[Any]:
    codes = np.empty(grid.cells.shape, dtype)
    lookup_codes = None if grid.lookup is None else encode_values(grid.lookup, grid.unit, table, dtype)
    for row in range(0, len(codes), BAND_ROW_COUNT):
        band = slice(row, row + BAND_ROW_COUNT)
        if lookup_codes is None:
            codes[band] = encode_values(grid.cells[band], grid.unit, table, dtype)
        else:
            lookup_codes.take(grid.cells[band], out=codes[band], mode="clip")
    return codes


def get_values(grid: Grid) -> FloatArray:
    values: FloatArray = grid.cells if grid.lookup is None else grid.lookup[grid.cells]
    return values


def rotate_to_true_north(u_grid: Grid, v_grid: Grid) -> tuple[FloatArray, FloatArray]:
    geometry, u, v = u_grid.geometry, get_values(u_grid), get_values(v_grid)
    if not (u_grid.is_grid_relative and geometry.projection):
        return u, v
    # The Lambert projections have their origin at the pole, so north points to (0, 0).
    x, y = geometry.to_plane(np.arange(geometry.column_count), np.arange(geometry.row_count)[:, None])
    distance = np.hypot(x, y)
    sine, cosine = x / distance, -y / distance
    return cosine * u + sine * v, cosine * v - sine * u


def encode_components(grids: list[Grid], product: Product) -> dict[Component, NDArray[Any]]:
    # Isolines of whole codes would be staircases, so those products keep fractions of a code.
    dtype = np.float16 if product.levels and not product.keeps_maxima else np.uint8
    if not product.is_vector:
        return {"value": encode_grid(grids[0], product.table, dtype)}
    if len(grids) != 2 or grids[0].geometry != grids[1].geometry:
        raise DecodeError("the u and v components are not two fields on one grid")
    u, v = rotate_to_true_north(*grids)
    template = Grid(grids[0].geometry, u)
    return {
        "value": encode_grid(replace(template, cells=np.hypot(u, v)), product.table, dtype),
        "u": encode_grid(template, VECTOR_COMPONENT),
        "v": encode_grid(replace(template, cells=v), VECTOR_COMPONENT),
    }
