"""A polling directory whose files a test or the replay publishes."""

from collections.abc import Callable
from pathlib import Path

import httpx

from dev.fake_upstream import BucketObjects, FakeUpstream


def add_polling_directory(
    upstream: FakeUpstream, base_url: str, get_files: Callable[[], BucketObjects]
) -> None:
    """A key is a path such as `KTLX/KTLX_20130520_201643.bz2`. `dir.list` is generated if absent."""

    def handle_request(request: httpx.Request) -> httpx.Response:
        path, files = str(request.url).removeprefix(f"{base_url}/"), get_files()
        if (body := files.get(path)) is not None:
            return httpx.Response(200, content=body.read_bytes() if isinstance(body, Path) else body)
        site_id, _, name = path.partition("/")
        if name != "dir.list":
            return httpx.Response(404)
        lines = [
            f"{body.stat().st_size if isinstance(body, Path) else len(body)} {key.partition('/')[2]}\n"
            for key, body in files.items()
            if key.startswith(f"{site_id}/")
        ]
        return httpx.Response(200, text="".join(lines))

    upstream.add_handler(f"{base_url}/", handle_request)
