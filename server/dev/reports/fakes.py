from couplet.clock import Clock
from couplet.reports.destinations import ReportDestinations
from dev.settings import DevSettings


def create_fake_report_destinations(settings: DevSettings, clock: Clock) -> ReportDestinations:
    return ReportDestinations()
