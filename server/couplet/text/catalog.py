"""The bulletins and outlooks that exist upstream. A PIL is the NWS identifier of a kind of bulletin."""

from dataclasses import dataclass
from typing import Literal

from couplet.text.schemas import OutlookKey, OutlookType, TextType


@dataclass(frozen=True)
class BulletinType:
    # Either six-character PILs, or one three-character prefix: the archive accepts no mixture.
    titles_by_pil: dict[str, str]
    # A national bulletin is fetched for all offices. A day of a routine one is too large for that.
    scope: Literal["national", "event", "routine"]


BULLETIN_TYPES: dict[TextType, BulletinType] = {
    "discussion": BulletinType(
        {"SWOMCD": "Mesoscale Discussion", "FFGMPD": "Precipitation Discussion"}, "national"
    ),
    "outlook": BulletinType(
        {
            "SWODY1": "Day 1 Convective Outlook",
            "SWODY2": "Day 2 Convective Outlook",
            "SWODY3": "Day 3 Convective Outlook",
            "SWOD48": "Day 4-8 Convective Outlook",
            "FWDDY1": "Day 1 Fire Weather Outlook",
            "FWDDY2": "Day 2 Fire Weather Outlook",
            "QPFERD": "Excessive Rainfall Outlook",
        },
        "national",
    ),
    "watch": BulletinType({"SEL": "Watch"}, "national"),
    "statement": BulletinType({"SPS": "Special Weather Statement"}, "event"),
    "tornadoWarning": BulletinType({"TOR": "Tornado Warning"}, "event"),
    "thunderstormWarning": BulletinType({"SVR": "Severe Thunderstorm Warning"}, "event"),
    "flashFloodWarning": BulletinType({"FFW": "Flash Flood Warning"}, "event"),
    "forecastDiscussion": BulletinType({"AFD": "Area Forecast Discussion"}, "routine"),
    "hazardOutlook": BulletinType({"HWO": "Hazardous Weather Outlook"}, "routine"),
    "stormReport": BulletinType({"LSR": "Local Storm Report"}, "routine"),
    "publicInformation": BulletinType({"PNS": "Public Information Statement"}, "routine"),
}
CURRENT_TYPES: tuple[TextType, ...] = ("discussion", "statement", "outlook")

OUTLOOKS_BY_PIL = {
    "SWODY1": OutlookKey(type="convective", day=1),
    "SWODY2": OutlookKey(type="convective", day=2),
    "SWODY3": OutlookKey(type="convective", day=3),
    "SWOD48": OutlookKey(type="convective", day=4),
    "FWDDY1": OutlookKey(type="fire", day=1),
    "FWDDY2": OutlookKey(type="fire", day=2),
    "QPFERD": OutlookKey(type="rainfall", day=1),
}
OUTLOOK_DAY_COUNTS: dict[OutlookType, int] = {
    "convective": 8,
    "tornado": 2,
    "hail": 2,
    "wind": 2,
    "fire": 2,
    "rainfall": 5,
}
LAST_CATEGORICAL_DAY = 3
