from datetime import timedelta

import httpx
import pytest

from couplet.radar.national.settings import get_national_settings
from couplet.radar.settings import get_radar_settings


@pytest.fixture
def publish_ages(upstream, clock):
    def create_feature(site_id, age_min):
        time = None if age_min is None else (clock() - timedelta(minutes=age_min)).isoformat()
        return {"properties": {"id": site_id, "latency": {"levelTwoLastReceivedTime": time}}}

    def publish(**ages_min):
        body = {"features": [create_feature(*item) for item in ages_min.items()]}
        upstream.add_handler(get_radar_settings().stations_url, lambda _: httpx.Response(200, json=body))

    return publish


def list_site_ids(client, reason="no_recent_data"):
    return [outage["siteId"] for outage in client.get("/sites/outages").json() if outage["reason"] == reason]


def test_site_without_recent_data_is_listed_with_its_last_time(client, publish_ages):
    publish_ages(KTLX=40, KINX=1, KVNX=None)
    outages = [outage for outage in client.get("/sites/outages").json() if outage["siteId"].startswith("K")]
    assert outages == [{"siteId": "KTLX", "reason": "no_recent_data", "lastDataTime": "2026-05-20T20:20:00Z"}]


def test_stale_status_report_lists_no_site(client, publish_ages):
    publish_ages(KTLX=61, KINX=60)
    assert list_site_ids(client) == []


def test_further_clients_cause_no_upstream_request(client, publish_ages, upstream):
    publish_ages(KTLX=1)
    list_site_ids(client)
    list_site_ids(client)
    assert len(upstream.requests) == 1


def test_unlicensed_sites_are_listed_while_the_status_report_fails(client, upstream):
    upstream.add_handler(get_radar_settings().stations_url, lambda _: httpx.Response(200, text="<html>"))
    assert "CASKR" in list_site_ids(client, "feed_not_licensed")


def test_watched_national_site_without_data_is_listed(client, upstream):
    upstream.add_bucket(get_national_settings().fmi_url, dict)
    client.get("/scan", params={"site": "fikor", "product": "REF"})
    assert list_site_ids(client) == ["fikor"]


@pytest.mark.parametrize("path", ["/scan", "/scans", "/products"])
def test_unlicensed_feed_has_its_own_error_code(client, path):
    response = client.get(path, params={"site": "CASKR", "product": "REF"})
    assert (response.status_code, response.json()["code"]) == (503, "feed_not_licensed")
