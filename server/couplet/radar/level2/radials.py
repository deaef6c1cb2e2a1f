"""The radial messages: type 31 (since 2008) and type 1. A body that is too short raises `struct.error`."""

import struct
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from couplet.errors import DecodeError
from couplet.radar.level2.messages import DEGREES_PER_ANGLE_CODE, decode_site_id, normalize_elevation
from couplet.radar.schemas import ProductCode

MAX_GATE_COUNT = 4096
MAX_BLOCK_COUNT = 32
STATUS_MASK = 0x0F

# Time; date; azimuth; azimuth spacing code; status; cut number; elevation; block count.
RADIAL_HEADER = struct.Struct(">4xIH2xf4xBBBxf2xH")
# Gate count; first gate centre; gate size; word size in bits; scale; offset.
MOMENT_HEADER = struct.Struct(">8xHhH5xBff")
# Latitude; longitude; ground height; feedhorn height.
VOLUME_BLOCK = struct.Struct(">8xffhH")
# Nyquist velocity in cm/s.
RADIAL_BLOCK = struct.Struct(">16xH")
# Time; date; azimuth; status; elevation; cut number; then first gate centre, gate size and gate count,
# each for reflectivity and Doppler; three data pointers; velocity resolution code; Nyquist velocity.
LEGACY_HEADER = struct.Struct(">IH2xH2xHHHhhHHHH6xHHHH16xH")

HALF_DEGREE_SPACING_CODE = 1
WHOLE_MPS_RESOLUTION_CODE = 4
PRODUCT_BY_BLOCK_NAME: dict[bytes, ProductCode] = {
    b"DREF": "REF",
    b"DVEL": "VEL",
    b"DSW ": "SW",
    b"DZDR": "ZDR",
    b"DRHO": "CC",
    b"DPHI": "PHI",
}


class MomentFormat(NamedTuple):
    """A gate's value is `(code - offset) / scale`."""

    first_gate_center_m: int
    gate_size_m: int
    word_size: int
    scale: float
    offset: float


@dataclass(slots=True)
class Radial:
    day: int
    time_ms: int
    status: int
    cut_number: int
    azimuth_deg: float
    elevation_deg: float
    width_deg: float
    nyquist_velocity_mps: float
    moments: dict[ProductCode, tuple[MomentFormat, bytes]]


@dataclass(frozen=True)
class SitePosition:
    lat: float
    lon: float
    antenna_height_m: float
    # Both are None for TDWR, whose files state only the antenna height.
    ground_height_m: float | None
    feedhorn_height_m: float | None


def read_block_offsets(body: bytes) -> tuple[int, ...]:
    block_count = RADIAL_HEADER.unpack_from(body)[-1]
    if block_count > MAX_BLOCK_COUNT:
        raise DecodeError(f"a radial has {block_count} data blocks; the limit is {MAX_BLOCK_COUNT}")
    return struct.unpack_from(f">{block_count}I", body, RADIAL_HEADER.size)


