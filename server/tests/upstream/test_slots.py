from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest

from couplet.upstream.slots import SLOT_COUNT, UpstreamStalledError, hold_upstream_slot
from tests.upstream.stalls import stall_upstream


def call_upstream(upstream_id):
    with hold_upstream_slot(upstream_id):
        return "answer"


def test_stalled_upstream_is_refused():
    with stall_upstream("first"), pytest.raises(UpstreamStalledError):
        call_upstream("first")


def test_stalled_upstream_leaves_the_slots_of_another():
    with stall_upstream("first"):
        assert call_upstream("second") == "answer"


def test_caller_waits_for_a_busy_upstream(monkeypatch):
    monkeypatch.setattr("couplet.upstream.slots.STALL_DURATION_S", 60)
    with ThreadPoolExecutor(1) as executor, ExitStack() as slots:
        for _ in range(SLOT_COUNT):
            slots.enter_context(hold_upstream_slot("first"))
        call = executor.submit(call_upstream, "first")
    assert call.result() == "answer"
