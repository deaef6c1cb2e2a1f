from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx

from couplet.alerts.archive.client import WARNINGS_PATH, WATCHES_PATH, IemArchiveSettings
from couplet.alerts.nws.client import NwsSettings
from couplet.clock import Clock
from dev.alerts.world_replay import add_world_samples
from dev.fake_upstream import FakeUpstream

RECORDING_TIMES = {
    "active-2023-01-12.json": datetime(2023, 1, 12, 19, 5, tzinfo=UTC),
    "active-2023-09-13.json": datetime(2023, 9, 13, 21, 32, tzinfo=UTC),
    "active-2024-05-09.json": datetime(2024, 5, 9, 4, 48, tzinfo=UTC),
    "midatlantic-2026-07-05-reduced.json": datetime(2026, 7, 5, 23, 30, tzinfo=UTC),
    "active-2026-10-13.json": datetime(2026, 10, 13, tzinfo=UTC),
}
REPLAY_DURATION = timedelta(hours=1)
ARCHIVE_START_TIME = datetime(2024, 5, 6, 20, tzinfo=UTC)
ARCHIVE_END_TIME = datetime(2024, 5, 7, tzinfo=UTC)


def add_archive_samples(upstream: FakeUpstream, directory: Path) -> None:
    """The samples hold a few alerts of one evening. Any other time fails, as the live feed does."""

    def add_sample(path: str, time_parameter: str, name: str) -> None:
        def handle_request(request: httpx.Request) -> httpx.Response:
            time = datetime.fromisoformat(request.url.params[time_parameter])
            if not ARCHIVE_START_TIME <= time <= ARCHIVE_END_TIME:
                return httpx.Response(503)
            return httpx.Response(200, content=(directory / name).read_bytes())

        upstream.add_handler(IemArchiveSettings().alert_archive_url + path, handle_request)

    add_sample(WARNINGS_PATH, "endts", "iem-warnings-2024-05-06.geojson")
    add_sample(WATCHES_PATH, "valid", "iem-watches-2024-05-06.geojson")


def add_alert_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    """Serve each recorded feed for REPLAY_DURATION from its own time."""
    directory, settings = samples_directory / "alerts", NwsSettings()

    def handle_feed_request(_: httpx.Request) -> httpx.Response:
        for name, recording_time in RECORDING_TIMES.items():
            if recording_time <= clock() < recording_time + REPLAY_DURATION:
                return httpx.Response(200, content=(directory / "nws-api" / name).read_bytes())
        # An empty feed would be a false all-clear over the replayed storms.
        return httpx.Response(503)

    def handle_zone_request(request: httpx.Request) -> httpx.Response:
        path = directory / "nws-zones" / f"{Path(request.url.path).name}.json"
        return httpx.Response(200, content=path.read_bytes()) if path.exists() else httpx.Response(404)

    upstream.add_handler(f"{settings.nws_api_url}/alerts/active", handle_feed_request)
    upstream.add_handler(f"{settings.nws_api_url}/zones/", handle_zone_request)
    add_world_samples(upstream, directory, clock)
    add_archive_samples(upstream, samples_directory / "text" / "archive")
    # No recorded feed has the text of its watches.
    upstream.add_handler(settings.watch_text_url, lambda _: httpx.Response(200, text="ERROR: Could not Find"))
