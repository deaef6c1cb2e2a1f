"""Has the bulk worker download each shapefile once, while any number of requests wait."""

import asyncio
import logging

from couplet.basemaps.caches import get_shape_cache
from couplet.basemaps.shape_sets import ShapeSet, encode_shape_set, read_shape_set
from couplet.context import Context
from couplet.errors import DecodeError, NotFoundError, UpstreamUnavailableError

logger = logging.getLogger(__name__)

LOAD_TASK_NAME = "basemaps.load_shapes"
# The set of region outlines. Any other set id is that of a region, and names its roads.
REGIONS_SET_ID = "regions"
LOAD_TIMEOUT_S = 180
FAILURE_TTL_S = 60
POLL_INTERVAL_S = 0.05
LOADING_STATE, FAILED_STATE = b"loading", b"failed"


def get_cache_key(context: Context, set_id: str) -> str:
    return f"{context.sources.basemaps.roads.cache_name}/{set_id}"


def get_state_key(set_id: str) -> str:
    return f"couplet:basemaps:state:{set_id}"


def fetch_shape_set(context: Context, set_id: str) -> bytes:
    source = context.sources.basemaps.roads
    if set_id == REGIONS_SET_ID:
        outlines = source.fetch_regions()
        return encode_shape_set(list(outlines.values()), list(outlines))
    roads = source.fetch_roads(set_id)
    return encode_shape_set([road.geometry for road in roads], [(road.layer, road.shield) for road in roads])


def load_shape_set(context: Context, set_id: str) -> None:
    cache, key = get_shape_cache(context), get_cache_key(context, set_id)
    try:
        if not cache.contains(key):
            cache.write(key, fetch_shape_set(context, set_id))
    except (NotFoundError, UpstreamUnavailableError, DecodeError) as error:
        logger.warning("Loading base map shapes failed: %s", error)
        context.redis.set(get_state_key(set_id), FAILED_STATE, ex=FAILURE_TTL_S)
    else:
        context.redis.delete(get_state_key(set_id))


async def wait_for_shape_set(context: Context, set_id: str) -> ShapeSet:
    """Raises UpstreamUnavailableError after a failed load. The caller sets the timeout."""
    cache, key = get_shape_cache(context), get_cache_key(context, set_id)
    while not cache.contains(key):
        state = await context.async_redis.set(
            get_state_key(set_id), LOADING_STATE, nx=True, get=True, ex=LOAD_TIMEOUT_S
        )
        if state == FAILED_STATE:
            raise UpstreamUnavailableError(f"the road data {set_id} could not be loaded")
        if state is None:
            task = context.task_queue.signature(LOAD_TASK_NAME, (set_id,))
            await asyncio.to_thread(task.apply_async, expires=LOAD_TIMEOUT_S)
        else:
            await asyncio.sleep(POLL_INTERVAL_S)
    return await asyncio.to_thread(read_shape_set, cache.get_path(key))
