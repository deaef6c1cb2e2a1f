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
