import pytest

OKLAHOMA = {"bbox": "-100,33,-95,37"}


def get_events(response):
    return [alert["event"] for alert in response.json()["alerts"]]


def test_cold_start_serves_the_feed_without_a_worker(client, nws):
    nws.serve(nws.create_message())

    [alert] = client.get("/alerts").json()["alerts"]

    assert (alert["office"], alert["text"]) == ("NWS Norman OK", "A storm is near Moore.\n\nTake cover.")


def test_requests_share_one_poll_of_each_feed(client, nws, upstream):
    for _ in range(3):
        client.get("/alerts")

    assert sorted(request.url.host for request in upstream.requests) == [
        "api.weather.gov",
        "geo.weather.gc.ca",
    ]


@pytest.mark.parametrize(
    ("params", "expected_events"),
    [
        ({}, ["Tornado Warning"]),
        ({"bbox": "-80,30,-75,35"}, ["Tornado Warning"]),
        (OKLAHOMA, ["Tornado Warning", "Tornado Watch"]),
    ],
)
def test_warnings_are_national_and_bbox_adds_watches(poll_alerts, client, nws, params, expected_events):
    poll_alerts(nws.create_message(), nws.create_message("Tornado Watch"))

    assert get_events(client.get("/alerts", params=params)) == expected_events


@pytest.mark.parametrize(("tier", "expected_count"), [(0, 0), (1, 1)])
def test_statements_require_tier_1(client, nws, create_tier_headers, tier, expected_count):
    nws.serve(nws.create_message("Special Weather Statement"))

    response = client.get("/alerts", params=OKLAHOMA, headers=create_tier_headers(tier))

    assert len(get_events(response)) == expected_count


def test_kind_selects_only_statements(client, nws, create_tier_headers):
    nws.serve(nws.create_message(), nws.create_message("Special Weather Statement"))

    response = client.get("/alerts", params={**OKLAHOMA, "kind": "statement"}, headers=create_tier_headers(1))

    assert get_events(response) == ["Special Weather Statement"]


def test_request_for_statements_without_a_tier_is_forbidden(client):
    assert client.get("/alerts", params={**OKLAHOMA, "kind": "statement"}).status_code == 403


def test_invalid_token_does_not_block_warnings(client, nws):
    nws.serve(nws.create_message())

    assert get_events(client.get("/alerts", headers={"Authorization": "Bearer invalid"})) == [
        "Tornado Warning"
    ]


def test_bbox_across_the_antimeridian_selects_a_watch_there(client, nws):
    nws.serve(nws.create_message("Typhoon Watch", geometry=nws.create_box(179.8, 51, -179.8, 52)))

    assert get_events(client.get("/alerts", params={"bbox": "179,50,-179,53"})) == ["Typhoon Watch"]
    assert get_events(client.get("/alerts", params={"bbox": "-1,50,1,53"})) == []


@pytest.mark.parametrize("params", [{"bbox": "1,2,3"}, {"since": "yesterday"}])
def test_invalid_parameter_is_named(client, params):
    response = client.get("/alerts", params=params)

    assert (response.status_code, response.json()["parameter"]) == (422, *params)


def test_unchanged_list_answers_304_after_another_poll(poll_alerts, client, nws, clock):
    message = nws.create_message()
    poll_alerts(message)
    etag = client.get("/alerts").headers["ETag"]
    clock.advance(seconds=15)
    poll_alerts(message)

    assert client.get("/alerts", headers={"If-None-Match": etag}).status_code == 304


def test_feed_failure_changes_the_etag(client, nws, clock):
    etag = client.get("/alerts").headers["ETag"]
    nws.status = 503
    clock.advance(minutes=2)

    assert client.get("/alerts", headers={"If-None-Match": etag}).status_code == 200


def test_since_omits_unchanged_alerts(poll_alerts, client, nws, clock):
    message = nws.create_message()
    [unchanged] = poll_alerts(message)
    version = client.get("/alerts").json()["version"]
    clock.advance(seconds=15)
    poll_alerts(message, nws.create_message("Flash Flood Warning"))

    response = client.get("/alerts", params={"since": version})

    assert (get_events(response), response.json()["unchangedIds"]) == (
        ["Flash Flood Warning"],
        [unchanged["id"]],
    )


def test_since_from_the_future_returns_every_alert(client, nws):
    nws.serve(nws.create_message())

    assert get_events(client.get("/alerts", params={"since": 2**60})) == ["Tornado Warning"]


def test_empty_feed_is_available(client, nws):
    feed = client.get("/alerts").json()["feeds"][0]

    assert (feed["country"], feed["isAvailable"], feed["updated"]) == ("US", True, "2026-05-20T21:00:00Z")


def test_feed_that_never_answered_is_unavailable(client, nws):
    nws.status = 503

    feed = client.get("/alerts").json()["feeds"][0]

    assert (feed["isAvailable"], feed["updated"]) == (False, None)


@pytest.mark.parametrize(("status", "body"), [(503, b""), (200, b"<html>"), (200, b"")])
def test_failed_feed_keeps_its_alerts_and_reports_its_last_update(
    poll_alerts, client, nws, clock, status, body
):
    poll_alerts(nws.create_message())
    nws.status, nws.body = status, body
    clock.advance(minutes=2)

    response = client.get("/alerts")

    feed = response.json()["feeds"][0]
    assert get_events(response) == ["Tornado Warning"]
    assert (feed["isAvailable"], feed["updated"]) == (False, "2026-05-20T21:00:00Z")


def test_alert_expires_while_the_feed_is_failing(poll_alerts, client, nws, clock):
    poll_alerts(nws.create_message())
    nws.status = 503
    clock.advance(minutes=46)

    assert get_events(client.get("/alerts")) == []
