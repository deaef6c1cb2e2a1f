import math
from datetime import UTC, datetime

import httpx
import pytest

from couplet.errors import DecodeError, NotFoundError
from couplet.soundings.iem import MAX_LEVEL_COUNT, IemProvider, IemSettings, decode_launch


def test_converts_knots_to_meters_per_second(levels, create_launch):
    assert create_launch(levels).levels[0].wind_speed_mps == pytest.approx(7.717, abs=0.001)


def test_reads_a_bare_nan_token(levels, create_launch):
    levels[1]["tmpc"] = math.nan
    assert math.isnan(create_launch(levels).levels[1].temperature_c)


def test_reads_a_time_without_a_zone_as_utc(levels, encode_response):
    launch = decode_launch(encode_response(levels, "1999-05-04T00:00:00"))
    assert launch.time == datetime(1999, 5, 4, tzinfo=UTC)


def test_reports_an_empty_profile_list_as_not_found():
    with pytest.raises(NotFoundError):
        decode_launch(b'{"profiles": []}')


def test_reports_a_profile_without_levels_as_not_found(create_launch):
    with pytest.raises(NotFoundError):
        create_launch([])


@pytest.mark.parametrize("content", [b"", b"<html>", b"\xff\xfe", b"[]", b'{"profiles": [{"station": "KO'])
def test_rejects_a_malformed_response(content):
    with pytest.raises(DecodeError):
        decode_launch(content)


def test_rejects_more_levels_than_the_limit(levels, create_launch):
    with pytest.raises(DecodeError, match="at most"):
        create_launch(levels[:1] * (MAX_LEVEL_COUNT + 1))


def test_leaves_virtual_stations_out_of_the_list(upstream, http):
    properties = {"sname": "Omaha", "state": "NE", "country": "US", "archive_end": None}
    features = [
        {"id": station_id, "properties": properties, "geometry": {"coordinates": [-96.37, 41.32]}}
        for station_id in ("KOAX", "_OAX")
    ]
    settings = IemSettings()
    upstream.add_handler(settings.stations_url, lambda _: httpx.Response(200, json={"features": features}))
    stations = IemProvider(http, settings).fetch_stations()
    assert [(station.id, station.lat) for station in stations] == [("KOAX", 41.32)]
