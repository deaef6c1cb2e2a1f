from couplet.clock import Clock
from couplet.soundings.sources import SoundingSources


def create_simulated_sounding_sources(clock: Clock) -> SoundingSources:
    return SoundingSources()
