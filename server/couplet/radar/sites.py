import csv
from datetime import date
from functools import cache, lru_cache
from pathlib import Path

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from couplet.errors import InvalidParameterError
from couplet.radar.models import RadarSiteRow
from couplet.radar.schemas import RadarSite

SITES_PATH = Path(__file__).with_name("sites.csv")
# The columns that all sites of a network share.
NETWORK_COLUMNS: dict[str, dict[str, object]] = {
    "WSR-88D": {"range_m": 230_000, "provider_ids": ["noaa", "nws", "iowa"]},
    "TDWR": {"range_m": 90_000, "provider_ids": ["noaa", "nws", "iowa"]},
    "DWD": {"range_m": 180_000, "provider_ids": ["dwd"]},
    "FMI": {"range_m": 250_000, "provider_ids": ["fmi"]},
    "DMI": {"range_m": 240_000, "provider_ids": ["dmi"]},
    "ECCC": {"range_m": 240_000, "provider_ids": ["eccc"]},
}


@cache
def get_bundled_sites() -> list[RadarSite]:
    """Return the seed of the `radar_sites` table, which is also the app's offline copy."""
    with SITES_PATH.open(encoding="utf-8") as file:
        rows = [{column: text or None for column, text in row.items()} for row in csv.DictReader(file)]
    return [RadarSite.model_validate({**row, **NETWORK_COLUMNS[row["network"] or ""]}) for row in rows]


def load_sites(database: Engine) -> list[RadarSite]:
    with Session(database) as session:
        rows = session.scalars(select(RadarSiteRow).order_by(RadarSiteRow.id))
        return [RadarSite.model_validate(row, from_attributes=True) for row in rows]


@lru_cache(maxsize=1024)
def load_site(database: Engine, site_id: str) -> RadarSite:
    """Cached, so that a site that has been requested stays live while PostgreSQL is down."""
    with Session(database) as session:
        row = session.get(RadarSiteRow, site_id)
        if row is None:
            raise InvalidParameterError("site", f"{site_id} is not a known site id")
        return RadarSite.model_validate(row, from_attributes=True)


def is_operating(site: RadarSite, day: date) -> bool:
    """Both validity dates are inclusive."""
    return (site.valid_from or date.min) <= day <= (site.valid_until or date.max)
