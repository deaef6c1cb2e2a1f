import json
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from couplet.cli import cli
from couplet.errors import InvalidParameterError
from tests.layers.grids.builders import build_mrms_message


def test_probes_are_printed_in_order_with_null_for_marks(tmp_path):
    path = tmp_path / "grid.grib2"
    path.write_bytes(build_mrms_message([[-999, -99], [-3, 55]]))
    probes = [f"--probe={point}" for point in ("36,-98", "36,-97.9", "35.9,-98", "35.9,-97.9", "-10,0")]
    output = CliRunner().invoke(cli, ["decode-grid", str(path), *probes]).stdout
    assert json.loads(output)["probes"] == [None, None, -3, 55, None]


@pytest.mark.parametrize("probe", ["35", "north,west", "95,0", "nan,0"])
def test_invalid_probe_is_rejected(probe):
    result = CliRunner().invoke(cli, ["decode-grid", "unused", "--probe", probe])
    assert isinstance(result.exception, InvalidParameterError)


def test_message_that_eccodes_rejects_gives_status_1_and_one_line(tmp_path):
    message = bytearray(build_mrms_message([[1, 2], [3, 4]]))
    grid_template_offset = 16 + 21 + 12
    message[grid_template_offset] = 99
    path = tmp_path / "grid.grib2"
    path.write_bytes(message)
    result = subprocess.run([sys.executable, "-m", "couplet.cli", "decode-grid", path], capture_output=True)
    assert (result.returncode, len(result.stderr.splitlines()), result.stdout) == (1, 1, b"")
