from datetime import timedelta

import httpx
import pytest

from couplet.radar.level3.settings import get_level3_settings
from couplet.radar.sites import get_bundled_sites
from tests.tracks.track_files import (
    NST,
    VOLUME_TIME,
    build_composite,
    build_mesocyclones,
    build_product,
    build_tracking,
)

BUCKET_URL = get_level3_settings().bucket_url
NEXT_TIME = VOLUME_TIME + timedelta(minutes=5)
LISTING_KEY = "couplet:tracks:NOAA:KTLX:listing"


@pytest.fixture
def publish(upstream, context):
    objects = {}
    upstream.add_bucket(BUCKET_URL, objects.copy)

    def add_product(product_id, content, time=VOLUME_TIME):
        objects[f"TLX_{product_id}_{time:%Y_%m_%d_%H_%M_%S}"] = content
        context.redis.delete(LISTING_KEY, f"{LISTING_KEY}:failure")

    return add_product


def get_tracks(client, **params):
    return client.get("/tracks", params={"site": "KTLX", **params})


def publish_volume(publish):
    publish("NST", build_tracking())
    publish("NCR", build_composite())
    publish("NMD", build_mesocyclones())


def test_the_products_of_a_volume_are_merged(client, publish):
    publish_volume(publish)
    [track] = get_tracks(client).json()["volumes"][0]["tracks"]
    assert (track["cellId"], track["hailProb"], track["tvs"], len(track["circulations"])) == (
        "A1",
        100,
        True,
        1,
    )


def test_a_second_user_causes_no_upstream_request(client, publish, upstream):
    publish_volume(publish)
    get_tracks(client)
    upstream.requests.clear()
    assert get_tracks(client).json()["volumes"]
    assert upstream.requests == []


def test_a_poll_does_not_repeat_a_final_volume(client, publish):
    publish_volume(publish)
    since = get_tracks(client).json()["nextSince"]
    assert get_tracks(client, since=since).json()["volumes"] == []


def test_a_poll_repeats_a_volume_whose_attributes_came_late(client, publish):
    publish("NST", build_tracking())
    since = get_tracks(client).json()["nextSince"]
    publish("NCR", build_composite())
    assert get_tracks(client, since=since).json()["volumes"][0]["tracks"][0]["tvs"]


def test_a_long_history_comes_in_pages_that_include_the_newest_volume(client, publish):
    times = [VOLUME_TIME - timedelta(minutes=5 * index) for index in reversed(range(20))]
    for time in times:
        publish("NST", build_tracking(time), time)
    first = get_tracks(client, since="2026-05-20T12:00:00Z").json()
    second = get_tracks(client, since=first["nextSince"]).json()
    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert first["volumes"][-1] == second["volumes"][-1]
    assert len({volume["time"] for volume in first["volumes"] + second["volumes"]}) == 20


def test_an_empty_product_is_a_volume_without_tracks(client, publish):
    publish("NST", build_product(NST))
    assert get_tracks(client).json()["volumes"] == [{"time": "2026-05-20T20:50:00Z", "tracks": []}]


def test_a_bad_product_does_not_replace_the_previous_volume(client, publish):
    publish_volume(publish)
    publish("NST", b"<html>Error</html>", NEXT_TIME)
    assert [volume["time"] for volume in get_tracks(client).json()["volumes"]] == ["2026-05-20T20:50:00Z"]


def test_a_product_with_an_implausible_time_is_a_typed_error(client, publish):
    publish("NST", build_tracking(VOLUME_TIME + timedelta(days=400)))
    response = get_tracks(client)
    assert (response.status_code, response.json()["code"]) == (502, "invalid_upstream_data")


def test_a_bad_attribute_product_leaves_the_track(client, publish):
    publish("NST", build_tracking())
    publish("NCR", b"")
    [track] = get_tracks(client).json()["volumes"][0]["tracks"]
    assert track["hailProb"] is None


def test_an_upstream_failure_is_shared_between_users(client, upstream):
    upstream.add_handler(BUCKET_URL, lambda request: httpx.Response(503))
    get_tracks(client)
    upstream.requests.clear()
    assert get_tracks(client).json()["code"] == "upstream_unavailable"
    assert upstream.requests == []


@pytest.mark.parametrize("params", [{"site": "XXXX"}, {"since": "yesterday"}])
def test_an_invalid_parameter_is_refused(client, params):
    assert get_tracks(client, **params).status_code == 422


def test_a_site_outside_the_nexrad_networks_has_no_tracks(client):
    site = next(site for site in get_bundled_sites() if site.network == "DWD")
    response = get_tracks(client, site=site.id)
    assert (response.status_code, response.json()["code"]) == (404, "out_of_coverage")


def get_archive_tracks(client, headers, end_time):
    params = {"since": (end_time - timedelta(hours=1)).isoformat(), "end": end_time.isoformat()}
    return client.get("/tracks", params={"site": "KTLX", **params}, headers=headers)


def test_an_archive_window_has_only_its_own_volumes(client, publish, clock, create_tier_headers):
    clock.advance(days=365)
    publish_volume(publish)
    publish("NST", build_tracking(), NEXT_TIME)
    page = get_archive_tracks(client, create_tier_headers(2), VOLUME_TIME).json()
    assert [volume["time"] for volume in page["volumes"]] == [f"{VOLUME_TIME:%Y-%m-%dT%H:%M:%SZ}"]


def test_an_archive_window_needs_tier_2(client, create_tier_headers):
    assert get_archive_tracks(client, create_tier_headers(1), VOLUME_TIME).status_code == 403


def test_a_window_before_2005_has_its_own_code(client, create_tier_headers):
    response = get_archive_tracks(client, create_tier_headers(2), VOLUME_TIME.replace(year=2004))
    assert response.json()["code"] == "beyond_archive_depth"
