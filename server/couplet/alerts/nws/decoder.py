"""Decodes the GeoJSON of api.weather.gov/alerts."""

import logging
import re
from datetime import datetime
from typing import Any

import shapely
from pydantic import ValidationError

from couplet.alerts.decoding import create_event_id, decode_entries, parse_feature_collection
from couplet.alerts.geometry import convert_to_coordinates, parse_geometry
from couplet.alerts.messages import AlertMessage, FeedSnapshot
from couplet.alerts.nws.documents import Feature, FeatureHeader, Properties, Zone
from couplet.alerts.nws.events import ENDING_ACTIONS, EVENT_TYPES, TROPICAL_PHENOMENA, Vtec, find_vtec
from couplet.alerts.nws.hazards import parse_hazards
from couplet.alerts.schemas import MultiPolygonCoordinates
from couplet.errors import DecodeError

logger = logging.getLogger(__name__)

ZONE_URL_PATTERN = re.compile(r"/zones/([a-z]+/[A-Z]{3}\d{3})$")
GUAM_OFFICE = "PGUM"
NATIONAL_WATCH_OFFICE = "NWS Storm Prediction Center"


def decode_polygon(feature: Feature, is_east_longitude: bool) -> MultiPolygonCoordinates:
    """Return no polygon for absent or unreadable geometry, so that the alert's zones are used."""
    if feature.geometry is None:
        return []
    try:
        area = parse_geometry(feature.geometry)
    except DecodeError:
        logger.warning("Alert %s has unreadable geometry", feature.properties.id)
        return []
    # LAT...LON longitudes carry no sign, and the whole area of the Guam office is north and east.
    return convert_to_coordinates(shapely.transform(area, abs) if is_east_longitude else area)


def get_event_id(properties: Properties, vtec: Vtec | None, zone_ids: list[str]) -> str:
    """The id omits the year, which a continuation does not state and which can change during an event."""
    if vtec is None:
        original = min(properties.references or [], key=lambda reference: reference.sent, default=None)
        return create_event_id("US", original.identifier if original else properties.id)
    office = "KWNS" if vtec.is_national_watch else vtec.office
    event_id = f"US-{office}-{vtec.code.replace('.', '-')}-{vtec.event_number}"
    if zone_ids and EVENT_TYPES[properties.event].phenomenon in TROPICAL_PHENOMENA:
        # Each zone of a tropical event has its own forecast text.
        return f"{event_id}-{min(zone_ids).split('/')[1]}"
    return event_id


def decode_feature(feature: Feature) -> AlertMessage | None:
    """Return None for a test or exercise message."""
    properties = feature.properties
    event_type = EVENT_TYPES[properties.event]
    parameters = {key: " ".join(map(str, values)) for key, values in (properties.parameters or {}).items()}
    vtec = find_vtec(parameters.get("VTEC", ""), event_type.code)
    if properties.status != "Actual" or (vtec and not vtec.is_operational):
        return None
    zone_ids = [
        match[1] for url in properties.affected_zones or [] if (match := ZONE_URL_PATTERN.search(url))
    ]
    references = properties.references or []
    watch_number = vtec.event_number if vtec and vtec.is_national_watch else None
    is_east_longitude = vtec is not None and vtec.office == GUAM_OFFICE
    paragraphs = (parameters.get("NWSheadline"), properties.description, properties.instruction)
    return AlertMessage(
        id=properties.id,
        event_id=get_event_id(properties, vtec, zone_ids),
        referenced_ids=[reference.identifier for reference in references],
        is_cancellation=vtec.action in ENDING_ACTIONS if vtec else properties.message_type == "Cancel",
        is_segment=event_type.kind == "watch" or event_type.phenomenon in TROPICAL_PHENOMENA,
        kind=event_type.kind,
        phenomenon=event_type.phenomenon,
        event=properties.event,
        watch_number=watch_number,
        office=NATIONAL_WATCH_OFFICE if watch_number else properties.sender_name or "NWS",
        country="US",
        area_names=properties.area_desc or "",
        first_issued=min([properties.effective, *(reference.sent for reference in references)]),
        issued=properties.effective,
        expires=max(properties.expires, properties.ends or properties.expires),
        polygon=decode_polygon(feature, is_east_longitude),
        zone_ids=zone_ids,
        text="\n\n".join(paragraph.strip() for paragraph in paragraphs if paragraph),
        hazards=parse_hazards(parameters, is_east_longitude),
    )


def decode_served_feature(document: Any) -> AlertMessage | None:
    is_served = FeatureHeader.model_validate(document).properties.event in EVENT_TYPES
    return decode_feature(Feature.model_validate(document)) if is_served else None


def decode_feed(content: bytes, received: datetime) -> FeedSnapshot:
    collection = parse_feature_collection(content)
    # A time in the future would make every later snapshot look stale.
    generated = min(collection.updated or received, received)
    return FeedSnapshot(
        generated=generated, messages=decode_entries(collection.features, decode_served_feature)
    )


def decode_zone(content: bytes) -> shapely.MultiPolygon:
    try:
        return parse_geometry(Zone.model_validate_json(content).geometry)
    except ValidationError as error:
        raise DecodeError(f"the file is not an NWS zone: {error.errors()[0]['msg']}") from error
