"""The production report clients over an in-process transport, so development never sends a real report."""

from pydantic import SecretStr

from couplet.reports.destinations import ReportDestinations
from couplet.reports.mping import MpingClient
from couplet.reports.spotter_network import SpotterNetworkClient
from couplet.upstream.http import create_http_client
from dev.fake_upstream import FakeUpstream
from dev.reports import mping
from dev.reports.spotter_network import FakeSpotterNetwork

SPOTTER_URL = "https://spotter.invalid"
MPING_URL = "https://mping.invalid"


def create_fake_report_destinations(upstream: FakeUpstream | None = None) -> ReportDestinations:
    upstream = upstream or FakeUpstream()
    upstream.add_handler(f"{SPOTTER_URL}/", FakeSpotterNetwork())
    upstream.add_handler(f"{MPING_URL}/menu", mping.get_menu)
    upstream.add_handler(f"{MPING_URL}/reports", mping.receive_report)
    http = create_http_client("development build", upstream)
    return ReportDestinations(
        spotter_network=SpotterNetworkClient(http, SPOTTER_URL),
        mping=MpingClient(http, MPING_URL, SecretStr(mping.TEST_KEY)),
    )
