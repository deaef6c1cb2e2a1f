import csv
import gzip

import pytest

from couplet.errors import DecodeError
from couplet.layers.features.metar import decode_metars
from tests.layers.features.feature_files import create_metar_file, create_metar_row


def decode_report(**fields):
    return next(decode_metars(create_metar_file(create_metar_row(**fields)))).properties


def test_converts_values_to_api_units():
    report = decode_report()
    assert (report.wind_speed_mps, report.wind_gust_mps) == (10.29, 15.95)
    assert (report.visibility_m, report.is_visibility_lower_bound) == (16093, True)
    assert report.altimeter_hpa == 1005.08


def test_reads_every_repeated_cloud_column():
    assert [(layer.cover, layer.base_m) for layer in decode_report().clouds] == [
        ("FEW", 762),
        ("BKN", 2743.2),
    ]


@pytest.mark.parametrize(
    ("raw", "clouds", "expected"),
    [
        ("KOKC BKN010 FEW030", "BKN,1000,FEW,3000", "BKN"),
        ("KOKC 10SM CLR", ",,,", "CLR"),
        ("EKCH CAVOK", ",,,", "CLR"),
        ("KOKC 10SM RMK CLR", ",,,", None),
    ],
)
def test_sky_cover_is_the_greatest_reported_amount(raw, clouds, expected):
    assert decode_report(raw=raw, clouds=clouds).sky_cover == expected


@pytest.mark.parametrize(("direction", "expected"), [("0", None), ("VRB", None), ("360", 360)])
def test_variable_wind_has_no_direction(direction, expected):
    assert decode_report(wind=f"{direction},4,").wind_direction_deg == expected


@pytest.mark.parametrize(("text", "expected"), [("0", 0), ("", None)])
def test_zero_temperature_differs_from_a_missing_one(text, expected):
    assert decode_report(temperature=text).temperature_c == expected


@pytest.mark.parametrize(
    "row",
    [
        create_metar_row(position=","),
        create_metar_row(position="-99.9900,-99.9900"),
        create_metar_row(temperature="nan"),
        create_metar_row(time="yesterday"),
        "truncated,row",
    ],
)
def test_skips_an_unusable_row(row):
    features = decode_metars(create_metar_file(row, create_metar_row(station="KTUL")))
    assert [feature.properties.station_id for feature in features] == ["KTUL"]


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", create_metar_file(), create_metar_file("a")[:-9], gzip.compress(b"raw_text,other\na,b")],
)
def test_rejects_a_malformed_file(content):
    with pytest.raises(DecodeError):
        list(decode_metars(content))


def test_decodes_the_worldwide_sample(samples_directory):
    content = (samples_directory / "layers/observations/metars.cache.2026-10-13.csv.gz").read_bytes()
    rows = csv.DictReader(gzip.decompress(content).decode().splitlines())
    located_count = sum(row["longitude"] not in ("", "-99.9900") for row in rows)
    reports = {feature.properties.station_id: feature.properties for feature in decode_metars(content)}
    assert len(reports) == located_count
    assert (reports["PKWA"].temperature_c, reports["PKWA"].sky_cover) == (26.5, "CLR")
