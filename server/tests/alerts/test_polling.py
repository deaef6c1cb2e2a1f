from datetime import timedelta

import pytest

from couplet.task_queue import LIVE_QUEUE

EMERGENCY_TAGS = {"tornadoDetection": "OBSERVED", "tornadoDamageThreat": "CATASTROPHIC"}


def test_update_replaces_its_predecessor_and_keeps_the_id(poll_alerts, nws, clock):
    original = nws.create_message()
    [first] = poll_alerts(original)
    clock.advance(minutes=5)
    geometry = nws.create_box(-97.4, 35.2, -97.2, 35.4)

    [second] = poll_alerts(original, nws.create_message(action="CON", geometry=geometry))

    assert second["id"] == first["id"]
    assert min(lon for lon, _ in second["polygon"][0][0]) == -97.4


def test_update_reports_the_previous_version(poll_alerts, nws, clock):
    [first] = poll_alerts(nws.create_message(tags={"maxHailSize": "1.00"}))
    clock.advance(minutes=5)
    geometry = nws.create_box(-97.4, 35.2, -97.2, 35.4)
    update = nws.create_message(action="CON", tags=EMERGENCY_TAGS, geometry=geometry)
    poll_alerts(update)

    [alert] = poll_alerts(update)

    assert alert["firstIssued"] == first["issued"]
    assert alert["previous"] == {
        "threatLevel": 0,
        "expires": first["expires"],
        "hazards": first["hazards"],
        "areaRatio": 0.5,
    }


def test_correction_in_the_same_minute_replaces_the_message_that_it_references(poll_alerts, nws):
    original = nws.create_message(id="urn:oid:z")
    references = [{"identifier": "urn:oid:z", "sent": original["properties"]["effective"]}]

    [alert] = poll_alerts(
        original, nws.create_message(action="COR", tags=EMERGENCY_TAGS, references=references)
    )

    assert alert["title"] == "Tornado Emergency"


@pytest.mark.parametrize("action", ["CAN", "EXP", "UPG"])
def test_cancellation_without_geometry_removes_the_warning(poll_alerts, nws, clock, action):
    original = nws.create_message()
    clock.advance(minutes=5)

    assert poll_alerts(original, nws.create_message(action=action, geometry=None)) == []


def test_partial_cancellation_keeps_the_continued_area(poll_alerts, nws, clock):
    original = nws.create_message(zones=("OKC027", "OKC109"))
    clock.advance(minutes=5)
    continuation = nws.create_message(action="CON", zones=("OKC109",))

    [alert] = poll_alerts(original, continuation, nws.create_message(action="CAN", zones=("OKC027",)))

    assert alert["areaNames"] == "OKC109"


def test_partial_cancellation_that_precedes_its_continuation_keeps_the_warning(poll_alerts, nws, clock):
    original = nws.create_message(zones=("OKC027", "OKC109"))
    clock.advance(minutes=5)

    assert len(poll_alerts(original, nws.create_message(action="CAN", zones=("OKC027",)))) == 1


def test_warning_that_leaves_the_feed_is_removed(poll_alerts, nws, clock):
    poll_alerts(nws.create_message())
    clock.advance(seconds=15)

    assert poll_alerts() == []


def test_older_snapshot_removes_no_alert(poll_alerts, nws, clock):
    alerts = poll_alerts(nws.create_message())

    assert poll_alerts(updated=clock() - timedelta(minutes=1)) == alerts


def test_older_message_in_a_newer_snapshot_reverts_no_alert(poll_alerts, nws, clock):
    original = nws.create_message()
    clock.advance(minutes=5)
    alerts = poll_alerts(nws.create_message(action="CON", tags=EMERGENCY_TAGS))
    clock.advance(seconds=15)

    assert [alert["title"] for alert in poll_alerts(original)] == [alerts[0]["title"]]


def test_snapshot_dated_in_the_future_does_not_block_later_snapshots(poll_alerts, nws, clock):
    poll_alerts(updated=clock() + timedelta(days=1))
    clock.advance(seconds=15)

    assert len(poll_alerts(nws.create_message())) == 1


def test_alerts_are_ordered_by_severity_with_tornado_first(poll_alerts, nws):
    alerts = poll_alerts(
        nws.create_message("Tornado Watch"),
        nws.create_message("Flash Flood Warning"),
        nws.create_message("Severe Thunderstorm Warning"),
        nws.create_message("Flash Flood Warning", number=2, tags={"flashFloodDamageThreat": "CATASTROPHIC"}),
        nws.create_message(),
        nws.create_message(number=2, tags={"tornadoDetection": "OBSERVED"}),
        nws.create_message(number=3, tags={"tornadoDamageThreat": "CONSIDERABLE"}),
        nws.create_message(number=4, tags=EMERGENCY_TAGS),
    )

    assert [alert["title"] for alert in alerts] == [
        "Tornado Emergency",
        "PDS Tornado Warning",
        "Confirmed Tornado Warning",
        "Tornado Warning",
        "Flash Flood Emergency",
        "Severe Thunderstorm Warning",
        "Flash Flood Warning",
        "Tornado Watch 1",
    ]


def test_feed_is_polled_every_15_seconds_on_the_live_queue(context):
    context.task_queue.finalize()
    entry = context.task_queue.conf.beat_schedule["alerts.poll_feed.nws"]

    queue = context.task_queue.amqp.router.route({}, entry["task"])["queue"]
    assert (entry["schedule"], queue.name) == (15, LIVE_QUEUE)
