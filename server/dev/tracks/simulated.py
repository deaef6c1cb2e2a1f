from couplet.tracks.sources import TrackSources
from couplet.clock import Clock


def create_simulated_track_sources(clock: Clock) -> TrackSources:
    return TrackSources()
