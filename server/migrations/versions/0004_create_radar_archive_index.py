"""Create the index of the radar archive"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "radar_archive_days",
        sa.Column("site_id", sa.String(), nullable=False),
        sa.Column("feed_id", sa.String(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("site_id", "feed_id", "day"),
    )
    op.create_table(
        "radar_archive_volumes",
        sa.Column("site_id", sa.String(), nullable=False),
        sa.Column("feed_id", sa.String(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("locator", sa.String(), nullable=False),
        sa.Column("indexed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cuts", JSONB(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("site_id", "feed_id", "day", "start_time"),
        sa.ForeignKeyConstraint(
            ["site_id", "feed_id", "day"],
            ["radar_archive_days.site_id", "radar_archive_days.feed_id", "radar_archive_days.day"],
            ondelete="CASCADE",
        ),
    )


def downgrade() -> None:
    op.drop_table("radar_archive_volumes")
    op.drop_table("radar_archive_days")
