from pathlib import Path

import typer

from couplet.errors import SizeLimitError
from couplet.soundings.iem import MAX_RESPONSE_BYTE_COUNT, PROVIDER_NAME, decode_launch

commands = typer.Typer()


@commands.command()
def decode_sounding(path: Path) -> None:
    """Print the body of GET /sounding for a response of IEM's raob.py."""
    if path.stat().st_size > MAX_RESPONSE_BYTE_COUNT:
        raise SizeLimitError(f"{path} is larger than {MAX_RESPONSE_BYTE_COUNT} bytes")
    launch = decode_launch(path.read_bytes())
    # Imported on first use, because MetPy takes seconds to load.
    from couplet.soundings.analysis.sounding import create_sounding

    print(create_sounding(launch, PROVIDER_NAME).model_dump_json(indent=1))
