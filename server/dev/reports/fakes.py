"""The production report clients over an in-process transport, so development never sends a real report."""

from pydantic import SecretStr

from couplet.reports.destinations import ReportDestinations, create_report_destinations
from couplet.reports.settings import ReportSettings
from couplet.upstream.http import create_http_client
from dev.fake_upstream import FakeUpstream
from dev.reports import mping
from dev.reports.spotter_network import FakeSpotterNetwork

SETTINGS = ReportSettings(
    spotter_url="https://spotter.invalid",
    mping_url="https://mping.invalid",
    mping_key=SecretStr(mping.TEST_KEY),
)


def create_fake_report_destinations(upstream: FakeUpstream | None = None) -> ReportDestinations:
    upstream = upstream or FakeUpstream()
    upstream.add_handler(f"{SETTINGS.spotter_url}/", FakeSpotterNetwork())
    upstream.add_handler(f"{SETTINGS.mping_url}/menu", mping.get_menu)
    upstream.add_handler(f"{SETTINGS.mping_url}/reports", mping.receive_report)
    return create_report_destinations(create_http_client("development build", upstream), SETTINGS)
