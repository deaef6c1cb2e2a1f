"""Denmark: an OGC Features API with one feature for each volume file."""

from collections.abc import Iterator
from datetime import datetime
from functools import partial

import httpx
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from couplet.errors import DecodeError
from couplet.radar.national.downloads import Downloader
from couplet.radar.national.settings import get_national_settings
from couplet.radar.national.volume_feed import VolumeFileFeed
from couplet.radar.provider import VolumeEntry
from couplet.upstream.http import MEBIBYTE, fetch_bytes

STATION_IDS = {
    "dkbor": "06194",
    "dkrom": "60960",
    "dksam": "06133",
    "dksin": "06036",
    "dkste": "06177",
    "dkvir": "06103",
}
PAGE_SIZE = 50
MAX_PAGE_COUNT = 50
TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"


class Properties(BaseModel):
    datetime: AwareDatetime


class Feature(BaseModel):
    # The file name.
    id: str = Field(pattern=r"^\w[\w.-]*$")
    properties: Properties


class FeatureCollection(BaseModel):
    features: list[Feature]


def list_dmi_files(
    http: httpx.Client, station_id: str, start_time: datetime, end_time: datetime
) -> Iterator[VolumeEntry]:
    base_url = get_national_settings().dmi_url
    params: dict[str, str | int] = {
        "stationId": station_id,
        "datetime": f"{start_time:{TIME_FORMAT}}/{end_time:{TIME_FORMAT}}",
        "sortorder": "datetime,DESC",
        "limit": PAGE_SIZE,
    }
    url = f"{base_url}/collections/volume/items"
    for page_index in range(MAX_PAGE_COUNT):
        body = fetch_bytes(http, url, MEBIBYTE, {**params, "offset": page_index * PAGE_SIZE})
        try:
            features = FeatureCollection.model_validate_json(body).features
        except ValidationError as error:
            raise DecodeError(f"{url} did not answer with a collection of volume files") from error
        for feature in features:
            yield VolumeEntry(feature.properties.datetime, f"{base_url}/download/{feature.id}")
        if len(features) < PAGE_SIZE:
            return
    raise DecodeError(f"{url} has more than {MAX_PAGE_COUNT} pages")


def open_dmi_feed(downloader: Downloader, site_id: str) -> VolumeFileFeed:
    return VolumeFileFeed(downloader, partial(list_dmi_files, downloader.http, STATION_IDS[site_id.lower()]))
