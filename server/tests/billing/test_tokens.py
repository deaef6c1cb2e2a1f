from datetime import timedelta

import jwt
import pytest

from couplet.billing.tokens import (
    AUDIENCE,
    ExpiredTokenError,
    InvalidTokenError,
    issue_tier_token,
    verify_tier_token,
)


def test_token_carries_its_tier(context):
    assert verify_tier_token(context, issue_tier_token(context, 2).token) == 2


def test_token_expires_after_15_minutes(context, clock):
    token = issue_tier_token(context, 2).token
    clock.advance(minutes=15)
    with pytest.raises(ExpiredTokenError):
        verify_tier_token(context, token)


def test_token_that_was_accepted_still_expires(context, clock):
    token = issue_tier_token(context, 2).token
    verify_tier_token(context, token)
    clock.advance(minutes=15)
    with pytest.raises(ExpiredTokenError):
        verify_tier_token(context, token)


def test_token_does_not_outlive_the_entitlement(context, clock):
    entitlement_expiry = clock() + timedelta(minutes=1)
    assert issue_tier_token(context, 1, entitlement_expiry).expires_at == entitlement_expiry


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_refused(context, clock, key, algorithm):
    token = jwt.encode({"tier": 2, "aud": AUDIENCE, "exp": clock() + timedelta(hours=1)}, key, algorithm)
    with pytest.raises(InvalidTokenError):
        verify_tier_token(context, token)
