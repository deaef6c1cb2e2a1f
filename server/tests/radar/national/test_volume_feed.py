from datetime import UTC, datetime, timedelta

import httpx
import pytest

from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.radar.national.eccc import FeedNotLicensedError
from couplet.radar.national.settings import get_national_settings
from dev.odim_builder import DatasetSpec, build_odim_file
from dev.radar.national_services import add_dmi_service, add_file_server

SETTINGS = get_national_settings()
# The site id and the path of a file, by provider id.
SERVICES = {
    "fmi": ("fikor", "{0:%Y/%m/%d}/fikor/{0:%Y%m%d%H%M}_fikor_PVOL.h5"),
    "dmi": ("dksin", "dksin_{0:%Y%m%d%H%M}.vol.h5"),
    "eccc": (
        "CASBV",
        "{0:%Y%m%d}/WXO-DD/radar/volume-scans/CASBV/{0:%Y%m%dT%H%M}Z_MSC_Radar-VolumeScans_CASBV.hdf5",
    ),
}
ERROR_PAGE = b"<html>Service Unavailable</html>"


@pytest.fixture(params=SERVICES)
def provider_id(request):
    return request.param


@pytest.fixture
def feed(provider_id, open_feed, monkeypatch):
    monkeypatch.setattr(SETTINGS, "eccc_enabled", True)
    return open_feed(provider_id, SERVICES[provider_id][0])


@pytest.fixture
def publish(provider_id, upstream, clock):
    files = {}
    upstream.add_bucket(SETTINGS.fmi_url, files.copy)
    add_dmi_service(upstream, files.copy)
    add_file_server(upstream, SETTINGS.eccc_url, files.copy)

    def publish_volume(age_min, content=None, **fields):
        time = clock() - timedelta(minutes=age_min)
        content = content or build_odim_file(DatasetSpec(**{"start_time": time, **fields}))
        files[SERVICES[provider_id][1].format(time)] = content
        return time

    return publish_volume


def list_times(entries):
    return [entry.start_time for entry in entries]


def test_first_poll_returns_only_the_newest_volume(feed, publish):
    publish(15)
    time = publish(10)
    assert list_times(feed.poll_cuts("").cuts) == [time]


def test_cut_offers_the_products_and_tilt_of_its_file(feed, publish):
    publish(10, tilt_deg=0.7, quantities=("DBZH", "VRAD"))
    (cut,) = feed.poll_cuts("").cuts
    assert (cut.tilt_deg, cut.product_codes) == (0.7, ("REF", "VEL"))


def test_later_poll_returns_only_new_volumes(feed, publish, clock):
    publish(15)
    cursor = feed.poll_cuts("").cursor
    clock.advance(minutes=1)
    times = [publish(6), publish(11)]
    assert list_times(feed.poll_cuts(cursor).cuts) == times


def test_poll_within_the_interval_makes_no_request(feed, publish, upstream, clock):
    cursor = feed.poll_cuts("").cursor
    upstream.requests.clear()
    clock.advance(seconds=58)
    feed.poll_cuts(cursor)
    assert upstream.requests == []


def test_sweep_is_loaded_without_another_download(feed, publish, upstream):
    publish(10)
    (cut,) = feed.poll_cuts("").cuts
    upstream.handlers.clear()
    assert feed.load_sweep(cut, "REF").decode_values()[0, 3] == 50


def test_history_continues_before_midnight(feed, publish, clock):
    clock.time = datetime(2026, 5, 21, 0, 2, tzinfo=UTC)
    times = [publish(7), publish(12)]
    assert list_times(feed.list_volumes(clock() - timedelta(hours=1), clock())) == times


def test_history_is_longer_than_one_page(feed, publish, clock):
    times = [publish(age_min, ERROR_PAGE) for age_min in range(5, 400, 5)]
    assert list_times(feed.list_volumes(clock() - timedelta(hours=10), clock())) == times


def test_error_page_in_place_of_the_newest_file_is_an_error(feed, publish):
    publish(10, ERROR_PAGE)
    with pytest.raises(DecodeError, match="not an HDF5 file"):
        feed.poll_cuts("")


def test_invalid_file_does_not_block_a_newer_one(feed, publish, clock):
    cursor = feed.poll_cuts("").cursor
    clock.advance(minutes=1)
    publish(11, ERROR_PAGE)
    time = publish(6)
    assert list_times(feed.poll_cuts(cursor).cuts) == [time]


def test_file_with_an_implausible_time_is_an_error(feed, publish):
    publish(10, start_time=datetime(1970, 1, 1, tzinfo=UTC))
    with pytest.raises(DecodeError, match="implausible"):
        feed.poll_cuts("")


def test_error_page_in_place_of_the_listing_is_an_error(feed, upstream):
    upstream.add_handler("https://", lambda _: httpx.Response(200, content=ERROR_PAGE))
    with pytest.raises(DecodeError):
        feed.poll_cuts("")


def test_unreachable_service_is_an_error(feed):
    with pytest.raises(UpstreamUnavailableError):
        feed.poll_cuts("")


def test_canadian_feed_is_off_by_default(open_feed):
    with pytest.raises(FeedNotLicensedError):
        open_feed("eccc", "CASBV")
