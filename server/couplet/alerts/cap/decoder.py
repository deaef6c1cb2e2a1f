"""Decodes the CAP documents of Environment Canada and of the Australian Bureau of Meteorology (BOM)."""

import re
from datetime import UTC, datetime

from couplet.alerts.cap.documents import Area, CapDocument, Info, parse_cap_document
from couplet.alerts.decoding import create_event_id, join_distinct, merge_geometries
from couplet.alerts.event_names import NamedEvent, find_event
from couplet.alerts.messages import AlertMessage
from couplet.alerts.schemas import Hazards, Position, StormMotion
from couplet.alerts.severity import LEVELS_BY_RISK_COLOR
from couplet.errors import DecodeError
from couplet.units import MPS_PER_KMH

CANADIAN_PROFILE = "profile:CAP-CP"
THREAT_AREA_GEOCODE = "layer:EC-MSC-SMC:DLC:1.1"
BOM_PRODUCT_PATTERN = re.compile(r"AusBoM-(ID[A-Z]\d{5})-")
ENDED_HEADLINE_PATTERN = re.compile(r"^cancel|\bended$", re.IGNORECASE)
DEGREES = r"-?\d{1,3}(?:\.\d+)?"
# A cancellation needs no `info`, so it may name no event.
UNNAMED_EVENT = NamedEvent("warning", "other", "")


def parse_positions(text: str) -> list[Position]:
    """Convert CAP's `lat,lon` pairs to [lon, lat]."""
    return [(float(lon), float(lat)) for lat, lon in re.findall(f"({DEGREES}),({DEGREES})", text)]


def parse_motion(parameters: dict[str, str]) -> StormMotion | None:
    """`Storm_Direction` is the heading, unlike the direction in a US warning."""
    try:
        return StormMotion(
            time=datetime.strptime(parameters["Storm_Time"], "%Y%m%d%H%M%S%f").replace(tzinfo=UTC),
            heading_deg=round(float(parameters["Storm_Direction"])) % 360,
            speed_mps=round(float(parameters["Storm_Speed"].removesuffix("km/h")) * MPS_PER_KMH * 10) / 10,
            positions=parse_positions(parameters["Storm_Point"]),
        )
    except (KeyError, ValueError, OverflowError):
        return None


def find_info_event(info: Info) -> NamedEvent | None:
    """`event` is only the hazard. The headline names the alert, followed by "for" and its areas."""
    subject = (info.headline or info.event).lower().partition(" for ")[0]
    headline_type = "watch" if "watch" in subject and "warning" not in subject else "warning"
    return find_event(subject, info.parameters.get("Alert_Type", headline_type))


def is_in_effect(info: Info) -> bool:
    has_ended = info.parameters.get("Alert_Location_Status") == "ended"
    return not has_ended and not ENDED_HEADLINE_PATTERN.search(info.headline)


def get_geometries(areas: list[Area]) -> list[object]:
    """A drawn threat polygon is the warned area; the zones beside it are only those that it touches."""
    threat_areas = [area for area in areas if area.geocodes.get(THREAT_AREA_GEOCODE, "ended") != "ended"]
    return [
        {"type": "Polygon", "coordinates": [parse_positions(text)]}
        for area in threat_areas or [area for area in areas if THREAT_AREA_GEOCODE not in area.geocodes]
        for text in area.polygons or [""]
    ]


def get_event_id(document: CapDocument, country: str) -> str:
    # Each issue of a BOM product replaces the previous one, also without a reference to it.
    if match := BOM_PRODUCT_PATTERN.match(document.identifier):
        return f"{country}-{match[1]}"
    original = min(document.referenced, key=lambda reference: reference.sent, default=document)
    return create_event_id(country, original.identifier)


def select_infos(document: CapDocument) -> tuple[NamedEvent, list[Info]]:
    """Return the document's event and its English blocks that are in effect."""
    candidates = [
        (event, info)
        for info in document.infos
        if info.language.startswith("en") and is_in_effect(info) and (event := find_info_event(info))
    ]
    if not candidates or document.msg_type == "Cancel":
        return UNNAMED_EVENT, []
    event = min((event for event, _ in candidates), key=lambda event: event.kind != "warning")
    return event, [info for _, info in candidates]


def decode_cap_document(content: bytes) -> AlertMessage | None:
    """Return None for a test. A document with no served event in effect cancels its predecessors."""
    document = parse_cap_document(content)
    if document.status != "Actual" or document.msg_type not in ("Alert", "Update", "Cancel"):
        return None
    country = "CA" if any(code.startswith(CANADIAN_PROFILE) for code in document.codes) else "AU"
    event, infos = select_infos(document)
    expiry_times = [info.expires for info in infos if info.expires]
    if infos and not expiry_times:
        raise DecodeError(f"the CAP alert {document.identifier} has no `expires`")
    areas = [area for info in infos for area in info.areas]
    polygon, is_polygon_complete = merge_geometries(get_geometries(areas))
    parameters = infos[0].parameters if infos else {}
    risk_color = parameters.get("Colour", "").upper()
    return AlertMessage(
        id=document.identifier,
        event_id=get_event_id(document, country),
        referenced_ids=[reference.identifier for reference in document.referenced],
        is_cancellation=not infos,
        kind=event.kind,
        phenomenon=event.phenomenon,
        event=event.name,
        office=join_distinct(", ", (info.sender_name for info in infos)),
        country=country,
        area_names=join_distinct(
            "; ", (area.area_desc for area in areas if THREAT_AREA_GEOCODE not in area.geocodes)
        ),
        first_issued=min([document.sent, *(reference.sent for reference in document.referenced)]),
        issued=document.sent,
        expires=max(expiry_times, default=document.sent),
        polygon=polygon,
        is_polygon_complete=is_polygon_complete,
        text=join_distinct(
            "\n\n", (text for info in infos for text in (info.headline, info.description, info.instruction))
        ),
        hazards=Hazards(
            risk_color=risk_color if risk_color in LEVELS_BY_RISK_COLOR else None,
            motion=parse_motion(parameters),
        ),
    )
