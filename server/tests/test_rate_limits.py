import pytest
from fastapi.testclient import TestClient

from couplet.app import create_app
from couplet.errors import RateLimitedError
from couplet.rate_limits import MAX_BODY_BYTE_COUNT, check_rate_limit


@pytest.fixture
def limited_app(context, monkeypatch):
    monkeypatch.setenv("REQUESTS_PER_MINUTE", "2")
    return create_app(context)


def test_a_request_past_the_rate_limit_gets_429_with_retry_after(limited_app):
    client = TestClient(limited_app)
    responses = [client.get("/providers") for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2].json()["code"] == "rate_limited"
    assert 1 <= int(responses[2].headers["Retry-After"]) <= 60


def test_each_client_address_has_its_own_request_limit(limited_app):
    for _ in range(3):
        TestClient(limited_app).get("/providers")
    assert TestClient(limited_app, client=("other", 1)).get("/providers").status_code == 200


def test_a_declared_body_past_the_size_limit_gets_a_typed_413(client):
    response = client.post("/health", content=b"x" * (MAX_BODY_BYTE_COUNT + 1))
    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_an_action_limit_counts_each_identity_separately(context):
    check_rate_limit(context, "sign-in", "first@example.com", "1/hour")
    check_rate_limit(context, "sign-in", "second@example.com", "1/hour")
    with pytest.raises(RateLimitedError):
        check_rate_limit(context, "sign-in", "first@example.com", "1/hour")


def test_an_action_limit_does_not_store_the_identity(context):
    check_rate_limit(context, "sign-in", "first@example.com", "1/hour")
    [key] = context.redis.keys()
    assert key.startswith(b"couplet:")
    assert b"example" not in key
