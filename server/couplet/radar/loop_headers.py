"""The response headers in which `/scans` reports its progress."""

from couplet.radar.archive.window import WindowProgress

RETRY_AFTER_S = 1
HEADER_DESCRIPTIONS = {
    "Retry-After": "More frames are loading. An archive window loads only while the request is repeated.",
    "Volume-Count": "Archive: the volumes that the window needs.",
    "Loaded-Volume-Count": "Archive: the volumes that have been loaded or skipped.",
    "Unreadable-Volume-Times": "Archive: the comma-separated start times of volumes that cannot be decoded.",
    "Is-Truncated": "Archive: `true` when the window has frames beyond the `count` nearest to `time`.",
}
LOOP_HEADERS = {
    name: {"description": description, "schema": {"type": "string"}}
    for name, description in HEADER_DESCRIPTIONS.items()
}


def create_progress_headers(progress: WindowProgress) -> dict[str, str]:
    headers = {
        "Volume-Count": str(progress.volume_count),
        "Loaded-Volume-Count": str(progress.volume_count - len(progress.pending_volumes)),
    }
    if progress.pending_volumes:
        headers["Retry-After"] = str(RETRY_AFTER_S)
    if progress.unreadable_times:
        times = (f"{time:%Y-%m-%dT%H:%M:%SZ}" for time in progress.unreadable_times)
        headers["Unreadable-Volume-Times"] = ",".join(times)
    if progress.is_truncated:
        headers["Is-Truncated"] = "true"
    return headers
