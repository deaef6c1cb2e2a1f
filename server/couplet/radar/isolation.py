from collections.abc import Hashable
from functools import cache

from fastapi import Request

from couplet.isolation import IsolatedRoute
from couplet.radar.data_plan.service import DATA_PLAN_PROVIDER_ID
from couplet.radar.sites import get_bundled_sites
from couplet.radar.sources import DERIVED_FEED_ID, DERIVED_PRODUCT_CODES


@cache
def get_default_feed_ids() -> dict[str, str]:
    return {site.id: site.provider_ids[0] for site in get_bundled_sites()}


def get_feed_group(site_id: str, product_code: str) -> str | None:
    """Return the feed that a request tries first, without the database and before validation."""
    return DERIVED_FEED_ID if product_code in DERIVED_PRODUCT_CODES else get_default_feed_ids().get(site_id)


class RadarRoute(IsolatedRoute):
    max_concurrent_count = 40

    def get_upstream_group(self, request: Request) -> Hashable:
        params = request.query_params
        is_past_pattern = request.url.path == "/products" and "time" in params
        if "start" in params or params.get("archive") == "true" or is_past_pattern:
            return "archive"
        if params.get("provider") == DATA_PLAN_PROVIDER_ID:
            return DATA_PLAN_PROVIDER_ID
        return get_feed_group(params.get("site", ""), params.get("product", ""))
