from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch
from uuid import UUID

import httpx
import pytest
from kombu.exceptions import OperationalError as BrokerError
from pydantic import SecretStr
from sqlalchemy import select

from couplet.reports import store
from couplet.reports.forwarding import forward_report, sweep_reports
from couplet.reports.models import StoredReport
from dev.reports.fakes import SPOTTER_URL
from dev.reports.spotter_network import OUTAGE_KEYWORD, TIMEOUT_KEYWORD
from tests.upstream.stalls import stall_upstream

SPOTTER_REPORT_URL = f"{SPOTTER_URL}/report/severe"


@pytest.fixture
def store_report(post_report):
    """Post a report while the broker is down, and return its id."""

    def post(**fields):
        with patch("couplet.reports.service.enqueue_report", side_effect=BrokerError):
            return UUID(post_report(**fields).json()["id"])

    return post


def read_row(context):
    with context.database.connect() as connection:
        return connection.execute(select(StoredReport)).one()


def get_outcome(context):
    row = read_row(context)
    return row.status, row.failure


def answer_reports(upstream, outcome):
    def answer(_):
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    upstream.add_handler(SPOTTER_REPORT_URL, answer)


def test_an_outage_gets_five_attempts_with_exponential_backoff(context, clock, post_report, upstream):
    post_report(notes=OUTAGE_KEYWORD)
    attempt_times_s = {1: 0}
    for elapsed_s in range(10, 600, 10):
        clock.advance(seconds=10)
        sweep_reports(context)
        attempt_times_s.setdefault(len(upstream.requests), elapsed_s)
    assert list(attempt_times_s.values()) == [0, 10, 40, 130, 400]
    assert get_outcome(context) == ("failed", "destination_unreachable")


@pytest.mark.parametrize(
    "outcome", [httpx.ConnectError(""), httpx.ConnectTimeout(""), httpx.Response(500), httpx.Response(429)]
)
def test_a_transient_failure_is_retried(context, clock, post_report, upstream, outcome):
    answer_reports(upstream, outcome)
    post_report()
    answer_reports(upstream, httpx.Response(200, json={}))
    clock.advance(seconds=10)
    sweep_reports(context)
    assert get_outcome(context) == ("sent", None)


@pytest.mark.parametrize(
    ("outcome", "expected_failure"),
    [
        (httpx.ReadTimeout(""), "may_have_been_received"),
        (httpx.WriteTimeout(""), "may_have_been_received"),
        (httpx.RemoteProtocolError(""), "may_have_been_received"),
        (httpx.Response(504), "may_have_been_received"),
        (httpx.Response(200, text="<html>"), "may_have_been_received"),
        (httpx.Response(200, json={"success": False}), "rejected"),
        (httpx.Response(400), "rejected"),
        (httpx.Response(401), "token_revoked"),
        (httpx.Response(403), "reporting_not_permitted"),
    ],
)
def test_a_final_failure_is_not_retried(context, clock, post_report, upstream, outcome, expected_failure):
    answer_reports(upstream, outcome)
    post_report()
    clock.advance(minutes=5)
    sweep_reports(context)
    assert (get_outcome(context), len(upstream.requests)) == (("failed", expected_failure), 1)


@pytest.mark.parametrize(
    ("target", "age_minutes", "expected_failure"),
    [
        ("spotter", 20, None),
        ("spotter", 21, "too_old"),
        ("crowd", 180, None),
        ("crowd", 181, "too_old"),
        ("crowd", -6, "time_in_future"),
    ],
)
def test_each_destination_has_an_age_limit(clock, post_report, target, age_minutes, expected_failure):
    time = clock() - timedelta(minutes=age_minutes)
    assert post_report(target, time=time.isoformat()).json()["failure"] == expected_failure


def test_a_report_expires_between_attempts(context, clock, post_report):
    post_report(notes=OUTAGE_KEYWORD)
    clock.advance(minutes=21)
    sweep_reports(context)
    assert get_outcome(context) == ("failed", "too_old")


def test_the_sweep_forwards_a_report_whose_message_was_lost(context, store_report):
    store_report()
    assert get_outcome(context) == ("queued", None)
    sweep_reports(context)
    assert get_outcome(context) == ("sent", None)


def test_concurrent_workers_forward_a_report_once(context, store_report, upstream):
    report_id = store_report()
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: forward_report(context, report_id), range(4)))
    assert len(upstream.requests) == 1


def test_a_report_with_a_worker_stays_queued_for_the_app(client, context, store_report):
    report_id = store_report()
    store.claim_report(context, report_id)
    sweep_reports(context)
    assert client.get(f"/reports/{report_id}").json()["status"] == "queued"


def test_the_report_of_a_dead_worker_may_have_been_received(context, clock, store_report, upstream):
    store.claim_report(context, store_report())
    clock.advance(seconds=store.LEASE_DURATION.total_seconds())
    sweep_reports(context)
    assert (get_outcome(context), upstream.requests) == (("failed", "may_have_been_received"), [])
    assert read_row(context).encrypted_payload is None


def test_a_queued_row_holds_no_plaintext(context, store_report):
    store_report()
    row_text = repr(tuple(read_row(context)))
    assert [text for text in ("test-token", "Rope tornado", "35.2226") if text in row_text] == []


@pytest.mark.parametrize("notes", ["Sent", TIMEOUT_KEYWORD])
def test_the_payload_is_erased_once_the_outcome_is_final(context, post_report, notes):
    post_report(notes=notes)
    assert read_row(context).encrypted_payload is None


def test_a_changed_secret_fails_a_queued_report(context, store_report):
    report_id = store_report()
    settings = context.settings.model_copy(update={"token_secret": SecretStr("x" * 32)})
    forward_report(replace(context, settings=settings), report_id)
    assert get_outcome(context) == ("failed", "payload_unreadable")


def test_a_receipt_is_deleted_after_30_days(client, context, clock, post_report):
    report_id = post_report().json()["id"]
    clock.advance(days=30)
    sweep_reports(context)
    assert client.get(f"/reports/{report_id}").status_code == 404


def test_a_failed_attempt_logs_no_token_or_position(post_report, caplog):
    caplog.set_level("DEBUG")
    post_report(notes=TIMEOUT_KEYWORD)
    assert "may_have_been_received" in caplog.text
    assert [text for text in ("test-token", "35.22", "97.43") if text in caplog.text] == []


def test_report_for_a_stalled_destination_uses_no_attempt(context, post_report):
    with stall_upstream("spotter reports"):
        post_report()
    sweep_reports(context)
    assert (read_row(context).status, read_row(context).attempt_count) == ("sent", 1)


def test_stalled_destination_does_not_delay_the_other(context, post_report):
    with stall_upstream("crowd reports"):
        post_report()
    assert get_outcome(context) == ("sent", None)
