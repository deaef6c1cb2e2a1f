from couplet.alerts.sources import AlertSources
from couplet.clock import Clock


def create_simulated_alert_sources(clock: Clock) -> AlertSources:
    return AlertSources()
