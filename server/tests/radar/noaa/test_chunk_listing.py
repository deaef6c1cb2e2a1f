from datetime import timedelta

import pytest

from couplet.radar.noaa.chunk_listing import ChunkListing
from couplet.radar.settings import get_radar_settings
from couplet.upstream.s3 import S3Bucket
from dev.radar.buckets import NoaaBuckets, create_chunk_objects


@pytest.fixture
def buckets(upstream):
    return NoaaBuckets(upstream)


@pytest.fixture
def listing(http, clock):
    return ChunkListing(S3Bucket(http, get_radar_settings().chunks_url), "KTLX", clock())


def add_volumes(buckets, newest_time, numbers, chunk_count=2):
    """`numbers` is ordered oldest first."""
    for age, number in enumerate(reversed(numbers)):
        time = newest_time - timedelta(minutes=5 * age)
        buckets.chunks |= create_chunk_objects("KTLX", number, time, [b""] * chunk_count)


@pytest.mark.parametrize(
    "numbers",
    [
        [7],
        [*range(8, 102)],
        [*range(900, 1000), *range(1, 13)],
        [*range(341, 1000), *range(1, 341)],
        [*range(2, 1000), 1],
        [501, 502, *range(300, 501)],
        [700, 40, 41, 10],
    ],
    ids=[
        "single",
        "numeric order",
        "wraparound",
        "all exist",
        "all exist, first",
        "stale after run",
        "reset",
    ],
)
def test_newest_volume_is_found(buckets, listing, clock, numbers):
    add_volumes(buckets, clock(), numbers)
    assert listing.find_newest_volume().number == numbers[-1]


def test_full_bucket_is_searched_by_bisection(buckets, listing, clock, upstream):
    add_volumes(buckets, clock(), [*range(341, 1000), *range(1, 341)])
    listing.find_newest_volume()
    assert len(upstream.requests) <= 13


def test_newest_volume_on_a_later_listing_page_is_found(buckets, listing, clock):
    add_volumes(buckets, clock(), [5] * 12, chunk_count=100)
    assert listing.find_newest_volume().start_time == clock()


def test_volume_dated_in_the_future_is_ignored(buckets, listing, clock):
    add_volumes(buckets, clock(), [5])
    add_volumes(buckets, clock() + timedelta(days=400), [6])
    assert listing.find_newest_volume().number == 5
