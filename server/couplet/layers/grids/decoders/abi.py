"""GOES ABI imagery on the fixed grid: Level 2 CMI, or Level 1b radiance."""

import math
from typing import Any

import netCDF4
import numpy as np
from numpy.typing import NDArray
from pyproj.exceptions import ProjError

from couplet.errors import DecodeError, SizeLimitError
from couplet.layers.grids.grid import MAX_CELL_COUNT, FloatArray, Geometry, Grid, get_projection

# A larger image is thinned: visible bands go from 0.5 to 1 km, and on the full disk from 1 to 2 km.
MAX_KEPT_CELL_COUNT = 32_000_000
FIRST_INFRARED_BAND = 7
BAND_ROW_COUNT = 512


def read_axis(variable: Any, height_m: float, stride: int) -> tuple[float, float, int]:
    """Return the first coordinate, the step and the count. The projection's unit is angle times height."""
    angles = variable[::stride] * float(variable.scale_factor) + float(variable.add_offset)
    if len(angles) < 2 or angles[0] == angles[1]:
        raise DecodeError(f"the ABI axis {variable.name} has no extent")
    return float(angles[0]) * height_m, float(angles[1] - angles[0]) * height_m, len(angles)


def read_geometry(file: netCDF4.Dataset, stride: int) -> Geometry:
    imager = file["goes_imager_projection"]
    height_m = float(imager.perspective_point_height)
    projection = (
        f"+proj=geos +sweep=x +h={height_m} +lon_0={float(imager.longitude_of_projection_origin)} "
        f"+a={float(imager.semi_major_axis)} +b={float(imager.semi_minor_axis)}"
    )
    get_projection(projection)
    first_x, step_x, column_count = read_axis(file["x"], height_m, stride)
    first_y, step_y, row_count = read_axis(file["y"], height_m, stride)
    return Geometry(projection, first_x, first_y, step_x, step_y, column_count, row_count)


def convert_radiance(radiances: FloatArray, file: netCDF4.Dataset, is_infrared: bool) -> FloatArray:
    """Return brightness temperature or reflectance, by the formulas of the GOES-R Product User Guide."""
    if not is_infrared:
        return radiances * float(file["kappa0"][...])
    fk1, fk2, bc1, bc2 = (float(file[f"planck_{name}"][...]) for name in ("fk1", "fk2", "bc1", "bc2"))
    return (fk2 / np.log(fk1 / np.where(radiances > 0, radiances, np.nan) + 1) - bc1) / bc2


def read_cells(variable: Any, stride: int) -> NDArray[np.uint16]:
    band_row_count = BAND_ROW_COUNT * stride
    tops = range(0, variable.shape[0], band_row_count)
    bands = [variable[top : top + band_row_count][::stride, ::stride].astype(np.uint16) for top in tops]
    return np.concatenate(bands)


def read_grid(file: netCDF4.Dataset) -> Grid:
    file.set_auto_maskandscale(False)
    variable = file["CMI" if "CMI" in file.variables else "Rad"]
    if (cell_count := math.prod(variable.shape)) > MAX_CELL_COUNT:
        raise SizeLimitError(f"the image of {variable.shape} exceeds {MAX_CELL_COUNT} cells")
    if variable.shape != (*file["y"].shape, *file["x"].shape) or variable.dtype.itemsize != 2:
        raise DecodeError(f"{variable.name} is not a 16-bit image on the axes y and x")
    stride = math.ceil(math.sqrt(cell_count / MAX_KEPT_CELL_COUNT))
    is_infrared = int(file["band_id"][0]) >= FIRST_INFRARED_BAND
    lookup: FloatArray = np.arange(1 << 16) * float(variable.scale_factor) + float(variable.add_offset)
    lookup[int(variable.getncattr("_FillValue"))] = np.nan
    if variable.name == "Rad":
        lookup = convert_radiance(lookup, file, is_infrared)
    return Grid(
        read_geometry(file, stride), read_cells(variable, stride), lookup, "K" if is_infrared else "1"
    )


def decode_abi(content: bytes) -> Grid:
    try:
        with netCDF4.Dataset("abi", memory=content) as file:
            return read_grid(file)
    except (OSError, RuntimeError, LookupError, AttributeError, ValueError, ProjError) as error:
        raise DecodeError(f"the file is not readable GOES ABI imagery: {error}") from error
