from datetime import datetime

import pytest

from dev.features.replay import add_feature_samples


@pytest.mark.parametrize(
    ("path", "time", "member", "valid_time"),
    [
        ("/layer/observation", "2026-10-13T00:01:00Z", "features", "2026-10-13T00:00:00Z"),
        ("/layer/probability", "2026-10-13T00:01:00Z", "features", "2026-10-12T23:58:41Z"),
        ("/layer/probability", "2021-10-11T00:02:00Z", "features", "2021-10-11T00:00:53Z"),
        ("/lightning", "2025-06-29T12:01:00Z", "lon", "2025-06-29T12:00:20Z"),
        ("/lightning", "2018-07-02T04:34:00Z", "lon", "2018-07-02T04:33:20Z"),
    ],
)
def test_serves_each_sample_at_its_own_time(
    client, create_tier_headers, upstream, samples_directory, clock, path, time, member, valid_time
):
    clock.time = datetime.fromisoformat(time)
    add_feature_samples(upstream, samples_directory, clock)
    body = client.get(path, params={"bbox": "-105,25,-70,50"}, headers=create_tier_headers(2)).json()
    assert body["validTime"] == valid_time
    assert len(body[member]) > 20
