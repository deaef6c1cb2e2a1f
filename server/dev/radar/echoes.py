"""What the radar measures at a set of gates, in a supercell and in clear air."""

import math
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from couplet.radar.schemas import ProductCode
from dev.radar.textures import TEMPLATE_HEADING_DEG, Field, sample_noise, sample_speckle, sample_template
from dev.storms import Storm

MESOCYCLONE_RADIUS_KM = 2.1
TORNADO_RADIUS_KM = 0.45
DEBRIS_RADIUS_KM = 1.05


@dataclass(frozen=True)
class Gates:
    """Flat arrays of equal length. Offsets are from the radar."""

    east_km: Field
    north_km: Field
    ground_range_km: Field
    height_km: Field
    generator: np.random.Generator

    def draw_speckle(self) -> Field:
        return sample_speckle(self.generator, len(self.east_km))

    def project_wind(self, east_mps: Field | float = 0, north_mps: Field | float = 0) -> Field:
        """Return the radial velocity of the given wind plus an environment that veers with height."""
        shear_fraction = self.height_km / (self.height_km + 2.5)
        total_east_mps = east_mps - 4 + 34 * shear_fraction
        total_north_mps = north_mps + 9 + 9 * shear_fraction
        radial_mps: Field = (
            total_east_mps * self.east_km + total_north_mps * self.north_km
        ) / self.ground_range_km
        return radial_mps


