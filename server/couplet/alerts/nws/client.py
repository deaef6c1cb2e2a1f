import re
from dataclasses import dataclass

import httpx
import shapely
from pydantic_settings import BaseSettings

from couplet.alerts.decoding import MAX_FEED_BYTE_COUNT
from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.nws.decoder import decode_feed, decode_zone
from couplet.clock import Clock
from couplet.errors import NotFoundError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

GEOJSON_HEADERS = {"Accept": "application/geo+json"}
MAX_ZONE_BYTE_COUNT = 32 * MEBIBYTE
# A correction or a cancellation notice can be newer than the watch text.
WATCH_PRODUCT_COUNT = 3


class NwsSettings(BaseSettings):
    nws_api_url: str = "https://api.weather.gov"
    watch_text_url: str = "https://mesonet.agron.iastate.edu/cgi-bin/afos/retrieve.py"


@dataclass(frozen=True)
class NwsClient:
    http: httpx.Client
    get_time: Clock
    settings: NwsSettings
    id: str = "nws"
    country: str = "US"
    credit: str = "Source: NOAA National Weather Service"

    def fetch_snapshot(self) -> FeedSnapshot:
        url = f"{self.settings.nws_api_url}/alerts/active"
        content = fetch_bytes(self.http, url, MAX_FEED_BYTE_COUNT, {"status": "actual"}, GEOJSON_HEADERS)
        return decode_feed(content, self.get_time())

    def fetch_zone(self, zone_id: str) -> shapely.MultiPolygon:
        url = f"{self.settings.nws_api_url}/zones/{zone_id}"
        return decode_zone(fetch_bytes(self.http, url, MAX_ZONE_BYTE_COUNT, headers=GEOJSON_HEADERS))

    def fetch_watch_text(self, watch_number: int) -> str:
        # The ten SEL products rotate by the last digit of the watch number.
        params = {"pil": f"SEL{watch_number % 10}", "limit": str(WATCH_PRODUCT_COUNT), "fmt": "text"}
        content = fetch_bytes(self.http, self.settings.watch_text_url, MEBIBYTE, params)
        title_pattern = rf"^(Tornado|Severe Thunderstorm) Watch Number {watch_number}\b[^\x03]*"
        text = content.decode(errors="replace").replace("\r", "")
        if match := re.search(title_pattern, text, re.IGNORECASE | re.MULTILINE):
            return match[0].strip()
        raise NotFoundError(f"the text of watch {watch_number} is not published yet")
