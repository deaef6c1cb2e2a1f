from typing import Literal

from pydantic import Field

from couplet.alerts.schemas import MultiPolygonCoordinates
from couplet.layers.features.schemas import StationPoint, WindowMetadata
from couplet.schemas import ApiModel, UtcTime

TextType = Literal[
    "discussion",
    "statement",
    "outlook",
    "forecastDiscussion",
    "hazardOutlook",
    "watch",
    "tornadoWarning",
    "thunderstormWarning",
    "flashFloodWarning",
    "stormReport",
    "publicInformation",
]
OutlookType = Literal["convective", "tornado", "hail", "wind", "fire", "rainfall"]
StormReportType = Literal[
    "tornado",
    "waterspout",
    "funnelCloud",
    "hail",
    "windDamage",
    "windGust",
    "flood",
    "rain",
    "snow",
    "ice",
    "lightning",
    "fire",
    "other",
]


class ForecastOffice(ApiModel):
    id: str = Field(description="The four-letter WMO source code, such as `KOUN`.")
    name: str
    state: str


class OutlookKey(ApiModel, frozen=True):
    type: OutlookType
    day: int


class TextProduct(ApiModel):
    id: str
    type: TextType
    title: str
    office: str
    issued: UtcTime
    expires: UtcTime | None = None
    summary: str = Field("", description="The headline, or what a discussion concerns.")
    area_names: str = ""
    text: str = Field(description="In its original layout.")
    area_polygon: MultiPolygonCoordinates | None = None
    outlook: OutlookKey | None = Field(None, description="The outlook map that the text explains.")
    watch_probability_percent: int | None = None
    credit: str


class TextProductList(ApiModel):
    products: list[TextProduct] = Field(description="Newest first.")
    unavailable_sources: list[str] = Field(description="The parts that are missing from `products`.")


class AreaGeometry(ApiModel):
    type: Literal["MultiPolygon"] = "MultiPolygon"
    coordinates: MultiPolygonCoordinates


class DiscussionFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    id: str
    geometry: AreaGeometry
    properties: TextProduct


class DiscussionCollection(WindowMetadata):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[DiscussionFeature] = Field(description="Newest first.")


class StormReport(ApiModel):
    type: StormReportType
    name: str
    time: UtcTime
    size_mm: float | None = Field(None, description="Diameter of hail, or depth of rain, snow or ice.")
    speed_mps: float | None = None
    magnitude_text: str | None = Field(None, description="Any other magnitude, such as `Trace` or `40 acre`.")
    is_measured: bool | None = Field(None, description="False for an estimate; null when not stated.")
    location: str
    source: str
    office: str
    remark: str


class StormReportFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    id: str
    geometry: StationPoint
    properties: StormReport


class StormReportCollection(WindowMetadata):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[StormReportFeature] = Field(description="Newest first.")


class RiskLevel(ApiModel):
    label: str = Field(description="A category (`SLGT`), a probability (`0.15`), `SIGN`, or `CIG1` and up.")


class RiskArea(ApiModel):
    type: Literal["Feature"] = "Feature"
    geometry: AreaGeometry
    properties: RiskLevel


class Outlook(ApiModel):
    """One issuance. Without features, it has no risk area; the rainfall service then gives no times."""

    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[RiskArea]
    issued: UtcTime | None = None
    valid_from: UtcTime | None = None
    expires: UtcTime | None = None
    note: str | None = Field(None, description="Why there is no area, such as `Predictability Too Low`.")


class OutlookList(ApiModel):
    outlooks: list[Outlook] = Field(description="Oldest first. Empty when none is in effect.")
    credit: str
