from datetime import timedelta

import pytest

from couplet.alerts.assembly import Supplements, assemble_alerts
from dev.alerts.simulated import SimulatedFeed
from dev.alerts.simulated_archive import SimulatedArchive


@pytest.mark.parametrize("offset_min", [0, 13.5, 29.5])
def test_archive_has_the_warnings_that_the_feed_had(clock, offset_min):
    revisions = SimulatedArchive().fetch_revisions(clock(), clock() + timedelta(minutes=30), None)
    clock.advance(minutes=offset_min, seconds=1)
    alerts = assemble_alerts(SimulatedFeed(clock).fetch_snapshot().messages, clock(), Supplements(), {})
    archived_alerts = [revision.alert for revision in revisions if revision.start <= clock() < revision.end]
    assert {(alert.id, alert.issued) for alert in archived_alerts} == {
        (alert.id, alert.issued) for alert in alerts if alert.kind != "statement"
    }
