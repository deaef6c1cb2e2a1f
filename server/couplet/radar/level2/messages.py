"""Message framing, and the metadata that precedes the radials."""

import struct
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

LEGACY_RADIAL_MESSAGE = 1
COVERAGE_PATTERN_MESSAGE = 5
MODEL_DATA_MESSAGE = 29
RADIAL_MESSAGE = 31

# Date and time; site id.
VOLUME_HEADER = struct.Struct(">12xII4s")
# Size in halfwords, without the 12 leading bytes; type; size in bytes when the first size is saturated.
MESSAGE_HEADER = struct.Struct(">12xHxB8xI")
MESSAGE_PREFIX_SIZE = 12
FIXED_MESSAGE_SIZE = 2432
SATURATED_SIZE = 0xFFFF
# Pattern number; cut count.
COVERAGE_PATTERN_HEADER = struct.Struct(">4xHH14x")
COVERAGE_PATTERN_CUT = struct.Struct(">H44x")

DEGREES_PER_ANGLE_CODE = 360 / 65536
# Day 1 is 1970-01-01.
DAY_ZERO = datetime(1969, 12, 31, tzinfo=UTC)


@dataclass(frozen=True)
class CoveragePattern:
    number: int
    elevations_deg: list[float]


def decode_time(day: int, time_ms: int) -> datetime:
    return DAY_ZERO + timedelta(days=day & 0xFFFF, milliseconds=time_ms)


def normalize_elevation(angle_deg: float) -> float:
    return angle_deg - 360 if angle_deg > 90 else angle_deg


def decode_site_id(field: bytes) -> str | None:
    """Volumes before 2004 hold spaces or zeros."""
    return field.decode("ascii") if field.isalnum() else None


def decode_volume_header(header: bytes) -> tuple[str | None, datetime]:
    day, time_ms, site_id = VOLUME_HEADER.unpack(header)
    return decode_site_id(site_id), decode_time(day, time_ms)


def decode_coverage_pattern(body: bytes) -> CoveragePattern | None:
    """Return None for the blank message that legacy volumes carry."""
    number, cut_count = COVERAGE_PATTERN_HEADER.unpack_from(body)
    cuts = body[COVERAGE_PATTERN_HEADER.size :][: cut_count * COVERAGE_PATTERN_CUT.size]
    if cut_count == 0 or len(cuts) < cut_count * COVERAGE_PATTERN_CUT.size:
        return None
    codes = COVERAGE_PATTERN_CUT.iter_unpack(cuts)
    return CoveragePattern(number, [normalize_elevation(code * DEGREES_PER_ANGLE_CODE) for (code,) in codes])


class MessageBuffer:
    """Splits blocks of the message stream, which may end inside a message, into messages."""

    def __init__(self) -> None:
        self._data = bytearray()
        self._offset = 0

    def extend(self, block: bytes) -> None:
        del self._data[: self._offset]
        self._data += block
        self._offset = 0

    def is_empty(self) -> bool:
        return self._offset == len(self._data)

    def pop_message(self) -> tuple[int, bytes] | None:
        """Return the type and body of the next message, or None when it is incomplete."""
        body_offset = self._offset + MESSAGE_HEADER.size
        if body_offset > len(self._data):
            return None
        halfword_count, message_type, extended_size = MESSAGE_HEADER.unpack_from(self._data, self._offset)
        size = FIXED_MESSAGE_SIZE
        if message_type in (RADIAL_MESSAGE, MODEL_DATA_MESSAGE):
            stated_size = extended_size if halfword_count == SATURATED_SIZE else 2 * halfword_count
            size = max(MESSAGE_PREFIX_SIZE + stated_size, MESSAGE_HEADER.size)
        if self._offset + size > len(self._data):
            return None
        self._offset += size
        return message_type, bytes(self._data[body_offset : self._offset])
