"""Cached upstream requests that the national feeds share."""

import gzip
import re
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from couplet.cache.disk import DiskCache
from couplet.clock import Clock
from couplet.errors import DecodeError, NotFoundError
from couplet.radar.national.settings import get_national_settings
from couplet.radar.odim.attributes import MAX_FILE_BYTE_COUNT
from couplet.radar.odim.reader import is_odim
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_INDEX_BYTE_COUNT = 16 * MEBIBYTE
# Both nginx and Apache title a directory listing so.
INDEX_TITLE = b"Index of"
# The link text is truncated. Links with a path or a query are not files of the directory.
FILE_LINK = re.compile(rb'href="([\w.-]+)"')


@dataclass(frozen=True)
class Downloader:
    http: httpx.Client
    get_time: Clock
    cache: DiskCache

    def get_interval_start(self, interval_s: int | None = None) -> datetime:
        """Return the start of the current interval, by default the poll interval. All processes agree."""
        interval_s = interval_s or get_national_settings().poll_interval_s
        return datetime.fromtimestamp(self.get_time().timestamp() // interval_s * interval_s, UTC)

    def load_odim_file(self, url: str) -> bytes:
        """Download each file once. An error page in its place is not cached."""
        content = self.cache.read(url)
        if content is None:
            content = self.fetch_odim_file(url)
            self.cache.write(url, content)
        return content

    def fetch_odim_file(self, url: str) -> bytes:
        content = fetch_bytes(self.http, url, MAX_FILE_BYTE_COUNT)
        if not is_odim(content):
            raise DecodeError(f"{url} is not an HDF5 file")
        return content

    def load_file_names(self, directory_url: str, interval_s: int | None = None) -> list[str]:
        """Return the files of an HTML directory index, which is requested once per interval."""
        cache_key = f"{directory_url} {self.get_interval_start(interval_s)}"
        compressed_names = self.cache.read(cache_key)
        if compressed_names is None:
            compressed_names = gzip.compress(b" ".join(self._fetch_links(directory_url)), compresslevel=1)
            self.cache.write(cache_key, compressed_names)
        return gzip.decompress(compressed_names).decode().split()

    def _fetch_links(self, directory_url: str) -> list[bytes]:
        try:
            page = fetch_bytes(self.http, directory_url, MAX_INDEX_BYTE_COUNT)
        except NotFoundError:
            # A directory is created with its first file.
            return []
        if INDEX_TITLE not in page:
            raise DecodeError(f"{directory_url} is not a directory index")
        return FILE_LINK.findall(page)
