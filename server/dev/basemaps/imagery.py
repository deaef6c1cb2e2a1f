"""Terrain colours from noise, with the coasts and towns of the bundled map, and a patchwork of fields."""

import io
from dataclasses import dataclass

import numpy as np
import shapely
from PIL import Image, ImageDraw, ImageFilter

from couplet.basemaps.imagery import IMAGE_SIZE
from couplet.layers.grids.mercator import Tile
from dev.basemaps.bundled_tiles import read_features
from dev.grids.lattice import Field, sample_texture

MASK_SCALE = 2
OCTAVE_REPEAT_COUNTS = (3, 11, 47, 190, 760, 3000)
# A quarter section is half a mile wide.
FIELDS_PER_DEGREE = (113, 138)
MIN_FIELD_ZOOM = 8
FOREST, GRASS, DESERT = (38, 66, 38), (104, 116, 68), (170, 146, 104)
WATER, TOWN, SNOW = (18, 44, 66), (138, 136, 126), (226, 232, 236)
CROP_COLORS = np.array([(58, 92, 46), (92, 118, 58), (158, 140, 92), (134, 102, 70), (112, 120, 72)])


def draw_mask(tile: Tile, layer_name: str, blur_radius: float) -> Field:
    size = MASK_SCALE * IMAGE_SIZE
    mask = Image.new("L", (size, size))
    draw = ImageDraw.Draw(mask)
    polygons = shapely.get_parts([geometry for geometry, _ in read_features(tile, layer_name)])
    # An island lies inside the hole of a larger polygon, so it is drawn later.
    for polygon in sorted(polygons, key=lambda part: -part.envelope.area):
        for index, ring in enumerate(shapely.get_rings(polygon)):
            points = (shapely.get_coordinates(ring) * 2**tile.zoom - (tile.x, tile.y)) * size
            draw.polygon(points.ravel().tolist(), fill=0 if index else 255)
    blurred = mask.reduce(MASK_SCALE).filter(ImageFilter.GaussianBlur(blur_radius))
    coverage: Field = np.asarray(blurred) / 255
    return coverage


def mix_colors(base: Field, color: Field | tuple[int, int, int], amount: Field) -> Field:
    mixed: Field = base + (np.asarray(color) - base) * np.clip(amount, 0, 1)[..., None]
    return mixed


def sample_terrain(lon: Field, lat: Field, zoom: int, layer: int) -> Field:
    """Leaves out the octaves that are finer than a pixel."""
    counts = [count for count in OCTAVE_REPEAT_COUNTS if count <= 3 * 2**zoom]
    terrain: Field = np.sum(
        [sample_texture(lon, lat, count, layer) * 0.4 * 0.85**index for index, count in enumerate(counts)], 0
    )
    return terrain


def get_crop_colors(lon: Field, lat: Field) -> Field:
    column, row = np.floor(lon * FIELDS_PER_DEGREE[0]), np.floor(lat * FIELDS_PER_DEGREE[1])
    field_hash = np.sin(column * 12.9898 + row * 78.233) * 43758.5453 % 1
    return np.asarray(CROP_COLORS[(field_hash * len(CROP_COLORS)).astype(int)])


def paint_land(tile: Tile) -> Field:
    centers = np.arange(IMAGE_SIZE) + 0.5
    lon, lat = tile.get_window(IMAGE_SIZE).to_lon_lat(centers[None, :], centers[:, None])
    relief, cover = (sample_terrain(lon, lat, tile.zoom, layer) for layer in (1, 2))
    dryness = 1.1 * np.exp(-(((lon + 108) / 13) ** 2) - ((lat - 35) / 15) ** 2) + 0.22 * cover + 0.15
    color = mix_colors(mix_colors(np.array(FOREST), GRASS, 2 * dryness), DESERT, 2 * dryness - 1.2)
    if tile.zoom >= MIN_FIELD_ZOOM:
        color = mix_colors(color, get_crop_colors(lon, lat), np.clip(0.3 + 0.5 * cover, 0, 0.55))
    color = mix_colors(color, FOREST, 0.9 - 7 * np.abs(relief))
    color = mix_colors(color, TOWN, draw_mask(tile, "urban", 2 ** (tile.zoom - 9)) * (0.6 + 0.25 * relief))
    color = mix_colors(color, SNOW, (np.abs(lat) - 68) / 6 + 0.3 * relief)
    grain = np.random.default_rng([tile.zoom, tile.x, tile.y]).normal(0, 0.035, relief.shape)
    return np.asarray(color * (1 + 0.1 * relief + grain)[..., None])


@dataclass
class SimulatedImagery:
    cache_name: str = "simulated"
    credit: str = "Simulated"

    def fetch_tile(self, tile: Tile) -> bytes:
        pixels = mix_colors(np.array(WATER), paint_land(tile), draw_mask(tile, "land", 0.4))
        output = io.BytesIO()
        Image.fromarray(pixels.clip(0, 255).astype(np.uint8)).save(output, "JPEG", quality=80)
        return output.getvalue()
