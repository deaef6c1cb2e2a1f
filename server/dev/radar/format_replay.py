"""Publishes the Level III and ODIM samples as their services do, each from its own time on."""

from collections.abc import Callable, Mapping
from contextlib import suppress
from datetime import UTC, datetime
from functools import cache
from pathlib import Path

from couplet.clock import Clock
from couplet.errors import DecodeError
from couplet.radar.level3.bucket import KEY_TIME_FORMAT
from couplet.radar.level3.file import WMO_HEADER, read_level3_header
from couplet.radar.level3.settings import get_level3_settings
from couplet.radar.national.dwd import DIRECTORIES
from couplet.radar.national.settings import get_national_settings
from dev.fake_upstream import FakeUpstream
from dev.radar.national_services import add_dmi_service, add_file_server

# The publication time and the file, by key or URL path.
TimedFiles = Mapping[str, tuple[datetime, Path]]

# Each sample's node name and the time in its real file name.
FMI_SAMPLES = {
    "fikor_pvol_20151010T0000Z.h5": ("fikor", datetime(2015, 10, 10, 0, 0, tzinfo=UTC)),
    "fivan_pvol_20151010T0000Z.h5": ("fivan", datetime(2015, 10, 10, 0, 0, tzinfo=UTC)),
    "ord_fikor_202609150000_scan05.h5": ("fikor", datetime(2026, 9, 15, 0, 0, tzinfo=UTC)),
}
DMI_SAMPLES = {
    "dkrom_pvol_20151010T0000Z.h5": ("dkrom", datetime(2015, 10, 10, 0, 10, tzinfo=UTC)),
    "dkste_pvol_20151010T0000Z.h5": ("dkste", datetime(2015, 10, 10, 0, 10, tzinfo=UTC)),
    "ord_dksin_202609140940_tilts.h5": ("dksin", datetime(2026, 9, 14, 9, 40, tzinfo=UTC)),
}
# From the C-band radar that CASSR replaced on the same site.
ECCC_SAMPLES = {
    "201605181200~~CONVOL_URP_WWW_RADAR_IRIS_20160518120016.h5": datetime(2016, 5, 18, 11, 54, tzinfo=UTC),
    "201605181200~~DOPVOL1_A_URP_WWW_RADAR_IRIS_20160518120128.h5": datetime(2016, 5, 18, 12, 0, tzinfo=UTC),
}


@cache
def list_level3_samples(directory: Path) -> TimedFiles:
    samples = {}
    for path in directory.iterdir():
        content = path.read_bytes()
        # Status and text messages have no key.
        with suppress(DecodeError):
            header = read_level3_header(content)
            wmo_header = WMO_HEADER.search(content)
            assert wmo_header is not None
            product_id = wmo_header[0].split()[-1][:3].decode()
            key = f"{header.site_suffix}_{product_id}_{header.volume_time:{KEY_TIME_FORMAT}}"
            samples[key] = (header.volume_time, path)
    return samples


def list_dwd_samples(directory: Path) -> TimedFiles:
    samples = {}
    for directory_template, quantity in DIRECTORIES.values():
        for path in directory.glob(f"ras07-*_{quantity}_*"):
            _, _, time_text, site_code, *_ = path.name.split("-")
            time = datetime.strptime(time_text, "%Y%m%d%H%M%S00").replace(tzinfo=UTC)
            samples[f"{directory_template.format(site_code)}/{path.name}"] = (time, path)
    return samples


def add_format_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    def publish(files: TimedFiles) -> Callable[[], dict[str, Path]]:
        return lambda: {name: path for name, (time, path) in files.items() if time <= clock()}

    level3_samples = list_level3_samples(samples_directory / "radar" / "level3")
    upstream.add_bucket(get_level3_settings().bucket_url, publish(level3_samples))

    directory, settings = samples_directory / "radar" / "odim", get_national_settings()
    fmi_samples = {
        f"{time:%Y/%m/%d}/{node}/{time:%Y%m%d%H%M}_{node}_PVOL.h5": (time, directory / name)
        for name, (node, time) in FMI_SAMPLES.items()
    }
    dmi_samples = {
        f"{node}_{time:%Y%m%d%H%M}.vol.h5": (time, directory / name)
        for name, (node, time) in DMI_SAMPLES.items()
    }
    eccc_path = "{0:%Y%m%d}/WXO-DD/radar/volume-scans/CASSR/{0:%Y%m%dT%H%M}Z_MSC_Radar-VolumeScans_CASSR.hdf5"
    eccc_samples = {eccc_path.format(time): (time, directory / name) for name, time in ECCC_SAMPLES.items()}
    upstream.add_bucket(settings.fmi_url, publish(fmi_samples))
    add_dmi_service(upstream, publish(dmi_samples))
    add_file_server(upstream, settings.dwd_url, publish(list_dwd_samples(directory)))
    add_file_server(upstream, settings.eccc_url, publish(eccc_samples))
