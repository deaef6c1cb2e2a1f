"""Watches, and one example of each alert type that the simulated supercells do not cause."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import numpy as np
import shapely

from couplet.alerts.schemas import Position
from couplet.radar.sites import get_bundled_sites
from dev.alerts.features import SIMULATION_NOTICE, SimulatedMessage, offset_position
from dev.storms import EPOCH

REISSUE_INTERVAL = timedelta(hours=4)
DURATION = REISSUE_INTERVAL + timedelta(minutes=3)
# Event numbers of one reissue stay below this count, so a number identifies its entry of AREA_ALERTS.
NUMBERS_PER_REISSUE = 25
COUNTY_SIZE_DEG = 0.4


@dataclass(frozen=True)
class AreaAlert:
    event: str
    site_id: str
    hazard: str
    radius_km: float
    east_km: float = 0
    tags: dict[str, str] = field(default_factory=dict)


FLOOD_TAGS = {"flashFloodDetection": "RADAR INDICATED"}
FLOOD_EMERGENCY_TAGS = {"flashFloodDetection": "OBSERVED", "flashFloodDamageThreat": "CATASTROPHIC"}
MARINE_TAGS = {"maxWindGust": "40 KTS", "waterspoutDetection": "POSSIBLE"}
SNOW_SQUALL_TAGS = {"snowSquallDetection": "RADAR INDICATED", "snowSquallImpact": "SIGNIFICANT"}
AREA_ALERTS = (
    AreaAlert("Tornado Watch", "KTLX", "Several tornadoes and very large hail are likely", 150),
    AreaAlert("Tornado Watch", "KBMX", "THIS IS A PARTICULARLY DANGEROUS SITUATION", 150),
    AreaAlert("Severe Thunderstorm Watch", "KOAX", "Large hail and damaging gusts are likely", 160),
    AreaAlert("Severe Thunderstorm Watch", "KIND", "Widespread damaging gusts are likely", 140),
    AreaAlert("Flash Flood Warning", "KSGF", "Up to 4 inches of rain have fallen", 28, -30, FLOOD_TAGS),
    AreaAlert("Flash Flood Warning", "KLZK", "Water rescues are in progress", 22, -25, FLOOD_EMERGENCY_TAGS),
    AreaAlert("Special Marine Warning", "KTBW", "Waterspouts can overturn boats", 30, -75, MARINE_TAGS),
    AreaAlert("Snow Squall Warning", "KBUF", "Visibility is near zero", 25, 30, SNOW_SQUALL_TAGS),
    AreaAlert("Extreme Wind Warning", "KAMX", "Eyewall winds exceed 115 mph", 18),
    AreaAlert("Hurricane Warning", "KAMX", "Hurricane conditions are expected", 70),
    AreaAlert("Storm Surge Warning", "KBYX", "A surge of 6 to 9 feet is expected", 35),
    AreaAlert("Tropical Storm Warning", "KMLB", "Tropical storm conditions are expected", 60),
    AreaAlert("Typhoon Warning", "PGUA", "Typhoon conditions are expected", 40),
    AreaAlert("Hurricane Watch", "KJAX", "Hurricane conditions are possible", 70),
    AreaAlert("Storm Surge Watch", "KCLX", "A surge of 3 to 5 feet is possible", 35, 60),
    AreaAlert("Tropical Storm Watch", "KLTX", "Tropical storm conditions are possible", 60),
    AreaAlert("Special Weather Statement", "KVNX", "Pea size hail is possible", 25, -70),
)


def create_ring(alert: AreaAlert, site_position: Position) -> list[Position]:
    center = offset_position(site_position, 90, alert.east_km, 0)
    corners = ((1.1, 0.7), (0.9, -0.8), (-0.3, -0.9), (-1.1, -0.6), (-1.0, 0.8))
    ring = [
        offset_position(center, 35, forward * alert.radius_km, left * alert.radius_km)
        for forward, left in corners
    ]
    if not alert.event.endswith("Watch"):
        return ring
    # A watch follows county lines, which a grid imitates.
    lons, lats = (origin + np.arange(-8, 9) * COUNTY_SIZE_DEG for origin in center)
    counties = shapely.box(lons[:-1, None], lats[:-1], lons[1:, None], lats[1:])
    outline = shapely.union_all(counties[shapely.intersects(counties, shapely.Polygon(ring))]).simplify(0)
    return [(lon, lat) for lon, lat in shapely.get_coordinates(outline.boundary).tolist()[:-1]]


def create_area_alerts(time: datetime) -> Iterator[SimulatedMessage]:
    sites_by_id = {site.id: site for site in get_bundled_sites()}
    newest_reissue_index = (time - EPOCH) // REISSUE_INTERVAL
    for reissue_index in (newest_reissue_index - 1, newest_reissue_index):
        issued = EPOCH + reissue_index * REISSUE_INTERVAL
        for alert_index, alert in enumerate(AREA_ALERTS if time <= issued + DURATION else ()):
            site = sites_by_id[alert.site_id]
            yield SimulatedMessage(
                event=alert.event,
                site=site,
                event_number=(reissue_index % 20 + 1) * NUMBERS_PER_REISSUE + alert_index,
                first_issued=issued,
                issued=issued,
                expires=issued + DURATION,
                ring=create_ring(alert, (site.lon, site.lat)),
                description=f"* {alert.event} for the area near {site.name}.\n\n"
                f"* Until {issued + DURATION:%H%M} UTC.\n\nHAZARD...{alert.hazard}.",
                instruction="Stay informed, and be ready to act when conditions change.",
                tags=alert.tags,
            )


def create_watch_text(watch_number: int) -> str:
    alert = AREA_ALERTS[watch_number % NUMBERS_PER_REISSUE]
    return f"{alert.event} Number {watch_number}\n\n{SIMULATION_NOTICE}\n\n...{alert.hazard}..."
