from datetime import datetime

import pytest
from sqlalchemy import text

from couplet.radar.encoding import decode_scan_data
from couplet.radar.product_codes import NAMES_AND_UNITS
from dev.sources import create_simulated_sources

REFLECTIVITY = {"site": "KTLX", "product": "REF"}
STORM_RELATIVE = {"site": "KTLX", "product": "SRV", "motionFromDeg": 240, "motionSpeedMps": 15}


@pytest.fixture
def sources(clock):
    return create_simulated_sources(clock)


def test_scan_defaults_to_the_lowest_tilt(client):
    scan = client.get("/scan", params=REFLECTIVITY).json()
    assert (scan["tilt"], scan["radialCount"], scan["providerName"]) == (0.5, 720, "Simulated")


def test_scan_matches_the_nearest_tilt(client):
    assert client.get("/scan", params={**REFLECTIVITY, "tilt": 7.5}).json()["tilt"] == 8


def test_scan_is_204_when_nothing_is_newer(client):
    since = client.get("/scan", params=REFLECTIVITY).json()["scanTime"]
    assert client.get("/scan", params={**REFLECTIVITY, "since": since}).status_code == 204


def test_scan_returns_the_frame_after_since(client, clock):
    since = client.get("/scan", params=REFLECTIVITY).json()["scanTime"]
    clock.advance(seconds=150)
    scan = client.get("/scan", params={**REFLECTIVITY, "since": since}).json()
    assert (datetime.fromisoformat(scan["scanTime"]) - datetime.fromisoformat(since)).total_seconds() == 150


def test_scan_data_has_the_stated_dimensions(client):
    scan = client.get("/scan", params=REFLECTIVITY).json()
    with client.stream("GET", scan["dataPath"]) as response:
        data = decode_scan_data(b"".join(response.iter_raw()), scan["radialCount"])
    assert data.codes.shape == (scan["radialCount"], scan["gateCount"])


def test_scan_data_is_immutable_gzip(client):
    headers = client.get(client.get("/scan", params=REFLECTIVITY).json()["dataPath"]).headers
    assert headers["Content-Encoding"] == "gzip"
    assert "immutable" in headers["Cache-Control"]


def test_unknown_scan_data_is_404(client):
    assert client.get("/scan/data/KTLX-REF-absent").status_code == 404


@pytest.mark.parametrize(
    ("path", "params", "parameter"),
    [
        ("/scan", {"site": "ZZZZ", "product": "REF"}, "site"),
        ("/scan", {"site": "ZZZZ", "product": "REF", "since": "2026-05-20T20:00:00Z"}, "site"),
        ("/scan", {"site": "KT\0X", "product": "REF"}, "site"),
        ("/scan", {"site": "KTLX", "product": "XYZ"}, "product"),
        ("/scan", {"site": "TDAL", "product": "CC"}, "product"),
        ("/scan", {**REFLECTIVITY, "tilt": "nan"}, "tilt"),
        ("/scan", {**REFLECTIVITY, "since": "yesterday"}, "since"),
        ("/scans", {**REFLECTIVITY, "count": 0}, "count"),
        ("/scan", {**REFLECTIVITY, "provider": "other"}, "provider"),
        ("/scan", {"site": "KTLX", "product": "SRV", "motionSpeedMps": 10}, "motionFromDeg"),
        ("/scan", {**STORM_RELATIVE, "motionSpeedMps": 61}, "motionSpeedMps"),
        ("/scan", {**STORM_RELATIVE, "motionFromDeg": "nan"}, "motionFromDeg"),
        ("/scan", {"site": "deisn", "product": "VIL"}, "product"),
        ("/products", {"site": "ZZZZ"}, "site"),
        ("/scan/moments", {"site": "KTLX"}, "time"),
    ],
)
def test_invalid_parameter_is_named(client, path, params, parameter):
    response = client.get(path, params=params)
    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_closed_site_is_not_served_live(client):
    assert client.get("/scan", params={"site": "KLIX", "product": "REF"}).status_code == 404


def test_first_loop_request_has_the_newest_frame_and_retry_after(client):
    response = client.get("/scans", params={**REFLECTIVITY, "count": 3})
    assert response.json() == [client.get("/scan", params=REFLECTIVITY).json()]
    assert response.headers["Retry-After"] == "1"


