from datetime import timedelta

from couplet.cache.disk import DiskCache
from couplet.context import Context
from couplet.layers.grids.frames import Frame
from couplet.upstream.http import MEBIBYTE

MAX_AGE = timedelta(hours=12)


def get_pyramid_cache(context: Context) -> DiskCache:
    return DiskCache(context.settings.cache_directory / "grid-pyramids", 4096 * MEBIBYTE, MAX_AGE)


def get_tile_cache(context: Context) -> DiskCache:
    return DiskCache(context.settings.cache_directory / "grid-tiles", 1024 * MEBIBYTE, MAX_AGE)


def get_cache_key(context: Context, frame: Frame) -> str:
    """The key names the provider, so frames of different providers never replace each other."""
    return f"{context.sources.grids.provider_name}/{frame.key}"
