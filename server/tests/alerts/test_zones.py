from unittest.mock import Mock

import httpx
import shapely

from couplet.alerts import polling
from couplet.alerts.geometry import convert_to_area
from couplet.alerts.nws.client import NwsSettings
from couplet.alerts.store import AlertStore

PDS_TEXT = "\x01SEL7\r\r\nTornado Watch Number 17\r\r\n...THIS IS A PARTICULARLY\nDANGEROUS SITUATION...\x03"


def get_bounds(alert):
    return tuple(round(value, 1) for value in convert_to_area(alert["polygon"]).bounds)


def count_zone_requests(upstream):
    return sum("/zones/" in request.url.path for request in upstream.requests)


def test_messages_of_several_offices_form_one_watch_drawn_from_their_zones(poll_alerts, nws):
    [watch] = poll_alerts(
        nws.create_message("Tornado Watch", zones=("OKC027",)),
        nws.create_message("Tornado Watch", office="KTSA", zones=("OKC109",)),
    )

    assert get_bounds(watch) == (-98, 35, -96, 36)
    assert watch["isPolygonComplete"]


def test_cancelled_county_leaves_the_watch(poll_alerts, nws, clock):
    original = nws.create_message("Tornado Watch", zones=("OKC027", "OKC109"))
    clock.advance(minutes=5)

    [watch] = poll_alerts(original, nws.create_message("Tornado Watch", "CAN", zones=("OKC027",)))

    assert get_bounds(watch) == (-97, 35, -96, 36)


def test_each_zone_of_a_tropical_warning_keeps_its_own_text(poll_alerts, nws):
    alerts = poll_alerts(
        nws.create_message("Hurricane Warning", zones=("OKC027",), description="Coast", instruction=None),
        nws.create_message("Hurricane Warning", zones=("OKC109",), description="Inland", instruction=None),
    )

    assert sorted(alert["text"] for alert in alerts) == ["Coast", "Inland"]


def test_zone_is_downloaded_once_and_survives_a_loss_of_redis(poll_alerts, nws, context, upstream):
    message = nws.create_message("Tornado Watch")
    poll_alerts(message)
    context.redis.flushall()

    [watch] = poll_alerts(message)

    assert watch["isPolygonComplete"]
    assert count_zone_requests(upstream) == 1


def test_zone_is_downloaded_again_after_90_days(poll_alerts, nws, context, upstream, clock):
    poll_alerts(nws.create_message("Tornado Watch"))
    context.redis.flushall()
    clock.advance(days=91)

    poll_alerts(nws.create_message("Tornado Watch"))

    assert count_zone_requests(upstream) == 2


def test_alert_whose_zones_are_unavailable_is_listed(poll_alerts, nws):
    [watch] = poll_alerts(nws.create_message("Tornado Watch", zones=("TXC001",)))

    assert (watch["polygon"], watch["isPolygonComplete"]) == ([], False)


def test_outline_with_a_missing_zone_is_marked_incomplete(poll_alerts, nws):
    [watch] = poll_alerts(nws.create_message("Tornado Watch", zones=("OKC027", "TXC001")))

    assert (get_bounds(watch), watch["isPolygonComplete"]) == ((-98, 35, -97, 36), False)


def test_polygon_warning_is_published_before_any_zone_is_requested(poll_alerts, nws, context, upstream):
    published_events = []

    def record_publication(_):
        published_events.extend(alert.event for alert in AlertStore(context.redis).read_publication().alerts)
        return httpx.Response(503)

    upstream.add_handler(f"{NwsSettings().nws_api_url}/zones/", record_publication)

    poll_alerts(nws.create_message("Tornado Watch"), nws.create_message())

    assert "Tornado Warning" in published_events


def test_simplified_outline_covers_the_whole_zone(poll_alerts, nws):
    zone = shapely.Point(-97.5, 35.5).buffer(0.3, quad_segs=500)
    nws.zones["OKC027"] = zone.__geo_interface__

    [watch] = poll_alerts(nws.create_message("Tornado Watch"))

    assert len(watch["polygon"][0][0]) < 50
    assert convert_to_area(watch["polygon"]).covers(zone)


def test_watch_is_particularly_dangerous_when_the_spc_text_says_so(poll_alerts, nws):
    nws.watch_text = PDS_TEXT

    [watch] = poll_alerts(nws.create_message("Tornado Watch", number=17))

    assert (watch["title"], watch["threatLevel"]) == ("PDS Tornado Watch 17", 2)


def test_spc_text_of_another_watch_is_ignored(poll_alerts, nws):
    nws.watch_text = PDS_TEXT

    [watch] = poll_alerts(nws.create_message("Tornado Watch", number=27))

    assert watch["title"] == "Tornado Watch 27"


def test_outlines_of_many_watches_are_published_in_a_few_batches(poll_alerts, nws, monkeypatch):
    publish_alerts = Mock(wraps=polling.publish_alerts)
    monkeypatch.setattr(polling, "publish_alerts", publish_alerts)
    nws.zones = {f"OKC{number:03}": nws.create_box(-98, 35, -97, 36) for number in range(1, 14)}
    messages = [
        nws.create_message("Tornado Watch", number=number, zones=[zone])
        for number, zone in enumerate(nws.zones, 1)
    ]

    watches = poll_alerts(*messages)

    assert [watch["isPolygonComplete"] for watch in watches] == [True] * 13
    # Each feed's poll also publishes once.
    assert publish_alerts.call_count <= polling.MAX_SUPPLEMENT_PUBLICATION_COUNT + 2
