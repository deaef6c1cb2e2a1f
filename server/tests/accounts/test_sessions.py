from uuid import uuid4

import jwt
import pytest

from couplet.billing.tokens import InvalidTokenError, verify_tier_token
from tests.responses import get_error


def refresh(client, tokens, request_id=None):
    body = {"refreshToken": tokens["refreshToken"], "requestId": request_id}
    return client.post("/account/session/refresh", json=body)


def use_token(client, token):
    return client.get("/devices", headers={"Authorization": f"Bearer {token}"})


def test_access_token_expires_after_15_minutes(client, clock, user):
    clock.advance(minutes=15)
    assert get_error(use_token(client, user.tokens["accessToken"])) == (401, "token_expired")


def test_refresh_gives_a_working_access_token(client, clock, user):
    clock.advance(days=300)
    assert use_token(client, refresh(client, user.tokens).json()["accessToken"]).status_code == 200


def test_unused_refresh_token_expires(client, clock, user):
    clock.advance(days=400)
    assert get_error(refresh(client, user.tokens)) == (401, "token_expired")


@pytest.mark.parametrize(
    "request_ids", [(None, None), (str(uuid4()), str(uuid4()))], ids=["no ID", "two IDs"]
)
def test_reused_refresh_token_ends_the_session(client, user, request_ids):
    new_tokens = refresh(client, user.tokens, request_ids[0]).json()
    responses = [
        refresh(client, user.tokens, request_ids[1]),
        refresh(client, new_tokens),
        use_token(client, new_tokens["accessToken"]),
    ]
    assert [response.status_code for response in responses] == [401, 401, 401]


def test_retry_after_a_lost_response_keeps_the_session(client, user):
    request_id = str(uuid4())
    refresh(client, user.tokens, request_id)
    assert refresh(client, refresh(client, user.tokens, request_id).json()).status_code == 200


def test_sign_out_revokes_both_tokens(client, user):
    client.delete("/account/session", headers=user.headers)
    responses = [use_token(client, user.tokens["accessToken"]), refresh(client, user.tokens)]
    assert [response.status_code for response in responses] == [401, 401]


def test_forged_access_token_is_refused(client, user):
    claims = jwt.decode(user.tokens["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")
    assert get_error(use_token(client, token)) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(client, user):
    assert get_error(use_token(client, user.tokens["refreshToken"])) == (401, "invalid_token")


def test_tier_token_is_not_an_access_token(client, create_tier_headers):
    assert get_error(client.get("/devices", headers=create_tier_headers(2))) == (401, "invalid_token")


def test_access_token_is_not_a_tier_token(context, user):
    with pytest.raises(InvalidTokenError):
        verify_tier_token(context, user.tokens["accessToken"])
