"""Sends every route requests that are generated from the OpenAPI document, valid and invalid."""

import pytest
import schemathesis
from hypothesis import settings as hypothesis_settings

from couplet.app import create_api
from dev.sources import create_simulated_sources

schema = schemathesis.openapi.from_dict(create_api().openapi())
schema.config.phases.coverage.enabled = False


@pytest.fixture
def sources(clock):
    return create_simulated_sources(clock)


@schema.parametrize()
@hypothesis_settings(max_examples=15)
def test_no_request_causes_a_500_or_an_untyped_error(case, client, create_tier_headers):
    request = case.as_transport_kwargs(base_url=str(client.base_url), headers=create_tier_headers(2))
    body = request.get("data")
    response = client.request(
        request["method"],
        request["url"],
        params=request.get("params"),
        headers={name: value.encode("latin-1") for name, value in request["headers"].items()},
        json=request.get("json"),
        **{"data" if isinstance(body, dict) else "content": body},
    )
    assert response.status_code != 500
    assert response.status_code < 400 or response.json()["code"]
