"""Serves the grid samples from fake buckets. docs/gridded-layers-server.md lists their times."""

import json
from collections.abc import Callable
from datetime import UTC, datetime
from functools import cache, partial
from pathlib import Path

from couplet.layers.grids.upstreams.settings import GridSettings
from dev.fake_upstream import BucketObjects, FakeUpstream

# The GRIB2 samples are single messages, so each replayed file gets an index of only its own fields.
# (dataset, run, forecast hour): sample file, and the index description of each of its fields.
NOAA_FILES = {
    ("hrrr", datetime(2026, 8, 20, tzinfo=UTC), 1): {
        "hrrr.20260820.t00z.wrfsfcf01.refc.grib2": ["REFC:entire atmosphere:1 hour fcst"]
    },
    ("rap", datetime(2026, 11, 4, tzinfo=UTC), 0): {
        "rap.20261104.t00z.awp130pgrbf00.shear.grib2": [
            "VUCSH:0-6000 m above ground:anl",
            "VVCSH:0-6000 m above ground:anl",
        ]
    },
    ("gfs", datetime(2026, 10, 12, 12, tzinfo=UTC), 6): {
        "gfs.1p00.f006.tmp2m.grib2": ["TMP:2 m above ground:6 hour fcst"],
        "gfs.1p00.f006.wind10m.grib2": [
            "UGRD:10 m above ground:6 hour fcst",
            "VGRD:10 m above ground:6 hour fcst",
        ],
    },
}
ECMWF_RUN, ECMWF_HOUR, ECMWF_SAMPLE = datetime(2026, 10, 17, tzinfo=UTC), 24, "ifs.20261017.24h.msl.grib2"


def get_mrms_objects(directory: Path) -> BucketObjects:
    objects = {}
    for path in directory.glob("MRMS_*"):
        product, _, stamp = path.name.removeprefix("MRMS_").rpartition("_")
        objects[f"CONUS/{product}/{stamp[:8]}/{path.name.removesuffix('.gz')}.gz"] = path
    return objects


def get_goes_objects(directory: Path, satellite: int) -> BucketObjects:
    objects = {}
    for path in directory.glob(f"OR_ABI-*_G{satellite}_*.nc"):
        # No layer reads the mesoscale sectors, so that sample stands in for a CONUS scan.
        name = path.name.replace("CMIPM1", "CMIPC")
        _, product, _, stamp, *_ = name.split("_")
        objects[f"{product.rpartition('-')[0]}/{stamp[1:5]}/{stamp[5:8]}/{stamp[8:10]}/{name}"] = path
    return objects


def get_noaa_objects(
    directory: Path, key: str, run: datetime, samples: dict[str, list[str]]
) -> BucketObjects:
    content, lines = b"", list[str]()
    for name, descriptions in samples.items():
        sample = (directory / name).read_bytes()
        first_length = int.from_bytes(sample[8:16])
        is_multi_field = len(descriptions) > 1 and first_length == len(sample)
        for index, description in enumerate(descriptions):
            number = f"1.{index + 1}" if is_multi_field else len(lines) + 1
            offset = len(content) + (0 if is_multi_field else index * first_length)
            lines.append(f"{number}:{offset}:d={run:%Y%m%d%H}:{description}:\n")
        content += sample
    return {key: content, f"{key}.idx": "".join(lines).encode()}


def get_ecmwf_objects(path: Path, key: str) -> BucketObjects:
    entry = {"levtype": "sfc", "param": "msl", "_offset": 0, "_length": path.stat().st_size}
    return {key: path, key.replace(".grib2", ".index"): json.dumps(entry).encode()}


def add_grid_samples(upstream: FakeUpstream, samples_directory: Path) -> None:
    settings, directory = GridSettings(), samples_directory / "layers"

    def add_objects(url: str, get_objects: Callable[..., BucketObjects], *arguments: object) -> None:
        upstream.add_bucket(url, cache(partial(get_objects, *arguments)))

    add_objects(settings.mrms_url, get_mrms_objects, directory / "mrms")
    for satellite in range(16, 20):
        url = settings.goes_url.format(satellite=satellite)
        add_objects(url, get_goes_objects, directory / "satellite", satellite)
    for (dataset_id, run, hour), samples in NOAA_FILES.items():
        url, (template, *_) = settings.get_model_location(dataset_id)
        add_objects(
            url, get_noaa_objects, directory / "models", template.format(time=run, hour=hour), run, samples
        )
    ecmwf_key = settings.ecmwf_keys[0].format(time=ECMWF_RUN, hour=ECMWF_HOUR)
    add_objects(settings.ecmwf_url, get_ecmwf_objects, directory / "models" / ECMWF_SAMPLE, ecmwf_key)
    for url in (settings.rtma_url, settings.rrfs_url):
        upstream.add_bucket(url, dict)
