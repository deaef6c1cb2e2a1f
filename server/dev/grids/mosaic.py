"""The simulated MRMS products."""

from datetime import timedelta
from functools import cache

import numpy as np
from numpy.typing import NDArray

from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import NOTHING_DETECTED, Grid
from couplet.layers.grids.schemas import GridProductId
from couplet.layers.grids.value_tables import NOTHING_DETECTED_CODE
from dev.grids.lattice import Lattice
from dev.grids.storm_fields import Core, Stamps, draw_cores, draw_echoes
from dev.storms import get_storm_sites

STEP_DEG = 0.01
RADAR_RANGE_KM = 420
HOUR, DAY = timedelta(hours=1), timedelta(days=1)
HAIL = Core(peak=72, radius_km=4.2, ahead_km=3.5, left_km=8)
LOW_LEVEL_ROTATION = Core(peak=27, radius_km=2.2)
CORES: dict[GridProductId, tuple[Core, timedelta]] = {
    "precipitation-1h": (Core(peak=42, radius_km=9, ahead_km=9, left_km=10), HOUR),
    "precipitation-24h": (Core(peak=110, radius_km=11, ahead_km=9, left_km=10), DAY),
    "hail-size": (HAIL, timedelta()),
    "hail-swath-1h": (HAIL, HOUR),
    "hail-swath-24h": (HAIL, DAY),
    "hail-probability": (Core(peak=125, radius_km=5.5, ahead_km=3.5, left_km=8), timedelta()),
    "low-level-rotation": (LOW_LEVEL_ROTATION, timedelta()),
    "mid-level-rotation": (Core(peak=22, radius_km=3, ahead_km=0.5, left_km=1.5), timedelta()),
    "rotation-track-1h": (LOW_LEVEL_ROTATION, HOUR),
    "rotation-track-24h": (LOW_LEVEL_ROTATION, DAY),
}


@cache
def create_coverage(lattice: Lattice) -> NDArray[np.bool_]:
    is_covered = np.zeros(lattice.shape, bool)
    for site in get_storm_sites():
        if patch := lattice.find_patch(site.lon, site.lat, RADAR_RANGE_KM, RADAR_RANGE_KM):
            is_covered[patch.cells] |= patch.east_km**2 < RADAR_RANGE_KM**2 - patch.north_km**2
    return is_covered


def draw_product(lattice: Lattice, frame: Frame) -> Stamps:
    """Yield values in the product's unit, and NOTHING_DETECTED below its sensitivity."""
    if frame.product_id in CORES:
        core, duration = CORES[frame.product_id]
        limit = 100 if frame.product_id == "hail-probability" else np.inf
        for patch, values in draw_cores(lattice, frame.time, core, duration):
            yield patch, np.where(values > core.peak / 50, np.minimum(values, limit), NOTHING_DETECTED)
        return
    height_km = 2.5 if frame.product_id == "composite-reflectivity" else 0.7
    for patch, dbz in draw_echoes(lattice, frame.time, height_km):
        # Z = 300 R^1.4, capped where hail dominates the echo.
        is_rate = frame.product_id == "precipitation-rate"
        values = (10 ** (np.minimum(dbz, 53) / 10) / 300) ** (1 / 1.4) if is_rate else dbz
        yield patch, values


def create_mosaic_grid(frame: Frame) -> Grid:
    lattice, table = Lattice(frame.dataset.bounds, STEP_DEG), frame.product.table
    codes = create_coverage(lattice) * np.uint8(NOTHING_DETECTED_CODE)
    for patch, values in draw_product(lattice, frame):
        np.maximum(codes[patch.cells], np.rint(table.encode(values)).astype(np.uint8), out=codes[patch.cells])
    return Grid(lattice.geometry, codes, np.array([np.nan, NOTHING_DETECTED, *table.values]))
