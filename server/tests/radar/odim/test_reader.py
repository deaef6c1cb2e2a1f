import numpy as np
import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.encoding import encode_sweep
from couplet.radar.odim.reader import list_odim_cuts, read_odim_sweep
from dev.odim_builder import DatasetSpec, build_odim_file


def read_sweep(product_code="REF", conventions="ODIM_H5/V2_2", **fields):
    content = build_odim_file(DatasetSpec(**fields), conventions=conventions)
    return read_odim_sweep(content, "dataset1", product_code)


def test_datasets_are_listed_in_numeric_order():
    content = build_odim_file(*(DatasetSpec(tilt_deg) for tilt_deg in range(12)))
    assert [cut.tilt_deg for cut in list_odim_cuts(content)] == list(range(12))


def test_only_known_quantities_are_listed():
    content = build_odim_file(DatasetSpec(quantities=("LDR", "VRAD", "TH", "DBZH", "URHOHV")))
    assert list_odim_cuts(content)[0].product_codes == ("REF", "VEL", "CC")


def test_nodata_and_undetect_are_masked():
    np.testing.assert_array_equal(read_sweep().decode_values()[0], [np.nan, np.nan, 0, 50])


def test_raw_value_one_is_not_range_folding():
    assert read_sweep(raw=np.ones((4, 1), np.uint8)).decode_values()[0, 0] == -31.5


def test_floating_point_data_is_decoded():
    raw = np.array([[-9999.9, np.nan, 12.34, -5]], np.float32)
    sweep = read_sweep(raw=raw, what={"gain": 1, "offset": 0, "nodata": -9999.9})
    np.testing.assert_allclose(sweep.decode_values()[0], [np.nan, np.nan, 12.34, -5], atol=0.001)


def test_rstart_is_in_kilometers_before_version_2_4():
    assert read_sweep(where={"rstart": 0.5}).gate_start_m == 500


def test_rstart_is_in_meters_from_version_2_4():
    assert read_sweep(where={"rstart": 500}, conventions="ODIM_H5/V2_4").gate_start_m == 500


def test_a1gate_does_not_rotate_the_sweep():
    assert read_sweep(where={"a1gate": 2}).azimuths_deg.tolist() == [45, 135, 225, 315]


def test_radial_across_north_is_centered_near_north():
    how = {"startazA": [359.5, 90, 180, 270], "stopazA": [0.7, 91, 181, 271]}
    assert read_sweep(how=how).azimuths_deg[0] == pytest.approx(0.1)


@pytest.mark.parametrize("how", [{"NI": 8}, {}], ids=["stated", "absent"])
def test_velocity_is_dealiased_with_a_nyquist_velocity(how):
    expected_mps = np.outer(20 * np.sin(np.radians(np.arange(360) + 0.5)), np.ones(50))
    raw = (np.rint((expected_mps + 8) % 16 * 10) + 1).astype(np.uint8)
    sweep = read_sweep("VEL", quantities=("VRADH",), raw=raw, what={"gain": 0.1, "offset": -8.1}, how=how)
    np.testing.assert_allclose(encode_sweep(sweep).sweep.decode_values(), expected_mps, atol=0.2)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<html>Service Unavailable</html>",
        build_odim_file(DatasetSpec())[:3000],
        build_odim_file(),
        build_odim_file(DatasetSpec(what={"starttime": "noon"})),
        build_odim_file(DatasetSpec(tilt_deg=float("nan"))),
    ],
    ids=["empty", "html", "truncated", "no dataset", "time", "tilt"],
)
def test_invalid_file_raises_a_decode_error(content):
    with pytest.raises(DecodeError):
        list_odim_cuts(content)


@pytest.mark.parametrize(
    "fields",
    [
        {"where": {"rscale": 0}},
        {"how": {"startazA": [0], "stopazA": [1]}},
        {"raw": np.ones(4, np.uint8)},
        {"what": {"gain": "high"}},
        {"product_code": "VEL"},
    ],
    ids=["rscale", "azimuth count", "shape", "gain", "missing product"],
)
def test_invalid_dataset_raises_a_decode_error(fields):
    with pytest.raises(DecodeError):
        read_sweep(**fields)


def test_oversized_array_is_refused():
    with pytest.raises(SizeLimitError):
        read_sweep(raw=np.zeros((2, 5000), np.uint8))
