import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from couplet.layers.features import window
from couplet.layers.features.schemas import ObservationCollection, ProbabilityCollection
from couplet.layers.features.settings import FeatureSettings
from tests.layers.features.feature_files import (
    create_metar_file,
    create_metar_row,
    create_storm,
    create_storm_file,
)
from tests.responses import get_error

SETTINGS = FeatureSettings()
OKLAHOMA = "-101.25,31.95,-90,40.98"


@pytest.fixture
def get_layer(client, create_tier_headers):
    def send_request(kind, tier=2, bbox=OKLAHOMA, **params):
        return client.get(
            f"/layer/{kind}", params={"bbox": bbox, **params}, headers=create_tier_headers(tier)
        )

    return send_request


@pytest.fixture
def publish_storms(upstream):
    objects = {}
    upstream.add_bucket(SETTINGS.probsevere_bucket_url, objects.copy)

    def publish(stamp, content=None):
        key = f"ProbSevere/{stamp[:8]}/MRMS_PROBSEVERE_{stamp}.json"
        objects[key] = content or create_storm_file(create_storm(), stamp=stamp)
        return f"{SETTINGS.probsevere_bucket_url}/{key}"

    return publish


@pytest.fixture
def publish_metars(upstream):
    return lambda *rows: upstream.add_handler(
        SETTINGS.metar_url, lambda _: httpx.Response(200, content=create_metar_file(*rows))
    )


def get_times(response):
    return sorted(feature["properties"]["time"][11:16] for feature in response.json()["features"])


@pytest.mark.parametrize("kind", ["observation", "probability"])
def test_tier_1_is_refused_without_an_upstream_request(get_layer, upstream, kind):
    assert get_error(get_layer(kind, tier=1)) == (403, "feature_locked")
    assert upstream.requests == []


@pytest.mark.parametrize(
    ("kind", "params", "expected"),
    [
        ("observation", {"bbox": "1,2,3"}, (422, "invalid_parameter")),
        ("observation", {"bbox": "nan,0,1,1"}, (422, "invalid_parameter")),
        ("observation", {"time": "noon"}, (422, "invalid_parameter")),
        ("observation", {"time": "2026-05-18T00:00:00Z"}, (422, "time_out_of_range")),
        ("probability", {"time": "2026-05-20T22:00:00Z"}, (422, "time_out_of_range")),
        ("probability", {"time": "2013-05-20T20:00:00Z"}, (422, "time_out_of_range")),
        ("probability", {"start": "2026-05-19T00:00:00Z"}, (422, "invalid_parameter")),
        ("probability", {"start": "2026-05-20T21:30:00Z"}, (422, "invalid_parameter")),
        ("probability", {"bbox": "20,59,30,65"}, (404, "out_of_coverage")),
    ],
)
def test_bad_request_gets_a_typed_error(get_layer, kind, params, expected):
    assert get_error(get_layer(kind, **params)) == expected


def test_observations_match_the_documented_schema(get_layer, publish_metars):
    publish_metars(create_metar_row())
    collection = ObservationCollection.model_validate(get_layer("observation").json())
    assert collection.features[0].geometry.coordinates == (-97.6003, 35.3843)
    assert collection.credit == "NOAA Aviation Weather Center"


def test_bbox_across_the_antimeridian_selects_both_sides(get_layer, publish_metars):
    positions = {"PASY": "52.7,174.1", "PADK": "51.9,-176.6", "EGLL": "51.5,-0.5"}
    publish_metars(*(create_metar_row(station, position=position) for station, position in positions.items()))
    features = get_layer("observation", bbox="170,50,-170,55").json()["features"]
    assert {feature["properties"]["stationId"] for feature in features} == {"PASY", "PADK"}


def test_beat_snapshots_give_a_loop_each_past_report_once(get_layer, publish_metars, context, clock):
    for report_time in ("20:52", "20:52", "21:15"):
        publish_metars(create_metar_row(time=f"2026-05-20T{report_time}:00Z"))
        context.task_queue.signature("features.snapshot_observations").delay()
        clock.advance(minutes=10)
    assert get_times(get_layer("observation", start="2026-05-20T21:00:00Z")) == ["20:52", "21:15"]


def test_time_without_a_snapshot_is_a_gap(get_layer, publish_metars):
    publish_metars(create_metar_row())
    assert get_error(get_layer("observation", time="2026-05-20T18:00:00Z")) == (404, "not_found")


