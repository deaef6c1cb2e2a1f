import pytest

from couplet.errors import DecodeError
from couplet.layers.features.probsevere import decode_probsevere
from tests.layers.features.feature_files import create_storm, create_storm_file


def decode_storm(**fields):
    return decode_probsevere(create_storm_file(create_storm(**fields)))[0].properties


def test_reads_version_3_probabilities_from_properties():
    storm = decode_storm(ProbSevere="91", ProbHail=80, ProbWind="45", ProbTor=0)
    assert (storm.severe_percent, storm.hail_percent, storm.wind_percent, storm.tornado_percent) == (
        91,
        80,
        45,
        0,
    )


def test_reads_version_2_probabilities_from_models():
    assert decode_storm(models={"probtor": {"PROB": "12"}}).tornado_percent == 12


def test_negative_probability_is_missing():
    assert decode_storm(ProbHail="-1").hail_percent is None


def test_converts_predictors_to_api_units():
    storm = decode_storm(MESH="2.00", EBSHEAR="50", MLCIN="-29")
    assert (storm.mesh_mm, storm.effective_shear_mps, storm.ml_cin_j_kg) == (50.8, 25.722, -29)


@pytest.mark.parametrize("text", ["N/A", "-999", ""])
def test_unreadable_predictor_is_missing(text):
    assert decode_storm(MESH=text).mesh_mm is None


def test_skips_a_storm_with_a_malformed_outline():
    features = decode_probsevere(create_storm_file(create_storm(ring=[[0, 0]]), create_storm(ID="8")))
    assert [feature.properties.storm_id for feature in features] == ["8"]


def test_file_without_storms_is_valid():
    assert decode_probsevere(create_storm_file()) == []


@pytest.mark.parametrize(
    "content", [b"", b"[]", create_storm_file(stamp="soon"), create_storm_file({"id": 1})]
)
def test_rejects_a_malformed_file(content):
    with pytest.raises(DecodeError):
        decode_probsevere(content)


@pytest.mark.parametrize(
    ("stamp", "storm_count", "expected"),
    [("20211011_000053", 62, ("89906", 97, 97, 81, 1)), ("20261012_235841", 86, ("982686", 6, 1, 3, 0))],
)
def test_decodes_the_samples_of_both_versions(samples_directory, stamp, storm_count, expected):
    features = decode_probsevere(
        (samples_directory / f"layers/probsevere/MRMS_PROBSEVERE_{stamp}.json").read_bytes()
    )
    storm = max((feature.properties for feature in features), key=lambda storm: storm.severe_percent)
    assert len(features) == storm_count
    assert (
        storm.storm_id,
        storm.severe_percent,
        storm.hail_percent,
        storm.wind_percent,
        storm.tornado_percent,
    ) == expected
