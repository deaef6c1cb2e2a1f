"""Builds small Level II volumes and real-time chunks for tests."""

import bz2
import struct
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cached_property
from itertools import accumulate

import numpy as np
from numpy.typing import ArrayLike

DEFAULT_START_TIME = datetime(2026, 5, 20, 20, 55, tzinfo=UTC)
CUT_DURATION = timedelta(seconds=20)
SURVEILLANCE_MOMENTS = ("REF", "ZDR", "PHI", "RHO")
DOPPLER_MOMENTS = ("REF", "VEL", "SW")
# Word size in bits, scale, offset.
MOMENT_ENCODINGS = {
    "REF": (8, 2.0, 66.0),
    "VEL": (8, 2.0, 129.0),
    "SW": (8, 2.0, 129.0),
    "ZDR": (16, 32.0, 418.0),
    "PHI": (16, 2.8361, 2.0),
    "RHO": (8, 300.0, -60.5),
    "CFP": (8, 1.0, 8.0),
}
DEFAULT_CODE = 140


@dataclass(frozen=True)
class CutSpec:
    """`codes` maps a moment to raw codes that broadcast to (radial count, gate count); the default is 140."""

    elevation_deg: float = 0.5
    moments: Sequence[str] = DOPPLER_MOMENTS
    codes: dict[str, ArrayLike] = field(default_factory=dict)
    azimuths_deg: Sequence[float] = tuple(index + 0.5 for index in range(12))
    radial_width_deg: float = 1.0
    gate_count: int = 8
    first_gate_center_m: int = 2125
    gate_size_m: int = 250
    nyquist_velocity_mps: float = 26.0
    # Moments whose block is present with a gate count of zero.
    empty_moments: Sequence[str] = ()

    @cached_property
    def rows_by_moment(self) -> dict[str, list[bytes]]:
        rows_by_moment, shape = {}, (len(self.azimuths_deg), self.gate_count)
        for moment in self.moments:
            codes = np.broadcast_to(self.codes.get(moment, DEFAULT_CODE), shape)
            word_type = f">u{MOMENT_ENCODINGS[moment][0] // 8}"
            rows_by_moment[moment] = [row.tobytes() for row in codes.astype(word_type)]
        return rows_by_moment

    def get_row(self, moment: str, radial_index: int) -> bytes:
        """The row of a moment that the cut lacks is empty."""
        return self.rows_by_moment[moment][radial_index] if moment in self.moments else b""


@dataclass(frozen=True)
class VolumeSpec:
    """Cut `index` starts at `start_time + index * CUT_DURATION`."""

    cuts: Sequence[CutSpec] = (CutSpec(),)
    site_id: str = "KTLX"
    start_time: datetime = DEFAULT_START_TIME
    lat: float = 35.333
    lon: float = -97.278
    ground_height_m: int = 369
    feedhorn_height_m: int = 20
    has_coverage_pattern: bool = True
    # Overrides the elevations of `cuts` in the coverage pattern.
    planned_elevations_deg: Sequence[float] = ()
    is_legacy: bool = False


def create_split_cut(elevation_deg: float = 0.5) -> list[CutSpec]:
    return [CutSpec(elevation_deg, SURVEILLANCE_MOMENTS), CutSpec(elevation_deg, DOPPLER_MOMENTS)]


def encode_time(time: datetime) -> tuple[int, int]:
    elapsed = time - datetime(1969, 12, 31, tzinfo=UTC)
    return elapsed.days, elapsed.seconds * 1000 + elapsed.microseconds // 1000


def encode_angle(angle_deg: float) -> int:
    return round(angle_deg * 65536 / 360) % 65536


