"""Typed errors. `code` is stable; `error_handlers` turns each error into an `ErrorBody`."""


class CoupletError(Exception):
    status_code = 500
    code = "internal_error"
    parameter: str | None = None
    headers: dict[str, str] | None = None


class InvalidParameterError(CoupletError):
    status_code = 422
    code = "invalid_parameter"

    def __init__(self, parameter: str, reason: str) -> None:
        super().__init__(f"{parameter}: {reason}")
        self.parameter = parameter


class NotFoundError(CoupletError):
    status_code = 404
    code = "not_found"


class UpstreamUnavailableError(CoupletError):
    status_code = 502
    code = "upstream_unavailable"


class DecodeError(CoupletError):
    """An upstream file that is malformed, truncated, empty or in an unsupported format."""

    status_code = 502
    code = "invalid_upstream_data"


class SizeLimitError(DecodeError):
    code = "upstream_data_too_large"


class ServiceUnavailableError(CoupletError):
    status_code = 503
    code = "service_unavailable"


class BodyTooLargeError(CoupletError):
    status_code = 413
    code = "content_too_large"


class RateLimitedError(CoupletError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_s: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(max(retry_after_s, 1))}
