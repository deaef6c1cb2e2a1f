"""The one table of features by tier. `npm run api:generate` copies it into the app."""

from typing import Literal

from couplet.schemas import ApiModel

Tier = Literal[0, 1, 2]
Feature = Literal[
    "lightning",
    "statement",
    "discussion",
    "outlook",
    "stormReport",
    "textProduct",
    "multiPane",
    "satellite",
    "mosaic",
    "analysis",
    "model",
    "observation",
    "probability",
    "contour",
    "sounding",
    "archive",
    "bulletinArchive",
    "thirdProvider",
]


class FeatureTable(ApiModel):
    required_tiers: dict[Feature, Tier]
    frame_caps: dict[Tier, int]


FEATURE_TABLE = FeatureTable(
    required_tiers={
        "lightning": 1,
        "statement": 1,
        "discussion": 1,
        "outlook": 1,
        "stormReport": 1,
        "textProduct": 1,
        "multiPane": 1,
        "satellite": 2,
        "mosaic": 2,
        "analysis": 2,
        "model": 2,
        "observation": 2,
        "probability": 2,
        "contour": 2,
        "sounding": 2,
        "archive": 2,
        "bulletinArchive": 2,
        "thirdProvider": 2,
    },
    frame_caps={0: 10, 1: 30, 2: 50},
)
