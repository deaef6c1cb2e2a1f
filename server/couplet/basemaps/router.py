from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from couplet.basemaps.models import MAX_IMAGERY_ZOOM, MAX_ROAD_ZOOM, MIN_ROAD_ZOOM
from couplet.basemaps.service import get_imagery_tile, get_road_tile
from couplet.billing.access import require_feature
from couplet.context import ContextDependency
from couplet.layers.grids.router import create_tile, limit_duration
from couplet.schemas import ApiModel

CACHE_HEADERS = {"Cache-Control": f"private, max-age={7 * 24 * 3600}"}
VECTOR_TILE_TYPE = "application/vnd.mapbox-vector-tile"
PNG_SIGNATURE = b"\x89PNG"

router = APIRouter(
    prefix="/basemap", tags=["basemaps"], dependencies=[Depends(require_feature("richBaseMaps"))]
)


class BasemapCredits(ApiModel):
    imagery: str
    roads: str


@router.get("/credits")
async def get_basemap_credits(context: ContextDependency) -> BasemapCredits:
    """Name the sources that the map must credit."""
    sources = context.sources.basemaps
    return BasemapCredits(imagery=sources.imagery.credit, roads=sources.roads.credit)


@router.get(
    "/imagery/{z}/{x}/{y}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def get_basemap_imagery(
    context: ContextDependency, z: Annotated[int, Path(ge=0, le=MAX_IMAGERY_ZOOM)], x: int, y: int
) -> Response:
    """Return 256 x 256 pixels in Web Mercator. Outside the coverage of a zoom, the answer is 404."""
    async with limit_duration():
        content = await get_imagery_tile(context, create_tile(z, x, y))
    media_type = "image/png" if content.startswith(PNG_SIGNATURE) else "image/jpeg"
    return Response(content, media_type=media_type, headers=CACHE_HEADERS)


@router.get(
    "/roads/{z}/{x}/{y}", response_class=Response, responses={200: {"content": {VECTOR_TILE_TYPE: {}}}}
)
async def get_basemap_roads(
    context: ContextDependency, z: Annotated[int, Path(ge=MIN_ROAD_ZOOM, le=MAX_ROAD_ZOOM)], x: int, y: int
) -> Response:
    """Return roads and route shields as a Mapbox Vector Tile. Outside the coverage, the answer is 404."""
    async with limit_duration():
        content = await get_road_tile(context, create_tile(z, x, y))
    return Response(
        content, media_type=VECTOR_TILE_TYPE, headers={**CACHE_HEADERS, "Content-Encoding": "gzip"}
    )
