"""When the NWS last received Level II data from each US radar."""

from datetime import datetime

import httpx
from pydantic import ValidationError

from couplet.errors import DecodeError
from couplet.radar.settings import get_radar_settings
from couplet.schemas import ApiModel, UtcTime
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_BYTE_COUNT = 8 * MEBIBYTE


class Latency(ApiModel):
    level_two_last_received_time: UtcTime | None = None


class Station(ApiModel):
    id: str
    latency: Latency | None = None


class StationFeature(ApiModel):
    properties: Station


class StationCollection(ApiModel):
    features: list[StationFeature]


def fetch_last_data_times(http: httpx.Client) -> dict[str, datetime]:
    url = get_radar_settings().stations_url
    try:
        features = StationCollection.model_validate_json(fetch_bytes(http, url, MAX_BYTE_COUNT)).features
    except ValidationError as error:
        raise DecodeError(f"{url} did not answer with a collection of radar stations") from error
    return {
        station.id: station.latency.level_two_last_received_time
        for station in (feature.properties for feature in features)
        if station.latency and station.latency.level_two_last_received_time
    }
