"""Builds alert messages in the format of api.weather.gov."""

import json
import math
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from couplet.alerts.nws.events import EVENT_TYPES
from couplet.alerts.schemas import Position
from couplet.radar.schemas import RadarSite
from dev.storms import METERS_PER_DEGREE

SIMULATION_NOTICE = "This is a simulated message. It describes no real weather."
SIMULATION_CREDIT = "Source: simulated weather"
VTEC_TIME_FORMAT = "%y%m%dT%H%MZ"


@dataclass(frozen=True)
class SimulatedMessage:
    event: str
    site: RadarSite
    event_number: int
    first_issued: datetime
    issued: datetime
    expires: datetime
    ring: Sequence[Position]
    description: str
    instruction: str
    tags: dict[str, str] = field(default_factory=dict)


def offset_position(origin: Position, heading_deg: float, forward_km: float, left_km: float) -> Position:
    """Round to 0.01 degrees, the precision of a forecaster's polygon."""
    heading = math.radians(heading_deg)
    east_m = 1000 * (forward_km * math.sin(heading) - left_km * math.cos(heading))
    north_m = 1000 * (forward_km * math.cos(heading) + left_km * math.sin(heading))
    lon = origin[0] + east_m / (METERS_PER_DEGREE * math.cos(math.radians(origin[1])))
    return round(lon, 2), round(origin[1] + north_m / METERS_PER_DEGREE, 2)


def create_feature(message: SimulatedMessage) -> dict[str, object]:
    site, is_new = message.site, message.issued == message.first_issued
    tags = dict(message.tags)
    if code := EVENT_TYPES[message.event].code:
        start = message.issued.strftime(VTEC_TIME_FORMAT) if is_new else "000000T0000Z"
        event_key = f"{site.id}.{code}.{message.event_number:04}"
        end = message.expires.strftime(VTEC_TIME_FORMAT)
        tags["VTEC"] = f"/O.{'NEW' if is_new else 'CON'}.{event_key}.{start}-{end}/"
    event_id = f"urn:simulated:{site.id}:{code}:{message.event_number}"
    original = {"identifier": f"{event_id}:{message.first_issued:%H%M}", "sent": message.first_issued}
    return {
        "type": "Feature",
        "geometry": {"type": "Polygon", "coordinates": [[*message.ring, message.ring[0]]]},
        "properties": {
            "id": f"{event_id}:{message.issued:%H%M}",
            "event": message.event,
            "status": "Actual",
            "messageType": "Alert" if is_new else "Update",
            "senderName": "Simulated NWS",
            "areaDesc": f"Near {site.name}, {site.state}",
            "references": [] if is_new else [original],
            "effective": message.issued,
            "expires": message.expires,
            "description": f"{SIMULATION_NOTICE}\n\n{message.description}",
            "instruction": message.instruction,
            "parameters": {key: [value] for key, value in tags.items()},
        },
    }


def encode_feed(features: Sequence[object], time: datetime) -> bytes:
    collection = {"type": "FeatureCollection", "updated": time, "features": features}
    return json.dumps(collection, default=datetime.isoformat).encode()
