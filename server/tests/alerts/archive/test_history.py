from datetime import UTC, datetime, timedelta

import httpx
import pytest

from couplet.alerts.archive.client import TAGS_PATH, WARNINGS_PATH, WATCHES_PATH, IemArchiveSettings
from dev.alerts.replay import add_archive_samples

BASE_URL = IemArchiveSettings().alert_archive_url
ORIGIN = datetime(2013, 5, 20, 20, tzinfo=UTC)
PRODUCT_ID = "201305202001-KOUN-WFUS54-TOROUN"
SQUARE = {"type": "Polygon", "coordinates": [[[-98, 35], [-97, 35], [-97, 36], [-98, 36], [-98, 35]]]}
TORNADO_KEY = {"wfo": "OUN", "phenomena": "TO", "significance": "W", "eventid": 26}


def format_time(offset_min):
    return f"{ORIGIN + timedelta(minutes=offset_min):%Y-%m-%dT%H:%M:%SZ}"


class Iem:
    """Applies the time filters of IEM's services. Times are minutes after ORIGIN."""

    def __init__(self, upstream):
        self.warnings, self.watches = [], []
        self.add_service(upstream, WARNINGS_PATH, self.warnings, self.is_begun_in_interval)
        self.add_service(upstream, TAGS_PATH, self.warnings, self.is_polygon_in_effect)
        self.add_service(upstream, WATCHES_PATH, self.watches, self.is_watch_in_effect)

    def add_service(self, upstream, path, rows, is_match):
        def handle_request(request):
            matches = [row for row in rows if is_match(row, request.url.params)]
            features = [{"properties": row, "geometry": SQUARE} for row in matches]
            return httpx.Response(200, json={"features": features})

        upstream.add_handler(BASE_URL + path, handle_request)

    def is_begun_in_interval(self, row, params):
        return params["begints"] <= row["utc_polygon_begin"] < params["endts"]

    def is_polygon_in_effect(self, row, params):
        return row["utc_polygon_begin"] <= params["ts"] < row["utc_polygon_end"]

    def is_watch_in_effect(self, row, params):
        return row["utc_issued"] <= params["valid"] < row["utc_expired"]

    def add_warning(self, start_min, end_min, **fields):
        start, end = format_time(start_min), format_time(end_min)
        times = {"polygon_begin": start, "utc_polygon_begin": start, "utc_polygon_end": end}
        self.warnings.append({**TORNADO_KEY, **times, "status": "NEW", "product_id": PRODUCT_ID, **fields})

    def add_watch(self, start_min, end_min):
        times = {"utc_issued": format_time(start_min), "utc_expired": format_time(end_min)}
        self.watches.append({"type": "TOR", "num": 191, **times})


@pytest.fixture
def iem(upstream):
    return Iem(upstream)


@pytest.fixture
def get_archive(client, create_tier_headers):
    return lambda path, **params: client.get(path, params=params, headers=create_tier_headers(2))


@pytest.fixture
def get_history(get_archive):
    def get_window(start_min=0, end_min=60, **params):
        return get_archive(
            "/alerts/history", start=format_time(start_min), end=format_time(end_min), **params
        )

    return get_window


def list_titles(response):
    return [revision["alert"]["title"] for revision in response.json()["revisions"]]


def test_each_polygon_is_a_revision_of_one_alert(iem, get_history):
    iem.add_warning(1, 15)
    iem.add_warning(15, 45, status="CON")
    revisions = get_history().json()["revisions"]
    assert [(revision["alert"]["id"], revision["start"], revision["end"]) for revision in revisions] == [
        ("US-OUN-TO-W-26", format_time(15), format_time(45)),
        ("US-OUN-TO-W-26", format_time(1), format_time(15)),
    ]


def test_warning_from_before_the_window_is_included(iem, get_history):
    iem.add_warning(-180, 10, phenomena="FF")
    assert list_titles(get_history()) == ["Flash Flood Warning"]


def test_warning_that_ended_before_the_window_is_left_out(iem, get_history):
    iem.add_warning(-30, 0)
    assert list_titles(get_history()) == []


