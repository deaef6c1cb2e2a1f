import os
import time
from datetime import timedelta

from couplet.cache.disk import DiskCache


def write_with_age(cache, key, age_s):
    cache.write(key, b"12345")
    os.utime(cache.get_path(key), (time.time() - age_s,) * 2)


def test_prune_deletes_the_oldest_files_beyond_the_size_limit(tmp_path):
    cache = DiskCache(tmp_path, max_byte_count=10, max_age=timedelta(hours=1))
    for age_s, key in enumerate("abc"):
        write_with_age(cache, key, age_s)
    cache.prune()
    assert [cache.read(key) for key in "abc"] == [b"12345", b"12345", None]


def test_prune_deletes_expired_files(tmp_path):
    cache = DiskCache(tmp_path, max_byte_count=100, max_age=timedelta(hours=1))
    write_with_age(cache, "a", 3601)
    cache.prune()
    assert cache.read("a") is None


def test_key_with_path_separators_stays_in_the_directory(tmp_path):
    assert DiskCache(tmp_path, 1, timedelta()).get_path("../../a").parent == tmp_path
