"""Composite parameters, with the effective inflow layer of Thompson, Mead and Edwards (2007)."""

import metpy.calc as mpcalc
import numpy as np
from metpy.units import units

from couplet.soundings.analysis.column import Column, Indices, Quantity, get_magnitude
from couplet.soundings.analysis.kinematics import Winds
from couplet.soundings.analysis.parcels import MOST_UNSTABLE_DEPTH_HPA, LiftedParcel, compute_ascent
from couplet.soundings.profile import Profile

INFLOW_MIN_CAPE = 100
INFLOW_MIN_CIN = -250
# Each candidate level costs one parcel ascent, so only one level per interval is lifted.
INFLOW_INTERVAL_HPA = 10
MAX_EL_AGL_M = 16_000


def compute_significant_tornado(indices: Indices) -> float | None:
    """The fixed-layer form."""
    input_units = {
        "surface_based_cape": "J/kg",
        "surface_based_lcl_agl_m": "m",
        "srh_0_to_1_km": "m^2/s^2",
        "shear_0_to_6_km_mps": "m/s",
    }
    if any(indices.get(name) is None for name in input_units):
        return None
    inputs = [units.Quantity(indices[name], unit) for name, unit in input_units.items()]
    return get_magnitude(mpcalc.significant_tornado(*inputs), "dimensionless")


def is_inflow_level(column: Column, index: int) -> bool:
    ascent = compute_ascent(*column.get_arrays(index))
    if ascent is None:
        return False
    cape, cin = mpcalc.cape_cin(*ascent)
    return bool(cape.m >= INFLOW_MIN_CAPE and cin.m >= INFLOW_MIN_CIN)


def find_inflow_layer_m(profile: Profile, column: Column) -> tuple[float, float] | None:
    """Return the bottom and top of the lowest run of levels whose parcels can feed an updraft."""
    depth_hpa = column.pressure.m[0] - column.pressure.m
    _, candidate_indices = np.unique(depth_hpa // INFLOW_INTERVAL_HPA, return_index=True)
    heights_m: list[float] = []
    for index in candidate_indices[depth_hpa[candidate_indices] <= MOST_UNSTABLE_DEPTH_HPA]:
        if is_inflow_level(column, index):
            heights_m.append(profile.get_height_agl_m(column.pressure.m[index]))
        elif heights_m:
            break
    return (heights_m[0], heights_m[-1]) if heights_m else None


def compute_effective_shear_mps(winds: Winds, bottom_m: float, el_agl_m: float) -> float | None:
    return winds.compute_shear_mps(bottom_m, (bottom_m + el_agl_m) / 2)


def compute_min_effective_shear_mps(winds: Winds, bottom_m: float, profile_top_m: float) -> float | None:
    """The lowest value over every EL that is possible above a profile that ends inside the updraft."""
    el_heights_m = np.linspace(profile_top_m, max(profile_top_m, MAX_EL_AGL_M), 12)
    shears_mps = [compute_effective_shear_mps(winds, bottom_m, height_m) for height_m in el_heights_m]
    return None if None in shears_mps else min(shear for shear in shears_mps if shear is not None)


def compute_supercell_indices(
    profile: Profile, column: Column, winds: Winds, right_mover: Quantity, most_unstable: LiftedParcel
) -> Indices:
    if most_unstable.cape is None or right_mover is None:
        return {}
    layer_m = find_inflow_layer_m(profile, column) if most_unstable.cape >= INFLOW_MIN_CAPE else None
    if layer_m is None:
        return {"supercell_composite": 0.0}
    helicity = winds.compute_helicity(*layer_m, right_mover)
    indices = {"effective_srh": helicity}
    if most_unstable.el_hpa is None:
        shear_mps = compute_min_effective_shear_mps(
            winds, layer_m[0], profile.get_height_agl_m(column.top_hpa)
        )
    else:
        shear_mps = compute_effective_shear_mps(
            winds, layer_m[0], profile.get_height_agl_m(most_unstable.el_hpa)
        )
        indices["effective_shear_mps"] = shear_mps
    if helicity is not None and shear_mps is not None:
        composite = mpcalc.supercell_composite(
            most_unstable.cape * units("J/kg"), helicity * units("m^2/s^2"), shear_mps * units("m/s")
        )
        indices["supercell_composite"] = get_magnitude(composite, "dimensionless")
    return indices
