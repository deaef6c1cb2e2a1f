import hashlib
from dataclasses import dataclass
from datetime import timedelta

from couplet.alerts.polling import poll_overdue_feeds
from couplet.alerts.schemas import Alert, AlertKind, AlertList, FeedStatus
from couplet.alerts.sources import AlertFeed
from couplet.alerts.store import AlertStore, Publication
from couplet.bbox import BoundingBox
from couplet.context import Context

# Three consecutive polls may fail before a feed is reported as unavailable.
MAX_FEED_AGE = timedelta(seconds=60)


@dataclass(frozen=True)
class AlertQuery:
    bbox: BoundingBox | None
    since: int | None
    kinds: set[AlertKind]


def get_feed_status(context: Context, feed: AlertFeed) -> FeedStatus:
    is_enabled = feed in context.sources.alerts.feeds
    record = AlertStore(context.redis).read_poll_record(feed.id) if is_enabled else None
    succeeded = record.succeeded if record else None
    return FeedStatus(
        id=feed.id,
        country=feed.country,
        credit=feed.credit,
        is_enabled=is_enabled,
        is_available=succeeded is not None and context.get_time() - succeeded <= MAX_FEED_AGE,
        updated=succeeded,
    )


def select_alerts(publication: Publication, query: AlertQuery) -> list[Alert]:
    region = query.bbox.to_geometry() if query.bbox else None

    def is_selected(alert: Alert) -> bool:
        if alert.kind == "warning":
            return True
        if region is None:
            return False
        # An alert with an incomplete outline may lie in any region.
        return not alert.is_polygon_complete or region.intersects(publication.areas_by_id[alert.id])

    return [alert for alert in publication.alerts if alert.kind in query.kinds and is_selected(alert)]


def create_etag(versions_by_id: dict[str, int], feeds: list[FeedStatus]) -> str:
    """The tag is weak because it ignores `updated` of an available feed, which changes with each poll."""
    feed_states = [(feed.id, feed.is_enabled, feed.is_available or feed.updated) for feed in feeds]
    return f'W/"{hashlib.sha256(repr((versions_by_id, feed_states)).encode()).hexdigest()[:20]}"'


def get_alert_list(context: Context, query: AlertQuery) -> tuple[AlertList, str]:
    """Return the response body and its ETag."""
    poll_overdue_feeds(context)
    sources = context.sources.alerts
    feeds = [get_feed_status(context, feed) for feed in (*sources.feeds, *sources.disabled_feeds)]
    publication, time = AlertStore(context.redis).read_publication(), context.get_time()
    alerts = [alert for alert in select_alerts(publication, query) if alert.expires >= time]
    versions_by_id = {alert.id: publication.versions_by_id[alert.id] for alert in alerts}
    since = query.since if query.since and query.since <= publication.version else 0
    alert_list = AlertList(
        version=publication.version,
        alerts=[alert for alert in alerts if versions_by_id[alert.id] > since],
        unchanged_ids=[alert.id for alert in alerts if versions_by_id[alert.id] <= since],
        feeds=feeds,
    )
    return alert_list, create_etag(versions_by_id, feeds)
