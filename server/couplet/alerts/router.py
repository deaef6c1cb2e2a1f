from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Response

from couplet.alerts.schemas import AlertKind, AlertList
from couplet.alerts.service import AlertQuery, get_alert_list
from couplet.bbox import parse_bbox
from couplet.billing.access import BearerCredentials, check_feature, get_tier
from couplet.context import ContextDependency
from couplet.errors import CoupletError

router = APIRouter(tags=["alerts"])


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


@router.get("/alerts", response_model=AlertList, responses={304: {"description": "Nothing has changed."}})
def list_alerts(
    context: ContextDependency,
    kinds: Annotated[set[AlertKind], Depends(get_permitted_kinds)],
    bbox: Annotated[str | None, Query(description="west,south,east,north")] = None,
    since: Annotated[
        int | None, Query(ge=0, description="`version` of the list that the caller has.")
    ] = None,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Return every active warning. `bbox` adds that area's watches and, from tier 1, its statements."""
    query = AlertQuery(None if bbox is None else parse_bbox(bbox), since, kinds)
    alert_list, etag = get_alert_list(context, query)
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag.removeprefix("W/") in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(alert_list.model_dump_json(), media_type="application/json", headers=headers)
