from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class SoundingSources:
    pass


def create_sounding_sources(http: httpx.Client, clock: Clock) -> SoundingSources:
    return SoundingSources()
