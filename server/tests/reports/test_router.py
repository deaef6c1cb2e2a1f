import uuid
from dataclasses import replace

import httpx
import pytest

from couplet.reports.router import MAX_TOKEN_LENGTH
from dev.reports.fakes import MPING_URL


@pytest.fixture
def disable_mping(client, context):
    destinations = context.integrations.destinations
    destinations = replace(destinations, mping=replace(destinations.mping, key=None))
    integrations = replace(context.integrations, destinations=destinations)
    client.app.state.context = replace(context, integrations=integrations)


def test_an_accepted_report_is_sent(client, post_report):
    report_id = post_report().json()["id"]
    assert client.get(f"/reports/{report_id}").json() == {"id": report_id, "status": "sent", "failure": None}


def test_a_repeated_id_is_forwarded_once(post_report, upstream):
    report_id = str(uuid.uuid4())
    responses = [post_report(id=report_id) for _ in range(2)]
    assert responses[0].json() == responses[1].json()
    assert len(upstream.requests) == 1


def test_an_unknown_id_is_not_found(client):
    assert client.get(f"/reports/{uuid.uuid4()}").status_code == 404


def test_a_spotter_report_has_the_documented_body(post_report, get_upstream_bodies):
    post_report(type="hail", hailSizeMm=44.45, hasDamage=True, isGpsPosition=True, notes="<b>Dents</b>")
    [body] = get_upstream_bodies()
    assert {name: value for name, value in body.items() if value} == {
        "id": "test-token-spotter",
        "report_type": "S",
        "stamp": "2026-05-20 21:00:00",
        "lat": 35.2226,
        "lon": -97.4395,
        "gps": 1,
        "narrative": "<b>Dents</b>",
        "hail": 1,
        "hailsize": 1.75,
        "damage": 1,
        "nwschat": 1,
    }


def test_wind_is_sent_in_miles_per_hour(post_report, get_upstream_bodies):
    post_report(type="wind", windSpeedMps=31.29, isWindMeasured=True)
    [body] = get_upstream_bodies()
    assert (body["wind"], body["windspeed"], body["windmeasure"]) == (1, 70, 1)


def test_a_crowd_report_has_the_documented_body(post_report, get_upstream_bodies):
    post_report("crowd", username=None, time="2026-05-20T15:59:00-05:00")
    geometry = {"type": "Point", "coordinates": [-97.4395, 35.2226]}
    assert get_upstream_bodies() == [
        {"description_id": 3, "obtime": "2026-05-20T20:59:00Z", "geom": geometry}
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"notes": "x" * 501},
        {"notes": "\ud800"},
        {"lat": 91},
        {"lon": float("nan")},
        {"id": "1"},
        {"time": "2026-05-20T21:00:00"},
        {"type": "hail"},
        {"type": "tornado", "windSpeedMps": 30},
    ],
)
def test_an_invalid_report_is_refused(post_report, upstream, fields):
    response = post_report(**fields)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_parameter")
    assert upstream.requests == []


@pytest.mark.parametrize("username", [None, "x" * MAX_TOKEN_LENGTH], ids=["missing", "oversized"])
def test_a_spotter_report_needs_a_token(post_report, username):
    response = post_report(username=username)
    assert (response.status_code, response.json()["code"]) == (401, "spotter_token_revoked")


def test_the_eleventh_report_of_a_token_in_a_minute_is_refused(post_report):
    assert [post_report().status_code for _ in range(11)] == [202] * 10 + [429]


def test_a_repeated_id_does_not_count_against_the_rate_limit(post_report):
    report_id = str(uuid.uuid4())
    assert {post_report(id=report_id).status_code for _ in range(11)} == {202}


def test_the_menu_keeps_its_order_and_names_null_descriptions_by_category(client):
    categories = client.get("/reports/menu").json()["categories"]
    assert [category["name"] for category in categories[:3]] == ["Test", "None", "Rain/Snow"]
    assert categories[0]["options"] == [{"id": 1, "name": "Test"}]


def test_the_menu_is_fetched_once(client, upstream):
    client.get("/reports/menu")
    client.get("/reports/menu")
    assert len(upstream.requests) == 1


def test_the_menu_joins_its_pages(client, upstream):
    def get_page(request):
        page = int(request.url.params.get("page", 1))
        results = [{"name": f"Page {page}", "descriptions": [{"id": page, "name": "Rain"}]}]
        next_url = f"{MPING_URL}/menu?page=2" if page == 1 else None
        return httpx.Response(200, json={"next": next_url, "results": results})

    upstream.add_handler(f"{MPING_URL}/menu", get_page)
    assert [category["name"] for category in client.get("/reports/menu").json()["categories"]] == [
        "Page 1",
        "Page 2",
    ]


def test_a_malformed_menu_is_an_upstream_error(client, upstream):
    upstream.add_handler(f"{MPING_URL}/menu", lambda _: httpx.Response(200, text="<html>"))
    assert client.get("/reports/menu").json()["code"] == "invalid_upstream_data"


@pytest.mark.usefixtures("disable_mping")
def test_the_menu_is_disabled_without_a_key(client, upstream):
    assert client.get("/reports/menu").json() == {"isEnabled": False, "categories": []}
    assert upstream.requests == []
