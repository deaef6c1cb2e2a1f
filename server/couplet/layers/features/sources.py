from dataclasses import dataclass

import httpx

from couplet.clock import Clock
from couplet.layers.features.metar import MetarSource
from couplet.layers.features.probsevere import ProbSevereSource
from couplet.layers.features.segments import SegmentSource
from couplet.layers.features.settings import FeatureSettings
from couplet.lightning.glm import create_glm_sources
from couplet.lightning.ground_networks import DmiSource, FmiSource
from couplet.upstream.s3 import S3Bucket


@dataclass(frozen=True)
class FeatureSources:
    observations: SegmentSource
    probabilities: SegmentSource
    # Their coverage areas do not overlap, so no strike is reported twice.
    lightning: list[SegmentSource]


def create_feature_sources(http: httpx.Client, clock: Clock) -> FeatureSources:
    settings = FeatureSettings()
    return FeatureSources(
        observations=MetarSource(http, clock, settings.metar_url),
        probabilities=ProbSevereSource(S3Bucket(http, settings.probsevere_bucket_url)),
        lightning=[
            *create_glm_sources(http, settings.glm_bucket_url_template),
            FmiSource(http, clock, settings.fmi_lightning_url),
            DmiSource(http, clock, settings.dmi_lightning_url),
        ],
    )
