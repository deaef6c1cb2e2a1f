"""The latitude-longitude grids that simulated fields are drawn on."""

import math
from dataclasses import dataclass
from functools import cached_property
from typing import Any

import numpy as np
from numpy.typing import NDArray

from couplet.bbox import BoundingBox
from couplet.layers.grids.grid import Geometry
from dev.radar.textures import NOISE_SIZE, create_noise
from dev.storms import METERS_PER_DEGREE

Field = NDArray[Any]

KM_PER_DEGREE = METERS_PER_DEGREE / 1000


def wrap_longitude(lon: Field) -> Field:
    wrapped_lon: Field = (lon + 180) % 360 - 180
    return wrapped_lon


def sample_texture(lon: Field, lat: Field, repeat_count: int, layer: int, shift_deg: float = 0) -> Field:
    """Return noise for a row `lon` and a column `lat`. It repeats `repeat_count` times around the globe."""
    samples = create_noise()
    cells_per_degree = repeat_count * NOISE_SIZE / 360
    for axis, degrees in enumerate((1.25 * lat, lon - shift_deg % 360)):
        positions = degrees * cells_per_degree + 137 * layer
        indexes = np.floor(positions).astype(int).ravel()
        before, after = (samples.take((indexes + offset) % NOISE_SIZE, axis) for offset in (0, 1))
        samples = before + (after - before) * (positions % 1)
    return samples


@dataclass(frozen=True)
class Patch:
    """The cells around a point, with their offsets from it as a row and a column."""

    cells: tuple[slice, slice]
    east_km: Field
    north_km: Field


@dataclass(frozen=True)
class Lattice:
    bounds: BoundingBox
    step_deg: float

    @cached_property
    def geometry(self) -> Geometry:
        bounds, step = self.bounds, self.step_deg
        column_count = round(((bounds.east - bounds.west) % 360 or 360) / step)
        row_count = round((bounds.north - bounds.south) / step)
        return Geometry(
            "", bounds.west + step / 2, bounds.north - step / 2, step, -step, column_count, row_count
        )

    @property
    def shape(self) -> tuple[int, int]:
        return self.geometry.row_count, self.geometry.column_count

    @cached_property
    def axes(self) -> tuple[Field, Field]:
        """A row of longitudes and a column of latitudes."""
        lon, lat = self.geometry.to_plane(np.arange(self.shape[1]), np.arange(self.shape[0])[:, None])
        return wrap_longitude(lon.astype(np.float32)), lat.astype(np.float32)

    def find_patch(self, lon: float, lat: float, half_width_km: float, half_height_km: float) -> Patch | None:
        column = (lon - self.bounds.west) % 360 / self.step_deg
        row = (self.bounds.north - lat) / self.step_deg
        if not (0 <= row < self.shape[0] and column < self.shape[1]):
            return None
        row_km = self.step_deg * KM_PER_DEGREE
        column_km = row_km * math.cos(math.radians(lat))
        rows, columns = (
            slice(max(0, int(center - extent)), int(center + extent) + 1)
            for center, extent in ((row, half_height_km / row_km), (column, half_width_km / column_km))
        )
        east_km = wrap_longitude(self.axes[0][columns] - lon) * (column_km / self.step_deg)
        return Patch((rows, columns), east_km, (self.axes[1][rows] - lat) * KM_PER_DEGREE)
