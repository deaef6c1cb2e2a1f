import gzip
import json
import sys

import pytest

from couplet.cli import run_cli
from dev.level2_builder import CutSpec, VolumeSpec, build_chunks, build_volume, create_split_cut
from dev.level3_builder import ProductSpec, build_product
from dev.odim_builder import DatasetSpec, build_odim_file

VOLUME = VolumeSpec([*create_split_cut(0.5), CutSpec(1.5), *create_split_cut(0.5)])


@pytest.fixture
def run_decode_radar(monkeypatch):
    """Returns the argument of `sys.exit`; Python prints a string and exits with status 1."""

    def run(path, *options):
        monkeypatch.setattr(sys, "argv", ["couplet", "decode-radar", str(path), *options])
        with pytest.raises(SystemExit) as exit_info:
            run_cli()
        return exit_info.value.code

    return run


@pytest.fixture
def decode_file(run_decode_radar, tmp_path, capsys):
    def decode(content, *options, name="volume"):
        (tmp_path / name).write_bytes(content)
        assert run_decode_radar(tmp_path / name, *options) == 0
        return json.loads(capsys.readouterr().out)

    return decode


@pytest.fixture
def probe_cut(decode_file):
    def probe(cut, *probes, options=()):
        content = build_volume(VolumeSpec([cut]))
        return decode_file(content, *options, *(f"--probe={point}" for point in probes))["probes"]

    return probe


def test_first_sweep_is_printed_as_a_scan(decode_file):
    expected = {
        "siteId": "KTLX",
        "productCode": "REF",
        "tilt": 0.5,
        "scanTime": "2026-05-20T20:55:00Z",
        "radialCount": 12,
        "gateCount": 8,
        "gateStartM": 2000,
        "gateSizeM": 250,
        "radialWidthDeg": 1,
        "probes": [],
    }
    assert decode_file(build_volume(VOLUME)).items() >= expected.items()


@pytest.mark.parametrize(("tilt", "scan_time"), [("0.7", "20:55:20"), ("1.3", "20:55:40")])
def test_first_sweep_of_the_product_at_the_nearest_tilt_is_selected(decode_file, tilt, scan_time):
    output = decode_file(build_volume(VOLUME), "--product", "VEL", "--tilt", tilt)
    assert output["scanTime"] == f"2026-05-20T{scan_time}Z"


def test_directory_of_chunks_is_one_volume(run_decode_radar, tmp_path, capsys):
    for index, chunk in enumerate(build_chunks(VOLUME)[:7]):
        (tmp_path / f"20260520-205500-{index + 1:03}-{'I' if index else 'S'}").write_bytes(chunk)
    run_decode_radar(tmp_path, "--tilt", "1.5")
    assert json.loads(capsys.readouterr().out)["tilt"] == 1.5


@pytest.mark.parametrize("chunk_index", [1, 2])
def test_single_chunk_gives_its_partial_sweep(decode_file, chunk_index):
    output = decode_file(build_chunks(VOLUME)[chunk_index], "--probe=0.5,2100", "--probe=11.5,2100")
    assert set(output["probes"]) == {37, None}


def test_complete_sweep_of_a_truncated_volume_is_printed(decode_file):
    assert decode_file(build_volume(VOLUME)[:-20], "--tilt", "1.5")["tilt"] == 1.5


def test_site_comes_from_the_name_of_a_file_that_states_none(decode_file):
    content = gzip.compress(build_volume(VolumeSpec(site_id="    ", is_legacy=True)))
    assert decode_file(content, name="KTLX19910605_162126.gz")["siteId"] == "KTLX"


def test_gate_covers_its_near_edge_and_not_its_far_edge(probe_cut):
    cut = CutSpec(gate_count=2, codes={"REF": [86, 106]})
    probes = probe_cut(cut, "1,1999", "1,2000", "1,2249", "1,2250", "1,2500")
    assert probes == [None, 10, 10, 20, None]


def test_radials_meet_at_north(probe_cut):
    cut = CutSpec(azimuths_deg=[359.75, 0.25], radial_width_deg=0.5, codes={"REF": [[86], [106]]})
    assert probe_cut(cut, "359.99,2100", "0.01,2100") == [10, 20]


def test_no_radial_is_stretched_across_a_missing_sector(probe_cut):
    assert probe_cut(CutSpec(azimuths_deg=[0.5, 1.5, 90.5]), "2.5,2100", "45,2100") == [None, None]


def test_probe_is_null_for_no_data_and_range_folding(probe_cut):
    assert probe_cut(CutSpec(gate_count=2, codes={"REF": [0, 1]}), "1,2100", "1,2300") == [None, None]


@pytest.mark.parametrize(("options", "expected"), [([], 28), (["--raw-velocity"], -24)])
def test_velocity_is_dealiased_unless_raw_velocity_is_requested(probe_cut, options, expected):
    cut = CutSpec(moments=["VEL"], gate_count=3, codes={"VEL": [169, 177, 81]})
    assert probe_cut(cut, "1,2600", options=options) == [expected]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "the file is empty"),
        (b"GIF89a" * 20, "the file is not in a supported radar format (Level II, ODIM, Level III)"),
        (b"".join(build_chunks(VOLUME)[:2])[:-5], "the volume is truncated after 0 cuts"),
        (build_chunks(VOLUME)[0], "the file has no radar sweep"),
    ],
    ids=["empty", "foreign", "truncated", "metadata only"],
)
def test_unreadable_file_exits_with_its_cause(run_decode_radar, tmp_path, content, message):
    (tmp_path / "volume").write_bytes(content)
    assert run_decode_radar(tmp_path / "volume") == message


def test_level3_file_gets_its_full_site_id(decode_file):
    assert decode_file(build_product(ProductSpec()))["siteId"] == "KTLX"


def test_odim_sweep_is_selected_by_tilt(decode_file):
    scan = decode_file(build_odim_file(DatasetSpec(5.5), DatasetSpec(0.5)), "--tilt=0", "--probe=45,1750")
    assert (scan["siteId"], scan["tilt"], scan["probes"]) == ("fikor", 0.5, [50])


def test_data_saver_option_prints_the_reduced_frame(decode_file):
    assert decode_file(build_product(ProductSpec()), "--data-saver")["gateSizeM"] == 500
