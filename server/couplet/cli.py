"""Checks an upstream file with the production decoders: `python -m couplet.cli --help`."""

import sys

import typer

from couplet.alerts.cli import commands as alert_commands
from couplet.errors import CoupletError
from couplet.layers.grids.cli import commands as grid_commands
from couplet.radar.cli import commands as radar_commands
from couplet.soundings.cli import commands as sounding_commands
from couplet.tracks.cli import commands as track_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for commands in (radar_commands, alert_commands, track_commands, grid_commands, sounding_commands):
    cli.add_typer(commands)


def run_cli() -> None:
    try:
        cli()
    except (CoupletError, OSError) as error:
        sys.exit(" ".join(str(error).split()))


if __name__ == "__main__":
    run_cli()
