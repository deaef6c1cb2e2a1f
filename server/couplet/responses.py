from fastapi import Response

IMMUTABLE_MAX_AGE_S = 365 * 24 * 3600


def create_immutable_response(gzip_body: bytes, is_public: bool) -> Response:
    """Send stored gzip bytes unchanged. Shared caches may keep the response only when `is_public`."""
    scope = "public" if is_public else "private"
    return Response(
        gzip_body,
        media_type="application/octet-stream",
        headers={
            "Content-Encoding": "gzip",
            "Cache-Control": f"{scope}, max-age={IMMUTABLE_MAX_AGE_S}, immutable",
        },
    )
