from datetime import datetime
from typing import Literal

from pydantic import Field

from couplet.schemas import ApiModel

Bound = Literal["<", ">"]

# The NWS calls a circulation of this strength rank or more a mesocyclone.
MIN_MESOCYCLONE_RANK = 5


class Location(ApiModel):
    lat: float
    lon: float


class TrackPosition(Location):
    time: datetime


class CellMotion(ApiModel):
    heading_deg: float = Field(description="The direction that the cell moves toward.")
    speed_mps: float


class Circulation(Location):
    rank: int = Field(description="Strength rank from 1 to 25.")
    radius_m: float
    meso: bool


class StormTrack(ApiModel):
    """One storm cell in one volume. A null attribute is unknown."""

    id: str
    cell_id: str = Field(description="Follows a cell from volume to volume. The radar reuses it later.")
    time: datetime = Field(description="The start of the volume, and the time of the current position.")
    positions: list[TrackPosition] = Field(
        description="Past, current and forecast positions, oldest first. Past times are estimates."
    )
    motion: CellMotion | None = None
    hail_prob: int | None = Field(None, description="Percent, for hail of any size.")
    severe_hail_prob: int | None = Field(None, description="Percent.")
    hail_size_mm: float | None = None
    hail_size_bound: Bound | None = Field(None, description="Set when hailSizeMm is a limit of the scale.")
    tvs: bool = False
    tvs_positions: list[Location] = Field([], description="Empty when the products give no position.")
    meso: bool = False
    meso_rank: int | None = Field(None, description="Strength rank of the strongest circulation.")
    circulations: list[Circulation] = Field([], description="Includes those too weak to be a mesocyclone.")
    max_dbz: int | None = None
    vil_kg_m2: int | None = None
    top_m: int | None = Field(None, description="Height of the cell's top above the radar.")
    top_bound: Bound | None = None


class TrackVolume(ApiModel):
    time: datetime
    tracks: list[StormTrack] = Field(description="Empty when the radar detected no storms.")


class TrackPage(ApiModel):
    provider: str
    volumes: list[TrackVolume] = Field(description="Oldest first. Empty when the radar has published none.")
    next_since: datetime = Field(description="`since` of the next request; volumes up to it are final.")
    has_more: bool = Field(description="Volumes between nextSince and the newest one were left out.")
