"""The part of a profile that supports thermodynamic indices."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from metpy.units import units

from couplet.soundings.profile import Floats, Profile, interpolate_by_pressure

# MetPy's pint quantities have no type information.
Quantity = Any
Indices = dict[str, float | None]

# The standard levels at 700 and 500 hPa are the widest spacing in a complete report.
MAX_GAP_HPA = 210
# Above every equilibrium level, and below the pressures at which MetPy's moist adiabat diverges.
MIN_PRESSURE_HPA = 60
DRY_AIR_DEWPOINT_C = -120


@dataclass(frozen=True)
class Column:
    """Temperature from the surface up to the first gap. Above `moisture_top_hpa` the air counts as dry."""

    pressure: Quantity
    temperature: Quantity
    dewpoint: Quantity
    moisture_top_hpa: float

    @property
    def top_hpa(self) -> float:
        return float(self.pressure.m[-1])

    @property
    def moisture_depth_hpa(self) -> float:
        return float(self.pressure.m[0]) - self.moisture_top_hpa

    def get_arrays(self, start_index: int = 0) -> tuple[Quantity, Quantity, Quantity]:
        return self.pressure[start_index:], self.temperature[start_index:], self.dewpoint[start_index:]


def get_magnitude(quantity: Quantity, unit: str) -> float | None:
    value = float(np.squeeze(quantity.m_as(unit)))
    return value if np.isfinite(value) else None


def find_continuous_top_hpa(pressure_hpa: Floats, values: Floats) -> float:
    """Return the pressure up to which `values` run from the surface without a gap; infinity if none do."""
    if np.isnan(values[0]):
        return np.inf
    known_hpa = pressure_hpa[np.isfinite(values)]
    return float(known_hpa[np.argmax(np.append(-np.diff(known_hpa) > MAX_GAP_HPA, True))])


def create_column(profile: Profile) -> Column | None:
    top_hpa = max(find_continuous_top_hpa(profile.pressure_hpa, profile.temperature_c), MIN_PRESSURE_HPA)
    is_included = np.isfinite(profile.temperature_c) & (profile.pressure_hpa >= top_hpa)
    if is_included.sum() < 2:
        return None
    pressure_hpa, temperature_c = profile.pressure_hpa[is_included], profile.temperature_c[is_included]
    dewpoint_c = profile.dewpoint_c[is_included]
    moisture_top_hpa = find_continuous_top_hpa(pressure_hpa, dewpoint_c)
    if np.isfinite(moisture_top_hpa):
        dewpoint_c = np.minimum(
            interpolate_by_pressure(pressure_hpa, pressure_hpa, dewpoint_c), temperature_c
        )
    return Column(
        units.Quantity(pressure_hpa, "hPa"),
        units.Quantity(temperature_c, "degC"),
        units.Quantity(np.where(pressure_hpa < moisture_top_hpa, DRY_AIR_DEWPOINT_C, dewpoint_c), "degC"),
        moisture_top_hpa,
    )
