"""RTMA and the forecast models: GRIB2 files of many fields, read one field at a time."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

import httpx

from couplet.errors import NotFoundError
from couplet.layers.grids.datasets import Dataset
from couplet.layers.grids.decoders.files import decode_grib_field
from couplet.layers.grids.frames import MAX_FORECAST_HOUR, Frame
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.schemas import GridProductId
from couplet.layers.grids.upstreams.indexes import find_ecmwf_fields, find_noaa_fields
from couplet.layers.grids.upstreams.settings import GridSettings
from couplet.upstream.http import MEBIBYTE
from couplet.upstream.s3 import S3Bucket

MAX_INDEX_BYTE_COUNT = MEBIBYTE
MAX_MESSAGE_BYTE_COUNT = 32 * MEBIBYTE


def get_index_key(dataset: Dataset, key: str) -> str:
    return key.removesuffix(".grib2") + ".index" if dataset.id == "ecmwf" else key + ".idx"


@dataclass(frozen=True)
class ModelSource:
    http: httpx.Client
    settings: GridSettings

    def list_frames(self, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
        url, templates = self.settings.get_model_location(dataset.id)
        forecast_hours = range(MAX_FORECAST_HOUR + 1 if dataset.schedule else 1)
        for template in templates:
            hours_by_index_key = {
                get_index_key(dataset, template.format(time=hour, hour=forecast_hour)): forecast_hour
                for forecast_hour in forecast_hours
            }
            prefix = template.partition("{hour")[0].format(time=hour)
            frames = [
                Frame(dataset, product_id, hour, hours_by_index_key[entry.key])
                for entry in S3Bucket(self.http, url).list_objects(prefix)
                if entry.key in hours_by_index_key
            ]
            if frames:
                return frames
        return []

    def fetch_grids(self, frame: Frame) -> list[Grid]:
        url, templates = self.settings.get_model_location(frame.dataset.id)
        bucket = S3Bucket(self.http, url)
        key, index = fetch_index(bucket, templates, frame)
        find_fields = find_ecmwf_fields if frame.dataset.id == "ecmwf" else find_noaa_fields
        locations = find_fields(index, frame.product_id)
        messages = {
            start: bucket.fetch_object(key, MAX_MESSAGE_BYTE_COUNT, start, end)
            for start, end in {(location.start, location.end) for location in locations}
        }
        return [decode_grib_field(messages[location.start], location.field_index) for location in locations]


def fetch_index(bucket: S3Bucket, templates: list[str], frame: Frame) -> tuple[str, bytes]:
    """Return the key of the frame's GRIB2 file, and its index."""
    if frame.time.minute == frame.time.second == 0:
        for template in templates:
            key = template.format(time=frame.time, hour=frame.forecast_hour)
            with suppress(NotFoundError):
                return key, bucket.fetch_object(get_index_key(frame.dataset, key), MAX_INDEX_BYTE_COUNT)
    raise NotFoundError(f"{frame.dataset.label} has no hour {frame.forecast_hour} for {frame.time:%FT%TZ}")
