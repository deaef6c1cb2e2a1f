"""`decode-tracks` against the values that MetPy reads from real products."""

import json
import math
import re

import pytest
from typer.testing import CliRunner

from couplet.cli import cli
from couplet.tracks.cells import EARTH


@pytest.fixture
def decode_samples(samples_directory):
    def decode(pattern):
        paths = sorted(map(str, (samples_directory / "radar" / "level3").glob(pattern)))
        result = CliRunner().invoke(cli, ["decode-tracks", *paths], catch_exceptions=False)
        return {track["cellId"]: track for track in json.loads(result.stdout)}

    return decode


@pytest.fixture
def decode_product(samples_directory, decode_samples):
    def decode(code):
        entries = json.loads((samples_directory / "radar" / "level3" / "expected.json").read_text())
        samples = [
            (entry, decode_samples(name)) for name, entry in entries.items() if entry.get("code") == code
        ]
        assert samples
        return samples

    return decode


def measure_offsets(expected, locations):
    """Return kilometres east and north of the radar, rounded to the products' resolution."""
    offsets = []
    for location in locations:
        azimuth_deg, _, range_m = EARTH.inv(
            expected["lon"], expected["lat"], location["lon"], location["lat"]
        )
        azimuth = math.radians(azimuth_deg)
        offsets.append([round(range_m * part / 250) / 4 for part in (math.sin(azimuth), math.cos(azimuth))])
    return offsets


def test_tracking_positions_match(decode_product):
    for expected, tracks in decode_product(58):
        assert {key: measure_offsets(expected, track["positions"]) for key, track in tracks.items()} == {
            symbol["id"]: [*reversed(symbol.get("past", [])), symbol["xy"], *symbol.get("forecast", [])]
            for symbol in expected["symbols"]
        }


def test_tracking_motions_match(decode_product):
    for expected, tracks in decode_product(58):
        for row in expected["table_rows"]:
            cell_id, _, movement, *_ = row.replace("/ ", "/").split()
            motion = tracks[cell_id]["motion"]
            if movement == "NEW":
                assert motion is None
            else:
                from_deg, knots = map(int, movement.split("/"))
                assert motion["headingDeg"] == (from_deg + 180) % 360
                assert motion["speedMps"] == pytest.approx(knots * 0.5144, abs=0.06)


def test_hail_values_match(decode_product):
    for expected, tracks in decode_product(59):
        rows = [
            f"{cell_id} UNKNOWN UNKNOWN UNKNOWN"
            if track["hailProb"] is None
            else f"{cell_id} {track['severeHailProb']} {track['hailProb']} "
            f"{track['hailSizeBound'] or ''}{track['hailSizeMm'] / 25.4:.2f}"
            for cell_id, track in tracks.items()
        ]
        assert sorted(rows) == sorted(expected["table_rows"])


def test_hail_positions_match(decode_product):
    for expected, tracks in decode_product(59):
        offsets = measure_offsets(expected, [track["positions"][0] for track in tracks.values()])
        assert sorted(offsets) == sorted(symbol["xy"] for symbol in expected["symbols"])


def test_vortex_signatures_match(decode_product):
    for expected, tracks in decode_product(61):
        signatures = [
            (cell_id, offset)
            for cell_id, track in tracks.items()
            for offset in measure_offsets(expected, track["tvsPositions"])
        ]
        assert sorted(signatures) == sorted((symbol["id"], symbol["xy"]) for symbol in expected["symbols"])


def test_circulations_match(decode_product):
    for expected, tracks in decode_product(141):
        circulations = [
            (cell_id, circulation["rank"], *measure_offsets(expected, [circulation]), circulation["radiusM"])
            for cell_id, track in tracks.items()
            for circulation in track["circulations"]
        ]
        rows = [re.match(r"\d+ \d+/ ?\d+ (\d+)\w? (\w\d)", row).groups() for row in expected["table_rows"]]
        assert sorted(circulations) == sorted(
            (cell_id, int(rank), symbol["xy"], symbol["radius"] * 1000)
            for (rank, cell_id), symbol in zip(rows, expected["symbols"], strict=True)
        )


def test_the_current_products_give_the_attributes_of_the_retired_ones(decode_samples):
    def get_attributes(pattern):
        fields = ("hailProb", "severeHailProb", "hailSizeMm", "tvs")
        return {key: [track[name] for name in fields] for key, track in decode_samples(pattern).items()}

    assert get_attributes("KOUN_*_NCRTLX_*") == get_attributes("KOUN_*_N[HT][IV]TLX_*")


def test_tdwr_products_with_different_times_form_one_volume(decode_samples):
    tracks = decode_samples("Level3_MCI_N*")
    assert {track["time"] for track in tracks.values()} == {"2016-05-26T21:54:42Z"}
    assert sum(track["maxDbz"] is not None for track in tracks.values()) == 32
