"""Reads a request's credentials: a tier token, or a data plan key with an optional tier token."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.concurrency import run_in_threadpool

from couplet.billing.access import BearerCredentials, get_tier
from couplet.billing.features import Tier
from couplet.billing.tokens import verify_tier_token
from couplet.cache.shared import read_bytes
from couplet.context import ContextDependency
from couplet.digests import compute_keyed_digest
from couplet.errors import CoupletError, ServiceUnavailableError, UpstreamUnavailableError
from couplet.radar.data_plan.service import DATA_PLAN_PROVIDER_ID, KEY_PATTERN, Subscription
from couplet.rate_limits import check_rate_limit, get_client_address

# A revoked key keeps working for at most this long.
KEY_STATUS_LIFETIME_S = 60
# For each client address. A subscriber needs one check a minute.
KEY_CHECK_LIMIT = "60/minute"


class InvalidKeyError(CoupletError):
    status_code = 401
    code = "data_plan_key_invalid"


class RevokedKeyError(InvalidKeyError):
    code = "data_plan_key_revoked"


class DataPlanNotConfiguredError(ServiceUnavailableError):
    code = "data_plan_not_configured"


@dataclass(frozen=True)
class RadarAccess:
    tier: Tier
    subscription: Subscription | None = None


def verify_subscription(
    request: Request, context: ContextDependency, credentials: BearerCredentials
) -> Subscription:
    service = context.sources.radar.data_plan
    if service is None:
        raise DataPlanNotConfiguredError("this server has no RADAR_DATA_PLAN_URL")
    if credentials is None or not KEY_PATTERN.fullmatch(credentials.credentials):
        raise InvalidKeyError("the bearer token is not a key of 32 hexadecimal characters")
    key = credentials.credentials
    subscriber_id = compute_keyed_digest(context.settings, f"data-plan:{key}")
    status_key = f"couplet:radar:data-plan:{subscriber_id}:status"
    stored_status = read_bytes(context.redis, status_key)
    if stored_status is not None:
        status = stored_status.decode()
    else:
        check_rate_limit(context, "data-plan-key-check", get_client_address(request), KEY_CHECK_LIMIT)
        status = service.fetch_key_status(key)
        context.redis.set(status_key, status, ex=KEY_STATUS_LIFETIME_S)
    if status == "invalid":
        raise InvalidKeyError(f"{service.name} does not know the key")
    if status == "revoked":
        raise RevokedKeyError(f"{service.name} has revoked the key")
    if status == "unavailable":
        raise UpstreamUnavailableError(f"{service.name} did not answer the key check")
    return Subscription(subscriber_id, service.create_provider(key))


async def get_radar_access(
    request: Request,
    context: ContextDependency,
    credentials: BearerCredentials,
    tier_token: Annotated[
        str | None, Header(description="The tier token, when `Authorization` carries a data plan key.")
    ] = None,
) -> RadarAccess:
    if request.query_params.get("provider") != DATA_PLAN_PROVIDER_ID:
        return RadarAccess(await get_tier(context, credentials))
    tier = 0 if tier_token is None else verify_tier_token(context, tier_token)
    # While the data plan is down, the public feeds serve the request.
    with suppress(UpstreamUnavailableError):
        subscription = await run_in_threadpool(verify_subscription, request, context, credentials)
        return RadarAccess(tier, subscription)
    return RadarAccess(tier)


AccessDependency = Annotated[RadarAccess, Depends(get_radar_access)]
SubscriptionDependency = Annotated[Subscription, Depends(verify_subscription)]
