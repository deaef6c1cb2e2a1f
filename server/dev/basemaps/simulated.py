from couplet.basemaps.sources import BasemapSources
from dev.basemaps.imagery import SimulatedImagery
from dev.basemaps.roads import SimulatedRoads


def create_simulated_basemap_sources() -> BasemapSources:
    return BasemapSources(SimulatedImagery(), SimulatedRoads())
