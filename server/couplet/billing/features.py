"""The one table of features by tier. `npm run api:generate` copies it into the app."""

from typing import Literal

from couplet.schemas import ApiModel

Tier = Literal[0, 1, 2]
Feature = Literal[
    "lightning",
    "statement",
    "satellite",
    "mosaic",
    "analysis",
    "model",
    "observation",
    "probability",
    "contour",
    "sounding",
    "thirdProvider",
    "textProducts",
    "outlook",
    "discussion",
    "stormReport",
    "multiPane",
    "radarPalettes",
    "archive",
    "bulletinArchive",
    "layerPalettes",
    "richBaseMaps",
    "push",
    "deviceSharing",
]
BillingPeriod = Literal["annual", "monthly"]


class SubscriptionProduct(ApiModel):
    tier: Tier
    period: BillingPeriod


class AccountRules(ApiModel):
    min_password_length: int = 10
    max_password_length: int = 128
    code_length: int = 6
    code_lifetime_min: int = 15
    max_device_count: int = 5


class FeatureTable(ApiModel):
    account_rules: AccountRules = AccountRules()
    # By product ID, which is the same in both stores.
    products: dict[str, SubscriptionProduct]
    required_tiers: dict[Feature, Tier]
    frame_caps: dict[Tier, int]
    # ISO 3166 codes, as in RadarSite.country.
    regions: dict[Tier, list[str]]


ALL_REGIONS = ["US", "CA", "DE", "FI", "DK"]


FEATURE_TABLE = FeatureTable(
    products={
        "tier1.annual": SubscriptionProduct(tier=1, period="annual"),
        "tier2.annual": SubscriptionProduct(tier=2, period="annual"),
        "tier2.monthly": SubscriptionProduct(tier=2, period="monthly"),
    },
    required_tiers={
        "lightning": 1,
        "statement": 1,
        "textProducts": 1,
        "outlook": 1,
        "discussion": 1,
        "stormReport": 1,
        "multiPane": 1,
        "radarPalettes": 1,
        "satellite": 2,
        "mosaic": 2,
        "analysis": 2,
        "model": 2,
        "observation": 2,
        "probability": 2,
        "contour": 2,
        "sounding": 2,
        "thirdProvider": 2,
        "archive": 2,
        "bulletinArchive": 2,
        "layerPalettes": 2,
        "richBaseMaps": 2,
        "push": 2,
        "deviceSharing": 2,
    },
    frame_caps={0: 10, 1: 30, 2: 50},
    regions={0: ALL_REGIONS, 1: ALL_REGIONS, 2: ALL_REGIONS},
)
