"""Replays the Canadian and Australian samples. Most are converted, being in another format than the feed."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx

from couplet.alerts.australia.client import BomSettings
from couplet.alerts.canada.client import EcccSettings
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.decoding import parse_xml
from couplet.clock import Clock
from dev.alerts.world_formats import WorldAlert, encode_bom_files, encode_geomet_feed
from dev.fake_upstream import FakeUpstream

GEOMET_RECORDING_NAME = "geomet-current-alerts-2026-11-16.json"
GEOMET_RECORDING_TIME = datetime(2026, 11, 16, 21, 31, tzinfo=UTC)
GEOMET_REPLAY_DURATION = timedelta(hours=16)


def read_canadian_areas(directory: Path, time: datetime) -> list[WorldAlert]:
    """Return the areas of the newest CAP sample that was sent by `time`."""
    messages = (decode_cap_document(path.read_bytes()) for path in directory.glob("cap-*.xml"))
    sent = [message for message in messages if message and message.issued <= time]
    newest = max(sent, key=lambda message: message.issued, default=None)
    if newest is None:
        return []
    color = (newest.hazards.risk_color or "").lower()
    times = (newest.issued, newest.expires)
    return [
        WorldAlert(newest.event_id, newest.event, newest.area_names, *times, newest.text, shell[:-1], color)
        for shell, *_ in newest.polygon
    ]


def read_bom_product(path: Path) -> WorldAlert:
    root = parse_xml(path.read_bytes())
    area_names = (area.attrib["description"] for area in root.iterfind(".//area-list/area"))
    paragraphs = root.iterfind(".//hazard/text[@type='warning']/p")
    return WorldAlert(
        id=root.findtext(".//identifier", ""),
        name="Severe Thunderstorm Warning",
        area_name="; ".join(area_names),
        issued=datetime.fromisoformat(root.findtext(".//issue-time-utc", "")),
        expires=datetime.fromisoformat(root.findtext(".//expiry-time", "")),
        text="\n\n".join(paragraph.text for paragraph in paragraphs if paragraph.text),
        has_ended=root.findtext(".//phase") == "CAN",
    )


def add_world_samples(upstream: FakeUpstream, directory: Path, clock: Clock) -> None:
    bom_directory_url = BomSettings().bom_alerts_url.rpartition("/")[0]

    def handle_geomet_request(_: httpx.Request) -> httpx.Response:
        if GEOMET_RECORDING_TIME <= clock() < GEOMET_RECORDING_TIME + GEOMET_REPLAY_DURATION:
            return httpx.Response(200, content=(directory / "canada" / GEOMET_RECORDING_NAME).read_bytes())
        areas = read_canadian_areas(directory / "canada", clock())
        return httpx.Response(200, content=encode_geomet_feed(areas))

    def handle_bom_request(request: httpx.Request) -> httpx.Response:
        products = map(read_bom_product, (directory / "australia").glob("*.xml"))
        files = encode_bom_files(bom_directory_url, (item for item in products if item.issued <= clock()))
        content = files.get(str(request.url))
        return httpx.Response(200, content=content) if content else httpx.Response(404)

    upstream.add_handler(EcccSettings().eccc_alerts_url, handle_geomet_request)
    upstream.add_handler(bom_directory_url, handle_bom_request)
