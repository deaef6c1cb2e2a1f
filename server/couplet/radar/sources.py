from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from functools import partial

import httpx

from couplet.clock import Clock
from couplet.radar.directory.feed import create_directory_provider
from couplet.radar.level3.feed import create_level3_provider
from couplet.radar.national.providers import create_national_providers
from couplet.radar.noaa.feed import create_noaa_provider
from couplet.radar.product_codes import VOLUME_PRODUCT_CODES, ProductCode
from couplet.radar.provider import RadarProvider
from couplet.radar.settings import get_radar_settings
from couplet.radar.station_status import fetch_last_data_times

# Level III is two feeds, so that neither is listed for the products of the other.
# The products that Level II lacks.
DERIVED_FEED_ID = "level3-derived"
DERIVED_PRODUCT_CODES: frozenset[ProductCode] = VOLUME_PRODUCT_CODES.union(["KDP", "HCA"])
# The fallback when no provider has current Level II data.
BASE_FEED_ID = "level3-base"
BASE_PRODUCT_CODES: frozenset[ProductCode] = frozenset(["REF", "VEL", "ZDR", "CC"])


@dataclass(frozen=True)
class RadarSources:
    # By feed id: a value of `RadarSite.provider_ids`, or one of the Level III ids.
    providers: Mapping[str, RadarProvider]
    # When each US site last delivered data, by site id.
    fetch_last_data_times: Callable[[], Mapping[str, datetime]]


def create_radar_sources(http: httpx.Client, clock: Clock) -> RadarSources:
    settings = get_radar_settings()
    providers = [
        create_noaa_provider(http, clock),
        create_directory_provider(http, clock, "nws", "NWS", settings.nws_url),
        create_directory_provider(http, clock, "iowa", "Iowa State", settings.iowa_url),
        *create_national_providers(http, clock),
    ]
    level3_providers = {
        DERIVED_FEED_ID: create_level3_provider(http, clock, DERIVED_PRODUCT_CODES),
        BASE_FEED_ID: create_level3_provider(http, clock, BASE_PRODUCT_CODES),
    }
    return RadarSources(
        {provider.id: provider for provider in providers} | level3_providers,
        partial(fetch_last_data_times, http),
    )
