"""Create the tables of accounts, devices and subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

TIME = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.String(), nullable=False, unique=True),
        sa.Column("password_hash", sa.String(), nullable=False),
    )
    op.create_table(
        "account_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("last_request_id", sa.Uuid()),
        sa.Column("expires_at", TIME, nullable=False),
    )
    op.create_table(
        "devices",
        sa.Column(
            "account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("account_sessions.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("platform", sa.String(), nullable=False),
        sa.Column("registered_at", TIME, nullable=False),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("purchased_at", TIME, nullable=False),
        sa.Column("reported_at", TIME, nullable=False),
        sa.Column("expires_at", TIME),
        sa.Column("grace_expires_at", TIME),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("is_family_shared", sa.Boolean(), nullable=False),
        sa.Column("replaces_id", sa.String(), index=True),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="SET NULL"), index=True),
    )
    op.create_table(
        "store_notifications",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("received_at", TIME, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("store_notifications", "subscriptions", "devices", "account_sessions", "accounts"):
        op.drop_table(table_name)
