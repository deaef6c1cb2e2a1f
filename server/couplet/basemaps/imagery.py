import io
from dataclasses import dataclass

import httpx
from PIL import Image

from couplet.basemaps.settings import BasemapSettings
from couplet.errors import DecodeError
from couplet.layers.grids.mercator import Tile
from couplet.upstream.http import MEBIBYTE, fetch_bytes

IMAGE_SIZE = 256
MAX_BLUE_MARBLE_ZOOM = 8


def check_image(content: bytes) -> None:
    """An error page with status 200 must not enter the cache."""
    try:
        with Image.open(io.BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.size != (IMAGE_SIZE, IMAGE_SIZE):
                raise DecodeError(f"the imagery tile has size {image.size}; expected {IMAGE_SIZE} pixels")
            image.load()
    except (OSError, Image.DecompressionBombError) as error:
        raise DecodeError("the imagery tile is not a complete JPEG or PNG") from error


@dataclass
class PublicImagery:
    """NASA's Blue Marble covers the world to zoom 8. USGS continues from there in the United States."""

    http: httpx.Client
    settings: BasemapSettings
    cache_name: str = "public"
    credit: str = "USDA, USGS The National Map, NASA GIBS"

    def fetch_tile(self, tile: Tile) -> bytes:
        is_global = tile.zoom <= MAX_BLUE_MARBLE_ZOOM
        template = self.settings.blue_marble_url if is_global else self.settings.usgs_imagery_url
        url = template.format(z=tile.zoom, x=tile.x, y=tile.y)
        content = fetch_bytes(self.http, url, MEBIBYTE, follow_redirects=False)
        check_image(content)
        return content
