from datetime import UTC, datetime

import pytest

from couplet.sources import create_upstream_sources
from couplet.upstream.http import create_http_client
from dev.sources import create_replay_upstream


@pytest.fixture
def sources(samples_directory, clock):
    clock.time = datetime(2013, 5, 20, 20, 18, tzinfo=UTC)
    upstream = create_replay_upstream(samples_directory, clock)
    return create_upstream_sources(create_http_client("tests", upstream), clock)


@pytest.mark.parametrize(
    ("site_id", "time"),
    [
        ("KLIX", datetime(2005, 8, 28, 17, 45, tzinfo=UTC)),
        ("KTLX", datetime(1991, 6, 5, 16, 15, tzinfo=UTC)),
        ("KTLX", datetime(1999, 5, 3, 23, 45, tzinfo=UTC)),
        ("KTLX", datetime(2010, 4, 30, 23, 45, tzinfo=UTC)),
    ],
)
def test_legacy_volume_loads_into_a_window(radar, archive, site_id, time):
    radar.origin = time
    [scan] = archive.load(site=site_id).json()
    assert (scan["siteId"], radar.client.get(scan["dataPath"]).status_code) == (site_id, 200)
