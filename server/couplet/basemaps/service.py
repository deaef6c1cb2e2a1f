import asyncio
import gzip
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from couplet.basemaps.caches import get_tile_cache
from couplet.basemaps.loading import REGIONS_SET_ID, wait_for_shape_set
from couplet.basemaps.road_tiles import get_tile_box, render_road_tile
from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.layers.grids.mercator import Tile

# Apart from the shared thread pools, so that a slow imagery service delays no other route.
IMAGERY_EXECUTOR = ThreadPoolExecutor(16, "basemap-imagery")
ROAD_EXECUTOR = ThreadPoolExecutor(2, "basemap-roads")
# Cached in place of a tile that the imagery service does not have.
MISSING_TILE = b""


async def create_tile_once(
    context: Context, executor: ThreadPoolExecutor, key: str, create_content: Callable[[], bytes]
) -> bytes:
    cache = get_tile_cache(context)

    def store_tile() -> bytes:
        content = create_content()
        cache.write(key, content)
        return content

    return await asyncio.get_running_loop().run_in_executor(
        executor, lambda: load_once(context.redis, key, lambda: cache.read(key), store_tile)
    )


async def get_imagery_tile(context: Context, tile: Tile) -> bytes:
    source = context.sources.basemaps.imagery
    key = f"imagery/{source.cache_name}/{tile.zoom}/{tile.x}/{tile.y}"

    def fetch_tile() -> bytes:
        try:
            return source.fetch_tile(tile)
        except NotFoundError:
            return MISSING_TILE

    content = await get_tile_cache(context).read_async(key)
    if content is None:
        content = await create_tile_once(context, IMAGERY_EXECUTOR, key, fetch_tile)
    if content == MISSING_TILE:
        raise NotFoundError(f"the imagery does not cover this tile at zoom {tile.zoom}")
    return content


async def get_road_tile(context: Context, tile: Tile) -> bytes:
    """Return the tile compressed with gzip."""
    key = f"roads/{context.sources.basemaps.roads.cache_name}/{tile.zoom}/{tile.x}/{tile.y}"
    if (content := await get_tile_cache(context).read_async(key)) is not None:
        return content
    region_set = await wait_for_shape_set(context, REGIONS_SET_ID)
    regions = await asyncio.to_thread(region_set.find_shapes, get_tile_box(tile, buffer=-1))
    if not regions:
        raise NotFoundError("the road data does not cover this tile")
    outlines = [outline for outline, _ in regions]
    road_sets = await asyncio.gather(*(wait_for_shape_set(context, region_id) for _, region_id in regions))
    return await create_tile_once(
        context, ROAD_EXECUTOR, key, lambda: gzip.compress(render_road_tile(tile, outlines, road_sets))
    )
