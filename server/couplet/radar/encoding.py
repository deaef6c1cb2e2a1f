"""Packs a sweep into the scan data that the app downloads."""

import zlib
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from couplet.radar.data_saver import reduce_sweep
from couplet.radar.dealias import dealias_sweep
from couplet.radar.schemas import Scan
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep

TABLE_SIZE = 256
LEVEL_COUNT = TABLE_SIZE - FIRST_VALUE_CODE
GZIP_WINDOW_BITS = 31
# 254 steps of 0.5 m/s. Beyond it a WSR-88D also changes to steps of 1 m/s, which saves a bit in each gate.
WIDE_VELOCITY_RANGE_MPS = 127
# A low level gives short deflate blocks, whose Huffman codes follow the change of values with azimuth.
DEFLATE_MEMORY_LEVEL = 6


@dataclass(frozen=True)
class EncodedScan:
    """`sweep` is what `data` holds: 8-bit codes, a 256-entry table, and velocity after dealiasing."""

    sweep: Sweep
    data: bytes

    def build_scan(self, *, site_id: str, provider_id: str, provider_name: str, data_path: str) -> Scan:
        radial_count, gate_count = self.sweep.codes.shape
        return Scan(
            site_id=site_id,
            product_code=self.sweep.product_code,
            tilt=self.sweep.tilt_deg,
            scan_time=self.sweep.start_time,
            provider_id=provider_id,
            provider_name=provider_name,
            radial_count=radial_count,
            gate_count=gate_count,
            gate_start_m=self.sweep.gate_start_m,
            gate_size_m=self.sweep.gate_size_m,
            radial_width_deg=self.sweep.radial_width_deg,
            is_raw_velocity=self.sweep.nyquist_velocities_mps is not None,
            data_path=data_path,
        )


@dataclass(frozen=True)
class ScanData:
    value_table: NDArray[np.float32]
    azimuths_deg: NDArray[np.float32]
    codes: NDArray[np.uint8]


def group_values(values: NDArray[np.float64], max_span: float) -> NDArray[np.intp]:
    """Number the fewest runs of ascending `values` that each span at most `max_span`."""
    levels = np.empty(len(values), np.intp)
    start = level = 0
    while start < len(values):
        end = int(np.searchsorted(values, values[start] + max_span, "right"))
        levels[start:end] = level
        start, level = end, level + 1
    return levels


def quantize_sweep(sweep: Sweep) -> Sweep:
    """Reduce 16-bit codes to at most 254 ascending levels, each within half of a 254th of the range."""
    used_codes = np.flatnonzero(np.bincount(sweep.codes[sweep.codes >= FIRST_VALUE_CODE]))
    used_codes = used_codes[np.argsort(sweep.value_table[used_codes])]
    values = sweep.value_table[used_codes].astype(np.float64)
    levels = np.arange(len(values))
    value_range = float(np.ptp(values)) if len(values) else 0
    if sweep.product_code in ("VEL", "SRV") and value_range >= WIDE_VELOCITY_RANGE_MPS:
        levels = group_values(values, value_range / LEVEL_COUNT)
    elif len(values) > LEVEL_COUNT:
        bin_edges = np.linspace(values[0], values[-1], LEVEL_COUNT + 1)[1:-1]
        if sweep.product_code == "RATE":
            # Zero keeps a level of its own. In a shared one, every dry gate would show light rain.
            bin_edges = np.linspace(values[1], values[-1], LEVEL_COUNT)[:-1]
        levels = np.unique(np.digitize(values, bin_edges), return_inverse=True)[1]
    level_ids = np.unique(levels)
    lowest = values[np.searchsorted(levels, level_ids, "left")]
    highest = values[np.searchsorted(levels, level_ids, "right") - 1]
    lookup = np.zeros(len(sweep.value_table), np.uint8)
    lookup[:FIRST_VALUE_CODE] = range(FIRST_VALUE_CODE)
    lookup[used_codes] = levels + FIRST_VALUE_CODE
    value_table = np.concatenate([np.zeros(FIRST_VALUE_CODE), (lowest + highest) / 2]).astype(np.float32)
    return replace(sweep, codes=lookup[sweep.codes], value_table=value_table)


def encode_sweep(sweep: Sweep, *, keep_raw_velocity: bool = False, data_saver: bool = False) -> EncodedScan:
    if not keep_raw_velocity:
        sweep = dealias_sweep(sweep)
    if sweep.codes.dtype != np.uint8:
        sweep = quantize_sweep(sweep)
    if data_saver:
        sweep = reduce_sweep(sweep)
    value_table = sweep.value_table[:TABLE_SIZE]
    sweep = replace(sweep, value_table=np.pad(value_table, (0, TABLE_SIZE - len(value_table)), "edge"))
    parts = (sweep.value_table.astype("<f4"), sweep.azimuths_deg.astype("<f4"), sweep.codes)
    # Gates are noise between runs of no data: matching only runs is both smaller and faster than LZ77.
    compressor = zlib.compressobj(wbits=GZIP_WINDOW_BITS, memLevel=DEFLATE_MEMORY_LEVEL, strategy=zlib.Z_RLE)
    data = b"".join(compressor.compress(part.tobytes()) for part in parts) + compressor.flush()
    return EncodedScan(sweep, data)


def decode_scan_data(data: bytes, radial_count: int) -> ScanData:
    """The inverse of `encode_sweep`, for data that this server encoded."""
    content = zlib.decompress(data, GZIP_WINDOW_BITS)
    floats = np.frombuffer(content, "<f4", TABLE_SIZE + radial_count)
    codes = np.frombuffer(content, np.uint8, offset=floats.nbytes).reshape(radial_count, -1)
    return ScanData(floats[:TABLE_SIZE], floats[TABLE_SIZE:], codes)
