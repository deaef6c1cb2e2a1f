"""The properties of the IEM features that the archive reads."""

from pydantic import BaseModel

from couplet.schemas import UtcTime

# For example 202405062133-KOUN-WFUS54-TOROUN, with an optional correction indicator.
PRODUCT_ID_PATTERN = r"^\d{12}-[A-Z0-9]{4}-[A-Z0-9]{6}-[A-Z0-9]{3,6}(-[A-Z]{3})?$"


class WarningKey(BaseModel, frozen=True):
    wfo: str
    phenomena: str
    significance: str
    eventid: int


class WarningProperties(WarningKey, frozen=True):
    """One polygon of a warning, from `sbw_interval`."""

    status: str
    locations: str | None = None
    # The event's times are absent from some updates.
    utc_issue: UtcTime | None = None
    utc_expire: UtcTime | None = None
    utc_polygon_begin: UtcTime
    utc_polygon_end: UtcTime
    product_id: str | None = None


class TagProperties(WarningKey, frozen=True):
    """The tags of one polygon, from `sbw.geojson`."""

    polygon_begin: UtcTime
    hailtag: float | None = None
    windtag: float | None = None
    tornadotag: str | None = None
    waterspouttag: str | None = None
    damagetag: str | None = None
    floodtag_damage: str | None = None
    is_pds: bool | None = None
    is_emergency: bool | None = None


class WatchProperties(BaseModel):
    type: str
    num: int
    utc_issued: UtcTime
    utc_expired: UtcTime
