import csv
from datetime import date
from functools import cache
from pathlib import Path

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from couplet.errors import InvalidParameterError
from couplet.radar.models import RadarSiteRow
from couplet.radar.schemas import RadarSite

SITES_PATH = Path(__file__).with_name("sites.csv")
RANGE_BY_NETWORK_M = {"WSR-88D": 230_000, "TDWR": 90_000}


@cache
def get_bundled_sites() -> list[RadarSite]:
    """Return the seed of the `radar_sites` table, which is also the app's offline copy."""
    with SITES_PATH.open(encoding="utf-8") as file:
        rows = [{column: text or None for column, text in row.items()} for row in csv.DictReader(file)]
    return [
        RadarSite.model_validate(
            {**row, "provider_ids": ["noaa"], "range_m": RANGE_BY_NETWORK_M[row["network"] or ""]}
        )
        for row in rows
    ]


def load_sites(database: Engine) -> list[RadarSite]:
    with Session(database) as session:
        rows = session.scalars(select(RadarSiteRow).order_by(RadarSiteRow.id))
        return [RadarSite.model_validate(row, from_attributes=True) for row in rows]


def load_site(database: Engine, site_id: str) -> RadarSite:
    with Session(database) as session:
        row = session.get(RadarSiteRow, site_id)
        if row is None:
            raise InvalidParameterError("site", f"{site_id} is not a known site id")
        return RadarSite.model_validate(row, from_attributes=True)


def is_operating(site: RadarSite, day: date) -> bool:
    """Both validity dates are inclusive."""
    return (site.valid_from or date.min) <= day <= (site.valid_until or date.max)
