import httpx
import mapbox_vector_tile
import pytest
from shapely import LineString, box
from shapely.geometry import shape

from couplet.basemaps.tiger import classify_road
from dev.basemaps.tiger_builder import build_shapefile

TIGER_URL = "https://www2.census.gov/geo/tiger/TIGER2025"
STATES_URL = f"{TIGER_URL}/STATE/tl_2025_us_state.zip"
OKLAHOMA_URL = f"{TIGER_URL}/PRISECROADS/tl_2025_40_prisecroads.zip"
ROAD_FIELDS = ["FULLNAME", "RTTYP", "MTFCC"]
# The tile spans 97.734 W to 97.383 W, and 35.174 N to 35.461 N.
TILE_PATH = "/basemap/roads/10/234/404"
MIDDLE_LON = -97.55859375
MERIDIAN = LineString([(MIDDLE_LON, 34), (MIDDLE_LON, 36)])
PARALLEL = LineString([(-99, 35.3), (-97, 35.3)])


def serve_file(upstream, url, content):
    upstream.add_handler(url, lambda _: httpx.Response(200, content=content))


def decode_layers(response):
    layers = mapbox_vector_tile.decode(response.content, default_options={"y_coord_down": True})
    return {name: layer["features"] for name, layer in layers.items()}


@pytest.fixture
def subscriber(client, create_tier_headers, upstream):
    states = [(box(-103, 33.6, -94.4, 37), ["40"]), (box(-124, 32, -114, 42), ["06"])]
    roads = [(MERIDIAN, ["I- 35", "I", "S1100"]), (PARALLEL, ["State Hwy 37", "S", "S1200"])]
    serve_file(upstream, STATES_URL, build_shapefile(["STATEFP"], states))
    serve_file(upstream, OKLAHOMA_URL, build_shapefile(ROAD_FIELDS, roads))
    client.headers.update(create_tier_headers(2))
    return client


def test_road_is_projected_and_clipped_to_the_tile(subscriber):
    [motorway] = decode_layers(subscriber.get(TILE_PATH))["motorway"]
    assert shape(motorway["geometry"]).bounds == (2048, -48, 2048, 4144)


def test_tile_rows_count_from_the_north(subscriber):
    [secondary] = decode_layers(subscriber.get(TILE_PATH))["secondary"]
    assert shape(secondary["geometry"]).bounds[1] == pytest.approx(2296, abs=3)


def test_numbered_routes_have_shields(subscriber):
    shields = [feature["properties"] for feature in decode_layers(subscriber.get(TILE_PATH))["shield"]]
    assert shields == [{"kind": "interstate", "name": "35"}, {"kind": "route", "name": "37"}]


def test_coverage_ends_at_the_border(subscriber, upstream):
    serve_file(upstream, STATES_URL, build_shapefile(["STATEFP"], [(box(-103, 33, MIDDLE_LON, 37), ["40"])]))
    [coverage] = decode_layers(subscriber.get(TILE_PATH))["coverage"]
    assert shape(coverage["geometry"]).bounds == (0, 0, 2048, 4096)


def test_covered_tile_without_roads_has_only_its_coverage(subscriber):
    layers = decode_layers(subscriber.get("/basemap/roads/10/225/399"))
    assert [name for name, features in layers.items() if features] == ["coverage"]


def test_only_the_tile_state_is_downloaded_and_only_once(subscriber, upstream):
    for path in (TILE_PATH, "/basemap/roads/9/117/202"):
        assert subscriber.get(path).status_code == 200
    assert [str(request.url) for request in upstream.requests] == [STATES_URL, OKLAHOMA_URL]


def test_tile_outside_the_states_is_not_found(subscriber):
    assert subscriber.get("/basemap/roads/10/540/340").status_code == 404


@pytest.mark.parametrize("content", [b"<html>Blocked</html>", build_shapefile(["NAME"], [(MERIDIAN, ["a"])])])
def test_unreadable_state_file_is_an_upstream_failure(subscriber, upstream, content):
    serve_file(upstream, OKLAHOMA_URL, content)
    assert subscriber.get(TILE_PATH).json()["code"] == "upstream_unavailable"


def test_missing_state_file_is_not_reported_as_outside_the_coverage(subscriber, upstream):
    upstream.add_handler(OKLAHOMA_URL, lambda _: httpx.Response(404))
    assert subscriber.get(TILE_PATH).status_code == 502


@pytest.mark.parametrize("address", ["6/14/25", "12/936/1616"])
def test_zoom_outside_the_range_is_refused(subscriber, address):
    assert subscriber.get(f"/basemap/roads/{address}").json()["parameter"] == "z"


@pytest.mark.parametrize(
    ("road_class", "route_type", "name", "expected"),
    [
        ("S1100", "I", "I- 35", ("motorway", ("interstate", "35"))),
        ("S1100", "M", "Turner Tpke", ("motorway", None)),
        ("S1200", "U", "US Hwy 77 N", ("primary", ("federal", "77"))),
        ("S1200", "U", "US Hwy 77 Bus", ("primary", None)),
        ("S1200", "U", "Old US Hwy 66", ("primary", None)),
        ("S1200", "S", "State Hwy 74A", ("secondary", ("route", "74A"))),
        ("S1200", "M", "NW 23", ("local", None)),
    ],
)
def test_road_classification(road_class, route_type, name, expected):
    road = classify_road(MERIDIAN, road_class, route_type, name)
    assert (road.layer, road.shield) == expected
