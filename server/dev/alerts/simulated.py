from dataclasses import dataclass

import shapely

from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.nws.decoder import decode_feed
from couplet.alerts.sources import AlertFeed, AlertSources
from couplet.clock import Clock
from couplet.errors import NotFoundError
from dev.alerts.area_alerts import create_area_alerts, create_watch_text
from dev.alerts.features import SIMULATION_CREDIT, create_feature, encode_feed
from dev.alerts.simulated_archive import SimulatedArchive
from dev.alerts.storm_warnings import create_storm_warnings, is_in_outbreak
from dev.alerts.world_alerts import SimulatedAustralianFeed, SimulatedCanadianFeed
from dev.storms import get_storms


@dataclass(frozen=True)
class SimulatedFeed:
    get_time: Clock
    id: str = "simulated"
    country: str = "US"
    credit: str = SIMULATION_CREDIT

    def fetch_snapshot(self) -> FeedSnapshot:
        time = self.get_time()
        storms = filter(is_in_outbreak, get_storms(time))
        messages = [*create_storm_warnings(storms, time), *create_area_alerts(time)]
        return decode_feed(encode_feed([create_feature(message) for message in messages], time), time)


def reject_zone_request(zone_id: str) -> shapely.MultiPolygon:
    raise NotFoundError(f"zone {zone_id} is not simulated: every simulated alert has a polygon")


def create_simulated_alert_sources(clock: Clock) -> AlertSources:
    feeds: list[AlertFeed] = [
        SimulatedFeed(clock),
        SimulatedCanadianFeed(clock),
        SimulatedAustralianFeed(clock),
    ]
    return AlertSources(feeds, reject_zone_request, create_watch_text, SimulatedArchive())
