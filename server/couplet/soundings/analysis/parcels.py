"""Lifted parcels. Like MetPy's CAPE, the LFC and the EL compare virtual temperatures."""

from dataclasses import dataclass

import metpy.calc as mpcalc
import numpy as np
from metpy.units import concatenate

from couplet.soundings.analysis.column import Column, Indices, Quantity, get_magnitude
from couplet.soundings.profile import Profile
from couplet.soundings.schemas import Parcel, ParcelPoint

MIXED_LAYER_DEPTH_HPA = 100
MOST_UNSTABLE_DEPTH_HPA = 300
# A profile that ends below this level misses most of a deep updraft.
CAPE_REQUIRED_TOP_HPA = 300


@dataclass(frozen=True)
class LiftedParcel:
    parcel: Parcel
    cape: float | None
    cin: float | None
    lcl_hpa: float
    lfc_hpa: float | None
    el_hpa: float | None

    def get_indices(self, prefix: str, profile: Profile) -> Indices:
        indices = {f"{prefix}_cape": self.cape, f"{prefix}_cin": self.cin}
        for name, pressure_hpa in (("lcl", self.lcl_hpa), ("lfc", self.lfc_hpa), ("el", self.el_hpa)):
            if pressure_hpa is not None:
                indices[f"{prefix}_{name}_hpa"] = pressure_hpa
                indices[f"{prefix}_{name}_agl_m"] = profile.get_height_agl_m(pressure_hpa)
        return indices


def create_path(pressure: Quantity, *temperatures: Quantity) -> list[ParcelPoint]:
    rows = zip(pressure.m_as("hPa"), *(temperature.m_as("degC") for temperature in temperatures), strict=True)
    return [ParcelPoint(**dict(zip(ParcelPoint.model_fields, row, strict=True))) for row in rows]


def compute_lcl_hpa(pressure: Quantity, temperature: Quantity, dewpoint: Quantity) -> float:
    return float(mpcalc.lcl(pressure[0], temperature[0], dewpoint[0])[0].m_as("hPa"))


def compute_ascent(pressure: Quantity, temperature: Quantity, dewpoint: Quantity) -> list[Quantity] | None:
    """Return the three arrays with the LCL inserted, and the temperature of the lifted first level."""
    # The LCL of saturated or supersaturated air can fall below the start, outside the profile.
    dewpoint = np.minimum(dewpoint.to("K"), temperature.to("K") * (1 - 1e-6))
    if compute_lcl_hpa(pressure, temperature, dewpoint) <= pressure.m[-1]:
        return None
    return list(mpcalc.parcel_profile_with_lcl(pressure, temperature, dewpoint))


def lift_parcel(pressure: Quantity, temperature: Quantity, dewpoint: Quantity) -> LiftedParcel | None:
    """Lift the first level through the others. Returns None when the profile ends below the LCL."""
    ascent = compute_ascent(pressure, temperature, dewpoint)
    if ascent is None:
        return None
    pressure, temperature, dewpoint, parcel = ascent
    lcl_hpa = compute_lcl_hpa(pressure, temperature, dewpoint)
    cape, cin = mpcalc.cape_cin(*ascent)

    start_mixing_ratio = mpcalc.saturation_mixing_ratio(pressure[0], dewpoint[0])
    mixing_ratio = np.minimum(start_mixing_ratio, mpcalc.saturation_mixing_ratio(pressure, parcel))
    virtual_parcel = mpcalc.virtual_temperature(parcel, mixing_ratio)
    environment = mpcalc.virtual_temperature_from_dewpoint(pressure, temperature, dewpoint)
    # lfc and el derive an LCL from their inputs; the same dewpoint depression keeps it in position.
    arrays = (pressure, environment, dewpoint + (virtual_parcel[0] - parcel[0]), virtual_parcel)
    lfc_hpa = get_magnitude(mpcalc.lfc(*arrays, which="bottom")[0], "hPa")

    is_deep = pressure.m[-1] <= CAPE_REQUIRED_TOP_HPA
    is_truncated = bool(virtual_parcel[-1] > environment[-1])
    return LiftedParcel(
        Parcel(path=create_path(pressure, parcel, virtual_parcel, environment), is_truncated=is_truncated),
        cape=max(0.0, cape.m) if is_deep else None,
        cin=cin.m if is_deep or lfc_hpa else None,
        lcl_hpa=lcl_hpa,
        lfc_hpa=lfc_hpa and min(lfc_hpa, lcl_hpa),
        el_hpa=get_magnitude(mpcalc.el(*arrays)[0], "hPa") if is_deep and lfc_hpa else None,
    )


def lift_surface_parcel(column: Column) -> LiftedParcel | None:
    return lift_parcel(*column.get_arrays()) if column.moisture_depth_hpa > 0 else None


def lift_mixed_layer_parcel(column: Column) -> LiftedParcel | None:
    """As in MetPy's mixed_layer_cape_cin, the mixed parcel replaces the levels that it averages."""
    if column.moisture_depth_hpa < MIXED_LAYER_DEPTH_HPA:
        return None
    start_index = int(np.sum(column.pressure.m >= column.pressure.m[0] - MIXED_LAYER_DEPTH_HPA))
    pairs = zip(mpcalc.mixed_parcel(*column.get_arrays()), column.get_arrays(start_index), strict=True)
    return lift_parcel(*(concatenate(pair) for pair in pairs))


def lift_most_unstable_parcel(column: Column) -> LiftedParcel | None:
    if column.moisture_depth_hpa < MOST_UNSTABLE_DEPTH_HPA:
        return None
    start_index = mpcalc.most_unstable_parcel(*column.get_arrays())[3]
    return lift_parcel(*column.get_arrays(start_index))
