from datetime import datetime

import pytest

from dev.grids.replay import add_grid_samples
from tests.layers.grids.builders import request_value


@pytest.mark.parametrize(
    ("time", "query", "lon", "lat", "expected"),
    [
        ("2022-07-04T11:02Z", "mosaic", -82.385, 41.825, 67.5),
        ("2022-09-24T19:00Z", "satellite", -105.6276, 26.4783, 28.26),
        ("2025-04-10T18:02Z", "satellite", -89.8695, 38.0156, -53.06),
        ("2026-08-20T01:00Z", "model", -112.421, 31.6242, 73.8),
        ("2026-10-12T12:02Z", "contour?product=hail-swath-1h", -83.245, 25.295, 16.5),
        ("2026-10-12T18:00Z", "model?model=gfs&product=wind", 39, 34, 13.6),
        ("2026-10-18T00:00Z", "model?model=ecmwf&product=pressure", -173.25, -21.75, 1013.96),
        ("2026-11-04T01:00Z", "analysis?product=shear-6km", -100.0029, 32.2737, 21.68),
    ],
)
def test_sample_is_served_at_its_time(
    client, upstream, clock, create_tier_headers, samples_directory, time, query, lon, lat, expected
):
    add_grid_samples(upstream, samples_directory)
    clock.time = datetime.fromisoformat(time)
    client.headers.update(create_tier_headers(2))
    layer = client.get(f"/layer/{query}").raise_for_status().json()
    value = request_value(client, layer["frames"][0]["tilePath"], layer["valueTable"], lon, lat)
    assert value == pytest.approx(expected, abs=0.5)
