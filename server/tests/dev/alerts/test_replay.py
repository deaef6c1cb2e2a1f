from datetime import UTC, datetime

import pytest

from dev.alerts.replay import add_alert_samples


@pytest.mark.parametrize(
    ("time", "expected"),
    [
        (datetime(2023, 1, 12, 19, 6, tzinfo=UTC), (10, True)),
        (datetime(2013, 5, 20, 20, 16, tzinfo=UTC), (0, False)),
    ],
)
def test_recorded_warnings_are_served_only_at_their_time(
    client, upstream, samples_directory, clock, time, expected
):
    clock.time = time
    add_alert_samples(upstream, samples_directory, clock)

    body = client.get("/alerts").json()

    assert (len(body["alerts"]), body["feeds"][0]["isAvailable"]) == expected