def build_message(message_type: int, body: bytes) -> bytes:
    body += bytes(len(body) % 2)
    message = struct.pack(">12xHBB8xHH", (16 + len(body)) // 2, 8, message_type, 1, 1) + body
    return message if message_type == 31 else message.ljust(2432, b"\0")


def build_volume_header(volume: VolumeSpec) -> bytes:
    version = b"AR2V0001.001" if volume.is_legacy else b"AR2V0006.001"
    return struct.pack(">12sII4s", version, *encode_time(volume.start_time), volume.site_id.encode())


def build_metadata(volume: VolumeSpec) -> bytes:
    if not volume.has_coverage_pattern:
        return build_message(2, b"")
    elevations_deg = volume.planned_elevations_deg or [cut.elevation_deg for cut in volume.cuts]
    cuts = b"".join(struct.pack(">H44x", encode_angle(elevation)) for elevation in elevations_deg)
    return build_message(5, struct.pack(">HHHH14x", 11 + len(cuts) // 2, 2, 212, len(elevations_deg)) + cuts)


def get_radial_status(volume: VolumeSpec, cut_index: int, radial_index: int) -> int:
    if radial_index == 0:
        return 3 if cut_index == 0 else 0
    if radial_index == len(volume.cuts[cut_index].azimuths_deg) - 1:
        return 4 if cut_index == len(volume.cuts) - 1 else 2
    return 1


def build_radial(volume: VolumeSpec, cut_index: int, radial_index: int) -> bytes:
    cut = volume.cuts[cut_index]
    position = (volume.lat, volume.lon, volume.ground_height_m, volume.feedhorn_height_m)
    blocks = [
        struct.pack(">4sHBBffhH20xH2x", b"RVOL", 44, 1, 0, *position, 212),
        struct.pack(">4sH6x", b"RELV", 12),
        struct.pack(">4sH10xH2x", b"RRAD", 20, round(cut.nyquist_velocity_mps * 100)),
    ]
    for moment in (*cut.moments, *cut.empty_moments):
        row = cut.get_row(moment, radial_index)
        geometry = (cut.gate_count if row else 0, cut.first_gate_center_m, cut.gate_size_m)
        name = f"D{moment:3}".encode()
        blocks.append(struct.pack(">4s4xHhH5xBff", name, *geometry, *MOMENT_ENCODINGS[moment]) + row)
    *offsets, byte_count = accumulate(map(len, blocks), initial=32 + 4 * len(blocks))
    day, time_ms = encode_time(volume.start_time + cut_index * CUT_DURATION)
    header = struct.pack(
        ">4sIHHf2xHBBBxf2xH",
        *(volume.site_id.encode(), time_ms + radial_index, day, radial_index + 1),
        *(cut.azimuths_deg[radial_index], byte_count, round(cut.radial_width_deg * 2)),
        *(get_radial_status(volume, cut_index, radial_index), cut_index + 1, cut.elevation_deg % 360),
        len(blocks),
    )
    return build_message(31, header + struct.pack(f">{len(offsets)}I", *offsets) + b"".join(blocks))


def build_legacy_radial(volume: VolumeSpec, cut_index: int, radial_index: int) -> bytes:
    """Reflectivity gates are 1000 m from 0 m; Doppler gates follow the cut."""
    cut = volume.cuts[cut_index]
    rows = [cut.get_row(moment, radial_index) for moment in DOPPLER_MOMENTS]
    offsets = accumulate([100, len(rows[0]), len(rows[1])])
    day, time_ms = encode_time(volume.start_time + cut_index * CUT_DURATION)
    header = struct.pack(
        ">IH2xHHHHHhhHHHH6xHHHHH14xH38x",
        *(time_ms + radial_index, day, encode_angle(cut.azimuths_deg[radial_index]), radial_index + 1),
        *(get_radial_status(volume, cut_index, radial_index), encode_angle(cut.elevation_deg), cut_index + 1),
        *(0, cut.first_gate_center_m, 1000, cut.gate_size_m, len(rows[0]), len(rows[1])),
        *(*offsets, 2, 11, round(cut.nyquist_velocity_mps * 100)),
    )
    return build_message(1, header + b"".join(rows))


def build_cut_messages(volume: VolumeSpec, cut_index: int) -> list[bytes]:
    build = build_legacy_radial if volume.is_legacy else build_radial
    return [build(volume, cut_index, index) for index in range(len(volume.cuts[cut_index].azimuths_deg))]


def build_record(messages: bytes, *, is_last: bool = False) -> bytes:
    compressed = bz2.compress(messages, 1)
    return struct.pack(">i", -len(compressed) if is_last else len(compressed)) + compressed


def build_chunks(volume: VolumeSpec, chunks_per_cut: int = 2) -> list[bytes]:
    """Return the S chunk, then `chunks_per_cut` chunks for each cut; the last one is the E chunk."""
    records = []
    for cut_index in range(len(volume.cuts)):
        radials = build_cut_messages(volume, cut_index)
        for indexes in np.array_split(np.arange(len(radials)), chunks_per_cut):
            records.append(b"".join(radials[index] for index in indexes))
    return [
        build_volume_header(volume) + build_record(build_metadata(volume)),
        *(build_record(record, is_last=index == len(records) - 1) for index, record in enumerate(records)),
    ]


def build_volume(volume: VolumeSpec) -> bytes:
    """The archive layout since 2016: bzip2 records."""
    return b"".join(build_chunks(volume))


def build_uncompressed_volume(volume: VolumeSpec) -> bytes:
    """The archive layout before 2016, without its gzip wrapper."""
    cuts = (b"".join(build_cut_messages(volume, index)) for index in range(len(volume.cuts)))
    return build_volume_header(volume) + build_metadata(volume) + b"".join(cuts)
