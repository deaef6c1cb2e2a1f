from datetime import datetime

import pytest

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.australia.client import BomClient, BomSettings
from couplet.alerts.canada.client import EcccClient, EcccSettings
from couplet.upstream.http import create_http_client
from dev.alerts.replay import add_alert_samples


@pytest.mark.parametrize(
    ("time_text", "expected"),
    [
        ("2013-05-20T20:16:00Z", []),
        ("2023-12-02T07:50:00Z", [("AU", "Severe Thunderstorm Warning")]),
        ("2023-12-19T05:30:00Z", [("AU", "Severe Thunderstorm Warning")]),
        ("2026-08-22T20:45:00Z", [("CA", "Yellow Severe Thunderstorm Warning")]),
        ("2026-08-22T21:40:00Z", []),
        ("2026-11-16T22:00:00Z", [("CA", "Special Weather Statement")]),
    ],
)
def test_samples_are_served_at_their_time(upstream, samples_directory, clock, time_text, expected):
    clock.time = datetime.fromisoformat(time_text)
    add_alert_samples(upstream, samples_directory, clock)
    http = create_http_client("test", upstream)
    feeds = [EcccClient(http, clock, EcccSettings()), BomClient(http, clock, BomSettings())]

    messages = [message for feed in feeds for message in feed.fetch_snapshot().messages]

    alerts = assemble_alerts(messages, clock(), Supplements(), {})
    assert [(alert.country, alert.title) for alert in alerts] == expected
