"""Create the radar site table and seed it"""

import sqlalchemy as sa
from alembic import op

from couplet.radar.sites import get_bundled_sites

revision = "0001"
down_revision = None


def upgrade() -> None:
    table = op.create_table(
        "radar_sites",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("state", sa.String()),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("network", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("elevation_m", sa.Double(), nullable=True),
        sa.Column("tower_height_m", sa.Double()),
        sa.Column("range_m", sa.Double(), nullable=False),
        sa.Column("provider_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("valid_from", sa.Date()),
        sa.Column("valid_until", sa.Date()),
    )
    op.bulk_insert(
        table, [site.model_dump(include=set(table.c.keys()), by_alias=False) for site in get_bundled_sites()]
    )


def downgrade() -> None:
    op.drop_table("radar_sites")
