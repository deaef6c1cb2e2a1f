"""Entry points of the decoders. They import ecCodes and netCDF4 on first use: both load slowly."""

from itertools import islice

from couplet.errors import DecodeError
from couplet.layers.grids.decoders.grib_sections import split_fields
from couplet.layers.grids.grid import Grid
from couplet.upstream.compression import decompress_file
from couplet.upstream.http import MEBIBYTE

MAX_FILE_BYTE_COUNT = 160 * MEBIBYTE
HDF5_MAGIC = b"\x89HDF"


def decode_grib_field(content: bytes, field_index: int) -> Grid:
    from couplet.layers.grids.decoders.grib import decode_field

    field = next(islice(split_fields(content), field_index, None), None)
    if field is None:
        raise DecodeError(f"the GRIB2 data has no field number {field_index + 1}")
    return decode_field(field)


def decode_first_grid(content: bytes) -> Grid:
    """Decode a GOES ABI file or the first field of a GRIB2 file, with or without gzip or bzip2."""
    content = decompress_file(content, MAX_FILE_BYTE_COUNT)
    if content.startswith(HDF5_MAGIC):
        from couplet.layers.grids.decoders.abi import decode_abi

        return decode_abi(content)
    return decode_grib_field(content, 0)
