"""Finds a field's byte range in the index that accompanies a GRIB2 file."""

import re
from dataclasses import dataclass

from pydantic import BaseModel, Field, NonNegativeInt, PositiveInt, ValidationError

from couplet.errors import DecodeError, NotFoundError
from couplet.layers.grids.schemas import GridProductId

# Patterns for the start of `variable:level:step`.
NOAA_FIELDS: dict[GridProductId, tuple[str, ...]] = {
    "simulated-reflectivity": ("REFC:entire atmosphere",),
    "temperature": ("TMP:2 m above ground:",),
    "dewpoint": ("DPT:2 m above ground:",),
    "wind": ("UGRD:10 m above ground:", "VGRD:10 m above ground:"),
    "gust": ("GUST:10 m above ground:",),
    # HRRR and RAP have MSLMA, RRFS has MSLET, and GFS lists PRMSL first.
    "pressure": ("(PRMSL|MSLMA|MSLET):mean sea level:",),
    # The index counts in days when the forecast hour is a multiple of 24.
    "precipitation-total": (r"APCP:surface:0-\d+ (hour|day) acc",),
    "cape": ("CAPE:surface:",),
    "cin": ("CIN:surface:",),
    "helicity-1km": ("HLCY:1000-0 m above ground:",),
    "helicity-3km": ("HLCY:3000-0 m above ground:",),
    "shear-6km": ("VUCSH:0-6000 m above ground:", "VVCSH:0-6000 m above ground:"),
    "updraft-helicity": ("MXUPHL:5000-2000 m above ground:",),
}
ECMWF_FIELDS: dict[GridProductId, tuple[str, ...]] = {
    "temperature": ("2t",),
    "dewpoint": ("2d",),
    "wind": ("10u", "10v"),
    "pressure": ("msl",),
    "precipitation-total": ("tp",),
    "mucape": ("mucape",),
}
NOAA_LINE = re.compile(r"\d+(?:\.(?P<field>[1-9]\d?))?:(?P<offset>\d{1,12}):d=\d+:(?P<description>.+)")


@dataclass(frozen=True)
class FieldLocation:
    start: int
    # Exclusive. None for the last message of a file.
    end: int | None
    # The position of the field in a message that holds several.
    field_index: int = 0


class EcmwfIndexEntry(BaseModel):
    param: str
    offset: NonNegativeInt = Field(alias="_offset")
    length: PositiveInt = Field(alias="_length")


def find_noaa_fields(index: bytes, product_id: GridProductId) -> list[FieldLocation]:
    lines = index.decode(errors="replace").splitlines()
    entries = [entry for line in lines if (entry := NOAA_LINE.fullmatch(line))]
    if not entries or len(entries) < len(lines):
        raise DecodeError("the GRIB index is empty or has a line that is not number:offset:cycle:field")
    offsets = [int(entry["offset"]) for entry in entries]
    locations = []
    for pattern in NOAA_FIELDS[product_id]:
        entry = next((entry for entry in entries if re.match(pattern, entry["description"])), None)
        if entry is None:
            raise NotFoundError(f"the GRIB index has no field for {product_id}")
        start = int(entry["offset"])
        end = min((offset for offset in offsets if offset > start), default=None)
        locations.append(FieldLocation(start, end, int(entry["field"] or 1) - 1))
    return locations


def find_ecmwf_fields(index: bytes, product_id: GridProductId) -> list[FieldLocation]:
    try:
        entries = [EcmwfIndexEntry.model_validate_json(line) for line in index.splitlines()]
    except ValidationError as error:
        raise DecodeError("the ECMWF index has a line without param, _offset and _length") from error
    locations = {entry.param: FieldLocation(entry.offset, entry.offset + entry.length) for entry in entries}
    if not locations.keys() >= set(ECMWF_FIELDS[product_id]):
        raise NotFoundError(f"the ECMWF index has no field for {product_id}")
    return [locations[parameter] for parameter in ECMWF_FIELDS[product_id]]
