from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Response

from couplet.alerts.schemas import AlertList
from couplet.alerts.service import AlertQuery, get_alert_list
from couplet.bbox import parse_bbox
from couplet.billing.access import BearerCredentials, get_tier
from couplet.context import ContextDependency
from couplet.errors import CoupletError

STATEMENT_TIER = 1

router = APIRouter(tags=["alerts"])


async def check_statement_access(context: ContextDependency, credentials: BearerCredentials) -> bool:
    """An expired or invalid token only removes statements: it must never block warnings."""
    try:
        return await get_tier(context, credentials) >= STATEMENT_TIER
    except CoupletError:
        return False


@router.get("/alerts", response_model=AlertList, responses={304: {"description": "Nothing has changed."}})
def list_alerts(
    context: ContextDependency,
    includes_statements: Annotated[bool, Depends(check_statement_access)],
    bbox: Annotated[str | None, Query(description="west,south,east,north")] = None,
    since: Annotated[
        int | None, Query(ge=0, description="`version` of the list that the caller has.")
    ] = None,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Return every active warning. `bbox` adds that area's watches and, from tier 1, its statements."""
    query = AlertQuery(None if bbox is None else parse_bbox(bbox), since, includes_statements)
    alert_list, etag = get_alert_list(context, query)
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag.removeprefix("W/") in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(alert_list.model_dump_json(), media_type="application/json", headers=headers)
