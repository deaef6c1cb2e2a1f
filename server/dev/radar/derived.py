"""The products that a radar's processor derives, here estimated from simulated reflectivity alone."""

import math
from dataclasses import replace
from datetime import datetime, timedelta
from threading import Lock

import numpy as np
from cachetools import LRUCache, cached

from couplet.radar.product_codes import (
    CATEGORICAL_PRODUCT_CODES,
    VOLUME_PRODUCT_CODES,
    HydrometeorClass,
    ProductCode,
)
from couplet.radar.schemas import RadarSite
from couplet.radar.sweep import FIRST_VALUE_CODE, NO_DATA_CODE, Sweep
from dev.radar.canvas import EFFECTIVE_EARTH_RADIUS_KM, Geometry
from dev.radar.rendering import render_sweep
from dev.radar.textures import Field

LOWEST_TILT_DEG = 0.5
MELTING_LAYER_KM = (3.1, 4.1)
# Above this reflectivity the echo is hail, which adds no rain.
HAIL_CAP_DBZ = 53
ACCUMULATION_STEP = timedelta(minutes=5)
ACCUMULATION_STEP_COUNTS: dict[ProductCode, int] = {"OHA": 12, "STA": 24}
# The lowest value that is shown and the step between codes.
SCALES: dict[ProductCode, tuple[float, float]] = {
    "KDP": (-2, 0.05),
    "HCA": (1, 1),
    "HHC": (1, 1),
    "CREF": (5, 0.5),
    "VIL": (0.2, 0.2),
    "ET": (1525, 305),
    "RATE": (0.25, 0.25),
    "OHA": (0.25, 0.25),
    "STA": (0.25, 0.25),
}


def compute_rain_rate(dbz: Field) -> Field:
    """Return mm/h by the convective relation Z = 300 R^1.4."""
    rate: Field = (10 ** (np.minimum(dbz, HAIL_CAP_DBZ) / 10) / 300) ** (1 / 1.4)
    return rate


def classify_hydrometeors(sweep: Sweep) -> Field:
    dbz = sweep.decode_values()
    range_km = (sweep.gate_start_m + np.arange(dbz.shape[1]) * sweep.gate_size_m) / 1000
    height_km = range_km * math.sin(math.radians(sweep.tilt_deg)) + range_km**2 / (
        2 * EFFECTIVE_EARTH_RADIUS_KM
    )
    is_melting, is_frozen = (height_km > limit_km for limit_km in MELTING_LAYER_KM)
    classes = [
        (np.isnan(dbz), np.nan),
        (dbz > 63, HydrometeorClass.LARGE_HAIL),
        (dbz > 56, HydrometeorClass.HAIL),
        (is_melting & (dbz > 42), HydrometeorClass.GRAUPEL),
        (is_frozen & (dbz < 15), HydrometeorClass.ICE_CRYSTALS),
        (is_frozen, HydrometeorClass.DRY_SNOW),
        (is_melting, HydrometeorClass.WET_SNOW),
        (dbz > 46, HydrometeorClass.HEAVY_RAIN),
        ((dbz < 12) & (height_km < 1.5), HydrometeorClass.BIOLOGICAL),
    ]
    conditions, values = zip(*classes, strict=True)
    return np.asarray(np.select(list(conditions), list(values), HydrometeorClass.RAIN), np.float32)


def estimate_values(product_code: ProductCode, sweep: Sweep) -> Field:
    dbz = sweep.decode_values()
    values: Field
    match product_code:
        case "HCA" | "HHC":
            values = classify_hydrometeors(sweep)
        case "KDP":
            values = np.where(dbz > 18, (compute_rain_rate(dbz) / 44) ** 1.22, np.nan)
        case "CREF":
            values = dbz + 4
        case "VIL":
            values = 3.44e-6 * 10 ** (np.minimum(dbz, 58) / 10 * 4 / 7) * 9000
        case "ET":
            values = np.where(dbz > 15, 3000 + 200 * dbz, np.nan)
        case _:
            values = compute_rain_rate(dbz)
    return values


# The frames of an accumulation loop share most of their sweeps.
@cached(LRUCache(128), key=lambda site, *arguments: (site.id, *arguments), lock=Lock())
def render_reflectivity(site: RadarSite, product_code: ProductCode, tilt_deg: float, time: datetime) -> Sweep:
    """Return the sweep from which `product_code` is estimated."""
    gate_size_m, beam_deg = (
        (1000, LOWEST_TILT_DEG) if product_code in VOLUME_PRODUCT_CODES else (500, tilt_deg)
    )
    geometry = Geometry(360, int(site.range_m / gate_size_m) // 8 * 8, 0, gate_size_m)
    return render_sweep(site, geometry, "REF", beam_deg, time, product_code in CATEGORICAL_PRODUCT_CODES)


def render_derived_sweep(
    site: RadarSite, product_code: ProductCode, tilt_deg: float, time: datetime
) -> Sweep:
    sweep = render_reflectivity(site, product_code, tilt_deg, time)
    if step_count := ACCUMULATION_STEP_COUNTS.get(product_code):
        times = (time - index * ACCUMULATION_STEP for index in range(step_count))
        sweeps = (render_reflectivity(site, product_code, tilt_deg, step_time) for step_time in times)
        rates = [compute_rain_rate(step_sweep.decode_values()) for step_sweep in sweeps]
        values = np.nansum(rates, axis=0) * (ACCUMULATION_STEP / timedelta(hours=1))
    else:
        values = estimate_values(product_code, sweep)
    first_value, step = SCALES[product_code]
    codes = np.where(
        values >= first_value, np.rint((values - first_value) / step) + FIRST_VALUE_CODE, NO_DATA_CODE
    )
    value_table = first_value + step * (np.arange(max(codes.max() + 1, 256)) - FIRST_VALUE_CODE)
    return replace(
        sweep,
        product_code=product_code,
        tilt_deg=tilt_deg,
        codes=codes.astype(np.uint16),
        value_table=value_table.astype(np.float32),
    )
