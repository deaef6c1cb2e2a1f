"""Builds the served list from Redis alone, so that no download and no database query can delay it."""

from dataclasses import dataclass

from redis.lock import Lock

from couplet.alerts.assembly import Supplements, assemble_alerts, get_area_key, get_required_zone_ids
from couplet.alerts.messages import AlertMessage, get_effective_messages, group_by_event
from couplet.alerts.store import AlertStore, Publication
from couplet.cache.locks import LOCK_POLL_INTERVAL_S
from couplet.context import Context
from couplet.push.notices import ALERT_SUBJECT, publish_notice

LOCK_TIMEOUT_S = 10


@dataclass(frozen=True)
class MissingSupplements:
    zone_ids_by_area_key: dict[str, list[str]]
    watch_numbers: set[int]

    def __bool__(self) -> bool:
        return bool(self.zone_ids_by_area_key or self.watch_numbers)


def create_publishing_lock(context: Context) -> Lock:
    lock: Lock = context.redis.lock(
        "couplet:lock:alerts:publishing", timeout=LOCK_TIMEOUT_S, sleep=LOCK_POLL_INTERVAL_S
    )
    return lock


def read_messages(context: Context) -> list[AlertMessage]:
    snapshots = (AlertStore(context.redis).read_snapshot(feed.id) for feed in context.sources.alerts.feeds)
    return [message for snapshot in snapshots if snapshot for message in snapshot.messages]


def read_supplements(
    context: Context, messages: list[AlertMessage]
) -> tuple[Supplements, MissingSupplements]:
    store = AlertStore(context.redis)
    areas, watch_texts, missing = {}, {}, MissingSupplements({}, set())
    for event_messages in group_by_event(messages):
        effective = get_effective_messages(event_messages, context.get_time())
        if zone_ids := get_required_zone_ids(effective):
            area_key = get_area_key(zone_ids)
            if (area := store.read_area(area_key)) is None:
                missing.zone_ids_by_area_key[area_key] = zone_ids
            else:
                areas[area_key] = area
        if effective and (watch_number := effective[-1].watch_number):
            if (text := store.read_watch_text(watch_number)) is None:
                missing.watch_numbers.add(watch_number)
            else:
                watch_texts[watch_number] = text
    return Supplements(areas, watch_texts), missing


def publish_alerts(context: Context) -> MissingSupplements:
    """Rebuild the publication from the stored snapshots. The caller holds the publishing lock."""
    store, time = AlertStore(context.redis), context.get_time()
    earlier = store.read_publication()
    earlier_by_id = {alert.id: alert for alert in earlier.alerts}
    messages = read_messages(context)
    supplements, missing = read_supplements(context, messages)
    alerts = assemble_alerts(messages, time, supplements, earlier_by_id)
    # A version derived from the time keeps increasing after Redis loses its data.
    next_version = max(earlier.version + 1, int(time.timestamp() * 1000))
    version = earlier.version if alerts == earlier.alerts else next_version
    versions_by_id = {
        alert.id: earlier.versions_by_id[alert.id] if alert == earlier_by_id.get(alert.id) else version
        for alert in alerts
    }
    store.write_publication(Publication(version=version, alerts=alerts, versions_by_id=versions_by_id))
    if version != earlier.version:
        publish_notice(context.redis, ALERT_SUBJECT)
    return missing
