from datetime import timedelta

import pytest

from couplet.errors import DecodeError
from couplet.tracks.decoder import group_by_volume, merge_products, open_attribute_product
from tests.tracks.track_files import (
    NMD,
    NST,
    VOLUME_TIME,
    build_composite,
    build_mesocyclones,
    build_product,
    build_tracking,
    pack_cell,
)


def decode_tracks(*contents):
    return merge_products(map(open_attribute_product, contents)).tracks


def test_positions_run_from_the_past_to_the_forecast():
    [track] = decode_tracks(build_tracking())
    minutes = [(position.time - VOLUME_TIME) / timedelta(minutes=1) for position in track.positions]
    assert minutes == [-4, 0, 15, 30]
    assert (track.positions[1].lat, track.positions[1].lon) == (35.5129, -97.278)


def test_the_heading_is_opposite_to_the_direction_in_the_table():
    [track] = decode_tracks(build_tracking())
    assert (track.motion.heading_deg, track.motion.speed_mps) == (90, 10.3)


def test_a_cell_without_a_table_row_takes_its_motion_from_the_forecast():
    [track] = decode_tracks(build_product(NST, pack_cell("B2", (0, 20), forecast=[(0, 29)])))
    assert (track.motion.heading_deg, track.motion.speed_mps) == (0, 10)


def test_hail_is_unknown_without_an_attribute_product():
    [track] = decode_tracks(build_tracking())
    assert track.hail_prob is None


def test_the_composite_table_adds_attributes_by_cell_id():
    [track] = decode_tracks(build_composite(), build_tracking())
    assert (track.hail_prob, track.severe_hail_prob) == (100, 70)
    assert (track.hail_size_bound, track.hail_size_mm) == (">", 101.6)
    assert (track.tvs, track.meso, track.top_bound, track.top_m) == (True, True, ">", 11_369)


def test_a_circulation_joins_its_cell():
    [track] = decode_tracks(build_tracking(), build_mesocyclones())
    assert [(circulation.rank, circulation.radius_m) for circulation in track.circulations] == [(6, 2000)]


def test_a_circulation_outside_every_cell_is_kept():
    tracks = decode_tracks(build_tracking(), build_mesocyclones("??"))
    assert [(track.cell_id, track.meso) for track in tracks] == [("A1", False), ("10", True)]


@pytest.mark.parametrize("code", [NST, NMD])
def test_an_empty_product_has_no_tracks(code):
    assert decode_tracks(build_product(code)) == []


def test_products_of_different_volumes_are_not_merged():
    contents = [build_tracking(), build_composite(VOLUME_TIME + timedelta(minutes=5))]
    assert len(group_by_volume(map(open_attribute_product, contents))) == 2


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="no bytes"),
        pytest.param(b"<html><body>503 Service Unavailable, try again later</body></html>", id="error page"),
        pytest.param(build_tracking()[:-40], id="truncated"),
        pytest.param(build_product(19), id="another product"),
        pytest.param(
            build_product(NMD, table_rows=["  10  350/  9  6  A1  74   83   10  N   9464"]), id="no symbol"
        ),
    ],
)
def test_an_unreadable_file_is_a_decode_error(content):
    with pytest.raises(DecodeError):
        open_attribute_product(content)
