"""Which feeds may serve a request, in the order of failover."""

from couplet.billing.features import FEATURE_TABLE
from couplet.radar.schemas import Provider

PROVIDERS = [
    Provider(id="noaa", name="NOAA", description="Open data, sent as the radar scans", tier_required=0),
    Provider(
        id="nws", name="NWS", description="National Weather Service, checked every minute", tier_required=0
    ),
    Provider(
        id="iowa",
        name="Iowa State",
        description="Iowa Environmental Mesonet, checked every minute",
        tier_required=FEATURE_TABLE.required_tiers["thirdProvider"],
    ),
]
