import csv
from functools import cache
from pathlib import Path

from couplet.radar.schemas import RadarSite

SITES_PATH = Path(__file__).with_name("sites.csv")
RANGE_BY_NETWORK_M = {"WSR-88D": 230_000, "TDWR": 90_000}


@cache
def get_bundled_sites() -> list[RadarSite]:
    defaults = {"tower_height_m": None, "provider_ids": ["noaa"], "valid_from": None, "valid_until": None}
    with SITES_PATH.open(encoding="utf-8") as file:
        return [
            RadarSite.model_validate({**defaults, **row, "range_m": RANGE_BY_NETWORK_M[row["network"]]})
            for row in csv.DictReader(file)
        ]
