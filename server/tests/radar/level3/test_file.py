import zlib
from datetime import UTC, datetime

import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.level3.file import (
    MAX_FILE_BYTE_COUNT,
    MAX_MESSAGE_BYTE_COUNT,
    Level3Header,
    open_level3,
    read_level3_header,
)
from dev.level3_builder import WMO_HEADER, ProductSpec, build_product

PRODUCT = build_product(ProductSpec())
EXPECTED_HEADER = Level3Header(153, "TLX", datetime(2026, 5, 20, 20, 55, tzinfo=UTC), 0.5)
BROADCAST_PREFIX, BROADCAST_SUFFIX = b"\x01\r\r\n169 \r\r\n", b"\r\r\n\x03"


def test_header_is_read_from_the_start_of_a_file():
    assert read_level3_header(PRODUCT[:150]) == EXPECTED_HEADER


def test_broadcast_framing_is_accepted():
    assert open_level3(BROADCAST_PREFIX + PRODUCT + BROADCAST_SUFFIX).header == EXPECTED_HEADER


def test_zlib_frames_are_joined():
    frames = zlib.compress(bytes(24) + PRODUCT[:100]) + zlib.compress(PRODUCT[100:])
    assert open_level3(WMO_HEADER + frames + BROADCAST_SUFFIX).header == EXPECTED_HEADER


def test_file_without_a_wmo_header_has_no_site():
    assert open_level3(PRODUCT.removeprefix(WMO_HEADER)).header.site_suffix is None


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "only 0 bytes"),
        (WMO_HEADER, "only 0 bytes"),
        (b"<html><body>" + b"Service Unavailable " * 20, "text message or page"),
        (build_product(ProductSpec(message_code=2)), "status message"),
        (build_product(ProductSpec(volume_time=datetime(1970, 1, 1, tzinfo=UTC))), "implausible"),
        (PRODUCT[:-10], "but states"),
        (PRODUCT[:-30] + bytes(30), "bzip2"),
        (WMO_HEADER + b"\x78" + bytes(200), "zlib"),
    ],
    ids=["empty", "header only", "html", "status", "1970", "truncated", "corrupt bzip2", "corrupt zlib"],
)
def test_invalid_file_raises_a_decode_error(content, expected_message):
    with pytest.raises(DecodeError, match=expected_message):
        open_level3(content)


@pytest.mark.parametrize(
    "content",
    [
        PRODUCT + bytes(MAX_FILE_BYTE_COUNT),
        WMO_HEADER + zlib.compress(bytes(MAX_MESSAGE_BYTE_COUNT + 1)),
        build_product(ProductSpec(rows=[[0] * 60_000] * 150)),
    ],
    ids=["file", "zlib", "bzip2"],
)
def test_oversized_file_is_refused(content):
    with pytest.raises(SizeLimitError):
        open_level3(content)
