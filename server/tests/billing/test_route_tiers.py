"""Every route of the OpenAPI file against the tier that the specification gives it."""

import json

import pytest

from couplet.radar.settings import get_radar_settings
from couplet.sources import create_upstream_sources
from dev.radar.data_plan import URL_TEMPLATE
from dev.settings import SERVER_DIRECTORY

# Needs an account's access token, a store's signature or a linked service's token; no tier opens it.
OWN_CREDENTIAL = "own credential"

ID = "00000000-0000-4000-8000-000000000000"
BBOX = "bbox=-99,34,-96,37"
SCAN = "site=KTLX&product=REF"
NOW = "2026-05-20T21:00:00Z"
PAST = "2013-05-20T20:00:00Z"
PAST_WINDOW = f"start={PAST}&end=2013-05-20T21:00:00Z"
GRID_KINDS = ("satellite", "mosaic", "analysis", "model", "contour")
# For a route that validates its body before its credential.
BODIES = {"/spotter/positions": {"time": NOW, "lat": 35, "lon": -97}}

# By operation: the access that each sample URL needs. A bare value uses the path itself as the URL.
ROUTE_ACCESS = {
    "GET /health": 0,
    "GET /sites": 0,
    "GET /sites/outages": 0,
    "GET /providers": 0,
    "GET /products": {"/products?site=KTLX": 0, f"/products?site=KTLX&time={PAST}": 2},
    "GET /scan": {f"/scan?{SCAN}": 0, f"/scan?{SCAN}&provider=iowa": 2},
    "GET /scans": {
        f"/scans?{SCAN}&count=10": 0,
        f"/scans?{SCAN}&count=30": 1,
        f"/scans?{SCAN}&count=50": 2,
        f"/scans?{SCAN}&{PAST_WINDOW}": 2,
    },
    "GET /scan/moments": {
        f"/scan/moments?site=KTLX&time={NOW}": 0,
        f"/scan/moments?site=KTLX&time={PAST}&archive=true": 2,
    },
    "GET /scan/profile": {
        f"/scan/profile?{SCAN}&time={NOW}": 0,
        f"/scan/profile?{SCAN}&time={PAST}&archive=true": 2,
    },
    "GET /scan/data/{name}": {"/scan/data/absent": 0},
    "GET /data-plan/account": OWN_CREDENTIAL,
    "GET /data-plan/scan/data/{name}": {"/data-plan/scan/data/absent": OWN_CREDENTIAL},
    "GET /alerts": {"/alerts": 0, f"/alerts?kind=statement&{BBOX}": 1, f"/alerts?time={PAST}&{BBOX}": 2},
    "GET /alerts/history": {f"/alerts/history?{PAST_WINDOW}": 2},
    "GET /alerts/text/{text_id}": {"/alerts/text/absent": 2},
    "GET /tracks": {"/tracks?site=KTLX": 0, f"/tracks?site=KTLX&end={PAST}": 2},
    "GET /lightning": 1,
    "GET /text": {"/text": 1, "/text?type=discussion&date=2013-05-20": 2},
    "GET /text/offices": 1,
    "GET /layer/discussion": 1,
    "GET /layer/stormReport": 1,
    "GET /layer/outlook": 1,
    "GET /basemap/credits": 2,
    "GET /basemap/imagery/{z}/{x}/{y}": {"/basemap/imagery/99/0/0": 2},
    "GET /basemap/roads/{z}/{x}/{y}": {"/basemap/roads/99/0/0": 2},
    "GET /layer/observation": 2,
    "GET /layer/probability": 2,
    "GET /layer/{kind}": {f"/layer/{kind}?product=absent": 2 for kind in GRID_KINDS},
    "GET /layer/{kind}/options": {f"/layer/{kind}/options": 2 for kind in GRID_KINDS},
    "GET /layer/{kind}/{dataset}/{product}/{stamp}/isolines/{z}/{x}/{y}": {
        "/layer/model/a/b/c/isolines/0/0/0": 2
    },
    "GET /layer/{kind}/{dataset}/{product}/{stamp}/{component}/{z}/{x}/{y}": {
        "/layer/model/a/b/c/value/0/0/0": 2
    },
    "GET /sounding": 2,
    "GET /sounding/stations": 2,
    "GET /sounding/times": 2,
    # Answers 426 to everyone. The WebSocket on this path checks tier 2; see tests/push.
    "GET /push": 0,
    "POST /reports": 0,
    "GET /reports/menu": 0,
    "GET /reports/{id}": {f"/reports/{ID}": 0},
    "POST /spotter/sessions": 0,
    "POST /spotter/positions": OWN_CREDENTIAL,
    "DELETE /spotter/positions/{marker}": {"/spotter/positions/1": OWN_CREDENTIAL},
    "POST /entitlement": 0,
    # The signature is in the body; see test_apple.py.
    "POST /notifications/apple": 0,
    "POST /notifications/google": OWN_CREDENTIAL,
    "POST /account": 0,
    "POST /account/codes": 0,
    "POST /account/password": 0,
    "POST /account/deletion": OWN_CREDENTIAL,
    "POST /account/session": 0,
    "DELETE /account/session": OWN_CREDENTIAL,
    "POST /account/session/refresh": 0,
    "GET /devices": OWN_CREDENTIAL,
    "POST /devices": OWN_CREDENTIAL,
    "DELETE /devices/{device_id}": {f"/devices/{ID}": OWN_CREDENTIAL},
}


@pytest.fixture
def sources(http, clock, monkeypatch):
    """With a data plan service, whose routes otherwise answer 503 to everyone."""
    monkeypatch.setattr(get_radar_settings(), "data_plan_url", URL_TEMPLATE)
    return create_upstream_sources(http, clock)


def list_samples(*expected_accesses):
    samples = []
    for operation, entry in ROUTE_ACCESS.items():
        method, path = operation.split()
        accesses = entry if isinstance(entry, dict) else {path: entry}
        samples += [(method, url, access) for url, access in accesses.items() if access in expected_accesses]
    return samples


def test_every_route_of_the_openapi_file_is_listed():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    operations = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}
    assert operations == set(ROUTE_ACCESS)


@pytest.mark.parametrize(("method", "url", "tier"), list_samples(0, 1, 2))
def test_route_opens_at_its_tier_and_not_below(client, create_tier_headers, method, url, tier):
    lower_headers = [{}, create_tier_headers(tier - 1)] if tier else []
    lower_statuses = [client.request(method, url, headers=headers).status_code for headers in lower_headers]
    response = client.request(method, url, headers=create_tier_headers(tier) if tier else {})
    assert lower_statuses == [403] * len(lower_headers)
    assert response.status_code not in (401, 403)


@pytest.mark.parametrize(("method", "url", "_"), list_samples(OWN_CREDENTIAL))
def test_route_with_its_own_credential_is_401_without_it(client, method, url, _):
    assert client.request(method, url, json=BODIES.get(url)).status_code == 401
