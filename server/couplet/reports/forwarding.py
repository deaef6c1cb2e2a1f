"""Forwards stored reports. A Celery message only names a row, so a lost message delays it by one sweep."""

import logging
from datetime import timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken

from couplet.context import Context
from couplet.reports import store
from couplet.reports.errors import DeliveryError
from couplet.reports.payload import decrypt_payload
from couplet.upstream.slots import UpstreamStalledError, hold_upstream_slot

logger = logging.getLogger(__name__)

FORWARD_TASK_NAME = "live.reports.forward"
SWEEP_INTERVAL_S = 5
MAX_ATTEMPT_COUNT = 5
FIRST_RETRY_DELAY = timedelta(seconds=10)
BACKOFF_FACTOR = 3
# Spotter Network's reporting rule. mPING documents no limit, so that one is Couplet's.
MAX_AGES = {"spotter": timedelta(minutes=20), "crowd": timedelta(hours=3)}
MAX_CLOCK_SKEW = timedelta(minutes=5)


def enqueue_report(context: Context, report_id: UUID) -> None:
    task = context.task_queue.tasks[FORWARD_TASK_NAME]
    task.apply_async((str(report_id),), expires=2 * SWEEP_INTERVAL_S, retry=False)


def deliver_report(context: Context, encrypted_payload: bytes) -> None:
    """Return when the destination has accepted the report, or raise DeliveryError or UpstreamStalledError."""
    try:
        payload = decrypt_payload(context.settings, encrypted_payload)
    except InvalidToken:
        raise DeliveryError("payload_unreadable") from None
    report, destinations = payload.report, context.integrations.destinations
    age = context.get_time() - report.time
    if age > MAX_AGES[report.target]:
        raise DeliveryError("too_old")
    if age < -MAX_CLOCK_SKEW:
        raise DeliveryError("time_in_future")
    with hold_upstream_slot(f"{report.target} reports"):
        if report.target == "spotter":
            destinations.spotter_network.send_report(report, payload.token)
        else:
            destinations.mping.send_report(report)


def forward_report(context: Context, report_id: UUID) -> None:
    if (claimed := store.claim_report(context, report_id)) is None:
        return
    try:
        deliver_report(context, claimed.encrypted_payload)
    except UpstreamStalledError:
        store.release_report(context, report_id)
    except DeliveryError as error:
        logger.warning("Attempt %d of a report failed with %s", claimed.attempt_count, error.failure)
        if error.failure == "destination_unreachable" and claimed.attempt_count < MAX_ATTEMPT_COUNT:
            delay = FIRST_RETRY_DELAY * BACKOFF_FACTOR ** (claimed.attempt_count - 1)
            store.requeue_report(context, report_id, delay)
        else:
            store.finish_report(context, report_id, error.failure)
    else:
        store.finish_report(context, report_id, None)


def sweep_reports(context: Context) -> None:
    store.fail_expired_leases(context)
    store.delete_expired_receipts(context)
    for report_id in store.list_due_report_ids(context):
        enqueue_report(context, report_id)
