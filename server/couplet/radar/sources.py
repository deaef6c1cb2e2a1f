from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class RadarSources:
    pass


def create_radar_sources(http: httpx.Client, clock: Clock) -> RadarSources:
    return RadarSources()
