from datetime import timedelta

import httpx
import pytest

from couplet.cache.disk import DiskCache
from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.radar.directory.client import DirectoryClient, parse_file_list
from dev.radar.directories import add_polling_directory

SUBSCRIBER_KEY = "0123456789abcdef"
BASE_URL = f"https://directory.test/{SUBSCRIBER_KEY}/data"
NAME = "KTLX_20260520_205500.bz2"


@pytest.fixture
def files(upstream):
    files = {}
    add_polling_directory(upstream, BASE_URL, files.copy)
    return files


@pytest.fixture
def directory(http, clock, tmp_path):
    cache = DiskCache(tmp_path, 1 << 20, timedelta(hours=1))
    return DirectoryClient(http, clock, cache, "plan", BASE_URL, "KTLX")


def count_list_requests(upstream):
    return sum(request.url.path.endswith("dir.list") for request in upstream.requests)


def test_list_is_sorted_by_the_time_in_each_name():
    files = parse_file_list(b"12 KTLX_20260520_205530.bz2\r\nKTLX20260520_2050\r\n")
    assert [(f"{file.time:%H%M%S}", file.byte_count) for file in files] == [("205000", None), ("205530", 12)]


@pytest.mark.parametrize(
    "name",
    [
        "../KTLX_20260520_2050",
        "/KTLX_20260520_2050",
        "KTLX_20260520_2050/../key",
        "KTLX_20260520_2050\\key",
        "KTLX_20260520_2050%2Fkey",
        "KTLX_20261399_2050",
        "KTLX20260520_205000_V06_MDM",
    ],
)
def test_name_that_is_not_a_volume_of_the_directory_is_rejected(name):
    assert [file.name for file in parse_file_list(f"5 {name}\n5 {NAME}".encode())] == [NAME]


def test_error_page_is_not_an_empty_list():
    with pytest.raises(DecodeError):
        parse_file_list(b"<html>Service unavailable</html>")


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(59, 1), (60, 2)])
def test_list_is_requested_at_most_once_a_minute(
    directory, files, upstream, clock, elapsed_s, expected_count
):
    clock.advance(seconds=30)
    directory.load_listing()
    clock.advance(seconds=elapsed_s)
    directory.load_listing()
    assert count_list_requests(upstream) == expected_count


def test_failed_list_is_not_requested_again_within_a_minute(directory, files, upstream):
    files["KTLX/dir.list"] = b"<html>"
    for _ in range(2):
        with pytest.raises(UpstreamUnavailableError):
            directory.load_listing()
    assert count_list_requests(upstream) == 1


def test_configuration_names_the_list_file(directory, files):
    files |= {"config.cfg": b"ListFile: files.txt\r\nSite: KTLX\r\n", "KTLX/files.txt": NAME.encode()}
    assert [file.name for file in directory.load_listing().files] == [NAME]


def test_error_does_not_reveal_the_subscriber_key(directory, upstream):
    upstream.add_handler(BASE_URL, lambda _: httpx.Response(403))
    with pytest.raises(UpstreamUnavailableError) as error:
        directory.load_listing()
    assert SUBSCRIBER_KEY not in str(error.value)
