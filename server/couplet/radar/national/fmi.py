"""Finland: an S3 bucket with the keys `YYYY/MM/DD/{site}/{YYYYMMDDHHMM}_{site}_PVOL.h5`."""

from collections.abc import Iterator
from datetime import datetime
from functools import partial

from couplet.radar.national.downloads import Downloader
from couplet.radar.national.settings import get_national_settings
from couplet.radar.national.times import list_days, parse_name_time
from couplet.radar.national.volume_feed import VolumeFileFeed
from couplet.radar.provider import VolumeEntry
from couplet.upstream.s3 import S3Bucket

TIME_FORMAT = "%Y%m%d%H%M"


def list_fmi_files(
    bucket: S3Bucket, node: str, start_time: datetime, end_time: datetime
) -> Iterator[VolumeEntry]:
    for day in list_days(start_time, end_time):
        prefix = f"{day:%Y/%m/%d}/{node}/"
        for entry in reversed(list(bucket.list_objects(prefix, f"{prefix}{start_time:{TIME_FORMAT}}"))):
            if time := parse_name_time(entry.key, rf"{prefix}(\d{{12}})_{node}_PVOL\.h5", TIME_FORMAT):
                yield VolumeEntry(time, f"{bucket.base_url}/{entry.key}")


def open_fmi_feed(downloader: Downloader, site_id: str) -> VolumeFileFeed:
    bucket = S3Bucket(downloader.http, get_national_settings().fmi_url)
    return VolumeFileFeed(downloader, partial(list_fmi_files, bucket, site_id.lower()))
