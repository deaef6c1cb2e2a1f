"""Builds alerts in the formats of the Canadian and Australian feeds."""

import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from xml.etree.ElementTree import Element, SubElement, tostring

from couplet.alerts.canada.decoder import LAYER_NAME
from couplet.alerts.cap.documents import CAP_NAMESPACE
from couplet.alerts.schemas import Position


@dataclass(frozen=True)
class WorldAlert:
    """`id` is GeoMet's alert id or BOM's product id, and `name` is such as `Tornado Warning`."""

    id: str
    name: str
    area_name: str
    issued: datetime
    expires: datetime
    text: str = ""
    ring: Sequence[Position] = ()
    risk_color: str = ""
    has_ended: bool = False


def create_geomet_feature(alert: WorldAlert) -> dict[str, object]:
    geometry = {"type": "Polygon", "coordinates": [[*alert.ring, alert.ring[0]]]} if alert.ring else None
    properties = {
        "id": alert.id,
        "alert_type": alert.name.lower().split()[-1],
        "alert_name_en": alert.name.lower(),
        "alert_text_en": alert.text,
        "publication_datetime": alert.issued.isoformat(),
        "expiration_datetime": alert.expires.isoformat(),
        "risk_colour_en": alert.risk_color,
        "feature_name_en": alert.area_name,
        "status_en": "ended" if alert.has_ended else "issued",
    }
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def encode_geomet_feed(alerts: Iterable[WorldAlert]) -> bytes:
    features = [create_geomet_feature(alert) for alert in alerts]
    return json.dumps({"type": "FeatureCollection", "name": LAYER_NAME, "features": features}).encode()


def add_fields(parent: Element, **texts: str) -> Element:
    for tag, text in texts.items():
        SubElement(parent, tag).text = text
    return parent


def encode_bom_document(alert: WorldAlert) -> bytes:
    root = add_fields(
        Element("alert", xmlns=CAP_NAMESPACE),
        identifier=f"AusBoM-{alert.id}-{alert.issued.isoformat()}",
        sent=alert.issued.isoformat(),
        status="Actual",
        msgType="Cancel" if alert.has_ended else "Update",
    )
    info = add_fields(
        SubElement(root, "info"),
        language="en-AU",
        event=alert.name,
        expires=alert.expires.isoformat(),
        senderName="Bureau of Meteorology",
        headline=f"{alert.name} for {alert.area_name}",
        description=alert.text,
    )
    area = add_fields(SubElement(info, "area"), areaDesc=alert.area_name)
    if alert.ring:
        add_fields(area, polygon=" ".join(f"{lat},{lon}" for lon, lat in [*alert.ring, alert.ring[0]]))
    return tostring(root)


def encode_index(links: Iterable[str]) -> bytes:
    root = Element("rss", version="2.0")
    channel = SubElement(root, "channel")
    for link in links:
        add_fields(SubElement(channel, "item"), link=link)
    return tostring(root)


def encode_bom_files(directory_url: str, alerts: Iterable[WorldAlert]) -> dict[str, bytes]:
    """Return the content of rss.xml and of each document that it links to, by URL."""
    documents = {
        f"{directory_url}/{alert.id}-{alert.issued:%Y%m%d%H%M%S}.xml": encode_bom_document(alert)
        for alert in alerts
    }
    return {f"{directory_url}/rss.xml": encode_index(documents), **documents}
