"""Patterns of the text tables in the attribute products."""

import re
from typing import Any

from couplet.tracks.schemas import Bound, CellMotion, StormTrack
from couplet.units import MM_PER_INCH, MPS_PER_KNOT

BOUNDS: dict[str, Bound] = {"<": "<", ">": ">"}

CELL_ID = r"(?P<cell_id>[A-Z]\d)"
# A circulation or TVS outside every cell has the id "??".
OPTIONAL_CELL_ID = r"(?:(?P<cell_id>[A-Z]\d)|\?\?)"
POSITION = r"(?P<azimuth>\d+)/ *(?P<range>\d+)"
MOTION = r"(?:(?P<from_deg>\d+)/ *(?P<knots>\d+)|NEW)"
HAIL = r"(?:(?P<posh>\d+)[/ ] *(?P<poh>\d+)[/ ] *(?P<hail_bound>[<>]?) *(?P<inches>\d+\.\d+)|UNKNOWN)"

NST_ROW = re.compile(rf"^ *{CELL_ID} +{POSITION} +{MOTION}", re.MULTILINE)
NST_FORECAST_INTERVAL = re.compile(r"(\d+) +\(MIN\) FORECAST INTERVAL")
NHI_ROW = re.compile(rf"^ *{CELL_ID} +{HAIL}", re.MULTILINE)
NTV_ROW = re.compile(rf"^ *E?TVS +{OPTIONAL_CELL_ID} +{POSITION}", re.MULTILINE)
# "L" marks a low-core circulation and "S" a shallow one.
NMD_ROW = re.compile(
    rf"^ *(?P<id>\d+) +{POSITION} +(?P<rank>\d+)[LS]? +{OPTIONAL_CELL_ID} .* (?P<tvs>[YN]) ", re.MULTILINE
)
NCR_ROW = re.compile(
    rf"^ *{CELL_ID} +{POSITION} +(?P<tvs>NONE|E?TVS) +(?:(?P<rank>\d+)[LS]?|NONE) +{HAIL} +(?P<vil>\d+)"
    rf" +(?P<dbz>\d+) +[\d.]+ *(?P<top_bound>[<>]?) *(?P<top_kft>\d+\.\d) +{MOTION}",
    re.MULTILINE,
)

# A packet of a symbology or graphic block, as MetPy decodes it.
Packet = dict[str, Any]


def convert_motion(from_deg: int, speed_kt: int) -> CellMotion:
    """The tables give the direction that the cell comes from."""
    return CellMotion(heading_deg=(from_deg + 180) % 360, speed_mps=round(speed_kt * MPS_PER_KNOT, 1))


def parse_motion(row: re.Match[str]) -> CellMotion | None:
    """A new cell has no motion."""
    return None if row["from_deg"] is None else convert_motion(int(row["from_deg"]), int(row["knots"]))


def add_hail(track: StormTrack, row: re.Match[str]) -> None:
    """The hail algorithm reports UNKNOWN beyond 230 km."""
    if row["poh"] is not None:
        track.hail_prob, track.severe_hail_prob = int(row["poh"]), int(row["posh"])
        track.hail_size_mm = round(float(row["inches"]) * MM_PER_INCH, 2)
        track.hail_size_bound = BOUNDS.get(row["hail_bound"])
