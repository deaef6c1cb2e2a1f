from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class GridSources:
    pass


def create_grid_sources(http: httpx.Client, clock: Clock) -> GridSources:
    return GridSources()
