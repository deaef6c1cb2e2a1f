"""The files of one site in a polling directory."""

import re
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
from pydantic import BaseModel

from couplet.cache.disk import DiskCache
from couplet.clock import Clock
from couplet.errors import CoupletError, DecodeError, NotFoundError, UpstreamUnavailableError
from couplet.radar.level2.container import is_level2
from couplet.upstream.http import MEBIBYTE, fetch_bytes

LIST_INTERVAL = timedelta(seconds=60)
MAX_LIST_BYTE_COUNT = MEBIBYTE
MAX_VOLUME_BYTE_COUNT = 64 * MEBIBYTE
DEFAULT_LIST_NAME = "dir.list"
# Neither pattern matches a name with a path.
LIST_SETTING = re.compile(rb"^ListFile:[ \t]*(\w[\w.-]*)\s*$", re.MULTILINE)
LIST_LINE = re.compile(rb"\s*(?:(\d{1,12})\s+)?([\w-]{0,32}?(\d{8}_\d{4})(\d\d)?[\w.-]{0,32})\s*")


class VolumeFile(BaseModel, frozen=True):
    name: str
    time: datetime
    # Absent from some lists.
    byte_count: int | None


class Listing(BaseModel):
    request_time: datetime
    files: list[VolumeFile] = []
    error_message: str | None = None


def parse_file_list(content: bytes) -> list[VolumeFile]:
    """Return the volumes, oldest first."""
    files = []
    for match in filter(None, map(LIST_LINE.fullmatch, content.splitlines())):
        with suppress(ValueError):
            time_text = (match[3] + (match[4] or b"00")).decode()
            time = datetime.strptime(time_text, "%Y%m%d_%H%M%S").replace(tzinfo=UTC)
            byte_count = int(match[1]) if match[1] else None
            files.append(VolumeFile(name=match[2].decode(), time=time, byte_count=byte_count))
    if content.strip() and not files:
        raise DecodeError("the list file names no volume")
    return sorted((file for file in files if not file.name.endswith("_MDM")), key=lambda file: file.time)


@dataclass(frozen=True)
class DirectoryClient:
    """`base_url` can hold a subscriber's key, so errors name `provider_id` in its place."""

    http: httpx.Client
    get_time: Clock
    cache: DiskCache
    provider_id: str
    base_url: str = field(repr=False)
    site_id: str

    def load_listing(self) -> Listing:
        """Request the list at most once per LIST_INTERVAL, whether or not the request succeeds."""
        key, now = self._get_cache_key(DEFAULT_LIST_NAME), self.get_time()
        stored = self.cache.read(key)
        listing = None if stored is None else Listing.model_validate_json(stored)
        if listing is None or not timedelta() <= now - listing.request_time < LIST_INTERVAL:
            listing = Listing(request_time=now)
            try:
                path = f"{self.site_id}/{self._load_list_name()}"
                listing.files = parse_file_list(self._fetch_file(path, MAX_LIST_BYTE_COUNT))
            except CoupletError as error:
                listing.error_message = str(error)
            self.cache.write(key, listing.model_dump_json().encode())
        if listing.error_message is not None:
            raise UpstreamUnavailableError(listing.error_message)
        return listing

    def load_volume(self, name: str, min_byte_count: int | None) -> bytes:
        """Use a cached copy that has `min_byte_count` bytes, or, without a size, is complete or current."""
        key = self._get_cache_key(name)
        content = self.cache.read(key)
        if min_byte_count is None:
            listed_key = f"{key} {self.load_listing().request_time}"
            if content is None or not (
                self.cache.contains(listed_key) or self.cache.contains(f"{key} complete")
            ):
                content = self._download_volume(name)
                self.cache.write(listed_key, b"")
        elif content is None or len(content) < min_byte_count:
            content = self._download_volume(name)
        return content

    def mark_complete(self, name: str) -> None:
        self.cache.write(f"{self._get_cache_key(name)} complete", b"")

    def _download_volume(self, name: str) -> bytes:
        content = self._fetch_file(f"{self.site_id}/{name}", MAX_VOLUME_BYTE_COUNT)
        # A file is empty when it has just been created.
        if content and not is_level2(content):
            raise DecodeError(f"{name} is not a Level II file")
        self.cache.write(self._get_cache_key(name), content)
        return content

    def _load_list_name(self) -> str:
        key = f"{self.base_url}/config.cfg"
        content = self.cache.read(key)
        if content is None:
            content = b""
            with suppress(NotFoundError):
                content = self._fetch_file("config.cfg", MAX_LIST_BYTE_COUNT)
            self.cache.write(key, content)
        match = LIST_SETTING.search(content)
        return match[1].decode() if match else DEFAULT_LIST_NAME

    def _fetch_file(self, path: str, max_byte_count: int) -> bytes:
        try:
            return fetch_bytes(self.http, f"{self.base_url}/{path}", max_byte_count)
        except CoupletError as error:
            raise type(error)(str(error).replace(self.base_url, self.provider_id)) from None

    def _get_cache_key(self, name: str) -> str:
        return f"{self.base_url}/{self.site_id}/{name}"
