from contextlib import ExitStack, contextmanager
from unittest.mock import patch

from couplet.upstream.slots import SLOT_COUNT, hold_upstream_slot


@contextmanager
def stall_upstream(upstream_id):
    """Hold every slot, as calls that hang do."""
    with patch("couplet.upstream.slots.STALL_DURATION_S", 0), ExitStack() as slots:
        for _ in range(SLOT_COUNT):
            slots.enter_context(hold_upstream_slot(upstream_id))
        yield
