from dataclasses import dataclass

import httpx

from couplet.clock import Clock


@dataclass(frozen=True)
class FeatureSources:
    pass


def create_feature_sources(http: httpx.Client, clock: Clock) -> FeatureSources:
    return FeatureSources()
