import pytest

from dev.level2_builder import CutSpec, create_split_cut

# The repeat of the lowest tilt has the cut indices 6 and 7, and so starts 120 s into the volume.
CUTS = [
    *create_split_cut(0.5),
    *map(CutSpec, (1, 2, 3, 4)),
    *create_split_cut(0.5),
    *map(CutSpec, (5, 6, 7, 8, 9, 10)),
]


def add_long_volume(radar, chunk_count=None):
    return radar.add_chunks(5, -280, chunk_count, chunks_per_cut=6, cuts=CUTS)


@pytest.mark.parametrize(
    ("params", "expected_offset_s"), [({}, -160), ({"product": "VEL"}, -140), ({"tilt": 6.2}, -100)]
)
def test_first_request_reads_a_fraction_of_a_long_volume(radar, params, expected_offset_s):
    keys = add_long_volume(radar)
    assert radar.get_newest_offset(**params) == expected_offset_s
    assert len(radar.list_downloaded_keys()) < len(keys) / 3


def test_unfinished_repeat_leaves_the_earlier_cut(radar):
    add_long_volume(radar, chunk_count=46)
    assert radar.get_newest_offset(product="VEL") == -260


def test_tilt_that_a_long_volume_has_not_reached_comes_from_the_previous_one(radar):
    radar.add_chunks(4, -560, chunks_per_cut=1, cuts=CUTS)
    add_long_volume(radar, chunk_count=46)
    assert radar.get_newest_offset(tilt=10) == -300


def test_corrupt_chunk_does_not_fail_the_first_request(radar):
    last_key = add_long_volume(radar)[-1]
    radar.chunks[last_key] = bytes(100)
    assert radar.get_newest_offset() == -160


def test_loop_completes_after_the_first_frame(radar):
    add_long_volume(radar)
    assert radar.get_loop_offsets() == [-160, -280]


def test_worker_follows_the_volume_after_the_first_frame(radar):
    add_long_volume(radar, chunk_count=40)
    radar.request()
    add_long_volume(radar)
    radar.run_worker()
    assert radar.get_newest_offset(since_s=-280) == -160
