import shutil
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from couplet.radar import frames


def test_site_without_data_is_404(radar):
    assert radar.request().status_code == 404


def test_site_whose_data_is_hours_old_is_404(radar):
    radar.add_volume(-4 * 3600)
    assert radar.request().status_code == 404


@pytest.mark.parametrize("path", ["/scan", "/scans", "/products"])
@pytest.mark.parametrize("bucket", ["archive", "chunks"])
def test_failing_bucket_is_never_an_empty_success(radar, path, bucket):
    radar.fail_bucket(bucket)
    response = radar.request(path)
    assert (response.status_code, response.json()["code"]) == (502, "upstream_unavailable")


@pytest.fixture
def failing_radar(radar):
    radar.add_chunks(5, -120)
    radar.request()
    radar.fail_bucket("archive")
    radar.fail_bucket("chunks")
    radar.run_worker(elapsed_s=31)
    return radar


def test_poll_is_an_error_while_the_provider_fails(failing_radar):
    assert failing_radar.request(since_s=-60).status_code == 502


def test_last_frame_is_served_while_the_provider_fails(failing_radar):
    assert failing_radar.get_newest_offset() == -60


def test_failing_provider_is_not_retried_for_each_request(failing_radar):
    failing_radar.request(since_s=-60)
    failing_radar.upstream.requests.clear()
    failing_radar.request(since_s=-60)
    failing_radar.run_worker()
    assert failing_radar.upstream.requests == []


def test_polling_recovers_with_the_provider(radar):
    handlers = radar.upstream.handlers.copy()
    radar.fail_bucket("chunks")
    radar.request()
    radar.upstream.handlers = handlers
    radar.add_chunks(5, -120)
    radar.run_worker(elapsed_s=10)
    assert radar.get_newest_offset() == -60


def test_concurrent_requests_share_one_download_and_one_encode(radar, monkeypatch):
    encode_sweep = Mock(wraps=frames.encode_sweep)
    monkeypatch.setattr(frames, "encode_sweep", encode_sweep)
    keys = radar.add_chunks(5, -120)
    with ThreadPoolExecutor(8) as executor:
        offsets = set(executor.map(lambda _: radar.get_newest_offset(), range(8)))
    assert (offsets, sorted(radar.list_downloaded_keys()), encode_sweep.call_count) == ({-60}, keys, 1)


def test_further_clients_cause_no_upstream_request(radar):
    radar.add_volume(-300)
    radar.add_chunks(5, -120)
    radar.get_loop_offsets()
    radar.request("/products")
    radar.upstream.requests.clear()
    for path in ("/scan", "/scans", "/products"):
        radar.request(path, product="VEL")
    assert radar.upstream.requests == []


def test_worker_polls_no_site_that_nobody_requested(radar):
    radar.run_worker()
    assert radar.upstream.requests == []


def test_worker_stops_polling_a_site_that_is_no_longer_requested(radar):
    radar.add_chunks(5, -120)
    radar.request()
    radar.upstream.requests.clear()
    radar.run_worker(elapsed_s=151)
    assert radar.upstream.requests == []


def test_unchanged_poll_keeps_the_site_watched(radar):
    radar.add_chunks(5, -120)
    radar.request()
    radar.run_worker(elapsed_s=100)
    assert radar.request(since_s=-60).status_code == 204
    radar.upstream.requests.clear()
    radar.run_worker(elapsed_s=100)
    assert radar.upstream.requests != []


def test_worker_encodes_only_the_watched_product(radar, monkeypatch):
    radar.add_chunks(5, -120, chunk_count=5)
    radar.request(product="VEL")
    encode_sweep = Mock(wraps=frames.encode_sweep)
    monkeypatch.setattr(frames, "encode_sweep", encode_sweep)
    radar.add_chunks(5, -120)
    radar.run_worker()
    assert [call.args[0].product_code for call in encode_sweep.call_args_list] == ["VEL"]


def test_request_polls_by_itself_when_the_worker_is_stopped(radar):
    radar.add_chunks(5, -120, chunk_count=3)
    radar.request()
    radar.add_chunks(5, -120)
    radar.clock.advance(seconds=60)
    assert radar.get_newest_offset(since_s=-120) == -60


def test_pruned_frame_is_encoded_again(radar):
    radar.add_chunks(5, -120)
    radar.request()
    shutil.rmtree(frames.get_frame_cache(radar.context).directory)
    assert radar.client.get(radar.request().json()["dataPath"]).status_code == 200


@pytest.mark.parametrize("offset_s", [-60, -40], ids=["surveillance", "Doppler"])
def test_moments_come_from_both_halves_of_the_split_cut(radar, offset_s):
    radar.add_chunks(5, -120)
    radar.request()
    scans = radar.request("/scan/moments", tilt=0.5, time=radar.get_time(offset_s).isoformat()).json()
    offsets = {scan["productCode"]: radar.get_offset(scan) for scan in scans}
    assert offsets == {"REF": -60, "ZDR": -60, "PHI": -60, "CC": -60, "VEL": -40, "SW": -40}


def test_moments_never_borrow_velocity_from_an_earlier_repeat(radar):
    radar.add_chunks(5, -120, chunk_count=9)
    radar.request()
    scans = radar.request("/scan/moments", time=radar.get_time(-60).isoformat()).json()
    assert {scan["productCode"] for scan in scans} == {"REF", "ZDR", "PHI", "CC"}


def test_every_radar_key_in_redis_expires(radar):
    radar.add_volume(-300)
    radar.add_chunks(5, -120)
    radar.get_loop_offsets()
    assert min(map(radar.context.redis.ttl, radar.context.redis.keys())) > 0
