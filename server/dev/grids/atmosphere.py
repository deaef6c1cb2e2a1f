"""The large-scale weather: travelling waves, and a Plains low with two fronts and a dryline."""

import math
from datetime import datetime
from functools import cached_property

import numpy as np

from dev.grids.lattice import Field, sample_texture, wrap_longitude
from dev.storms import EPOCH


def smooth_step(distance: Field) -> Field:
    """Rise from 0 to 1 as `distance` goes from about -2 to 2."""
    return 0.5 + 0.5 * np.tanh(distance)


class Atmosphere:
    """Fields for a row of longitudes and a column of latitudes. Distances are in degrees."""

    def __init__(self, lon: Field, lat: Field, time: datetime) -> None:
        self.lon, self.lat = lon, lat
        self.hours = (time - EPOCH).total_seconds() / 3600
        # The low circles over Kansas, so central Oklahoma stays in the warm sector.
        phase = self.hours * math.tau / 60
        self.east = wrap_longitude(lon + 100.2 - 1.2 * math.cos(phase)) * 0.8
        self.north = lat - 39.6 - 0.9 * math.sin(phase)
        self.daylight = np.cos((self.hours % 24 + lon / 15 - 15) * math.pi / 12)

    def sample_texture(self, repeat_count: int, layer: int, degrees_per_hour: float = 0) -> Field:
        return sample_texture(self.lon, self.lat, repeat_count, layer, degrees_per_hour * self.hours)

    @cached_property
    def influence(self) -> Field:
        """1 near the low, and 0 where only the waves matter."""
        return np.exp(-(((self.east - 3) / 22) ** 4)) * np.exp(-(((self.north + 2) / 15) ** 4))

    @cached_property
    def front_distance(self) -> Field:
        """Positive on the cold side of the cold front, west of the low, and of the warm front."""
        cold_front = np.minimum(self.east, 0)
        warm_front = np.maximum(self.east, 0)
        front_north = 0.75 * cold_front + 0.2 * warm_front - 0.012 * warm_front**2
        front_distance: Field = self.north - front_north + 0.22 * self.sample_texture(2, 1, 0.1)
        return front_distance

    @cached_property
    def cold_fraction(self) -> Field:
        width = 0.5 + 0.9 * smooth_step(self.east / 2)
        return smooth_step(self.front_distance / width) * self.influence

    @cached_property
    def dry_fraction(self) -> Field:
        dryline_east = 0.5 * self.daylight + 0.5 - 0.028 * (self.north + 3) ** 2
        distance = dryline_east - self.east + 0.14 * self.sample_texture(3, 2)
        dry_fraction: Field = smooth_step(distance / 0.35) * self.influence * (1 - self.cold_fraction)
        return dry_fraction

    @cached_property
    def moist_fraction(self) -> Field:
        """The tongue of Gulf air east of the dryline."""
        warm_fraction = np.maximum(self.influence - self.cold_fraction - self.dry_fraction, 0)
        moist_fraction: Field = warm_fraction * (0.35 + 0.65 * np.exp(-(((self.east - 2) / 7) ** 2)))
        return moist_fraction

    @cached_property
    def wave_phase(self) -> Field:
        lon = np.radians(self.lon - 0.45 * self.hours % 360)
        wave_phase: Field = (
            6 * lon + 1.3 * np.sin(2 * lon + self.lat / 25) - np.radians(2.5 * np.abs(self.lat))
        )
        return wave_phase

    @cached_property
    def wave_amplitude(self) -> Field:
        lon = np.radians(self.lon - 0.3 * self.hours % 360)
        track_distance = np.abs(self.lat) - 52 - 6 * np.sin(3 * lon + self.lat / 40)
        wave_amplitude: Field = (
            np.exp(-((track_distance / 13) ** 2)) * (0.85 + 0.3 * np.cos(2 * lon)) * (1 - self.influence)
        )
        return wave_amplitude

    @cached_property
    def temperature_c(self) -> Field:
        climate_c = 27.5 - 50 * np.sin(np.radians(self.lat)) ** 4 + 3.5 * self.daylight
        waves_c = 6 * self.wave_amplitude * np.cos(self.wave_phase)
        fronts_c = 5 * self.dry_fraction + 4.5 * self.moist_fraction - 7 * self.cold_fraction
        temperature_c: Field = climate_c + waves_c + fronts_c + 0.6 * self.sample_texture(2, 3)
        return temperature_c

    @cached_property
    def dewpoint_c(self) -> Field:
        depression_c = 7 + 3.2 * self.daylight + 19 * self.dry_fraction
        depression_c += 5 * self.cold_fraction * smooth_step(-self.east / 2) + 0.7 * self.sample_texture(2, 4)
        dewpoint_c: Field = self.temperature_c - np.maximum(depression_c, 0.3)
        return dewpoint_c

    @cached_property
    def pressure_hpa(self) -> Field:
        belts_hpa = 1013 + 7 * np.exp(-(((np.abs(self.lat) - 32) / 12) ** 2)) * (1 - 0.6 * self.influence)
        low_hpa = -21 / (1 + (self.east / 5.5) ** 2 + ((self.north + 0.8) / 6.5) ** 2) * self.influence
        ridge_hpa = 9 * self.cold_fraction * np.tanh(np.abs(self.front_distance) / 7)
        waves_hpa = 17 * self.wave_amplitude * np.sin(self.wave_phase)
        pressure_hpa: Field = (
            belts_hpa + low_hpa + ridge_hpa + waves_hpa + 0.25 * self.sample_texture(1, 5, 0.3)
        )
        return pressure_hpa

    @cached_property
    def wind_mps(self) -> tuple[Field, Field]:
        """Eastward and northward."""
        spin = 3.2 / (1 + (self.east**2 + self.north**2) / 12) * self.influence
        behind_front = self.cold_fraction * smooth_step(-self.east / 2)
        zonal_mps = -6 * np.cos(np.radians(4.2 * self.lat)) * (1 - self.influence)
        u = zonal_mps - spin * (self.north + 0.5 * self.east) * (1 - 0.8 * self.moist_fraction)
        u += 7 * self.dry_fraction - 4 * self.moist_fraction - 3 * self.cold_fraction + 8 * behind_front
        v = 9 * self.wave_amplitude * np.cos(self.wave_phase) * np.sign(self.lat) + 0.7 * spin * self.east
        v += 7 * self.moist_fraction + 6 * self.dry_fraction - 6 * behind_front
        return u + 0.7 * self.sample_texture(2, 6, 0.2), v + 0.7 * self.sample_texture(2, 7, 0.2)

    @cached_property
    def cape(self) -> Field:
        moisture = np.maximum(self.dewpoint_c - 9, 0)
        cape: Field = (
            np.minimum(moisture, 8) * (60 + 380 * self.moist_fraction**2) * (0.8 + 0.2 * self.daylight)
        )
        return cape

    @cached_property
    def cin(self) -> Field:
        cap = 70 - 45 * self.daylight + 9 * np.clip(-self.north - 5, 0, 8) + 130 * self.cold_fraction
        cin: Field = -np.tanh(self.cape / 500) * np.maximum(cap + 14 * self.sample_texture(2, 8), 0)
        return cin

    @cached_property
    def helicity(self) -> Field:
        warm_front = np.exp(-(((self.front_distance + 1) / 3.5) ** 2) - ((self.east - 3) / 4.5) ** 2)
        jet = self.moist_fraction * np.exp(-(((self.east - 2.5) / 5) ** 2) - ((self.north + 3) / 7) ** 2)
        helicity: Field = 45 + 230 * warm_front + 220 * jet + 14 * self.sample_texture(2, 9, 0.2)
        return helicity

    @cached_property
    def shear_mps(self) -> tuple[Field, Field]:
        jet = np.exp(-(((self.north + 3 - 0.35 * self.east) / 6) ** 2)) * np.exp(-((self.east / 20) ** 2))
        return 8 + 19 * jet + self.sample_texture(1, 10, 0.3), 10 * jet + 3 * np.cos(self.wave_phase)

    @cached_property
    def ascent(self) -> Field:
        """From 0 to 1: the large-scale lift that makes cloud and steady precipitation."""
        overrunning = np.exp(-(((self.front_distance - 3.5) / 3) ** 2) - ((self.east - 4) / 11) ** 2)
        tropics = 0.8 * np.exp(-(((self.lat - 6) / 4) ** 2))
        waves = self.wave_amplitude * np.maximum(np.cos(self.wave_phase + 0.7), 0)
        ascent: Field = np.minimum(overrunning + tropics + waves, 1)
        return ascent
