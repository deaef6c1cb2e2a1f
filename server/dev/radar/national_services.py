"""Fake HTML directory indexes, as DWD and ECCC serve them, and a fake of the DMI radar API."""

from collections.abc import Callable
from datetime import UTC, datetime
from pathlib import Path

import httpx

from couplet.radar.national.dmi import STATION_IDS
from couplet.radar.national.settings import get_national_settings
from dev.fake_upstream import BucketObjects, FakeUpstream

MAX_LINK_TEXT_LENGTH = 47


def add_file_server(upstream: FakeUpstream, base_url: str, get_files: Callable[[], BucketObjects]) -> None:
    def handle_request(request: httpx.Request) -> httpx.Response:
        files, path = get_files(), str(request.url).removeprefix(f"{base_url}/")
        if (body := files.get(path)) is not None:
            return httpx.Response(200, content=body.read_bytes() if isinstance(body, Path) else body)
        names = sorted(name.removeprefix(path) for name in files if name.startswith(path))
        if not (names and path.endswith("/")):
            return httpx.Response(404, html="<h1>404 Not Found</h1>")
        links = "".join(f'<a href="{name}">{name[:MAX_LINK_TEXT_LENGTH]}..&gt;</a>\n' for name in names)
        return httpx.Response(200, html=f'<h1>Index of /{path}</h1><pre><a href="../">../</a>\n{links}</pre>')

    upstream.add_handler(f"{base_url}/", handle_request)


def add_dmi_service(upstream: FakeUpstream, get_files: Callable[[], BucketObjects]) -> None:
    """The files are named as in `dkste_202606120635.vol.h5`."""
    base_url = get_national_settings().dmi_url

    def list_items(request: httpx.Request) -> httpx.Response:
        params = request.url.params
        start_time, end_time = map(datetime.fromisoformat, params["datetime"].split("/"))
        features = []
        for name in sorted(get_files(), reverse=True):
            node, _, rest = name.partition("_")
            time = datetime.strptime(rest, "%Y%m%d%H%M.vol.h5").replace(tzinfo=UTC)
            if STATION_IDS[node] == params["stationId"] and start_time <= time <= end_time:
                properties = {"datetime": f"{time:%Y-%m-%dT%H:%M:%SZ}", "stationId": STATION_IDS[node]}
                asset = {"data": {"href": f"{base_url}/download/{name}"}}
                features.append({"type": "Feature", "id": name, "properties": properties, "asset": asset})
        page = features[int(params["offset"]) :][: int(params["limit"])]
        return httpx.Response(200, json={"type": "FeatureCollection", "features": page})

    upstream.add_handler(f"{base_url}/collections/volume/items", list_items)
    add_file_server(upstream, f"{base_url}/download", get_files)
