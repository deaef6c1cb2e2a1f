from fastapi import APIRouter

from couplet.billing.features import Tier
from couplet.billing.tokens import TierToken, issue_tier_token
from couplet.context import ContextDependency
from couplet.schemas import ApiModel, UtcTime

router = APIRouter(prefix="/dev")


class TokenRequest(ApiModel):
    tier: Tier
    expires_at: UtcTime | None = None


@router.post("/token")
async def create_tier_token(request: TokenRequest, context: ContextDependency) -> TierToken:
    """Issue a tier token without a purchase, for the app's fake Billing."""
    return issue_tier_token(context, request.tier, request.expires_at)
