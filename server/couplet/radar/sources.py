from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from couplet.clock import Clock
from couplet.radar.noaa.feed import create_noaa_provider
from couplet.radar.provider import RadarProvider


@dataclass(frozen=True)
class RadarSources:
    # The keys are the values of `RadarSite.provider_ids`.
    providers: Mapping[str, RadarProvider]


def create_radar_sources(http: httpx.Client, clock: Clock) -> RadarSources:
    return RadarSources({"noaa": create_noaa_provider(http, clock)})
