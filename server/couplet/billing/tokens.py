"""Short-lived JWTs that carry a subscription tier and nothing about the user."""

from datetime import datetime, timedelta

import jwt
from pydantic import BaseModel, ValidationError

from couplet.billing.features import Tier
from couplet.context import Context
from couplet.errors import CoupletError
from couplet.schemas import ApiModel, UtcTime

ALGORITHM = "HS256"
AUDIENCE = "couplet-tier"
TOKEN_LIFETIME = timedelta(minutes=15)


class InvalidTokenError(CoupletError):
    status_code = 401
    code = "invalid_token"


class ExpiredTokenError(InvalidTokenError):
    code = "token_expired"


class TierToken(ApiModel):
    token: str
    expires_at: UtcTime


class TierClaims(BaseModel):
    tier: Tier
    exp: int


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.token_secret.get_secret_value(), ALGORITHM)


def issue_tier_token(context: Context, tier: Tier, entitlement_expiry: datetime | None = None) -> TierToken:
    """The token never outlives the entitlement."""
    expires_at = context.get_time() + TOKEN_LIFETIME
    if entitlement_expiry is not None:
        expires_at = min(expires_at, entitlement_expiry)
    claims = {"tier": tier, "aud": AUDIENCE, "exp": expires_at}
    token = jwt.encode(claims, load_signing_key(context), ALGORITHM)
    return TierToken(token=token, expires_at=expires_at)


def verify_tier_token(context: Context, token: str) -> Tier:
    key = load_signing_key(context)
    try:
        # PyJWT compares exp with the system time; the context's clock is used below instead.
        payload = jwt.decode(token, key, [ALGORITHM], audience=AUDIENCE, options={"verify_exp": False})
        claims = TierClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError("the bearer token is not a valid tier token") from error
    if claims.exp <= context.get_time().timestamp():
        raise ExpiredTokenError("the tier token has expired")
    return claims.tier
