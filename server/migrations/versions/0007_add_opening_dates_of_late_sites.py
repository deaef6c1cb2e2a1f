"""Add the opening dates of the sites that joined the network late"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("UPDATE radar_sites SET valid_from = '2002-01-01' WHERE id IN ('KDGX', 'KVWX')")
    op.execute("UPDATE radar_sites SET valid_from = '2011-01-01' WHERE id = 'KLGX'")


def downgrade() -> None:
    op.execute("UPDATE radar_sites SET valid_from = NULL WHERE id IN ('KDGX', 'KVWX', 'KLGX')")
