import bz2
import io

from isal import igzip, isal_zlib

from couplet.errors import DecodeError, SizeLimitError

GZIP_MAGIC = b"\x1f\x8b"
BZIP2_MAGIC = b"BZh"


def decompress_file(content: bytes, max_byte_count: int) -> bytes:
    """Remove a gzip or bzip2 wrapper; upstreams publish the same product with and without one."""
    if not content.startswith((GZIP_MAGIC, BZIP2_MAGIC)):
        return content
    open_stream = igzip.open if content.startswith(GZIP_MAGIC) else bz2.open
    try:
        with open_stream(io.BytesIO(content)) as stream:
            decompressed: bytes = stream.read(max_byte_count + 1)
    except (OSError, EOFError, isal_zlib.error) as error:  # type: ignore[misc]
        raise DecodeError(f"the compressed stream is truncated or corrupt: {error}") from error
    if len(decompressed) > max_byte_count:
        raise SizeLimitError(f"the file decompresses to more than {max_byte_count} bytes")
    return decompressed
