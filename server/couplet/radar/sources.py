from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from functools import partial

import httpx

from couplet.clock import Clock
from couplet.radar.archive.limits import LEVEL2_DEPTH, LEVEL3_DEPTH, NATIONAL_DEPTH
from couplet.radar.data_plan.service import DataPlanService, create_data_plan_service
from couplet.radar.directory.feed import create_directory_provider
from couplet.radar.level3.feed import create_level3_provider
from couplet.radar.national.dwd_retention import UPSTREAM_DEPTH, DwdRetention
from couplet.radar.national.providers import create_national_providers
from couplet.radar.national.settings import get_national_settings
from couplet.radar.noaa.feed import create_noaa_provider, open_archive_feed
from couplet.radar.product_codes import VOLUME_PRODUCT_CODES, ProductCode
from couplet.radar.provider import ArchiveProvider, RadarProvider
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
    # By feed id: the first of `RadarSite.provider_ids`, or one of the Level III ids.
    archives: Mapping[str, ArchiveProvider]
    # Each is None unless the operator has configured it.
    data_plan: DataPlanService | None = None
    dwd_retention: DwdRetention | None = None


def create_archives(providers: Mapping[str, RadarProvider]) -> dict[str, ArchiveProvider]:
    """Return the archives that read past volumes through the live feeds."""
    depths = {
        "noaa": LEVEL2_DEPTH,
        **dict.fromkeys([BASE_FEED_ID, DERIVED_FEED_ID], LEVEL3_DEPTH),
        **dict.fromkeys(["dwd", "fmi", "dmi", "eccc"], NATIONAL_DEPTH),
    }
    return {
        feed_id: ArchiveProvider(provider.id, provider.name, provider.open_feed, depths[feed_id])
        for feed_id, provider in providers.items()
        if feed_id in depths
    }


def create_radar_sources(http: httpx.Client, clock: Clock) -> RadarSources:
    settings = get_radar_settings()
    providers = [
        create_noaa_provider(http, clock),
        create_directory_provider(http, clock, "nws", "NWS", settings.nws_url),
        create_directory_provider(http, clock, "iowa", "Iowa State", settings.iowa_url),
        *create_national_providers(http, clock),
    ]
    providers_by_feed_id = {provider.id: provider for provider in providers} | {
        DERIVED_FEED_ID: create_level3_provider(http, clock, DERIVED_PRODUCT_CODES),
        BASE_FEED_ID: create_level3_provider(http, clock, BASE_PRODUCT_CODES),
    }
    archives = create_archives(providers_by_feed_id)
    archives["noaa"] = replace(archives["noaa"], open_feed=partial(open_archive_feed, http))
    retention = None
    if directory := get_national_settings().dwd_retention_directory:
        retention = DwdRetention(http, clock, directory)
        archives["dwd"] = replace(archives["dwd"], open_feed=retention.open_feed)
    else:
        archives["dwd"] = replace(archives["dwd"], depth=UPSTREAM_DEPTH)
    return RadarSources(
        providers_by_feed_id,
        partial(fetch_last_data_times, http),
        archives,
        create_data_plan_service(http, clock),
        retention,
    )
