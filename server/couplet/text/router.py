from collections.abc import Callable
from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from pydantic import BaseModel

from couplet.billing.access import TierDependency, check_feature, require_feature
from couplet.context import Context, ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.layers.features.query import QueryDependency
from couplet.schemas import UtcTime
from couplet.text.catalog import CURRENT_TYPES
from couplet.text.layers import list_discussions, list_outlooks, list_storm_reports
from couplet.text.offices import get_offices, parse_office_id
from couplet.text.products import ProductQuery, list_products
from couplet.text.schemas import (
    DiscussionCollection,
    ForecastOffice,
    OutlookKey,
    OutlookList,
    OutlookType,
    StormReportCollection,
    TextProductList,
    TextType,
)
from couplet.text.store import load_compressed

RESPONSE_LIFETIME = timedelta(seconds=10)

router = APIRouter(tags=["text"], route_class=IsolatedRoute)


def create_shared_response(context: Context, name: str, create: Callable[[], BaseModel]) -> Response:
    body = load_compressed(context, f"response:{name}", RESPONSE_LIFETIME, create)
    return Response(body, media_type="application/json", headers={"Content-Encoding": "gzip"})


@router.get("/text", response_model=TextProductList, dependencies=[Depends(require_feature("textProducts"))])
def list_text_products(
    context: ContextDependency,
    tier: TierDependency,
    text_type: Annotated[
        TextType | None, Query(alias="type", description="The default is discussion, statement and outlook.")
    ] = None,
    office: Annotated[str | None, Query(max_length=4, description="An id from /text/offices.")] = None,
    day: Annotated[date | None, Query(alias="date", description="A UTC day. The default is now.")] = None,
) -> Response:
    """Current products. `date`, or a type other than the three default ones, needs the bulletin archive."""
    if day is not None or text_type not in (None, *CURRENT_TYPES):
        check_feature("bulletinArchive", tier)
    query = ProductQuery(text_type, parse_office_id(office) if office else None, day)
    query.validate(context.get_time().date())
    return create_shared_response(context, str(query), lambda: list_products(context, query))


@router.get("/text/offices", dependencies=[Depends(require_feature("textProducts"))])
def list_forecast_offices() -> list[ForecastOffice]:
    return sorted(get_offices().values(), key=lambda office: office.name)


@router.get(
    "/layer/discussion",
    response_model=DiscussionCollection,
    dependencies=[Depends(require_feature("discussion"))],
)
def get_discussions(query: QueryDependency, context: ContextDependency) -> Response:
    """The mesoscale discussions that were in effect at any time from `start` to `time`."""
    return create_shared_response(context, f"discussion:{query}", lambda: list_discussions(context, query))


@router.get(
    "/layer/stormReport",
    response_model=StormReportCollection,
    dependencies=[Depends(require_feature("stormReport"))],
)
def get_storm_reports(query: QueryDependency, context: ContextDependency) -> Response:
    """The local storm reports from `start`, by default 3 hours before `time`, to `time`."""
    return create_shared_response(context, f"reports:{query}", lambda: list_storm_reports(context, query))


@router.get("/layer/outlook", response_model=OutlookList, dependencies=[Depends(require_feature("outlook"))])
def get_outlooks(
    context: ContextDependency,
    outlook_type: Annotated[OutlookType, Query(alias="type")] = "convective",
    day: Annotated[int, Query(ge=1)] = 1,
    time: Annotated[UtcTime | None, Query(description="End of a past window.")] = None,
    start: Annotated[UtcTime | None, Query(description="Start of a past window.")] = None,
) -> Response:
    """The current outlook, or with `time` the issuances that were in effect from `start` to `time`."""
    key = OutlookKey(type=outlook_type, day=day)
    return create_shared_response(
        context, f"outlook:{key}:{start}:{time}", lambda: list_outlooks(context, key, start, time)
    )
