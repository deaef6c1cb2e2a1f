"""Simulated Canadian and Australian alerts. Those that follow no storm are reissued on each hour."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.alerts.canada.decoder import decode_geomet_feed
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.messages import AlertMessage, FeedSnapshot
from couplet.alerts.schemas import Position
from couplet.clock import Clock
from dev.alerts.area_alerts import AreaAlert, create_ring
from dev.alerts.features import SIMULATION_CREDIT, SIMULATION_NOTICE, SimulatedMessage
from dev.alerts.storm_warnings import TORNADO, create_storm_warnings
from dev.alerts.world_formats import WorldAlert, encode_bom_document, encode_geomet_feed
from dev.storms import get_long_range_sites, get_site_storms

DURATION = timedelta(hours=2)
WARNED_SITE_IDS = ("CASKR", "CASET", "CASSM")


@dataclass(frozen=True)
class Example:
    id: str
    name: str
    area_name: str
    center: Position | None
    radius_km: float = 0
    risk_color: str = ""


CANADIAN_EXAMPLES = (
    Example("1", "Tornado Watch", "Southern Ontario", (-80.2, 43.9), 90, "orange"),
    Example("2", "Special Weather Statement", "Peterborough - Kawartha Lakes, ON", (-78.4, 44.45), 30),
)
AUSTRALIAN_EXAMPLES = (
    Example("IDN21035", "Severe Thunderstorm Warning", "Sydney and Greater Wollongong", (150.9, -34.1), 35),
    Example("IDQ21033", "Severe Thunderstorm Warning", "Darling Downs and Granite Belt", None),
)


def create_world_alert(example: Example, time: datetime) -> WorldAlert:
    issued = time.replace(minute=0, second=0, microsecond=0)
    shape = AreaAlert(example.name, "", "", example.radius_km)
    return WorldAlert(
        id=example.id,
        name=example.name,
        area_name=example.area_name,
        issued=issued,
        expires=issued + DURATION,
        text=f"{SIMULATION_NOTICE}\n\nStorms in this area can produce damaging wind, large hail and "
        "heavy rain.\n\nTake cover immediately if threatening weather approaches.",
        ring=create_ring(shape, example.center) if example.center else (),
        risk_color=example.risk_color,
    )


def convert_storm_warning(message: SimulatedMessage) -> WorldAlert:
    thunderstorm_color = "orange" if "thunderstormDamageThreat" in message.tags else "yellow"
    return WorldAlert(
        id=f"{message.site.id}-{message.event_number}",
        name=message.event,
        area_name=f"Near {message.site.name}, {message.site.state}",
        issued=message.issued,
        expires=message.expires,
        text=f"{SIMULATION_NOTICE}\n\n{message.description}\n\n{message.instruction}",
        ring=message.ring,
        risk_color="red" if message.event == TORNADO.event else thunderstorm_color,
    )


def create_canadian_warnings(time: datetime) -> list[WorldAlert]:
    sites = (site for site in get_long_range_sites() if site.id in WARNED_SITE_IDS)
    storms = (storm for site in sites for storm in get_site_storms(site, time))
    warnings = map(convert_storm_warning, create_storm_warnings(storms, time))
    # GeoMet has only the newest message of a warning, which comes last.
    return list({(warning.id, warning.name): warning for warning in warnings}.values())


def create_snapshot(messages: Iterable[AlertMessage | None], time: datetime) -> FeedSnapshot:
    labelled = [
        message.model_copy(update={"office": f"Simulated {message.office}"})
        for message in messages
        if message
    ]
    return FeedSnapshot(generated=time, messages=labelled)


@dataclass(frozen=True)
class SimulatedCanadianFeed:
    get_time: Clock
    id: str = "simulated-ca"
    country: str = "CA"
    credit: str = SIMULATION_CREDIT

    def fetch_snapshot(self) -> FeedSnapshot:
        time = self.get_time()
        alerts = (create_world_alert(example, time) for example in CANADIAN_EXAMPLES)
        content = encode_geomet_feed([*create_canadian_warnings(time), *alerts])
        return create_snapshot(decode_geomet_feed(content, time).messages, time)


@dataclass(frozen=True)
class SimulatedAustralianFeed:
    get_time: Clock
    id: str = "simulated-au"
    country: str = "AU"
    credit: str = SIMULATION_CREDIT

    def fetch_snapshot(self) -> FeedSnapshot:
        time = self.get_time()
        alerts = (create_world_alert(example, time) for example in AUSTRALIAN_EXAMPLES)
        return create_snapshot((decode_cap_document(encode_bom_document(alert)) for alert in alerts), time)
