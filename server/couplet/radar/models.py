from datetime import date

from sqlalchemy import ARRAY, String
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class RadarSiteRow(Base):
    __tablename__ = "radar_sites"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    state: Mapped[str | None]
    country: Mapped[str]
    network: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    elevation_m: Mapped[float | None]
    tower_height_m: Mapped[float | None]
    range_m: Mapped[float]
    provider_ids: Mapped[list[str]] = mapped_column(ARRAY(String))
    valid_from: Mapped[date | None]
    valid_until: Mapped[date | None]
