from dataclasses import dataclass

import httpx
from pydantic_settings import BaseSettings

from couplet.alerts.canada.decoder import LAYER_NAME, decode_geomet_feed
from couplet.alerts.decoding import MAX_FEED_BYTE_COUNT
from couplet.alerts.messages import FeedSnapshot
from couplet.clock import Clock
from couplet.upstream.http import fetch_bytes

FEED_PARAMS = {
    "SERVICE": "WFS",
    "VERSION": "2.0.0",
    "REQUEST": "GetFeature",
    "TYPENAMES": LAYER_NAME,
    "outputFormat": "application/json",
}


class EcccSettings(BaseSettings):
    eccc_alerts_url: str = "https://geo.weather.gc.ca/geomet"


@dataclass(frozen=True)
class EcccClient:
    http: httpx.Client
    get_time: Clock
    settings: EcccSettings
    id: str = "eccc"
    country: str = "CA"
    # The licence prescribes this wording.
    credit: str = "Data Source: Environment and Climate Change Canada"

    def fetch_snapshot(self) -> FeedSnapshot:
        content = fetch_bytes(self.http, self.settings.eccc_alerts_url, MAX_FEED_BYTE_COUNT, FEED_PARAMS)
        return decode_geomet_feed(content, self.get_time())
