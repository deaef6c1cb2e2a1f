import json
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from couplet.cli import cli
from couplet.errors import NotFoundError

KNOTS_PER_MPS = 3600 / 1852
SAMPLE_NAMES = ["iem-OUN-1999-05-04T00.json", "iem-OUN-2011-04-14T18.json", "iem-KOAX-2026-11-17T12.json"]


def decode_sounding(path):
    return json.loads(CliRunner().invoke(cli, ["decode-sounding", str(path)], catch_exceptions=False).stdout)


@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_matches_the_reference_values(samples_directory, name):
    expected = json.loads((samples_directory / "layers/expected.json").read_text())[f"soundings/{name}"]
    body = decode_sounding(samples_directory / "layers/soundings" / name)
    indices = body["indices"]
    actual = {
        "level_count": body["reportedLevelCount"],
        "surface_hpa": body["levels"][0]["pressureHpa"],
        "lcl_hpa": indices["surfaceBasedLclHpa"],
        "precipitable_water_mm": indices["precipitableWaterMm"],
        "surface_based_cape": indices["surfaceBasedCape"],
        "surface_based_cin": indices["surfaceBasedCin"],
        "mixed_layer_cape": indices["mixedLayerCape"],
        "mixed_layer_cin": indices["mixedLayerCin"],
        "most_unstable_cape": indices["mostUnstableCape"],
        "most_unstable_cin": indices["mostUnstableCin"],
        "right_mover_u_kt": indices["rightMoverUMps"] * KNOTS_PER_MPS,
        "right_mover_v_kt": indices["rightMoverVMps"] * KNOTS_PER_MPS,
        "shear_0_6km_kt": indices["shear0To6KmMps"] * KNOTS_PER_MPS,
        "srh_0_1km": indices["srh0To1Km"],
        "srh_0_3km": indices["srh0To3Km"],
    }
    assert actual == pytest.approx(expected, abs=0.1)


def test_reports_the_sample_without_data(samples_directory):
    with pytest.raises(NotFoundError, match="no sounding"):
        decode_sounding(samples_directory / "layers/soundings/iem-no-data.json")


def test_prints_the_body_for_a_built_file(tmp_path, levels, encode_response):
    (tmp_path / "raob.json").write_bytes(encode_response(levels))
    assert len(decode_sounding(tmp_path / "raob.json")["levels"]) == len(levels)


def test_the_routes_and_the_command_load_without_metpy(pytestconfig):
    code = "import sys, couplet.soundings.cli, couplet.soundings.router; print('metpy' in sys.modules)"
    assert (
        subprocess.check_output([sys.executable, "-c", code], cwd=pytestconfig.rootpath).strip() == b"False"
    )
