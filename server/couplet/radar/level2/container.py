"""The layers around the message stream: a whole-file wrapper, the volume header and bzip2 records."""

import bz2
import io
import struct
from collections import deque
from concurrent.futures import Future, ThreadPoolExecutor

import indexed_bzip2
from isal import igzip_lib

from couplet.errors import DecodeError, SizeLimitError
from couplet.upstream.compression import BZIP2_MAGIC, GZIP_MAGIC

MAX_INPUT_BYTE_COUNT = 128 * 2**20
MAX_DECOMPRESSED_BYTE_COUNT = 256 * 2**20
MAX_RECORD_BYTE_COUNT = 16 * 2**20
BLOCK_BYTE_COUNT = 2**18
# A record holds 120 radials, so a batch of three never reaches past the end of a cut.
BATCH_RECORD_COUNT = 3

VOLUME_HEADER_MAGICS = (b"AR2V", b"ARCHIVE2")
VOLUME_HEADER_SIZE = 24
RECORD_SIZE = struct.Struct(">i")
RECORD_PREFIX_SIZE = RECORD_SIZE.size + len(BZIP2_MAGIC)

Decompressor = bz2.BZ2Decompressor | igzip_lib.IgzipDecompressor


def is_level2(content: bytes) -> bool:
    """True for the start of a volume or a chunk, with or without a whole-file wrapper."""
    file = FileStream()
    file.feed(content)
    start = file.peek(VOLUME_HEADER_SIZE)
    return start.startswith(VOLUME_HEADER_MAGICS) or start.startswith(BZIP2_MAGIC, RECORD_SIZE.size)


def decompress_block(decompressor: Decompressor, data: bytes | bytearray, max_byte_count: int) -> bytes:
    try:
        return decompressor.decompress(data, max_byte_count)
    # isal's stub declares IsalError as an instance instead of a class.
    except (OSError, igzip_lib.IsalError) as error:  # type: ignore[misc]
        raise DecodeError(f"the Level II compressed stream is corrupt: {error}") from error


def decompress_record(record: bytearray) -> bytes:
    # Takes a third of the time of the bz2 module, but cannot read a stream that is still arriving.
    try:
        with indexed_bzip2.open(io.BytesIO(record), parallelization=1) as stream:
            messages: bytes = stream.read(MAX_RECORD_BYTE_COUNT + 1)
    except (RuntimeError, ValueError) as error:
        raise DecodeError("the bzip2 stream of a Level II record is truncated or corrupt") from error
    if len(messages) > MAX_RECORD_BYTE_COUNT:
        raise SizeLimitError(f"a Level II record decompresses to more than {MAX_RECORD_BYTE_COUNT} bytes")
    return messages


def check_decompressed_size(byte_count: int) -> None:
    if byte_count > MAX_DECOMPRESSED_BYTE_COUNT:
        raise SizeLimitError(f"the volume decompresses to more than {MAX_DECOMPRESSED_BYTE_COUNT} bytes")


