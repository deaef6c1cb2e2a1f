"""Decodes the warning and watch archive of the Iowa Environmental Mesonet (IEM)."""

import re
from datetime import datetime
from typing import Any

from pydantic import BaseModel

from couplet.alerts.archive.documents import (
    PRODUCT_ID_PATTERN,
    TagProperties,
    WarningKey,
    WarningProperties,
    WatchProperties,
)
from couplet.alerts.assembly import Supplements, create_alert
from couplet.alerts.decoding import decode_entries, merge_geometries, parse_feature_collection
from couplet.alerts.messages import AlertMessage
from couplet.alerts.nws.decoder import NATIONAL_WATCH_OFFICE
from couplet.alerts.nws.events import ENDING_ACTIONS, EVENT_TYPES
from couplet.alerts.schemas import AlertRevision, Hazards
from couplet.units import MPH_PER_KNOT

EVENTS_BY_CODE = {event_type.code: event for event, event_type in EVENT_TYPES.items()}
CODES_BY_WATCH_TYPE = {"TOR": "TO.A", "SVR": "SV.A"}

# By event id and the start of the polygon.
HazardTable = dict[tuple[str, datetime], Hazards]


class Feature(BaseModel):
    properties: dict[str, Any]
    geometry: Any = None


class ArchivedMessage(AlertMessage):
    """A message with the time at which its successor, or the event's end, replaced it."""

    end: datetime
    text_id: str | None = None

    def is_in_effect(self, time: datetime) -> bool:
        return self.issued <= time < self.end

    def create_revision(
        self, hazards: Hazards | None = None, are_tags_missing: bool = False
    ) -> AlertRevision:
        message = self.model_copy(update={"hazards": hazards or self.hazards})
        alert = create_alert([message], Supplements())
        return AlertRevision(
            start=self.issued,
            end=self.end,
            alert=alert,
            text_id=self.text_id,
            are_tags_missing=are_tags_missing,
        )


def get_event_id(key: WarningKey) -> str:
    return f"US-{key.wfo}-{key.phenomena}-{key.significance}-{key.eventid}"


def format_locations(locations: str) -> str:
    """Convert `Major [OK], Woods [OK]` to the live feed's `Major, OK; Woods, OK`."""
    return locations.replace("], ", "; ").replace(" [", ", ").removesuffix("]")


def create_message(code: str, feature: Feature, **fields: Any) -> ArchivedMessage:
    event = EVENTS_BY_CODE[code]
    polygon, is_complete = merge_geometries([feature.geometry])
    return ArchivedMessage(
        id=fields["event_id"],
        kind=EVENT_TYPES[event].kind,
        phenomenon=EVENT_TYPES[event].phenomenon,
        event=event,
        country="US",
        polygon=polygon,
        is_polygon_complete=is_complete,
        text="",
        **fields,
    )


def decode_warning(document: Any) -> ArchivedMessage | None:
    feature = Feature.model_validate(document)
    properties = WarningProperties.model_validate(feature.properties)
    code, product_id = f"{properties.phenomena}.{properties.significance}", properties.product_id or ""
    if code not in EVENTS_BY_CODE or properties.status in ENDING_ACTIONS:
        return None
    return create_message(
        code,
        feature,
        event_id=get_event_id(properties),
        office=f"NWS {properties.wfo}",
        area_names=format_locations(properties.locations or ""),
        first_issued=properties.utc_issue or properties.utc_polygon_begin,
        issued=properties.utc_polygon_begin,
        expires=max(properties.utc_expire or properties.utc_polygon_end, properties.utc_polygon_end),
        end=properties.utc_polygon_end,
        text_id=product_id if re.fullmatch(PRODUCT_ID_PATTERN, product_id) else None,
    )


def decode_watch(document: Any) -> ArchivedMessage | None:
    feature = Feature.model_validate(document)
    properties = WatchProperties.model_validate(feature.properties)
    if (code := CODES_BY_WATCH_TYPE.get(properties.type)) is None:
        return None
    return create_message(
        code,
        feature,
        event_id=f"US-KWNS-{code.replace('.', '-')}-{properties.num}",
        watch_number=properties.num,
        office=NATIONAL_WATCH_OFFICE,
        area_names="",
        first_issued=properties.utc_issued,
        issued=properties.utc_issued,
        expires=properties.utc_expired,
        end=properties.utc_expired,
    )


def convert_tags(tags: TagProperties) -> Hazards:
    damage_threat = tags.damagetag or tags.floodtag_damage
    # Warnings from before the damage tags state these levels only in their text.
    if tags.is_emergency:
        damage_threat = "CATASTROPHIC"
    elif tags.is_pds and damage_threat is None:
        damage_threat = "CONSIDERABLE"
    is_in_knots = tags.phenomena == "MA"
    return Hazards(
        hail_in=tags.hailtag,
        wind_mph=round(tags.windtag * MPH_PER_KNOT) if tags.windtag and is_in_knots else tags.windtag,
        tornado=tags.tornadotag,
        waterspout=tags.waterspouttag,
        damage_threat=damage_threat,
    )


def decode_warnings(content: bytes) -> list[ArchivedMessage]:
    return decode_entries(parse_feature_collection(content).features, decode_warning)


def decode_watches(content: bytes) -> list[ArchivedMessage]:
    return decode_entries(parse_feature_collection(content).features, decode_watch)


def decode_hazards(content: bytes) -> HazardTable:
    tag_sets = decode_entries(
        parse_feature_collection(content).features,
        lambda document: TagProperties.model_validate(Feature.model_validate(document).properties),
    )
    return {(get_event_id(tags), tags.polygon_begin): convert_tags(tags) for tags in tag_sets}
