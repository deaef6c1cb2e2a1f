from datetime import UTC, datetime, timedelta

import pytest

from couplet.errors import DecodeError
from couplet.radar.national.dwd import DIRECTORIES
from couplet.radar.national.settings import get_national_settings
from dev.odim_builder import DatasetSpec, build_odim_file
from dev.radar.national_services import add_file_server


@pytest.fixture
def feed(open_feed):
    return open_feed("dwd", "deisn")


@pytest.fixture
def publish(upstream, clock):
    files = {}
    add_file_server(upstream, get_national_settings().dwd_url, files.copy)

    def publish_sweep(age_s, sweep_number=5, product_code="REF", **fields):
        end_time = clock() - timedelta(seconds=age_s)
        directory, quantity = DIRECTORIES[product_code]
        suffix = f"{sweep_number:02}-{end_time:%Y%m%d%H%M%S}00-isn-10873-hd5"
        name = f"ras07-vol5minng01_sweeph5onem_{quantity}_{suffix}"
        spec = {"start_time": end_time - timedelta(seconds=29), "quantities": (quantity.upper(),), **fields}
        files[f"{directory.format('isn')}/{name}"] = build_odim_file(DatasetSpec(**spec))

    return publish_sweep


def list_tilts(cuts):
    return [cut.tilt_deg for cut in cuts]


def test_sweep_number_gives_the_tilt(feed, publish):
    publish(240, sweep_number=0)
    publish(120, sweep_number=5)
    assert list_tilts(feed.poll_cuts("").cuts) == [5.5, 0.5]


def test_only_published_products_are_offered(feed, publish):
    publish(120)
    publish(120, product_code="VEL")
    assert [cut.product_codes for cut in feed.poll_cuts("").cuts] == [("REF",), ("VEL",)]


def test_polling_downloads_no_sweep(feed, publish, upstream):
    publish(120)
    feed.poll_cuts("")
    assert all(request.url.path.endswith("/") for request in upstream.requests)


def test_two_minutes_of_polling_request_two_indexes(feed, publish, upstream, clock):
    publish(120)
    cursor = feed.poll_cuts("").cursor
    publish(0, sweep_number=6)
    upstream.requests.clear()
    for _ in range(60):
        clock.advance(seconds=2)
        cursor = feed.poll_cuts(cursor).cursor
    assert len(upstream.requests) == 2


def test_sweep_is_indexed_once_its_other_quantities_are_due(feed, publish, clock):
    publish(120)
    publish(10, sweep_number=6)
    cursor = feed.poll_cuts("").cursor
    clock.advance(minutes=1)
    assert list_tilts(feed.poll_cuts(cursor).cuts) == [8]


def test_history_groups_sweeps_into_volumes(feed, publish, clock):
    publish(540, sweep_number=0)
    publish(420, sweep_number=5)
    publish(240, sweep_number=0)
    volumes = feed.list_volumes(clock() - timedelta(hours=1), clock())
    assert [list_tilts(feed.list_cuts(volume)) for volume in volumes] == [[5.5], [5.5, 0.5]]


def test_velocity_sweep_has_the_time_of_its_cut(feed, publish):
    publish(120)
    publish(120, product_code="VEL")
    cut = feed.poll_cuts("").cuts[1]
    assert feed.load_sweep(cut, "VEL").start_time == cut.start_time


def test_sweep_with_an_implausible_time_is_not_loaded(feed, publish):
    publish(120, start_time=datetime(1970, 1, 1, tzinfo=UTC))
    with pytest.raises(DecodeError, match="implausible"):
        feed.load_sweep(feed.poll_cuts("").cuts[0], "REF")
