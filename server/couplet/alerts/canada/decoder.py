"""Decodes the `Current-Alerts` layer of GeoMet, in which a feature is one area of an alert."""

from collections import defaultdict
from datetime import datetime
from typing import Any

from pydantic import BaseModel

from couplet.alerts.decoding import (
    create_event_id,
    decode_entries,
    join_distinct,
    merge_geometries,
    parse_feature_collection,
)
from couplet.alerts.event_names import NamedEvent, find_event
from couplet.alerts.messages import AlertMessage, FeedSnapshot
from couplet.alerts.schemas import Hazards
from couplet.alerts.severity import LEVELS_BY_RISK_COLOR
from couplet.schemas import UtcTime

LAYER_NAME = "Current-Alerts"
OFFICE = "Environment Canada"


class Properties(BaseModel):
    id: str
    alert_type: str
    alert_name_en: str
    alert_text_en: str | None = None
    publication_datetime: UtcTime
    expiration_datetime: UtcTime
    event_end_datetime: UtcTime | None = None
    risk_colour_en: str | None = None
    feature_name_en: str | None = None
    province: str | None = None
    status_en: str | None = None

    @property
    def expires(self) -> datetime:
        return max(self.expiration_datetime, self.event_end_datetime or self.expiration_datetime)


class Feature(BaseModel):
    properties: Properties
    geometry: Any = None


def decode_feature(document: Any) -> tuple[NamedEvent, Feature] | None:
    feature = Feature.model_validate(document)
    event = find_event(feature.properties.alert_name_en, feature.properties.alert_type)
    return (event, feature) if event else None


def create_message(event: NamedEvent, features: list[Feature], time: datetime) -> AlertMessage | None:
    """Combine the areas of one alert. Returns None when every area has ended or expired."""
    active = [
        feature
        for feature in features
        if feature.properties.status_en != "ended" and feature.properties.expires >= time
    ]
    if not active:
        return None
    areas = [feature.properties for feature in active]
    # An ended area counts, so that ending the newest area does not make the alert look older.
    issued = max(feature.properties.publication_datetime for feature in features)
    event_id = create_event_id("CA", f"{areas[0].id} {event.name}")
    polygon, is_polygon_complete = merge_geometries([feature.geometry for feature in active])
    colors = {(area.risk_colour_en or "").upper() for area in areas} & LEVELS_BY_RISK_COLOR.keys()
    return AlertMessage(
        id=f"{event_id}-{issued.isoformat()}",
        event_id=event_id,
        kind=event.kind,
        phenomenon=event.phenomenon,
        event=event.name,
        office=OFFICE,
        country="CA",
        area_names=join_distinct(
            "; ", (join_distinct(", ", (area.feature_name_en, area.province)) for area in areas)
        ),
        first_issued=min(area.publication_datetime for area in areas),
        issued=issued,
        expires=max(area.expires for area in areas),
        polygon=polygon,
        is_polygon_complete=is_polygon_complete,
        text=join_distinct("\n\n", (area.alert_text_en for area in areas)),
        hazards=Hazards(risk_color=max(colors, key=LEVELS_BY_RISK_COLOR.__getitem__, default=None)),
    )


def decode_geomet_feed(content: bytes, received: datetime) -> FeedSnapshot:
    features_by_alert = defaultdict(list)
    for event, feature in decode_entries(parse_feature_collection(content).features, decode_feature):
        features_by_alert[feature.properties.id, event].append(feature)
    messages = (
        create_message(event, features, received) for (_, event), features in features_by_alert.items()
    )
    return FeedSnapshot(generated=received, messages=[message for message in messages if message])
