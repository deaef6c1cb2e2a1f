from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from couplet.soundings.iem import IemSettings
from dev.soundings.replay import add_iem_archive

MORNING = "2026-05-20T12:00:00Z"
SPECIAL = "2026-05-20T19:00:00Z"


@pytest.fixture
def archive(upstream, levels, encode_response):
    responses = [encode_response(levels, MORNING), encode_response(levels, SPECIAL)]
    add_iem_archive(upstream, lambda: responses)
    return responses


@pytest.fixture
def get(client, create_tier_headers, archive):
    def send_request(path="/sounding", **params):
        return client.get(path, params={"station": "KOUN", **params}, headers=create_tier_headers(2))

    return send_request


def count_requests(upstream, url):
    return sum(str(request.url).startswith(url) for request in upstream.requests)


@pytest.mark.parametrize("path", ["/sounding", "/sounding/times", "/sounding/stations"])
def test_tier_1_is_refused_without_an_upstream_request(client, create_tier_headers, upstream, path):
    response = client.get(path, params={"station": "KOUN"}, headers=create_tier_headers(1))
    assert (response.status_code, upstream.requests) == (403, [])


def test_returns_the_launch_at_the_given_time(get):
    body = get(time=MORNING).json()
    assert (body["time"], body["levels"][0]["temperatureC"]) == (MORNING, 28)
    assert {"mostUnstableCape", "precipitableWaterMm", "shear0To6KmMps", "srh0To3Km"} <= set(body["indices"])


def test_returns_the_newest_launch_without_a_time(get):
    assert get().json()["time"] == SPECIAL


def test_the_newest_launch_skips_a_listed_one_without_levels(get, archive, encode_response):
    archive[1] = encode_response([], SPECIAL)
    assert get().json()["time"] == MORNING


def test_finds_a_new_launch_after_the_listing_expires(get, context, archive, levels, encode_response):
    get("/sounding/times")
    archive.append(encode_response(levels, "2026-05-20T21:00:00Z"))
    (key,) = context.redis.keys("couplet:sounding:*:times:*")
    assert 0 < context.redis.ttl(key) <= 300
    context.redis.delete(key)
    assert get("/sounding/times").json()["times"][0] == "2026-05-20T21:00:00Z"


def test_accepts_a_three_letter_station(get):
    assert get(station="oun").json()["stationId"] == "KOUN"


@pytest.mark.parametrize(
    "params",
    [
        {"time": "2026-05-20T00:00:00Z"},
        {"time": "2026-05-20T12:00:30Z"},
        {"time": "2030-01-01T00:00:00Z"},
        {"time": "1920-01-01T00:00:00Z"},
        {"station": "KXYZ"},
        {"station": "KOAX"},
    ],
)
def test_missing_data_is_404(get, params):
    response = get(**params)
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("params", [{"station": "../x"}, {"station": "KOUN1"}, {"time": "yesterday"}])
def test_an_invalid_parameter_is_422(get, params):
    response = get(**params)
    assert (response.status_code, response.json()["parameter"]) == (422, next(iter(params)))


def test_a_gap_is_requested_upstream_once(get, upstream):
    get(time="2026-05-20T00:00:00Z")
    get(time="2026-05-20T00:00:00Z")
    assert count_requests(upstream, IemSettings().profile_url) == 1


def test_concurrent_requests_share_one_load(get, upstream):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: get(), range(4)))
    assert [response.status_code for response in responses] == [200] * 4
    assert len(upstream.requests) == len({request.url for request in upstream.requests}) == 3


def test_an_upstream_failure_is_502_and_is_not_cached(get, upstream, archive):
    upstream.add_handler(IemSettings().profile_url, lambda _: httpx.Response(503))
    assert get(time=MORNING).status_code == 502
    add_iem_archive(upstream, lambda: archive)
    assert get(time=MORNING).status_code == 200


def test_lists_special_launches_newest_first(get):
    assert get("/sounding/times").json()["times"] == [SPECIAL, MORNING]


def test_lists_launches_across_the_new_year(get, archive, levels, encode_response):
    expected = ["2014-01-01T00:00:00Z", "2013-12-31T12:00:00Z"]
    archive.extend(encode_response(levels, time) for time in expected)
    assert get("/sounding/times", time=expected[0]).json()["times"] == expected


def test_the_newest_launch_can_be_from_an_earlier_year(get, archive, levels, encode_response):
    archive[:] = [encode_response(levels, "2025-12-31T12:00:00Z")]
    assert get().json()["time"] == "2025-12-31T12:00:00Z"


def test_lists_the_last_launches_of_a_closed_station(get, archive, levels, encode_response):
    archive.append(encode_response(levels, "2022-07-09T00:00:00Z").replace(b"KOUN", b"KDNR"))
    assert get("/sounding/times", station="KDNR").json()["times"] == ["2022-07-09T00:00:00Z"]


def test_lists_the_stations(get):
    stations = {station["id"]: station for station in get("/sounding/stations").json()}
    assert (stations["KOUN"]["name"], stations["KOUN"]["lastLaunchDate"]) == ("Norman", None)
