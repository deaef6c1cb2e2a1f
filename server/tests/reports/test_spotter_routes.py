import httpx
import pytest

from dev.reports.fakes import SPOTTER_URL
from dev.reports.spotter_network import MARKERS, TEST_PASSWORD, get_test_token

POSITION = {"time": "2026-05-20T21:00:00Z", "lat": 35.2, "lon": -97.4, "speedMps": 10, "headingDeg": 359.8}
HEADERS = {"Authorization": f"Bearer {get_test_token('spotter')}"}


def sign_in(client, username, password=TEST_PASSWORD):
    return client.post("/spotter/sessions", json={"username": username, "password": password})


def test_sign_in_returns_the_token(client):
    assert sign_in(client, "spotter").json() == {
        "token": "test-token-spotter",
        "marker": 101,
        "canReport": True,
    }


def test_sign_in_marks_an_account_that_may_not_report(client):
    assert sign_in(client, "trainee").json()["canReport"] is False


@pytest.mark.parametrize(
    ("username", "password", "expected"),
    [
        ("spotter", "wrong", (401, "spotter_credentials_invalid")),
        ("banned", TEST_PASSWORD, (409, "spotter_account_suspended")),
    ],
)
def test_a_refused_sign_in_has_its_own_code(client, username, password, expected):
    response = sign_in(client, username, password)
    assert (response.status_code, response.json()["code"]) == expected


def test_an_outage_is_not_reported_as_wrong_credentials(client, upstream):
    upstream.add_handler(f"{SPOTTER_URL}/login", lambda _: httpx.Response(503))
    assert sign_in(client, "spotter").json()["code"] == "upstream_unavailable"


def test_the_eleventh_sign_in_of_a_username_is_refused(client):
    assert [sign_in(client, "spotter", "wrong").status_code for _ in range(11)] == [401] * 10 + [429]


def test_a_position_has_the_documented_body(client, get_upstream_bodies):
    assert client.post("/spotter/positions", json=POSITION, headers=HEADERS).status_code == 204
    motion = {"elev": 0, "mph": 22.4, "dir": 0, "active": 1, "gps": 1}
    assert get_upstream_bodies() == [
        {"id": "test-token-spotter", "report_at": "2026-05-20 21:00:00", "lat": 35.2, "lon": -97.4, **motion}
    ]


def test_a_position_with_a_revoked_token_is_refused(client):
    headers = {"Authorization": f"Bearer {get_test_token('revoked')}"}
    assert (
        client.post("/spotter/positions", json=POSITION, headers=headers).json()["code"]
        == "spotter_token_revoked"
    )


def test_deactivation_repeats_the_position_that_spotter_network_has(client, get_upstream_bodies):
    client.post("/spotter/positions", json=POSITION, headers=HEADERS)
    client.delete(f"/spotter/positions/{MARKERS['spotter']}", headers=HEADERS)
    body = get_upstream_bodies()[-1]
    assert (body["active"], body["lat"], body["report_at"]) == (0, 35.2, "2026-05-20 21:00:00")


def test_deactivation_without_a_listed_position_sends_no_update(client, upstream):
    assert client.delete(f"/spotter/positions/{MARKERS['spotter']}", headers=HEADERS).status_code == 204
    assert [request.url.path for request in upstream.requests] == ["/positions"]
