from datetime import UTC, datetime, timedelta

import pytest

from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.radar.level3.feed import create_level3_provider
from couplet.radar.level3.settings import get_level3_settings
from couplet.radar.sites import get_bundled_sites
from dev.level3_builder import ProductSpec, build_product

SITES = {site.id: site for site in get_bundled_sites()}


@pytest.fixture
def objects(upstream):
    objects = {}
    upstream.add_bucket(get_level3_settings().bucket_url, objects.copy)
    return objects


@pytest.fixture
def publish(objects, clock):
    def publish_product(prefix, age_min=3, content=None, **fields):
        time = clock() - timedelta(minutes=age_min)
        key = f"{prefix}_{time:%Y_%m_%d_%H_%M_%S}"
        objects[key] = content or build_product(ProductSpec(**{"volume_time": time, **fields}))
        return key

    return publish_product


@pytest.fixture
def feed(http, clock):
    return create_level3_provider(http, clock, ["REF", "VEL", "VIL"]).open_feed(SITES["KTLX"], None)


def list_locators(cuts):
    return [cut.locator for cut in cuts]


def test_only_published_products_and_tilts_are_offered(feed, publish):
    publish("TLX_N0B")
    publish("TLX_N1B", tilt_deg=1.3)
    publish("TLX_DVL", tilt_deg=19.5)
    offered = {(cut.product_codes, cut.tilt_deg) for cut in feed.poll_cuts("").cuts}
    assert offered == {(("REF",), 0.5), (("REF",), 1.3), (("VIL",), 0)}


def test_products_outside_product_codes_are_not_offered(feed, publish):
    publish("TLX_N0K")
    assert feed.poll_cuts("").cuts == []


def test_tdwr_site_uses_its_own_product_ids(http, clock, publish):
    key = publish("DAL_TZ0", message_code=180)
    feed = create_level3_provider(http, clock).open_feed(SITES["TDAL"], None)
    assert list_locators(feed.poll_cuts("").cuts) == [key]


def test_polling_reads_one_header_for_all_products_of_a_tilt(feed, publish, upstream):
    publish("TLX_N0B")
    publish("TLX_N0G")
    feed.poll_cuts("")
    ranges = [request.headers.get("Range") for request in upstream.requests if request.url.path != "/"]
    assert ranges == ["bytes=0-1023"]


def test_poll_within_the_interval_makes_no_request(feed, publish, upstream, clock):
    cursor = feed.poll_cuts("").cursor
    upstream.requests.clear()
    clock.advance(seconds=28)
    feed.poll_cuts(cursor)
    assert upstream.requests == []


def test_later_poll_returns_only_new_products(feed, publish, clock):
    publish("TLX_N0B")
    cursor = feed.poll_cuts("").cursor
    clock.advance(seconds=30)
    key = publish("TLX_N0B", age_min=1)
    assert list_locators(feed.poll_cuts(cursor).cuts) == [key]


def test_later_poll_lists_only_the_active_series(feed, publish, upstream, clock):
    publish("TLX_N0B")
    cursor = feed.poll_cuts("").cursor
    upstream.requests.clear()
    clock.advance(seconds=30)
    feed.poll_cuts(cursor)
    assert [request.url.params["prefix"] for request in upstream.requests] == ["TLX_N0B_"]


def test_series_that_starts_later_is_found(feed, publish, clock):
    cursor = feed.poll_cuts("").cursor
    clock.advance(minutes=5)
    key = publish("TLX_NAB")
    assert list_locators(feed.poll_cuts(cursor).cuts) == [key]


def test_history_covers_each_product_once(feed, publish, clock):
    keys = [publish("TLX_N0B", age_min=age_min) for age_min in (5, 15, 16, 30)]
    volumes = feed.list_volumes(clock() - timedelta(hours=1), clock())
    cuts = [cut for volume in volumes for cut in feed.list_cuts(volume)]
    assert sorted(list_locators(cuts), reverse=True) == keys


def test_super_resolution_is_preferred_while_both_ids_exist(feed, publish, clock):
    clock.time = datetime(2022, 4, 1, tzinfo=UTC)
    publish("TLX_N0Q", message_code=94)
    key = publish("TLX_N0B")
    assert list_locators(feed.poll_cuts("").cuts) == [key]


def test_sweep_is_loaded(feed, publish):
    publish("TLX_N0B")
    assert feed.load_sweep(feed.poll_cuts("").cuts[0], "REF").decode_values()[0, 3] == 50


@pytest.mark.parametrize(
    "fields",
    [
        {"volume_time": datetime(1970, 1, 1, tzinfo=UTC)},
        {"volume_time": datetime(2030, 1, 1, tzinfo=UTC)},
        {"message_code": 2},
        {"content": b"<html>" * 50},
    ],
    ids=["1970", "future", "status message", "html"],
)
def test_invalid_product_leaves_the_previous_one_newest(feed, publish, fields):
    key = publish("TLX_N0B", age_min=8)
    publish("TLX_N0B", **fields)
    assert list_locators(feed.poll_cuts("").cuts) == [key]


def test_volume_product_with_an_implausible_time_is_not_loaded(feed, publish):
    publish("TLX_DVL", volume_time=datetime(2030, 1, 1, tzinfo=UTC))
    with pytest.raises(DecodeError, match="implausible"):
        feed.load_sweep(feed.poll_cuts("").cuts[0], "VIL")


def test_unreachable_bucket_is_an_error(feed):
    with pytest.raises(UpstreamUnavailableError):
        feed.poll_cuts("")
