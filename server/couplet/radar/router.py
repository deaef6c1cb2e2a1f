import hashlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter

from couplet.billing.access import TierDependency, check_frame_count
from couplet.context import ContextDependency
from couplet.errors import NotFoundError
from couplet.radar.frames import DATA_PATH_PREFIX, get_frame_cache
from couplet.radar.freshness import FreshnessChecker
from couplet.radar.products import describe_products
from couplet.radar.schemas import Product, ProductCode, RadarSite, Scan
from couplet.radar.sites import load_sites
from couplet.radar.store import open_store
from couplet.radar.tasks import start_loop_fill
from couplet.responses import create_immutable_response
from couplet.schemas import UtcTime

DEFAULT_FRAME_COUNT = 10
LOOP_RETRY_AFTER_S = 1
SITE_LIST = TypeAdapter(list[RadarSite])

SiteId = Annotated[str, Query(pattern=r"^[A-Za-z0-9]{3,8}$")]
Tilt = Annotated[float | None, Query(ge=-2, le=90, description="Degrees. The default is the lowest tilt.")]


@asynccontextmanager
async def provide_freshness_checker(app: FastAPI) -> AsyncIterator[dict[str, FreshnessChecker]]:
    yield {"freshness_checker": FreshnessChecker(app.state.context)}


router = APIRouter(tags=["radar"], lifespan=provide_freshness_checker)


@router.get("/scan", response_model=Scan, responses={204: {"description": "No scan is newer than `since`."}})
async def get_scan(
    request: Request, site: SiteId, product: ProductCode, tilt: Tilt = None, since: UtcTime | None = None
) -> Scan | Response:
    """Return the newest scan at the available tilt nearest to `tilt`."""
    checker: FreshnessChecker = request.state.freshness_checker
    if since is not None and await checker.is_unchanged(site, product, tilt, since):
        return Response(status_code=204)
    scan = await run_in_threadpool(
        lambda: open_store(checker.context, site).load_newest_scan(product, tilt, since)
    )
    return scan or Response(status_code=204)


@router.get("/scans")
def get_scans(
    context: ContextDependency,
    tier: TierDependency,
    response: Response,
    site: SiteId,
    product: ProductCode,
    tilt: Tilt = None,
    count: Annotated[int, Query(ge=1)] = DEFAULT_FRAME_COUNT,
) -> list[Scan]:
    """Return the frames that are ready, newest first. `Retry-After` means that more are being loaded."""
    check_frame_count(count, tier)
    loop = open_store(context, site).read_loop(product, tilt, count)
    if not loop.is_complete:
        start_loop_fill(context, site, product, loop.scans[0].tilt, count)
        response.headers["Retry-After"] = str(LOOP_RETRY_AFTER_S)
    return loop.scans


@router.get("/scan/moments")
def get_scan_moments(
    context: ContextDependency, site: SiteId, time: UtcTime, tilt: Tilt = None
) -> list[Scan]:
    """Return one scan of each product from the cut, or split cut, of the frame whose `scanTime` is `time`."""
    return open_store(context, site).load_moments(time, tilt)


@router.get(
    DATA_PATH_PREFIX + "{name}",
    response_class=Response,
    responses={200: {"content": {"application/octet-stream": {}}}},
)
async def get_scan_data(context: ContextDependency, name: str) -> Response:
    """Return the value table, azimuths and codes that a scan's `dataPath` names."""
    data = await get_frame_cache(context).read_async(DATA_PATH_PREFIX + name)
    if data is None:
        raise NotFoundError("the scan data has expired or never existed")
    return create_immutable_response(data, is_public=True)


@router.get("/products")
def get_products(context: ContextDependency, site: SiteId) -> list[Product]:
    """Return the products and tilts of the site's current scan pattern."""
    return describe_products(open_store(context, site).load_full_catalog())


@router.get("/sites", response_model=list[RadarSite], responses={304: {"description": "The ETag matches."}})
def get_sites(context: ContextDependency, if_none_match: Annotated[str, Header()] = "") -> Response:
    """Return every site, including those outside their validity dates."""
    body = SITE_LIST.dump_json(load_sites(context.database))
    headers = {"ETag": f'W/"{hashlib.sha256(body).hexdigest()[:32]}"', "Cache-Control": "no-cache"}
    if headers["ETag"] in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
