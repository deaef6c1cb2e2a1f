"""Publishes the Level II samples under their real keys, each once the clock has reached its key time."""

from datetime import datetime
from pathlib import Path

from couplet.clock import Clock
from couplet.radar.noaa.archive import parse_volume_time
from couplet.radar.noaa.chunk_listing import parse_chunk_time
from couplet.radar.settings import get_radar_settings
from dev.fake_upstream import FakeUpstream
from dev.radar.directories import add_polling_directory
from dev.radar.format_replay import add_format_samples

# The samples whose file name differs from the name in the bucket.
OBJECT_NAMES = {
    "KJKL_20240227_102059": "KJKL20240227_102059_V06",
    "KVWX_20050626_221551.gz": "KVWX20050626_221551.gz",
    "Level2_TSTL_20220213_2357.ar2v": "TSTL20220213_235759_V08",
    "TDAL20191021021543V08.raw.gz": "TDAL20191021_021543_V08",
}
CHUNK_DIRECTORIES = {"chunks_230": "KLOT/230", "chunks_185": "TORD/185"}


def get_archive_key(path: Path) -> str:
    name = OBJECT_NAMES.get(path.name, path.name)
    return f"{name[4:8]}/{name[8:10]}/{name[10:12]}/{name[:4]}/{name}"


def get_directory_path(archive_key: str) -> str:
    site_id, name = archive_key.split("/")[-2:]
    return f"{site_id}/{site_id}_{name[4:19]}.bz2"


def add_radar_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    directory = samples_directory / "radar" / "level2"
    volumes = {get_archive_key(path): path for path in directory.iterdir()}
    chunks = {
        f"{prefix}/{path.name}": path
        for name, prefix in CHUNK_DIRECTORIES.items()
        for path in (directory / name).iterdir()
    }

    def is_published(time: datetime | None) -> bool:
        return time is not None and time <= clock()

    settings = get_radar_settings()

    def get_published_volumes() -> dict[str, Path]:
        return {key: path for key, path in volumes.items() if is_published(parse_volume_time(key))}

    def get_directory_files() -> dict[str, Path]:
        return {get_directory_path(key): path for key, path in get_published_volumes().items()}

    upstream.add_bucket(settings.archive_url, get_published_volumes)
    add_polling_directory(upstream, settings.nws_url, get_directory_files)
    add_polling_directory(upstream, settings.iowa_url, get_directory_files)
    upstream.add_bucket(
        settings.chunks_url,
        lambda: {key: path for key, path in chunks.items() if is_published(parse_chunk_time(key))},
    )
    add_format_samples(upstream, samples_directory, clock)
