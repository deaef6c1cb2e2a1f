"""Compares `decode-radar` with the values that MetPy and h5py give for the real files."""

import json
import math

import pytest
from typer.testing import CliRunner

from couplet.radar.cli import commands

UNIT_FACTORS = {"kt": 1852 / 3600, "kft": 304.8, "in": 25.4, "in/h": 25.4, "0.01 in": 0.254}
PRODUCT_CODES = {"DBZH": "REF", "TH": "REF", "VRAD": "VEL", "VRADH": "VEL"}
# Half of a 254th of the range, and the rounding of the expected values.
RELATIVE_TOLERANCE, ROUNDING_TOLERANCE = 1 / 508, 0.001


def load_expectations(directory):
    entries = json.loads((directory / "expected.json").read_text())
    return {directory / name: entry for name, entry in entries.items() if name != "_about"}


def decode_radar(path, points, *options):
    probes = [f"--probe={azimuth_deg},{range_m}" for azimuth_deg, range_m in points]
    return json.loads(
        CliRunner().invoke(commands, [str(path), *options, *probes], catch_exceptions=False).stdout
    )


def check_field(path, field, *options):
    scan = decode_radar(path, [probe[2:4] for probe in field["probes"]], *options)
    factor = UNIT_FACTORS.get(field.get("unit"), 1)
    tolerance = factor * ((field["max"] - field["min"]) * RELATIVE_TOLERANCE + ROUNDING_TOLERANCE)
    expected_values = [probe[4] and probe[4] * factor for probe in field["probes"]]
    assert scan["probes"] == pytest.approx(expected_values, abs=tolerance), path.name
    geometry = (
        scan["radialCount"],
        scan["gateCount"],
        scan["gateSizeM"],
        scan["gateStartM"] + scan["gateSizeM"] / 2,
    )
    names = "radial_count", "gate_count", "gate_size_m", "first_gate_center_m"
    assert geometry == tuple(field[name] for name in names), path.name
    return scan


def test_level3_radial_products_match(samples_directory):
    expectations = load_expectations(samples_directory / "radar/level3")
    for path in (paths := [path for path, expected in expectations.items() if "probes" in expected]):
        expected = expectations[path]
        scan = check_field(path, expected)
        expected_tilt_deg = expected["el_angle"] if expected["elevation_number"] else 0
        assert (scan["siteId"][1:], scan["scanTime"], scan["tilt"]) == (
            expected["site"],
            expected["volume_time"],
            expected_tilt_deg,
        ), path.name
    assert paths


@pytest.mark.parametrize("name", ["KOUN_SDUS54_NCRTLX_201305202016", "Level3_MCI_NCR_20160526_2154.nids"])
def test_level3_raster_product_matches(samples_directory, name):
    path = samples_directory / "radar/level3" / name
    probes = load_expectations(path.parent)[path]["raster_probes"]
    offsets_km = [(column + 0.5 - 232, 232 - row - 0.5) for row, column, _ in probes]
    points = [(math.degrees(math.atan2(*offset)), math.hypot(*offset) * 1000) for offset in offsets_km]
    assert decode_radar(path, points)["probes"] == [value for *_, value in probes]


def test_odim_files_match(samples_directory):
    expectations = load_expectations(samples_directory / "radar/odim")
    fields = [(path, field) for path, expected in expectations.items() for field in expected["fields"]]
    for path, field in fields:
        _, start_time, tilt_deg, *_ = expectations[path]["sweeps"][field["dataset"] - 1]
        options = f"--product={PRODUCT_CODES[field['quantity']]}", f"--tilt={tilt_deg}", "--raw-velocity"
        assert check_field(path, field, *options)["scanTime"] == start_time, path.name
    assert fields
