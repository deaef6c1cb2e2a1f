import json

import pytest
import shapely

from couplet.alerts.cap.decoder import decode_cap_document
from couplet.alerts.geometry import convert_to_area
from couplet.errors import DecodeError
from dev.alerts.world_formats import encode_bom_document


@pytest.fixture
def decode_sample(samples_directory):
    def decode(stage):
        path = samples_directory / f"alerts/canada/cap-2026-thunderstorm-{stage}.xml"
        return decode_cap_document(path.read_bytes())

    return decode


def test_polygon_pairs_are_latitude_first(create_world_alert):
    message = decode_cap_document(encode_bom_document(create_world_alert()))

    assert convert_to_area(message.polygon).bounds == (-80, 44, -79, 45)


def test_unclosed_polygon_leaves_the_alert_without_an_outline(create_world_alert):
    content = encode_bom_document(create_world_alert()).replace(b" 44,-80</polygon>", b"</polygon>")

    message = decode_cap_document(content)

    assert (message.is_cancellation, message.polygon) == (False, [])


def test_exercise_is_dropped(create_world_alert):
    content = encode_bom_document(create_world_alert()).replace(b"Actual", b"Exercise")

    assert decode_cap_document(content) is None


@pytest.mark.parametrize(
    "content", [b"", b"<html></html>", b'<!DOCTYPE alert [<!ENTITY name "value">]><alert>&name;</alert>']
)
def test_other_content_is_refused(content):
    with pytest.raises(DecodeError):
        decode_cap_document(content)


def test_sample_updates_share_the_event_id(decode_sample):
    assert len({decode_sample(stage).event_id for stage in ("alert", "update", "ended")}) == 1


def test_sample_update_omits_the_ended_area(decode_sample):
    assert "Goderich" in decode_sample("alert").area_names
    assert "Goderich" not in decode_sample("update").area_names


def test_sample_outline_is_the_threat_polygon(decode_sample):
    area = convert_to_area(decode_sample("alert").polygon)
    lucan, goderich = shapely.Point(-81.4, 43.19), shapely.Point(-81.68, 43.73)

    assert (area.contains(lucan), area.contains(goderich)) == (True, False)


def test_sample_motion_is_northeast_at_27_kmh(decode_sample):
    assert json.loads(decode_sample("alert").hazards.motion.model_dump_json()) == {
        "time": "2026-08-22T20:24:00Z",
        "headingDeg": 43,
        "speedMps": 7.4,
        "positions": [[-81.441628, 43.173725]],
    }
