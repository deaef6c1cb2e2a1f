from couplet.basemaps.sources import BasemapSources
from couplet.clock import Clock


def create_simulated_basemap_sources(clock: Clock) -> BasemapSources:
    return BasemapSources()
