import contextlib
import json
from functools import reduce
from operator import getitem

import shapely
from hypothesis import given
from hypothesis import strategies as st

from couplet.alerts.assembly import Supplements, assemble_alerts
from couplet.alerts.canada.decoder import decode_geomet_feed
from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.geometry import WORLD, convert_to_area, convert_to_coordinates, parse_geometry
from couplet.alerts.nws.decoder import decode_feed
from couplet.errors import DecodeError
from dev.alerts.features import encode_feed
from dev.alerts.world_formats import create_geomet_feature, encode_bom_document

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=12),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(max_size=4), values, max_size=2),
    max_leaves=5,
)
POSITIONS = st.tuples(st.integers(-18000, 18000), st.integers(-8500, 8500)).map(
    lambda p: [p[0] / 100, p[1] / 100]
)
TAGS = {
    "maxHailSize": "1.75",
    "maxWindGust": "70 MPH",
    "tornadoDetection": "OBSERVED",
    "eventMotionDescription": "2026-05-20T21:00:00-00:00...storm...250DEG...30KT...35.3,-97.5",
}


def list_paths(value, path=()):
    children = (
        value.items() if isinstance(value, dict) else enumerate(value) if isinstance(value, list) else ()
    )
    return [
        descendant
        for key, child in children
        for descendant in [(*path, key), *list_paths(child, (*path, key))]
    ]


def draw_mutation(data, feature):
    feature = json.loads(json.dumps(feature, default=str))
    *parents, key = data.draw(st.sampled_from(list_paths(feature)))
    reduce(getitem, parents, feature)[key] = data.draw(JSON_VALUES)
    return feature


def serialize_alerts(snapshot, time):
    return [alert.model_dump_json() for alert in assemble_alerts(snapshot.messages, time, Supplements(), {})]


@given(data=st.data())
def test_one_damaged_nws_message_costs_no_other_warning(nws, clock, data):
    nws.message_count = 0
    intact = nws.create_message(number=1)
    damaged = draw_mutation(data, nws.create_message(number=2, tags=TAGS))
    [expected] = serialize_alerts(decode_feed(encode_feed([intact], clock()), clock()), clock())
    assert expected in serialize_alerts(
        decode_feed(encode_feed([damaged, intact], clock()), clock()), clock()
    )


@given(data=st.data())
def test_one_damaged_canadian_feature_costs_no_other_warning(create_world_alert, clock, data):
    intact = create_geomet_feature(create_world_alert(id="1"))
    damaged = draw_mutation(data, create_geomet_feature(create_world_alert(id="2")))
    [expected] = serialize_alerts(decode_geomet_feed(encode_feed([intact], clock()), clock()), clock())
    feed = encode_feed([damaged, intact], clock())
    assert expected in serialize_alerts(decode_geomet_feed(feed, clock()), clock())


@given(data=st.data())
def test_a_damaged_cap_document_raises_only_decode_errors(create_world_alert, data):
    content = encode_bom_document(create_world_alert())
    start = data.draw(st.integers(0, len(content)))
    replacement = data.draw(st.text("0123456789-+.,: TZnaife<>&", max_size=6)).encode()
    with contextlib.suppress(DecodeError):
        message = decode_cap_document(content[:start] + replacement + content[start + len(replacement) :])
        assert message is None or message.model_dump_json()


@given(st.lists(POSITIONS, min_size=3, max_size=8))
def test_any_ring_gives_a_valid_area_inside_the_world_or_a_decode_error(ring):
    with contextlib.suppress(DecodeError):
        area = parse_geometry({"type": "Polygon", "coordinates": [[*ring, ring[0]]]})
        served_area = convert_to_area(convert_to_coordinates(area))
        assert shapely.is_valid(served_area)
        assert WORLD.covers(served_area)
