"""The server's own JWTs. A tier token carries a subscription tier and nothing about the user."""

from datetime import datetime, timedelta
from typing import TypeVar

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


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.token_secret.get_secret_value(), ALGORITHM)


def encode_token(context: Context, audience: str, claims: BaseModel, expires_at: datetime) -> str:
    payload = {**claims.model_dump(mode="json"), "aud": audience, "exp": expires_at}
    return jwt.encode(payload, load_signing_key(context), ALGORITHM)


def decode_token(context: Context, audience: str, claims_type: type[Claims], token: str) -> Claims:
    key = load_signing_key(context)
    try:
        # PyJWT compares exp with the system time; the context's clock is used below instead.
        payload = jwt.decode(
            token, key, [ALGORITHM], audience=audience, options={"verify_exp": False, "require": ["exp"]}
        )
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
