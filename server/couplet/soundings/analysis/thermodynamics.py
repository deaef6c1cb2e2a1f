import metpy.calc as mpcalc
import numpy as np

from couplet.soundings.analysis.column import Column, Indices, get_magnitude
from couplet.soundings.profile import Profile, interpolate_by_pressure

# The air above this level holds a few percent of the column's water.
PRECIPITABLE_WATER_REQUIRED_TOP_HPA = 400
HAIL_GROWTH_BOTTOM_C = -10
HAIL_GROWTH_TOP_C = -30


def find_isotherm_hpa(column: Column, isotherm_c: float) -> float | None:
    """Return the lowest level that is at `isotherm_c` or colder."""
    pressure_hpa, temperature_c = column.pressure.m, column.temperature.m
    colder_indices = np.flatnonzero(temperature_c <= isotherm_c)
    if len(colder_indices) == 0:
        return None
    pair = [colder_indices[0], max(colder_indices[0] - 1, 0)]
    return float(np.exp(np.interp(isotherm_c, temperature_c[pair], np.log(pressure_hpa[pair]))))


def compute_lapse_rate(profile: Profile, column: Column, bottom_hpa: float, top_hpa: float) -> float | None:
    if bottom_hpa > column.pressure.m[0] or top_hpa < column.top_hpa:
        return None
    bottom_c, top_c = interpolate_by_pressure([bottom_hpa, top_hpa], column.pressure.m, column.temperature.m)
    depth_m = profile.get_height_agl_m(top_hpa) - profile.get_height_agl_m(bottom_hpa)
    return float(1000 * (bottom_c - top_c) / depth_m)


def compute_downdraft_cape(column: Column) -> float | None:
    """MetPy starts the downdraft between 700 and 500 hPa."""
    if column.pressure.m[0] <= 700 or column.moisture_top_hpa > 500:
        return None
    return max(0.0, float(mpcalc.downdraft_cape(*column.get_arrays())[0].m))


def compute_precipitable_water_mm(column: Column) -> float | None:
    if column.moisture_top_hpa > PRECIPITABLE_WATER_REQUIRED_TOP_HPA:
        return None
    return get_magnitude(mpcalc.precipitable_water(column.pressure, column.dewpoint), "mm")


def compute_thermodynamic_indices(profile: Profile, column: Column) -> Indices:
    freezing_hpa = find_isotherm_hpa(column, 0)
    log_pressure_3_km = np.interp(3000, profile.height_agl_m, np.log(profile.pressure_hpa), right=-np.inf)
    return {
        "downdraft_cape": compute_downdraft_cape(column),
        "precipitable_water_mm": compute_precipitable_water_mm(column),
        "lapse_rate_0_to_3_km_c_per_km": compute_lapse_rate(
            profile, column, column.pressure.m[0], np.exp(log_pressure_3_km)
        ),
        "lapse_rate_700_to_500_hpa_c_per_km": compute_lapse_rate(profile, column, 700, 500),
        "freezing_level_hpa": freezing_hpa,
        "freezing_level_agl_m": freezing_hpa and profile.get_height_agl_m(freezing_hpa),
        "hail_growth_bottom_hpa": find_isotherm_hpa(column, HAIL_GROWTH_BOTTOM_C),
        "hail_growth_top_hpa": find_isotherm_hpa(column, HAIL_GROWTH_TOP_C),
    }
