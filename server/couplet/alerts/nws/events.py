"""The NWS events that Couplet serves, and their Valid Time Event Code (VTEC)."""

import re
from dataclasses import dataclass

from couplet.alerts.schemas import AlertKind, Phenomenon


@dataclass(frozen=True)
class EventType:
    kind: AlertKind
    phenomenon: Phenomenon
    # VTEC phenomenon and significance.
    code: str | None


EVENT_TYPES = {
    "Tornado Warning": EventType("warning", "tornado", "TO.W"),
    "Extreme Wind Warning": EventType("warning", "extremeWind", "EW.W"),
    "Severe Thunderstorm Warning": EventType("warning", "thunderstorm", "SV.W"),
    "Flash Flood Warning": EventType("warning", "flashFlood", "FF.W"),
    "Snow Squall Warning": EventType("warning", "snowSquall", "SQ.W"),
    "Special Marine Warning": EventType("warning", "marine", "MA.W"),
    "Hurricane Warning": EventType("warning", "hurricane", "HU.W"),
    "Typhoon Warning": EventType("warning", "hurricane", "TY.W"),
    "Storm Surge Warning": EventType("warning", "stormSurge", "SS.W"),
    "Tropical Storm Warning": EventType("warning", "tropicalStorm", "TR.W"),
    "Tornado Watch": EventType("watch", "tornado", "TO.A"),
    "Severe Thunderstorm Watch": EventType("watch", "thunderstorm", "SV.A"),
    "Hurricane Watch": EventType("watch", "hurricane", "HU.A"),
    "Typhoon Watch": EventType("watch", "hurricane", "TY.A"),
    "Storm Surge Watch": EventType("watch", "stormSurge", "SS.A"),
    "Tropical Storm Watch": EventType("watch", "tropicalStorm", "TR.A"),
    "Special Weather Statement": EventType("statement", "other", None),
}
TROPICAL_PHENOMENA = {"hurricane", "stormSurge", "tropicalStorm"}
ENDING_ACTIONS = {"CAN", "EXP", "UPG"}
VTEC_PATTERN = re.compile(r"/([OTEX])\.([A-Z]{3})\.([A-Z]{4})\.([A-Z]{2}\.[A-Z])\.(\d{4})\.")


@dataclass(frozen=True)
class Vtec:
    is_operational: bool
    action: str
    office: str
    code: str
    event_number: int

    @property
    def is_national_watch(self) -> bool:
        """The Storm Prediction Center numbers the convective watches of the contiguous states."""
        return self.code in ("TO.A", "SV.A") and self.office.startswith("K")


def find_vtec(text: str, code: str | None) -> Vtec | None:
    """Return the VTEC for `code`. An upgrade also carries the VTEC of the event that it ends."""
    for product_class, action, office, found_code, event_number in VTEC_PATTERN.findall(text):
        if found_code == code:
            return Vtec(product_class == "O", action, office, found_code, int(event_number))
    return None
