from threading import Event

import httpx
import pytest

from couplet.radar.settings import get_radar_settings
from tests.upstream.stalls import stall_upstream


def get_provider_id(radar, **params):
    return radar.request(**params).json()["providerId"]


def fail_noaa(radar):
    radar.fail_bucket("archive")
    radar.fail_bucket("chunks")


@pytest.fixture
def mirrored_radar(radar):
    radar.add_chunks(5, -120)
    radar.add_directory_file("nws", -120)
    return radar


def test_noaa_is_the_default_and_no_other_provider_is_contacted(mirrored_radar):
    assert get_provider_id(mirrored_radar) == "noaa"
    assert mirrored_radar.list_requested_urls(get_radar_settings().nws_url) == []


def test_preferred_provider_is_named(mirrored_radar):
    assert mirrored_radar.request(provider="nws").json()["providerName"] == "NWS"


@pytest.mark.parametrize(
    "response",
    [httpx.Response(503), httpx.Response(404), httpx.Response(200, text="<html>Moved</html>")],
    ids=["unavailable", "retired bucket", "error page"],
)
def test_failing_provider_triggers_failover(mirrored_radar, response):
    for url in (get_radar_settings().archive_url, get_radar_settings().chunks_url):
        mirrored_radar.upstream.add_handler(f"{url}/", lambda _: response)
    assert get_provider_id(mirrored_radar) == "nws"


def test_failing_nws_fails_over_to_noaa(mirrored_radar):
    mirrored_radar.fail_bucket("nws")
    assert get_provider_id(mirrored_radar, provider="nws") == "noaa"


def test_poll_gets_the_next_frame_from_a_provider_that_is_ahead(mirrored_radar):
    mirrored_radar.request()
    mirrored_radar.add_directory_file("nws", 180)
    for _ in range(3):
        mirrored_radar.run_worker(elapsed_s=100)
        response = mirrored_radar.request(since_s=-60)
    assert (response.json()["providerId"], mirrored_radar.get_offset(response.json())) == ("nws", 240)


def test_preferred_provider_stays_when_all_are_equally_behind(mirrored_radar):
    mirrored_radar.clock.advance(minutes=20)
    assert get_provider_id(mirrored_radar) == "noaa"


def test_recovered_provider_is_used_again(mirrored_radar):
    handlers = mirrored_radar.upstream.handlers.copy()
    fail_noaa(mirrored_radar)
    assert get_provider_id(mirrored_radar) == "nws"
    mirrored_radar.upstream.handlers = handlers
    mirrored_radar.run_worker(elapsed_s=10)
    assert get_provider_id(mirrored_radar) == "noaa"


def test_sweep_from_the_next_provider_is_not_a_new_frame(mirrored_radar):
    mirrored_radar.request()
    fail_noaa(mirrored_radar)
    mirrored_radar.run_worker(elapsed_s=31)
    assert mirrored_radar.request(since_s=-60).status_code == 204


def test_sweep_has_the_same_data_path_from_both_providers(mirrored_radar):
    noaa_scan, nws_scan = (mirrored_radar.request(provider=name).json() for name in ("noaa", "nws"))
    assert noaa_scan["dataPath"] == nws_scan["dataPath"]


def test_loop_fills_after_failover(mirrored_radar):
    mirrored_radar.add_directory_file("nws", -240)
    fail_noaa(mirrored_radar)
    assert mirrored_radar.get_loop_offsets() == [-60, -120, -180, -240]


def test_request_does_not_retry_a_failed_provider_itself(mirrored_radar):
    fail_noaa(mirrored_radar)
    mirrored_radar.request()
    mirrored_radar.upstream.requests.clear()
    mirrored_radar.clock.advance(seconds=30)
    mirrored_radar.request()
    assert mirrored_radar.upstream.requests == []


def create_timeout_handler(clock):
    def raise_timeout(request):
        clock.advance(seconds=8)
        raise httpx.ReadTimeout("no answer")

    return raise_timeout


