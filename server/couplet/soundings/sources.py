from dataclasses import dataclass

import httpx

from couplet.clock import Clock
from couplet.soundings.iem import IemProvider, IemSettings
from couplet.soundings.launch import LaunchProvider


@dataclass(frozen=True)
class SoundingSources:
    provider: LaunchProvider


def create_sounding_sources(http: httpx.Client, clock: Clock) -> SoundingSources:
    return SoundingSources(IemProvider(http, IemSettings()))
