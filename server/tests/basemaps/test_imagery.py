import io
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from PIL import Image

from couplet.basemaps.caches import get_tile_cache

USGS_URL = "https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/"
GIBS_URL = "https://gibs.earthdata.nasa.gov/wmts/epsg3857/best/BlueMarble_NextGeneration/"
TILE_PATH = "/basemap/imagery/10/234/404"


def create_image(image_format="JPEG", size=256):
    output = io.BytesIO()
    Image.new("RGB", (size, size), "olive").save(output, image_format)
    return output.getvalue()


@pytest.fixture
def subscriber(client, create_tier_headers, upstream):
    for url in (USGS_URL, GIBS_URL):
        upstream.add_handler(url, lambda _: httpx.Response(200, content=create_image()))
    client.headers.update(create_tier_headers(2))
    return client


def test_detailed_tile_comes_from_usgs_in_row_column_order(subscriber, upstream):
    response = subscriber.get(TILE_PATH)
    assert (response.content, response.headers["Content-Type"]) == (create_image(), "image/jpeg")
    assert [str(request.url) for request in upstream.requests] == [f"{USGS_URL}10/404/234"]


def test_coarse_tile_comes_from_blue_marble(subscriber, upstream):
    subscriber.get("/basemap/imagery/8/58/101")
    assert str(upstream.requests[0].url) == f"{GIBS_URL}default/GoogleMapsCompatible_Level8/8/101/58.jpeg"


def test_png_tile_keeps_its_type(subscriber, upstream):
    upstream.add_handler(USGS_URL, lambda _: httpx.Response(200, content=create_image("PNG")))
    assert subscriber.get(TILE_PATH).headers["Content-Type"] == "image/png"


def test_concurrent_requests_share_one_download(subscriber, upstream):
    with ThreadPoolExecutor(6) as executor:
        statuses = list(executor.map(lambda _: subscriber.get(TILE_PATH).status_code, range(6)))
    assert (statuses, len(upstream.requests)) == ([200] * 6, 1)


def test_missing_tile_is_requested_upstream_once(subscriber, upstream):
    upstream.add_handler(USGS_URL, lambda _: httpx.Response(404))
    assert [subscriber.get(TILE_PATH).status_code for _ in range(2)] == [404, 404]
    assert len(upstream.requests) == 1


@pytest.mark.parametrize(
    ("status", "content"),
    [
        (503, b""),
        (200, b"<html>Maintenance</html>"),
        (200, create_image()[:700]),
        (200, create_image(size=64)),
    ],
)
def test_upstream_failure_is_reported_and_not_cached(subscriber, upstream, context, status, content):
    upstream.add_handler(USGS_URL, lambda _: httpx.Response(status, content=content))
    assert subscriber.get(TILE_PATH).status_code == 502
    assert not get_tile_cache(context).directory.exists()


def test_redirect_is_not_followed(subscriber, upstream):
    upstream.add_handler(USGS_URL, lambda _: httpx.Response(302, headers={"Location": GIBS_URL}))
    assert (subscriber.get(TILE_PATH).status_code, len(upstream.requests)) == (502, 1)


@pytest.mark.parametrize(
    ("address", "parameter"),
    [("13/0/0", "z"), ("-1/0/0", "z"), ("3/8/0", "x"), ("3/0/-1", "y"), ("3/0/a", "y")],
)
def test_invalid_address_is_refused_before_any_download(subscriber, upstream, address, parameter):
    response = subscriber.get(f"/basemap/imagery/{address}")
    assert (response.status_code, response.json()["parameter"], upstream.requests) == (422, parameter, [])


@pytest.mark.parametrize("path", [TILE_PATH, "/basemap/roads/10/234/404", "/basemap/credits"])
def test_tier_1_is_refused(client, create_tier_headers, upstream, path):
    assert (client.get(path, headers=create_tier_headers(1)).status_code, upstream.requests) == (403, [])


def test_credits_name_the_sources(subscriber):
    assert subscriber.get("/basemap/credits").json() == {
        "imagery": "USDA, USGS The National Map, NASA GIBS",
        "roads": "US Census Bureau",
    }
