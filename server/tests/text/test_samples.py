from datetime import UTC, datetime

import pytest

from couplet.sources import create_upstream_sources
from couplet.text.bulletins import decode_bulletin
from couplet.text.outlooks import decode_archived_outlook, decode_rainfall_outlook, decode_spc_outlook
from couplet.text.storm_reports import decode_storm_reports
from dev.text.replay import add_text_samples, read_bulletin


@pytest.fixture
def directory(samples_directory):
    return samples_directory / "text"


@pytest.fixture
def sources(samples_directory, upstream, http, clock):
    add_text_samples(upstream, samples_directory, clock)
    return create_upstream_sources(http, clock)


def decode_sample(path, text_type):
    recorded = read_bulletin(path)
    return decode_bulletin(recorded.text, text_type, recorded.issued.date(), "Test")


def get_labels(outlook):
    return " ".join(area.properties.label for area in outlook.features)


@pytest.mark.parametrize(
    ("name", "title", "expires", "first_area_word", "west_lon"),
    [
        ("MCD-2024-tags", "Mesoscale Discussion 2237", "2024-11-19 07:15", "Lower", -92.64),
        ("MCD-2020-month-end", "Mesoscale Discussion 1659", "2020-09-01 01:15", "Central", -101.32),
        ("MCD-2010", "Mesoscale Discussion 1157", "2010-06-29 18:15", "PORTIONS", -71),
        ("MPD-2022", "Precipitation Discussion 11", "2022-01-03 21:00", "western/southwestern", -124.88),
    ],
)
def test_discussion(directory, name, title, expires, first_area_word, west_lon):
    product = decode_sample(directory / f"discussions/{name}.txt", "discussion")
    assert (product.title, f"{product.expires:%Y-%m-%d %H:%M}") == (title, expires)
    assert product.area_names.split()[0] == first_area_word
    assert min(lon for lon, _ in product.area_polygon[0][0]) == west_lon


def test_every_storm_report_bulletin(directory):
    products = [decode_sample(path, "stormReport") for path in directory.glob("storm-reports/*.txt")]
    assert [product.title for product in products] == ["Local Storm Report"] * 7


def test_storm_reports(directory):
    batch = decode_storm_reports((directory / "storm-reports/iem-lsr-2026-09-09.geojson").read_bytes())
    assert [(item.properties.type, item.properties.size_mm) for item in batch.items] == [
        ("rain", 25.4),
        ("rain", 26.16),
        ("rain", 29.97),
        ("tornado", None),
        ("waterspout", None),
    ]


@pytest.mark.parametrize(
    ("name", "expected_labels"),
    [
        ("day1-cat-high-risk", "TSTM MRGL SLGT ENH MDT HIGH"),
        ("day1-torn-2024-05-06", "0.02 0.05 0.10 0.15 0.30 SIGN"),
        ("day1-hail-2026-04-25", "0.05 0.15 0.30 0.45 CIG1 CIG2"),
        ("day2-wind-2026-10-12", "0.05 0.15"),
        ("day2-cat-2026-10-12", "TSTM MRGL SLGT"),
        ("day1-torn-2026-10-12-empty", ""),
        ("day3-sigprob-stale", "SIGN"),
    ],
)
def test_spc_outlook(directory, name, expected_labels):
    outlook = decode_spc_outlook((directory / f"outlooks/{name}.geojson").read_bytes())
    assert get_labels(outlook) == expected_labels
    assert all(area.geometry.coordinates for area in outlook.features)


@pytest.mark.parametrize(
    ("name", "expected_labels", "expires"),
    [
        ("ero-day1-2026-10-14", "MRGL SLGT MDT", datetime(2026, 10, 15, 12, tzinfo=UTC)),
        ("ero-day3-empty", "", None),
    ],
)
def test_rainfall_outlook(directory, name, expected_labels, expires):
    outlook = decode_rainfall_outlook((directory / f"excessive-rainfall/{name}.geojson").read_bytes())
    assert (get_labels(outlook), outlook.expires) == (expected_labels, expires)


def test_archived_outlook(directory):
    content = (directory / "outlooks/iem-outlook-2024-05-06.geojson").read_bytes()
    assert get_labels(decode_archived_outlook(content, "TORNADO")) == "0.30 SIGN"


def test_replay_serves_the_corrected_discussion_once(send_request):
    (product,) = send_request("/text", type="discussion", date="2024-03-25").json()["products"]
    assert "CORRECTED FOR GRAPHIC" in product["text"]


def test_replay_serves_the_forecast_discussion(send_request):
    response = send_request("/text", type="forecastDiscussion", office="DMX", date="2013-01-05")
    assert response.json()["products"][0]["office"] == "NWS Des Moines IA"


@pytest.mark.parametrize(("day", "expected_count"), [(6, 1), (8, 0)])
def test_replayed_outlook_is_served_until_it_expires(send_request, clock, day, expected_count):
    clock.time = datetime(2024, 5, day, 21, tzinfo=UTC)
    assert len(send_request("/layer/outlook").json()["outlooks"]) == expected_count


def test_replay_fails_where_nothing_was_recorded(send_request):
    assert send_request("/layer/stormReport", bbox="-101,32,-90,41").status_code == 502
