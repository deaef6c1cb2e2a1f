from datetime import datetime

import pytest

from dev.radar.replay import add_radar_samples


@pytest.fixture
def fetch_products(client, upstream, samples_directory, clock):
    add_radar_samples(upstream, samples_directory, clock)

    def fetch(site_id, time):
        clock.time = datetime.fromisoformat(time)
        products = client.get("/products", params={"site": site_id}).json()
        return {product["code"]: product["tilts"] for product in products}

    return fetch


def test_isen_lists_only_reflectivity_at_its_ten_tilts(fetch_products):
    expected = {"REF": [0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 8, 12, 17, 25]}
    assert fetch_products("deisn", "2026-09-16T11:56:00Z") == expected


def test_sindal_lists_the_tilts_of_its_file(fetch_products):
    assert fetch_products("dksin", "2026-09-14T09:49:00Z") == {"REF": [0.5, 0.7, 1.5, 4.8, 10]}


def test_korppoo_velocity_is_served_dealiased(fetch_products, client):
    fetch_products("fikor", "2015-10-10T00:07:00Z")
    assert client.get("/scan", params={"site": "fikor", "product": "VEL"}).json()["isRawVelocity"] is False


def test_canadian_site_says_that_its_feed_is_not_licensed(client):
    response = client.get("/scan", params={"site": "CASSR", "product": "REF"})
    assert (response.status_code, response.json()["code"]) == (503, "feed_not_licensed")
