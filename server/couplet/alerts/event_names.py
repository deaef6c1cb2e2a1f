"""The Canadian and Australian events that Couplet serves. Their feeds name an event in words."""

from dataclasses import dataclass

from couplet.alerts.schemas import AlertKind, Phenomenon

PHENOMENA_BY_NAME: dict[str, Phenomenon] = {
    "tornado": "tornado",
    "severe thunderstorm": "thunderstorm",
    "flash flood": "flashFlood",
    "snow squall": "snowSquall",
    "hurricane": "hurricane",
    "tropical cyclone": "hurricane",
    "storm surge": "stormSurge",
    "tropical storm": "tropicalStorm",
    "severe weather": "other",
}


@dataclass(frozen=True)
class NamedEvent:
    kind: AlertKind
    phenomenon: Phenomenon
    name: str


def find_event(description: str, alert_type: str) -> NamedEvent | None:
    """`description` contains the event's name, and `alert_type` is `warning`, `watch` or another type."""
    text = description.lower().replace("snowsquall", "snow squall")
    if "special weather statement" in text:
        return NamedEvent("statement", "other", "Special Weather Statement")
    if alert_type not in ("warning", "watch"):
        return None
    kind: AlertKind = "watch" if alert_type == "watch" else "warning"
    for name, phenomenon in PHENOMENA_BY_NAME.items():
        if name in text:
            return NamedEvent(kind, phenomenon, f"{name} {kind}".title())
    return None
