from collections.abc import Callable
from typing import Any

from pyproj.exceptions import ProjError

from couplet.errors import DecodeError, SizeLimitError
from couplet.layers.grids.grid import MAX_CELL_COUNT, Geometry, get_projection

KeyReader = Callable[[str], Any]

# Rows of cells from west to east, starting in the north or in the south.
NORTH_FIRST_SCANNING_MODE, SOUTH_FIRST_SCANNING_MODE = 0, 64


def read_lat_lon_geometry(get: KeyReader, column_count: int, row_count: int) -> Geometry:
    # The corner points are more precise than the increments, whose rounding error accumulates.
    first_lon, first_lat = get("longitudeOfFirstGridPointInDegrees"), get("latitudeOfFirstGridPointInDegrees")
    step_lon = ((get("longitudeOfLastGridPointInDegrees") - first_lon) % 360 or 360) / (column_count - 1)
    step_lat = (get("latitudeOfLastGridPointInDegrees") - first_lat) / (row_count - 1)
    return Geometry("", first_lon, first_lat, step_lon, step_lat, column_count, row_count)


def read_lambert_geometry(get: KeyReader, column_count: int, row_count: int) -> Geometry:
    if get("earthIsOblate") or get("Latin1InDegrees") <= 0:
        raise DecodeError("only northern Lambert grids on a sphere are supported")
    # The origin is the pole, which the rotation of winds to true north relies on.
    projection = (
        f"+proj=lcc +lat_0=90 +lat_1={get('Latin1InDegrees')} +lat_2={get('Latin2InDegrees')} "
        f"+lon_0={get('LoVInDegrees')} +R={get('radius')}"
    )
    try:
        first_x, first_y = get_projection(projection)(
            get("longitudeOfFirstGridPointInDegrees"), get("latitudeOfFirstGridPointInDegrees"), errcheck=True
        )
    except ProjError as error:
        raise DecodeError(f"the Lambert projection is invalid: {error}") from error
    step_y = get("DyInMetres") * (1 if get("scanningMode") == SOUTH_FIRST_SCANNING_MODE else -1)
    return Geometry(projection, first_x, first_y, get("DxInMetres"), step_y, column_count, row_count)


GEOMETRY_READERS = {"regular_ll": read_lat_lon_geometry, "lambert": read_lambert_geometry}


def read_geometry(get: KeyReader) -> Geometry:
    if (grid_type := get("gridType")) not in GEOMETRY_READERS:
        raise DecodeError(f"the GRIB2 grid type {grid_type} is not supported")
    if (scanning_mode := get("scanningMode")) not in (NORTH_FIRST_SCANNING_MODE, SOUTH_FIRST_SCANNING_MODE):
        raise DecodeError(f"the GRIB2 scanning mode {scanning_mode} is not supported")
    column_count, row_count, point_count = get("Ni"), get("Nj"), get("numberOfDataPoints")
    if column_count * row_count > MAX_CELL_COUNT:
        raise SizeLimitError(f"the grid of {column_count} x {row_count} exceeds {MAX_CELL_COUNT} cells")
    is_consistent = get("numberOfValues") <= point_count == column_count * row_count
    if min(column_count, row_count) < 2 or not is_consistent:
        raise DecodeError(f"the grid of {column_count} x {row_count} does not match its {point_count} points")
    geometry = GEOMETRY_READERS[grid_type](get, column_count, row_count)
    if not (geometry.step_x and geometry.step_y):
        raise DecodeError("the grid spacing is 0")
    return geometry
