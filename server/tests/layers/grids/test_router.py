import gzip
import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from couplet.layers.grids import router
from couplet.layers.grids.caches import get_pyramid_cache, get_tile_cache
from tests.layers.grids.builders import build_mrms_message, request_value
from tests.responses import get_error

KINDS = ["satellite", "mosaic", "analysis", "model", "contour"]
DIRECTORY = "MergedReflectivityQCComposite_00.50"
FRAME_PATH = "/layer/mosaic/conus/composite-reflectivity/20260520T205840f0"
TILE_PATH = f"{FRAME_PATH}/value/7/29/50"
MESSAGE = gzip.compress(build_mrms_message([[-999, -99], [20, 55]]))


@pytest.fixture
def publish(buckets):
    def publish_file(stamp="20260520-205840", content=MESSAGE, directory=DIRECTORY, region="CONUS"):
        buckets["mrms-pds"][f"{region}/{directory}/{stamp[:8]}/MRMS_{directory}_{stamp}.grib2.gz"] = content

    return publish_file


def get_frame_times(response):
    return [frame["validTime"][11:16] for frame in response.json()["frames"]]


def count_downloads(upstream):
    return sum(request.url.path.endswith(".gz") for request in upstream.requests)


@pytest.mark.parametrize("tier", [None, 1])
def test_every_route_is_locked_below_tier_2(client, create_tier_headers, upstream, tier):
    paths = [f"/layer/{kind}{suffix}" for kind in KINDS for suffix in ("", "/options")]
    paths += [TILE_PATH, "/layer/contour/conus/hail-size/20260520T205840f0/isolines/0/0/0"]
    headers = {} if tier is None else create_tier_headers(tier)
    assert {get_error(client.get(path, headers=headers)) for path in paths} == {(403, "feature_locked")}
    assert not upstream.requests


def test_cached_tile_stays_locked(subscriber, publish):
    publish()
    subscriber.get(TILE_PATH).raise_for_status()
    del subscriber.headers["Authorization"]
    assert subscriber.get(TILE_PATH).status_code == 403


def test_tile_holds_the_upstream_value(subscriber, publish):
    publish()
    layer = subscriber.get("/layer/mosaic").json()
    assert request_value(subscriber, layer["frames"][0]["tilePath"], layer["valueTable"], -97.9, 35.9) == 55


def test_tile_is_compressed_private_and_immutable(subscriber, publish):
    publish()
    headers = subscriber.get(TILE_PATH).headers
    assert headers["Content-Encoding"] == "gzip"
    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_region_is_read_from_its_own_directory(subscriber, publish):
    publish(region="GUAM")
    assert subscriber.get("/layer/mosaic?bbox=143,12,147,15").json()["sourceLabel"] == "MRMS Guam"


def test_contours_are_served_for_a_time_30_days_ago(subscriber, publish):
    publish("20260420-205800", build_mrms_message([[-1, -1], [-1, 30]], (209, 3, 28)), "MESH_00.50")
    (frame,) = subscriber.get("/layer/contour?time=2026-04-20T21:00:00Z").json()["frames"]
    features = subscriber.get(frame["isolinePath"].format(z=7, x=29, y=50)).json()["features"]
    assert {"value": 25.4, "level": 1, "unit": "in"} in [feature["properties"] for feature in features]


def test_options_list_the_products_of_each_model(subscriber):
    models = subscriber.get("/layer/model/options").json()["models"]
    assert [model["id"] for model in models if "updraft-helicity" in model["productIds"]] == ["hrrr", "rrfs"]


def test_time_selects_the_newest_frame_before_it(subscriber, publish):
    for clock_text in ("203000", "203200", "203400"):
        publish(f"20260520-{clock_text}")
    assert get_frame_times(subscriber.get("/layer/mosaic?time=2026-05-20T20:33:50Z")) == ["20:32"]


def test_loop_spans_midnight_and_starts_with_the_frame_current_then(subscriber, publish):
    for stamp in ("20260519-234800", "20260519-235000", "20260519-235800", "20260520-000200"):
        publish(stamp)
    response = subscriber.get("/layer/mosaic?since=2026-05-19T23:51:00Z&time=2026-05-20T00:05:00Z")
    assert get_frame_times(response) == ["23:50", "23:58", "00:02"]


def test_stale_frame_is_a_gap(subscriber, publish):
    publish("20260520-204000")
    assert get_error(subscriber.get("/layer/mosaic")) == (404, "not_found")


def test_late_daily_total_is_not_a_gap(subscriber, publish):
    publish("20260520-180000", directory="MultiSensor_QPE_24H_Pass2_00.00")
    assert get_frame_times(subscriber.get("/layer/mosaic?product=precipitation-24h")) == ["18:00"]


