from dataclasses import dataclass

import httpx

from couplet.alerts.sources import AlertSources, create_alert_sources
from couplet.basemaps.sources import BasemapSources, create_basemap_sources
from couplet.clock import Clock
from couplet.layers.features.sources import FeatureSources, create_feature_sources
from couplet.layers.grids.sources import GridSources, create_grid_sources
from couplet.radar.sources import RadarSources, create_radar_sources
from couplet.soundings.sources import SoundingSources, create_sounding_sources
from couplet.text.sources import TextSources, create_text_sources
from couplet.tracks.sources import TrackSources, create_track_sources


@dataclass(frozen=True)
class Sources:
    """Where each domain gets its weather data. The entry point chooses the implementations."""

    radar: RadarSources
    alerts: AlertSources
    grids: GridSources
    features: FeatureSources
    soundings: SoundingSources
    tracks: TrackSources
    basemaps: BasemapSources
    text: TextSources


def create_upstream_sources(http: httpx.Client, clock: Clock) -> Sources:
    return Sources(
        radar=create_radar_sources(http, clock),
        alerts=create_alert_sources(http, clock),
        grids=create_grid_sources(http),
        features=create_feature_sources(http, clock),
        soundings=create_sounding_sources(http),
        text=create_text_sources(http),
        basemaps=create_basemap_sources(http),
        tracks=create_track_sources(http),
    )
