"""The members of api.weather.gov responses that Couplet reads."""

from typing import Any

from couplet.schemas import ApiModel, UtcTime


class Reference(ApiModel):
    identifier: str
    sent: UtcTime


class Properties(ApiModel):
    id: str
    event: str
    status: str = "Actual"
    message_type: str = "Alert"
    sender_name: str | None = None
    area_desc: str | None = None
    affected_zones: list[str] | None = None
    references: list[Reference] | None = None
    effective: UtcTime
    expires: UtcTime
    ends: UtcTime | None = None
    description: str | None = None
    instruction: str | None = None
    parameters: dict[str, list[Any]] | None = None


class EventName(ApiModel):
    event: str


class FeatureHeader(ApiModel):
    properties: EventName


class Feature(ApiModel):
    properties: Properties
    geometry: Any = None


class Zone(ApiModel):
    geometry: dict[str, Any]
