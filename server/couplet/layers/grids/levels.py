"""Isoline levels. Each set has round levels in every unit that the app can display."""

from collections.abc import Iterable

from couplet.layers.grids.schemas import ContourLevel, IsolineUnit
from couplet.units import MM_PER_INCH, MPS_PER_MPH

# (scale, offset): the value in the layer's unit is level * scale + offset.
CONVERSIONS: dict[IsolineUnit, tuple[float, float]] = {
    "°F": (5 / 9, -160 / 9),
    "mph": (MPS_PER_MPH, 0),
    "in": (MM_PER_INCH, 0),
}


def create_levels(levels_by_unit: dict[IsolineUnit, Iterable[float]]) -> tuple[ContourLevel, ...]:
    contour_levels = []
    for unit, levels in levels_by_unit.items():
        scale, offset = CONVERSIONS.get(unit, (1, 0))
        contour_levels += [
            ContourLevel(value=round(level * scale + offset, 3), level=level, unit=unit) for level in levels
        ]
    return tuple(contour_levels)


TEMPERATURE = create_levels({"°C": range(-80, 61, 2), "°F": range(-110, 141, 5)})
SPEED = create_levels({"m/s": range(5, 101, 5), "mph": range(10, 221, 10)})
PRESSURE = create_levels({"hPa": range(872, 1073, 4)})
PRECIPITATION = create_levels({"mm": (2, 10, 25, 50, 100, 200), "in": (0.1, 0.5, 1, 2, 4, 8)})
CAPE = create_levels({"J/kg": (100, 500, *range(1000, 8001, 1000))})
CIN = create_levels({"J/kg": (-400, -200, -100, -50, -25)})
HELICITY = create_levels({"m²/s²": (50, 100, 150, 200, 300, 400, 500, 700, 1000)})
# 1 in is the US criterion for severe hail, and 2 in for significant hail; Europe uses 20 and 50 mm.
HAIL_SIZE = create_levels({"mm": (10, 20, 30, 50, 70, 100), "in": (0.5, 1, 1.5, 2, 3, 4)})
HAIL_PROBABILITY = create_levels({"%": (10, 30, 50, 70, 90)})
# 0.010/s marks a mesocyclone. Values under 0.006/s are mostly noise.
AZIMUTHAL_SHEAR = create_levels({"0.001/s": (6, 10, 15, 20, 30)})
