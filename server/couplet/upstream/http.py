import logging
import time
from collections.abc import Iterator, Mapping

import httpx

from couplet import VERSION
from couplet.errors import NotFoundError, SizeLimitError, UpstreamUnavailableError

# Shorter than the app's 10 s timeout, so that the app receives the typed error.
UPSTREAM_TIMEOUT_S = 8
MEBIBYTE = 1 << 20
# Each received block extends a body's deadline by the time that it takes at this rate.
MIN_BYTES_PER_SECOND = 32 * 1024


class DeadlineStream(httpx.SyncByteStream):
    """httpx applies its timeout to each read, so a body that trickles would never time out."""

    def __init__(self, stream: httpx.SyncByteStream, timeout_s: float) -> None:
        self.stream, self.timeout_s = stream, timeout_s

    def __iter__(self) -> Iterator[bytes]:
        deadline = time.monotonic() + self.timeout_s
        for block in self.stream:
            deadline += len(block) / MIN_BYTES_PER_SECOND
            if time.monotonic() > deadline:
                raise httpx.ReadTimeout(f"the body arrives slower than {MIN_BYTES_PER_SECOND} bytes a second")
            yield block

    def close(self) -> None:
        self.stream.close()


def add_body_deadline(response: httpx.Response) -> None:
    assert isinstance(response.stream, httpx.SyncByteStream)
    response.stream = DeadlineStream(response.stream, response.request.extensions["timeout"]["read"])


def create_http_client(operator_contact: str, transport: httpx.BaseTransport | None = None) -> httpx.Client:
    # Below WARNING these libraries log URLs, which hold purchase tokens, data plan keys and tile addresses.
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx.Client(
        headers={"User-Agent": f"Couplet/{VERSION} ({operator_contact})"},
        timeout=UPSTREAM_TIMEOUT_S,
        # All upstreams share the pool, so with a limit one that hangs would block the others.
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        event_hooks={"response": [add_body_deadline]},
        transport=transport,
    )


def fetch_bytes(
    http: httpx.Client,
    url: str,
    max_byte_count: int,
    params: Mapping[str, str | int] | None = None,
    headers: Mapping[str, str] | None = None,
    follow_redirects: bool = True,
) -> bytes:
    """GET `url`. Raises NotFoundError on 404, SizeLimitError, or UpstreamUnavailableError."""
    try:
        with http.stream(
            "GET", url, params=params, headers=headers, follow_redirects=follow_redirects
        ) as response:
            if response.status_code == httpx.codes.NOT_FOUND:
                raise NotFoundError(f"{url} does not exist upstream")
            if not response.is_success:
                raise UpstreamUnavailableError(f"{url} answered with status {response.status_code}")
            body = bytearray()
            for chunk in response.iter_bytes():
                body += chunk
                if len(body) > max_byte_count:
                    raise SizeLimitError(f"{url} is larger than {max_byte_count} bytes")
            return bytes(body)
    except httpx.HTTPError as error:
        raise UpstreamUnavailableError(f"{url} failed with {type(error).__name__}") from error
