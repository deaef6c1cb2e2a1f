from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path, Query, Request, Response

from couplet.alerts.archive.documents import PRODUCT_ID_PATTERN
from couplet.alerts.archive.service import load_alert_text, load_history_body, load_past_alert_list
from couplet.alerts.schemas import AlertHistory, AlertKind, AlertList, AlertText
from couplet.alerts.service import AlertQuery, get_alert_list
from couplet.bbox import BoundingBox, parse_bbox
from couplet.billing.access import BearerCredentials, check_feature, get_tier, require_feature
from couplet.context import ContextDependency
from couplet.errors import CoupletError
from couplet.isolation import IsolatedRoute
from couplet.schemas import UtcTime


class AlertRoute(IsolatedRoute):
    max_concurrent_count = 40

    def get_upstream_group(self, request: Request) -> str:
        return "archive" if "time" in request.query_params else "live"


router = APIRouter(tags=["alerts"], route_class=AlertRoute)


async def get_permitted_kinds(
    context: ContextDependency, credentials: BearerCredentials, kind: AlertKind | None = None
) -> set[AlertKind]:
    """A token that grants no statements is an error only when `kind` asks for them."""
    try:
        check_feature("statement", await get_tier(context, credentials))
    except CoupletError:
        if kind == "statement":
            raise
        return {kind} if kind else {"warning", "watch"}
    return {kind} if kind else {"warning", "watch", "statement"}


async def get_bbox(
    bbox: Annotated[str | None, Query(description="west,south,east,north")] = None,
) -> BoundingBox | None:
    return None if bbox is None else parse_bbox(bbox)


async def get_archive_time(
    context: ContextDependency,
    credentials: BearerCredentials,
    time: Annotated[UtcTime | None, Query(description="Selects the archive, which needs tier 2.")] = None,
) -> UtcTime | None:
    if time is not None:
        check_feature("archive", await get_tier(context, credentials))
    return time


@router.get("/alerts", response_model=AlertList, responses={304: {"description": "Nothing has changed."}})
def list_alerts(
    context: ContextDependency,
    kinds: Annotated[set[AlertKind], Depends(get_permitted_kinds)],
    bbox: Annotated[BoundingBox | None, Depends(get_bbox)],
    archive_time: Annotated[UtcTime | None, Depends(get_archive_time)],
    since: Annotated[
        int | None, Query(ge=0, description="`version` of the list that the caller has.")
    ] = None,
    if_none_match: Annotated[str, Header()] = "",
) -> Response | AlertList:
    """Return every active warning. `bbox` adds that area's watches and, from tier 1, its statements."""
    if archive_time is not None:
        return load_past_alert_list(context, archive_time, bbox, kinds)
    alert_list, etag = get_alert_list(context, AlertQuery(bbox, since, kinds))
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag.removeprefix("W/") in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(alert_list.model_dump_json(), media_type="application/json", headers=headers)


@router.get(
    "/alerts/history", response_model=AlertHistory, dependencies=[Depends(require_feature("archive"))]
)
def get_alert_history(
    context: ContextDependency,
    start: UtcTime,
    end: UtcTime,
    bbox: Annotated[BoundingBox | None, Depends(get_bbox)],
) -> Response:
    """Return each revision of the warnings and watches in `bbox` during a window of at most 6 hours."""
    body = load_history_body(context, start, end, bbox)
    return Response(body, media_type="application/json", headers={"Content-Encoding": "gzip"})


@router.get("/alerts/text/{text_id}", dependencies=[Depends(require_feature("archive"))])
def get_alert_text(
    context: ContextDependency, text_id: Annotated[str, Path(pattern=PRODUCT_ID_PATTERN)]
) -> AlertText:
    """Return the bulletin of an archived revision."""
    return load_alert_text(context, text_id)
