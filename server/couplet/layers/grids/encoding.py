"""Turns decoded grids into the codes that tiles are cut from."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

from couplet.errors import DecodeError
from couplet.layers.grids.grid import FloatArray, Grid, Rows
from couplet.layers.grids.products import Product
from couplet.layers.grids.schemas import Component
from couplet.layers.grids.value_tables import VECTOR_COMPONENT, ValueTable

# (scale, offset) from a file's unit to the API's. ECMWF gives precipitation in metres.
UNIT_CONVERSIONS = {"K": (1, -273.15), "Pa": (0.01, 0), "m": (1000, 0), "1": (100, 0)}


class EncodedRows:
    """The codes of a grid, computed band by band."""

    def __init__(self, grid: Grid, table: ValueTable, dtype: type[np.number] = np.uint8) -> None:
        self.grid, self.table, self.dtype = grid, table, dtype
        self.lookup_codes = None if grid.lookup is None else self._encode_values(grid.lookup)

    def __getitem__(self, rows: slice) -> NDArray[Any]:
        cells = self.grid.cells[rows]
        if self.lookup_codes is None:
            return self._encode_values(cells)
        if self.lookup_codes.nbytes == 256:
            # NumPy would widen each index to 8 bytes first.
            codes = cells.tobytes().translate(self.lookup_codes.tobytes())
            return np.frombuffer(codes, np.uint8).reshape(cells.shape)
        return self.lookup_codes.take(cells, mode="clip")

    def _encode_values(self, values: FloatArray) -> NDArray[Any]:
        scale, offset = UNIT_CONVERSIONS.get(self.grid.unit, (1, 0))
        codes = self.table.encode(values * scale + offset)
        return (np.rint(codes) if self.dtype is np.uint8 else codes).astype(self.dtype)


def get_values(grid: Grid) -> FloatArray:
    values: FloatArray = grid.cells[:] if grid.lookup is None else grid.lookup[grid.cells[:]]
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


def encode_components(grids: list[Grid], product: Product) -> dict[Component, Rows]:
    # Isolines of whole codes would be staircases, so those products keep fractions of a code.
    dtype = np.float16 if product.levels and not product.keeps_maxima else np.uint8
    if not product.is_vector:
        return {"value": EncodedRows(grids[0], product.table, dtype)}
    if len(grids) != 2 or grids[0].geometry != grids[1].geometry:
        raise DecodeError("the u and v components are not two fields on one grid")
    u, v = rotate_to_true_north(*grids)
    geometry = grids[0].geometry
    return {
        "value": EncodedRows(Grid(geometry, np.hypot(u, v)), product.table, dtype),
        "u": EncodedRows(Grid(geometry, u), VECTOR_COMPONENT),
        "v": EncodedRows(Grid(geometry, v), VECTOR_COMPONENT),
    }
