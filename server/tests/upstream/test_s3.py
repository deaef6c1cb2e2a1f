import httpx
import pytest

from couplet.errors import DecodeError, SizeLimitError, UpstreamUnavailableError
from couplet.upstream.s3 import S3Bucket

BASE_URL = "https://bucket.test"


@pytest.fixture
def bucket(upstream, http):
    upstream.add_bucket(BASE_URL, lambda: {"a/1/x": b"0123456789", "a/1/y": b"", "a/2/x": b"", "b": b""})
    return S3Bucket(http, BASE_URL)


def test_listing_follows_continuation_tokens(bucket):
    assert [entry.key for entry in bucket.list_objects("a/", page_size=2)] == ["a/1/x", "a/1/y", "a/2/x"]


def test_range_excludes_its_end(bucket):
    assert bucket.fetch_object("a/1/x", 100, start=2, end=5) == b"234"


def test_oversized_object_is_refused(bucket):
    with pytest.raises(SizeLimitError):
        bucket.fetch_object("a/1/x", 9)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(404), UpstreamUnavailableError),
        (httpx.Response(503), UpstreamUnavailableError),
        (httpx.Response(200, text="<html></html>"), DecodeError),
    ],
)
def test_failed_listing_is_never_an_empty_success(upstream, http, response, expected_error):
    upstream.add_handler(BASE_URL, lambda _: response)
    with pytest.raises(expected_error):
        list(S3Bucket(http, BASE_URL).list_objects("a/"))


def test_recorded_listing_gives_its_keys(upstream, http, samples_directory):
    body = (samples_directory / "layers/s3/noaa-mrms-pds-v2-probsevere.xml").read_bytes()
    upstream.add_handler(BASE_URL, lambda _: httpx.Response(200, content=body))
    assert next(S3Bucket(http, BASE_URL).list_objects("ProbSevere/")).key.startswith("ProbSevere/")
