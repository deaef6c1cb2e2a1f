from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from itertools import repeat
from socket import create_server
from types import SimpleNamespace

import httpx
import pytest

from couplet.errors import UpstreamUnavailableError
from couplet.upstream.http import MEBIBYTE, MIN_BYTES_PER_SECOND, create_http_client, fetch_bytes

URL = "https://upstream.invalid/file"


@pytest.fixture
def send_blocks(upstream, clock, monkeypatch):
    """Answer with one block a second on the test's clock."""
    monkeypatch.setattr("couplet.upstream.http.time", SimpleNamespace(monotonic=lambda: clock().timestamp()))

    def delay_blocks(blocks):
        for block in blocks:
            clock.advance(seconds=1)
            yield block

    return lambda blocks: upstream.add_handler(
        URL, lambda _: httpx.Response(200, content=delay_blocks(blocks))
    )


def test_download_that_trickles_times_out(http, send_blocks):
    send_blocks(repeat(b" ", 60))
    with pytest.raises(UpstreamUnavailableError, match="ReadTimeout"):
        fetch_bytes(http, URL, MEBIBYTE)


def test_answer_to_a_post_that_trickles_times_out(http, send_blocks):
    send_blocks(repeat(b" ", 60))
    with pytest.raises(httpx.ReadTimeout):
        http.post(URL)


def test_steady_download_may_outlast_the_timeout(http, send_blocks):
    send_blocks(repeat(bytes(MIN_BYTES_PER_SECOND), 30))
    assert len(fetch_bytes(http, URL, MEBIBYTE)) == 30 * MIN_BYTES_PER_SECOND


def test_hanging_requests_do_not_exhaust_the_connection_pool():
    # httpx allows 100 connections by default.
    request_count = 101
    with (
        create_http_client("tests") as http,
        ThreadPoolExecutor(request_count) as executor,
        create_server(("127.0.0.1", 0), backlog=request_count) as server,
        ExitStack() as connections,
    ):
        server.settimeout(30)
        for _ in range(request_count):
            executor.submit(http.get, f"http://127.0.0.1:{server.getsockname()[1]}", timeout=60)
        accepted = [connections.enter_context(server.accept()[0]) for _ in range(request_count)]
    assert len(accepted) == request_count
