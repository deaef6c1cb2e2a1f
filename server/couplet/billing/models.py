from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from couplet.accounts.models import Account
from couplet.database import Base


class Subscription(Base):
    """The newest `PurchaseState` of a subscription. It holds nothing about the buyer."""

    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str]
    purchased_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    reported_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    expires_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    grace_expires_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    is_sandbox: Mapped[bool]
    is_family_shared: Mapped[bool]
    replaces_id: Mapped[str | None] = mapped_column(index=True)
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey(Account.id, ondelete="SET NULL"), index=True)


class StoreNotification(Base):
    """A notification that has been applied."""

    __tablename__ = "store_notifications"

    id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
