import hashlib
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header, Query, Response
from pydantic import TypeAdapter

from couplet.billing.access import check_frame_count
from couplet.context import Context, ContextDependency
from couplet.errors import NotFoundError
from couplet.radar.archive.service import SiteArchive, open_archive
from couplet.radar.data_plan.access import AccessDependency, RadarAccess
from couplet.radar.data_plan.router import router as data_plan_router
from couplet.radar.frames import DATA_PATH_PREFIX, get_frame_cache
from couplet.radar.freshness import UnchangedScanRoute, provide_freshness_checker
from couplet.radar.isolation import RadarRoute
from couplet.radar.loop_headers import LOOP_HEADERS, RETRY_AFTER_S, create_progress_headers
from couplet.radar.outages import load_outages
from couplet.radar.queries import (
    DEFAULT_FRAME_COUNT,
    LoopQuery,
    MomentsQuery,
    ProductsQuery,
    ProfileQuery,
    ScanQuery,
)
from couplet.radar.routing import PROVIDERS
from couplet.radar.schemas import Product, Provider, RadarSite, Scan, SiteOutage
from couplet.radar.service import SiteRadar, open_radar
from couplet.radar.sites import load_sites
from couplet.radar.tasks import start_loop_fill
from couplet.responses import create_immutable_response

SITE_LIST = TypeAdapter(list[RadarSite])

router = APIRouter(tags=["radar"], route_class=RadarRoute)
poll_router = APIRouter(tags=["radar"], lifespan=provide_freshness_checker, route_class=UnchangedScanRoute)


@poll_router.get(
    "/scan", response_model=Scan, responses={204: {"description": "No scan is newer than `since`."}}
)
def get_scan(
    context: ContextDependency, access: AccessDependency, query: Annotated[ScanQuery, Query()]
) -> Scan | Response:
    """Return the newest scan at the available tilt nearest to `tilt`."""
    scan = open_radar(context, query, access.tier, access.subscription).load_newest_scan(
        query.get_selection(), query.since
    )
    return scan or Response(status_code=204)


router.include_router(data_plan_router)


@router.get("/scans", responses={200: {"headers": LOOP_HEADERS}})
def get_scans(
    context: ContextDependency,
    access: AccessDependency,
    response: Response,
    background_tasks: BackgroundTasks,
    query: Annotated[LoopQuery, Query()],
) -> list[Scan]:
    """Return the frames of the live loop, or of an archive window, that are ready, newest first."""
    if window := query.get_window():
        archive = open_archive(context, query.site, access.tier)
        check_frame_count(window.max_frame_count, access.tier)
        progress = archive.load_window(window)
        response.headers.update(create_progress_headers(progress))
        return progress.scans
    selection, count = query.get_selection(), query.count or DEFAULT_FRAME_COUNT
    check_frame_count(count, access.tier)
    loop = open_radar(context, query, access.tier, access.subscription).read_loop(selection, count)
    if not loop.is_complete:
        matched = selection.model_copy(update={"tilt_deg": loop.tilt_deg})
        start_loop_fill(loop.store, matched, count, background_tasks)
        response.headers["Retry-After"] = str(RETRY_AFTER_S)
    return loop.scans


def open_frame_source(
    context: Context, query: MomentsQuery | ProfileQuery, access: RadarAccess
) -> SiteRadar | SiteArchive:
    if query.archive:
        return open_archive(context, query.site, access.tier)
    return open_radar(context, query, access.tier, access.subscription)


@router.get("/scan/moments")
def get_scan_moments(
    context: ContextDependency, access: AccessDependency, query: Annotated[MomentsQuery, Query()]
) -> list[Scan]:
    """Return one scan of each product from the cut, or split cut, of one frame."""
    source = open_frame_source(context, query, access)
    return source.load_moments(query.product, query.time, query.tilt, query.get_options(query.product))


@router.get("/scan/profile")
def get_scan_profile(
    context: ContextDependency, access: AccessDependency, query: Annotated[ProfileQuery, Query()]
) -> list[Scan]:
    """Return, lowest tilt first, the scan of each tilt that is nearest in time to one frame."""
    source = open_frame_source(context, query, access)
    return source.load_profile(query.product, query.time, query.get_options(query.product))


@router.get("/providers")
def get_providers(context: ContextDependency) -> list[Provider]:
    """Return the US providers among which the user chooses. The first is the default."""
    data_plan = context.sources.radar.data_plan
    return PROVIDERS if data_plan is None else [*PROVIDERS, data_plan.describe_provider()]


@router.get("/sites/outages")
def get_site_outages(context: ContextDependency) -> list[SiteOutage]:
    """Return the sites that are known to deliver no data now."""
    return load_outages(context)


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
def get_products(
    context: ContextDependency, access: AccessDependency, query: Annotated[ProductsQuery, Query()]
) -> list[Product]:
    """Return the products and tilts of the site's current scan pattern, or of its pattern at `time`."""
    if query.time is not None:
        return open_archive(context, query.site, access.tier).load_products(query.time)
    return open_radar(context, query, access.tier, access.subscription).load_products()


@router.get("/sites", response_model=list[RadarSite], responses={304: {"description": "The ETag matches."}})
def get_sites(context: ContextDependency, if_none_match: Annotated[str, Header()] = "") -> Response:
    """Return every site, including those outside their validity dates."""
    body = SITE_LIST.dump_json(load_sites(context.database))
    headers = {"ETag": f'W/"{hashlib.sha256(body).hexdigest()[:32]}"', "Cache-Control": "no-cache"}
    if headers["ETag"] in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
