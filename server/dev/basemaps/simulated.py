from couplet.basemaps.sources import BasemapSources
from couplet.clock import Clock
from dev.basemaps.imagery import SimulatedImagery
from dev.basemaps.roads import SimulatedRoads


def create_simulated_basemap_sources(clock: Clock) -> BasemapSources:
    return BasemapSources(SimulatedImagery(), SimulatedRoads())
