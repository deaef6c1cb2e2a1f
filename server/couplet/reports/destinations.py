from dataclasses import dataclass

import httpx

from couplet.reports.mping import MpingClient
from couplet.reports.settings import ReportSettings
from couplet.reports.spotter_network import SpotterNetworkClient


@dataclass(frozen=True)
class ReportDestinations:
    spotter_network: SpotterNetworkClient
    mping: MpingClient


def create_report_destinations(http: httpx.Client) -> ReportDestinations:
    settings = ReportSettings()
    return ReportDestinations(
        spotter_network=SpotterNetworkClient(http, settings.spotter_url),
        mping=MpingClient(http, settings.mping_url, settings.mping_key),
    )
