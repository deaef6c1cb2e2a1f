"""Stores an upstream failure in Redis, so that other processes raise it without a request of their own."""

from couplet.errors import CoupletError, DecodeError, NotFoundError, SizeLimitError, UpstreamUnavailableError

UPSTREAM_ERRORS = (NotFoundError, UpstreamUnavailableError, DecodeError, SizeLimitError)
ERROR_TYPES_BY_CODE = {error_type.code: error_type for error_type in UPSTREAM_ERRORS}


def encode_failure(error: CoupletError) -> bytes:
    return f"{error.code} {error}".encode()


def decode_failure(failure: bytes) -> CoupletError:
    code, _, message = failure.decode().partition(" ")
    return ERROR_TYPES_BY_CODE[code](message)
