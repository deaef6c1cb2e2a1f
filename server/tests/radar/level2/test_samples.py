"""Compares the reader with expected.json, which an independent decoder produced."""

import json
from dataclasses import dataclass
from datetime import datetime

import numpy as np
import pytest
from pyproj import Geod

from couplet.radar.encoding import encode_sweep
from couplet.radar.level2.cuts import Cut, build_sweep, compute_median_elevation
from couplet.radar.level2.reader import Level2Reader
from couplet.radar.sites import get_bundled_sites

SAMPLE_NAMES = [
    "KDMX20220305_232324_V06",
    "KDMX20260101_154351_V06",
    "KJKL_20240227_102059",
    "KLIX20050828_180149.gz",
    "KLTX20050329_100015.gz",
    "KTLX19910605_162126.gz",
    "KTLX19990503_235621.gz",
    "KTLX20100501_000444_V03.gz",
    "KTLX20130520_201643_V06.gz",
    "KVWX_20050626_221551.gz",
    "Level2_KLBB_single_chunk",
    "Level2_TSTL_20220213_2357.ar2v",
    "TDAL20191021021543V08.raw.gz",
    "chunks_185",
    "chunks_230",
]
PRODUCT_BY_MOMENT = {"REF": "REF", "VEL": "VEL", "SW": "SW", "ZDR": "ZDR", "RHO": "CC", "PHI": "PHI"}


@dataclass
class Sample:
    reader: Level2Reader
    cuts: list[Cut]
    expected: dict

    def read_fields(self):
        for field in self.expected["fields"]:
            yield build_sweep(self.cuts[field["sweep_index"]], PRODUCT_BY_MOMENT[field["moment"]]), field


@pytest.fixture(scope="module", params=SAMPLE_NAMES)
def sample(request, samples_directory):
    path = samples_directory / "radar/level2" / request.param
    reader = Level2Reader()
    for file in sorted(path.iterdir()) if path.is_dir() else [path]:
        reader.feed(file.read_bytes())
    cuts = list(filter(None, [*iter(reader.read_cut, None), reader.finish()]))
    return Sample(reader, cuts, json.loads(path.with_name("expected.json").read_text())[path.name])


def test_volume_header_matches(sample):
    time = sample.expected["volume_time"]
    assert sample.reader.volume_time == (time and datetime.fromisoformat(time))
    assert sample.reader.site_id == ((sample.expected["site"] or "").strip("\0 ") or None)


def test_position_matches(sample):
    position, expected = sample.reader.position, sample.expected
    if "lat" not in expected:
        assert position is None
        return
    divisor = 1000 if abs(expected["lat"]) > 90 else 1
    assert position.lat == pytest.approx(expected["lat"] / divisor, abs=1e-4)
    assert position.lon == pytest.approx(expected["lon"] / divisor, abs=1e-4)
    feedhorn_height_m = 0 if expected["site"].startswith("T") else expected["feedhorn_height_m"]
    assert position.antenna_height_m == expected["site_height_m"] + feedhorn_height_m


def test_cuts_match(sample):
    for cut, expected in zip(sample.cuts, sample.expected["sweeps"], strict=True):
        number, start_time, elevation_deg, radial_count, moments = expected
        assert (cut.number, len(cut.radials)) == (number, radial_count)
        assert cut.start_time == datetime.fromisoformat(start_time)
        assert compute_median_elevation(cut.radials) == pytest.approx(elevation_deg, abs=0.006)
        assert set(cut.product_codes) == {
            PRODUCT_BY_MOMENT[name] for name in moments.split() if name != "CFP"
        }


def test_field_geometry_matches(sample):
    for sweep, field in sample.read_fields():
        assert sweep.codes.shape == (field["radial_count"], field["gate_count"])
        assert sweep.gate_size_m == field["gate_size_m"]
        assert sweep.gate_start_m + sweep.gate_size_m / 2 == field["first_gate_center_m"]


def test_field_statistics_match(sample):
    for sweep, field in sample.read_fields():
        values = sweep.decode_values()
        assert np.isfinite(values).sum() == field["valid_count"]
        assert [np.nanmin(values), np.nanmax(values)] == pytest.approx([field["min"], field["max"]], abs=1e-3)


def test_probes_match(sample):
    for sweep, field in sample.read_fields():
        values = sweep.decode_values()
        for row, gate, azimuth_deg, range_m, value in field["probes"]:
            assert sweep.azimuths_deg[row] == pytest.approx(azimuth_deg, abs=1e-3)
            assert sweep.gate_start_m + (gate + 0.5) * sweep.gate_size_m == range_m
            assert values[row, gate] == pytest.approx(
                np.nan if value is None else value, abs=1e-3, nan_ok=True
            )


def test_encoding_error_is_within_half_a_level(sample):
    for sweep, field in sample.read_fields():
        tolerance = 0 if sweep.codes.dtype == np.uint8 else (field["max"] - field["min"]) / 508
        encoded = encode_sweep(sweep, keep_raw_velocity=True).sweep
        assert np.nanmax(np.abs(encoded.decode_values() - sweep.decode_values())) <= tolerance


@pytest.mark.parametrize("name", ["TDAL20191021021543V08.raw.gz", "Level2_TSTL_20220213_2357.ar2v"])
def test_tdwr_position_is_within_1_km_of_the_listed_site(samples_directory, name):
    reader = Level2Reader((samples_directory / "radar/level2" / name).read_bytes())
    reader.read_cut()
    [site] = [site for site in get_bundled_sites() if site.id == reader.site_id]
    assert Geod(ellps="WGS84").inv(site.lon, site.lat, reader.position.lon, reader.position.lat)[2] < 1000
