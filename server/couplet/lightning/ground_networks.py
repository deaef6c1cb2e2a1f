"""Strokes with peak current from the Finnish and Danish detection networks."""

from abc import ABC, abstractmethod
from dataclasses import astuple, dataclass
from datetime import datetime, timedelta
from xml.etree.ElementTree import Element, ParseError

import httpx
import numpy as np
from defusedxml import ElementTree
from pydantic import BaseModel, ValidationError

from couplet.bbox import BoundingBox
from couplet.clock import Clock
from couplet.errors import DecodeError, SizeLimitError
from couplet.layers.features.segments import Records, Segment, list_query_segments
from couplet.lightning.strikes import STRIKE_DTYPE, select_strikes
from couplet.schemas import UtcTime
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_RESPONSE_BYTE_COUNT = 32 * MEBIBYTE
SEGMENT_DURATION = timedelta(minutes=10)
PUBLICATION_LATENCY = timedelta(minutes=10)
DMI_PAGE_SIZE = 5000
DMI_MAX_PAGE_COUNT = 20
# Both networks see southern Sweden. Each stroke comes from the network on its side of 16 degrees east.
FMI_COVERAGE = BoundingBox(16, 57, 34, 71)
DMI_COVERAGE = BoundingBox(7, 53.5, 16, 58.5)


class DmiPoint(BaseModel):
    coordinates: tuple[float, float]


class DmiProperties(BaseModel):
    observed: UtcTime
    amp: float | None = None


class DmiStroke(BaseModel):
    geometry: DmiPoint
    properties: DmiProperties


class DmiPage(BaseModel):
    features: list[DmiStroke]


def decode_dmi_strokes(content: bytes) -> Records:
    try:
        strokes = DmiPage.model_validate_json(content).features
    except ValidationError as error:
        raise DecodeError("the DMI response is not a collection of points with `observed`") from error
    rows = [
        (stroke.properties.observed.timestamp(), *stroke.geometry.coordinates, stroke.properties.amp)
        for stroke in strokes
    ]
    return np.array(rows, STRIKE_DTYPE)


def parse_fmi_stroke(element: Element) -> tuple[float, float, float, float]:
    lat, lon = map(float, element.findtext(".//{*}pos", "").split())
    time = datetime.fromisoformat(element.findtext("{*}Time", ""))
    return time.timestamp(), lon, lat, float(element.findtext("{*}ParameterValue", ""))


def decode_fmi_strokes(content: bytes) -> Records:
    try:
        root = ElementTree.fromstring(content)
        if not root.tag.endswith("FeatureCollection"):
            raise ValueError(f"the root element is {root.tag}")
        return np.array([*map(parse_fmi_stroke, root.iterfind(".//{*}BsWfsElement"))], STRIKE_DTYPE)
    except (ParseError, ValueError) as error:
        raise DecodeError(f"the FMI response is unreadable: {error}") from error


def format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%SZ}"


@dataclass
class GroundNetworkSource(ABC):
    http: httpx.Client
    clock: Clock
    url: str
    coverage: BoundingBox

    @abstractmethod
    def fetch_strokes(self, bbox: str, start: str, end: str) -> Records: ...

    def list_segments(self, hour: datetime) -> list[Segment]:
        return list_query_segments(hour, self.clock(), SEGMENT_DURATION, PUBLICATION_LATENCY)

    def fetch_records(self, segment: Segment) -> Records:
        bbox = ",".join(map(str, astuple(self.coverage)))
        strokes = self.fetch_strokes(bbox, format_time(segment.start), format_time(segment.end))
        # Both services include the end time, which belongs to the next segment.
        is_within = (strokes["time"] >= segment.start.timestamp()) & (
            strokes["time"] < segment.end.timestamp()
        )
        return select_strikes(strokes[is_within], self.coverage)


@dataclass
class FmiSource(GroundNetworkSource):
    coverage: BoundingBox = FMI_COVERAGE
    name: str = "FMI"
    credit: str = "Finnish Meteorological Institute (CC BY 4.0)"

    def fetch_strokes(self, bbox: str, start: str, end: str) -> Records:
        params = {
            "service": "WFS",
            "version": "2.0.0",
            "request": "getFeature",
            "storedquery_id": "fmi::observations::lightning::simple",
            "parameters": "peak_current",
            "bbox": bbox,
            "starttime": start,
            "endtime": end,
        }
        return decode_fmi_strokes(fetch_bytes(self.http, self.url, MAX_RESPONSE_BYTE_COUNT, params))


@dataclass
class DmiSource(GroundNetworkSource):
    coverage: BoundingBox = DMI_COVERAGE
    name: str = "DMI"
    credit: str = "Danish Meteorological Institute (CC BY 4.0, positions rounded)"

    def fetch_strokes(self, bbox: str, start: str, end: str) -> Records:
        params: dict[str, str | int] = {"bbox": bbox, "datetime": f"{start}/{end}", "limit": DMI_PAGE_SIZE}
        pages = []
        for page_index in range(DMI_MAX_PAGE_COUNT):
            params["offset"] = page_index * DMI_PAGE_SIZE
            pages.append(
                decode_dmi_strokes(fetch_bytes(self.http, self.url, MAX_RESPONSE_BYTE_COUNT, params))
            )
            if len(pages[-1]) < DMI_PAGE_SIZE:
                return np.concatenate(pages)
        raise SizeLimitError(f"DMI has more than {DMI_MAX_PAGE_COUNT} pages from {start} to {end}")
