from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class Account(Base):
    """Exists only once its address has been verified."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class AccountSession(Base):
    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    # The number of rotations. Only the refresh token with this number is valid.
    generation: Mapped[int]
    last_request_id: Mapped[UUID | None]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class Device(Base):
    __tablename__ = "devices"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The one session that receives the shared tier as this device.
    session_id: Mapped[UUID] = mapped_column(ForeignKey(AccountSession.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    platform: Mapped[str]
    registered_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
