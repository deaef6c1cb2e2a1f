import numpy as np
import pytest

from couplet.radar.product_codes import HydrometeorClass
from couplet.radar.sites import get_bundled_sites
from dev.radar.derived import render_derived_sweep
from dev.radar.simulated import create_simulated_radar_sources

SITES = {site.id: site for site in get_bundled_sites()}


@pytest.mark.parametrize("site_id", ["PGUA", "deisn", "fikor", "dksin", "CASKR"])
def test_every_network_has_a_storm(clock, site_id):
    site = SITES[site_id]
    feed = create_simulated_radar_sources(clock).providers[site.provider_ids[0]].open_feed(site, None)
    cuts = feed.list_cuts(list(feed.list_volumes(clock().replace(hour=20), clock()))[-1])
    lowest_cut = min(cuts, key=lambda cut: cut.tilt_deg)
    assert np.nanmax(feed.load_sweep(lowest_cut, "REF").decode_values()) > 55


@pytest.mark.parametrize(
    ("product_code", "low", "high"),
    [
        ("KDP", 2, 8),
        ("HCA", HydrometeorClass.HAIL, HydrometeorClass.GIANT_HAIL),
        ("CREF", 60, 80),
        ("VIL", 40, 80),
        ("ET", 12_000, 20_000),
        ("RATE", 60, 150),
        ("OHA", 25, 100),
    ],
)
def test_derived_product_peaks_at_a_supercell_value(clock, product_code, low, high):
    sweep = render_derived_sweep(SITES["KTLX"], product_code, 0.5, clock())
    assert low <= np.nanmax(sweep.decode_values()) <= high
