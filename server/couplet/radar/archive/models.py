from datetime import date, datetime

from sqlalchemy import DateTime, ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class ArchiveDayRow(Base):
    """A UTC day whose volumes have been listed."""

    __tablename__ = "radar_archive_days"

    site_id: Mapped[str] = mapped_column(primary_key=True)
    feed_id: Mapped[str] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    listed_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class ArchiveVolumeRow(Base):
    __tablename__ = "radar_archive_volumes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["site_id", "feed_id", "day"],
            [ArchiveDayRow.site_id, ArchiveDayRow.feed_id, ArchiveDayRow.day],
            ondelete="CASCADE",
        ),
    )

    site_id: Mapped[str] = mapped_column(primary_key=True)
    feed_id: Mapped[str] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    start_time: Mapped[datetime] = mapped_column(DateTime(timezone=True), primary_key=True)
    locator: Mapped[str]
    # Null until the volume has been read.
    indexed_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    # Null with `indexed_at` set means that the volume is unreadable.
    cuts: Mapped[list[object] | None] = mapped_column(JSONB(none_as_null=True))
