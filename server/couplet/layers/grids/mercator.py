from dataclasses import dataclass

import numpy as np

from couplet.layers.grids.grid import FloatArray

TILE_SIZE = 512


@dataclass(frozen=True)
class Window:
    """A square of Web Mercator pixels, in a world that is `world_size` pixels wide."""

    world_size: int
    left: int
    top: int
    size: int

    def to_lon_lat(self, x: FloatArray, y: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Convert offsets from the window's top left corner."""
        lon = (self.left + x) / self.world_size * 360 - 180
        lat = np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * (self.top + y) / self.world_size))))
        return lon, lat

    def to_offsets(self, lon: FloatArray, lat: FloatArray) -> tuple[FloatArray, FloatArray]:
        x = ((lon + 180) / 360 * self.world_size - self.left) % self.world_size
        y = (1 - np.arcsinh(np.tan(np.radians(lat))) / np.pi) / 2 * self.world_size - self.top
        return x, y


@dataclass(frozen=True)
class Tile:
    zoom: int
    x: int
    y: int

    def get_window(self, size: int = TILE_SIZE, margin: int = 0) -> Window:
        """Divide the tile into `size` by `size` pixels, and add `margin` pixels on each side."""
        return Window(size << self.zoom, self.x * size - margin, self.y * size - margin, size + 2 * margin)
