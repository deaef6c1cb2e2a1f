from dataclasses import replace

import httpx
import pytest

from couplet.text import store
from dev.alerts.simulated import create_simulated_alert_sources
from tests.text.text_files import SETTINGS, create_discussion, create_outlook_text, serve_bulletins


@pytest.fixture
def sources(sources, clock):
    return replace(sources, alerts=create_simulated_alert_sources(clock))


def get_titles(response):
    return [product["title"] for product in response.json()["products"]]


@pytest.mark.parametrize(
    ("tier", "params"),
    [(0, {}), (1, {"date": "2013-05-20"}), (1, {"type": "forecastDiscussion", "office": "OUN"})],
)
def test_locked_request_is_refused_without_an_upstream_request(send_request, upstream, tier, params):
    assert send_request("/text", tier, **params).status_code == 403
    assert upstream.requests == []


def test_products_are_newest_first(send_request, upstream):
    discussions = [create_discussion(1, "202010"), create_discussion(2, "202050")]
    serve_bulletins(upstream, *discussions, create_outlook_text("202030"))
    titles = [title for title in get_titles(send_request("/text", 1)) if "Statement" not in title]
    assert titles == ["Mesoscale Discussion 2", "Day 1 Convective Outlook", "Mesoscale Discussion 1"]


def test_statements_come_from_both_countries(send_request):
    products = send_request("/text", 1, type="statement").json()["products"]
    assert {product["id"][:2] for product in products} == {"US", "CA"}


def test_only_the_newest_outlook_text_is_current(send_request, upstream):
    serve_bulletins(upstream, create_outlook_text("201300"), create_outlook_text("202000"))
    products = send_request("/text", type="outlook").json()["products"]
    assert [product["issued"] for product in products] == ["2026-05-20T20:00:00Z"]


def test_expired_outlook_text_is_not_current(send_request, upstream):
    serve_bulletins(upstream, create_outlook_text("200100", end_stamp="201200"))
    assert get_titles(send_request("/text", type="outlook")) == []


@pytest.mark.parametrize(("office", "expected_count"), [("OUN", 1), ("kwns", 1), ("KDMX", 0)])
def test_office_selects_the_discussions_addressed_to_it(send_request, upstream, office, expected_count):
    serve_bulletins(upstream, create_discussion())
    assert len(get_titles(send_request("/text", type="discussion", office=office))) == expected_count


def test_failed_types_are_named_and_the_rest_is_served(send_request, upstream):
    upstream.add_handler(SETTINGS.bulletin_url, lambda _: httpx.Response(503))
    body = send_request("/text").json()
    assert body["unavailableSources"] == ["Discussions", "Outlooks"]
    assert {product["type"] for product in body["products"]} == {"statement"}


def test_failure_of_the_only_type_is_an_error(send_request, upstream):
    upstream.add_handler(SETTINGS.bulletin_url, lambda _: httpx.Response(503))
    assert send_request("/text", type="discussion").json()["code"] == "upstream_unavailable"


def test_archive_search_asks_for_the_office_type_and_day(send_request, upstream):
    serve_bulletins(upstream, "FXAK68 PAFC 051744\nAFDAFC\n\nText", day="2006-06-05")
    response = send_request("/text", type="forecastDiscussion", office="AFC", date="2006-06-05")
    assert response.json()["products"][0]["issued"] == "2006-06-05T17:44:00Z"
    assert upstream.requests[0].url.params["center"] == "PAFC"


@pytest.mark.parametrize(
    ("params", "parameter"),
    [
        ({"date": "2026-05-21"}, "date"),
        ({"date": "2005-12-31"}, "date"),
        ({"date": "yesterday"}, "date"),
        ({"office": "ZZZ"}, "office"),
        ({"type": "forecastDiscussion"}, "office"),
        ({"type": "poem"}, "type"),
    ],
)
def test_invalid_parameter_is_named(send_request, params, parameter):
    response = send_request("/text", **params)
    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_list_and_layer_share_their_upstream_requests(send_request, upstream):
    serve_bulletins(upstream, create_discussion())
    send_request("/text", type="discussion")
    request_count = len(upstream.requests)
    send_request("/text", type="discussion", office="OUN")
    send_request("/layer/discussion", bbox="-101,32,-90,41")
    assert len(upstream.requests) == request_count


def test_new_discussion_is_listed_after_a_minute(send_request, upstream, clock):
    serve_bulletins(upstream)
    send_request("/text", type="discussion")
    serve_bulletins(upstream, create_discussion())
    clock.advance(minutes=1)
    assert get_titles(send_request("/text", type="discussion")) == ["Mesoscale Discussion 655"]


def test_archive_searches_share_an_upstream_limit_that_spares_live_data(send_request, upstream, monkeypatch):
    monkeypatch.setattr(store, "ARCHIVE_FETCH_LIMIT", "1/hour")
    serve_bulletins(upstream)
    queries = [{"date": "2013-05-20"}, {"date": "2013-05-21"}, {}]
    statuses = [send_request("/text", type="discussion", **query).status_code for query in queries]
    assert statuses == [200, 429, 200]
