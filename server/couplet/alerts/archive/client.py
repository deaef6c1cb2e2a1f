import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TypeVar

import httpx
import shapely
from pydantic_settings import BaseSettings

from couplet.alerts.archive.decoder import (
    ArchivedMessage,
    HazardTable,
    decode_hazards,
    decode_warnings,
    decode_watches,
)
from couplet.alerts.decoding import MAX_FEED_BYTE_COUNT
from couplet.alerts.geometry import convert_to_area
from couplet.alerts.schemas import AlertRevision
from couplet.errors import NotFoundError, UpstreamUnavailableError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

WARNINGS_PATH = "/api/1/vtec/sbw_interval.geojson"
WATCHES_PATH = "/api/1/spc_watch_outline.geojson"
TAGS_PATH = "/geojson/sbw.geojson"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"
# IEM selects polygons by their start, and one polygon of a flash flood warning can last for hours.
MAX_POLYGON_DURATION = timedelta(hours=12)
# IEM lists the watches of one instant only. A watch lasts longer than this.
WATCH_SAMPLE_INTERVAL = timedelta(hours=1)
PARALLEL_REQUEST_COUNT = 6
MAX_TAG_REQUEST_COUNT = 30
TAG_TIMEOUT_S = 4


class IemArchiveSettings(BaseSettings):
    alert_archive_url: str = "https://mesonet.agron.iastate.edu"


def is_selected(
    message: ArchivedMessage, start_time: datetime, end_time: datetime, region: shapely.Geometry | None
) -> bool:
    if message.issued > end_time or message.end <= max(start_time, message.issued):
        return False
    # An alert without an outline may lie in any region.
    if region is None or not message.polygon:
        return True
    return bool(shapely.intersects(region, convert_to_area(message.polygon)))


def select_tag_times(warnings: list[ArchivedMessage]) -> list[datetime]:
    """Return few instants, such that each polygon is in effect at one. Those of tornadoes come first."""
    times: list[datetime] = []
    for warning in sorted(warnings, key=lambda warning: (warning.phenomenon != "tornado", warning.end)):
        if not any(map(warning.is_in_effect, times)):
            times.append(warning.end - timedelta(seconds=1))
    return times


@dataclass(frozen=True)
class IemArchive:
    http: httpx.Client
    settings: IemArchiveSettings
    id: str = "iem"
    country: str = "US"
    credit: str = "Source: NOAA National Weather Service, archived by the Iowa Environmental Mesonet"
    start_time: datetime = datetime(2002, 1, 1, tzinfo=UTC)

    def fetch_revisions(
        self, start_time: datetime, end_time: datetime, region: shapely.Geometry | None
    ) -> list[AlertRevision]:
        sample_count = (end_time - start_time) // WATCH_SAMPLE_INTERVAL + 1
        watch_times = {start_time + index * WATCH_SAMPLE_INTERVAL for index in range(sample_count)}
        with ThreadPoolExecutor(PARALLEL_REQUEST_COUNT) as executor:
            pending_warnings = executor.submit(self._fetch_warnings, start_time, end_time)
            watch_lists = executor.map(self._fetch_watches, watch_times | {end_time})
            watches_by_id = {watch.event_id: watch for watches in watch_lists for watch in watches}
        messages = [
            message
            for message in [*pending_warnings.result(), *watches_by_id.values()]
            if is_selected(message, start_time, end_time, region)
        ]
        tables = self._fetch_hazards([message for message in messages if message.kind == "warning"])
        hazards = {key: hazards for table in tables.values() for key, hazards in table.items()}
        return [
            message.create_revision(
                hazards.get((message.event_id, message.issued)),
                are_tags_missing=message.kind == "warning" and not any(map(message.is_in_effect, tables)),
            )
            for message in messages
        ]

    def fetch_text(self, text_id: str) -> str:
        url = f"{self.settings.alert_archive_url}/api/1/nwstext/{text_id}"
        text = fetch_bytes(self.http, url, MEBIBYTE).decode(errors="replace")
        return text.replace("\r", "").strip("\x01\x03\n ")

    def _fetch_warnings(self, start_time: datetime, end_time: datetime) -> list[ArchivedMessage]:
        params = {
            "begints": f"{start_time - MAX_POLYGON_DURATION:{TIME_FORMAT}}",
            "endts": f"{end_time + timedelta(seconds=1):{TIME_FORMAT}}",
            "only_new": "false",
            "include_can": "false",
        }
        return self._fetch_collection(WARNINGS_PATH, params, decode_warnings)

    def _fetch_watches(self, time: datetime) -> list[ArchivedMessage]:
        params = {"valid": f"{time:{TIME_FORMAT}}"}
        return self._fetch_collection(WATCHES_PATH, params, decode_watches)

    def _fetch_hazards(self, warnings: list[ArchivedMessage]) -> dict[datetime, HazardTable]:
        """The interval service has no tags. Return those of each instant whose request succeeds in time."""

        def fetch_instant(time: datetime) -> HazardTable:
            params = {"ts": f"{time:{TIME_FORMAT}}"}
            return self._fetch_collection(TAGS_PATH, params, decode_hazards)

        executor = ThreadPoolExecutor(PARALLEL_REQUEST_COUNT)
        times = select_tag_times(warnings)
        requests = {executor.submit(fetch_instant, time): time for time in times[:MAX_TAG_REQUEST_COUNT]}
        finished, _ = wait(requests, TAG_TIMEOUT_S)
        executor.shutdown(wait=False, cancel_futures=True)
        tables = {requests[request]: request.result() for request in finished if request.exception() is None}
        if len(tables) < len(times):
            logger.warning("Loaded the warning tags of %d of %d instants", len(tables), len(times))
        return tables

    def _fetch_collection(
        self, path: str, params: dict[str, str], decode: Callable[[bytes], Result]
    ) -> Result:
        try:
            content = fetch_bytes(
                self.http, self.settings.alert_archive_url + path, MAX_FEED_BYTE_COUNT, params
            )
        # An empty result is a collection without features, so a 404 never means "no warnings".
        except NotFoundError as error:
            raise UpstreamUnavailableError(str(error)) from error
        return decode(content)
