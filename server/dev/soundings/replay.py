import json
from collections.abc import Callable, Iterable
from datetime import datetime
from pathlib import Path

import httpx

from couplet.soundings.iem import IemSettings
from dev.fake_upstream import FakeUpstream
from dev.soundings.stations import get_launch_sites


def create_station_collection() -> dict[str, object]:
    features = [
        {
            "type": "Feature",
            "id": site.id,
            "properties": {
                "sname": site.name,
                "state": site.state,
                "country": site.country,
                "archive_end": site.last_launch_date and site.last_launch_date.isoformat(),
            },
            "geometry": {"type": "Point", "coordinates": [site.lon, site.lat]},
        }
        for site in get_launch_sites().values()
    ]
    return {"type": "FeatureCollection", "features": features}


def add_iem_archive(upstream: FakeUpstream, get_responses: Callable[[], Iterable[bytes]]) -> None:
    """Answer as IEM does when it holds exactly the given raob.py responses."""

    def get_archive() -> dict[tuple[str, datetime], bytes]:
        return {
            (profile["station"], datetime.fromisoformat(profile["valid"])): content
            for content in get_responses()
            for profile in json.loads(content)["profiles"]
        }

    def serve_profile(request: httpx.Request) -> httpx.Response:
        key = (request.url.params["station"], datetime.fromisoformat(request.url.params["ts"]))
        return httpx.Response(200, content=get_archive().get(key, b'{"profiles": []}'))

    def serve_times(request: httpx.Request) -> httpx.Response:
        rows = [
            {"station": station_id, "valid": f"{time:%Y-%m-%dT%H:%M:%SZ}"}
            for station_id, time in sorted(get_archive())
            if station_id == request.url.params["station"] and time.year == int(request.url.params["year"])
        ]
        return httpx.Response(200, json={"data": rows})

    settings = IemSettings()
    upstream.add_handler(settings.profile_url, serve_profile)
    upstream.add_handler(settings.times_url, serve_times)
    upstream.add_handler(
        settings.stations_url, lambda _: httpx.Response(200, json=create_station_collection())
    )


def add_sounding_samples(upstream: FakeUpstream, samples_directory: Path) -> None:
    directory = samples_directory / "layers" / "soundings"
    add_iem_archive(upstream, lambda: [path.read_bytes() for path in directory.glob("iem-*.json")])
