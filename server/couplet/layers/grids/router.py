import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from couplet.billing.access import TierDependency, check_feature
from couplet.context import ContextDependency
from couplet.errors import InvalidParameterError, ServiceUnavailableError
from couplet.layers.grids.catalog import describe_options
from couplet.layers.grids.datasets import MAX_ZOOM
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.mercator import Tile
from couplet.layers.grids.rendering import render_isoline_tile, render_value_tile
from couplet.layers.grids.schemas import (
    Component,
    GridKind,
    GridLayer,
    GridOptions,
    GridProductId,
    GridQuery,
    IsolineCollection,
)
from couplet.layers.grids.service import find_layer
from couplet.layers.grids.tiles import get_tile_body
from couplet.layers.grids.timeline import check_frame_time
from couplet.responses import create_immutable_response

# Shorter than the app's 10 s timeout, so that the app receives the typed error.
REQUEST_TIMEOUT_S = 8.5
FRAME_PATH = "/{dataset}/{product}/{stamp}"


class StillLoadingError(ServiceUnavailableError):
    """The load continues after the request's deadline, so the same request can be repeated."""

    code = "still_loading"


async def check_kind_access(kind: GridKind, tier: TierDependency) -> None:
    check_feature(kind, tier)


async def get_frame(
    context: ContextDependency, kind: GridKind, dataset: str, product: GridProductId, stamp: str
) -> Frame:
    frame = Frame.parse(kind, dataset, product, stamp)
    check_frame_time(frame, context.get_time())
    return frame


def create_tile(z: int, x: int, y: int) -> Tile:
    for parameter, index in (("x", x), ("y", y)):
        if not 0 <= index < 1 << z:
            raise InvalidParameterError(parameter, f"must be from 0 to {(1 << z) - 1} at zoom {z}")
    return Tile(z, x, y)


async def get_tile(z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: int, y: int) -> Tile:
    return create_tile(z, x, y)


@asynccontextmanager
async def limit_duration() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_S):
            yield
    except TimeoutError:
        raise StillLoadingError(f"the layer was still loading after {REQUEST_TIMEOUT_S} s") from None


FrameDependency = Annotated[Frame, Depends(get_frame)]
TileDependency = Annotated[Tile, Depends(get_tile)]

router = APIRouter(prefix="/layer/{kind}", tags=["grids"], dependencies=[Depends(check_kind_access)])


@router.get("")
async def get_grid_layer(
    context: ContextDependency, kind: GridKind, query: Annotated[GridQuery, Query()]
) -> GridLayer:
    """List a gridded layer's frames. A gap gives 404."""
    async with limit_duration():
        return await find_layer(context, kind, query)


@router.get("/options")
async def get_grid_options(kind: GridKind) -> GridOptions:
    """List the products and models of a kind, whatever the time and area."""
    return describe_options(kind)


@router.get(FRAME_PATH + "/isolines/{z}/{x}/{y}", response_model=IsolineCollection)
async def get_isoline_tile(
    context: ContextDependency, frame: FrameDependency, tile: TileDependency
) -> Response:
    """Return the isolines or contours inside a tile, for every display unit."""
    if not frame.product.levels:
        raise InvalidParameterError("product", f"{frame.product_id} has no isolines")
    render = partial(render_isoline_tile, product=frame.product, tile=tile)
    async with limit_duration():
        response = create_immutable_response(
            await get_tile_body(context, frame, "isolines", tile, render), False
        )
    response.headers["Content-Type"] = "application/json"
    return response


@router.get(
    FRAME_PATH + "/{component}/{z}/{x}/{y}",
    response_class=Response,
    responses={200: {"content": {"application/octet-stream": {}}}},
)
async def get_value_tile(
    context: ContextDependency, frame: FrameDependency, component: Component, tile: TileDependency
) -> Response:
    """Return 512 x 512 one-byte codes in Web Mercator, row by row from the north-west corner."""
    if component != "value" and not frame.product.is_vector:
        raise InvalidParameterError("component", f"{frame.product_id} has no component {component}")
    render = partial(render_value_tile, component=component, tile=tile)
    async with limit_duration():
        body = await get_tile_body(context, frame, component, tile, render)
    return create_immutable_response(body, is_public=False)
