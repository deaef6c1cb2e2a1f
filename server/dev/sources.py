from pathlib import Path

from couplet.clock import Clock
from couplet.sources import Sources, create_upstream_sources
from couplet.upstream.http import create_http_client
from dev.alerts.replay import add_alert_samples
from dev.alerts.simulated import create_simulated_alert_sources
from dev.basemaps.simulated import create_simulated_basemap_sources
from dev.fake_upstream import FakeUpstream
from dev.features.replay import add_feature_samples
from dev.features.simulated import create_simulated_feature_sources
from dev.grids.replay import add_grid_samples
from dev.grids.simulated import create_simulated_grid_sources
from dev.radar.replay import add_radar_samples
from dev.radar.simulated import create_simulated_radar_sources
from dev.settings import DevSettings
from dev.soundings.replay import add_sounding_samples
from dev.soundings.simulated import create_simulated_sounding_sources
from dev.text.replay import add_text_samples
from dev.text.simulated import create_simulated_text_sources
from dev.tracks.simulated import create_simulated_track_sources


def create_simulated_sources(clock: Clock) -> Sources:
    return Sources(
        radar=create_simulated_radar_sources(clock),
        alerts=create_simulated_alert_sources(clock),
        grids=create_simulated_grid_sources(clock),
        features=create_simulated_feature_sources(clock),
        soundings=create_simulated_sounding_sources(clock),
        text=create_simulated_text_sources(clock),
        basemaps=create_simulated_basemap_sources(),
        tracks=create_simulated_track_sources(),
    )


def create_replay_upstream(samples_directory: Path, clock: Clock) -> FakeUpstream:
    upstream = FakeUpstream()
    add_radar_samples(upstream, samples_directory, clock)
    add_alert_samples(upstream, samples_directory, clock)
    add_grid_samples(upstream, samples_directory)
    add_feature_samples(upstream, samples_directory, clock)
    add_sounding_samples(upstream, samples_directory)
    add_text_samples(upstream, samples_directory, clock)
    return upstream


def create_dev_sources(settings: DevSettings, clock: Clock) -> Sources:
    if settings.weather_mode == "simulated":
        return create_simulated_sources(clock)
    if settings.weather_mode == "live":
        return create_upstream_sources(create_http_client(settings.operator_contact), clock)
    assert settings.samples_dir is not None, "dev.prepare checks SAMPLES_DIR"
    upstream = create_replay_upstream(settings.samples_dir, clock)
    return create_upstream_sources(create_http_client(settings.operator_contact, upstream), clock)
