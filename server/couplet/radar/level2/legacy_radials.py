"""The radial message before 2008, type 1."""

import struct

from couplet.radar.level2.messages import DEGREES_PER_ANGLE_CODE, normalize_elevation
from couplet.radar.level2.radials import STATUS_MASK, MomentFormat, Moments, Radial, locate_moment
from couplet.radar.product_codes import ProductCode

# Time; date; azimuth; status; elevation; cut number; then first gate centre, gate size and gate count,
# each for reflectivity and Doppler; three data pointers; velocity resolution code; Nyquist velocity.
LEGACY_HEADER = struct.Struct(">IH2xH2xHHHhhHHHH6xHHHH16xH")
WHOLE_MPS_RESOLUTION_CODE = 4


def decode_legacy_radial(body: bytes) -> Radial:
    fields = LEGACY_HEADER.unpack_from(body)
    time_ms, day, azimuth_code, status, elevation_code, cut_number = fields[:6]
    ref_center_m, doppler_center_m, ref_size_m, doppler_size_m, ref_count, doppler_count = fields[6:12]
    ref_start, vel_start, sw_start, resolution_code, nyquist_cmps = fields[12:]
    vel_scale = 1 if resolution_code == WHOLE_MPS_RESOLUTION_CODE else 2
    layouts: list[tuple[ProductCode, int, int, MomentFormat]] = [
        ("REF", ref_start, ref_count, MomentFormat(ref_center_m, ref_size_m, 1, 2, 66)),
        ("VEL", vel_start, doppler_count, MomentFormat(doppler_center_m, doppler_size_m, 1, vel_scale, 129)),
        ("SW", sw_start, doppler_count, MomentFormat(doppler_center_m, doppler_size_m, 1, 2, 129)),
    ]
    moments: Moments = {}
    for product, start, gate_count, moment_format in layouts:
        if start:
            moments |= locate_moment(product, body, start, gate_count, moment_format)
    return Radial(
        day=day,
        time_ms=time_ms,
        status=status & STATUS_MASK,
        cut_number=cut_number,
        azimuth_deg=azimuth_code * DEGREES_PER_ANGLE_CODE,
        elevation_deg=normalize_elevation(elevation_code * DEGREES_PER_ANGLE_CODE),
        width_deg=1,
        nyquist_velocity_mps=nyquist_cmps / 100,
        moments=moments,
        body=body,
    )
