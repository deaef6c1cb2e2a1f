from collections.abc import Iterator
from dataclasses import dataclass
from xml.etree.ElementTree import Element, ParseError

import httpx
from defusedxml import DefusedXmlException, ElementTree

from couplet.errors import DecodeError, NotFoundError, UpstreamUnavailableError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

NAMESPACE = "http://s3.amazonaws.com/doc/2006-03-01/"
NAMESPACES = {"": NAMESPACE}
MAX_LISTING_BYTE_COUNT = 2 * MEBIBYTE
MAX_PAGE_COUNT = 50


@dataclass(frozen=True)
class S3Object:
    key: str
    byte_count: int


@dataclass(frozen=True)
class S3Bucket:
    """Anonymous ListObjectsV2 and GetObject. Listings are lazy and in ascending key order."""

    http: httpx.Client
    base_url: str

    def list_objects(self, prefix: str, start_after: str = "", page_size: int = 1000) -> Iterator[S3Object]:
        params: dict[str, str | int] = {"prefix": prefix, "max-keys": page_size}
        if start_after:
            params["start-after"] = start_after
        for page in self._fetch_pages(params):
            for entry in page.iterfind("Contents", NAMESPACES):
                yield S3Object(
                    entry.findtext("Key", "", NAMESPACES), int(entry.findtext("Size", 0, NAMESPACES))
                )

    def list_prefixes(self, prefix: str) -> Iterator[str]:
        for page in self._fetch_pages({"prefix": prefix, "delimiter": "/"}):
            for entry in page.iterfind("CommonPrefixes", NAMESPACES):
                yield entry.findtext("Prefix", "", NAMESPACES)

    def fetch_object(self, key: str, max_byte_count: int, start: int = 0, end: int | None = None) -> bytes:
        """Download the object, or its bytes from `start` up to but excluding `end`."""
        headers = {"Range": f"bytes={start}-{'' if end is None else end - 1}"} if start or end else None
        return fetch_bytes(self.http, f"{self.base_url}/{key}", max_byte_count, headers=headers)

    def _fetch_pages(self, params: dict[str, str | int]) -> Iterator[Element]:
        for _ in range(MAX_PAGE_COUNT):
            page = self._fetch_page(params)
            yield page
            if not (token := page.findtext("NextContinuationToken", "", NAMESPACES)):
                return
            params = {**params, "continuation-token": token}
        raise DecodeError(f"the listing of {self.base_url} has more than {MAX_PAGE_COUNT} pages")

    def _fetch_page(self, params: dict[str, str | int]) -> Element:
        try:
            body = fetch_bytes(
                self.http, f"{self.base_url}/", MAX_LISTING_BYTE_COUNT, {"list-type": 2, **params}
            )
            page = ElementTree.fromstring(body)
        except NotFoundError as error:
            raise UpstreamUnavailableError(f"the bucket {self.base_url} does not exist") from error
        except (ParseError, DefusedXmlException) as error:
            raise DecodeError(f"the listing of {self.base_url} is not XML: {error}") from error
        if page.tag != f"{{{NAMESPACE}}}ListBucketResult":
            raise DecodeError(f"the listing of {self.base_url} has the root element {page.tag}")
        return page
