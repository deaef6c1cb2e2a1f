"""The polar grid on which echoes are drawn."""

import math
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from couplet.radar.schemas import ProductCode
from couplet.radar.sweep import FIRST_VALUE_CODE, RANGE_FOLDED_CODE
from dev.radar.echoes import ClearAirEcho, Gates, SupercellEcho

EFFECTIVE_EARTH_RADIUS_KM = 4 / 3 * 6371
MAX_ECHO_HEIGHT_KM = 15
SECOND_TRIP_RANGE_KM = (148, 172)
# An echo is first sampled once in each block of this many radials and gates.
BLOCK_SHAPE = (4, 8)
# The value of the first code and the step between codes.
SCALES: dict[ProductCode, tuple[float, float]] = {
    "REF": (-32, 0.5),
    "VEL": (-95.25, 0.75),
    "SW": (0, 0.5),
    "ZDR": (-7.875, 0.0625),
    "CC": (0.2083, 1 / 300),
    "PHI": (0, 360 / 254),
}

Indices = NDArray[np.intp]


@dataclass(frozen=True)
class Geometry:
    """The counts are multiples of BLOCK_SHAPE."""

    radial_count: int
    gate_count: int
    gate_start_m: float
    gate_size_m: float


class SweepCanvas:
    """Keeps the strongest echo at each gate."""

    def __init__(self, geometry: Geometry, tilt_deg: float, product_code: ProductCode, seed: int) -> None:
        self.product_code = product_code
        self.generator = np.random.default_rng(seed)
        first_value, self.value_step = SCALES[product_code]
        self.value_table = first_value + self.value_step * (
            np.arange(256, dtype=np.float32) - FIRST_VALUE_CODE
        )
        radial_centers = np.arange(geometry.radial_count, dtype=np.float32) + 0.5
        self.azimuths_deg = radial_centers * 360 / geometry.radial_count
        gate_centers = np.arange(geometry.gate_count, dtype=np.float32) + 0.5
        range_km = (geometry.gate_start_m + gate_centers * geometry.gate_size_m) / 1000
        tilt = math.radians(tilt_deg)
        self.height_km = range_km * math.sin(tilt) + range_km**2 / (2 * EFFECTIVE_EARTH_RADIUS_KM)
        self.ground_range_km = range_km * math.cos(tilt) * (1 - self.height_km / EFFECTIVE_EARTH_RADIUS_KM)
        # Starts as the weakest detectable reflectivity.
        self.strongest_dbz = np.tile(20 * np.log10(range_km) - 40, (geometry.radial_count, 1))
        self.codes = np.zeros((geometry.radial_count, geometry.gate_count), np.uint8)
        self.block_rows, self.block_columns = np.mgrid[
            0 : geometry.radial_count : BLOCK_SHAPE[0], 0 : geometry.gate_count : BLOCK_SHAPE[1]
        ]
        self.blocks = self._create_gates(self.block_rows, self.block_columns)

    def draw_echo(
        self,
        create_echo: Callable[[Gates], ClearAirEcho | SupercellEcho],
        center_km: tuple[float, float],
        radius_km: float,
        min_dbz: float,
    ) -> None:
        """Draw the gates above `min_dbz` of an echo that lies within the circle."""
        east_km, north_km = self.blocks.east_km - center_km[0], self.blocks.north_km - center_km[1]
        is_in_circle = east_km**2 + north_km**2 < radius_km**2
        has_echo = is_in_circle & (self.blocks.height_km < MAX_ECHO_HEIGHT_KM)
        if not has_echo.any():
            return
        rows, columns = self.block_rows[has_echo], self.block_columns[has_echo]
        threshold_dbz = np.maximum(self.strongest_dbz[rows, columns], min_dbz)
        has_echo[has_echo.copy()] = create_echo(self._create_gates(rows, columns)).dbz > threshold_dbz - 3
        rows, columns = self._expand_blocks(has_echo)
        echo = create_echo(self._create_gates(rows, columns))
        indices = rows * len(self.height_km) + columns
        is_stronger = echo.dbz > np.maximum(self.strongest_dbz.take(indices), min_dbz)
        codes = (echo.measure(self.product_code)[is_stronger] - self.value_table[0]) / self.value_step + 0.5
        self.codes.put(indices[is_stronger], np.clip(codes, FIRST_VALUE_CODE, 255))
        self.strongest_dbz.put(indices[is_stronger], echo.dbz[is_stronger])

    def fold_second_trip(self) -> None:
        """Mask weak echo just beyond the unambiguous range, where nearby clutter overlays it."""
        start, end = np.searchsorted(self.ground_range_km, SECOND_TRIP_RANGE_KM)
        codes = self.codes[:, start:end]
        clutter_dbz = np.linspace(30, 0, end - start) + self.generator.normal(0, 5, (len(codes), 1))
        codes[(codes > 0) & (self.strongest_dbz[:, start:end] < clutter_dbz)] = RANGE_FOLDED_CODE

    def _expand_blocks(self, has_echo: NDArray[np.bool_]) -> tuple[Indices, Indices]:
        """Return the gates of the blocks that have an echo at any of their corners."""
        has_echo = has_echo | np.roll(has_echo, -1, axis=0)
        has_echo[:, :-1] |= has_echo[:, 1:]
        row_offsets, column_offsets = np.indices(BLOCK_SHAPE).reshape(2, -1)
        rows = self.block_rows[has_echo][:, None] + row_offsets
        return rows.ravel(), (self.block_columns[has_echo][:, None] + column_offsets).ravel()

    def _create_gates(self, rows: Indices, columns: Indices) -> Gates:
        azimuths, range_km = np.radians(self.azimuths_deg), self.ground_range_km.take(columns)
        east_km, north_km = np.sin(azimuths).take(rows) * range_km, np.cos(azimuths).take(rows) * range_km
        return Gates(east_km, north_km, range_km, self.height_km.take(columns), self.generator)
