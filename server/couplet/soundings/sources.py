from dataclasses import dataclass

import httpx

from couplet.soundings.iem import IemProvider, IemSettings
from couplet.soundings.launch import LaunchProvider


@dataclass(frozen=True)
class SoundingSources:
    provider: LaunchProvider


def create_sounding_sources(http: httpx.Client) -> SoundingSources:
    return SoundingSources(IemProvider(http, IemSettings()))
