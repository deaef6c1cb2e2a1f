from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class AlertZone(Base):
    __tablename__ = "alert_zones"

    id: Mapped[str] = mapped_column(primary_key=True)
    geometry_wkb: Mapped[bytes]
    fetched_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
