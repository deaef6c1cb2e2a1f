"""Reads the hazard tags in the `parameters` of an api.weather.gov alert."""

import re
from collections.abc import Mapping

from pydantic import ValidationError

from couplet.alerts.schemas import Hazards, StormMotion
from couplet.units import MPH_PER_KNOT, MPS_PER_KNOT

NUMBER = r"\d{0,3}\.?\d{1,6}"
MOTION_PATTERN = re.compile(
    r"(?P<time>[^.]+)\.\.\..*?(?P<from_deg>\d{1,3})DEG\.\.\.(?P<speed_kt>\d{1,3})KT\.\.\.(?P<positions>.*)"
)
DAMAGE_THREAT_KEYS = (
    "tornadoDamageThreat",
    "thunderstormDamageThreat",
    "flashFloodDamageThreat",
    "snowSquallImpact",
)


def parse_number(text: str) -> float | None:
    match = re.search(NUMBER, text)
    return float(match[0]) if match else None


def parse_wind_mph(text: str) -> float | None:
    speed = parse_number(text)
    is_in_knots = re.search("KT|KNOT", text) is not None
    return round(speed * MPH_PER_KNOT) if speed and is_in_knots else speed


def parse_motion(text: str, is_east_longitude: bool) -> StormMotion | None:
    if (match := MOTION_PATTERN.fullmatch(text)) is None:
        return None
    pairs = re.findall(f"(-?{NUMBER}),(-?{NUMBER})", match["positions"])
    positions = [(abs(float(lon)) if is_east_longitude else float(lon), float(lat)) for lat, lon in pairs]
    try:
        return StormMotion.model_validate(
            {
                "time": match["time"],
                "heading_deg": (int(match["from_deg"]) + 180) % 360,
                "speed_mps": round(int(match["speed_kt"]) * MPS_PER_KNOT, 1),
                "positions": positions,
            }
        )
    except ValidationError:
        return None


def parse_hazards(parameters: Mapping[str, str], is_east_longitude: bool) -> Hazards:
    """A tag that cannot be read is omitted, so that the warning itself is still served."""
    tags = {key: value.upper() for key, value in parameters.items()}
    hail, wind = tags.get("maxHailSize", ""), tags.get("maxWindGust", "")
    return Hazards(
        hail_in=parse_number(hail),
        is_hail_upper_bound=hail.startswith(("UP TO", "<")),
        wind_mph=parse_wind_mph(wind),
        is_wind_upper_bound=wind.startswith(("UP TO", "<")),
        tornado=tags.get("tornadoDetection"),
        waterspout=tags.get("waterspoutDetection"),
        flash_flood=tags.get("flashFloodDetection"),
        snow_squall=tags.get("snowSquallDetection"),
        damage_threat=next((tags[key] for key in DAMAGE_THREAT_KEYS if key in tags), None),
        motion=parse_motion(tags.get("eventMotionDescription", ""), is_east_longitude),
    )
