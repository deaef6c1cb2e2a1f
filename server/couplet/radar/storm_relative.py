"""Storm-relative velocity: the dealiased radial velocity minus the radial part of the storm's motion."""

import math
from dataclasses import replace

import numpy as np

from couplet.radar.dealias import dealias_sweep
from couplet.radar.frame_options import StormMotion
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep

STEP_MPS = 0.05
# Covers ±400 m/s, more than any dealiased velocity plus any motion.
CODE_COUNT = 16_000
VALUE_TABLE = ((np.arange(CODE_COUNT) - CODE_COUNT // 2) * STEP_MPS).astype(np.float32)


def subtract_storm_motion(velocity: Sweep, motion: StormMotion) -> Sweep:
    sweep = dealias_sweep(velocity)
    # Positive is away from the radar, so a storm at the azimuth that it comes from has a negative part.
    horizontal_mps = -motion.speed_mps * np.cos(np.radians(sweep.azimuths_deg - motion.from_deg))
    radial_mps = horizontal_mps * math.cos(math.radians(sweep.tilt_deg))
    has_value = sweep.codes >= FIRST_VALUE_CODE
    values_mps = sweep.value_table[sweep.codes[has_value]] - radial_mps[np.nonzero(has_value)[0]]
    codes = sweep.codes.astype(np.uint16)
    codes[has_value] = np.clip(
        np.rint(values_mps / STEP_MPS) + CODE_COUNT // 2, FIRST_VALUE_CODE, CODE_COUNT - 1
    )
    return replace(sweep, product_code="SRV", codes=codes, value_table=VALUE_TABLE)
