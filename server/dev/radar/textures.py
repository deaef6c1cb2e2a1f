"""Images that are computed once and then sampled, which keeps a simulated sweep cheap."""

from functools import cache
from itertools import pairwise
from typing import Any

import numpy as np
from numpy.typing import NDArray

Field = NDArray[np.floating[Any]]

NOISE_SIZE = 1024
SPECKLE_COUNT = 1 << 20
TEMPLATE_SIZE = 768
TEMPLATE_CELL_KM = 0.2
TEMPLATE_ORIGIN_KM = -62.0

# A stroke is a polyline of (east_km, north_km, dbz, half_width_km) around the mesocyclone of a
# storm whose heading is TEMPLATE_HEADING_DEG.
TEMPLATE_HEADING_DEG = 70
Stroke = list[tuple[float, float, float, float]]
STROKES: dict[str, list[Stroke]] = {
    "body": [
        # Hail core and the axis of the forward flank.
        [(-3, 6.5, 55, 2.6), (0.5, 8.5, 62, 3.2), (6, 12, 58, 4.4), (14, 16, 47, 6), (30, 24, 33, 10)],
        # The two wings of the forward flank.
        [(3, 7.5, 52, 1.8), (11, 7.5, 49, 2.8), (21, 9.5, 44, 4.2), (34, 13, 33, 6.5), (52, 19, 18, 9)],
        [(1, 12, 48, 4), (7, 20, 45, 5), (16, 30, 37, 7), (28, 40, 26, 9), (42, 49, 15, 10)],
        # Anvil precipitation.
        [(12, 18, 30, 13), (34, 27, 25, 17), (56, 35, 12, 15)],
        # Flanking line.
        [(-5, 5, 40, 2.4), (-10, 1.5, 29, 2.2), (-16, -2, 25, 2), (-25, -8, 16, 2)],
    ],
    "hook": [
        [(-3, 6.5, 55, 2.4), (-4.4, 2.6, 54, 1.7), (-4.3, -0.8, 52, 1.3), (-2.7, -2.9, 48, 1.05)],
        [(-2.7, -2.9, 48, 1.05), (-0.4, -3.1, 46, 0.85), (1.2, -1.8, 45, 0.7), (0.5, -0.2, 46, 0.75)],
    ],
    # The envelope in which ordinary cells grow.
    "cells": [[(-20, -14, 24, 11), (-32, -21, 29, 10)], [(-14, 32, 20, 12), (-2, 50, 24, 13)]],
}


@cache
def create_template(name: str) -> Field:
    """Return reflectivity in dBZ, indexed by (north, east)."""
    axis_km = TEMPLATE_ORIGIN_KM + TEMPLATE_CELL_KM * np.arange(TEMPLATE_SIZE, dtype=np.float32)
    east_km, north_km = axis_km[None, :], axis_km[:, None]
    template = np.full((TEMPLATE_SIZE, TEMPLATE_SIZE), -99, np.float32)
    for stroke in STROKES[name]:
        for start, end in pairwise(stroke):
            east_step, north_step, dbz_step, width_step = (b - a for a, b in zip(start, end, strict=True))
            east, north = east_km - start[0], north_km - start[1]
            fraction = np.clip((east * east_step + north * north_step) / (east_step**2 + north_step**2), 0, 1)
            distance_km = np.hypot(east - fraction * east_step, north - fraction * north_step)
            relative_distance = distance_km / (start[3] + fraction * width_step)
            falloff_db = 12 * relative_distance * np.sqrt(relative_distance)
            np.maximum(template, start[2] + fraction * dbz_step - falloff_db, out=template)
    return template


def sample_template(name: str, east_km: Field, north_km: Field) -> Field:
    rows, columns = (
        np.clip((offset_km - TEMPLATE_ORIGIN_KM) / TEMPLATE_CELL_KM + 0.5, 0, TEMPLATE_SIZE - 1).astype(
            np.intp
        )
        for offset_km in (north_km, east_km)
    )
    return create_template(name).take(rows * TEMPLATE_SIZE + columns)


@cache
def create_noise() -> Field:
    """Return tileable fractal noise with unit variance, whose largest features span about 50 cells."""
    frequencies = np.hypot(np.fft.fftfreq(NOISE_SIZE)[:, None], np.fft.rfftfreq(NOISE_SIZE)[None, :])
    white_noise = np.random.default_rng(1).standard_normal((NOISE_SIZE, NOISE_SIZE))
    noise: Field = np.fft.irfft2(np.fft.rfft2(white_noise) / (frequencies**2 + 0.011**2) ** 0.95)
    return np.asarray(noise / noise.std(), np.float32)


def sample_noise(east_km: Field, north_km: Field, cell_km: float, column: float, row: float) -> Field:
    """Sample the noise with the origin at (`column`, `row`)."""
    rows = (north_km / cell_km + (row % NOISE_SIZE + 4 * NOISE_SIZE)).astype(np.intp) & (NOISE_SIZE - 1)
    columns = (east_km / cell_km + (column % NOISE_SIZE + 4 * NOISE_SIZE)).astype(np.intp) & (NOISE_SIZE - 1)
    noise: Field = create_noise().take(rows * NOISE_SIZE + columns)
    return noise


@cache
def create_speckle() -> Field:
    return np.random.default_rng(2).standard_normal(SPECKLE_COUNT, np.float32)


def sample_speckle(generator: np.random.Generator, count: int) -> Field:
    """Return `count` independent normal values: the measurement noise of single gates."""
    start = generator.integers(SPECKLE_COUNT - count)
    return create_speckle()[start : start + count]
