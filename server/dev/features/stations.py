"""A fixed network of simulated surface stations, about one per 3,500 square kilometres as in the US."""

from dataclasses import dataclass
from functools import cache
from itertools import product
from string import ascii_uppercase, digits

import numpy as np
import shapely

from couplet.radar.sites import get_bundled_sites

SPACING_DEG = 0.6
# Triangles of radars that are at most this far apart approximate the land.
MAX_TRIANGLE_PERIMETER_DEG = 14


@dataclass(frozen=True)
class Station:
    id: str
    lon: float
    lat: float
    # Reports are made at this minute of the hour, and every `interval_min` from it.
    report_minute: int
    interval_min: int


@cache
def get_stations() -> list[Station]:
    generator = np.random.default_rng(1)
    sites = np.array([(site.lon, site.lat) for site in get_bundled_sites()])
    triangles = shapely.get_parts(shapely.delaunay_triangles(shapely.multipoints(sites)))
    land = shapely.union_all(triangles[shapely.length(triangles) < MAX_TRIANGLE_PERIMETER_DEG])
    grid = np.mgrid[-170:35:SPACING_DEG, 15:70:SPACING_DEG].reshape(2, -1).T
    grid += generator.uniform(-0.4, 0.4, grid.shape) * SPACING_DEG
    airports = sites + generator.uniform(-0.08, 0.08, sites.shape)
    positions = np.concatenate([airports, grid[shapely.contains_xy(land, grid)]]).round(4)
    ids = ["K" + "".join(parts) for parts in product(digits, ascii_uppercase, ascii_uppercase)]
    schedules = [(53, 60), (15, 20), (56, 60)]
    return [
        Station(ids[id_index], lon, lat, *schedules[id_index % len(schedules)])
        for id_index, (lon, lat) in zip(generator.permutation(len(ids)), positions.tolist(), strict=False)
    ]
