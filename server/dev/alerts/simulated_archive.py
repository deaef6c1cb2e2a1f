"""The simulated alerts of any past window, which are those that the simulated feed had at the time."""

from dataclasses import dataclass
from datetime import datetime
from itertools import zip_longest

import shapely

from couplet.alerts.archive.client import is_selected
from couplet.alerts.archive.decoder import ArchivedMessage
from couplet.alerts.messages import group_by_event
from couplet.alerts.nws.decoder import decode_feed
from couplet.alerts.schemas import AlertRevision
from couplet.errors import NotFoundError
from dev.alerts.area_alerts import create_area_alerts
from dev.alerts.features import SIMULATION_CREDIT, SimulatedMessage, create_feature, encode_feed
from dev.alerts.storm_warnings import UPDATE_INTERVAL, create_storm_warnings, is_in_outbreak
from dev.storms import EPOCH, get_site_storms, get_storm_sites

# Farther from its site than any simulated alert reaches.
MAX_ALERT_DISTANCE_DEG = 2


def list_messages(
    start_time: datetime, end_time: datetime, region: shapely.Geometry | None
) -> list[SimulatedMessage]:
    sites = [
        site
        for site in get_storm_sites()
        if region is None
        or shapely.distance(region, shapely.Point(site.lon, site.lat)) < MAX_ALERT_DISTANCE_DEG
    ]
    messages = {}
    # The last sample follows the window, so that each revision of the window has its successor.
    for index in range((end_time - start_time) // UPDATE_INTERVAL + 2):
        time = start_time + index * UPDATE_INTERVAL
        storms = [storm for site in sites for storm in get_site_storms(site, time) if is_in_outbreak(storm)]
        for message in [*create_storm_warnings(storms, time), *create_area_alerts(time)]:
            messages[message.event, message.site.id, message.event_number, message.issued] = message
    return list(messages.values())


@dataclass(frozen=True)
class SimulatedArchive:
    id: str = "simulated"
    country: str = "US"
    credit: str = SIMULATION_CREDIT
    start_time: datetime = EPOCH

    def fetch_revisions(
        self, start_time: datetime, end_time: datetime, region: shapely.Geometry | None
    ) -> list[AlertRevision]:
        features = [create_feature(message) for message in list_messages(start_time, end_time, region)]
        archived_messages = [
            ArchivedMessage(**dict(message), end=successor.issued if successor else message.expires)
            for messages in group_by_event(decode_feed(encode_feed(features, end_time), end_time).messages)
            for message, successor in zip_longest(messages, messages[1:])
            if message.kind != "statement"
        ]
        return [
            message.create_revision()
            for message in archived_messages
            if is_selected(message, start_time, end_time, region)
        ]

    def fetch_text(self, text_id: str) -> str:
        raise NotFoundError(f"text {text_id} is not simulated: every simulated alert contains its text")
