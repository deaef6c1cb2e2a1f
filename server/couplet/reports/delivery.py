"""Decides from the outcome of a POST whether the destination can have received it."""

from collections.abc import Mapping

import httpx

from couplet.reports.errors import DeliveryError
from couplet.reports.schemas import ReportFailure

# A pooled connection that the destination has closed fails only after the write, which would be ambiguous.
SINGLE_USE_HEADERS = {"Connection": "close"}
# Longer than the default, because no client waits for it and a timeout cannot be retried.
DELIVERY_TIMEOUT_S = 20

_ERRORS_BEFORE_WRITE = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, httpx.ProxyError)
# A gateway has passed the request on and has timed out; 524 is Cloudflare's status for that.
_GATEWAY_TIMEOUT_STATUSES = (504, 524)
_TRANSIENT_CLIENT_STATUSES = (408, 429)


def post_report(
    http: httpx.Client,
    url: str,
    body: Mapping[str, object],
    failures_by_status: Mapping[int, ReportFailure],
    headers: Mapping[str, str] | None = None,
) -> httpx.Response:
    """Return the 2xx response, or raise DeliveryError."""
    all_headers = {**SINGLE_USE_HEADERS, **(headers or {})}
    try:
        response = http.post(url, json=body, headers=all_headers, timeout=DELIVERY_TIMEOUT_S)
    except _ERRORS_BEFORE_WRITE as error:
        raise DeliveryError("destination_unreachable") from error
    except httpx.HTTPError as error:
        raise DeliveryError("may_have_been_received") from error
    if response.is_success:
        return response
    if response.status_code in _GATEWAY_TIMEOUT_STATUSES:
        raise DeliveryError("may_have_been_received")
    if response.is_server_error or response.status_code in _TRANSIENT_CLIENT_STATUSES:
        raise DeliveryError("destination_unreachable")
    raise DeliveryError(failures_by_status.get(response.status_code, "rejected"))