class ClearAirEcho:
    """Insects and residual ground clutter near the radar."""

    def __init__(self, gates: Gates, seed: int) -> None:
        self.gates = gates
        patches = sample_noise(gates.east_km, gates.north_km, 0.2, seed, seed // 1024)
        clutter_db = 22 * np.maximum(
            gates.draw_speckle() + 0.7 * patches - 2.4 - gates.ground_range_km / 22, 0
        )
        insects_dbz = 4 - 6 * gates.height_km - 0.2 * gates.ground_range_km + 3 * patches
        self.dbz: Field = insects_dbz + 3.2 * gates.draw_speckle() + np.minimum(clutter_db, 30)

    def measure(self, product_code: ProductCode) -> Field:
        speckle = self.gates.draw_speckle()
        match product_code:
            case "REF":
                return self.dbz
            case "VEL":
                return self.gates.project_wind() + 1.1 * speckle
            case "SW":
                return 2.5 + 1.6 * speckle
            case "ZDR":
                return 3.5 + 2.4 * speckle
            case "CC":
                return 0.68 + 0.17 * speckle
            case "PHI":
                return 95 + 38 * speckle
            case _:
                raise ValueError(f"product_code {product_code} is not a base moment")


class SupercellEcho:
    def __init__(self, gates: Gates, storm: Storm, time: datetime, center_km: tuple[float, float]) -> None:
        self.gates, self.storm = gates, storm
        self.age_min = (time - storm.start_time).total_seconds() / 60
        self.intensity = storm.get_intensity(time)
        self.east_km, self.north_km = gates.east_km - center_km[0], gates.north_km - center_km[1]
        self.distance_km = np.hypot(self.east_km, self.north_km)
        # Small-scale structure streams downwind through the storm.
        self.texture = self._sample_noise(0.16, 0, drift_km_per_min=0.3)
        self.tornado_strength = max(0.0, 4 * self.intensity - 3) if storm.is_tornadic else 0.0
        debris_shape = np.exp(-(np.minimum(self.distance_km / DEBRIS_RADIUS_KM + 0.2 * self.texture, 2) ** 4))
        self.debris_fraction = self.tornado_strength * debris_shape * np.clip(2.5 - gates.height_km / 2, 0, 1)
        precipitation_dbz = self._compute_precipitation_dbz()
        self.mean_dbz = precipitation_dbz + self.debris_fraction * (66 - precipitation_dbz)
        self.weakness = np.clip((22 - self.mean_dbz) / 22, 0, 1)
        self.dbz: Field = self.mean_dbz + (2.1 + 1.4 * self.weakness) * gates.draw_speckle()

    def measure(self, product_code: ProductCode) -> Field:
        speckle = self.gates.draw_speckle()
        hail_fraction = np.clip((self.mean_dbz - 54) / 9, 0, 1)
        values: Field
        match product_code:
            case "REF":
                values = self.dbz
            case "VEL":
                turbulence = 1 + 2.5 * self.intensity / (1 + (self.distance_km / 5) ** 2)
                gusts_mps = 1.5 * self.texture + 0.7 * self._sample_noise(0.05, 3, 0.3) + 0.6 * speckle
                values = self._compute_radial_velocity() + turbulence * gusts_mps + self.weakness * speckle
            case "SW":
                shear_mps = 9 * self.intensity / (1 + (self.distance_km / 2.6) ** 2)
                values = 2 + shear_mps + 0.6 * self.texture + (0.8 + self.weakness) * speckle
            case "ZDR":
                rain_db = np.clip((self.mean_dbz - 12) / 11, 0.2, 4) * (1 - 0.85 * hail_fraction)
                rain_db *= np.clip(4.2 - self.gates.height_km, 0.1, 1) * (1 - self.debris_fraction)
                values = rain_db + (0.35 + 1.2 * self.weakness) * speckle
            case "CC":
                melting_fraction = np.clip(1 - np.abs(self.gates.height_km - 3.6) / 0.5, 0, 1)
                loss = 0.009 + 0.05 * hail_fraction + 0.035 * melting_fraction + 0.52 * self.debris_fraction
                values = 1 - loss + (0.005 + 0.25 * loss + 0.06 * self.weakness**2) * speckle
            case "PHI":
                values = (
                    self._compute_phase_deg()
                    + (2.5 + 12 * self.weakness + 50 * self.debris_fraction) * speckle
                )
            case _:
                raise ValueError(f"product_code {product_code} is not a base moment")
        return values

    def _sample_noise(self, cell_km: float, layer: int, drift_km_per_min: float) -> Field:
        drift = self.age_min * drift_km_per_min / cell_km
        column, row = self.storm.seed % 1024 + 311 * layer, self.storm.seed // 1024 + 173 * layer
        return sample_noise(self.east_km, self.north_km, cell_km, column - drift, row - 0.6 * drift)

    def _compute_precipitation_dbz(self) -> Field:
        height_km = self.gates.height_km
        east_warp, north_warp = self._sample_noise(0.4, 1, 0.25), self._sample_noise(0.4, 2, -0.1)
        # The distortion vanishes at the mesocyclone, so the hook stays at the storm's position.
        warp_km = np.minimum(0.1 * self.distance_km, 2.3)
        overhang_km = 0.5 * np.maximum(height_km - 2, 0)
        east, north = self.east_km + warp_km * east_warp, self.north_km + warp_km * north_warp + overhang_km
        angle = math.radians(self.storm.heading_deg - TEMPLATE_HEADING_DEG)
        scale = self.storm.size_factor * (0.55 + 0.45 * self.intensity)
        cosine, sine = math.cos(angle) / scale, math.sin(angle) / scale
        east, north = east * cosine - north * sine, east * sine + north * cosine
        hook_loss_db = 45 * (1 - self.intensity) + 4 * np.maximum(height_km - 3, 0)
        dbz = np.maximum(
            sample_template("body", east, north), sample_template("hook", east, north) - hook_loss_db
        )
        cells_dbz = sample_template("cells", east, north) - 16 + 15 * np.minimum(north_warp, 2.4)
        dbz = np.maximum(dbz, cells_dbz) + 2.8 * self.texture - 1.5
        faded_dbz: Field = dbz - 62 * (1 - self.intensity) ** 3 - 0.55 * np.maximum(height_km - 4, 0) ** 2
        return faded_dbz

    def _compute_radial_velocity(self) -> Field:
        # The beam widens with range, which smears the tornado's circulation.
        tornado_radius_km = np.maximum(TORNADO_RADIUS_KM, 0.007 * self.gates.ground_range_km)
        tornado_mps = 40 * self.tornado_strength * np.sqrt(TORNADO_RADIUS_KM / tornado_radius_km)
        rotation = self._compute_angular_speed(24 * self.intensity, MESOCYCLONE_RADIUS_KM)
        rotation += self._compute_angular_speed(tornado_mps, tornado_radius_km)
        rotation *= np.clip(1.5 - self.gates.height_km / 7, 0, 1)
        # Air converges on the updraft near the ground and diverges at the storm top.
        divergence = self._compute_angular_speed(1.8 * self.intensity * (self.gates.height_km - 4), 7)
        return self.gates.project_wind(
            divergence * self.east_km - rotation * self.north_km,
            divergence * self.north_km + rotation * self.east_km,
        )

    def _compute_angular_speed(self, peak_mps: Field | float, radius_km: Field | float) -> Field:
        """Return speed divided by distance, for a vortex whose speed is `peak_mps` at `radius_km`."""
        relative_distance = self.distance_km / radius_km
        angular_speed: Field = (
            2.1 * peak_mps / radius_km / (1 + 1.1 * relative_distance**2 * np.sqrt(relative_distance))
        )
        return angular_speed

    def _compute_phase_deg(self) -> Field:
        """The phase accumulates through the core and keeps its value behind it."""
        gates = self.gates
        east_km, north_km = self.east_km - 5, self.north_km - 11
        along_beam_km = (east_km * gates.east_km + north_km * gates.north_km) / gates.ground_range_km
        across_beam_km = (east_km * gates.north_km - north_km * gates.east_km) / gates.ground_range_km
        core_shift_deg = 45 * self.intensity / (1 + (across_beam_km / 8) ** 2)
        phase_deg: Field = 60 + core_shift_deg * (1 + np.tanh(along_beam_km / 7)) * np.clip(
            5 - gates.height_km, 0.2, 1
        )
        return phase_deg
