from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.australia.index import decode_index
from couplet.alerts.canada.decoder import LAYER_NAME, decode_geomet_feed
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.decoding import MAX_FEED_BYTE_COUNT, parse_feature_collection, parse_xml
from couplet.alerts.messages import AlertMessage
from couplet.alerts.nws.decoder import decode_feed
from couplet.alerts.schemas import Alert
from couplet.errors import InvalidParameterError, NotFoundError
from couplet.schemas import UtcTime

commands = typer.Typer()


def read_file(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(MAX_FEED_BYTE_COUNT + 1)


def read_linked_message(directory: Path, link: str) -> AlertMessage | None:
    path = directory / Path(link).name
    if not path.is_file():
        raise NotFoundError(f"the linked document {path} does not exist")
    return decode_cap_document(read_file(path))


def decode_file(path: Path, time: datetime) -> list[AlertMessage]:
    content = read_file(path)
    if content.lstrip().startswith(b"{"):
        decode = decode_geomet_feed if parse_feature_collection(content).name == LAYER_NAME else decode_feed
        return decode(content, time).messages
    if parse_xml(content).tag == "rss":
        return decode_index(content, time, lambda link: read_linked_message(path.parent, link)).messages
    message = decode_cap_document(content)
    return [message] if message else []


@commands.command("decode-alerts")
def decode_alerts(path: Path, now: Annotated[str, typer.Option(help="ISO 8601 time with a zone.")]) -> None:
    """Print the alerts of a saved NWS, GeoMet, CAP or RSS file. Nothing is downloaded."""
    try:
        time = TypeAdapter(UtcTime).validate_python(now)
    except ValidationError as error:
        raise InvalidParameterError("--now", error.errors()[0]["msg"]) from error
    alerts = assemble_alerts(decode_file(path, time), time, Supplements(), published={})
    typer.echo(TypeAdapter(list[Alert]).dump_json(alerts))
