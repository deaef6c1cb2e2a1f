import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from pathlib import Path

from couplet.context import Context
from couplet.layers.grids.caches import get_cache_key, get_tile_cache
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.loading import wait_for_pyramid
from couplet.layers.grids.mercator import Tile

# A separate, small pool: a burst of uncached tiles cannot take the threads or cores of other routes.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="grid-render")


async def get_tile_body(
    context: Context, frame: Frame, content_name: str, tile: Tile, render: Callable[[Path], bytes]
) -> bytes:
    """Return the cached body, or the result of `render` for the frame's pyramid file."""
    cache = get_tile_cache(context)
    key = f"{get_cache_key(context, frame)}/{content_name}/{tile.zoom}/{tile.x}/{tile.y}"
    if (cached_body := await cache.read_async(key)) is not None:
        return cached_body

    def render_once(pyramid_path: Path) -> bytes:
        if (body := cache.read(key)) is None:
            body = render(pyramid_path)
            cache.write(key, body)
        return body

    while True:
        pyramid_path = await wait_for_pyramid(context, frame)
        # Pruning can delete the file while the render is queued; the frame is then loaded again.
        with suppress(FileNotFoundError):
            return await asyncio.get_running_loop().run_in_executor(
                RENDER_EXECUTOR, render_once, pyramid_path
            )
