"""A route whose upstream hangs answers with an error, and leaves threads to the other routes."""

import inspect
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event, Semaphore

import httpx
import pytest

from couplet.alerts.canada.client import EcccSettings
from couplet.alerts.nws.client import NwsSettings
from couplet.app import ROUTERS
from couplet.isolation import IsolatedRoute
from couplet.radar.isolation import RadarRoute
from couplet.radar.settings import get_radar_settings
from dev.level2_builder import VolumeSpec, build_chunks
from dev.radar.buckets import NoaaBuckets, create_chunk_objects
from tests.responses import get_error

# Reached only when a test fails.
WAIT_TIMEOUT_S = 30
DEFAULT_THREAD_COUNT = 40


class HangingHandler:
    def __init__(self):
        self.arrivals, self.is_released = Semaphore(0), Event()

    def __call__(self, _):
        self.arrivals.release()
        self.is_released.wait(WAIT_TIMEOUT_S)
        self.is_released.set()
        return httpx.Response(503)

    def wait_for_requests(self, count):
        assert all(self.arrivals.acquire(timeout=WAIT_TIMEOUT_S) for _ in range(count))


@pytest.fixture
def hanging_handler(upstream, clock, client):
    """Every upstream hangs, except NOAA's chunks and the alert feeds."""
    handler = HangingHandler()
    buckets = NoaaBuckets(upstream)
    buckets.chunks.update(
        create_chunk_objects("KTLX", 1, clock(), build_chunks(VolumeSpec(start_time=clock())))
    )
    for url in (NwsSettings().nws_api_url, EcccSettings().eccc_alerts_url):
        upstream.add_handler(url, lambda _: httpx.Response(503))
    for url in ("", f"{get_radar_settings().archive_url}/"):
        upstream.add_handler(url, handler)
    yield handler
    handler.is_released.set()


def get_past_day(index):
    return f"{2020 + index // 10}-05-{10 + index % 10}"


@pytest.mark.parametrize(
    ("live_url", "archive_url"),
    [
        (
            "/scans?site=KTLX&product=REF&count=1",
            "/scans?site=KTLX&product=REF&start={0}T12:00Z&end={0}T13:00Z",
        ),
        ("/alerts", "/alerts?time={0}T12:00Z"),
    ],
)
def test_hanging_archive_leaves_threads_for_live_data(
    client, hanging_handler, create_tier_headers, live_url, archive_url
):
    count = max(RadarRoute.max_concurrent_count, DEFAULT_THREAD_COUNT)
    with ThreadPoolExecutor(count) as executor:
        for index in range(count):
            executor.submit(
                client.get, archive_url.format(get_past_day(index)), headers=create_tier_headers(2)
            )
        hanging_handler.wait_for_requests(count)
        outcome = (client.get(live_url).status_code, hanging_handler.is_released.is_set())
        hanging_handler.is_released.set()
    assert outcome == (200, False)


@pytest.fixture
def short_timeout(client, context, settings):
    short_settings = settings.model_copy(update={"response_timeout_s": 0.2})
    client.app.state.context = replace(context, settings=short_settings)


def test_request_that_waits_for_a_hanging_upstream_gets_an_error(client, hanging_handler, short_timeout):
    assert get_error(client.get("/scan?site=deisn&product=REF")) == (503, "service_unavailable")


def test_timed_out_requests_keep_counting_against_their_route(
    client, hanging_handler, short_timeout, create_tier_headers, upstream, monkeypatch
):
    monkeypatch.setattr(RadarRoute, "max_concurrent_count", 1)
    for index in range(2):
        client.get(f"/products?site=KTLX&time=1999-05-0{index + 1}T12:00Z", headers=create_tier_headers(2))
    hanging_handler.wait_for_requests(1)
    assert len(upstream.requests) == 1


def test_every_blocking_route_is_isolated():
    routes = [route for router in ROUTERS for route in router.routes if hasattr(route, "endpoint")]
    blocking_routes = [route for route in routes if not inspect.iscoroutinefunction(route.endpoint)]
    assert {isinstance(route, IsolatedRoute) for route in blocking_routes} == {True}
