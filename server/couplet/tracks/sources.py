from dataclasses import dataclass

import httpx

from couplet.radar.level3.settings import get_level3_settings
from couplet.tracks.iem import IemTrackArchive, TrackArchiveSettings
from couplet.tracks.noaa import NoaaTrackProvider
from couplet.tracks.provider import TrackProvider
from couplet.upstream.s3 import S3Bucket


@dataclass(frozen=True)
class TrackSources:
    provider: TrackProvider
    # For the windows beyond the provider's depth.
    older_archive: IemTrackArchive | None = None


def create_track_sources(http: httpx.Client) -> TrackSources:
    provider = NoaaTrackProvider(S3Bucket(http, get_level3_settings().bucket_url))
    return TrackSources(provider, IemTrackArchive(http, TrackArchiveSettings()))
