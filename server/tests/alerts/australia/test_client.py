import httpx
import pytest

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.australia.client import BomClient, BomSettings
from couplet.alerts.australia.index import MAX_ITEM_COUNT
from couplet.alerts.sources import create_alert_sources
from couplet.errors import DecodeError, SizeLimitError, UpstreamUnavailableError
from couplet.upstream.http import create_http_client
from dev.alerts.world_formats import encode_bom_files, encode_index

INDEX_URL = BomSettings().bom_alerts_url
DIRECTORY_URL = INDEX_URL.rpartition("/")[0]


@pytest.fixture
def files(upstream):
    """The content or the response for each URL."""
    files_by_url = {}

    def handle_request(request):
        file = files_by_url.get(str(request.url), httpx.Response(404))
        return httpx.Response(200, content=file) if isinstance(file, bytes) else file

    upstream.add_handler(DIRECTORY_URL, handle_request)
    return files_by_url


@pytest.fixture
def bom(upstream, clock):
    return BomClient(create_http_client("test", upstream), clock, BomSettings())


@pytest.fixture
def poll_australia(bom, files, clock):
    def poll(*alerts):
        files.update(encode_bom_files(DIRECTORY_URL, alerts))
        return assemble_alerts(bom.fetch_snapshot().messages, clock(), Supplements(), {})

    return poll


def test_feed_is_reported_as_disabled_by_default(client):
    feed = client.get("/alerts").json()["feeds"][-1]

    assert (feed["country"], feed["isEnabled"], feed["isAvailable"]) == ("AU", False, False)


def test_disabled_feed_is_not_requested(client, upstream):
    client.get("/alerts")

    assert INDEX_URL not in [request.url for request in upstream.requests]


def test_setting_enables_the_feed(monkeypatch, upstream, clock):
    monkeypatch.setenv("BOM_ALERTS_ENABLED", "true")

    sources = create_alert_sources(create_http_client("test", upstream), clock)

    assert [feed.country for feed in sources.feeds] == ["US", "CA", "AU"]


def test_warning_without_a_polygon_is_listed(poll_australia, create_world_alert):
    [alert] = poll_australia(create_world_alert(ring=()))

    assert (alert.id, alert.polygon, alert.is_polygon_complete) == ("AU-IDN21033", [], False)


def test_newer_issue_replaces_the_product(poll_australia, create_world_alert, clock):
    original = create_world_alert()
    clock.advance(minutes=20)

    [alert] = poll_australia(create_world_alert(area_name="South"), original)

    assert alert.area_names == "South"


@pytest.mark.parametrize(
    "overrides", [{"has_ended": True}, {"name": "Cancellation of Severe Thunderstorm Warning"}]
)
def test_cancellation_removes_the_warning(poll_australia, create_world_alert, clock, overrides):
    original = create_world_alert()
    clock.advance(minutes=20)

    assert poll_australia(create_world_alert(**overrides), original) == []


def test_other_events_are_not_served(poll_australia, create_world_alert):
    assert poll_australia(create_world_alert(name="Warning to Sheep Graziers")) == []


def test_document_is_downloaded_once(poll_australia, create_world_alert, upstream):
    poll_australia(create_world_alert())
    poll_australia(create_world_alert())

    assert len([request for request in upstream.requests if request.url != INDEX_URL]) == 1


@pytest.mark.parametrize(
    "link", ["https://other.invalid/a.xml", "https://severeweather.wmo.int.invalid/a.xml", "a.xml", ""]
)
def test_link_to_another_host_is_not_followed(bom, files, upstream, link):
    files[INDEX_URL] = encode_index([link])

    with pytest.raises(DecodeError):
        bom.fetch_snapshot()

    assert [request.url for request in upstream.requests] == [INDEX_URL]


def test_redirect_of_a_document_is_not_followed(bom, files, upstream):
    link = f"{DIRECTORY_URL}/a.xml"
    files[INDEX_URL] = encode_index([link])
    files[link] = httpx.Response(302, headers={"Location": "https://other.invalid/a.xml"})

    with pytest.raises(UpstreamUnavailableError):
        bom.fetch_snapshot()

    assert [request.url for request in upstream.requests] == [INDEX_URL, link]


def test_malformed_document_is_skipped(bom, files, create_world_alert):
    files.update(encode_bom_files(DIRECTORY_URL, [create_world_alert(), create_world_alert(id="IDQ21033")]))
    files[list(files)[-1]] = b"<html>"

    assert [message.event_id for message in bom.fetch_snapshot().messages] == ["AU-IDN21033"]


def test_failed_download_fails_the_poll(bom, files, create_world_alert):
    files.update(encode_bom_files(DIRECTORY_URL, [create_world_alert(), create_world_alert(id="IDQ21033")]))
    files[list(files)[-1]] = httpx.Response(503)

    with pytest.raises(UpstreamUnavailableError):
        bom.fetch_snapshot()


@pytest.mark.parametrize("content", [b"", b"<html><body>Maintenance</body></html>"])
def test_index_that_is_not_rss_is_refused(bom, files, content):
    files[INDEX_URL] = content

    with pytest.raises(DecodeError):
        bom.fetch_snapshot()


def test_index_with_too_many_items_is_refused(bom, files):
    files[INDEX_URL] = encode_index([INDEX_URL] * (MAX_ITEM_COUNT + 1))

    with pytest.raises(SizeLimitError):
        bom.fetch_snapshot()
