import math
from datetime import UTC, datetime

import numpy as np
import pytest

from couplet.radar.sites import get_bundled_sites
from couplet.radar.sweep import FIRST_VALUE_CODE, RANGE_FOLDED_CODE
from dev.radar.patterns import GEOMETRIES
from dev.radar.rendering import GEOD, render_sweep
from dev.storms import get_site_storms

TIME = datetime(2026, 5, 20, 21, 0, tzinfo=UTC)
SITE = next(site for site in get_bundled_sites() if site.id == "KTLX")


def render_lowest_sweep(product_code):
    return render_sweep(SITE, GEOMETRIES["WSR-88D"], product_code, 0.5, TIME)


def read_values_near_tornado(product_code, radius_m, clockwise_offset_m=0):
    storm = max(get_site_storms(SITE, TIME), key=lambda storm: storm.get_intensity(TIME))
    bearing_deg, _, range_m = GEOD.inv(SITE.lon, SITE.lat, *storm.get_position(TIME))
    center = range_m * np.exp(1j * (math.radians(bearing_deg) + clockwise_offset_m / range_m))
    sweep = render_lowest_sweep(product_code)
    ranges_m = sweep.gate_start_m + (np.arange(sweep.codes.shape[1]) + 0.5) * sweep.gate_size_m
    positions = np.exp(1j * np.radians(sweep.azimuths_deg))[:, None] * ranges_m
    return sweep.value_table[
        sweep.codes[(np.abs(positions - center) < radius_m) & (sweep.codes >= FIRST_VALUE_CODE)]
    ]


def test_sweep_is_deterministic():
    assert np.array_equal(render_lowest_sweep("REF").codes, render_lowest_sweep("REF").codes)


@pytest.mark.parametrize(
    ("product_code", "low", "high"), [("REF", 55, 75), ("CC", 0.3, 0.75), ("ZDR", -0.5, 1)]
)
def test_debris_signature_is_at_the_storm_position(product_code, low, high):
    assert low < np.median(read_values_near_tornado(product_code, 600)) < high


def test_velocity_couplet_is_cyclonic():
    inbound, outbound = (
        np.median(read_values_near_tornado("VEL", 500, offset_m)) for offset_m in (-900, 900)
    )
    assert inbound < -15 < 15 < outbound


def test_only_doppler_products_are_range_folded():
    assert [RANGE_FOLDED_CODE in render_lowest_sweep(code).codes for code in ("REF", "VEL")] == [False, True]
