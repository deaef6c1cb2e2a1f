"""Real files against the reference values of ecCodes, netCDF4 and pyproj."""

import json
import math

import pytest
from typer.testing import CliRunner

from couplet.cli import cli
from couplet.errors import DecodeError
from couplet.layers.grids.decoders.files import decode_first_grid, decode_grib_field
from couplet.layers.grids.encoding import UNIT_CONVERSIONS

# Each file with a product whose table and resampling suit it.
SAMPLE_PRODUCTS = {
    "analysis/rtma-pcp-2026092214.grb2": "precipitation-1h",
    "models/gfs.1p00.f006.tmp2m.grib2": "temperature",
    "models/gfs.1p00.f006.wind10m.grib2": "wind",
    "models/hrrr.20260820.t00z.wrfsfcf01.refc.grib2": "simulated-reflectivity",
    "models/hrrr.t06z.wrfsfcf01-CFRZR.grib2": "precipitation-total",
    "models/hrrr.t06z.wrfsfcf01-TMP.grib2": "temperature",
    "models/icon-eu_europe_regular-lat-lon_single-level_2020062300_000_T_2M.grib2.bz2": "temperature",
    "models/ifs.20261017.24h.msl.grib2": "pressure",
    "models/nam.t00z.awp21100.tm00.grib2": "pressure",
    "models/rap.20261104.t00z.awp130pgrbf00.shear.grib2": "shear-6km",
    "mrms/MRMS_MESH_Max_60min_00.50_20261012-120000.grib2.gz": "hail-swath-1h",
    "mrms/MRMS_MergedReflectivityQCComposite_00.50_20220704-110040.grib2": "composite-reflectivity",
    "mrms/MRMS_MergedReflectivityQCComposite_00.50_20260821-000039.grib2.gz": "composite-reflectivity",
    "mrms/MRMS_PrecipFlag_00.00_20260219-042400.grib2.gz": "precipitation-rate",
    "mrms/MRMS_RotationTrack60min_00.50_20261013-043200.grib2.gz": "rotation-track-1h",
    "satellite/OR_ABI-L1b-RadC-M6C13_G16_s20222671856173_e20222671858557_c20222671859019.nc": "infrared",
    "satellite/OR_ABI-L2-CMIPM1-M6C13_G19_s20251001800284_e20251001800353_c20251001800406.nc": "infrared",
}
VECTOR_SAMPLES = [name for name, product_id in SAMPLE_PRODUCTS.items() if product_id in ("wind", "shear-6km")]


@pytest.fixture
def directory(samples_directory):
    return samples_directory / "layers"


def read_probes(directory, name, field_index=0):
    reference = json.loads((directory / "expected.json").read_text())[name]
    return reference.get("fields", [reference])[field_index]["probes"]


@pytest.mark.parametrize("name", SAMPLE_PRODUCTS)
def test_decode_grid_matches_the_reference(directory, name):
    probes = read_probes(directory, name)
    options = [f"--probe={probe['lat']},{probe['lon']}" for probe in probes]
    output = CliRunner().invoke(cli, ["decode-grid", str(directory / name), *options]).stdout
    assert json.loads(output)["probes"] == pytest.approx([probe["value"] for probe in probes], rel=1e-6)


@pytest.mark.parametrize("name", VECTOR_SAMPLES)
def test_second_field_matches_the_reference(directory, name):
    grid, probes = decode_grib_field((directory / name).read_bytes(), 1), read_probes(directory, name, 1)
    values = [grid.get_nearest_value(probe["lon"], probe["lat"]) for probe in probes]
    assert values == pytest.approx([probe["value"] for probe in probes], rel=1e-6)


@pytest.mark.parametrize("name", [name for name in SAMPLE_PRODUCTS if name not in VECTOR_SAMPLES])
def test_tile_matches_the_reference_within_one_step(directory, store_frame, name):
    grid = decode_first_grid((directory / name).read_bytes())
    frame = store_frame([grid], SAMPLE_PRODUCTS[name])
    scale, offset = UNIT_CONVERSIONS.get(grid.unit, (1, 0))
    for probe in read_probes(directory, name):
        expected = probe["value"] * scale + offset
        step = frame.product.table.get_step(expected)
        assert frame.read_value(probe["lon"], probe["lat"]) == pytest.approx(expected, abs=step)


@pytest.mark.parametrize("name", VECTOR_SAMPLES)
def test_speed_tile_matches_the_reference_within_one_step(directory, store_frame, name):
    grids = [decode_grib_field((directory / name).read_bytes(), index) for index in (0, 1)]
    frame = store_frame(grids, SAMPLE_PRODUCTS[name])
    for probe in read_probes(directory, name):
        expected = math.hypot(probe["value"], grids[1].get_nearest_value(probe["lon"], probe["lat"]))
        step = frame.product.table.get_step(expected)
        assert frame.read_value(probe["lon"], probe["lat"]) == pytest.approx(expected, abs=step)


def test_grid_without_coordinates_is_rejected(directory):
    content = (
        directory / "models/icon_global_icosahedral_single-level_2021112018_000_TOT_PREC.grib2"
    ).read_bytes()
    with pytest.raises(DecodeError, match="unstructured_grid"):
        decode_first_grid(content)
