"""Velocity fields with a known answer, for the dealiasing tests and benchmark."""

from pathlib import Path

import numpy as np
from metpy.io import Level3File
from numpy.typing import ArrayLike, NDArray

from couplet.radar.dealias import CODES_PER_MPS, VELOCITY_TABLE, ZERO_CODE
from couplet.radar.level2.reader import read_level2_sweeps
from couplet.radar.sweep import NO_DATA_CODE, Sweep
from dev.level2_builder import DEFAULT_START_TIME

Field = NDArray[np.float32]
GATE_SIZE_M = 250


def create_aliased_sweep(velocities_mps: Field, azimuths_deg: Field, nyquist_mps: ArrayLike) -> Sweep:
    """Fold a field, in which NaN is no data, at one Nyquist velocity or at one per radial."""
    limits_mps = np.broadcast_to(nyquist_mps, azimuths_deg.shape).astype(np.float32)[:, np.newaxis]
    folded_mps = (velocities_mps + limits_mps) % (2 * limits_mps) - limits_mps
    codes = np.nan_to_num(np.rint(folded_mps * CODES_PER_MPS) + ZERO_CODE, nan=NO_DATA_CODE)
    return Sweep(
        product_code="VEL",
        tilt_deg=0.5,
        start_time=DEFAULT_START_TIME,
        azimuths_deg=azimuths_deg,
        radial_width_deg=0.5 if len(azimuths_deg) == 720 else 1,
        gate_start_m=0,
        gate_size_m=GATE_SIZE_M,
        codes=codes.astype(np.uint16),
        value_table=VELOCITY_TABLE,
        nyquist_velocities_mps=limits_mps[:, 0],
    )


def read_level2_velocity(path: Path) -> Sweep:
    return next(sweep for sweep in read_level2_sweeps(path.read_bytes()) if sweep.product_code == "VEL")


def read_level3_velocity(path: Path) -> tuple[Field, Field]:
    """Return the velocities, which the radar's own processor dealiased, and the centre azimuths."""
    file = Level3File(str(path))
    packet = file.sym_block[0][0]
    starts_deg, ends_deg = np.array(packet["start_az"]), np.array(packet["end_az"])
    azimuths_deg = (starts_deg + (ends_deg - starts_deg) % 360 / 2) % 360
    return file.map_data(np.array(packet["data"])).astype(np.float32), azimuths_deg.astype(np.float32)


def resample_level3_velocity(path: Path, sweep: Sweep) -> Field:
    """Return the Level III velocity at every gate of a Level II sweep."""
    velocities_mps, azimuths_deg = read_level3_velocity(path)
    rows = np.abs((sweep.azimuths_deg[:, np.newaxis] - azimuths_deg + 180) % 360 - 180).argmin(axis=1)
    first_gate = round(sweep.gate_start_m / GATE_SIZE_M)
    resampled: Field = velocities_mps[rows, first_gate : first_gate + sweep.codes.shape[1]]
    return resampled


def compute_agreement(actual_mps: Field, expected_mps: Field, tolerance_mps: float) -> float:
    """Return the share of the gates valid in both fields that differ by less than `tolerance_mps`."""
    differences_mps = np.abs(actual_mps - expected_mps)
    return float(np.mean(differences_mps[np.isfinite(differences_mps)] < tolerance_mps))
