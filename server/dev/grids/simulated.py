from couplet.clock import Clock
from couplet.layers.grids.sources import GridSources


def create_simulated_grid_sources(clock: Clock) -> GridSources:
    return GridSources()
