"""The stored form of a frame: its codes at halving resolutions, in one chunked HDF5 file."""

import io
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

import h5py
import numpy as np
from isal import isal_zlib
from numpy.typing import NDArray

from couplet.layers.grids.grid import Geometry, Rows
from couplet.layers.grids.schemas import Component
from couplet.layers.grids.value_tables import NO_COVERAGE_CODE

CHUNK_SIZE = 256
COARSEST_LEVEL_SIZE = 512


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


def write_level(group: h5py.Group, codes: Rows, geometry: Geometry, keeps_maxima: bool) -> NDArray[Any]:
    """Add a level to `group`, and return the codes of the next one."""
    shape, dtype = (geometry.row_count, geometry.column_count), codes[:1].dtype
    level = group.create_dataset(
        str(len(group)), shape, dtype, maxshape=(None, None), chunks=(CHUNK_SIZE,) * 2, compression="gzip"
    )
    coarser = geometry.coarsen(2)
    coarser_codes = np.empty((coarser.row_count, coarser.column_count), dtype)
    chunk = np.zeros((CHUNK_SIZE, CHUNK_SIZE), dtype)
    for top in range(0, geometry.row_count, CHUNK_SIZE):
        band = codes[top : top + CHUNK_SIZE]
        coarser_codes[top // 2 : (top + CHUNK_SIZE) // 2] = halve_resolution(band, keeps_maxima)
        for left in range(0, geometry.column_count, CHUNK_SIZE):
            part = band[:, left : left + CHUNK_SIZE]
            chunk[: part.shape[0], : part.shape[1]] = part
            # ISA-L deflates several times faster than the filters of HDF5.
            level.id.write_direct_chunk((top, left), isal_zlib.compress(chunk.data, 1))
    return coarser_codes


def serialize_pyramids(geometry: Geometry, components: Mapping[Component, Rows], keeps_maxima: bool) -> bytes:
    longest_side = max(geometry.row_count, geometry.column_count)
    level_count = 1 + (longest_side // COARSEST_LEVEL_SIZE).bit_length()
    buffer = io.BytesIO()
    with h5py.File(buffer, "w") as file:
        file.attrs.update(asdict(geometry))
        for component, codes in components.items():
            group = file.create_group(component)
            group.attrs["keeps_maxima"] = keeps_maxima
            for index in range(level_count):
                codes = write_level(group, codes, geometry.coarsen(1 << index), keeps_maxima)
    return buffer.getvalue()


@contextmanager
def open_pyramid(path: Path, component: Component) -> Iterator[Pyramid]:
    with h5py.File(path, "r", locking=False) as file:
        group = file[component]
        levels = [group[str(index)] for index in range(len(group))]
        yield Pyramid(Geometry(**file.attrs), bool(group.attrs["keeps_maxima"]), levels)
