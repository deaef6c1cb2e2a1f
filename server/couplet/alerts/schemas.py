from enum import IntEnum
from typing import Literal

from pydantic import Field

from couplet.schemas import ApiModel, UtcTime

AlertKind = Literal["warning", "watch", "statement"]
Phenomenon = Literal[
    "tornado",
    "extremeWind",
    "thunderstorm",
    "flashFlood",
    "snowSquall",
    "marine",
    "hurricane",
    "stormSurge",
    "tropicalStorm",
    "other",
]
Position = tuple[float, float]
MultiPolygonCoordinates = list[list[list[Position]]]


class ThreatLevel(IntEnum):
    BASE = 0
    OBSERVED = 1
    CONSIDERABLE = 2
    CATASTROPHIC = 3


class StormMotion(ApiModel):
    time: UtcTime
    heading_deg: float = Field(description="Direction that the storm moves toward.")
    speed_mps: float
    positions: list[Position] = Field(description="[lon, lat] of a cell, or of each point of a line.")


class Hazards(ApiModel):
    """The tags of a warning. Strings keep the issuer's upper-case wording, such as `RADAR INDICATED`."""

    hail_in: float | None = None
    is_hail_upper_bound: bool = False
    wind_mph: float | None = None
    is_wind_upper_bound: bool = False
    tornado: str | None = None
    waterspout: str | None = None
    flash_flood: str | None = None
    snow_squall: str | None = None
    damage_threat: str | None = None
    risk_color: str | None = Field(None, description="Canada's risk level: `YELLOW`, `ORANGE` or `RED`.")
    motion: StormMotion | None = None


class PreviousVersion(ApiModel):
    """The state of an alert before its last update."""

    threat_level: ThreatLevel
    expires: UtcTime
    hazards: Hazards
    area_ratio: float | None = Field(description="Current area divided by the previous area.")


class Alert(ApiModel):
    id: str = Field(description="Identifies the event, and is the same for each of its updates.")
    kind: AlertKind
    event: str
    title: str = Field(description="The event with its threat level or number, such as `Tornado Emergency`.")
    phenomenon: Phenomenon
    threat_level: ThreatLevel
    rank: int = Field(description="A higher rank is listed first and drawn on top.")
    office: str
    country: str
    area_names: str
    first_issued: UtcTime
    issued: UtcTime = Field(description="Time of the newest message.")
    expires: UtcTime
    polygon: MultiPolygonCoordinates = Field(description="Split at 180 degrees; empty when unavailable.")
    is_polygon_complete: bool
    text: str
    hazards: Hazards
    previous: PreviousVersion | None = None


class FeedStatus(ApiModel):
    id: str
    country: str
    credit: str = Field(description="The attribution to show with the feed's alerts.")
    is_enabled: bool = Field(description="False for a licensed feed that the operator has not enabled.")
    is_available: bool
    updated: UtcTime | None = Field(description="Last successful poll; null when none has succeeded.")


class AlertList(ApiModel):
    version: int = Field(description="Send it as `since`, with the same `bbox`, to receive only changes.")
    alerts: list[Alert] = Field(description="Most severe first.")
    unchanged_ids: list[str] = Field(description="Active alerts that are omitted because of `since`.")
    feeds: list[FeedStatus]


class AlertRevision(ApiModel):
    """One state of an archived alert. It applies from `start` up to but excluding `end`."""

    start: UtcTime
    end: UtcTime
    alert: Alert
    text_id: str | None = Field(description="Set when the text is at `/alerts/text/{textId}` instead.")
    are_tags_missing: bool = Field(
        description="The hazards did not load, so the threat level may be too low."
    )


class AlertHistory(ApiModel):
    revisions: list[AlertRevision] = Field(description="Most severe first.")
    feeds: list[FeedStatus] = Field(description="The countries that have an archive.")


class AlertText(ApiModel):
    text: str