def test_tile_of_an_unpublished_frame_is_a_gap(subscriber, buckets):
    assert get_error(subscriber.get(TILE_PATH)) == (404, "not_found")


def test_out_of_coverage_has_its_own_code(subscriber):
    assert get_error(subscriber.get("/layer/mosaic?bbox=5,47,15,55")) == (404, "out_of_coverage")


@pytest.mark.parametrize(
    "path",
    [
        "/layer/contour?time=2026-04-20T20:00:00Z",
        "/layer/mosaic?time=2013-05-20T20:00:00Z",
        "/layer/satellite?time=2026-05-20T22:00:00Z",
        "/layer/model?time=2026-07-01T00:00:00Z",
        "/layer/contour/conus/hail-size/20260101T000000f0/value/0/0/0",
    ],
)
def test_time_outside_the_range_is_rejected(subscriber, path):
    assert get_error(subscriber.get(path)) == (422, "time_out_of_range")


@pytest.mark.parametrize(
    ("path", "parameter"),
    [
        ("/layer/unknown", "kind"),
        ("/layer/mosaic?bbox=1,2,3", "bbox"),
        ("/layer/mosaic?bbox=nan,0,1,1", "bbox"),
        ("/layer/mosaic?time=yesterday", "time"),
        ("/layer/mosaic?since=2026-05-19T00:00:00Z", "since"),
        ("/layer/mosaic?product=infrared", "product"),
        ("/layer/model?model=nam", "model"),
        (f"{FRAME_PATH}/value/8/0/0", "z"),
        (f"{FRAME_PATH}/value/1/2/0", "x"),
        (f"{FRAME_PATH}/u/0/0/0", "component"),
        (f"{FRAME_PATH}/isolines/0/0/0", "product"),
        (TILE_PATH.replace("conus", "europe"), "dataset"),
        (TILE_PATH.replace("composite-reflectivity", "hail-size"), "product"),
        (TILE_PATH.replace("f0", "f3"), "stamp"),
        (TILE_PATH.replace("0520T", "1320T"), "stamp"),
    ],
)
def test_invalid_parameter_is_named(subscriber, path, parameter):
    response = subscriber.get(path)
    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_unreachable_bucket_is_not_a_gap(subscriber):
    assert get_error(subscriber.get("/layer/mosaic")) == (502, "upstream_unavailable")


def test_malformed_grid_gives_a_typed_error(subscriber, publish):
    publish(content=MESSAGE[:60])
    assert get_error(subscriber.get(TILE_PATH)) == (502, "invalid_upstream_data")


def test_malformed_grid_leaves_other_frames_working(subscriber, publish):
    publish("20260520-205640", b"malformed")
    publish()
    subscriber.get(TILE_PATH.replace("205840", "205640"))
    assert subscriber.get(TILE_PATH).status_code == 200


def test_failure_is_shared_between_requests(subscriber, publish, upstream):
    publish(content=b"malformed")
    for _ in range(3):
        subscriber.get(TILE_PATH)
    assert count_downloads(upstream) == 1


def test_concurrent_users_share_one_download(subscriber, publish, upstream):
    publish()
    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(subscriber.get, [f"{FRAME_PATH}/value/3/{x}/3" for x in range(8)]))
    assert ({response.status_code for response in responses}, count_downloads(upstream)) == ({200}, 1)


def test_repeated_layer_request_does_not_reach_the_upstream(subscriber, publish, upstream):
    publish()
    subscriber.get("/layer/mosaic")
    upstream.requests.clear()
    subscriber.get("/layer/mosaic").raise_for_status()
    assert not upstream.requests


def test_request_ends_with_a_typed_error_when_no_worker_answers(subscriber, context, monkeypatch):
    context.task_queue.conf.task_always_eager = False
    monkeypatch.setattr(router, "REQUEST_TIMEOUT_S", 0.1)
    assert get_error(subscriber.get(TILE_PATH)) == (503, "still_loading")


def test_every_redis_key_expires(subscriber, publish, context):
    publish(content=b"malformed")
    subscriber.get("/layer/mosaic")
    assert min(context.redis.ttl(key) for key in context.redis.scan_iter("*")) > 0


def test_pruning_deletes_expired_files(subscriber, publish, context):
    publish()
    subscriber.get(TILE_PATH)
    caches = (get_pyramid_cache(context), get_tile_cache(context))
    paths = [path for cache in caches for path in cache.directory.iterdir()]
    for path in paths:
        os.utime(path, (0, 0))
    context.task_queue.signature("grids.prune_caches").delay()
    assert [path.exists() for path in paths] == [False, False]
