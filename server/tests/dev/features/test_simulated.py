import numpy as np
import pytest
import shapely

from couplet.radar.sites import get_bundled_sites
from dev.sources import create_simulated_sources
from dev.storms import get_site_storms

CENTRAL_OKLAHOMA = "-98.6,34.6,-96,36.1"


@pytest.fixture
def sources(clock):
    return create_simulated_sources(clock)


@pytest.fixture
def get_body(client, create_tier_headers):
    return lambda path, bbox: client.get(path, params={"bbox": bbox}, headers=create_tier_headers(2)).json()


@pytest.fixture
def storm_position(clock):
    site = next(site for site in get_bundled_sites() if site.id == "KTLX")
    storm = max(get_site_storms(site, clock()), key=lambda storm: storm.get_intensity(clock()))
    return shapely.Point(storm.get_position(clock()))


def test_mature_storm_has_an_outline_with_a_high_probability(get_body, storm_position):
    features = get_body("/layer/probability", CENTRAL_OKLAHOMA)["features"]
    nearest = min(
        features, key=lambda feature: shapely.geometry.shape(feature["geometry"]).distance(storm_position)
    )
    assert shapely.geometry.shape(nearest["geometry"]).distance(storm_position) < 0.03
    assert nearest["properties"]["severePercent"] > 60


def test_strikes_cluster_at_the_mature_storm(get_body, storm_position):
    body = get_body("/lightning", CENTRAL_OKLAHOMA)
    assert np.sum(shapely.distance(shapely.points(body["lon"], body["lat"]), storm_position) < 0.25) > 100


def test_oklahoma_has_about_as_many_stations_as_the_real_network(get_body):
    assert 40 < len(get_body("/layer/observation", "-100,33.8,-94.5,37")["features"]) < 90
