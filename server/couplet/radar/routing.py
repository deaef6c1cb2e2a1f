"""Which feeds may serve a request, in the order of failover."""

from datetime import timedelta

from couplet.billing.access import check_feature
from couplet.billing.features import FEATURE_TABLE, Tier
from couplet.radar.catalog import get_source_product_code
from couplet.radar.schemas import ProductCode, Provider, ProviderId, RadarSite
from couplet.radar.sources import BASE_FEED_ID, BASE_PRODUCT_CODES, DERIVED_FEED_ID, DERIVED_PRODUCT_CODES

# A provider whose newest cut began earlier is behind. A clear-air cut that is listed once a minute is not.
MAX_PROVIDER_LAG = timedelta(minutes=5)
THIRD_PROVIDER_ID: ProviderId = "iowa"

PROVIDERS = [
    Provider(id="noaa", name="NOAA", description="Open data, sent as the radar scans", tier_required=0),
    Provider(
        id="nws", name="NWS", description="National Weather Service, checked every minute", tier_required=0
    ),
    Provider(
        id=THIRD_PROVIDER_ID,
        name="Iowa State",
        description="Iowa Environmental Mesonet, checked every minute",
        tier_required=FEATURE_TABLE.required_tiers["thirdProvider"],
    ),
]


def has_level3(site: RadarSite) -> bool:
    return site.country == "US"


def list_feed_ids(
    site: RadarSite, product_code: ProductCode, preferred_id: ProviderId | None, tier: Tier
) -> list[str]:
    """Raises FeatureLockedError when `tier` does not include the preferred provider."""
    if preferred_id == THIRD_PROVIDER_ID:
        check_feature("thirdProvider", tier)
    if has_level3(site) and product_code in DERIVED_PRODUCT_CODES:
        return [DERIVED_FEED_ID]
    locked_ids = {provider.id for provider in PROVIDERS if tier < provider.tier_required}
    feed_ids = [feed_id for feed_id in site.provider_ids if feed_id not in locked_ids]
    feed_ids.sort(key=lambda feed_id: feed_id != preferred_id)
    if has_level3(site) and get_source_product_code(product_code) in BASE_PRODUCT_CODES:
        feed_ids.append(BASE_FEED_ID)
    return feed_ids


def list_archive_feed_ids(site: RadarSite, product_code: ProductCode) -> list[str]:
    """The polling directories keep only hours, so they have no archive."""
    feed_ids = list_feed_ids(site, product_code, preferred_id=None, tier=0)
    return [feed_id for feed_id in feed_ids if feed_id not in site.provider_ids[1:]]
