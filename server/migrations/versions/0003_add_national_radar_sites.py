"""Add the national radar sites and the further US providers"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import insert

from couplet.radar.sites import get_bundled_sites

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    table = sa.Table("radar_sites", sa.MetaData(), autoload_with=op.get_bind())
    rows = [site.model_dump(include=set(table.c.keys()), by_alias=False) for site in get_bundled_sites()]
    statement = insert(table).values(rows)
    op.execute(
        statement.on_conflict_do_update(
            index_elements=["id"], set_={"provider_ids": statement.excluded.provider_ids}
        )
    )


def downgrade() -> None:
    op.execute("DELETE FROM radar_sites WHERE country <> 'US'")
    op.execute("UPDATE radar_sites SET provider_ids = '{noaa}'")