@pytest.mark.parametrize("fields", [{"status": "CAN"}, {"phenomena": "FA", "significance": "Y"}])
def test_cancellations_and_advisories_are_left_out(iem, get_history, fields):
    iem.add_warning(1, 15, **fields)
    assert list_titles(get_history()) == []


def test_each_revision_has_its_own_threat_level(iem, get_history):
    iem.add_warning(1, 15)
    iem.add_warning(15, 45, status="CON", is_emergency=True)
    assert list_titles(get_history()) == ["Tornado Emergency", "Tornado Warning"]


def test_warning_is_served_when_its_tags_fail(iem, get_history, upstream):
    iem.add_warning(1, 15)
    upstream.add_handler(BASE_URL + TAGS_PATH, lambda _: httpx.Response(429))
    assert list_titles(get_history()) == ["Tornado Warning"]


@pytest.mark.parametrize(("tag_status", "expected"), [(200, False), (429, True)])
def test_only_a_warning_whose_tag_request_failed_is_marked(iem, get_history, upstream, tag_status, expected):
    iem.add_warning(1, 15)
    iem.add_watch(0, 60)
    upstream.add_handler(BASE_URL + TAGS_PATH, lambda _: httpx.Response(tag_status, json={"features": []}))
    assert [revision["areTagsMissing"] for revision in get_history().json()["revisions"]] == [expected, False]


def test_watch_within_the_window_is_listed_once(iem, get_history):
    iem.add_watch(50, 130)
    assert list_titles(get_history(0, 240)) == ["Tornado Watch 191"]


def test_bbox_leaves_out_distant_alerts(iem, get_history):
    iem.add_warning(1, 15)
    assert list_titles(get_history(bbox="-90,30,-85,35")) == []


@pytest.mark.parametrize("status_code", [404, 503])
def test_failing_archive_is_not_an_all_clear(iem, get_history, upstream, status_code):
    upstream.add_handler(BASE_URL + WARNINGS_PATH, lambda _: httpx.Response(status_code))
    assert get_history().status_code == 502


def test_second_request_is_cached(iem, get_history, upstream):
    get_history()
    upstream.requests.clear()
    assert (get_history().status_code, upstream.requests) == (200, [])


def test_time_selects_the_revision_in_effect(iem, get_archive):
    iem.add_warning(1, 15)
    iem.add_warning(15, 45, status="CON")
    alerts = get_archive("/alerts", time=format_time(15)).json()["alerts"]
    assert [alert["issued"] for alert in alerts] == [format_time(15)]


@pytest.mark.parametrize(
    ("time", "code"),
    [("2001-05-01T00:00:00Z", "beyond_archive_depth"), ("2030-01-01T00:00:00Z", "future_date")],
)
def test_time_outside_the_archive_has_its_own_code(get_archive, time, code):
    assert get_archive("/alerts", time=time).json()["code"] == code


def test_text_is_the_archived_bulletin(get_archive, upstream):
    url = f"{BASE_URL}/api/1/nwstext/{PRODUCT_ID}"
    upstream.add_handler(url, lambda _: httpx.Response(200, text="\x01\r\nTORNADO\r\nEMERGENCY\x03"))
    assert get_archive(f"/alerts/text/{PRODUCT_ID}").json() == {"text": "TORNADO\nEMERGENCY"}


@pytest.mark.parametrize("path", ["/alerts", "/alerts/history", f"/alerts/text/{PRODUCT_ID}"])
def test_archive_needs_tier_2(client, upstream, create_tier_headers, path):
    params = dict.fromkeys(["time", "start", "end"], format_time(0))
    response = client.get(path, params=params, headers=create_tier_headers(1))
    assert (response.status_code, upstream.requests) == (403, [])


def test_samples_give_the_alerts_of_one_instant(samples_directory, upstream, get_archive):
    add_archive_samples(upstream, samples_directory / "text" / "archive")
    alerts = get_archive("/alerts", time="2024-05-06T21:50:00Z").json()["alerts"]
    assert [(alert["title"], alert["areaNames"]) for alert in alerts] == [
        ("Tornado Warning", "Woods, OK; Woodward, OK"),
        ("Severe Thunderstorm Warning", "Major, OK; Woods, OK; Woodward, OK"),
        ("Tornado Watch 187", ""),
        ("Severe Thunderstorm Watch 188", ""),
    ]
