import pytest
import shapely

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.geometry import convert_to_area
from couplet.alerts.severity import PHENOMENON_RANKS
from dev.alerts.simulated import SimulatedFeed, create_simulated_alert_sources
from dev.storms import get_storms


def get_alerts(clock):
    return assemble_alerts(SimulatedFeed(clock).fetch_snapshot().messages, clock(), Supplements(), {})


@pytest.mark.parametrize("elapsed_min", range(0, 80, 13))
def test_mature_ktlx_storm_is_inside_two_warnings_and_a_watch(clock, elapsed_min):
    clock.advance(minutes=elapsed_min)
    [storm] = [
        storm
        for storm in get_storms(clock())
        if storm.site.id == "KTLX" and storm.get_intensity(clock()) == 1
    ]
    position = shapely.Point(storm.get_position(clock()))

    events = {alert.event for alert in get_alerts(clock) if convert_to_area(alert.polygon).contains(position)}

    assert events >= {"Tornado Warning", "Severe Thunderstorm Warning", "Tornado Watch"}


def test_every_phenomenon_appears(clock):
    assert {alert.phenomenon for alert in get_alerts(clock)} == set(PHENOMENON_RANKS)


def test_national_count_is_that_of_an_outbreak(clock):
    assert 50 < len(get_alerts(clock)) < 130


def test_every_text_says_that_it_is_simulated(clock):
    assert all("simulated" in alert.text for alert in get_alerts(clock))


def test_each_country_has_alerts(clock):
    feeds = create_simulated_alert_sources(clock).feeds

    countries = {message.country for feed in feeds for message in feed.fetch_snapshot().messages}

    assert countries == {"US", "CA", "AU"}
