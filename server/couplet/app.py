from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from couplet import VERSION, health
from couplet.accounts.router import router as account_router
from couplet.alerts.router import router as alert_router
from couplet.basemaps.router import router as basemap_router
from couplet.billing.router import router as billing_router
from couplet.context import Context
from couplet.error_handlers import add_error_handlers
from couplet.layers.features.router import router as feature_router
from couplet.layers.grids.router import router as grid_router
from couplet.lightning.router import router as lightning_router
from couplet.push.router import router as push_router
from couplet.radar.router import poll_router
from couplet.radar.router import router as radar_router
from couplet.rate_limits import MAX_BODY_BYTE_COUNT, RequestLimitMiddleware
from couplet.reports.router import router as report_router
from couplet.schemas import ErrorBody
from couplet.soundings.router import router as sounding_router
from couplet.text.router import router as text_router
from couplet.tracks.router import router as track_router

# text_router and feature_router precede grid_router: their /layer/ paths must match before /layer/{kind}.
ROUTERS = [
    # The most frequent request is matched first.
    poll_router,
    radar_router,
    alert_router,
    text_router,
    feature_router,
    grid_router,
    lightning_router,
    sounding_router,
    track_router,
    basemap_router,
    billing_router,
    account_router,
    report_router,
    push_router,
]


def create_api() -> FastAPI:
    """Build the routes without their dependencies, which is enough for the OpenAPI document."""
    api = FastAPI(
        title="Couplet",
        version=VERSION,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    # The middleware parses its list of excluded types on every request, and the default list is long.
    api.add_middleware(GZipMiddleware, compresslevel=5, exclude_content_types=("image/*",))
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTE_COUNT)
    api.add_middleware(RequestLimitMiddleware)
    add_error_handlers(api)
    for router in [*ROUTERS, health.router]:
        api.include_router(router)
    return api


def create_app(context: Context) -> FastAPI:
    app = create_api()
    app.state.context = context
    return app
