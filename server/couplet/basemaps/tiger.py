"""Primary and secondary roads from the Census Bureau's TIGER/Line shapefiles, one file for each state."""

import io
import re
import struct
import zipfile
import zlib
from dataclasses import dataclass
from itertools import chain
from typing import Any

import httpx
import numpy as np
import shapefile
import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from couplet.basemaps.models import Road, RoadLayer, ShieldKind
from couplet.basemaps.settings import BasemapSettings
from couplet.errors import DecodeError, SizeLimitError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_ARCHIVE_BYTE_COUNT = 128 * MEBIBYTE
MAX_EXTRACTED_BYTE_COUNT = 512 * MEBIBYTE
PRIMARY_ROAD_CLASS = "S1100"
SHIELD_KINDS: dict[str, ShieldKind] = {"I": "interstate", "U": "federal", "S": "route"}
SECONDARY_ROAD_LAYERS: dict[str, RoadLayer] = {"I": "primary", "U": "primary", "S": "secondary"}
# Matches "I- 35" and "US Hwy 77 N". "Old US Hwy 66" and "US Hwy 77 Bus" are not the route itself.
ROUTE_NAME_PATTERN = re.compile(r"(?!Old |Bus |Alt )\D*(\d{1,3}[A-Z]?)( [NSEW])?")


def convert_shape(geometry: shapefile.Shape) -> BaseGeometry:
    """Nearly every road is one line. `shape` would convert each of its vertices in Python."""
    if geometry.shapeType == shapefile.POLYLINE and len(geometry.parts) == 1:
        return shapely.LineString(np.fromiter(chain.from_iterable(geometry.points), float).reshape(-1, 2))
    return shape(geometry)


def read_shapefile(archive: bytes, field_names: list[str]) -> list[tuple[BaseGeometry, list[Any]]]:
    """Return each shape of a zipped shapefile with the values of `field_names`."""
    try:
        with zipfile.ZipFile(io.BytesIO(archive)) as files:
            if sum(member.file_size for member in files.infolist()) > MAX_EXTRACTED_BYTE_COUNT:
                raise SizeLimitError(f"the shapefile extracts to more than {MAX_EXTRACTED_BYTE_COUNT} bytes")
            names = {name.rpartition(".")[2]: name for name in files.namelist()}
            shapes, table = (io.BytesIO(files.read(names[extension])) for extension in ("shp", "dbf"))
        with shapefile.Reader(shp=shapes, dbf=table, encodingErrors="replace") as reader:
            return [
                (convert_shape(geometry), [record[name] for name in field_names])
                for geometry, record in zip(reader.iterShapes(), reader.iterRecords(), strict=True)
                if geometry and record and geometry.points
            ]
    except (
        zipfile.BadZipFile,
        zlib.error,
        struct.error,
        shapefile.ShapefileException,
        LookupError,
        ValueError,
    ) as error:
        raise DecodeError(f"the archive is not a shapefile with {field_names}: {error!r}") from error


def classify_road(geometry: BaseGeometry, road_class: str, route_type: str, name: str) -> Road:
    is_primary = road_class == PRIMARY_ROAD_CLASS
    layer: RoadLayer = "motorway" if is_primary else SECONDARY_ROAD_LAYERS.get(route_type, "local")
    kind, match = SHIELD_KINDS.get(route_type), ROUTE_NAME_PATTERN.fullmatch(name)
    return Road(geometry, layer, (kind, match[1]) if kind and match else None)


@dataclass
class TigerRoads:
    http: httpx.Client
    settings: BasemapSettings
    cache_name: str = "tiger"
    credit: str = "US Census Bureau"

    def fetch_regions(self) -> dict[str, BaseGeometry]:
        archive = fetch_bytes(self.http, self.settings.tiger_states_url, MAX_ARCHIVE_BYTE_COUNT)
        return {state_fips: outline for outline, (state_fips,) in read_shapefile(archive, ["STATEFP"])}

    def fetch_roads(self, region_id: str) -> list[Road]:
        url = self.settings.tiger_roads_url.format(state_fips=region_id)
        records = read_shapefile(
            fetch_bytes(self.http, url, MAX_ARCHIVE_BYTE_COUNT), ["MTFCC", "RTTYP", "FULLNAME"]
        )
        return [classify_road(geometry, *values) for geometry, values in records]
