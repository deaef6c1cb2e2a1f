from datetime import UTC, datetime, timedelta
from typing import get_args

import pytest
import shapely

from couplet.alerts.geometry import convert_to_area
from couplet.text.schemas import OutlookKey, OutlookType, TextType
from dev.storms import get_site_storms, get_storm_sites
from dev.text.simulated import SimulatedTextProvider

PAST_TIME = datetime(2013, 5, 20, 20, tzinfo=UTC)


@pytest.fixture
def provider(clock):
    return SimulatedTextProvider(clock)


def get_storm_positions(site_id, time):
    site = next(site for site in get_storm_sites() if site.id == site_id)
    return shapely.MultiPoint([storm.get_position(time) for storm in get_site_storms(site, time)])


@pytest.mark.parametrize("text_type", get_args(TextType))
def test_every_type_has_bulletins_on_a_past_day(provider, text_type):
    products = provider.fetch_bulletins(text_type, None, PAST_TIME.date()).items
    assert {product.issued.date() for product in products} == {PAST_TIME.date()}


def test_discussion_covers_the_storms(provider):
    products = provider.fetch_bulletins("discussion", None, PAST_TIME.date()).items
    areas = [
        convert_to_area(item.area_polygon) for item in products if item.issued <= PAST_TIME < item.expires
    ]
    assert shapely.union_all(areas).contains(get_storm_positions("KTLX", PAST_TIME))


@pytest.mark.parametrize(("site_id", "name"), [("KTLX", "Oklahoma"), ("KATX", "Seattle")])
def test_reports_lie_beside_the_storms(provider, site_id, name):
    reports = provider.fetch_storm_reports(PAST_TIME, PAST_TIME + timedelta(hours=2)).items
    distances_deg = [
        get_storm_positions(site_id, report.properties.time).distance(
            shapely.Point(report.geometry.coordinates)
        )
        for report in reports
        if name in report.properties.location
    ]
    assert 0 <= max(distances_deg) < 0.25


@pytest.mark.parametrize("outlook_type", get_args(OutlookType))
@pytest.mark.parametrize("hour", [0, 3, 9, 15])
def test_newest_outlook_is_in_effect(provider, clock, outlook_type, hour):
    clock.time = clock.time.replace(hour=hour)
    (outlook,) = provider.fetch_newest_outlooks(OutlookKey(type=outlook_type, day=1)).items
    assert outlook.issued <= clock.time < outlook.expires
