"""Sends every route a valid request, and variations of it that are generated from the OpenAPI document.

`API_EXAMPLE_COUNT=200 pytest tests/test_api_schema.py` searches deeper.
"""

import json
import os
import resource
import sys
from dataclasses import replace
from datetime import timedelta
from urllib.parse import quote, urlencode

import pytest
import schemathesis
from hypothesis import given, strategies
from hypothesis import settings as hypothesis_settings
from passlib.context import CryptContext

from couplet.app import create_api
from couplet.upstream.http import MEBIBYTE
from dev.level2_builder import VolumeSpec, build_volume
from dev.radar.buckets import NoaaBuckets, create_archive_key
from dev.radar.simulated import create_simulated_data_plan
from dev.sources import create_simulated_sources
from tests.api_schema.mutations import apply_change, draw_change, list_extreme_changes
from tests.api_schema.valid_requests import ValidRequests

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", 8))
MAX_RESPONSE_BYTE_COUNT = 16 * MEBIBYTE
MAX_PEAK_GROWTH_BYTE_COUNT = 512 * MEBIBYTE
# Their handlers refuse the valid request: simulated alerts have no separate text, and /push needs a socket.
REFUSAL_STATUSES = {"GET /alerts/text/{text_id}": 404, "GET /push": 426}
# Only here does a variation change a credential, so any other 401 means that no handler was reached.
PATHS_WITH_BODY_CREDENTIALS = {
    "/account/deletion",
    "/account/session",
    "/account/session/refresh",
    "/notifications/apple",
    "/spotter/sessions",
}
DOCUMENT = create_api().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
LABELS = [f"{method.upper()} {path}" for path, methods in DOCUMENT["paths"].items() for method in methods]


@pytest.fixture
def sources(sources, upstream, clock):
    """Simulated weather, except for a small radar volume, which costs far less than a simulated one."""
    time = clock() - timedelta(minutes=1)
    NoaaBuckets(upstream).archive[create_archive_key("KTLX", time)] = build_volume(
        VolumeSpec(start_time=time)
    )
    data_plan = create_simulated_data_plan(clock, sources.radar.providers["noaa"])
    return replace(create_simulated_sources(clock), radar=replace(sources.radar, data_plan=data_plan))


@pytest.fixture(autouse=True)
def use_fast_password_hash(monkeypatch):
    fast_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=4)
    monkeypatch.setattr("couplet.accounts.service.PASSWORD_CONTEXT", fast_context)


def get_peak_byte_count():
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss * (1 if sys.platform == "darwin" else 1024)


def send_request(client, method, path, request):
    url = path.format(**{name: quote(str(value), safe="%") for name, value in request.path.items()})
    headers = {name: str(value).encode("latin-1") for name, value in request.headers.items()}
    content = None
    if path == "/account/session" and isinstance(request.body, dict):
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        content = urlencode(request.body, errors="surrogatepass")
    elif request.body is not None:
        headers["Content-Type"] = "application/json"
        content = request.body if isinstance(request.body, bytes) else json.dumps(request.body, default=str)
    return client.request(method, url, params=request.query, headers=headers, content=content)


def create_changes(operation):
    if not (operation.definition.raw.get("parameters") or operation.body):
        return strategies.just({})
    return draw_change(
        strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode)
    )


@pytest.mark.parametrize("label", LABELS)
def test_no_request_causes_a_500_an_untyped_error_or_a_large_allocation(label, client, context):
    method, path = label.split()
    operation, valid_requests = SCHEMA[path][method], ValidRequests(client, context)

    def check_change(change):
        for key in context.redis.keys("couplet:rate*"):
            context.redis.delete(key)
        request = apply_change(valid_requests.create_request(method, path), change)
        peak_byte_count = get_peak_byte_count()
        response = send_request(client, method, path, request)
        assert response.status_code not in (429, 500), change
        assert response.status_code != 401 or path in PATHS_WITH_BODY_CREDENTIALS, change
        assert response.status_code < 400 or response.json()["code"], change
        assert len(response.content) < MAX_RESPONSE_BYTE_COUNT, change
        assert get_peak_byte_count() - peak_byte_count < MAX_PEAK_GROWTH_BYTE_COUNT, change
        return response

    @hypothesis_settings(max_examples=EXAMPLE_COUNT)
    @given(create_changes(operation))
    def check_generated_changes(change):
        check_change(change)

    valid = check_change({})
    assert valid.is_success or valid.status_code == REFUSAL_STATUSES.get(label), valid.text
    body = valid_requests.create_request(method, path).body
    for change in list_extreme_changes(
        operation.definition.raw.get("parameters", []), body, context.get_time()
    ):
        check_change(change)
    check_generated_changes()
