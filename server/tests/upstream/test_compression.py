import bz2
import gzip

import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.upstream.compression import decompress_file

pytestmark = pytest.mark.parametrize("compress", [gzip.compress, bz2.compress])


def test_wrapper_is_removed(compress):
    assert decompress_file(compress(b"content"), 7) == b"content"


def test_decompression_is_size_capped(compress):
    with pytest.raises(SizeLimitError):
        decompress_file(compress(bytes(1000)), 999)


def test_truncated_stream_is_a_decode_error(compress):
    with pytest.raises(DecodeError, match="truncated"):
        decompress_file(compress(bytes(range(256)))[:-12], 1000)