@lru_cache(maxsize=256)
def decode_moment_header(header: bytes) -> tuple[MomentFormat, int]:
    """Return the format and the gate count. The radials of a cut repeat the same headers."""
    gate_count, first_gate_center_m, gate_size_m, bit_count, scale, offset = MOMENT_HEADER.unpack(header)
    moment_format = MomentFormat(first_gate_center_m, gate_size_m, bit_count // 8, scale, offset)
    if gate_count and not (bit_count in (8, 16) and 1e-3 <= scale <= 1e5 and abs(offset) <= 1e5):
        raise DecodeError(f"a moment has word size {bit_count}, scale {scale} and offset {offset}")
    return moment_format, gate_count


def add_moment(
    radial: Radial, product: ProductCode, body: bytes, start: int, layout: tuple[MomentFormat, int]
) -> None:
    moment_format, gate_count = layout
    if gate_count == 0:
        return
    end = start + gate_count * moment_format.word_size
    if gate_count > MAX_GATE_COUNT or end > len(body) or moment_format.gate_size_m == 0:
        raise DecodeError(
            f"{product} has {gate_count} gates of {moment_format.gate_size_m} m"
            f" at offset {start} of a {len(body)}-byte radial"
        )
    radial.moments[product] = (moment_format, body[start:end])


def decode_radial(body: bytes) -> Radial:
    time_ms, day, azimuth_deg, spacing, status, cut_number, elevation_deg, _ = RADIAL_HEADER.unpack_from(body)
    if not (0 <= azimuth_deg <= 360 and -90 <= elevation_deg <= 360):
        raise DecodeError(f"a radial has azimuth {azimuth_deg} and elevation {elevation_deg}")
    width_deg = 0.5 if spacing == HALF_DEGREE_SPACING_CODE else 1.0
    elevation_deg = normalize_elevation(elevation_deg)
    radial = Radial(
        day, time_ms, status & STATUS_MASK, cut_number, azimuth_deg % 360, elevation_deg, width_deg, 0, {}
    )
    for offset in read_block_offsets(body):
        name = body[offset : offset + 4]
        if product := PRODUCT_BY_BLOCK_NAME.get(name):
            start = offset + MOMENT_HEADER.size
            add_moment(radial, product, body, start, decode_moment_header(body[offset:start]))
        elif name == b"RRAD":
            radial.nyquist_velocity_mps = RADIAL_BLOCK.unpack_from(body, offset)[0] / 100
    return radial


def decode_radial_site(body: bytes) -> tuple[str | None, SitePosition | None]:
    site_id = decode_site_id(body[:4])
    for offset in read_block_offsets(body):
        if body.startswith(b"RVOL", offset):
            lat, lon, ground_height_m, feedhorn_height_m = VOLUME_BLOCK.unpack_from(body, offset)
            # Older TDWR files store thousandths of a degree.
            if abs(lat) > 90:
                lat, lon = lat / 1000, lon / 1000
            if not (abs(lat) <= 90 and abs(lon) <= 180) or lat == lon == 0:
                break
            if ground_height_m == feedhorn_height_m:
                return site_id, SitePosition(lat, lon, ground_height_m, None, None)
            antenna_height_m = ground_height_m + feedhorn_height_m
            return site_id, SitePosition(lat, lon, antenna_height_m, ground_height_m, feedhorn_height_m)
    return site_id, None


def decode_legacy_radial(body: bytes) -> Radial:
    fields = LEGACY_HEADER.unpack_from(body)
    time_ms, day, azimuth_code, status, elevation_code, cut_number = fields[:6]
    ref_center_m, doppler_center_m, ref_size_m, doppler_size_m, ref_count, doppler_count = fields[6:12]
    ref_start, vel_start, sw_start, resolution_code, nyquist_cmps = fields[12:]
    azimuth_deg = azimuth_code * DEGREES_PER_ANGLE_CODE
    elevation_deg = normalize_elevation(elevation_code * DEGREES_PER_ANGLE_CODE)
    radial = Radial(
        day, time_ms, status & STATUS_MASK, cut_number, azimuth_deg, elevation_deg, 1, nyquist_cmps / 100, {}
    )
    vel_scale = 1 if resolution_code == WHOLE_MPS_RESOLUTION_CODE else 2
    moments: list[tuple[ProductCode, int, MomentFormat, int]] = [
        ("REF", ref_start, MomentFormat(ref_center_m, ref_size_m, 1, 2, 66), ref_count),
        ("VEL", vel_start, MomentFormat(doppler_center_m, doppler_size_m, 1, vel_scale, 129), doppler_count),
        ("SW", sw_start, MomentFormat(doppler_center_m, doppler_size_m, 1, 2, 129), doppler_count),
    ]
    for product, start, moment_format, gate_count in moments:
        if start:
            add_moment(radial, product, body, start, (moment_format, gate_count))
    return radial
