"""A stand-in for the data plan's server, with one valid and one revoked test key."""

from collections.abc import Callable

import httpx

from dev.fake_upstream import BucketObjects, FakeUpstream
from dev.radar.directories import add_polling_directory

VALID_KEY = "0123456789abcdef0123456789abcdef"
REVOKED_KEY = "deadbeefdeadbeefdeadbeefdeadbeef"
BASE_URL = "https://data-plan.invalid/level2/"
URL_TEMPLATE = BASE_URL + "{key}/data/nexrad"


def add_subscriber(upstream: FakeUpstream, key: str, get_files: Callable[[], BucketObjects] = dict) -> None:
    add_polling_directory(upstream, URL_TEMPLATE.format(key=key), get_files)


def add_data_plan(upstream: FakeUpstream, get_files: Callable[[], BucketObjects] = dict) -> None:
    upstream.add_handler(BASE_URL, lambda _: httpx.Response(401))
    upstream.add_handler(f"{BASE_URL}{REVOKED_KEY}/", lambda _: httpx.Response(403))
    add_subscriber(upstream, VALID_KEY, get_files)
