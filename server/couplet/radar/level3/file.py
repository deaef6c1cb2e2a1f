"""Opens a Level III file. The wrappers are removed here, because MetPy decompresses without a limit."""

import bz2
import io
import re
import struct
import zlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TYPE_CHECKING

from couplet.errors import DecodeError, SizeLimitError
from couplet.upstream.compression import BZIP2_MAGIC
from couplet.upstream.http import MEBIBYTE

if TYPE_CHECKING:
    from metpy.io import Level3File

MAX_FILE_BYTE_COUNT = 4 * MEBIBYTE
MAX_MESSAGE_BYTE_COUNT = 8 * MEBIBYTE

# The WMO heading and the AWIPS id, as in "SDUS53 KLSX 301540" and "N0BLSX".
WMO_HEADER = re.compile(rb"(SD|NX|NO)US\d\d [ \w]+\r\r\n\w{3}(\w{3}) *\r\r\n")
MAX_WMO_HEADER_END = 80
ZLIB_MAGIC = b"\x78"
# The message header and the product description block, up to halfword 30.
HEADER = struct.Struct(">H6xI6xh20xHI12xh")
HEADER_SIZE = 120
MESSAGE_LENGTH_SLICE = slice(8, 12)
BLOCK_DIVIDER = -1
FIRST_PRODUCT_MESSAGE_CODE = 16
# Day 1 is 1970-01-01.
DAY_ZERO = datetime(1969, 12, 31, tzinfo=UTC)
FIRST_WSR88D_TIME = datetime(1988, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Level3Header:
    message_code: int
    # The last three characters of the site id. None in a file without a WMO header.
    site_suffix: str | None
    # The start of the volume, or of the cut for a repeated low tilt. Also the time in the bucket's key.
    volume_time: datetime
    # Meaningful only for a product of a single tilt.
    tilt_deg: float


@dataclass(frozen=True)
class Level3Product:
    header: Level3Header
    file: "Level3File"


def is_level3(content: bytes) -> bool:
    has_divider = len(content) >= HEADER.size and HEADER.unpack_from(content)[2] == BLOCK_DIVIDER
    return has_divider or WMO_HEADER.search(content, 0, MAX_WMO_HEADER_END) is not None


def read_level3_header(content: bytes) -> Level3Header:
    """`content` may be only the start of the file. Does not import MetPy."""
    return parse_header(*unwrap_message(content))


def open_level3(content: bytes) -> Level3Product:
    """Raises DecodeError for anything but an intact product with a plausible time."""
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise SizeLimitError(f"the Level III file is larger than {MAX_FILE_BYTE_COUNT} bytes")
    message, site_suffix = unwrap_message(content)
    header = parse_header(message, site_suffix)
    stream = io.BytesIO(decompress_message(message))

    from metpy.io import Level3File

    try:
        return Level3Product(header, Level3File(stream))
    # MetPy validates with assert and lets the errors of struct, indexing and arithmetic through.
    except Exception as error:
        raise DecodeError(f"the Level III product {header.message_code} is corrupt: {error!r}") from error


def unwrap_message(content: bytes) -> tuple[bytes, str | None]:
    """Return the binary message and the site suffix of its WMO header."""
    wmo_header = WMO_HEADER.search(content, 0, MAX_WMO_HEADER_END)
    if wmo_header is None:
        return content, None
    message = content[wmo_header.end() :]
    if message.startswith(ZLIB_MAGIC):
        message = decompress_zlib_frames(message)
        if inner_header := WMO_HEADER.search(message, 0, MAX_WMO_HEADER_END):
            message = message[inner_header.end() :]
    return message, wmo_header[2].decode()


def decompress_zlib_frames(frames: bytes) -> bytes:
    message = bytearray()
    while frames.startswith(ZLIB_MAGIC):
        decompressor = zlib.decompressobj()
        try:
            message += decompressor.decompress(frames, MAX_MESSAGE_BYTE_COUNT + 1 - len(message))
        except zlib.error as error:
            raise DecodeError(f"a zlib frame of the Level III file is corrupt: {error}") from error
        check_message_size(len(message))
        frames = decompressor.unused_data
    return bytes(message)


def parse_header(message: bytes, site_suffix: str | None) -> Level3Header:
    if len(message) < HEADER.size:
        raise DecodeError(f"the Level III message has only {len(message)} bytes")
    message_code, _, divider, day, second, tilt_decidegrees = HEADER.unpack_from(message)
    if divider != BLOCK_DIVIDER:
        raise DecodeError("the file is a text message or page, not a Level III product")
    if message_code < FIRST_PRODUCT_MESSAGE_CODE:
        raise DecodeError(f"the file is a status message (code {message_code}), not a Level III product")
    volume_time = DAY_ZERO + timedelta(days=day, seconds=second)
    if volume_time < FIRST_WSR88D_TIME or second > timedelta(days=1).total_seconds():
        raise DecodeError(f"the Level III product has the implausible volume time {volume_time}")
    return Level3Header(message_code, site_suffix, volume_time, tilt_decidegrees / 10)


def decompress_message(message: bytes) -> bytes:
    """Return the message without its trailer, and with the blocks after the header uncompressed."""
    byte_count = int.from_bytes(message[MESSAGE_LENGTH_SLICE])
    if not HEADER_SIZE <= byte_count <= len(message):
        raise DecodeError(f"the Level III message has {len(message)} bytes but states {byte_count}")
    header, blocks = bytearray(message[:HEADER_SIZE]), message[HEADER_SIZE:byte_count]
    if blocks.startswith(BZIP2_MAGIC):
        decompressor = bz2.BZ2Decompressor()
        try:
            blocks = decompressor.decompress(blocks, MAX_MESSAGE_BYTE_COUNT + 1)
        except OSError as error:
            raise DecodeError(f"the bzip2 block of the Level III product is corrupt: {error}") from error
        check_message_size(len(blocks))
        if not decompressor.eof:
            raise DecodeError("the bzip2 block of the Level III product is truncated")
        header[MESSAGE_LENGTH_SLICE] = (HEADER_SIZE + len(blocks)).to_bytes(4)
    return bytes(header) + blocks


def check_message_size(byte_count: int) -> None:
    if byte_count > MAX_MESSAGE_BYTE_COUNT:
        raise SizeLimitError(f"the Level III product decompresses to over {MAX_MESSAGE_BYTE_COUNT} bytes")
