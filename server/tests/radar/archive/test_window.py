import gzip
from datetime import UTC, datetime, timedelta

import pytest

from couplet.radar.archive.jobs import BATCH_VOLUME_COUNT, LEASE_DURATION, LOAD_BATCH_TASK
from couplet.radar.level3.settings import get_level3_settings
from couplet.task_queue import BULK_QUEUE
from dev.level2_builder import CutSpec, VolumeSpec, build_volume
from dev.level3_builder import ProductSpec, build_product
from tests.responses import get_error

ONE_CUT = (CutSpec(0.5),)


def add_volumes(radar, *offsets_s):
    return [radar.add_volume(offset_s, cuts=ONE_CUT) for offset_s in offsets_s]


@pytest.fixture
def queued_batches(context, monkeypatch):
    """Holds each queued batch as a function, instead of running it inline."""
    task, batches = context.task_queue.tasks[LOAD_BATCH_TASK], []
    monkeypatch.setattr(task, "apply_async", lambda args, *_, **__: batches.append(lambda: task(*args)))
    return batches


@pytest.fixture
def publish_level3(upstream, radar, archive, clock):
    objects, radar.origin = {}, clock() - timedelta(days=365)
    upstream.add_bucket(get_level3_settings().bucket_url, objects.copy)

    def publish_product(product_id, offset_s):
        time = radar.get_time(offset_s)
        objects[f"TLX_{product_id}_{time:%Y_%m_%d_%H_%M_%S}"] = build_product(ProductSpec(volume_time=time))

    return publish_product


def test_window_lists_each_repeat_of_the_tilt_newest_first(radar, archive):
    radar.add_volume(0)
    radar.add_volume(300)
    assert archive.list_offsets(archive.load()) == [360, 300, 60, 0]


def test_first_response_has_the_frame_nearest_to_the_time(radar, archive):
    add_volumes(radar, 0, 300, 600, 900)
    assert archive.list_offsets(archive.request(time_s=620)) == [600]


def test_first_response_reports_progress(radar, archive):
    add_volumes(radar, 0, 300, 600)
    headers = archive.request().headers
    assert (headers["Loaded-Volume-Count"], headers["Volume-Count"], headers["Retry-After"]) == (
        "1",
        "3",
        "1",
    )


def test_window_includes_a_frame_of_the_volume_in_progress_at_its_start(radar, archive):
    radar.add_volume(0)
    assert archive.list_offsets(archive.load(30, 600)) == [60]


def test_window_includes_a_frame_that_precedes_the_time_in_its_key(radar, archive):
    radar.add_volume(610, start_time=radar.get_time(590), cuts=ONE_CUT)
    assert archive.list_offsets(archive.load(0, 600)) == [590]


def test_window_spans_midnight(radar, archive):
    add_volumes(radar, 7100, 7300)
    assert archive.list_offsets(archive.load(7000, 7400)) == [7300, 7100]


def test_window_matches_the_nearest_tilt(radar, archive):
    radar.add_volume(0)
    assert [scan["tilt"] for scan in archive.load(tilt=3).json()] == [2.4]


def test_volume_without_the_tilt_is_a_gap(radar, archive):
    radar.add_volume(0)
    add_volumes(radar, 900)
    assert archive.list_offsets(archive.load(tilt=2.4)) == [100]


def test_count_keeps_the_frames_nearest_to_the_time(radar, archive):
    add_volumes(radar, *range(0, 1801, 300))
    response = archive.load(time_s=900, count=3)
    assert (archive.list_offsets(response), response.headers["Is-Truncated"]) == ([1200, 900, 600], "true")


def test_volumes_beyond_count_are_not_downloaded(radar, archive):
    keys = add_volumes(radar, *range(0, 1801, 300))
    archive.load(time_s=0, count=2)
    assert set(radar.list_downloaded_keys()) == set(keys[:2])


@pytest.mark.parametrize("suffix", [".gz", "_V03.gz", "_V06.gz", "_V06", "_V08"])
def test_each_key_layout_is_read(radar, archive, suffix):
    key = add_volumes(radar, 0)[0]
    content = build_volume(VolumeSpec(ONE_CUT, start_time=radar.origin, is_legacy=suffix == ".gz"))
    del radar.archive[key]
    radar.archive[key.replace("_V06", suffix)] = gzip.compress(content) if "gz" in suffix else content
    assert archive.list_offsets(archive.load()) == [0]


def test_unreadable_volume_is_reported_while_the_rest_load(radar, archive):
    add_volumes(radar, 0, 600)
    radar.add_volume(300, content=b"not a volume")
    response = archive.load(time_s=300)
    assert archive.list_offsets(response) == [600, 0]
    assert response.headers["Unreadable-Volume-Times"] == "2015-05-06T22:05:00Z"


def test_volume_that_disappears_after_indexing_is_reported(radar, archive, context):
    keys = add_volumes(radar, 0, 300)
    archive.load()
    del radar.archive[keys[0]]
    for path in (context.settings.cache_directory / "radar-archive").iterdir():
        path.unlink()
    assert archive.load(product="VEL").headers["Unreadable-Volume-Times"] == "2015-05-06T22:00:00Z"


def test_window_of_only_unreadable_volumes_has_its_own_code(radar, archive):
    radar.add_volume(0, content=b"not a volume")
    assert get_error(archive.request()) == (502, "unreadable_volume")


def test_empty_window_has_its_own_code(radar, archive):
    add_volumes(radar, 7000)
    assert get_error(archive.request()) == (404, "empty_window")


