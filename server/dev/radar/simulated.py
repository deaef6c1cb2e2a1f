from couplet.clock import Clock
from couplet.radar.sources import RadarSources


def create_simulated_radar_sources(clock: Clock) -> RadarSources:
    return RadarSources()
