from datetime import timedelta

from couplet.cache.disk import DiskCache
from couplet.context import Context
from couplet.upstream.http import MEBIBYTE


def get_tile_cache(context: Context) -> DiskCache:
    return DiskCache(context.settings.cache_directory / "basemap-tiles", 2048 * MEBIBYTE, timedelta(days=30))


def get_shape_cache(context: Context) -> DiskCache:
    return DiskCache(
        context.settings.cache_directory / "basemap-shapes", 1024 * MEBIBYTE, timedelta(days=180)
    )
