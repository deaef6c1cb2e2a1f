import shutil

import pytest

from couplet.radar.store import get_download_cache
from dev.level2_builder import CutSpec, create_split_cut


def test_sweep_is_served_when_its_last_chunk_arrives(radar):
    radar.add_chunks(5, -120, chunk_count=8)
    assert radar.get_newest_offset() == -120
    radar.add_chunks(5, -120, chunk_count=9)
    radar.run_worker()
    assert radar.get_newest_offset(since_s=-120) == -60


def test_unfinished_sweep_is_not_served(radar):
    radar.add_chunks(5, -120, chunk_count=7)
    radar.request()
    radar.add_chunks(5, -120, chunk_count=8)
    radar.run_worker()
    assert radar.request(since_s=-120).status_code == 204


@pytest.mark.parametrize("chunks_per_cut", [1, 2, 4])
def test_chunks_that_arrive_singly_give_one_frame_for_each_split_cut(radar, chunks_per_cut):
    radar.add_chunks(5, -120, 1 + chunks_per_cut, chunks_per_cut)
    radar.request()
    for chunk_count in range(2 + chunks_per_cut, 2 + 6 * chunks_per_cut):
        radar.add_chunks(5, -120, chunk_count, chunks_per_cut)
        radar.run_worker()
    assert (radar.get_loop_offsets(), radar.get_loop_offsets(product="VEL")) == ([-60, -120], [-40, -100])


def test_three_sails_repeats_give_four_frames(radar):
    cuts = [cut for tilt in (1, 2, 3, 4) for cut in (*create_split_cut(0.5), CutSpec(tilt))]
    radar.add_chunks(5, -240, cuts=cuts)
    assert radar.get_loop_offsets() == [-60, -120, -180, -240]


def test_first_request_early_in_a_volume_reads_the_previous_volume(radar):
    radar.add_chunks(4, -130)
    radar.add_chunks(5, -10, chunk_count=2)
    assert radar.get_newest_offset() == -70


def test_tilt_that_the_volume_has_not_reached_comes_from_the_previous_volume(radar):
    radar.add_chunks(4, -150)
    radar.add_chunks(5, -30, chunk_count=3)
    assert radar.get_newest_offset(tilt=2.4) == -50


@pytest.mark.parametrize(("number", "next_number"), [(9, 10), (999, 1)])
def test_next_volume_is_followed_after_the_end_chunk(radar, number, next_number):
    radar.add_chunks(number, -140)
    radar.request()
    radar.add_chunks(next_number, -20, chunk_count=3)
    radar.run_worker()
    assert radar.get_newest_offset() == -20


def test_volume_of_more_than_55_chunks_is_read_to_its_end(radar):
    keys = radar.add_chunks(5, -120, chunks_per_cut=12)
    assert (len(keys), radar.get_newest_offset(tilt=2.4)) == (73, -20)


def test_abandoned_volume_is_followed_by_the_next(radar):
    radar.add_chunks(5, -60, chunk_count=4)
    radar.request()
    radar.add_chunks(6, 0, chunk_count=3)
    radar.run_worker(elapsed_s=31)
    assert radar.get_newest_offset() == 0


def test_jump_in_volume_numbers_is_found(radar):
    radar.add_chunks(500, -140)
    radar.request()
    radar.add_chunks(1, 0, chunk_count=3)
    radar.run_worker(elapsed_s=31)
    assert radar.get_newest_offset() == 0


def test_only_the_newer_volume_of_a_reused_directory_is_read(radar):
    stale_keys = radar.add_chunks(5, -3 * 86400)
    radar.add_chunks(5, -60, chunk_count=3)
    assert radar.get_newest_offset() == -60
    assert set(stale_keys).isdisjoint(radar.list_downloaded_keys())


def test_stale_volume_in_the_next_directory_is_not_followed(radar):
    stale_keys = radar.add_chunks(6, -3 * 86400)
    radar.add_chunks(5, -120)
    radar.request()
    radar.run_worker()
    assert set(stale_keys).isdisjoint(radar.list_downloaded_keys())


def test_corrupt_chunk_loses_only_its_own_cut(radar):
    keys = radar.add_chunks(5, -120)
    radar.chunks[keys[5]] = radar.chunks[keys[5]][:20] + bytes(len(radar.chunks[keys[5]]) - 20)
    assert radar.request("/products").json()[0]["tilts"] == [0.5, 2.4]


def test_sweep_that_cannot_be_decoded_leaves_the_previous_frame(radar):
    keys = radar.add_chunks(5, -120)
    radar.request(product="VEL")
    shutil.rmtree(get_download_cache(radar.context).directory)
    radar.chunks[keys[8]] = b""
    assert radar.get_newest_offset() == -120


def test_volume_without_its_start_chunk_is_served(radar):
    del radar.chunks[radar.add_chunks(5, -120)[0]]
    assert radar.get_newest_offset() == -60


def test_loop_fills_from_chunks_while_the_archive_fails(radar):
    radar.fail_bucket("archive")
    radar.add_chunks(4, -240)
    radar.add_chunks(5, -120)
    assert radar.get_loop_offsets(count=4) == [-60, -120, -180, -240]
