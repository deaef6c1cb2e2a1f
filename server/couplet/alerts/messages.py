"""What a feed delivers, independent of its format, and the rules by which messages replace each other."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime

from pydantic import BaseModel

from couplet.alerts.schemas import AlertKind, Hazards, MultiPolygonCoordinates, Phenomenon


class AlertMessage(BaseModel):
    id: str
    event_id: str
    referenced_ids: list[str] = []
    is_cancellation: bool = False
    # Each message of a segmented event describes only its own zones, not the whole event.
    is_segment: bool = False
    kind: AlertKind
    phenomenon: Phenomenon
    event: str
    watch_number: int | None = None
    office: str
    country: str
    area_names: str
    first_issued: datetime
    issued: datetime
    expires: datetime
    polygon: MultiPolygonCoordinates
    is_polygon_complete: bool = True
    zone_ids: list[str] = []
    text: str
    hazards: Hazards = Hazards()


class FeedSnapshot(BaseModel):
    generated: datetime
    messages: list[AlertMessage]


def merge_snapshots(stored: FeedSnapshot, received: FeedSnapshot) -> FeedSnapshot:
    """Replace `stored`, but keep each of its messages that is newer than its event in `received`."""
    issued_by_event_id = {
        message.event_id: message.issued
        for message in sorted(received.messages, key=lambda message: message.issued)
        if not message.is_segment
    }
    newer_messages = [
        message
        for message in stored.messages
        if message.issued > issued_by_event_id.get(message.event_id, message.issued)
    ]
    return FeedSnapshot(generated=received.generated, messages=received.messages + newer_messages)


def group_by_event(messages: Iterable[AlertMessage]) -> list[list[AlertMessage]]:
    """Return the messages of each event, oldest first."""
    messages_by_event_id = defaultdict(list)
    for message in sorted(messages, key=lambda message: (message.issued, message.id)):
        messages_by_event_id[message.event_id].append(message)
    return list(messages_by_event_id.values())


def apply_later_messages(message: AlertMessage, event_messages: list[AlertMessage]) -> AlertMessage | None:
    """Return `message` with the zones that no later message replaces, or None when nothing remains."""
    zone_ids = message.zone_ids
    for other in event_messages:
        if other.issued <= message.issued and message.id not in other.referenced_ids:
            continue
        replaces_event = not (other.is_segment or other.is_cancellation)
        zone_ids = [zone_id for zone_id in zone_ids if zone_id not in other.zone_ids]
        if replaces_event or not other.zone_ids or not zone_ids:
            return None
    return message.model_copy(update={"zone_ids": zone_ids})


def get_effective_messages(event_messages: list[AlertMessage], time: datetime) -> list[AlertMessage]:
    """Return the messages of one event that are in effect at `time`, oldest first."""
    remainders = (
        apply_later_messages(message, event_messages)
        for message in event_messages
        if not message.is_cancellation and message.expires >= time
    )
    return [message for message in remainders if message is not None]
