from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class BasemapSources:
    pass


def create_basemap_sources(http: httpx.Client, clock: Clock) -> BasemapSources:
    return BasemapSources()
