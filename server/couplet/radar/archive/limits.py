"""The time ranges that the archives of radar, warnings and storm tracks accept."""

from datetime import datetime, timedelta

from couplet.errors import InvalidParameterError
from couplet.radar.archive.errors import (
    AfterSiteClosedError,
    BeforeSiteOpenedError,
    BeyondArchiveDepthError,
    FutureDateError,
    WindowTooLongError,
)
from couplet.radar.schemas import RadarSite

YEAR = timedelta(days=365.25)
LEVEL2_DEPTH = 30 * YEAR
LEVEL3_DEPTH = 6 * YEAR
NATIONAL_DEPTH = timedelta(days=30)
MAX_WINDOW_DURATION = timedelta(hours=6)


def check_window(
    start_time: datetime, end_time: datetime, now: datetime, max_duration: timedelta = MAX_WINDOW_DURATION
) -> None:
    if end_time < start_time:
        raise InvalidParameterError("end", "must not precede the start of the window")
    if start_time > now:
        raise FutureDateError(f"the window starts at {start_time.isoformat()}, which is in the future")
    if end_time - start_time > max_duration:
        raise WindowTooLongError(f"the window of {end_time - start_time} exceeds the limit of {max_duration}")


def check_depth(end_time: datetime, archive_start_time: datetime) -> None:
    if end_time < archive_start_time:
        raise BeyondArchiveDepthError(f"this archive begins on {archive_start_time.date()}")


def check_site_dates(site: RadarSite, start_time: datetime, end_time: datetime) -> None:
    if site.valid_from is not None and end_time.date() < site.valid_from:
        raise BeforeSiteOpenedError(f"site {site.id} has no data before {site.valid_from}")
    if site.valid_until is not None and start_time.date() > site.valid_until:
        raise AfterSiteClosedError(f"site {site.id} has no data after {site.valid_until}")
