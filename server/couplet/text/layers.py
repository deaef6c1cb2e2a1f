"""The map layers: discussions, storm reports and outlooks, each for the whole time span of a loop."""

from dataclasses import astuple
from datetime import UTC, datetime, timedelta

import shapely

from couplet.alerts.geometry import convert_to_area
from couplet.bbox import BoundingBox
from couplet.context import Context
from couplet.errors import InvalidParameterError
from couplet.layers.errors import OutOfCoverageError
from couplet.layers.features.periods import Period
from couplet.layers.features.query import FeatureQuery, validate_span
from couplet.layers.features.schemas import DataPeriod, WindowMetadata
from couplet.layers.features.segments import HOUR, floor_time
from couplet.text.bulletins import merge_corrections
from couplet.text.catalog import OUTLOOK_DAY_COUNTS
from couplet.text.schemas import (
    AreaGeometry,
    DiscussionCollection,
    DiscussionFeature,
    Outlook,
    OutlookKey,
    OutlookList,
    StormReportCollection,
)
from couplet.text.store import DAY, OPEN_LIFETIME, TextStore, list_days

# The archive has no polygons and few reports from before this time.
EARLIEST_TIME = datetime(2003, 1, 1, tzinfo=UTC)
# A loop of 10 hours, and the 6 hours of reports that its first frame shows.
MAX_SPAN = 16 * HOUR
MAX_LAG = timedelta(minutes=10)
DEFAULT_REPORT_SPAN = 3 * HOUR
MAX_DISCUSSION_DURATION = 13 * HOUR
CONTIGUOUS_STATES = BoundingBox(-127, 23, -65, 50)
REPORT_COVERAGE = [
    CONTIGUOUS_STATES,
    BoundingBox(172, 51, -129, 72),
    BoundingBox(-162, 17, -153, 24),
    BoundingBox(-68.5, 17, -64, 19.5),
    BoundingBox(143, 12, 147, 16.5),
]


def resolve_window(
    context: Context, query: FeatureQuery, default_span: timedelta, coverage: list[BoundingBox]
) -> Period:
    now = context.get_time()
    time = query.time or now
    span = validate_span(query.start or time - default_span, time, now, EARLIEST_TIME, MAX_SPAN)
    if not any(bounds.to_geometry().intersects(query.bbox.to_geometry()) for bounds in coverage):
        raise OutOfCoverageError("bbox is outside the area of the National Weather Service's offices")
    return span


def create_metadata(
    context: Context, span: Period, coverage: list[BoundingBox], is_complete: bool
) -> WindowMetadata:
    valid_time = min(span[1], floor_time(context.get_time(), OPEN_LIFETIME))
    return WindowMetadata(
        valid_time=valid_time,
        periods=[DataPeriod(start=min(span[0], valid_time), end=valid_time)],
        max_lag_s=int(MAX_LAG.total_seconds()),
        is_complete=True,
        credit=context.sources.text.provider.credit,
        coverage=[astuple(bounds) for bounds in coverage],
        unavailable_sources=[] if is_complete else ["some offices"],
    )


def list_discussions(context: Context, query: FeatureQuery) -> DiscussionCollection:
    start, end = span = resolve_window(context, query, timedelta(0), [CONTIGUOUS_STATES])
    days = list_days(start - MAX_DISCUSSION_DURATION, end)
    batch = TextStore(context).load_bulletins("discussion", None, days)
    products = [
        product
        for product in reversed(merge_corrections(batch.items))
        if product.issued <= end and (product.expires or product.issued) > start
    ]
    region = query.bbox.to_geometry()
    features = [
        DiscussionFeature(id=product.id, geometry=AreaGeometry(coordinates=polygon), properties=product)
        for product in products
        if (polygon := product.area_polygon) and region.intersects(convert_to_area(polygon))
    ]
    is_complete = batch.is_complete and all(product.area_polygon for product in products)
    metadata = create_metadata(context, span, [CONTIGUOUS_STATES], is_complete)
    return DiscussionCollection(**dict(metadata), features=features)


def list_storm_reports(context: Context, query: FeatureQuery) -> StormReportCollection:
    start, end = span = resolve_window(context, query, DEFAULT_REPORT_SPAN, REPORT_COVERAGE)
    batch = TextStore(context).load_storm_reports(start, end)
    region = query.bbox.to_geometry()
    shapely.prepare(region)
    features = [
        report
        for report in batch.items
        if start <= report.properties.time <= end
        and shapely.intersects_xy(region, *report.geometry.coordinates)
    ]
    features.sort(key=lambda report: report.properties.time, reverse=True)
    metadata = create_metadata(context, span, REPORT_COVERAGE, batch.is_complete)
    return StormReportCollection(**dict(metadata), features=features)


def load_current_outlooks(context: Context, key: OutlookKey) -> list[Outlook]:
    """SPC keeps serving a file that it no longer updates, so each part is compared with the clock."""
    now = context.get_time()
    parts = TextStore(context).load_newest_outlooks(key).items
    if any(part.expires is not None and part.expires <= now for part in parts):
        parts = [part for part in parts if part.features and part.expires and part.expires > now]
    if not parts:
        return []
    areas = [area for part in parts for area in part.features]
    return [parts[0].model_copy(update={"features": areas, "note": None if areas else parts[0].note})]


def load_past_outlooks(context: Context, key: OutlookKey, start: datetime, end: datetime) -> list[Outlook]:
    # An outlook period begins at 12:00 UTC, and a later day's newest issuance can be a day old.
    lookback = DAY / 2 if key.day == 1 else DAY
    lead_time = (key.day - 1) * DAY
    valid_dates = list_days(start - lookback + lead_time, end + lead_time)
    outlooks = [
        outlook
        for outlook in TextStore(context).load_archived_outlooks(key, valid_dates).items
        if (outlook.issued or end) <= end and (outlook.expires or end) > start
    ]
    return sorted(outlooks, key=lambda outlook: outlook.issued or start)


def list_outlooks(
    context: Context, key: OutlookKey, start: datetime | None, time: datetime | None
) -> OutlookList:
    if key.day > OUTLOOK_DAY_COUNTS[key.type]:
        raise InvalidParameterError("day", f"must be from 1 to {OUTLOOK_DAY_COUNTS[key.type]} for {key.type}")
    if time is None:
        outlooks = load_current_outlooks(context, key)
    else:
        span = validate_span(start or time, time, context.get_time(), EARLIEST_TIME, MAX_SPAN)
        outlooks = load_past_outlooks(context, key, *span)
    return OutlookList(outlooks=outlooks, credit=context.sources.text.provider.credit)
