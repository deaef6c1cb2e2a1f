from dataclasses import dataclass
from typing import Literal, Protocol

from shapely.geometry.base import BaseGeometry

from couplet.layers.grids.mercator import Tile

MAX_IMAGERY_ZOOM = 12
MIN_ROAD_ZOOM = 7
# One unit of a tile at this zoom is about 4 m, which is finer than the app's closest view.
MAX_ROAD_ZOOM = 11

# The layer and shield names of the app's bundled tiles.
RoadLayer = Literal["motorway", "primary", "secondary", "local"]
ShieldKind = Literal["interstate", "federal", "route"]


@dataclass(frozen=True)
class Road:
    """`geometry` is in degrees of longitude and latitude."""

    geometry: BaseGeometry
    layer: RoadLayer
    shield: tuple[ShieldKind, str] | None


class ImagerySource(Protocol):
    # Separates the cache entries of different sources.
    cache_name: str
    credit: str

    def fetch_tile(self, tile: Tile) -> bytes:
        """Return a JPEG or PNG of 256 x 256 pixels. Raises NotFoundError outside the coverage."""


class RoadSource(Protocol):
    cache_name: str
    credit: str

    def fetch_regions(self) -> dict[str, BaseGeometry]:
        """Return the outline, in degrees, of each region that has roads."""

    def fetch_roads(self, region_id: str) -> list[Road]: ...
