import hashlib
import time
import uuid
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

import aiofiles.os


@dataclass(frozen=True)
class DiskCache:
    """Immutable files that all processes share. The owner schedules `prune`, which applies the limits."""

    directory: Path
    max_byte_count: int
    max_age: timedelta

    def get_path(self, key: str) -> Path:
        return self.directory / hashlib.sha256(key.encode()).hexdigest()

    def contains(self, key: str) -> bool:
        return self.get_path(key).exists()

    def read(self, key: str) -> bytes | None:
        try:
            return self.get_path(key).read_bytes()
        except FileNotFoundError:
            return None

    async def read_async(self, key: str) -> bytes | None:
        """Takes one thread switch, where `aiofiles.open` takes three."""
        content: bytes | None = await aiofiles.os.wrap(self.read)(key)
        return content

    def write(self, key: str, content: bytes) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self.directory / f"{uuid.uuid4()}.partial"
        temporary_path.write_bytes(content)
        temporary_path.replace(self.get_path(key))

    def prune(self) -> None:
        """Delete expired files, and the oldest files beyond `max_byte_count`."""
        entries = []
        for path in self.directory.glob("*"):
            with suppress(FileNotFoundError):
                status = path.stat()
                entries.append((status.st_mtime, status.st_size, path))
        expiry_timestamp = time.time() - self.max_age.total_seconds()
        total_byte_count = 0
        for modified_timestamp, byte_count, path in sorted(entries, reverse=True):
            total_byte_count += byte_count
            if modified_timestamp < expiry_timestamp or total_byte_count > self.max_byte_count:
                path.unlink(missing_ok=True)
