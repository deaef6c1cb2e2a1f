from datetime import datetime

import numpy as np
import pytest

from couplet.radar.encoding import decode_scan_data
from dev.radar.replay import add_radar_samples

MOORE_TIME = "2013-05-20T20:18:00Z"


@pytest.fixture
def request_at(client, upstream, samples_directory, clock):
    add_radar_samples(upstream, samples_directory, clock)

    def send_request(time, path, **params):
        clock.time = datetime.fromisoformat(time)
        return client.get(path, params=params)

    return send_request


def test_moore_debris_ball_is_23_km_west_of_the_radar(request_at, client):
    scan = request_at(MOORE_TIME, "/scan", site="KTLX", product="REF").json()
    with client.stream("GET", scan["dataPath"]) as response:
        data = decode_scan_data(b"".join(response.iter_raw()), scan["radialCount"])
    radial_index = np.abs(data.azimuths_deg - 268.237).argmin()
    gate_index = int((22_875 - scan["gateStartM"]) // scan["gateSizeM"])
    assert data.value_table[data.codes[radial_index, gate_index]] == 69.5


def test_moore_volume_has_its_level2_products_at_fourteen_tilts(request_at):
    products = request_at(MOORE_TIME, "/products", site="KTLX").json()
    assert [len(product["tilts"]) for product in products[:7]] == [14] * 7


def test_sample_is_absent_before_its_key_time(request_at):
    assert request_at("2013-05-20T20:16:00Z", "/scan", site="KTLX", product="REF").status_code == 404


@pytest.mark.parametrize(
    ("site", "time", "product", "scan_time"),
    [
        ("KLOT", "2021-07-29T12:41:00Z", "VEL", "2021-07-29T12:39:06.214Z"),
        ("TORD", "2026-08-11T23:05:00Z", "VEL", "2026-08-11T22:59:20Z"),
        ("KDMX", "2022-03-05T23:31:00Z", "CC", "2022-03-05T23:26:34.517Z"),
        ("KLIX", "2005-08-28T18:08:00Z", "REF", "2005-08-28T18:01:29.465Z"),
    ],
)
def test_sample_is_served_through_the_noaa_provider(request_at, site, time, product, scan_time):
    scan = request_at(time, "/scan", site=site, product=product).json()
    assert datetime.fromisoformat(scan["scanTime"]) == datetime.fromisoformat(scan_time)


@pytest.mark.parametrize(
    ("site", "time", "product", "provider_id"),
    [
        ("KLOT", "2026-07-17T19:35:00Z", "REF", "noaa-level3"),
        ("PGUA", "2023-05-23T21:48:00Z", "VEL", "noaa-level3"),
        ("KTLX", MOORE_TIME, "KDP", "noaa-level3"),
        ("deisn", "2026-09-16T11:56:00Z", "REF", "dwd"),
        ("fikor", "2026-09-15T00:07:00Z", "REF", "fmi"),
        ("dksin", "2026-09-14T09:48:00Z", "REF", "dmi"),
    ],
)
def test_sample_is_served_by_the_feed_that_has_it(request_at, site, time, product, provider_id):
    assert request_at(time, "/scan", site=site, product=product).json()["providerId"] == provider_id


def test_sample_is_served_from_the_polling_directory(request_at):
    scan = request_at("2022-03-05T23:31:00Z", "/scan", site="KDMX", product="CC", provider="nws").json()
    assert (scan["providerId"], scan["scanTime"]) == ("nws", "2022-03-05T23:26:34.517000Z")
