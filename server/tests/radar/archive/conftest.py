from datetime import UTC, datetime

import pytest
from sqlalchemy import delete

from couplet.radar.archive.models import ArchiveDayRow
from couplet.radar.settings import get_radar_settings

# Too old for Level III, so Level II is the only feed.
ORIGIN = datetime(2015, 5, 6, 22, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clear_index(context):
    with context.database.begin() as connection:
        connection.execute(delete(ArchiveDayRow))


class Archive:
    """Requests windows of `radar`. Times are seconds after `radar.origin`."""

    def __init__(self, radar, headers):
        self.radar, self.headers = radar, headers

    def request(self, start_s=0, end_s=1800, time_s=None, **params):
        offsets_s = {"start": start_s, "end": end_s, "time": time_s}
        times = {name: self.radar.get_time(s).isoformat() for name, s in offsets_s.items() if s is not None}
        return self.radar.request("/scans", headers=self.headers, **times, **params)

    def load(self, *offsets_s, **params):
        """Tasks run inline, so the second response is final."""
        self.request(*offsets_s, **params)
        response = self.request(*offsets_s, **params)
        assert "Retry-After" not in response.headers
        return response

    def list_offsets(self, response):
        return [self.radar.get_offset(scan) for scan in response.json()]

    def count_requests(self):
        return len(self.radar.list_requested_urls(get_radar_settings().archive_url))


@pytest.fixture
def archive(radar, create_tier_headers):
    radar.origin = ORIGIN
    return Archive(radar, create_tier_headers(2))
