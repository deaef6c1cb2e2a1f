"""Canada: an HTML index of volume files for each day and site. The data needs a licence."""

from collections.abc import Iterator
from datetime import datetime
from functools import partial

from couplet.errors import ServiceUnavailableError
from couplet.radar.national.downloads import Downloader
from couplet.radar.national.settings import get_national_settings
from couplet.radar.national.times import list_days, parse_name_time
from couplet.radar.national.volume_feed import VolumeFileFeed
from couplet.radar.provider import VolumeEntry


class FeedNotLicensedError(ServiceUnavailableError):
    code = "feed_not_licensed"


def list_eccc_files(
    downloader: Downloader, site_id: str, start_time: datetime, end_time: datetime
) -> Iterator[VolumeEntry]:
    name_pattern = rf"(\d{{8}}T\d{{4}})Z_MSC_Radar-VolumeScans_{site_id}\.hdf5"
    for day in list_days(start_time, end_time):
        url = f"{get_national_settings().eccc_url}/{day:%Y%m%d}/WXO-DD/radar/volume-scans/{site_id}/"
        for name in sorted(downloader.load_file_names(url), reverse=True):
            if time := parse_name_time(name, name_pattern, "%Y%m%dT%H%M"):
                yield VolumeEntry(time, f"{url}{name}")


def open_eccc_feed(downloader: Downloader, site_id: str) -> VolumeFileFeed:
    if not get_national_settings().eccc_enabled:
        raise FeedNotLicensedError("Canadian radar is a licensed feed that this server has not enabled")
    return VolumeFileFeed(downloader, partial(list_eccc_files, downloader, site_id.upper()))