def test_failing_bucket_is_not_an_empty_window(radar, archive):
    radar.fail_bucket("archive")
    assert get_error(archive.request()) == (502, "upstream_unavailable")


def test_product_that_was_not_recorded_has_its_own_code(radar, archive):
    add_volumes(radar, 0)
    assert get_error(archive.request(product="CC")) == (422, "product_not_recorded")


@pytest.mark.parametrize(
    ("params", "time", "code"),
    [
        ({}, datetime(2026, 5, 21, tzinfo=UTC), "future_date"),
        ({}, datetime(1996, 5, 1, tzinfo=UTC), "beyond_archive_depth"),
        ({"product": "VIL"}, datetime(2020, 5, 1, tzinfo=UTC), "beyond_archive_depth"),
        ({"site": "fikor"}, datetime(2026, 4, 19, tzinfo=UTC), "beyond_archive_depth"),
        ({"site": "deisn"}, datetime(2026, 5, 16, tzinfo=UTC), "beyond_archive_depth"),
        ({"site": "KHDC"}, datetime(2005, 8, 28, tzinfo=UTC), "before_site_opened"),
        ({"site": "KLIX"}, datetime(2025, 8, 28, tzinfo=UTC), "after_site_closed"),
        ({"end_s": 6 * 3600 + 1}, datetime(2015, 1, 1, tzinfo=UTC), "window_too_long"),
        ({"end_s": -1}, datetime(2015, 1, 1, tzinfo=UTC), "invalid_parameter"),
        ({"end_s": None}, datetime(2015, 1, 1, tzinfo=UTC), "invalid_parameter"),
    ],
)
def test_invalid_window_is_refused_without_an_upstream_request(radar, archive, upstream, params, time, code):
    radar.origin = time
    assert (get_error(archive.request(**params)), upstream.requests) == ((422, code), [])


def test_tier_1_is_refused_without_an_upstream_request(archive, upstream, create_tier_headers):
    archive.headers = create_tier_headers(1)
    assert (archive.request(count=10).status_code, upstream.requests) == (403, [])


def test_loaded_window_needs_no_upstream_request(radar, archive):
    add_volumes(radar, 0, 300)
    archive.load()
    request_count = archive.count_requests()
    archive.request()
    assert archive.count_requests() == request_count


def test_index_outlasts_redis(radar, archive, context, upstream):
    add_volumes(radar, 0)
    archive.load()
    context.redis.flushall()
    upstream.requests.clear()
    assert (archive.list_offsets(archive.request()), upstream.requests) == ([0], [])


def test_current_day_is_listed_again(radar, archive, clock):
    radar.origin = clock()
    add_volumes(radar, -900)
    archive.load(-1800, 1800)
    add_volumes(radar, -300)
    clock.advance(minutes=3)
    assert archive.list_offsets(archive.load(-1800, 1800)) == [-300, -900]


def test_batches_run_on_the_bulk_queue(context):
    assert context.task_queue.amqp.router.route({}, LOAD_BATCH_TASK)["queue"].name == BULK_QUEUE


def test_repeated_requests_queue_one_batch(radar, archive, queued_batches):
    add_volumes(radar, 0, 300)
    archive.request()
    archive.request()
    assert len(queued_batches) == 1


def test_loading_stops_when_the_client_stops_asking(radar, archive, queued_batches, clock):
    add_volumes(radar, *range(0, 1801, 200))
    archive.request()
    queued_batches.pop()()
    clock.advance(seconds=LEASE_DURATION.total_seconds() + 1)
    queued_batches.pop()()
    assert (len(set(radar.list_downloaded_keys())), queued_batches) == (1 + BATCH_VOLUME_COUNT, [])


def test_failed_batch_is_reported_and_then_retried(radar, archive, queued_batches):
    add_volumes(radar, 0, 300)
    archive.request()
    radar.fail_bucket("archive")
    queued_batches.pop()()
    assert [archive.request().status_code, archive.request().status_code] == [502, 200]
    assert len(queued_batches) == 1


def test_window_without_level_2_comes_from_level_3(archive, publish_level3):
    publish_level3("N0B", 120)
    publish_level3("N0B", 1020)
    scans = archive.load().json()
    assert [scan["providerId"] for scan in scans] == ["noaa-level3", "noaa-level3"]


def test_products_are_those_of_the_date(radar, archive):
    add_volumes(radar, 0)
    response = radar.request("/products", headers=archive.headers, time=radar.origin.isoformat())
    assert [product["code"] for product in response.json()] == ["REF", "VEL", "SRV", "SW"]


def test_moments_of_an_archive_frame_include_the_doppler_half(radar, archive):
    radar.add_volume(0)
    time = archive.load().json()[-1]["scanTime"]
    scans = radar.request("/scan/moments", headers=archive.headers, time=time, archive=True).json()
    assert {scan["productCode"] for scan in scans} == {"REF", "ZDR", "PHI", "CC", "VEL", "SW"}


def test_profile_of_an_archive_frame_has_every_tilt(radar, archive):
    radar.add_volume(0)
    time = archive.load().json()[-1]["scanTime"]
    scans = radar.request("/scan/profile", headers=archive.headers, time=time, archive=True).json()
    assert [scan["tilt"] for scan in scans] == [0.5, 1.5, 2.4]


@pytest.mark.parametrize("path", ["/products", "/scan/moments", "/scan/profile"])
def test_archive_frame_routes_need_the_tier(radar, archive, path):
    assert radar.request(path, time=radar.origin.isoformat(), archive=True).status_code == 403
