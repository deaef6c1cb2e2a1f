"""Answers with the samples on their own dates. Another date fails, because nothing is known about it."""

import json
import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import partial
from pathlib import Path

import httpx

from couplet.clock import Clock
from couplet.text.bulletins import HEADER_PATTERN, resolve_stamp
from couplet.text.client import MAX_BULLETIN_COUNT, TextSettings
from couplet.text.store import DAY
from dev.fake_upstream import FakeUpstream

DATE_LINE_PATTERN = re.compile(r"[AP]M \w+ \w{3} (\w{3} +\d+ \d{4})", re.IGNORECASE)
BULLETIN_PATTERNS = ("discussions/*.txt", "archive/*.txt", "storm-reports/*.txt")
SPC_FILES = {
    "day1otlk_cat": "day1-cat-high-risk",
    "day1otlk_torn": "day1-torn-*",
    "day1otlk_hail": "day1-hail-*",
    "day2otlk_cat": "day2-cat-*",
    "day2otlk_wind": "day2-wind-*",
}
RAINFALL_FILES = {0: "ero-day1-2026-10-14", 2: "ero-day3-empty"}
RAINFALL_DATE = date(2026, 10, 14)
ARCHIVED_ISSUANCE = {"day": "1", "valid": "2024-05-06", "cycle": "20", "outlook_type": "C"}
NOT_RECORDED_STATUS = 503


@dataclass(frozen=True)
class RecordedBulletin:
    office_id: str
    pil: str
    issued: datetime
    text: str


def read_bulletin(path: Path) -> RecordedBulletin:
    text = path.read_bytes().decode().replace("\r", "")
    header, date_line = HEADER_PATTERN.search(text), DATE_LINE_PATTERN.search(text)
    assert header and date_line, f"{path.name} has no header or date line"
    local_day = datetime.strptime(date_line[1], "%b %d %Y").replace(tzinfo=UTC).date()
    issued = resolve_stamp(header["stamp"], local_day)
    assert issued, f"{path.name} has an invalid header time"
    return RecordedBulletin(header["office"], header["pil"], issued, text)


def encode_bulletins(texts: list[str]) -> str:
    return "".join(f"\x01\n{text}\n\x03\n" for text in texts) or "ERROR: Could not Find: the PIL"


def serve_bulletins(directory: Path, clock: Clock, request: httpx.Request) -> httpx.Response:
    params = request.url.params
    day = datetime.fromisoformat(params["sdate"]).date()
    paths = [path for pattern in BULLETIN_PATTERNS for path in sorted(directory.glob(pattern))]
    recorded = [
        bulletin
        for bulletin in map(read_bulletin, paths)
        if bulletin.pil.startswith(tuple(params["pil"].split(",")))
        and params.get("center") in (None, bulletin.office_id)
        and abs(bulletin.issued.date() - day) <= DAY
    ]
    if not recorded:
        return httpx.Response(NOT_RECORDED_STATUS)
    texts = [item.text for item in recorded if item.issued.date() == day and item.issued <= clock()]
    return httpx.Response(200, text=encode_bulletins(texts))


def serve_storm_reports(directory: Path, request: httpx.Request) -> httpx.Response:
    start, end = (datetime.fromisoformat(request.url.params[name]) for name in ("sts", "ets"))
    features = json.loads((directory / "storm-reports/iem-lsr-2026-09-09.geojson").read_text())["features"]
    times = [datetime.fromisoformat(feature["properties"]["valid"]) for feature in features]
    if not min(times) - DAY <= start <= max(times) + DAY:
        return httpx.Response(NOT_RECORDED_STATUS)
    selected = [feature for feature, time in zip(features, times, strict=True) if start <= time <= end]
    return httpx.Response(200, json={"type": "FeatureCollection", "features": selected})


def serve_spc_outlook(directory: Path, clock: Clock, request: httpx.Request) -> httpx.Response:
    pattern = SPC_FILES.get(Path(request.url.path).name.removesuffix(".lyr.geojson"))
    paths = directory.glob(f"outlooks/{pattern}.geojson") if pattern else []
    documents = [json.loads(path.read_text()) for path in paths]
    by_issue_time = {document["features"][0]["properties"]["ISSUE"]: document for document in documents}
    stamps = [stamp for stamp in by_issue_time if stamp <= f"{clock():%Y%m%d%H%M}"]
    return httpx.Response(200, json=by_issue_time[max(stamps)]) if stamps else httpx.Response(404)


def serve_rainfall_outlook(directory: Path, clock: Clock, request: httpx.Request) -> httpx.Response:
    name = RAINFALL_FILES.get(int(Path(request.url.path).parent.name))
    if name is None or clock().date() != RAINFALL_DATE:
        return httpx.Response(NOT_RECORDED_STATUS)
    return httpx.Response(200, content=(directory / f"excessive-rainfall/{name}.geojson").read_bytes())


def serve_archived_outlook(directory: Path, request: httpx.Request) -> httpx.Response:
    if dict(request.url.params) != ARCHIVED_ISSUANCE:
        return httpx.Response(200, json={"type": "FeatureCollection", "features": []})
    return httpx.Response(200, content=(directory / "outlooks/iem-outlook-2024-05-06.geojson").read_bytes())


def add_text_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    directory, settings = samples_directory / "text", TextSettings()
    # The alert feed reads watch texts from the same URL, with other parameters.
    bulletin_prefix = f"{settings.bulletin_url}?limit={MAX_BULLETIN_COUNT}&"
    upstream.add_handler(bulletin_prefix, partial(serve_bulletins, directory, clock))
    upstream.add_handler(settings.storm_report_url, partial(serve_storm_reports, directory))
    upstream.add_handler(settings.spc_url, partial(serve_spc_outlook, directory, clock))
    upstream.add_handler(settings.rainfall_url, partial(serve_rainfall_outlook, directory, clock))
    upstream.add_handler(settings.outlook_archive_url, partial(serve_archived_outlook, directory))
