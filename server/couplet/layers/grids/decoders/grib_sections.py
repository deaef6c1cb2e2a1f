"""Splits GRIB2 data into fields. ecCodes reads only the first field of a message from memory."""

import struct
from collections.abc import Iterator
from dataclasses import dataclass

from couplet.errors import DecodeError

INDICATOR = struct.Struct(">4s2xBBQ")
SECTION_HEADER = struct.Struct(">IB")
END_MARKER = b"7777"
BITMAP_SECTION, DATA_SECTION = 6, 7
REQUIRED_SECTIONS = {1, 3, 4, 5, BITMAP_SECTION, DATA_SECTION}
PREVIOUS_BITMAP_INDICATOR = b"\xfe"


@dataclass(frozen=True)
class GribField:
    discipline: int
    sections: dict[int, bytes]

    def to_message(self) -> bytes:
        body = b"".join(self.sections[number] for number in sorted(self.sections)) + END_MARKER
        return INDICATOR.pack(b"GRIB", self.discipline, 2, INDICATOR.size + len(body)) + body

    def get_packed_data(self) -> bytes:
        return self.sections[DATA_SECTION][SECTION_HEADER.size :]


def split_message(discipline: int, body: bytes) -> Iterator[GribField]:
    """A field inherits the sections that it does not repeat from the field before it."""
    sections: dict[int, bytes] = {}
    offset = 0
    while offset + SECTION_HEADER.size <= len(body):
        length, number = SECTION_HEADER.unpack_from(body, offset)
        if not (1 <= number <= DATA_SECTION and SECTION_HEADER.size <= length <= len(body) - offset):
            raise DecodeError(f"GRIB2 section {number} of {length} bytes does not fit its message")
        section = body[offset : offset + length]
        if number != BITMAP_SECTION or section[SECTION_HEADER.size :] != PREVIOUS_BITMAP_INDICATOR:
            sections[number] = section
        if number == DATA_SECTION:
            if missing_numbers := REQUIRED_SECTIONS - sections.keys():
                raise DecodeError(f"the GRIB2 message has no section {min(missing_numbers)}")
            yield GribField(discipline, dict(sections))
        offset += length


def split_fields(content: bytes) -> Iterator[GribField]:
    offset = 0
    while True:
        if not content.startswith(b"GRIB", offset) or len(content) - offset < INDICATOR.size:
            raise DecodeError(f"there is no GRIB2 message at byte {offset}")
        _, discipline, edition, length = INDICATOR.unpack_from(content, offset)
        if edition != 2:
            raise DecodeError(f"GRIB edition {edition} is not supported")
        end = offset + length
        if length <= INDICATOR.size or end > len(content) or not content.endswith(END_MARKER, offset, end):
            raise DecodeError(f"the GRIB2 message of {length} bytes is truncated")
        yield from split_message(discipline, content[offset + INDICATOR.size : end - len(END_MARKER)])
        if end == len(content):
            return
        offset = end
