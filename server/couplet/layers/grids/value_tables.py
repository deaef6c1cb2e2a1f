"""Quantisation to one-byte codes. Tables are fixed, so a code means the same in every frame."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from couplet.layers.grids.schemas import GridUnit

NO_COVERAGE_CODE = 0
NOTHING_DETECTED_CODE = 1
VALUE_CODES = np.arange(2, 256)


@dataclass(frozen=True)
class ValueTable:
    unit: GridUnit
    # Ascending (first value, step). A segment ends where the next starts; the last ends at code 255.
    segments: tuple[tuple[float, float], ...]
    # Values up to this one get NOTHING_DETECTED_CODE.
    detection_limit: float = -np.inf

    @cached_property
    def values(self) -> NDArray[np.float64]:
        """The value of each of VALUE_CODES."""
        last_start, last_step = self.segments[-1]
        ends = [start for start, _ in self.segments[1:]] + [last_start + last_step * len(VALUE_CODES)]
        parts = [
            np.arange(start, end - step / 2, step)
            for (start, step), end in zip(self.segments, ends, strict=True)
        ]
        return np.concatenate(parts)[: len(VALUE_CODES)].astype(np.float64).round(3)

    def encode(self, values: NDArray[np.floating]) -> NDArray[np.float64]:
        """Return unrounded codes. NaN is no coverage, and minus infinity is nothing detected."""
        codes: NDArray[np.float64] = np.interp(values, self.values, VALUE_CODES)
        codes[values <= self.detection_limit] = NOTHING_DETECTED_CODE
        codes[np.isnan(values)] = NO_COVERAGE_CODE
        return codes

    def decode(self, codes: NDArray[np.floating]) -> NDArray[np.float64]:
        """Return the values of unrounded codes, with 0 for the two codes that have no value."""
        values: NDArray[np.float64] = np.interp(codes, VALUE_CODES, self.values, left=0)
        return values

    def get_step(self, value: float) -> float:
        """Return the distance between the table values around `value`."""
        return next((step for start, step in reversed(self.segments) if start < value), self.segments[0][1])

    def to_list(self) -> list[float | None]:
        return [None, None, *self.values.tolist()]


PRECIPITATION_SEGMENTS = ((0, 0.1), (2, 0.25), (10, 1), (50, 2), (150, 5), (450, 20))

REFLECTANCE = ValueTable("%", ((0, 0.5),))
BRIGHTNESS_TEMPERATURE = ValueTable("°C", ((-105, 1), (-85, 0.5), (15, 1), (35, 3)))
REFLECTIVITY = ValueTable("dBZ", ((-32, 0.5),))
# Models write -10 or -20 dBZ where there is no echo.
SIMULATED_REFLECTIVITY = ValueTable("dBZ", ((-32, 0.5),), detection_limit=-10)
PRECIPITATION_RATE = ValueTable("mm/h", PRECIPITATION_SEGMENTS, detection_limit=0)
MEASURED_PRECIPITATION = ValueTable("mm", PRECIPITATION_SEGMENTS, detection_limit=0)
FORECAST_PRECIPITATION = ValueTable("mm", PRECIPITATION_SEGMENTS)
TEMPERATURE = ValueTable("°C", ((-90, 2), (-50, 1), (-40, 0.5)))
SPEED = ValueTable("m/s", ((0, 0.25), (40, 0.75)))
VECTOR_COMPONENT = ValueTable("m/s", ((-100, 2), (-40, 1), (-25, 0.5), (-8, 0.2), (8, 0.5), (25, 1), (40, 2)))
PRESSURE = ValueTable("hPa", ((870, 2), (960, 1), (980, 0.5), (1050, 1)))
CAPE = ValueTable("J/kg", ((0, 10), (500, 25), (2000, 50), (7000, 100)))
CIN = ValueTable("J/kg", ((-2000, 25), (-500, 5), (-200, 2)))
HELICITY = ValueTable("m²/s²", ((-700, 20), (-100, 5), (600, 20)))
UPDRAFT_HELICITY = ValueTable("m²/s²", ((0, 2), (300, 10)), detection_limit=2)
HAIL_SIZE = ValueTable("mm", ((0, 0.5), (100, 3)), detection_limit=0)
PROBABILITY = ValueTable("%", ((0, 0.4),), detection_limit=0)
AZIMUTHAL_SHEAR = ValueTable("0.001/s", ((-80, 2), (-20, 0.5), (60, 2)))
