from contextlib import ExitStack

import pytest

from couplet.billing.tokens import issue_tier_token
from couplet.push import topics


@pytest.fixture
def subscribe(context, client):
    with ExitStack() as stack:

        def open_connection(**params):
            connection = stack.enter_context(client.websocket_connect("/push"))
            loops = {"main": {"site": "KTLX", "product": "REF", **params}}
            connection.send_json({"token": issue_tier_token(context, 2).token, "loops": loops})
            return connection

        yield open_connection


def receive_next_time(connection, previous_time=None):
    while (scan_time := connection.receive_json()["scanTimes"]["main"]) == previous_time:
        pass
    return scan_time


def test_a_new_connection_learns_the_newest_scan(radar, subscribe):
    radar.add_chunks(1, -120)
    assert receive_next_time(subscribe()) == radar.request().json()["scanTime"]


def test_a_sweep_that_the_worker_finds_is_announced(radar, subscribe, monkeypatch):
    monkeypatch.setattr(topics, "RELOAD_INTERVAL_S", 3600)
    radar.add_chunks(1, -120, chunk_count=5)
    radar.request("/products")
    connection = subscribe()
    first_time = receive_next_time(connection)
    radar.add_chunks(1, -120)
    radar.run_worker()
    assert radar.get_offset({"scanTime": receive_next_time(connection, first_time)}) == -60


def test_a_failed_feed_withdraws_the_scan_time(radar, subscribe):
    radar.add_chunks(1, -120)
    radar.request("/products")
    connection = subscribe()
    first_time = receive_next_time(connection)
    radar.fail_bucket("chunks")
    radar.fail_bucket("archive")
    radar.run_worker(elapsed_s=61)
    assert receive_next_time(connection, first_time) is None


def test_a_second_client_causes_no_upstream_request(radar, subscribe):
    radar.add_chunks(1, -120)
    receive_next_time(subscribe())
    radar_prefix = "https://unidata-nexrad"
    urls = radar.list_requested_urls(radar_prefix)
    receive_next_time(subscribe())
    assert urls
    assert radar.list_requested_urls(radar_prefix) == urls
