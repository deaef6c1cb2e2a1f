"""Builds small Level III attribute products."""

import struct
from datetime import UTC, datetime

VOLUME_TIME = datetime(2026, 5, 20, 20, 50, tzinfo=UTC)
NST, NCR, NMD = 58, 37, 141
HEADER_SIZE = 120


def pack_packet(code, body):
    return struct.pack(">HH", code, len(body)) + body


def pack_offset(east_km, north_km):
    return struct.pack(">hh", round(4 * east_km), round(4 * north_km))


def pack_cell(cell_id, offset, past=(), forecast=()):
    packets = pack_packet(15, pack_offset(*offset) + cell_id.encode())
    for code, marker, offsets in ((23, b"! ", past), (24, b"# ", forecast)):
        if offsets:
            markers = b"".join(pack_packet(2, pack_offset(*other) + marker) for other in offsets)
            line = pack_packet(6, b"".join(pack_offset(*other) for other in (offset, *offsets)))
            packets += pack_packet(code, markers + line)
    return packets


def pack_text(text, offset=(0, 0)):
    return pack_packet(8, struct.pack(">H", 1) + pack_offset(*offset) + text.encode())


def pack_circulation(circulation_id, offset):
    return pack_packet(20, pack_offset(*offset) + struct.pack(">HH", 9, 8)) + pack_text(
        circulation_id, offset
    )


def pack_block(block_id, body):
    return struct.pack(">hHI", -1, block_id, len(body) + 8) + body


def pack_header(code, time, byte_count, block_offsets):
    day, second = divmod(int(time.timestamp()), 86_400)
    return (
        struct.pack(">HHIIHHH", code, day + 1, second, byte_count, 1, 0, 3)
        + struct.pack(">hiihhhhhh", -1, 35_333, -97_278, 1277, code, 2, 212, 1, 1)
        + struct.pack(">HIHI", day + 1, second, day + 1, second + 240)
        + bytes(56)
        + struct.pack(">III", *block_offsets)
    )


def build_product(code, symbols=b"", table_rows=(), graphic_rows=(), time=VOLUME_TIME):
    page = b"".join(map(pack_text, graphic_rows))
    lines = b"".join(struct.pack(">h", 80) + row.ljust(80).encode() for row in table_rows)
    table = pack_header(101, time, 0, (0, 0, 0)) + struct.pack(">hH", -1, 1) + lines + struct.pack(">h", -1)
    blocks = [
        symbols and pack_block(1, struct.pack(">HhI", 1, -1, len(symbols)) + symbols),
        page and pack_block(2, struct.pack(">HHH", 1, 1, len(page)) + page),
        lines and pack_block(3, table),
    ]
    body, block_offsets = b"", []
    for block in blocks:
        block_offsets.append((HEADER_SIZE + len(body)) // 2 if block else 0)
        body += block
    header = pack_header(code, time, HEADER_SIZE + len(body), block_offsets)
    return b"SDUS34 KOUN 202050\r\r\nNSTTLX\r\r\n" + header + body


def build_tracking(time=VOLUME_TIME):
    """Cell A1 is 20 km north of the radar and moves east."""
    symbols = pack_cell("A1", (0, 20), past=[(-3, 20)], forecast=[(9, 20), (18, 20)])
    return build_product(NST, symbols, ["  A1       0/ 11   270/ 20      24/ 12    42/ 15"], time=time)


def build_composite(time=VOLUME_TIME):
    row = "    A1    0/ 11 TVS     7   70/100/>4.00    61  63 21.7 >37.3  270/ 20 "
    return build_product(NCR, graphic_rows=[row], time=time)


def build_mesocyclones(cell_id="A1", time=VOLUME_TIME):
    row = f"  10  350/  9  6L {cell_id}  74   83   10    11   40      16     77  N           9464"
    return build_product(NMD, pack_circulation("10", (-3, 16)), [row], time=time)
