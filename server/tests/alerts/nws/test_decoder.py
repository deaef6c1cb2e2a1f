from datetime import timedelta

import pytest
import shapely

from couplet.alerts.decoding import MAX_FEED_BYTE_COUNT
from couplet.alerts.geometry import convert_to_area
from couplet.alerts.nws.decoder import decode_feed, decode_zone
from couplet.alerts.nws.events import EVENT_TYPES
from couplet.errors import DecodeError, SizeLimitError
from dev.alerts.features import encode_feed


@pytest.fixture
def decode_messages(clock):
    return lambda *features: decode_feed(encode_feed(features, clock()), clock()).messages


@pytest.mark.parametrize("event", EVENT_TYPES)
def test_event_has_the_kind_in_its_name(decode_messages, nws, event):
    [message] = decode_messages(nws.create_message(event))

    assert message.kind == event.split()[-1].lower()


def test_other_events_are_omitted(decode_messages, nws):
    assert decode_messages(nws.create_message("Frost Advisory")) == []


@pytest.mark.parametrize(
    "overrides", [{"status": "Test"}, {"tags": {"VTEC": "/T.NEW.KILX.TO.W.0001.150303T1600Z-150303T1630Z/"}}]
)
def test_test_messages_are_omitted(decode_messages, nws, overrides):
    assert decode_messages(nws.create_message(**overrides)) == []


@pytest.mark.parametrize(("expires_min", "ends_min"), [(-10, 30), (30, 10)])
def test_alert_expires_at_the_later_of_expires_and_ends(decode_messages, nws, clock, expires_min, ends_min):
    expires, ends = (clock() + timedelta(minutes=minutes) for minutes in (expires_min, ends_min))

    [message] = decode_messages(nws.create_message(expires=expires, ends=ends))

    assert message.expires == clock() + timedelta(minutes=30)


def test_statement_update_has_the_id_of_its_original(decode_messages, nws, clock):
    original = nws.create_message("Special Weather Statement", id="original")
    references = [{"identifier": "original", "sent": clock()}]

    messages = decode_messages(
        original, nws.create_message("Special Weather Statement", references=references)
    )

    assert messages[0].event_id == messages[1].event_id


def test_malformed_features_do_not_lose_the_others(decode_messages, nws):
    malformed = [None, {"properties": None}, nws.create_message(number=2, expires="soon")]

    assert len(decode_messages(*malformed, nws.create_message())) == 1


def test_feed_with_only_malformed_features_is_an_error(decode_messages, nws):
    with pytest.raises(DecodeError, match="1 malformed"):
        decode_messages(nws.create_message(expires=None))


@pytest.mark.parametrize(
    "geometry",
    ["text", {"type": "Polygon", "coordinates": [[[1, 2]]]}, {"type": "Point", "coordinates": [1, 2]}, {}],
)
def test_warning_with_unreadable_geometry_is_kept(decode_messages, nws, geometry):
    [message] = decode_messages(nws.create_message(geometry=geometry))

    assert (message.polygon, message.zone_ids) == ([], ["county/OKC027"])


def test_ring_across_the_antimeridian_contains_180_and_excludes_0(decode_messages, nws):
    [message] = decode_messages(nws.create_message(geometry=nws.create_box(179.8, 51, -179.8, 52)))

    area = convert_to_area(message.polygon)
    assert shapely.intersects_xy(area, [180, -179.9, 0], 51.5).tolist() == [True, True, False]


@pytest.mark.parametrize("sign", [1, -1])
def test_guam_longitudes_are_east(decode_messages, nws, sign):
    geometry = nws.create_box(sign * 145.7, 15.0, sign * 145.8, 15.16)

    [message] = decode_messages(nws.create_message("Flash Flood Warning", office="PGUM", geometry=geometry))

    assert convert_to_area(message.polygon).bounds == (145.7, 15.0, 145.8, 15.16)


@pytest.mark.parametrize(
    "content", [b"", b"[]", b'{"features": [{"prop', b'{"title": "Bad Request"}', b"\xff\x00"]
)
def test_foreign_or_truncated_file_is_a_decode_error(clock, content):
    with pytest.raises(DecodeError):
        decode_feed(content, clock())


def test_oversized_feed_is_refused(clock):
    with pytest.raises(SizeLimitError):
        decode_feed(bytes(MAX_FEED_BYTE_COUNT + 1), clock())


def test_zone_without_geometry_is_a_decode_error():
    with pytest.raises(DecodeError):
        decode_zone(b'{"geometry": null}')


@pytest.mark.parametrize(("name", "point"), [("NJC009", (-74.59, 39.27)), ("FLZ262", (-81.75, 26.9))])
def test_sample_zone_contains_its_interior(samples_directory, name, point):
    zone = decode_zone((samples_directory / "alerts" / "nws-zones" / f"{name}.json").read_bytes())

    assert zone.contains(shapely.Point(point))
