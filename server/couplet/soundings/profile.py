"""Quality control: reported levels become arrays that run from the surface upward."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from couplet.errors import NotFoundError
from couplet.soundings.launch import Launch

Floats = NDArray[np.float64]

# In the order of ReportedLevel. A value outside its range is a fill value or a transmission error.
VALID_RANGES = np.array([(1, 1100), (-500, 60_000), (-120, 60), (-150, 40), (0, 360), (0, 200)])
# Gas constant of dry air over gravity: the scale height per kelvin.
SCALE_HEIGHT_M_PER_K = 29.27
ZERO_CELSIUS_K = 273.15
SURFACE_TOLERANCE_HPA = 3
MAX_HEIGHT_ERROR_M = 300
MIN_HEIGHT_STEP_M = 0.01


@dataclass(frozen=True)
class Profile:
    """Pressure decreases and height increases strictly. Missing measurements are NaN."""

    pressure_hpa: Floats
    height_agl_m: Floats
    temperature_c: Floats
    dewpoint_c: Floats
    wind_direction_deg: Floats
    wind_speed_mps: Floats
    surface_height_m: float | None

    def get_height_agl_m(self, pressure_hpa: float) -> float:
        return float(interpolate_by_pressure(pressure_hpa, self.pressure_hpa, self.height_agl_m))


def interpolate_by_pressure(target_hpa: ArrayLike, pressure_hpa: Floats, values: Floats) -> Floats:
    """Interpolate the finite `values` in log pressure; beyond their ends, repeat the end value."""
    is_known = np.isfinite(values)
    return np.asarray(np.interp(-np.log(target_hpa), -np.log(pressure_hpa[is_known]), values[is_known]))


def merge_duplicate_pressures(table: Floats) -> Floats:
    """Sort by decreasing pressure. Among rows of one pressure, the first value of each column is kept."""
    rows: dict[float, Floats] = {}
    for row in table:
        earlier_row = rows.get(row[0], row)
        rows[row[0]] = np.where(np.isnan(earlier_row), row, earlier_row)
    return np.array([rows[pressure] for pressure in sorted(rows, reverse=True)]).reshape(-1, table.shape[1])


def drop_levels_below_ground(table: Floats) -> Floats:
    # A standard level below ground has only an extrapolated height.
    table = table[np.isfinite(table[:, 2:]).any(axis=1)]
    # Some reports add a wind level a few meters below the surface observation.
    temperature_hpa = table[np.isfinite(table[:, 2]), 0]
    if len(temperature_hpa) and table[0, 0] - temperature_hpa[0] <= SURFACE_TOLERANCE_HPA:
        table = table[table[:, 0] <= temperature_hpa[0]]
    return table


def compute_thickness_m(pressure_hpa: Floats, temperature_c: Floats) -> Floats:
    """Integrate the hypsometric equation upward. The standard atmosphere covers missing temperatures."""
    standard_k = np.maximum(288.15 * (pressure_hpa / 1013.25) ** 0.19, 216.65)
    anomaly_k = temperature_c + ZERO_CELSIUS_K - standard_k
    temperature_k = standard_k
    if np.isfinite(anomaly_k).any():
        temperature_k = standard_k + interpolate_by_pressure(pressure_hpa, pressure_hpa, anomaly_k)
    mean_k = (temperature_k[1:] + temperature_k[:-1]) / 2
    return np.append(0, np.cumsum(-SCALE_HEIGHT_M_PER_K * mean_k * np.diff(np.log(pressure_hpa))))


def complete_heights(
    pressure_hpa: Floats, height_m: Floats, temperature_c: Floats
) -> tuple[Floats, float | None]:
    """Return the heights above ground and the surface height. Missing and implausible ones are computed."""
    thickness_m = compute_thickness_m(pressure_hpa, temperature_c)
    is_reported = np.isfinite(height_m)
    if not is_reported.any():
        return thickness_m, None
    offset_m = (height_m - thickness_m)[is_reported]
    median_m = np.median(np.lib.stride_tricks.sliding_window_view(np.pad(offset_m, 2, "reflect"), 5), axis=1)
    offset_m = np.where(np.abs(offset_m - median_m) > MAX_HEIGHT_ERROR_M, median_m, offset_m)
    complete_m = thickness_m + interpolate_by_pressure(pressure_hpa, pressure_hpa[is_reported], offset_m)
    ramp_m = MIN_HEIGHT_STEP_M * np.arange(len(complete_m))
    increasing_m = np.maximum.accumulate(complete_m - ramp_m) + ramp_m
    return increasing_m - increasing_m[0], float(increasing_m[0])


def create_profile(launch: Launch) -> Profile:
    table = np.array(launch.levels, dtype=float).reshape(-1, len(VALID_RANGES))
    table[(table < VALID_RANGES[:, 0]) | (table > VALID_RANGES[:, 1])] = np.nan
    table[np.isnan(table[:, 4:]).any(axis=1), 4:] = np.nan
    table = merge_duplicate_pressures(table[np.isfinite(table[:, 0])])
    table = drop_levels_below_ground(table)
    if len(table) < 2:
        raise NotFoundError(f"the {launch.station_id} sounding has fewer than 2 measured levels")
    pressure_hpa, height_m, temperature_c, dewpoint_c, direction_deg, speed_mps = table.T
    height_agl_m, surface_height_m = complete_heights(pressure_hpa, height_m, temperature_c)
    dewpoint_c = np.where(dewpoint_c > temperature_c, temperature_c, dewpoint_c)
    return Profile(
        pressure_hpa, height_agl_m, temperature_c, dewpoint_c, direction_deg, speed_mps, surface_height_m
    )
