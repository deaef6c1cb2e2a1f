"""Tornado and severe thunderstorm warnings that follow the simulated storms."""

import math
import random
import textwrap
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.alerts.schemas import Position
from couplet.units import METERS_PER_MILE, MPH_PER_KNOT, MPS_PER_KNOT
from dev.alerts.features import SimulatedMessage, offset_position
from dev.storms import EPOCH, METERS_PER_DEGREE, STORM_LIFETIME, Storm

# Two overlapping warnings cover the mature half of a storm's lifetime.
WARNING_INTERVAL = STORM_LIFETIME / 4
WARNING_DURATION = WARNING_INTERVAL + timedelta(minutes=3)
UPDATE_INTERVAL = WARNING_INTERVAL / 4
LAST_UPDATE_INDEX = 3
DIRECTIONS = ("north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest")
MILES_PER_DEGREE = METERS_PER_DEGREE / METERS_PER_MILE


@dataclass(frozen=True)
class Threat:
    subject: str
    source: str
    tags: dict[str, str]


@dataclass(frozen=True)
class WarningType:
    event: str
    # One for each update of a storm that reaches the highest threat.
    threats: tuple[Threat, ...]
    impact: str
    instruction: str
    # (forward_km, left_km) from the mesocyclone: at the update, and at the warning's expiry.
    rear_offsets: tuple[tuple[float, float], ...]
    front_offsets: tuple[tuple[float, float], ...]


def create_tornado_threat(subject: str, source: str, hail: str, damage_threat: str | None = None) -> Threat:
    detection = "RADAR INDICATED" if source.startswith("Radar indicated") else "OBSERVED"
    damage_tags = {"tornadoDamageThreat": damage_threat} if damage_threat else {}
    return Threat(subject, source, {"tornadoDetection": detection, "maxHailSize": hail, **damage_tags})


def create_thunderstorm_threat(hail: str, wind_mph: int, damage_threat: str | None = None) -> Threat:
    damage_tags = {"thunderstormDamageThreat": damage_threat} if damage_threat else {}
    tags = {"maxHailSize": hail, "maxWindGust": f"{wind_mph} MPH", **damage_tags}
    return Threat("a severe thunderstorm", "Radar indicated", tags)


TORNADO = WarningType(
    event="Tornado Warning",
    threats=(
        create_tornado_threat("a storm capable of producing a tornado", "Radar indicated rotation", "1.50"),
        create_tornado_threat("a confirmed tornado", "Weather spotters confirmed tornado", "1.75"),
        create_tornado_threat("a confirmed large tornado", "Radar confirmed tornado", "2.00", "CONSIDERABLE"),
        create_tornado_threat(
            "a large and destructive tornado", "Radar confirmed tornado", "2.75", "CATASTROPHIC"
        ),
    ),
    impact="Flying debris will be dangerous to anyone without shelter. Roofs and vehicles will be damaged.",
    instruction="TAKE COVER NOW! Go to a basement or an interior room on the lowest floor.",
    rear_offsets=((-6, -5), (-6, 6)),
    front_offsets=((4, 11), (5, -9)),
)
THUNDERSTORM = WarningType(
    event="Severe Thunderstorm Warning",
    threats=(
        create_thunderstorm_threat("1.00", 60),
        create_thunderstorm_threat("1.50", 60),
        create_thunderstorm_threat("2.00", 70, "CONSIDERABLE"),
        create_thunderstorm_threat("2.75", 80, "DESTRUCTIVE"),
    ),
    impact="People and animals outdoors will be injured. Expect hail and wind damage to roofs and trees.",
    instruction="For your protection, go to an interior room on the lowest floor of a building.",
    rear_offsets=((-8, -13), (-16, -4), (-11, 17)),
    front_offsets=((-4, 31), (17, 22), (12, -15)),
)


def get_direction(heading_deg: float) -> str:
    return DIRECTIONS[round(heading_deg / 45) % len(DIRECTIONS)]


