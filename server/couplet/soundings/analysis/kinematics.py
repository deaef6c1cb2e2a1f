from dataclasses import dataclass

import metpy.calc as mpcalc
import numpy as np
from metpy.units import units

from couplet.soundings.analysis.column import Indices, Quantity, get_magnitude
from couplet.soundings.profile import Profile

# The standard levels at 700 and 500 hPa are about 2,700 m apart.
MAX_GAP_M = 3000
BUNKERS_DEPTH_M = 6000


def create_layer(bottom_m: float, top_m: float) -> dict[str, Quantity]:
    # With integer bounds, MetPy truncates the layer's pressures to integers.
    return {"bottom": float(bottom_m) * units.m, "depth": float(top_m - bottom_m) * units.m}


@dataclass(frozen=True)
class Winds:
    """The levels that report a wind. Heights are above ground."""

    pressure: Quantity
    height: Quantity
    u: Quantity
    v: Quantity

    def covers(self, top_m: float) -> bool:
        """Whether winds run from the surface to `top_m` with no gap that hides the layer's shape."""
        height_m = self.height.m
        if len(height_m) < 2 or height_m[0] > 0 or height_m[-1] < top_m:
            return False
        max_gap_m = min(max(top_m, 1000), MAX_GAP_M)
        return bool(np.all(np.diff(height_m)[height_m[:-1] < top_m] <= max_gap_m))

    def compute_shear_mps(self, bottom_m: float, top_m: float) -> float | None:
        if not self.covers(top_m):
            return None
        layer = create_layer(bottom_m, top_m)
        shear = mpcalc.bulk_shear(self.pressure, self.u, self.v, height=self.height, **layer)
        return get_magnitude(mpcalc.wind_speed(*shear), "m/s")

    def compute_helicity(self, bottom_m: float, top_m: float, motion: Quantity) -> float | None:
        if motion is None or not self.covers(top_m):
            return None
        layer = create_layer(bottom_m, top_m)
        helicities = mpcalc.storm_relative_helicity(
            self.height, self.u, self.v, storm_u=motion[0], storm_v=motion[1], **layer
        )
        return get_magnitude(helicities[2], "m^2/s^2")

    def compute_storm_motions(self) -> dict[str, Quantity]:
        """Return the Bunkers motions. Without shear, the two movers have no direction and are left out."""
        if not self.covers(BUNKERS_DEPTH_M):
            return {}
        with np.errstate(divide="ignore", invalid="ignore"):
            motions = mpcalc.bunkers_storm_motion(self.pressure, self.u, self.v, self.height)
        named_motions = zip(("right_mover", "left_mover", "mean_wind"), motions, strict=True)
        return {name: motion for name, motion in named_motions if np.isfinite(motion.m).all()}


def create_winds(profile: Profile) -> Winds:
    has_wind = np.isfinite(profile.wind_speed_mps)
    direction_rad, speed_mps = np.radians(profile.wind_direction_deg), profile.wind_speed_mps
    return Winds(
        units.Quantity(profile.pressure_hpa[has_wind], "hPa"),
        units.Quantity(profile.height_agl_m[has_wind], "m"),
        units.Quantity((-speed_mps * np.sin(direction_rad))[has_wind], "m/s"),
        units.Quantity((-speed_mps * np.cos(direction_rad))[has_wind], "m/s"),
    )


def compute_kinematic_indices(winds: Winds, motions: dict[str, Quantity]) -> Indices:
    indices = {
        "shear_0_to_1_km_mps": winds.compute_shear_mps(0, 1000),
        "shear_0_to_6_km_mps": winds.compute_shear_mps(0, 6000),
        "srh_0_to_1_km": winds.compute_helicity(0, 1000, motions.get("right_mover")),
        "srh_0_to_3_km": winds.compute_helicity(0, 3000, motions.get("right_mover")),
    }
    for name, motion in motions.items():
        indices[f"{name}_u_mps"], indices[f"{name}_v_mps"] = motion.m_as("m/s")
    return indices
