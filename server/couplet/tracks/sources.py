from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class TrackSources:
    pass


def create_track_sources(http: httpx.Client, clock: Clock) -> TrackSources:
    return TrackSources()
