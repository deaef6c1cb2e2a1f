"""Builds zipped shapefiles with the fields of TIGER/Line."""

import io
import zipfile
from collections.abc import Sequence

import shapefile
from shapely.geometry.base import BaseGeometry


def build_shapefile(field_names: list[str], records: Sequence[tuple[BaseGeometry, list[str]]]) -> bytes:
    shapes, table, archive = io.BytesIO(), io.BytesIO(), io.BytesIO()
    with shapefile.Writer(shp=shapes, dbf=table) as writer:
        for name in field_names:
            writer.field(name, "C", 100)
        for geometry, values in records:
            writer.shape(geometry)
            writer.record(*values)
    with zipfile.ZipFile(archive, "w", zipfile.ZIP_DEFLATED) as files:
        files.writestr("tl_2025.shp", shapes.getvalue())
        files.writestr("tl_2025.dbf", table.getvalue())
        files.writestr("tl_2025.shp.iso.xml", "<metadata/>")
    return archive.getvalue()