def describe_storm(storm: Storm, warning_type: WarningType, threat: Threat, time: datetime) -> str:
    lon, lat = storm.get_position(time)
    east_deg, north_deg = (lon - storm.site.lon) * math.cos(math.radians(lat)), lat - storm.site.lat
    distance_mi = math.hypot(east_deg, north_deg) * MILES_PER_DEGREE
    direction = get_direction(math.degrees(math.atan2(east_deg, north_deg)))
    speed_mph = round(storm.speed_mps / MPS_PER_KNOT) * MPH_PER_KNOT
    hazard = "Tornado" if warning_type is TORNADO else f"{threat.tags['maxWindGust'].lower()} wind gusts"
    paragraphs = (
        f"At {time:%H%M} UTC, {threat.subject} was located {distance_mi:.0f} miles {direction} of the "
        f"{storm.site.name} radar, moving {get_direction(storm.heading_deg)} at {speed_mph:.0f} mph.",
        f"HAZARD...{hazard} and {threat.tags['maxHailSize']} inch hail.",
        f"SOURCE...{threat.source}.",
        f"IMPACT...{warning_type.impact}",
    )
    return "\n\n".join(textwrap.fill(paragraph, 69) for paragraph in paragraphs)


def create_ring(
    storm: Storm, warning_type: WarningType, issued: datetime, expires: datetime
) -> list[Position]:
    return [
        offset_position(
            storm.get_position(time),
            storm.heading_deg,
            forward_km * storm.size_factor,
            left_km * storm.size_factor,
        )
        for time, offsets in ((issued, warning_type.rear_offsets), (expires, warning_type.front_offsets))
        for forward_km, left_km in offsets
    ]


def create_message(
    storm: Storm, warning_type: WarningType, first_issued: datetime, update_index: int
) -> SimulatedMessage:
    issued, expires = first_issued + update_index * UPDATE_INTERVAL, first_issued + WARNING_DURATION
    peak_index = random.Random(storm.seed).choices(range(4), weights=(60, 28, 10, 2))[0]
    if storm.site.id == "KTLX":
        peak_index = LAST_UPDATE_INDEX if warning_type is TORNADO else 1
    threat = warning_type.threats[min(update_index, peak_index)]
    lon, lat = storm.get_position(issued)
    from_deg, speed_kt = (storm.heading_deg + 180) % 360, storm.speed_mps / MPS_PER_KNOT
    motion = f"{issued.isoformat()}...storm...{from_deg:03.0f}DEG...{speed_kt:.0f}KT...{lat:.2f},{lon:.2f}"
    return SimulatedMessage(
        event=warning_type.event,
        site=storm.site,
        event_number=(first_issued - EPOCH) // WARNING_INTERVAL % 9999 + 1,
        first_issued=first_issued,
        issued=issued,
        expires=expires,
        ring=create_ring(storm, warning_type, issued, expires),
        description=describe_storm(storm, warning_type, threat, issued),
        instruction=warning_type.instruction,
        tags={**threat.tags, "eventMotionDescription": motion},
    )


def is_in_outbreak(storm: Storm) -> bool:
    """Every radar has storms; warning only these keeps the national count that of a major outbreak."""
    return -103 < storm.site.lon < -82 and 29 < storm.site.lat < 44


def create_storm_warnings(storms: Iterable[Storm], time: datetime) -> Iterator[SimulatedMessage]:
    """Yield each warning's newest message and the message that it supersedes."""
    for storm in storms:
        for warning_index in (1, 2):
            first_issued = (storm.start_time + warning_index * WARNING_INTERVAL).replace(
                second=0, microsecond=0
            )
            if not first_issued <= time <= first_issued + WARNING_DURATION:
                continue
            newest_index = min((time - first_issued) // UPDATE_INTERVAL, LAST_UPDATE_INDEX)
            for warning_type in (TORNADO, THUNDERSTORM) if storm.is_tornadic else (THUNDERSTORM,):
                for update_index in range(max(0, newest_index - 1), newest_index + 1):
                    yield create_message(storm, warning_type, first_issued, update_index)