def test_filled_loop_has_ten_frames_newest_first(client):
    client.get("/scans", params={"site": "TDAL", "product": "REF"})
    response = client.get("/scans", params={"site": "TDAL", "product": "REF"})
    times = [scan["scanTime"] for scan in response.json()]
    assert (len(times), times) == (10, sorted(set(times), reverse=True))
    assert "Retry-After" not in response.headers


@pytest.mark.parametrize(("tier", "count"), [(0, 11), (1, 31), (2, 51)])
def test_count_above_the_tier_cap_is_locked(client, create_tier_headers, tier, count):
    response = client.get(
        "/scans", params={**REFLECTIVITY, "count": count}, headers=create_tier_headers(tier)
    )
    assert response.status_code == 403


def test_products_list_the_tilts_of_a_whole_volume(client):
    products = client.get("/products", params={"site": "KTLX"}).json()
    assert [product["code"] for product in products] == list(NAMES_AND_UNITS)
    assert products[0]["tilts"] == [0.5, 0.9, 1.3, 1.8, 2.4, 3.1, 4.0, 5.1, 6.4, 8.0, 10.0]


def test_tdwr_has_no_dual_polarization_products(client):
    products = client.get("/products", params={"site": "TDAL"}).json()
    assert [product["code"] for product in products] == ["REF", "VEL", "SRV", "SW", "CREF"]


def test_national_site_lists_only_its_own_products(client):
    products = client.get("/products", params={"site": "deisn", "provider": "nws"}).json()
    assert [product["code"] for product in products] == ["REF", "VEL", "SRV", "ZDR", "CC", "PHI"]


def test_product_without_tilts_ignores_the_tilt(client):
    assert client.get("/scan", params={"site": "KTLX", "product": "VIL", "tilt": 2.4}).json()["tilt"] == 0


def test_data_saver_frame_is_smaller(client):
    scans = [
        client.get("/scan", params={**REFLECTIVITY, "dataSaver": value}).json() for value in (False, True)
    ]
    full_size, saver_size = (client.get(scan["dataPath"]).num_bytes_downloaded for scan in scans)
    assert saver_size < full_size / 2


@pytest.mark.parametrize(("from_deg", "is_same"), [(241, True), (250, False)])
def test_storm_motions_share_a_frame_only_within_the_rounding(client, from_deg, is_same):
    first, second = (
        client.get("/scan", params={**STORM_RELATIVE, "motionFromDeg": value}).json()
        for value in (240, from_deg)
    )
    assert (first["dataPath"] == second["dataPath"]) == is_same


def test_moments_include_storm_relative_velocity_when_a_motion_is_given(client):
    params = {**STORM_RELATIVE, "site": "TDAL"}
    scan = client.get("/scan", params=params).json()
    assert scan in client.get("/scan/moments", params={**params, "time": scan["scanTime"]}).json()


def test_moments_of_an_unknown_time_are_404(client):
    params = {"site": "KTLX", "time": "2026-05-20T01:00:00Z"}
    assert client.get("/scan/moments", params=params).status_code == 404


def test_sites_have_validity_dates(client):
    sites = {site["id"]: site for site in client.get("/sites").json()}
    assert (sites["KLIX"]["validUntil"], sites["KHDC"]["validFrom"]) == ("2023-11-27", "2024-03-01")


def test_unchanged_sites_are_304(client):
    headers = {"If-None-Match": client.get("/sites").headers["ETag"]}
    assert client.get("/sites", headers=headers).status_code == 304


@pytest.fixture
def rename_site(context):
    def set_name(name):
        with context.database.begin() as connection:
            connection.execute(text("UPDATE radar_sites SET name = :name WHERE id = 'KABR'"), {"name": name})

    yield set_name
    set_name("Aberdeen")


def test_site_list_follows_the_database(client, rename_site):
    headers = {"If-None-Match": client.get("/sites").headers["ETag"]}
    rename_site("Aberdeen North")
    assert "Aberdeen North" in [site["name"] for site in client.get("/sites", headers=headers).json()]