class FileStream:
    """The bytes of a file that arrives in pieces, without its gzip or bzip2 wrapper."""

    def __init__(self) -> None:
        self.input_byte_count = 0
        self._output_byte_count = 0
        self._input = bytearray()
        self._output = bytearray()
        self._decompressor: Decompressor | None = None

    def feed(self, data: bytes) -> None:
        self.input_byte_count += len(data)
        if self.input_byte_count > MAX_INPUT_BYTE_COUNT:
            raise SizeLimitError(f"the volume is larger than {MAX_INPUT_BYTE_COUNT} bytes")
        self._input += data

    def peek(self, byte_count: int) -> bytearray:
        """Return the next `byte_count` bytes, or fewer when the input runs out."""
        while len(self._output) < byte_count and (block := self._unwrap_block()):
            self._output_byte_count += len(block)
            check_decompressed_size(self._output_byte_count)
            self._output += block
        return self._output[:byte_count]

    def skip(self, byte_count: int) -> None:
        del self._output[:byte_count]

    def is_truncated(self) -> bool:
        return bool(self._output) or (self._decompressor is not None and not self._decompressor.eof)

    def _unwrap_block(self) -> bytes | bytearray:
        if self._decompressor is None and self._output_byte_count == 0:
            if len(self._input) < len(BZIP2_MAGIC):
                return b""
            if self._input.startswith(GZIP_MAGIC):
                self._decompressor = igzip_lib.IgzipDecompressor(igzip_lib.DECOMP_GZIP)
            elif self._input.startswith(BZIP2_MAGIC):
                self._decompressor = bz2.BZ2Decompressor()
        if self._decompressor is None:
            return self._pop_input()
        while not self._decompressor.eof and (self._input or not self._decompressor.needs_input):
            data = self._pop_input() if self._decompressor.needs_input else b""
            if block := decompress_block(self._decompressor, data, BLOCK_BYTE_COUNT):
                return block
        return b""

    def _pop_input(self) -> bytearray:
        block = self._input[:BLOCK_BYTE_COUNT]
        del self._input[:BLOCK_BYTE_COUNT]
        return block


class Container:
    """Yields the message stream of a volume block by block, and decompresses only on demand."""

    def __init__(self) -> None:
        self.file = FileStream()
        self.volume_header: bytes | None = None
        self._has_records: bool | None = None
        self._records: deque[Future[bytes]] = deque()
        self._decompressed_byte_count = 0

    def read_block(self) -> bytes | None:
        """Return the next bytes of the message stream, or None when more input is needed."""
        if self._has_records is None and not self._read_start():
            return None
        if not self._has_records:
            block = self.file.peek(BLOCK_BYTE_COUNT)
            self.file.skip(len(block))
            return bytes(block) or None
        if not self._records:
            self._decompress_batch()
        if not self._records:
            return None
        messages = self._records.popleft().result()
        self._decompressed_byte_count += len(messages)
        check_decompressed_size(self._decompressed_byte_count)
        return messages

    def _read_start(self) -> bool:
        start = bytes(self.file.peek(VOLUME_HEADER_SIZE + RECORD_PREFIX_SIZE))
        if len(start) < VOLUME_HEADER_SIZE + RECORD_PREFIX_SIZE:
            return False
        if start.startswith(VOLUME_HEADER_MAGICS):
            self.volume_header = start[:VOLUME_HEADER_SIZE]
            self.file.skip(VOLUME_HEADER_SIZE)
        self._has_records = self.file.peek(RECORD_PREFIX_SIZE).endswith(BZIP2_MAGIC)
        if self.volume_header is None and not self._has_records:
            raise DecodeError("not a Level II file: it starts with neither a volume header nor a record")
        return True

    def _decompress_batch(self) -> None:
        # The metadata record goes alone, which aligns the later batches with the cuts.
        is_metadata = self.volume_header is not None and self._decompressed_byte_count == 0
        with ThreadPoolExecutor(BATCH_RECORD_COUNT) as executor:
            for _ in range(1 if is_metadata else BATCH_RECORD_COUNT):
                if (record := self._read_record()) is not None:
                    self._records.append(executor.submit(decompress_record, record))

    def _read_record(self) -> bytearray | None:
        prefix = self.file.peek(RECORD_PREFIX_SIZE)
        if len(prefix) < RECORD_PREFIX_SIZE:
            return None
        # The last record of a volume has a negative size.
        size = abs(RECORD_SIZE.unpack_from(prefix)[0])
        if size > MAX_RECORD_BYTE_COUNT or not prefix.endswith(BZIP2_MAGIC):
            # The intact records before this one are delivered first.
            if self._records:
                return None
            raise DecodeError(f"a Level II record has an invalid prefix: {prefix.hex()}")
        record = self.file.peek(RECORD_SIZE.size + size)
        if len(record) < RECORD_SIZE.size + size:
            return None
        self.file.skip(len(record))
        return record[RECORD_SIZE.size :]
