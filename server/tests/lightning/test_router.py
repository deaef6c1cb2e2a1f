from dataclasses import replace

import httpx
import pytest

from couplet.layers.features.layers import LIGHTNING_LAYER
from couplet.layers.features.settings import FeatureSettings
from couplet.lightning import ground_networks, router
from dev.features.glm_file import create_glm_file
from tests.lightning.lightning_files import create_dmi_response, create_fmi_response

SETTINGS = FeatureSettings()
WEST_AND_EAST = "-112.5,31.95,-90,40.98"
FINLAND = "22.5,60,33.75,66"
DENMARK = "8,54,13,58"


@pytest.fixture
def get_lightning(client, create_tier_headers):
    def send_request(bbox=WEST_AND_EAST, tier=1, **params):
        return client.get("/lightning", params={"bbox": bbox, **params}, headers=create_tier_headers(tier))

    return send_request


@pytest.fixture
def publish_flashes(upstream):
    def publish(satellite, flashes, minute=59):
        stamps = f"s202614020{minute}200_e202614020{minute}400_c202614020{minute}420"
        key = f"GLM-L2-LCFA/2026/140/20/OR_GLM-L2-LCFA_G{satellite}_{stamps}.nc"
        objects = {key: create_glm_file(flashes, f"2026-05-20 20:{minute}:20.000")}
        upstream.add_bucket(SETTINGS.glm_bucket_url_template.format(satellite=satellite), objects.copy)

    return publish


def test_tier_0_is_refused_without_an_upstream_request(get_lightning, upstream):
    assert get_lightning(tier=0).status_code == 403
    assert upstream.requests == []


def test_guam_is_out_of_coverage(get_lightning):
    assert get_lightning("140,10,150,20").json()["code"] == "out_of_coverage"


def test_flash_seen_by_both_satellites_is_reported_once(get_lightning, publish_flashes):
    publish_flashes(19, [(1, -97.5, 35), (2, -111.02, 35)])
    publish_flashes(18, [(1, -97.53, 35), (2, -111, 35)])
    assert get_lightning().json()["lon"] == [-97.5, -111]


def test_satellite_flash_has_no_peak_current(get_lightning, publish_flashes):
    publish_flashes(19, [(1, -97.5, 35)])
    assert get_lightning().json()["peakKA"] == [None]


def test_failed_satellite_is_named_and_the_other_is_served(get_lightning, publish_flashes):
    publish_flashes(19, [(1, -97.5, 35)])
    body = get_lightning().json()
    assert (body["lon"], body["unavailableSources"]) == ([-97.5], ["GOES-West"])


def test_stalled_satellite_does_not_hold_back_the_valid_time(get_lightning, publish_flashes):
    publish_flashes(19, [])
    publish_flashes(18, [], minute=40)
    body = get_lightning().json()
    assert (body["validTime"], body["unavailableSources"]) == ("2026-05-20T20:59:40Z", ["GOES-West"])


def test_missing_files_are_outside_the_periods(get_lightning, publish_flashes):
    for minute in (40, 59):
        publish_flashes(19, [], minute)
    periods = get_lightning("-100,30,-90,40").json()["periods"]
    assert [(period["start"][14:19], period["end"][14:19]) for period in periods] == [
        ("40:20", "40:40"),
        ("59:20", "59:40"),
    ]


def test_strikes_after_time_are_left_out(get_lightning, publish_flashes):
    publish_flashes(19, [(1, -97, 35), (15, -98, 35)])
    assert get_lightning(time="2026-05-20T20:59:30Z").json()["lon"] == [-97]


def test_strike_limit_drops_the_oldest_periods(get_lightning, publish_flashes, monkeypatch):
    monkeypatch.setattr(router, "LIGHTNING_LAYER", replace(LIGHTNING_LAYER, max_record_count=1))
    publish_flashes(19, [(1, -97, 35)], minute=58)
    publish_flashes(19, [(1, -98, 35)], minute=59)
    body = get_lightning().json()
    assert (body["lon"], body["periods"][0]["start"]) == ([-98], "2026-05-20T20:59:20Z")


def test_finnish_stroke_on_a_segment_boundary_is_reported_once(get_lightning, upstream):
    content = create_fmi_response([("2026-05-20T20:50:00Z", 25.1, 60.25, -24.5)])
    upstream.add_handler(SETTINGS.fmi_lightning_url, lambda _: httpx.Response(200, content=content))
    body = get_lightning(FINLAND).json()
    assert (body["lon"], body["lat"], body["peakKA"]) == ([25.1], [60.25], [-24.5])


def test_stroke_published_late_is_picked_up(get_lightning, upstream, clock):
    strokes = []
    upstream.add_handler(
        SETTINGS.fmi_lightning_url, lambda _: httpx.Response(200, content=create_fmi_response(strokes))
    )
    get_lightning(FINLAND)
    strokes.append(("2026-05-20T20:59:00Z", 25.1, 60.25, 9))
    clock.advance(minutes=2)
    assert get_lightning(FINLAND).json()["peakKA"] == [9]


def test_danish_strokes_are_read_from_every_page(get_lightning, upstream, monkeypatch):
    monkeypatch.setattr(ground_networks, "DMI_PAGE_SIZE", 2)
    strokes = [(f"2026-05-20T20:55:0{index}.5Z", 10, 56, amp) for index, amp in enumerate([-8.2, None, 31])]

    def serve_page(request):
        offset = int(request.url.params["offset"])
        return httpx.Response(200, json=create_dmi_response(strokes[offset : offset + 2]))

    upstream.add_handler(SETTINGS.dmi_lightning_url, serve_page)
    assert get_lightning(DENMARK).json()["peakKA"] == [-8.2, None, 31]


@pytest.mark.parametrize(
    ("url", "bbox"), [(SETTINGS.fmi_lightning_url, FINLAND), (SETTINGS.dmi_lightning_url, DENMARK)]
)
def test_error_page_of_a_ground_network_is_a_typed_error(get_lightning, upstream, url, bbox):
    upstream.add_handler(url, lambda _: httpx.Response(200, content=b"<ExceptionReport/>"))
    assert get_lightning(bbox).json()["code"] == "invalid_upstream_data"
