import json
import math
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import numpy as np
import typer

from couplet.errors import DecodeError, NotFoundError, SizeLimitError
from couplet.radar.encoding import ScanData, decode_scan_data, encode_sweep
from couplet.radar.level2.container import MAX_INPUT_BYTE_COUNT, is_level2
from couplet.radar.level2.cuts import build_sweep
from couplet.radar.level2.reader import Level2Reader
from couplet.radar.level3.file import is_level3, open_level3
from couplet.radar.level3.reader import read_level3_sweep
from couplet.radar.odim.reader import is_odim, list_odim_cuts, read_odim_sweep
from couplet.radar.product_codes import ProductCode
from couplet.radar.schemas import Scan
from couplet.radar.sites import get_bundled_sites
from couplet.radar.sweep import FIRST_VALUE_CODE, Sweep

commands = typer.Typer()

CHUNK_NAME_PATTERN = "*-[0-9][0-9][0-9]-[SIE]"
# Tilts are rounded to 0.1 degrees, so no other tilt can be nearer than this.
EXACT_TILT_TOLERANCE_DEG = 0.05

# Each sweep comes with the site id that the file states.
SiteSweeps = Iterator[tuple[str | None, Sweep]]


@dataclass(frozen=True)
class Probe:
    azimuth_deg: float
    slant_range_m: float


def parse_probe(text: str) -> Probe:
    azimuth_deg, slant_range_m = map(float, text.split(","))
    if not (math.isfinite(azimuth_deg) and math.isfinite(slant_range_m)):
        raise ValueError(text)
    return Probe(azimuth_deg, slant_range_m)


def read_level2(content: bytes) -> SiteSweeps:
    """Incomplete cuts come last, so that a single chunk can be checked too."""
    reader = Level2Reader(content)
    for sweep in reader.read_sweeps():
        yield reader.site_id, sweep
    cut_in_progress = reader.finish()
    for cut in filter(None, [*reader.incomplete_cuts, cut_in_progress]):
        for product_code in cut.product_codes:
            yield reader.site_id, build_sweep(cut, product_code)


def read_level3(content: bytes) -> SiteSweeps:
    product = open_level3(content)
    suffix = product.header.site_suffix
    site_id = next((site.id for site in get_bundled_sites() if site.id[1:] == suffix), suffix)
    yield site_id, read_level3_sweep(product)


def read_odim(content: bytes) -> SiteSweeps:
    for cut in list_odim_cuts(content):
        for product_code in cut.product_codes:
            yield cut.site_id, read_odim_sweep(content, cut.dataset_name, product_code)


FORMATS: dict[str, tuple[Callable[[bytes], bool], Callable[[bytes], SiteSweeps]]] = {
    "Level II": (is_level2, read_level2),
    "ODIM": (is_odim, read_odim),
    "Level III": (is_level3, read_level3),
}


def read_content(path: Path) -> bytes:
    paths = sorted(path.glob(CHUNK_NAME_PATTERN)) if path.is_dir() else [path]
    if not paths:
        raise DecodeError(f"{path} holds no real-time chunks")
    if sum(file.stat().st_size for file in paths) > MAX_INPUT_BYTE_COUNT:
        raise SizeLimitError(f"{path} is larger than {MAX_INPUT_BYTE_COUNT} bytes")
    return b"".join(file.read_bytes() for file in paths)


def read_sweeps(content: bytes) -> SiteSweeps:
    if not content:
        raise DecodeError("the file is empty")
    for is_format, read_format in FORMATS.values():
        if is_format(content):
            return read_format(content)
    raise DecodeError(f"the file is not in a supported radar format ({', '.join(FORMATS)})")


def select_sweep(
    sweeps: SiteSweeps, product_code: ProductCode | None, tilt_deg: float | None
) -> tuple[str | None, Sweep]:
    """Return the first sweep of the product at the tilt nearest to `tilt_deg`."""
    candidates = []
    for site_id, sweep in sweeps:
        if product_code in (None, sweep.product_code):
            difference_deg = 0 if tilt_deg is None else abs(sweep.tilt_deg - tilt_deg)
            if difference_deg <= EXACT_TILT_TOLERANCE_DEG:
                return site_id, sweep
            candidates.append((difference_deg, site_id, sweep))
    if not candidates:
        raise NotFoundError(f"the file has no {product_code or 'radar'} sweep")
    return min(candidates, key=lambda candidate: candidate[0])[1:]


def read_probe(scan: Scan, data: ScanData, probe: Probe) -> float | None:
    differences_deg = np.abs((data.azimuths_deg - probe.azimuth_deg % 360 + 180) % 360 - 180)
    row = differences_deg.argmin()
    gate = math.floor((probe.slant_range_m - scan.gate_start_m) / scan.gate_size_m)
    # A radial covers its own width, and the slivers that azimuth jitter leaves beside it.
    if differences_deg[row] > 0.75 * scan.radial_width_deg or not 0 <= gate < scan.gate_count:
        return None
    code = data.codes[row, gate]
    return round(float(data.value_table[code]), 4) if code >= FIRST_VALUE_CODE else None


@commands.command("decode-radar")
def decode_radar(
    path: Annotated[Path, typer.Argument(help="A radar file, or a directory of real-time chunks.")],
    product: Annotated[ProductCode | None, typer.Option(case_sensitive=False)] = None,
    tilt: Annotated[float | None, typer.Option(metavar="DEG", help="Selects the nearest tilt.")] = None,
    raw_velocity: Annotated[bool, typer.Option("--raw-velocity", help="Skip dealiasing.")] = False,
    data_saver: Annotated[bool, typer.Option("--data-saver", help="Encode the reduced frame.")] = False,
    probe: Annotated[
        list[Probe] | None, typer.Option(parser=parse_probe, metavar="AZIMUTH_DEG,SLANT_RANGE_M")
    ] = None,
) -> None:
    """Print the Scan fields of the first matching sweep, its encoded size and the values at the probes."""
    site_id, sweep = select_sweep(read_sweeps(read_content(path)), product, tilt)
    encoded = encode_sweep(sweep, keep_raw_velocity=raw_velocity, data_saver=data_saver)
    # The earliest archive files state their site only in their name.
    site_id = site_id or path.name[:4]
    scan = encoded.build_scan(site_id=site_id, provider_id="file", provider_name="Local file", data_path="")
    data = decode_scan_data(encoded.data, scan.radial_count)
    probes = [read_probe(scan, data, point) for point in probe or []]
    output = {**scan.model_dump(mode="json"), "compressedByteCount": len(encoded.data), "probes": probes}
    typer.echo(json.dumps(output, indent=2))
