from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class AlertSources:
    pass


def create_alert_sources(http: httpx.Client, clock: Clock) -> AlertSources:
    return AlertSources()
