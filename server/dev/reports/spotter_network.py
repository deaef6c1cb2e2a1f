"""A stand-in for Spotter Network, with the test logins. The API process and the workers each have one."""

import json
from datetime import UTC, datetime
from typing import Any

import httpx

TEST_PASSWORD = "couplet"
# `trainee` may not report, `revoked` gets a token that is then refused, and `banned` cannot sign in.
MARKERS = {"spotter": 101, "trainee": 102, "revoked": 103, "banned": 104}
# These words in a report's notes produce the failures that depend on the network.
TIMEOUT_KEYWORD = "#timeout"
OUTAGE_KEYWORD = "#outage"


def get_test_token(username: str) -> str:
    return f"test-token-{username}"


def create_refusal(status: int, message: str) -> httpx.Response:
    return httpx.Response(status, json={"success": False, "errors": [message]})


def sign_in(username: str, password: str) -> httpx.Response:
    if username not in MARKERS or password != TEST_PASSWORD:
        return create_refusal(401, "The username or password was incorrect.")
    if username == "banned":
        return create_refusal(403, "You have been banned.")
    session = {"id": get_test_token(username), "marker": str(MARKERS[username])}
    return httpx.Response(200, json={"success": True, **session, "CanReport": username != "trainee"})


def receive_report(username: str, narrative: str) -> httpx.Response:
    if username == "trainee":
        return create_refusal(403, "This account cannot report.")
    if TIMEOUT_KEYWORD in narrative:
        raise httpx.ReadTimeout("simulated timeout")
    return httpx.Response(503 if OUTAGE_KEYWORD in narrative else 200, json={})


class FakeSpotterNetwork:
    def __init__(self) -> None:
        self.positions_by_marker: dict[int, dict[str, str]] = {}

    def __call__(self, request: httpx.Request) -> httpx.Response:
        body = json.loads(request.content)
        if request.url.path == "/login":
            return sign_in(body["username"], body["password"])
        username = {get_test_token(name): name for name in ("spotter", "trainee")}.get(body["id"])
        if username is None:
            return create_refusal(401, "Unknown id.")
        match request.url.path:
            case "/report/severe":
                return receive_report(username, body["narrative"])
            case "/positions/update":
                return self.update_position(MARKERS[username], body)
            case "/positions":
                listed = [item for key, item in self.positions_by_marker.items() if key in body["markers"]]
                return httpx.Response(200, json={"positions": listed})
        return httpx.Response(404)

    def update_position(self, marker: int, body: dict[str, Any]) -> httpx.Response:
        time = datetime.fromisoformat(body["report_at"]).replace(tzinfo=UTC)
        values = {"marker": marker, "unix": int(time.timestamp()), "lat": body["lat"], "lon": body["lon"]}
        self.positions_by_marker[marker] = {name: str(value) for name, value in values.items()}
        return httpx.Response(200, json={"success": True})
