"""Simulated Canadian and Australian alerts, which are reissued on each hour."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.alerts.canada.decoder import decode_geomet_feed
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.schemas import Position
from couplet.clock import Clock
from dev.alerts.area_alerts import AreaAlert, create_ring
from dev.alerts.features import SIMULATION_CREDIT, SIMULATION_NOTICE
from dev.alerts.world_formats import WorldAlert, encode_bom_document, encode_geomet_feed

DURATION = timedelta(hours=2)


@dataclass(frozen=True)
class Example:
    id: str
    name: str
    area_name: str
    center: Position | None
    radius_km: float = 0
    risk_color: str = ""


CANADIAN_EXAMPLES = (
    Example("1", "Tornado Warning", "Barrie - Collingwood - Hillsdale, ON", (-79.8, 44.35), 16, "red"),
    Example("2", "Severe Thunderstorm Warning", "Guelph - Erin, ON", (-80.2, 43.65), 26, "yellow"),
    Example("3", "Tornado Watch", "Southern Ontario", (-80.3, 44.1), 60, "orange"),
    Example("4", "Severe Thunderstorm Warning", "City of Calgary, AB", (-114.05, 51.05), 24, "orange"),
    Example("5", "Special Weather Statement", "Peterborough - Kawartha Lakes, ON", (-78.4, 44.45), 30),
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


@dataclass(frozen=True)
class SimulatedCanadianFeed:
    get_time: Clock
    id: str = "simulated-ca"
    country: str = "CA"
    credit: str = SIMULATION_CREDIT

    def fetch_snapshot(self) -> FeedSnapshot:
        time = self.get_time()
        alerts = (create_world_alert(example, time) for example in CANADIAN_EXAMPLES)
        return decode_geomet_feed(encode_geomet_feed(alerts), time)


@dataclass(frozen=True)
class SimulatedAustralianFeed:
    get_time: Clock
    id: str = "simulated-au"
    country: str = "AU"
    credit: str = SIMULATION_CREDIT

    def fetch_snapshot(self) -> FeedSnapshot:
        time = self.get_time()
        alerts = (create_world_alert(example, time) for example in AUSTRALIAN_EXAMPLES)
        messages = (decode_cap_document(encode_bom_document(alert)) for alert in alerts)
        return FeedSnapshot(generated=time, messages=[message for message in messages if message])
