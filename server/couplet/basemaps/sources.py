from dataclasses import dataclass

import httpx

from couplet.basemaps.imagery import PublicImagery
from couplet.basemaps.models import ImagerySource, RoadSource
from couplet.basemaps.settings import BasemapSettings
from couplet.basemaps.tiger import TigerRoads


@dataclass(frozen=True)
class BasemapSources:
    imagery: ImagerySource
    roads: RoadSource


def create_basemap_sources(http: httpx.Client) -> BasemapSources:
    settings = BasemapSettings()
    return BasemapSources(PublicImagery(http, settings), TigerRoads(http, settings))
