import gzip
import shutil
from datetime import UTC, datetime

import pytest

from couplet.radar.noaa import feed
from couplet.radar.store import get_download_cache
from dev.level2_builder import CutSpec, VolumeSpec, build_uncompressed_volume


def test_archive_is_served_when_there_are_no_chunks(radar):
    radar.add_volume(-300)
    assert radar.get_newest_offset() == -240


def test_archive_is_served_when_the_chunks_fail(radar):
    radar.fail_bucket("chunks")
    radar.add_volume(-300)
    assert radar.get_newest_offset() == -240


def test_archive_is_served_when_the_chunks_are_days_old(radar):
    radar.add_chunks(5, -3 * 86400)
    radar.add_volume(-300)
    assert radar.get_newest_offset() == -240


def test_archive_takes_over_when_the_chunks_stall(radar):
    radar.add_chunks(5, -120, chunk_count=3)
    radar.request()
    radar.add_volume(-120)
    radar.run_worker(elapsed_s=31)
    assert radar.get_newest_offset() == -60


def test_chunks_take_over_from_the_archive(radar):
    radar.add_volume(-300)
    radar.request()
    radar.add_chunks(5, 0, chunk_count=3)
    radar.run_worker(elapsed_s=21)
    assert radar.get_newest_offset() == 0


def test_sweep_in_both_buckets_is_one_frame(radar):
    radar.add_chunks(5, -120, chunk_count=5)
    radar.request()
    radar.add_volume(-120)
    radar.run_worker(elapsed_s=31)
    assert radar.get_loop_offsets() == [-60, -120]


def test_loop_joins_live_chunks_unarchived_chunks_and_the_archive(radar):
    radar.add_volume(-270)
    radar.add_chunks(4, -150)
    radar.add_chunks(5, -30, chunk_count=3)
    assert radar.get_loop_offsets() == [-30, -90, -150, -210, -270]


def test_loop_downloads_only_the_volumes_that_it_needs(radar):
    keys = [radar.add_volume(offset_s) for offset_s in (-300, -600, -900)]
    radar.get_loop_offsets(count=4)
    assert radar.list_downloaded_keys() == keys[:2]


def test_loop_fills_the_gap_of_an_unwatched_period(radar):
    radar.add_volume(-120)
    radar.get_loop_offsets()
    radar.add_volume(0)
    radar.add_volume(120)
    radar.clock.advance(seconds=300)
    assert radar.get_loop_offsets(count=4) == [180, 120, 60, 0]


def test_loop_just_after_midnight_fills_from_the_previous_day(radar):
    radar.origin = radar.clock.time = datetime(2026, 5, 21, 0, 2, tzinfo=UTC)
    radar.add_volume(-600)
    radar.add_volume(-300)
    assert radar.get_loop_offsets() == [-240, -300, -540, -600]


def test_metadata_objects_are_not_volumes(radar):
    key = radar.add_volume(-300)
    radar.archive[f"{key}_MDM"] = b"model data"
    radar.get_loop_offsets()
    assert radar.list_downloaded_keys() == [key]


def test_gzip_message_1_volume_is_served(radar):
    volume = VolumeSpec(start_time=radar.get_time(-300), is_legacy=True)
    radar.add_volume(-300, gzip.compress(build_uncompressed_volume(volume)))
    assert radar.get_newest_offset() == -300


def test_evicted_volume_is_read_by_byte_range(radar):
    radar.add_volume(-300)
    radar.request()
    shutil.rmtree(get_download_cache(radar.context).directory)
    radar.upstream.requests.clear()
    assert radar.get_newest_offset(product="VEL") == -220
    assert ["Range" in request.headers for request in radar.upstream.requests] == [True, True]


def test_complete_sweeps_of_a_truncated_volume_are_served(radar):
    key = radar.add_volume(-300)
    radar.archive[key] = radar.archive[key][: len(radar.archive[key]) // 2]
    assert radar.get_newest_offset() == -300


BAD_FILES = pytest.mark.parametrize(
    "content",
    [b"", b"AR2V0006.001", b"<html>" * 100, gzip.compress(b"text" * 100)],
    ids=["empty", "truncated", "foreign", "foreign gzip"],
)


@BAD_FILES
def test_bad_file_is_a_typed_error(radar, content):
    radar.add_volume(-300, content)
    response = radar.request()
    assert (response.status_code, response.json()["code"]) == (502, "invalid_upstream_data")


@BAD_FILES
def test_bad_file_leaves_the_previous_frame(radar, content):
    radar.add_volume(-300)
    radar.request()
    radar.add_volume(0, content)
    radar.run_worker(elapsed_s=21)
    assert radar.get_newest_offset() == -240


def test_first_request_skips_a_bad_newest_file(radar):
    radar.add_volume(-600)
    radar.add_volume(-300, b"")
    assert radar.get_newest_offset() == -540


def test_loop_skips_a_bad_file(radar):
    radar.add_volume(-900)
    radar.add_volume(-600, b"")
    radar.add_volume(-300)
    assert radar.get_loop_offsets() == [-240, -300, -840, -900]


def test_oversized_file_is_refused_without_a_download(radar, monkeypatch):
    monkeypatch.setattr(feed, "MAX_VOLUME_BYTE_COUNT", 100)
    radar.add_volume(-300)
    assert (radar.request().status_code, radar.list_downloaded_keys()) == (502, [])


@pytest.mark.parametrize("year", [1970, 2090])
def test_implausible_sweep_time_leaves_the_newest_frame(radar, year):
    radar.add_volume(-300)
    radar.request()
    radar.add_volume(0, start_time=datetime(year, 1, 2, tzinfo=UTC))
    radar.run_worker(elapsed_s=21)
    assert radar.get_newest_offset() == -240


def test_tilts_of_an_earlier_scan_pattern_are_not_offered(radar):
    radar.add_volume(-1200)
    radar.add_volume(-300, cuts=[CutSpec(0.5), CutSpec(4.5)])
    assert radar.request("/products").json()[0]["tilts"] == [0.5, 4.5]
