from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import DateTime, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base
from couplet.reports.schemas import ReportFailure

DeliveryStatus = Literal["queued", "sending", "sent", "failed"]


class StoredReport(Base):
    __tablename__ = "reports"
    __table_args__ = (Index("ix_reports_status_due_at", "status", "due_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[DeliveryStatus] = mapped_column(String)
    failure: Mapped[ReportFailure | None] = mapped_column(String)
    attempt_count: Mapped[int]
    # The next attempt when queued, the end of the worker's lease when sending, and the deletion when final.
    due_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # The report and the token. Null once the status is final.
    encrypted_payload: Mapped[bytes | None]
