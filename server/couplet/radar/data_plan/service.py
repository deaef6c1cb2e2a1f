"""The data plan's server. The key is a path segment of every URL, so no URL may be logged or stored."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

import httpx

from couplet.clock import Clock
from couplet.radar.directory.client import DEFAULT_LIST_NAME
from couplet.radar.directory.feed import create_directory_provider
from couplet.radar.provider import RadarProvider
from couplet.radar.schemas import Provider, ProviderId
from couplet.radar.settings import get_radar_settings

DATA_PLAN_PROVIDER_ID: ProviderId = "dataPlan"
KEY_PATTERN = re.compile(r"[0-9A-Fa-f]{32}")
# The service has no sign-in API, so a key is checked on the list of a site that every plan includes.
KEY_CHECK_PATH = f"KTLX/{DEFAULT_LIST_NAME}"
# Leaves a radar request the time to fail over to a public feed.
KEY_CHECK_TIMEOUT_S = 3

KeyStatus = Literal["valid", "invalid", "revoked", "unavailable"]
KEY_STATUSES_BY_STATUS_CODE: dict[int, KeyStatus] = {
    200: "valid",
    401: "invalid",
    404: "invalid",
    402: "revoked",
    403: "revoked",
    410: "revoked",
}


@dataclass(frozen=True)
class Subscription:
    """A verified key for the duration of one request."""

    # A keyed digest, from which the key cannot be recovered.
    subscriber_id: str
    provider: RadarProvider


@dataclass(frozen=True)
class DataPlanService:
    name: str
    fetch_key_status: Callable[[str], KeyStatus]
    create_provider: Callable[[str], RadarProvider]

    def describe_provider(self) -> Provider:
        description = "Your data plan, checked every minute"
        return Provider(id=DATA_PLAN_PROVIDER_ID, name=self.name, description=description, tier_required=0)


def connect_data_plan(http: httpx.Client, clock: Clock, name: str, url_template: str) -> DataPlanService:
    def get_base_url(key: str) -> str:
        return url_template.format(key=key).rstrip("/")

    def fetch_key_status(key: str) -> KeyStatus:
        url = f"{get_base_url(key)}/{KEY_CHECK_PATH}"
        try:
            # A redirect can lead to a sign-in page, whose status 200 says nothing about the key.
            with http.stream("GET", url, timeout=KEY_CHECK_TIMEOUT_S, follow_redirects=False) as response:
                return KEY_STATUSES_BY_STATUS_CODE.get(response.status_code, "unavailable")
        except httpx.HTTPError:
            return "unavailable"

    def create_provider(key: str) -> RadarProvider:
        return create_directory_provider(http, clock, DATA_PLAN_PROVIDER_ID, name, get_base_url(key))

    return DataPlanService(name, fetch_key_status, create_provider)


def create_data_plan_service(http: httpx.Client, clock: Clock) -> DataPlanService | None:
    settings = get_radar_settings()
    if settings.data_plan_url is None:
        return None
    return connect_data_plan(http, clock, settings.data_plan_name, settings.data_plan_url)
