import json
import threading
from datetime import timedelta

import httpx
import pytest

from couplet.alerts import polling
from couplet.alerts.canada.client import EcccSettings
from couplet.alerts.canada.decoder import decode_geomet_feed
from couplet.alerts.geometry import convert_to_area
from dev.alerts.world_formats import create_geomet_feature, encode_geomet_feed

FEED_URL = EcccSettings().eccc_alerts_url
SOUTH_RING = [(-80, 43), (-79, 43), (-79, 44), (-80, 44)]


@pytest.fixture
def poll_canada(context, client, upstream, nws):
    def poll(*areas):
        upstream.add_handler(FEED_URL, lambda _: httpx.Response(200, content=encode_geomet_feed(areas)))
        polling.poll_feed(context, context.sources.alerts.feeds[1])
        return client.get("/alerts", params={"bbox": "-85,40,-75,50"}).json()["alerts"]

    return poll


def get_availability(body):
    return {feed["country"]: feed["isAvailable"] for feed in body["feeds"] if feed["isEnabled"]}


def test_areas_of_one_alert_are_merged(poll_canada, create_world_alert):
    [alert] = poll_canada(create_world_alert(), create_world_alert(area_name="South", ring=SOUTH_RING))

    assert (alert["areaNames"], alert["text"]) == ("North; South", "Large hail is likely.")
    assert convert_to_area(alert["polygon"]).bounds == (-80, 43, -79, 45)


def test_ended_area_is_removed(poll_canada, create_world_alert, clock):
    [original] = poll_canada(create_world_alert(), create_world_alert(area_name="South", ring=SOUTH_RING))
    clock.advance(minutes=10)

    [alert] = poll_canada(create_world_alert(), create_world_alert(ring=SOUTH_RING, has_ended=True))

    assert (alert["id"], alert["areaNames"], alert["previous"]["areaRatio"]) == (original["id"], "North", 0.5)


def test_alert_ends_with_its_last_area(poll_canada, create_world_alert):
    poll_canada(create_world_alert())

    assert poll_canada(create_world_alert(has_ended=True)) == []


def test_higher_risk_color_is_an_upgrade(poll_canada, create_world_alert, clock):
    poll_canada(create_world_alert(name="Tornado Warning", risk_color="orange"))
    clock.advance(minutes=5)

    [alert] = poll_canada(create_world_alert(name="Tornado Warning", risk_color="red"))

    assert alert["title"] == "Red Tornado Warning"
    assert alert["threatLevel"] > alert["previous"]["threatLevel"]


@pytest.mark.parametrize(
    ("name", "expected_kinds"),
    [
        ("Tornado Watch", ["watch"]),
        ("Snowsquall Warning", ["warning"]),
        ("Heat Warning", []),
        ("Fog Advisory", []),
    ],
)
def test_only_severe_weather_is_served(poll_canada, create_world_alert, name, expected_kinds):
    assert [alert["kind"] for alert in poll_canada(create_world_alert(name=name))] == expected_kinds


def test_statement_is_not_served_without_tier_1(poll_canada, create_world_alert):
    assert poll_canada(create_world_alert(name="Special Weather Statement")) == []


def test_area_without_geometry_makes_the_outline_incomplete(poll_canada, create_world_alert):
    [alert] = poll_canada(create_world_alert(), create_world_alert(area_name="South", ring=()))

    assert (len(alert["polygon"]), alert["isPolygonComplete"]) == (1, False)


def test_alert_lasts_until_the_event_ends(create_world_alert, clock):
    feature, event_end = create_geomet_feature(create_world_alert()), clock() + timedelta(hours=5)
    feature["properties"]["event_end_datetime"] = event_end.isoformat()

    [message] = decode_geomet_feed(json.dumps({"features": [feature]}).encode(), clock()).messages

    assert message.expires == event_end


@pytest.mark.parametrize("content", [b"", b"<ows:ExceptionReport/>", b'{"features": [{"properties": {}}]}'])
def test_canadian_failure_leaves_the_us_available(client, upstream, nws, content):
    nws.serve(nws.create_message())
    upstream.add_handler(FEED_URL, lambda _: httpx.Response(200, content=content))

    body = client.get("/alerts").json()

    assert (len(body["alerts"]), get_availability(body)) == (1, {"US": True, "CA": False})


def test_us_failure_leaves_canada_available(poll_canada, create_world_alert, client, nws):
    nws.status = 503
    poll_canada(create_world_alert())

    body = client.get("/alerts").json()

    assert (len(body["alerts"]), get_availability(body)) == (1, {"US": False, "CA": True})


def test_stalled_feed_does_not_block_the_response(client, context, nws, monkeypatch):
    polling.poll_feed(context, context.sources.alerts.feeds[0])
    monkeypatch.setattr(polling, "OVERDUE_POLL_TIMEOUT_S", 0.01)
    response_received = threading.Event()
    monkeypatch.setattr(polling, "poll_feed_once", lambda *_: response_received.wait())

    body = client.get("/alerts").json()
    response_received.set()

    assert get_availability(body) == {"US": True, "CA": False}
