"""Every upstream fails in the same way. No route may crash, or pass the failure off as calm weather."""

import random

import httpx
import pytest

BBOX = "bbox=-99,34,-96,37"
PAST_WINDOW = "start=2013-05-20T20:00:00Z&end=2013-05-20T21:00:00Z"
WEATHER_URLS = [
    "/scan?site=KTLX&product=REF",
    "/scan?site=KTLX&product=KDP",
    "/scan?site=deisn&product=REF",
    "/scan?site=fikor&product=REF",
    "/scan?site=dksin&product=REF",
    f"/scans?site=KTLX&product=REF&{PAST_WINDOW}",
    "/products?site=KTLX",
    "/tracks?site=KTLX",
    f"/alerts/history?{PAST_WINDOW}",
    "/text?type=discussion",
    "/text?type=outlook",
    "/text?type=discussion&date=2013-05-20",
    "/layer/outlook",
    "/layer/outlook?type=rainfall",
    f"/layer/discussion?{BBOX}",
    f"/layer/stormReport?{BBOX}",
    f"/layer/observation?{BBOX}",
    f"/layer/probability?{BBOX}",
    f"/lightning?{BBOX}",
    "/lightning?bbox=20,59,30,65",
    *(f"/layer/{kind}" for kind in ("satellite", "mosaic", "analysis", "model", "contour")),
    "/sounding?station=KOUN",
    "/sounding/stations",
    "/basemap/imagery/9/117/202",
]


def time_out(request):
    raise httpx.ReadTimeout("no response")


FAULTS = {
    "timeout": time_out,
    "status 500": lambda _: httpx.Response(500),
    "HTML page": lambda _: httpx.Response(200, html="<html><body><p>Down for maintenance</p></body></html>"),
    "random bytes": lambda _: httpx.Response(200, content=random.Random(1).randbytes(4096)),
    "empty body": lambda _: httpx.Response(200),
    "JSON of another shape": lambda _: httpx.Response(200, json={"error": [1]}),
}


@pytest.fixture(params=FAULTS)
def fault(request, upstream):
    upstream.add_handler("", FAULTS[request.param])


def test_every_weather_route_reports_the_failure(fault, client, create_tier_headers):
    statuses = {url: client.get(url, headers=create_tier_headers(2)).status_code for url in WEATHER_URLS}
    assert {url: status for url, status in statuses.items() if status not in (404, 502)} == {}


def test_every_alert_feed_is_reported_as_unavailable(fault, client):
    assert not any(feed["isAvailable"] for feed in client.get("/alerts").json()["feeds"])
