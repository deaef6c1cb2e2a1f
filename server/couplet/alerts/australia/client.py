from functools import lru_cache

import httpx
from pydantic_settings import BaseSettings

from couplet.alerts.australia.index import MAX_ITEM_COUNT, decode_index
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.messages import AlertMessage, FeedSnapshot
from couplet.clock import Clock
from couplet.errors import DecodeError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_DOCUMENT_BYTE_COUNT = 4 * MEBIBYTE


class BomSettings(BaseSettings):
    bom_alerts_url: str = "https://severeweather.wmo.int/v2/cap-alerts/au-bom-en/rss.xml"
    # Redistribution needs the permission of the Bureau of Meteorology.
    bom_alerts_enabled: bool = False


def get_origin(url: str) -> tuple[str, bytes]:
    try:
        parsed = httpx.URL(url)
    except httpx.InvalidURL as error:
        raise DecodeError(f"the feed has an invalid link: {error}") from error
    return parsed.scheme, parsed.netloc


class BomClient:
    id = "bom"
    country = "AU"
    credit = "Source: Bureau of Meteorology, © Commonwealth of Australia"

    def __init__(self, http: httpx.Client, get_time: Clock, settings: BomSettings) -> None:
        self.http = http
        self.get_time = get_time
        self.url = settings.bom_alerts_url
        # Each issue has its own URL, so a document never changes.
        self.load_message = lru_cache(MAX_ITEM_COUNT)(self.fetch_message)

    def fetch_message(self, link: str) -> AlertMessage | None:
        if get_origin(link) != get_origin(self.url):
            raise DecodeError("the feed links to a host other than that of BOM_ALERTS_URL")
        return decode_cap_document(
            fetch_bytes(self.http, link, MAX_DOCUMENT_BYTE_COUNT, follow_redirects=False)
        )

    def fetch_snapshot(self) -> FeedSnapshot:
        content = fetch_bytes(self.http, self.url, MAX_DOCUMENT_BYTE_COUNT)
        return decode_index(content, self.get_time(), self.load_message)
