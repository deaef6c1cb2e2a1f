from datetime import UTC, datetime

import pytest

from dev.sources import create_simulated_sources

TIME = datetime(2005, 8, 28, 18, tzinfo=UTC)


@pytest.fixture
def sources(clock):
    return create_simulated_sources(clock)


def test_closed_site_has_frames_in_2005(radar, archive):
    radar.origin = TIME
    assert len(archive.load(0, 299, site="KLIX").json()) == 2


def test_2005_has_no_dual_polarization(radar, archive):
    products = radar.request("/products", headers=archive.headers, time=TIME.isoformat()).json()
    assert [product["code"] for product in products] == ["REF", "VEL", "SRV", "SW"]
