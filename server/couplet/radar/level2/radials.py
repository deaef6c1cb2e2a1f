"""The radial message since 2008, type 31. A body that is too short raises `struct.error`."""

import struct
from dataclasses import dataclass
from operator import itemgetter
from typing import NamedTuple

from couplet.errors import DecodeError
from couplet.radar.level2.messages import decode_site_id, normalize_elevation
from couplet.radar.product_codes import ProductCode

MAX_GATE_COUNT = 4096
MAX_BLOCK_COUNT = 32
STATUS_MASK = 0x0F
BLOCK_COUNT_OFFSET = 30
BLOCK_NAME_SIZE = 4

# Time; date; azimuth; azimuth spacing code; status; cut number; elevation; block count.
RADIAL_HEADER = struct.Struct(">4xIH2xf4xBBBxf2xH")
# Gate count; first gate centre; gate size; word size in bits; scale; offset.
MOMENT_HEADER = struct.Struct(">8xHhH5xBff")
# Latitude; longitude; ground height; feedhorn height.
VOLUME_BLOCK = struct.Struct(">8xffhH")
# Nyquist velocity in cm/s.
RADIAL_BLOCK = struct.Struct(">16xH")

HALF_DEGREE_SPACING_CODE = 1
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


# The format of each moment, and the position of its gates in the message body.
Moments = dict[ProductCode, tuple[MomentFormat, slice]]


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
    moments: Moments
    body: bytes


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


def locate_moment(
    product: ProductCode, body: bytes, start: int, gate_count: int, moment_format: MomentFormat
) -> Moments:
    """Return the moment as a mapping, which is empty for a moment without gates."""
    if gate_count == 0:
        return {}
    _, gate_size_m, word_size, scale, offset = moment_format
    end = start + gate_count * word_size
    is_scale_valid = word_size in (1, 2) and 1e-3 <= scale <= 1e5 and abs(offset) <= 1e5
    if not is_scale_valid or gate_size_m == 0 or gate_count > MAX_GATE_COUNT or end > len(body):
        raise DecodeError(
            f"{product} is invalid: {gate_count} gates at byte {start} of {len(body)}, {moment_format}"
        )
    return {product: (moment_format, slice(start, end))}


class BlockLayout:
    """The data blocks of a type 31 message. The radials of a cut share one, so it is parsed once."""

    def __init__(self, body: bytes) -> None:
        self.moments: Moments = {}
        self.radial_block_offset: int | None = None
        offsets = read_block_offsets(body)
        block_table_end = RADIAL_HEADER.size + 4 * len(offsets)
        parsed_fields = [slice(BLOCK_COUNT_OFFSET, block_table_end)]
        for offset in offsets:
            end = offset + BLOCK_NAME_SIZE
            if product := PRODUCT_BY_BLOCK_NAME.get(body[offset:end]):
                end = offset + MOMENT_HEADER.size
                gate_count, center_m, size_m, bit_count, scale, zero = MOMENT_HEADER.unpack_from(body, offset)
                moment_format = MomentFormat(center_m, size_m, bit_count // 8, scale, zero)
                self.moments |= locate_moment(product, body, end, gate_count, moment_format)
            elif body[offset:end] == b"RRAD":
                self.radial_block_offset = offset
            parsed_fields.append(slice(offset, end))
        self._get_parsed_fields = itemgetter(*parsed_fields)
        self._signature = (len(body), self._get_parsed_fields(body))

    def matches(self, body: bytes) -> bool:
        return (len(body), self._get_parsed_fields(body)) == self._signature


def decode_radial(body: bytes, layout: BlockLayout) -> Radial:
    time_ms, day, azimuth_deg, spacing, status, cut_number, elevation_deg, _ = RADIAL_HEADER.unpack_from(body)
    if not (0 <= azimuth_deg <= 360 and -90 <= elevation_deg <= 360):
        raise DecodeError(f"a radial has azimuth {azimuth_deg} and elevation {elevation_deg}")
    offset = layout.radial_block_offset
    return Radial(
        day=day,
        time_ms=time_ms,
        status=status & STATUS_MASK,
        cut_number=cut_number,
        azimuth_deg=azimuth_deg % 360,
        elevation_deg=normalize_elevation(elevation_deg),
        width_deg=0.5 if spacing == HALF_DEGREE_SPACING_CODE else 1,
        nyquist_velocity_mps=0 if offset is None else RADIAL_BLOCK.unpack_from(body, offset)[0] / 100,
        moments=layout.moments,
        body=body,
    )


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
