"""Builds small Level III products for tests."""

import bz2
import struct
from dataclasses import dataclass, field
from datetime import UTC, datetime

from couplet.radar.level3.file import DAY_ZERO, HEADER_SIZE

WMO_HEADER = b"SDUS54 KOUN 202055\r\r\nN0BTLX\r\r\n"
# From -32 in steps of 0.5, in 254 levels.
REFLECTIVITY_THRESHOLDS = (-320, 5, 254)
RASTER_MESSAGE_CODE = 37
# No data, then 5 to 75 dBZ.
RASTER_THRESHOLDS = (-32766, *range(5, 80, 5))


@dataclass(frozen=True)
class ProductSpec:
    message_code: int = 153
    volume_time: datetime = datetime(2026, 5, 20, 20, 55, tzinfo=UTC)
    tilt_deg: float = 0.5
    radial_width_deg: float = 0.5
    thresholds: tuple[int, ...] = REFLECTIVITY_THRESHOLDS
    # The levels of each radial from north, or of each row of a raster.
    rows: list[list[int]] = field(default_factory=lambda: [[0, 1, 66, 166], [2, 2, 2, 2]])


def build_radial_packet(spec: ProductSpec) -> bytes:
    width_decidegrees = round(spec.radial_width_deg * 10)
    packet = struct.pack(">3H3hH", 16, 0, len(spec.rows[0]), 0, 0, 999, len(spec.rows))
    for index, row in enumerate(spec.rows):
        packet += struct.pack(">Hhh", len(row), index * width_decidegrees, width_decidegrees) + bytes(row)
    return packet


def build_raster_packet(spec: ProductSpec) -> bytes:
    packet = struct.pack(">HI8h", 0xBA07, 0x800000C0, 1, 1, 1, 0, 1, 0, len(spec.rows), 2)
    for row in spec.rows:
        # Runs of one cell.
        packet += struct.pack(">H", len(row)) + bytes(0x10 | level for level in row)
    return packet


def build_product(spec: ProductSpec) -> bytes:
    is_raster = spec.message_code == RASTER_MESSAGE_CODE
    packet = build_raster_packet(spec) if is_raster else build_radial_packet(spec)
    symbology = struct.pack(">hhIHhI", -1, 1, 16 + len(packet), 1, -1, len(packet)) + packet
    blocks = symbology if is_raster else bz2.compress(symbology)
    elapsed = spec.volume_time - DAY_ZERO
    time = struct.pack(">HI", elapsed.days, elapsed.seconds)
    parts = [
        struct.pack(">H6sIhhH", spec.message_code, time, HEADER_SIZE + len(blocks), 1, 0, 3),
        struct.pack(">hii6h", -1, 35333, -97278, 1277, spec.message_code, 2, 212, 1, 1),
        time * 2,
        struct.pack(">4h", 0, 0, 1, round(spec.tilt_deg * 10)),
        struct.pack(">16h", *spec.thresholds, *[0] * (16 - len(spec.thresholds))),
        struct.pack(">8xhI2x3I", not is_raster, len(symbology), HEADER_SIZE // 2, 0, 0),
    ]
    return WMO_HEADER + b"".join(parts) + blocks
