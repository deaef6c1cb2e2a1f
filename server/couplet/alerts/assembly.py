"""Turns feed messages into the alerts that the API serves. Performs no I/O."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime

import shapely
from pydantic import BaseModel

from couplet.alerts.decoding import join_distinct
from couplet.alerts.geometry import convert_to_area, convert_to_coordinates, merge_areas
from couplet.alerts.messages import AlertMessage, get_effective_messages, group_by_event
from couplet.alerts.schemas import Alert, MultiPolygonCoordinates, PreviousVersion
from couplet.alerts.severity import get_rank, get_threat_level, get_title


class ZoneArea(BaseModel):
    """The outline of a set of zones. It is incomplete while the geometry of any zone is unavailable."""

    polygon: MultiPolygonCoordinates
    is_complete: bool


@dataclass(frozen=True)
class Supplements:
    """Data that the feed refers to but does not contain."""

    areas_by_key: Mapping[str, ZoneArea] = field(default_factory=dict)
    watch_texts_by_number: Mapping[int, str] = field(default_factory=dict)


def get_required_zone_ids(messages: list[AlertMessage]) -> list[str]:
    return sorted({zone_id for message in messages if not message.polygon for zone_id in message.zone_ids})


def get_area_key(zone_ids: list[str]) -> str:
    return hashlib.sha256(",".join(zone_ids).encode()).hexdigest()


def get_area(messages: list[AlertMessage], supplements: Supplements) -> ZoneArea:
    polygons = [message.polygon for message in messages if message.polygon]
    is_complete = bool(polygons) and all(message.is_polygon_complete for message in messages)
    if zone_ids := get_required_zone_ids(messages):
        zone_area = supplements.areas_by_key.get(get_area_key(zone_ids))
        is_complete = zone_area is not None and zone_area.is_complete
        polygons += [zone_area.polygon] if zone_area else []
    if len(polygons) == 1:
        return ZoneArea(polygon=polygons[0], is_complete=is_complete)
    merged = convert_to_coordinates(merge_areas(map(convert_to_area, polygons)))
    return ZoneArea(polygon=merged, is_complete=is_complete)


def create_alert(messages: list[AlertMessage], supplements: Supplements) -> Alert:
    """Combine the effective `messages` of one event, which are ordered oldest first."""
    newest = messages[-1]
    area = get_area(messages, supplements)
    watch_text = supplements.watch_texts_by_number.get(newest.watch_number or 0, "")
    threat_level = get_threat_level(newest.phenomenon, newest.hazards, watch_text)
    return Alert(
        id=newest.event_id,
        kind=newest.kind,
        event=newest.event,
        title=get_title(newest.event, threat_level, newest.watch_number, newest.hazards.risk_color),
        phenomenon=newest.phenomenon,
        threat_level=threat_level,
        rank=get_rank(newest.kind, newest.phenomenon, threat_level),
        office=newest.office,
        country=newest.country,
        area_names=join_distinct("; ", (message.area_names for message in messages)),
        first_issued=min(message.first_issued for message in messages),
        issued=newest.issued,
        expires=max(message.expires for message in messages),
        polygon=area.polygon,
        is_polygon_complete=area.is_complete,
        text=join_distinct("\n\n", [watch_text, *(message.text for message in reversed(messages))]),
        hazards=newest.hazards,
    )


def get_area_ratio(alert: Alert, earlier: Alert) -> float | None:
    earlier_area = float(shapely.area(convert_to_area(earlier.polygon)))
    if not (alert.is_polygon_complete and earlier.is_polygon_complete and earlier_area):
        return None
    return round(float(shapely.area(convert_to_area(alert.polygon))) / earlier_area, 2)


def add_history(alert: Alert, earlier: Alert) -> Alert:
    """Carry over what only `earlier`, an earlier state of the same event, can tell."""
    previous = earlier.previous
    if alert.issued > earlier.issued or alert.hazards != earlier.hazards:
        previous = PreviousVersion(
            threat_level=earlier.threat_level,
            expires=earlier.expires,
            hazards=earlier.hazards,
            area_ratio=get_area_ratio(alert, earlier),
        )
    return alert.model_copy(
        update={
            "previous": previous,
            "first_issued": min(alert.first_issued, earlier.first_issued),
            # The earlier outline stays on the map while the zones of an update load.
            "polygon": alert.polygon or earlier.polygon,
        }
    )


def create_superseded_alert(
    event_messages: list[AlertMessage], issued: datetime, supplements: Supplements
) -> Alert | None:
    """Rebuild the state before `issued` from superseded messages that the feed still contains."""
    older = [message for message in event_messages if message.issued < issued and not message.is_segment]
    effective = get_effective_messages(older, issued)
    return create_alert(effective, supplements) if effective else None


def assemble_alerts(
    messages: list[AlertMessage], time: datetime, supplements: Supplements, published: Mapping[str, Alert]
) -> list[Alert]:
    """Return the alerts in effect at `time`, most severe first. `published` is the last result by id."""
    alerts = []
    for event_messages in group_by_event(messages):
        if effective := get_effective_messages(event_messages, time):
            alert = create_alert(effective, supplements)
            earlier = published.get(alert.id) or create_superseded_alert(
                event_messages, alert.issued, supplements
            )
            alerts.append(add_history(alert, earlier) if earlier else alert)
    return sorted(alerts, key=lambda alert: (alert.rank, alert.first_issued, alert.id), reverse=True)