def test_probability_without_start_has_only_the_file_current_at_time(get_layer, publish_storms):
    for stamp in ("20260520_205440", "20260520_205640", "20260520_205840"):
        publish_storms(stamp)
    collection = ProbabilityCollection.model_validate(
        get_layer("probability", time="2026-05-20T20:57:00Z").json()
    )
    assert [feature.properties.time for feature in collection.features] == [collection.valid_time]
    assert f"{collection.valid_time:%H:%M:%S}" == "20:56:40"


def test_loop_window_spans_midnight(get_layer, publish_storms):
    for stamp in ("20260519_235440", "20260519_235640", "20260519_235840", "20260520_000040"):
        publish_storms(stamp)
    response = get_layer("probability", start="2026-05-19T23:57:00Z", time="2026-05-20T00:02:00Z")
    assert get_times(response) == ["00:00", "23:56", "23:58"]


def test_file_without_storms_is_not_a_gap(get_layer, publish_storms):
    publish_storms("20260520_205840", create_storm_file())
    assert get_layer("probability").json()["features"] == []


def test_old_file_is_a_gap(get_layer, publish_storms):
    publish_storms("20260520_204040")
    assert get_error(get_layer("probability")) == (404, "not_found")


def test_malformed_file_gets_a_typed_error(get_layer, publish_storms):
    publish_storms("20260520_205840", b"{truncated")
    assert get_error(get_layer("probability")) == (502, "invalid_upstream_data")


def test_malformed_newest_file_keeps_the_loop_and_names_the_source(get_layer, publish_storms):
    publish_storms("20260520_205640")
    publish_storms("20260520_205840", b"{truncated")
    body = get_layer("probability", start="2026-05-20T20:50:00Z").json()
    assert (body["validTime"], body["unavailableSources"]) == ("2026-05-20T20:56:40Z", ["ProbSevere"])


def test_new_file_is_served_after_the_listing_expires(get_layer, publish_storms, clock):
    publish_storms("20260520_205840")
    get_layer("probability")
    publish_storms("20260520_210040")
    clock.advance(minutes=1)
    assert get_times(get_layer("probability")) == ["21:00"]


def test_concurrent_users_share_one_download(get_layer, publish_metars, upstream):
    publish_metars(create_metar_row())
    with ThreadPoolExecutor(6) as executor:
        responses = list(
            executor.map(lambda east: get_layer("observation", bbox=f"-99,30,{east},40"), range(6))
        )
    assert [response.status_code for response in responses] == [200] * 6
    assert len(upstream.requests) == 1


def test_users_share_one_upstream_failure(get_layer, upstream):
    upstream.add_handler(SETTINGS.metar_url, lambda _: httpx.Response(503))
    errors = [get_error(get_layer("observation")) for _ in range(2)]
    assert errors == [(502, "upstream_unavailable")] * 2
    assert len(upstream.requests) == 1


@pytest.fixture
def block_download(upstream, monkeypatch):
    monkeypatch.setattr(window, "PARTIAL_RESULT_TIMEOUT_S", 0.5)
    release = threading.Event()
    yield lambda url: upstream.add_handler(url, lambda _: release.wait() and httpx.Response(404))
    release.set()


def test_slow_history_gives_an_incomplete_response(get_layer, publish_storms, block_download):
    block_download(publish_storms("20260520_205640"))
    publish_storms("20260520_205840")
    get_layer("probability")
    response = get_layer("probability", start="2026-05-20T20:50:00Z")
    assert (get_times(response), response.json()["isComplete"]) == (["20:58"], False)


def test_stalled_upstream_gets_a_typed_error(get_layer, block_download, monkeypatch):
    monkeypatch.setattr(window, "WINDOW_TIMEOUT_S", 0.5)
    block_download(SETTINGS.metar_url)
    assert get_error(get_layer("observation")) == (502, "upstream_unavailable")


def test_missing_history_does_not_end_the_wait_for_the_current_snapshot(get_layer, upstream, monkeypatch):
    monkeypatch.setattr(window, "PARTIAL_RESULT_TIMEOUT_S", 0.2)

    def serve_slowly(_):
        threading.Event().wait(0.6)
        return httpx.Response(200, content=create_metar_file(create_metar_row()))

    upstream.add_handler(SETTINGS.metar_url, serve_slowly)
    get_layer("observation", start="2026-05-20T20:00:00Z", time="2026-05-20T20:30:00Z")
    assert get_times(get_layer("observation", start="2026-05-20T20:30:00Z")) == ["20:52"]
