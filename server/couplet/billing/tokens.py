"""The server's own JWTs. A tier token carries a subscription tier and nothing about the user."""

from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any, TypeVar

import jwt
from pydantic import BaseModel, ValidationError

from couplet.billing.features import Tier
from couplet.context import Context
from couplet.errors import CoupletError
from couplet.schemas import ApiModel, UtcTime

Claims = TypeVar("Claims", bound=BaseModel)

ALGORITHM = "HS256"
AUDIENCE = "couplet-tier"
TOKEN_LIFETIME = timedelta(minutes=15)
MAX_CACHED_TOKEN_COUNT = 4096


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


def encode_token(context: Context, audience: str, claims: BaseModel, expires_at: datetime) -> str:
    payload = {**claims.model_dump(mode="json"), "aud": audience, "exp": expires_at}
    key = jwt.Key.load(context.settings.token_secret.get_secret_value(), ALGORITHM)
    return jwt.encode(payload, key, ALGORITHM)


# A client sends one token with every tile. A refused token raises, so it is never cached.
@lru_cache(MAX_CACHED_TOKEN_COUNT)
def verify_signature(secret: str, audience: str, token: str) -> dict[str, Any]:
    """Return the payload. The caller compares `exp` with the context's clock."""
    key = jwt.Key.load(secret, ALGORITHM)
    return jwt.decode(
        token, key, [ALGORITHM], audience=audience, options={"verify_exp": False, "require": ["exp"]}
    )


def decode_token(context: Context, audience: str, claims_type: type[Claims], token: str) -> Claims:
    try:
        payload = verify_signature(context.settings.token_secret.get_secret_value(), audience, token)
        claims = claims_type.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError, UnicodeError) as error:
        raise InvalidTokenError(f"the token is not a valid {audience} token") from error
    if payload["exp"] <= context.get_time().timestamp():
        raise ExpiredTokenError(f"the {audience} token has expired")
    return claims


def issue_tier_token(context: Context, tier: Tier, entitlement_expiry: datetime | None = None) -> TierToken:
    """The token never outlives the entitlement."""
    expires_at = context.get_time() + TOKEN_LIFETIME
    if entitlement_expiry is not None:
        expires_at = min(expires_at, entitlement_expiry)
    token = encode_token(context, AUDIENCE, TierClaims(tier=tier), expires_at)
    return TierToken(token=token, expires_at=expires_at)


def verify_tier_token(context: Context, token: str) -> Tier:
    return decode_token(context, AUDIENCE, TierClaims, token).tier
