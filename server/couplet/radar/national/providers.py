from collections.abc import Callable

import httpx

from couplet.clock import Clock
from couplet.radar.national.dmi import open_dmi_feed
from couplet.radar.national.downloads import Downloader
from couplet.radar.national.dwd import open_dwd_feed
from couplet.radar.national.eccc import open_eccc_feed
from couplet.radar.national.fmi import open_fmi_feed
from couplet.radar.provider import RadarFeed, RadarProvider

FeedOpener = Callable[[Downloader, str], RadarFeed]


def create_national_providers(http: httpx.Client, clock: Clock) -> list[RadarProvider]:
    def create_provider(provider_id: str, name: str, open_feed: FeedOpener) -> RadarProvider:
        return RadarProvider(
            provider_id, name, lambda site, downloads: open_feed(Downloader(http, clock, downloads), site.id)
        )

    return [
        create_provider("dwd", "DWD", open_dwd_feed),
        create_provider("fmi", "FMI", open_fmi_feed),
        create_provider("dmi", "DMI", open_dmi_feed),
        create_provider("eccc", "ECCC", open_eccc_feed),
    ]
