from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.nws.decoder import MAX_FEED_BYTE_COUNT, decode_feed
from couplet.alerts.schemas import Alert
from couplet.errors import InvalidParameterError
from couplet.schemas import UtcTime

commands = typer.Typer()


@commands.command("decode-alerts")
def decode_alerts(path: Path, now: Annotated[str, typer.Option(help="ISO 8601 time with a zone.")]) -> None:
    """Print the alerts of a saved api.weather.gov response. Zones and watch texts are not downloaded."""
    try:
        time = TypeAdapter(UtcTime).validate_python(now)
    except ValidationError as error:
        raise InvalidParameterError("--now", error.errors()[0]["msg"]) from error
    with path.open("rb") as file:
        snapshot = decode_feed(file.read(MAX_FEED_BYTE_COUNT + 1), time)
    alerts = assemble_alerts(snapshot.messages, time, Supplements(), published={})
    typer.echo(TypeAdapter(list[Alert]).dump_json(alerts))
