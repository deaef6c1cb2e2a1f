from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

from couplet.cache.disk import DiskCache
from couplet.upstream.s3 import S3Bucket

PARALLEL_REQUEST_COUNT = 12


@dataclass(frozen=True)
class CachedBucket:
    """Downloads each immutable object once."""

    bucket: S3Bucket
    cache: DiskCache
    max_byte_count: int

    def read_cached(self, key: str) -> bytes | None:
        return self.cache.read(f"{self.bucket.base_url}/{key}")

    def load_object(self, key: str) -> bytes:
        content = self.read_cached(key)
        if content is None:
            content = self.bucket.fetch_object(key, self.max_byte_count)
            self.cache.write(f"{self.bucket.base_url}/{key}", content)
        return content

    def load_objects(self, keys: Sequence[str]) -> list[bytes]:
        executor = ThreadPoolExecutor(PARALLEL_REQUEST_COUNT)
        try:
            return list(executor.map(self.load_object, keys))
        finally:
            executor.shutdown(cancel_futures=True)
