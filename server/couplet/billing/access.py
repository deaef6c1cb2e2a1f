from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from couplet.billing.features import FEATURE_TABLE, Feature, Tier
from couplet.billing.tokens import verify_tier_token
from couplet.context import ContextDependency
from couplet.errors import CoupletError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class FeatureLockedError(CoupletError):
    status_code = 403
    code = "feature_locked"


async def get_tier(context: ContextDependency, credentials: BearerCredentials) -> Tier:
    return 0 if credentials is None else verify_tier_token(context, credentials.credentials)


TierDependency = Annotated[Tier, Depends(get_tier)]


def check_feature(feature: Feature, tier: Tier) -> None:
    required_tier = FEATURE_TABLE.required_tiers[feature]
    if tier < required_tier:
        raise FeatureLockedError(f"{feature} requires tier {required_tier}; the request has tier {tier}")


def check_frame_count(frame_count: int, tier: Tier) -> None:
    frame_cap = FEATURE_TABLE.frame_caps[tier]
    if frame_count > frame_cap:
        raise FeatureLockedError(f"count {frame_count} exceeds the cap of {frame_cap} for tier {tier}")


def require_feature(feature: Feature) -> Callable[[Tier], Awaitable[None]]:
    """Build a route dependency: `dependencies=[Depends(require_feature("sounding"))]`."""

    async def check_access(tier: TierDependency) -> None:
        check_feature(feature, tier)

    return check_access
