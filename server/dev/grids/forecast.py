"""The simulated analyses and models. Every run forecasts the same weather without error."""

from datetime import timedelta

import numpy as np

from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import Grid
from dev.grids.atmosphere import Atmosphere
from dev.grids.lattice import Field, Lattice
from dev.grids.storm_fields import Core, combine_maxima, draw_cores, draw_echoes

STEPS_DEG = {"rtma": 0.07, "hrrr": 0.05, "rrfs": 0.05, "rap": 0.14, "gfs": 0.25, "ecmwf": 0.25}
COLD_POOL = Core(peak=1, radius_km=20, ahead_km=9, left_km=7)
UPDRAFT = Core(peak=260, radius_km=5)
RAIN = Core(peak=38, radius_km=12, ahead_km=9, left_km=10)
ACCUMULATION_STEP_COUNT = 4


def draw_core_field(lattice: Lattice, frame: Frame, core: Core, hour_count: int = 0) -> Field:
    stamps = draw_cores(lattice, frame.valid_time, core, timedelta(hours=hour_count))
    return combine_maxima(np.zeros(lattice.shape, np.float32), stamps)


def get_steady_dbz(atmosphere: Atmosphere) -> Field:
    dbz = 75 * atmosphere.ascent - 48 + 6 * atmosphere.sample_texture(4, 14, 0.4)
    return np.where(dbz > 5, dbz, np.float32(-20))


def accumulate_precipitation_mm(lattice: Lattice, frame: Frame) -> Field:
    total_mm = draw_core_field(lattice, frame, RAIN, min(frame.forecast_hour, 6))
    step_h = frame.forecast_hour / ACCUMULATION_STEP_COUNT
    for index in range(ACCUMULATION_STEP_COUNT):
        atmosphere = Atmosphere(*lattice.axes, frame.time + timedelta(hours=step_h * (index + 0.5)))
        total_mm += (
            step_h * np.maximum(atmosphere.ascent + 0.1 * atmosphere.sample_texture(2, 15) - 0.5, 0) * 3
        )
    return total_mm


def create_fields(lattice: Lattice, frame: Frame) -> tuple[Field, ...]:
    atmosphere = Atmosphere(*lattice.axes, frame.valid_time)
    match frame.product_id:
        case "temperature":
            cooling_c = 8 * draw_core_field(lattice, frame, COLD_POOL)
            return (np.maximum(atmosphere.temperature_c - cooling_c, atmosphere.dewpoint_c),)
        case "dewpoint":
            return (atmosphere.dewpoint_c,)
        case "wind":
            return atmosphere.wind_mps
        case "gust":
            return (1.45 * np.hypot(*atmosphere.wind_mps) + 14 * draw_core_field(lattice, frame, COLD_POOL),)
        case "pressure":
            return (atmosphere.pressure_hpa,)
        case "cape" | "mucape":
            return (atmosphere.cape,)
        case "cin":
            return (atmosphere.cin,)
        case "helicity-1km":
            return (0.6 * atmosphere.helicity,)
        case "helicity-3km":
            return (atmosphere.helicity,)
        case "shear-6km":
            return atmosphere.shear_mps
        case "updraft-helicity":
            return (draw_core_field(lattice, frame, UPDRAFT, 1),)
        case "precipitation-total":
            return (accumulate_precipitation_mm(lattice, frame),)
        case _:
            dbz = combine_maxima(get_steady_dbz(atmosphere), draw_echoes(lattice, frame.valid_time, 2.5))
            return (dbz,)


def create_forecast_grids(frame: Frame) -> list[Grid]:
    lattice = Lattice(frame.dataset.bounds, STEPS_DEG[frame.dataset.id])
    return [Grid(lattice.geometry, field) for field in create_fields(lattice, frame)]
