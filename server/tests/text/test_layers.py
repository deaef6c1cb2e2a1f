import httpx
import pytest

from tests.text.text_files import (
    NO_GEOMETRY,
    SETTINGS,
    SQUARE,
    create_discussion,
    create_report,
    create_spc_area,
    serve_bulletins,
    serve_features,
)

OKLAHOMA = "-101.25,31.95,-90,40.98"


@pytest.fixture
def get_reports(send_request, upstream):
    def get_body(*reports, bbox=OKLAHOMA, **params):
        serve_features(upstream, SETTINGS.storm_report_url, *reports)
        return send_request("/layer/stormReport", bbox=bbox, **params).json()

    return get_body


def get_labels(outlook):
    return [area["properties"]["label"] for area in outlook["features"]]


def serve_archived_issuance(upstream, *rows):
    times = {"product_issue": "2013-05-20T16:27:00Z", "issue": "2013-05-20T16:30:00Z"}
    features = [
        {
            "geometry": SQUARE if threshold else None,
            "properties": {"category": category, "threshold": threshold, "expire": "2013-05-21T12:00:00Z"}
            | times,
        }
        for category, threshold in rows
    ]

    def serve(request):
        is_match = (request.url.params["valid"], request.url.params["cycle"]) == ("2013-05-20", "16")
        return httpx.Response(200, json={"features": features if is_match else []})

    upstream.add_handler(SETTINGS.outlook_archive_url, serve)


@pytest.mark.parametrize("kind", ["outlook", "discussion", "stormReport"])
def test_tier_0_is_refused_without_an_upstream_request(send_request, upstream, kind):
    assert send_request(f"/layer/{kind}", 0, bbox=OKLAHOMA).status_code == 403
    assert upstream.requests == []


@pytest.mark.parametrize("kind", ["outlook", "discussion", "stormReport"])
def test_upstream_failure_is_not_an_empty_layer(send_request, kind):
    assert send_request(f"/layer/{kind}", bbox=OKLAHOMA).status_code == 502


def test_discussions_are_those_in_effect_during_the_window(send_request, upstream):
    texts = [create_discussion(1, "201700", "201830"), create_discussion(2, "201800", "201930")]
    serve_bulletins(upstream, *texts, create_discussion(3, "202030"), day="2013-05-20")
    window = {"start": "2013-05-20T19:00:00Z", "time": "2013-05-20T20:00:00Z"}
    features = send_request("/layer/discussion", bbox=OKLAHOMA, **window).json()["features"]
    assert [feature["properties"]["title"] for feature in features] == ["Mesoscale Discussion 2"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"magf": 1.75, "unit": "Inch"}, {"type": "hail", "sizeMm": 44.45}),
        ({"typetext": "TSTM WND GST", "magf": 60}, {"name": "Thunderstorm wind gust", "speedMps": 26.82}),
        ({"typetext": "MARINE TSTM WIND", "magf": 40, "unit": "KT"}, {"type": "windGust", "speedMps": 20.58}),
        ({"typetext": "SNOW", "magf": 0.0001, "unit": "Inch"}, {"sizeMm": None, "magnitudeText": "Trace"}),
        ({"typetext": "WILDFIRE", "magf": 40, "unit": "Acre"}, {"type": "fire", "magnitudeText": "40 acre"}),
        ({"typetext": "FREEZING RAIN"}, {"type": "ice"}),
        ({"typetext": "NON-TSTM WND DMG"}, {"type": "windDamage"}),
        ({"typetext": "EXTR WIND CHILL"}, {"type": "other"}),
    ],
)
def test_report_type_and_magnitude(get_reports, values, expected):
    (feature,) = get_reports(create_report(**values))["features"]
    assert {name: feature["properties"][name] for name in expected} == expected


def test_repeated_report_is_served_once(get_reports):
    assert len(get_reports(create_report(), create_report(remark="Summary"))["features"]) == 1


