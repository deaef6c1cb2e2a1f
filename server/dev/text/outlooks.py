"""Outlooks centred on the simulated outbreak."""

from datetime import date, timedelta

import numpy as np
import shapely

from couplet.layers.features.segments import HOUR
from couplet.text.schemas import AreaGeometry, Outlook, OutlookKey, RiskArea, RiskLevel
from couplet.text.store import DAY, get_midnight

INTENSITY_GROUP_START = date(2026, 3, 3)
ANGLES = np.linspace(0, 2 * np.pi, 96)
# (label, radius in degrees), lowest level first.
LEVELS = {
    "convective": [("TSTM", 11), ("MRGL", 6.2), ("SLGT", 4.4), ("ENH", 3), ("MDT", 1.9), ("HIGH", 0.9)],
    "tornado": [("0.02", 5.6), ("0.05", 4), ("0.10", 2.8), ("0.15", 1.8), ("0.30", 0.9)],
    "hail": [("0.05", 6.2), ("0.15", 4.2), ("0.30", 2.7), ("0.45", 1.4)],
    "wind": [("0.05", 6), ("0.15", 4.4), ("0.30", 2.4)],
    "fire": [("ELEV", 3.2), ("CRIT", 1.9), ("EXTM", 0.8)],
    "rainfall": [("MRGL", 5), ("SLGT", 3), ("MDT", 1.3)],
}
EXTENDED_LEVELS = {4: [("0.15", 3.6), ("0.30", 1.6)], 5: [("0.15", 2.8)]}
CENTERS = {"fire": (-105.5, 33.8), "rainfall": (-94.5, 36.2)}
OUTBREAK_CENTER = (-97.3, 35.5)
# (issue hour, first valid hour), from midnight of the first day.
DAY_1_HOURS = [(6, 12), (12.9, 13), (16.4, 16.5), (19.9, 20), (24.9, 25)]
LATER_DAY_HOURS = [(6, 12), (17.5, 12)]


def get_levels(key: OutlookKey, valid_date: date) -> list[tuple[str, float]]:
    if key.type == "convective" and key.day > 3:
        return EXTENDED_LEVELS.get(key.day, [])
    if key.type == "fire" and key.day > 1:
        return []
    levels = LEVELS[key.type][: max(0, len(LEVELS[key.type]) - key.day + 1)]
    if key.type not in ("tornado", "hail", "wind"):
        return levels
    is_grouped = valid_date >= INTENSITY_GROUP_START
    return [*levels, *([("CIG1", 2.5), ("CIG2", 1.2)] if is_grouped else [("SIGN", 2.5)])]


def create_area(key: OutlookKey, valid_date: date, label: str, radius_deg: float) -> RiskArea:
    phase = valid_date.toordinal()
    radii = radius_deg * (1 + 0.09 * np.sin(3 * ANGLES + phase) + 0.04 * np.sin(5 * ANGLES + 2 * phase))
    lon, lat = CENTERS.get(key.type, OUTBREAK_CENTER)
    east, north = radii * np.cos(ANGLES), radii * np.sin(ANGLES)
    ring = np.column_stack([lon + 1.5 * (key.day - 1) + 1.15 * east + 0.45 * north, lat + 0.9 * north])
    coordinates = shapely.get_coordinates(shapely.Polygon(ring.round(2))).tolist()
    return RiskArea(geometry=AreaGeometry(coordinates=[[coordinates]]), properties=RiskLevel(label=label))


def create_outlooks(key: OutlookKey, valid_date: date) -> list[Outlook]:
    """Return every issuance for `valid_date`, oldest first, including those that are still to come."""
    midnight = get_midnight(valid_date)
    areas = [create_area(key, valid_date, *level) for level in get_levels(key, valid_date)]
    return [
        Outlook(
            features=areas,
            issued=midnight - (key.day - 1) * DAY + timedelta(hours=issue_hour),
            valid_from=midnight + timedelta(hours=valid_hour),
            expires=midnight + 36 * HOUR,
            note="Predictability Too Low" if key.day > 5 else None,
        )
        for issue_hour, valid_hour in (DAY_1_HOURS if key.day == 1 else LATER_DAY_HOURS)
    ]
