import json
from pathlib import Path
from typing import Annotated

import typer

from couplet.errors import InvalidParameterError, SizeLimitError
from couplet.layers.grids.decoders.files import MAX_FILE_BYTE_COUNT, decode_first_grid

commands = typer.Typer()


def parse_probe(text: str) -> tuple[float, float]:
    """Return (lon, lat)."""
    try:
        lat, lon = map(float, text.split(","))
    except ValueError:
        raise InvalidParameterError("--probe", f"expected LAT,LON but got {text}") from None
    if not (-90 <= lat <= 90 and -180 <= lon <= 360):
        raise InvalidParameterError("--probe", f"{text} is not a latitude and a longitude")
    return lon, lat


@commands.command("decode-grid")
def decode_grid(
    path: Path,
    probe: Annotated[list[str] | None, typer.Option(metavar="LAT,LON", help="May be repeated.")] = None,
) -> None:
    """Print the size and the nearest cell values of a GOES ABI file or the first field of a GRIB2 file."""
    points = [parse_probe(text) for text in probe or []]
    if path.stat().st_size > MAX_FILE_BYTE_COUNT:
        raise SizeLimitError(f"{path} is larger than {MAX_FILE_BYTE_COUNT} bytes")
    grid = decode_first_grid(path.read_bytes())
    summary = {
        "columnCount": grid.geometry.column_count,
        "rowCount": grid.geometry.row_count,
        "unit": grid.unit or None,
        "probes": [grid.get_nearest_value(lon, lat) for lon, lat in points],
    }
    print(json.dumps(summary))
