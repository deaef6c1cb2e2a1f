from couplet.clock import Clock
from couplet.layers.features.sources import FeatureSources


def create_simulated_feature_sources(clock: Clock) -> FeatureSources:
    return FeatureSources()