def test_reports_outside_the_area_or_window_are_left_out(get_reports):
    reports = [create_report(lon=-80), create_report(valid="2026-05-20T20:50:00Z")]
    assert get_reports(*reports, time="2026-05-20T20:40:00Z")["features"] == []


def test_unreadable_report_marks_the_layer_as_partial(get_reports):
    body = get_reports(create_report(), create_report(lat=None))
    assert (len(body["features"]), body["unavailableSources"]) == (1, ["some offices"])


def test_germany_is_out_of_coverage(get_reports):
    assert get_reports(bbox="5,47,15,55")["code"] == "out_of_coverage"


def test_time_before_the_archive_is_not_an_empty_layer(get_reports):
    assert get_reports(time="1999-05-03T23:00:00Z")["code"] == "time_out_of_range"


def test_areas_of_different_users_share_upstream_requests(get_reports, upstream):
    get_reports()
    request_count = len(upstream.requests)
    get_reports(bbox="-90,32,-78,41")
    assert len(upstream.requests) == request_count


def test_outlook_without_risk_has_its_times_and_note(send_request, upstream):
    serve_features(upstream, SETTINGS.spc_url, create_spc_area("Less Than 2% All Areas", NO_GEOMETRY))
    (outlook,) = send_request("/layer/outlook", type="tornado").json()["outlooks"]
    assert (outlook["features"], outlook["note"]) == ([], "Less Than 2% All Areas")
    assert outlook["expires"] == "2026-05-21T12:00:00Z"


def test_expired_outlook_is_not_served(send_request, upstream):
    serve_features(upstream, SETTINGS.spc_url, create_spc_area("HIGH", expire="202605201200"))
    assert send_request("/layer/outlook").json()["outlooks"] == []


def test_fire_outlook_joins_wind_and_dry_thunderstorm_areas(send_request, upstream):
    serve_features(upstream, f"{SETTINGS.spc_url}/fire_wx/day1fw_windrh", create_spc_area("CRIT"))
    serve_features(upstream, f"{SETTINGS.spc_url}/fire_wx/day1fw_dryt", create_spc_area("IDRT"))
    assert get_labels(send_request("/layer/outlook", type="fire").json()["outlooks"][0]) == ["CRIT", "IDRT"]


def test_extended_outlook_is_also_found_at_its_earlier_path(send_request, upstream):
    upstream.add_handler(SETTINGS.spc_url, lambda _: httpx.Response(404))
    serve_features(upstream, f"{SETTINGS.spc_url}/exper/day4-8/day5prob", create_spc_area("0.15"))
    assert get_labels(send_request("/layer/outlook", day=5).json()["outlooks"][0]) == ["0.15"]


def test_map_service_error_is_not_an_outlook_without_risk(send_request, upstream):
    upstream.add_handler(SETTINGS.rainfall_url, lambda _: httpx.Response(200, json={"error": {"code": 500}}))
    assert send_request("/layer/outlook", type="rainfall").json()["code"] == "invalid_upstream_data"


def test_day_that_the_type_lacks_is_refused(send_request):
    assert send_request("/layer/outlook", type="tornado", day=3).json()["parameter"] == "day"


@pytest.mark.parametrize(
    ("outlook_type", "time", "expected_labels"),
    [
        ("tornado", "2013-05-20T20:00:00Z", [["0.10"]]),
        ("convective", "2013-05-21T03:00:00Z", [["MDT"]]),
        ("hail", "2013-05-20T20:00:00Z", [[]]),
        ("convective", "2013-05-20T16:00:00Z", []),
        ("rainfall", "2013-05-20T20:00:00Z", []),
    ],
)
def test_past_outlook_is_that_of_the_time(send_request, upstream, outlook_type, time, expected_labels):
    serve_archived_issuance(upstream, ("CATEGORICAL", "MDT"), ("TORNADO", "0.10"), (None, None))
    outlooks = send_request("/layer/outlook", type=outlook_type, time=time).json()["outlooks"]
    assert [get_labels(outlook) for outlook in outlooks] == expected_labels