def test_timeout_at_one_site_is_not_awaited_again_at_another(mirrored_radar):
    for url in (get_radar_settings().archive_url, get_radar_settings().chunks_url):
        mirrored_radar.upstream.add_handler(f"{url}/", create_timeout_handler(mirrored_radar.clock))
    mirrored_radar.request(site="KINX")
    request_time = mirrored_radar.clock()
    assert (get_provider_id(mirrored_radar), mirrored_radar.clock()) == ("nws", request_time)


def test_empty_provider_does_not_hide_the_failure_of_the_preferred_one(radar):
    fail_noaa(radar)
    radar.add_directory_file("nws", -5 * 3600)
    assert radar.request().status_code == 502


@pytest.mark.parametrize("path", ["/scan", "/scans", "/products", "/scan/moments", "/scan/profile"])
def test_third_provider_is_locked_below_tier_2(radar, create_tier_headers, path):
    params = {"provider": "iowa", "time": radar.origin.isoformat()}
    assert radar.request(path, headers=create_tier_headers(1), **params).status_code == 403


def test_third_provider_serves_tier_2(radar, create_tier_headers):
    radar.add_directory_file("iowa", -120)
    assert get_provider_id(radar, provider="iowa", headers=create_tier_headers(2)) == "iowa"


def test_unchanged_poll_of_the_third_provider_needs_the_tier(radar, create_tier_headers):
    radar.add_directory_file("iowa", -120)
    statuses = [
        radar.request(provider="iowa", since_s=-60, headers=headers).status_code
        for headers in (create_tier_headers(2), None)
    ]
    assert statuses == [204, 403]


@pytest.mark.parametrize(("tier", "expected_status"), [(0, 502), (2, 200)])
def test_failover_reaches_the_third_provider_only_at_tier_2(
    radar, create_tier_headers, tier, expected_status
):
    fail_noaa(radar)
    radar.add_directory_file("iowa", -120)
    assert radar.request(headers=create_tier_headers(tier)).status_code == expected_status


def test_providers_state_their_tier(client):
    tiers = {provider["id"]: provider["tierRequired"] for provider in client.get("/providers").json()}
    assert tiers == {"noaa": 0, "nws": 0, "iowa": 2}


def test_hanging_provider_does_not_delay_the_next(radar, upstream, monkeypatch):
    monkeypatch.setattr("couplet.radar.failover.HEDGE_DELAY_S", 0.5)
    is_answered = Event()

    def wait_for_answer(_):
        is_answered.wait()
        return httpx.Response(503)

    upstream.add_handler(f"{get_radar_settings().chunks_url}/", wait_for_answer)
    radar.add_directory_file("nws", -120)
    try:
        assert radar.request().json()["providerId"] == "nws"
    finally:
        is_answered.set()


def test_worker_does_not_wait_for_a_stalled_provider(mirrored_radar):
    mirrored_radar.request()
    mirrored_radar.upstream.requests.clear()
    with stall_upstream("noaa"):
        mirrored_radar.run_worker()
    assert mirrored_radar.upstream.requests == []


def test_timeout_at_one_site_counts_for_a_site_whose_poll_is_overdue(mirrored_radar):
    mirrored_radar.request()
    for url in (get_radar_settings().archive_url, get_radar_settings().chunks_url):
        mirrored_radar.upstream.add_handler(f"{url}/", create_timeout_handler(mirrored_radar.clock))
    mirrored_radar.request(site="KINX")
    request_time = mirrored_radar.clock()
    assert (get_provider_id(mirrored_radar), mirrored_radar.clock()) == ("nws", request_time)


def test_request_does_not_wait_for_the_retry_of_a_failed_feed(radar, context):
    fail_noaa(radar)
    radar.request()
    radar.clock.advance(seconds=30)
    with context.redis.lock("couplet:lock:couplet:radar:KTLX:noaa:poll"):
        assert radar.request().status_code == 502
