"""US upper-air stations, for the simulated weather and the replayed station list."""

import csv
from functools import cache
from pathlib import Path

from couplet.soundings.schemas import SoundingStation


class LaunchSite(SoundingStation):
    country: str | None = "US"
    elevation_m: float


@cache
def get_launch_sites() -> dict[str, LaunchSite]:
    with Path(__file__).with_name("stations.csv").open(encoding="utf-8") as file:
        return {
            row["id"]: LaunchSite.model_validate({name: value or None for name, value in row.items()})
            for row in csv.DictReader(file)
        }
