from pathlib import Path

import typer
from pydantic import TypeAdapter

from couplet.radar.level3.file import MAX_FILE_BYTE_COUNT
from couplet.tracks.decoder import group_by_volume, merge_products, open_attribute_product
from couplet.tracks.schemas import StormTrack

commands = typer.Typer()


@commands.command()
def decode_tracks(paths: list[Path]) -> None:
    """Print the storm tracks of NST, NCR, NHI, NTV and NMD products, merged for each volume."""
    products = []
    for path in paths:
        with path.open("rb") as file:
            products.append(open_attribute_product(file.read(MAX_FILE_BYTE_COUNT + 1)))
    tracks = [track for group in group_by_volume(products) for track in merge_products(group).tracks]
    print(TypeAdapter(list[StormTrack]).dump_json(tracks, indent=1, by_alias=True).decode())
