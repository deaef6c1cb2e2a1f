"""Decodes an RSS index whose items link to CAP documents."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

from couplet.alerts.decoding import decode_entries, parse_xml
from couplet.alerts.messages import AlertMessage, FeedSnapshot
from couplet.errors import DecodeError, SizeLimitError

MAX_ITEM_COUNT = 1000
DOWNLOAD_THREAD_COUNT = 4


def decode_index(
    content: bytes, received: datetime, load_message: Callable[[str], AlertMessage | None]
) -> FeedSnapshot:
    """An UpstreamUnavailableError of `load_message` propagates, so that no alert is silently missing."""
    channel = parse_xml(content).find("channel")
    if channel is None:
        raise DecodeError("the file is not an RSS feed: it has no `channel`")
    links = [item.findtext("link", "").strip() for item in channel.iterfind("item")]
    if len(links) > MAX_ITEM_COUNT:
        raise SizeLimitError(f"the RSS feed has more than {MAX_ITEM_COUNT} items")
    executor = ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT)
    try:
        futures = [executor.submit(load_message, link) for link in dict.fromkeys(links)]
        messages = decode_entries(futures, lambda future: future.result())
    finally:
        executor.shutdown(cancel_futures=True)
    return FeedSnapshot(generated=received, messages=messages)
