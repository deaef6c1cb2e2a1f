"""The stored form of a frame: its codes at halving resolutions, in one chunked HDF5 file."""

import io
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

import h5py
import numpy as np
from numpy.typing import NDArray

from couplet.layers.grids.grid import Geometry
from couplet.layers.grids.schemas import Component
from couplet.layers.grids.value_tables import NO_COVERAGE_CODE, NOTHING_DETECTED_CODE

CHUNK_SIZE = 256
COARSEST_LEVEL_SIZE = 400


@dataclass(frozen=True)
class Pyramid:
    geometry: Geometry
    keeps_maxima: bool
    # Sliceable like arrays. A cell of level n combines 2**n by 2**n cells of level 0.
    levels: list[Any]


def halve_resolution(codes: NDArray[Any], keeps_maxima: bool) -> NDArray[Any]:
    if codes.shape[0] % 2 or codes.shape[1] % 2:
        codes = np.pad(codes, ((0, codes.shape[0] % 2), (0, codes.shape[1] % 2)), mode="edge")
    if keeps_maxima:
        rows = np.maximum(codes[::2], codes[1::2])
        maxima: NDArray[Any] = np.maximum(rows[:, ::2], rows[:, 1::2])
        return maxima
    corners = np.array([codes[row::2, column::2] for row in (0, 1) for column in (0, 1)], np.float32)
    means = np.where(corners.min(axis=0) == NO_COVERAGE_CODE, NO_COVERAGE_CODE, corners.mean(axis=0))
    return (np.rint(means) if codes.dtype == np.uint8 else means).astype(codes.dtype)


def write_level(group: h5py.Group, codes: NDArray[Any]) -> None:
    level = group.create_dataset(
        str(len(group)),
        codes.shape,
        codes.dtype,
        chunks=tuple(min(CHUNK_SIZE, size) for size in codes.shape),
        compression="lzf",
        shuffle=codes.itemsize > 1,
        fillvalue=NOTHING_DETECTED_CODE,
    )
    # Most chunks of a hail or shear grid hold only the fill value and need no compression.
    for chunk in level.iter_chunks():
        if (codes[chunk] != NOTHING_DETECTED_CODE).any():
            level[chunk] = codes[chunk]


def serialize_pyramids(
    geometry: Geometry, components: Mapping[Component, NDArray[Any]], keeps_maxima: bool
) -> bytes:
    buffer = io.BytesIO()
    with h5py.File(buffer, "w") as file:
        file.attrs.update(asdict(geometry))
        for component, codes in components.items():
            group = file.create_group(component)
            group.attrs["keeps_maxima"] = keeps_maxima
            write_level(group, codes)
            while max(codes.shape) > COARSEST_LEVEL_SIZE:
                codes = halve_resolution(codes, keeps_maxima)
                write_level(group, codes)
    return buffer.getvalue()


@contextmanager
def open_pyramid(path: Path, component: Component) -> Iterator[Pyramid]:
    with h5py.File(path, "r", locking=False) as file:
        group = file[component]
        levels = [group[str(index)] for index in range(len(group))]
        yield Pyramid(Geometry(**file.attrs), bool(group.attrs["keeps_maxima"]), levels)
