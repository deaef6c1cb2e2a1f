import logging

import httpx
import pytest

from couplet.radar.settings import get_radar_settings
from couplet.sources import create_upstream_sources
from dev.level2_builder import VolumeSpec, build_volume
from dev.radar.data_plan import BASE_URL, REVOKED_KEY, URL_TEMPLATE, VALID_KEY, add_data_plan, add_subscriber
from tests.responses import get_error

OTHER_KEY = "f" * 32


@pytest.fixture
def url_template():
    return URL_TEMPLATE


@pytest.fixture
def sources(http, clock, monkeypatch, url_template):
    monkeypatch.setattr(get_radar_settings(), "data_plan_url", url_template)
    return create_upstream_sources(http, clock)


@pytest.fixture(autouse=True)
def files(upstream, radar):
    files = {}
    for offset_s in (-420, -120):
        time = radar.get_time(offset_s)
        files[f"KTLX/KTLX_{time:%Y%m%d_%H%M%S}.bz2"] = build_volume(VolumeSpec(start_time=time))
    add_data_plan(upstream, files.copy)
    return files


def create_headers(key=VALID_KEY):
    return {"Authorization": f"Bearer {key}"}


def request_scan(radar, path="/scan", key=VALID_KEY, **params):
    return radar.request(path, headers=create_headers(key), provider="dataPlan", **params)


def test_valid_key_is_accepted(client):
    assert client.get("/data-plan/account", headers=create_headers()).json() == {
        "providerName": "AllisonHouse"
    }


@pytest.mark.parametrize(
    ("key", "code"), [(OTHER_KEY, "data_plan_key_invalid"), (REVOKED_KEY, "data_plan_key_revoked")]
)
@pytest.mark.parametrize("path", ["/data-plan/account", "/scan"])
def test_refused_key_has_its_own_code(radar, path, key, code):
    assert get_error(request_scan(radar, path, key)) == (401, code)


@pytest.mark.parametrize("key", ["short", f"{VALID_KEY}/..", f"../{VALID_KEY}"])
def test_malformed_key_is_not_sent_upstream(client, upstream, key):
    response = client.get("/data-plan/account", headers=create_headers(key))
    assert (get_error(response), upstream.requests) == ((401, "data_plan_key_invalid"), [])


@pytest.mark.parametrize("url_template", [None])
def test_unconfigured_service_has_its_own_code(radar):
    assert get_error(request_scan(radar)) == (503, "data_plan_not_configured")


@pytest.mark.parametrize(("url_template", "is_listed"), [(URL_TEMPLATE, True), (None, False)])
def test_provider_is_listed_only_when_configured(client, is_listed):
    assert ("dataPlan" in [provider["id"] for provider in client.get("/providers").json()]) == is_listed


def test_outage_is_not_a_refused_key(client, upstream):
    upstream.add_handler(f"{URL_TEMPLATE.format(key=VALID_KEY)}/", lambda _: httpx.Response(500))
    response = client.get("/data-plan/account", headers=create_headers())
    assert get_error(response) == (502, "upstream_unavailable")


def test_outage_fails_over_to_a_public_feed(radar, upstream):
    upstream.add_handler(f"{URL_TEMPLATE.format(key=VALID_KEY)}/", lambda _: httpx.Response(500))
    radar.add_volume(-120)
    assert request_scan(radar).json()["providerId"] == "noaa"


def test_key_checks_are_rate_limited(client):
    for index in range(61):
        response = client.get("/data-plan/account", headers=create_headers(f"{index:032}"))
    assert response.status_code == 429


def test_scan_needs_no_tier(radar):
    assert request_scan(radar).json()["providerId"] == "dataPlan"


def test_loop_fills_without_a_worker(radar):
    assert radar.get_loop_offsets(headers=create_headers(), provider="dataPlan") == [-120, -420]


def test_poll_is_not_answered_from_the_public_feed(radar):
    radar.add_volume(-240)
    radar.request()
    assert radar.get_offset(request_scan(radar, since_s=-180).json()) == -120


def test_long_loop_without_a_tier_token_is_locked(radar):
    assert request_scan(radar, "/scans", count=30).status_code == 403


def test_long_loop_takes_the_tier_token_header(radar, create_tier_headers):
    headers = create_headers() | {"Tier-Token": create_tier_headers(1)["Authorization"].split()[1]}
    assert radar.request("/scans", headers=headers, provider="dataPlan", count=30).status_code == 200


def test_subscriber_reads_the_data_privately(radar, client):
    response = client.get(request_scan(radar).json()["dataPath"], headers=create_headers())
    assert (response.status_code, response.headers["Cache-Control"].split(",")[0]) == (200, "private")


def test_data_needs_a_key(radar, client):
    assert client.get(request_scan(radar).json()["dataPath"]).status_code == 401


def test_data_is_not_served_to_another_subscriber(radar, client, upstream):
    add_subscriber(upstream, OTHER_KEY)
    data_path = request_scan(radar).json()["dataPath"]
    assert client.get(data_path, headers=create_headers(OTHER_KEY)).status_code == 404


def test_data_is_not_served_on_the_public_path(radar, client):
    data_path = request_scan(radar).json()["dataPath"]
    assert client.get(data_path.removeprefix("/data-plan")).status_code == 404


def test_same_sweep_from_a_public_feed_is_a_separate_frame(radar):
    radar.add_volume(-120, cuts=VolumeSpec().cuts)
    request_scan(radar)
    assert radar.request().json()["dataPath"].startswith("/scan/data/")


def test_worker_does_not_poll_the_data_plan(radar, upstream):
    request_scan(radar)
    upstream.requests.clear()
    radar.run_worker(elapsed_s=61)
    assert radar.list_requested_urls(BASE_URL) == []


def test_key_reaches_no_log_response_redis_or_file(radar, context, files, upstream, caplog):
    caplog.set_level(logging.DEBUG)
    failing_url = f"{URL_TEMPLATE.format(key=VALID_KEY)}/{min(files)}"
    upstream.add_handler(failing_url, lambda _: httpx.Response(500))
    response = request_scan(radar, "/scans")
    context.redis.config_set("rdbcompression", "no")
    contents = [caplog.text.encode(), response.content]
    contents += [key + context.redis.dump(key) for key in context.redis.scan_iter()]
    contents += [path.read_bytes() for path in context.settings.cache_directory.rglob("*") if path.is_file()]
    assert failing_url in radar.list_requested_urls(BASE_URL)
    assert VALID_KEY.encode() not in b"".join(contents)
