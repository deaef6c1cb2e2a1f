"""The decoded form of every source: cells on a regular lattice in some map projection."""

from dataclasses import dataclass, replace
from functools import lru_cache
from typing import Any, Protocol, Self

import numpy as np
import pyproj
from numpy.typing import NDArray

FloatArray = NDArray[np.floating[Any]]

NOTHING_DETECTED = -np.inf
MAX_CELL_COUNT = 130_000_000


@lru_cache(maxsize=16)
def get_projection(definition: str) -> pyproj.Proj:
    return pyproj.Proj(definition)


@dataclass(frozen=True)
class Geometry:
    """Cell centres are at whole indexes. x and y are metres, or degrees when `projection` is empty."""

    projection: str
    first_x: float
    first_y: float
    step_x: float
    step_y: float
    column_count: int
    row_count: int

    @property
    def is_global(self) -> bool:
        return not self.projection and self.column_count * self.step_x > 360 - self.step_x / 2

    def to_indexes(self, lon: FloatArray, lat: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return fractional (column, row), infinite where the projection cannot show the point."""
        if self.projection:
            lon, lat = np.broadcast_arrays(lon, lat)
            x, y = get_projection(self.projection)(lon, lat)
        else:
            west = self.first_x - self.step_x / 2
            x, y = west + (lon - west) % 360, lat
        return (x - self.first_x) / self.step_x, (y - self.first_y) / self.step_y

    def to_plane(self, columns: NDArray[Any], rows: NDArray[Any]) -> tuple[FloatArray, FloatArray]:
        return self.first_x + columns * self.step_x, self.first_y + rows * self.step_y

    def to_lon_lat(self, columns: NDArray[Any], rows: NDArray[Any]) -> tuple[FloatArray, FloatArray]:
        x, y = self.to_plane(columns, rows)
        if self.projection:
            x, y = np.broadcast_arrays(x, y)
            x, y = get_projection(self.projection)(x, y, inverse=True)
        return x, y

    def contains(self, columns: NDArray[Any], rows: NDArray[Any]) -> NDArray[np.bool_]:
        return ((columns >= -0.5) & (columns < self.column_count - 0.5)) & (
            (rows >= -0.5) & (rows < self.row_count - 0.5)
        )

    def coarsen(self, factor: int) -> Self:
        """Return the geometry of the grid whose cells each combine `factor` by `factor` cells."""
        return replace(
            self,
            first_x=self.first_x + self.step_x * (factor - 1) / 2,
            first_y=self.first_y + self.step_y * (factor - 1) / 2,
            step_x=self.step_x * factor,
            step_y=self.step_y * factor,
            column_count=-(-self.column_count // factor),
            row_count=-(-self.row_count // factor),
        )


class Rows(Protocol):
    """An array, or an object that builds a band of rows on demand so that no second copy exists."""

    def __getitem__(self, rows: slice, /) -> NDArray[Any]: ...


@dataclass(frozen=True)
class Grid:
    """A value is NaN where there is no coverage, and NOTHING_DETECTED where a sensor found nothing."""

    geometry: Geometry
    # Values, or indexes into `lookup`: the largest grids stay in their packed integers.
    cells: Rows
    lookup: FloatArray | None = None
    # As the file names it. Empty when the values are already in the product's unit.
    unit: str = ""
    # For a vector component: whether it follows the grid's axes instead of east and north.
    is_grid_relative: bool = False

    def get_nearest_value(self, lon: float, lat: float) -> float | None:
        columns, rows = self.geometry.to_indexes(np.array([lon]), np.array([lat]))
        if not self.geometry.contains(columns, rows)[0]:
            return None
        row = int(rows[0] + 0.5)
        cell = self.cells[row : row + 1][0, int(columns[0] + 0.5)]
        value = cell if self.lookup is None else self.lookup[cell]
        return float(value) if np.isfinite(value) else None
