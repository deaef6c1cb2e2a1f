import httpx

from couplet.clock import Clock


class ReportDestinations:
    pass


def create_report_destinations(http: httpx.Client, clock: Clock) -> ReportDestinations:
    return ReportDestinations()
