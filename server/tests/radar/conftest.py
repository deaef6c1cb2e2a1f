from datetime import datetime, timedelta

import httpx
import pytest

from couplet.radar.settings import get_radar_settings
from couplet.radar.tasks import POLL_SITES_TASK
from dev.level2_builder import CutSpec, VolumeSpec, build_chunks, build_volume, create_split_cut
from dev.radar.buckets import NoaaBuckets, create_archive_key, create_chunk_objects
from dev.radar.directories import add_polling_directory

# Cuts start 20 s apart. The second split cut is a SAILS repeat.
CUTS = (
    *create_split_cut(0.5),
    CutSpec(1.5, ("REF", "VEL", "SW", "ZDR", "PHI", "RHO")),
    *create_split_cut(0.5),
    CutSpec(2.4, ("REF", "VEL", "SW", "ZDR", "PHI", "RHO")),
)


class Radar(NoaaBuckets):
    """KTLX with small volumes. Times are seconds relative to the clock at the start of the test."""

    def __init__(self, upstream, clock, context, client):
        super().__init__(upstream)
        self.upstream, self.clock, self.context, self.client = upstream, clock, context, client
        self.origin = clock()
        self.directories = {}

    def get_time(self, offset_s):
        return self.origin + timedelta(seconds=offset_s)

    def add_volume(self, offset_s, content=None, **spec):
        time = self.get_time(offset_s)
        key = create_archive_key("KTLX", time)
        volume = VolumeSpec(**{"cuts": CUTS, "start_time": time, **spec})
        self.archive[key] = build_volume(volume) if content is None else content
        return key

    def add_chunks(self, number, offset_s, chunk_count=None, chunks_per_cut=2, cuts=CUTS):
        """Publish the first `chunk_count` chunks and return their keys."""
        time = self.get_time(offset_s)
        chunks = build_chunks(VolumeSpec(cuts, start_time=time), chunks_per_cut)
        objects = list(create_chunk_objects("KTLX", number, time, chunks).items())[:chunk_count]
        self.chunks.update(objects)
        return [key for key, _ in objects]

    def add_directory_file(self, provider_id, offset_s, chunk_count=None, chunks_per_cut=2):
        """Publish a volume, or its first `chunk_count` records, and return its path."""
        files = self.directories.setdefault(provider_id, {})
        add_polling_directory(self.upstream, getattr(get_radar_settings(), f"{provider_id}_url"), files.copy)
        time = self.get_time(offset_s)
        path = f"KTLX/KTLX_{time:%Y%m%d_%H%M%S}.bz2"
        files[path] = b"".join(build_chunks(VolumeSpec(CUTS, start_time=time), chunks_per_cut)[:chunk_count])
        return path

    def list_requested_urls(self, prefix):
        return [str(request.url) for request in self.upstream.requests if str(request.url).startswith(prefix)]

    def fail_bucket(self, name):
        url = getattr(get_radar_settings(), f"{name}_url")
        self.upstream.add_handler(f"{url}/", lambda _: httpx.Response(503))

    def run_worker(self, elapsed_s=2):
        self.clock.advance(seconds=elapsed_s)
        self.context.task_queue.signature(POLL_SITES_TASK).delay()

    def request(self, path="/scan", since_s=None, headers=None, **params):
        since = {} if since_s is None else {"since": self.get_time(since_s).isoformat()}
        return self.client.get(
            path, params={"site": "KTLX", "product": "REF", **since, **params}, headers=headers
        )

    def get_offset(self, scan):
        return (datetime.fromisoformat(scan["scanTime"]) - self.origin).total_seconds()

    def get_newest_offset(self, **params):
        return self.get_offset(self.request(**params).json())

    def get_loop_offsets(self, **params):
        self.request("/scans", **params)
        response = self.request("/scans", **params)
        assert "Retry-After" not in response.headers
        return [self.get_offset(scan) for scan in response.json()]

    def list_downloaded_keys(self):
        urls = [request.url for request in self.upstream.requests if "nexrad-level2" in request.url.host]
        return [url.path[1:] for url in urls if url.path != "/"]


@pytest.fixture
def radar(upstream, clock, context, client):
    return Radar(upstream, clock, context, client)
