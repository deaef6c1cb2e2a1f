"""Has the bulk worker download and decode each frame once, while any number of requests wait."""

import asyncio
import logging
from pathlib import Path
from typing import cast

import aiofiles.os

from couplet.cache.failures import UPSTREAM_ERRORS, decode_failure, encode_failure
from couplet.context import Context
from couplet.layers.grids.caches import get_cache_key, get_pyramid_cache
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.rendering import create_pyramid_file

logger = logging.getLogger(__name__)

LOAD_TASK_NAME = "grids.load_frame"
# A queued task expires, and a running one is stopped, after this time.
LOAD_TIMEOUT_S = 30
FAILURE_TTL_S = 20
POLL_INTERVAL_S = 0.03
LOADING_STATE = b"loading"


def get_state_key(frame: Frame) -> str:
    """The Redis value is LOADING_STATE, or the last failure."""
    return f"couplet:grids:state:{frame.key}"


def load_frame(context: Context, frame: Frame) -> None:
    cache, key = get_pyramid_cache(context), get_cache_key(context, frame)
    try:
        if not cache.contains(key):
            grids = context.sources.grids.by_kind[frame.dataset.kind].fetch_grids(frame)
            cache.write(key, create_pyramid_file(grids, frame.product))
    except UPSTREAM_ERRORS as error:
        logger.warning("Loading %s failed: %s", frame.key, error)
        context.redis.set(get_state_key(frame), encode_failure(error), ex=FAILURE_TTL_S)
    else:
        context.redis.delete(get_state_key(frame))


async def start_loading(context: Context, frame: Frame) -> bytes | None:
    """Queue the frame unless it is stored, loading or recently failed. Return its earlier state."""
    if get_pyramid_cache(context).contains(get_cache_key(context, frame)):
        return None
    state = await context.async_redis.set(
        get_state_key(frame), LOADING_STATE, nx=True, get=True, ex=LOAD_TIMEOUT_S
    )
    if state is None:
        task = context.task_queue.signature(LOAD_TASK_NAME, tuple(frame.key.split("/")))
        await asyncio.to_thread(task.apply_async, expires=LOAD_TIMEOUT_S)
    return cast(bytes | None, state)


async def wait_for_pyramid(context: Context, frame: Frame) -> Path:
    """Return the frame's pyramid file, or raise the error of its load. The caller sets the timeout."""
    path = get_pyramid_cache(context).get_path(get_cache_key(context, frame))
    while True:
        state = await start_loading(context, frame)
        if await aiofiles.os.path.exists(path):
            return path
        if state is not None and state != LOADING_STATE:
            raise decode_failure(state)
        await asyncio.sleep(POLL_INTERVAL_S)
