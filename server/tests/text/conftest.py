import pytest


@pytest.fixture
def send_request(client, create_tier_headers):
    return lambda path, tier=2, **params: client.get(path, params=params, headers=create_tier_headers(tier))
