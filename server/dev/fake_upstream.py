"""An in-process HTTP transport that answers as the upstream services do."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from xml.etree.ElementTree import Element, SubElement, tostring

import httpx

from couplet.upstream.s3 import NAMESPACE

Handler = Callable[[httpx.Request], httpx.Response]
BucketObjects = Mapping[str, bytes | Path]


class FakeUpstream(httpx.BaseTransport):
    """Routes a request to the handler with the longest matching URL prefix. Opens no socket."""

    def __init__(self) -> None:
        self.handlers: dict[str, Handler] = {}

    def add_handler(self, url_prefix: str, handler: Handler) -> None:
        self.handlers[url_prefix] = handler

    def add_bucket(self, base_url: str, get_objects: Callable[[], BucketObjects]) -> None:
        """Serve an S3 bucket. Adding the same `base_url` again merges the objects."""
        bucket = self.handlers.setdefault(f"{base_url}/", FakeBucket([]))
        assert isinstance(bucket, FakeBucket)
        bucket.object_getters.append(get_objects)

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        prefixes = [prefix for prefix in self.handlers if str(request.url).startswith(prefix)]
        if not prefixes:
            raise httpx.ConnectError(f"no fake handler for {request.url}")
        return self.handlers[max(prefixes, key=len)](request)


@dataclass
class FakeBucket:
    object_getters: list[Callable[[], BucketObjects]]

    def __call__(self, request: httpx.Request) -> httpx.Response:
        objects = {key: body for get_objects in self.object_getters for key, body in get_objects().items()}
        key = request.url.path.removeprefix("/")
        if not key:
            return httpx.Response(200, content=create_listing(objects, request.url.params))
        if key not in objects:
            return httpx.Response(404, content=b"<Error><Code>NoSuchKey</Code></Error>")
        body = objects[key]
        return create_object_response(body.read_bytes() if isinstance(body, Path) else body, request)


def create_object_response(content: bytes, request: httpx.Request) -> httpx.Response:
    byte_range = re.fullmatch(r"bytes=(\d+)-(\d*)", request.headers.get("Range", ""))
    if byte_range is None:
        return httpx.Response(200, content=content)
    start, last = int(byte_range[1]), int(byte_range[2] or len(content))
    if start >= len(content):
        return httpx.Response(416, content=b"<Error><Code>InvalidRange</Code></Error>")
    return httpx.Response(206, content=content[start : last + 1])


def create_listing(objects: BucketObjects, params: httpx.QueryParams) -> bytes:
    prefix, delimiter = params.get("prefix", ""), params.get("delimiter", "")
    start_after = params.get("continuation-token") or params.get("start-after", "")
    page_size = int(params.get("max-keys", 1000))

    def get_entry_name(key: str) -> str:
        end = key.find(delimiter, len(prefix)) if delimiter else -1
        return key if end < 0 else key[: end + len(delimiter)]

    all_names = {get_entry_name(key) for key in objects if key.startswith(prefix)}
    names = sorted(name for name in all_names if name > start_after)
    root = Element("ListBucketResult", xmlns=NAMESPACE)
    SubElement(root, "IsTruncated").text = str(len(names) > page_size).lower()
    if len(names) > page_size:
        SubElement(root, "NextContinuationToken").text = names[page_size - 1]
    for name in names[:page_size]:
        if (body := objects.get(name)) is None:
            SubElement(SubElement(root, "CommonPrefixes"), "Prefix").text = name
        else:
            entry = SubElement(root, "Contents")
            SubElement(entry, "Key").text = name
            SubElement(entry, "Size").text = str(body.stat().st_size if isinstance(body, Path) else len(body))
    return tostring(root)
