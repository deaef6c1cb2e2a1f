import logging
from collections.abc import Mapping

import httpx

from couplet import VERSION
from couplet.errors import NotFoundError, SizeLimitError, UpstreamUnavailableError

# Shorter than the app's 10 s timeout, so that the app receives the typed error.
UPSTREAM_TIMEOUT_S = 8
MEBIBYTE = 1 << 20


def create_http_client(operator_contact: str, transport: httpx.BaseTransport | None = None) -> httpx.Client:
    # Below WARNING these libraries log URLs, which hold purchase tokens, data plan keys and tile addresses.
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx.Client(
        headers={"User-Agent": f"Couplet/{VERSION} ({operator_contact})"},
        timeout=UPSTREAM_TIMEOUT_S,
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
