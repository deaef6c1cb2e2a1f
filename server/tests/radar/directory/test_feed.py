import pytest

from couplet.radar.index import get_poll_state_key
from couplet.radar.settings import get_radar_settings


def count_downloads(radar, path):
    return len(radar.list_requested_urls(f"{get_radar_settings().nws_url}/{path}"))


def test_growing_file_gives_each_sweep_when_it_is_complete(radar):
    radar.add_directory_file("nws", -120, chunk_count=8)
    assert radar.get_newest_offset(provider="nws") == -120
    radar.add_directory_file("nws", -120, chunk_count=9)
    radar.run_worker(elapsed_s=60)
    assert radar.get_newest_offset(provider="nws") == -60


def test_split_cut_that_spans_two_downloads_is_one_frame(radar):
    radar.add_directory_file("nws", -120, chunk_count=9)
    radar.request(provider="nws")
    radar.add_directory_file("nws", -120)
    radar.run_worker(elapsed_s=60)
    assert radar.get_loop_offsets(provider="nws") == [-60, -120]


def test_file_that_ends_within_a_record_gives_its_complete_sweeps(radar):
    path = radar.add_directory_file("nws", -120, chunk_count=9)
    radar.directories["nws"][path] = radar.directories["nws"][path][:-10]
    assert radar.get_newest_offset(provider="nws") == -120


def test_unchanged_file_is_not_downloaded_again(radar):
    path = radar.add_directory_file("nws", -120, chunk_count=9)
    radar.request(provider="nws")
    radar.run_worker(elapsed_s=60)
    assert count_downloads(radar, path) == 1


@pytest.mark.parametrize(("chunk_count", "expected_count"), [(9, 2), (None, 1)], ids=["growing", "ended"])
def test_file_without_a_listed_size_is_downloaded_until_its_end_marker(radar, chunk_count, expected_count):
    path = radar.add_directory_file("nws", -120, chunk_count)
    radar.directories["nws"]["KTLX/dir.list"] = path.removeprefix("KTLX/").encode()
    radar.request(provider="nws")
    radar.run_worker(elapsed_s=60)
    assert count_downloads(radar, path) == expected_count


def test_end_of_the_previous_file_is_read_when_the_next_one_appears(radar):
    radar.add_directory_file("nws", -120, chunk_count=3)
    radar.request(provider="nws")
    radar.add_directory_file("nws", -120)
    radar.add_directory_file("nws", 0, chunk_count=3)
    radar.run_worker(elapsed_s=60)
    assert radar.get_loop_offsets(provider="nws") == [0, -60, -120]


def test_empty_newest_file_leaves_the_previous_volume(radar):
    radar.add_directory_file("nws", -130)
    radar.add_directory_file("nws", -5, chunk_count=0)
    assert radar.get_newest_offset(provider="nws") == -70


def test_error_page_in_place_of_a_file_keeps_the_last_frame(radar):
    radar.add_directory_file("nws", -120)
    radar.request(provider="nws")
    radar.directories["nws"][radar.add_directory_file("nws", 0)] = b"<html>Not found</html>"
    radar.run_worker(elapsed_s=60)
    assert radar.get_newest_offset(provider="nws") == -60


def test_invalid_file_does_not_block_the_next_one(radar):
    radar.add_directory_file("nws", -240)
    radar.request(provider="nws")
    radar.directories["nws"][radar.add_directory_file("nws", -120)] = b"<html>Not found</html>"
    radar.add_directory_file("nws", 0, chunk_count=3)
    radar.run_worker(elapsed_s=60)
    assert radar.get_newest_offset(provider="nws") == 0


def test_first_request_seeks_in_a_long_file_without_a_poll(radar):
    path = radar.add_directory_file("nws", -120, chunk_count=34, chunks_per_cut=6)
    radar.directories["nws"][path] = radar.directories["nws"][path][:-10]
    assert radar.get_newest_offset(provider="nws", product="VEL") == -40
    assert not radar.context.redis.exists(get_poll_state_key("KTLX", "nws"))
