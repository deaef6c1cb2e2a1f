"""The report queue. Each transition is one conditional statement, so concurrent workers cannot both win."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from couplet.context import Context
from couplet.reports.models import StoredReport
from couplet.reports.schemas import ReportFailure, ReportReceipt

# Longer than the connect, write and read timeouts of one delivery together.
LEASE_DURATION = timedelta(minutes=2)
RECEIPT_RETENTION = timedelta(days=30)
MAX_DUE_REPORT_COUNT = 500


@dataclass(frozen=True)
class ClaimedReport:
    attempt_count: int
    encrypted_payload: bytes


def insert_report(context: Context, report_id: UUID, encrypted_payload: bytes) -> None:
    statement = insert(StoredReport).values(
        id=report_id,
        status="queued",
        attempt_count=0,
        due_at=context.get_time(),
        encrypted_payload=encrypted_payload,
    )
    with context.database.begin() as connection:
        connection.execute(statement.on_conflict_do_nothing())


def find_receipt(context: Context, report_id: UUID) -> ReportReceipt | None:
    statement = select(StoredReport.status, StoredReport.failure).where(StoredReport.id == report_id)
    with context.database.connect() as connection:
        row = connection.execute(statement).one_or_none()
    if row is None:
        return None
    status = "queued" if row.status == "sending" else row.status
    return ReportReceipt(id=report_id, status=status, failure=row.failure)


def list_due_report_ids(context: Context) -> list[UUID]:
    statement = select(StoredReport.id).where(StoredReport.status == "queued", _is_due(context))
    with context.database.connect() as connection:
        return list(connection.scalars(statement.order_by(StoredReport.due_at).limit(MAX_DUE_REPORT_COUNT)))


def claim_report(context: Context, report_id: UUID) -> ClaimedReport | None:
    """Commit the start of an attempt. None when the report is not due or another worker has it."""
    statement = (
        update(StoredReport)
        .where(StoredReport.id == report_id, StoredReport.status == "queued", _is_due(context))
        .values(
            status="sending",
            attempt_count=StoredReport.attempt_count + 1,
            due_at=context.get_time() + LEASE_DURATION,
        )
        .returning(StoredReport.attempt_count, StoredReport.encrypted_payload)
    )
    with context.database.begin() as connection:
        row = connection.execute(statement).one_or_none()
    return None if row is None else ClaimedReport(row.attempt_count, row.encrypted_payload)


def requeue_report(context: Context, report_id: UUID, delay: timedelta) -> None:
    _update_claimed(context, StoredReport.id == report_id, status="queued", due_at=context.get_time() + delay)


def release_report(context: Context, report_id: UUID) -> None:
    """Undo a claim that sent nothing. The next sweep enqueues the report again."""
    _update_claimed(
        context,
        StoredReport.id == report_id,
        status="queued",
        attempt_count=StoredReport.attempt_count - 1,
        due_at=context.get_time(),
    )


def finish_report(context: Context, report_id: UUID, failure: ReportFailure | None) -> None:
    _finish_claimed(context, StoredReport.id == report_id, failure)


def fail_expired_leases(context: Context) -> None:
    """A worker that died during an attempt may have written the request, so it is not repeated."""
    _finish_claimed(context, _is_due(context), "may_have_been_received")


def delete_expired_receipts(context: Context) -> None:
    statement = delete(StoredReport).where(StoredReport.status.in_(["sent", "failed"]), _is_due(context))
    with context.database.begin() as connection:
        connection.execute(statement)


def _is_due(context: Context) -> ColumnElement[bool]:
    return StoredReport.due_at <= context.get_time()


def _finish_claimed(context: Context, condition: ColumnElement[bool], failure: ReportFailure | None) -> None:
    _update_claimed(
        context,
        condition,
        status="failed" if failure else "sent",
        failure=failure,
        due_at=context.get_time() + RECEIPT_RETENTION,
        encrypted_payload=None,
    )


def _update_claimed(context: Context, condition: ColumnElement[bool], **values: object) -> None:
    with context.database.begin() as connection:
        connection.execute(
            update(StoredReport).where(StoredReport.status == "sending", condition).values(values)
        )
