import json
from datetime import datetime

import pytest

from couplet.errors import DecodeError
from couplet.lightning.glm import decode_flashes
from dev.features.glm_file import create_glm_file

ORIGIN = datetime.fromisoformat("2026-05-20T20:59:20Z").timestamp()


def test_time_offsets_are_unsigned_and_may_precede_the_file():
    flashes = decode_flashes(create_glm_file([(-1, -97, 35), (19, -98, 36)]))
    assert flashes["time"] - ORIGIN == pytest.approx([-1, 19], abs=0.001)


def test_file_without_flashes_is_valid():
    assert len(decode_flashes(create_glm_file([]))) == 0


@pytest.mark.parametrize(
    "content", [b"", b"<Error/>", create_glm_file([(0, 0, 0)])[:600], create_glm_file([], "soon")]
)
def test_rejects_a_malformed_file(content):
    with pytest.raises(DecodeError):
        decode_flashes(content)


def test_samples_match_the_reference_values(samples_directory):
    references = json.loads((samples_directory / "layers/expected.json").read_text())
    names = [name for name in references if name.startswith("lightning/")]
    assert len(names) == 3
    for name in names:
        flashes = decode_flashes((samples_directory / "layers" / name).read_bytes())
        assert len(flashes) == references[name]["flash_count"]
        for flash in references[name]["flashes"]:
            expected = datetime.fromisoformat(flash["time"]).timestamp(), flash["lon"], flash["lat"]
            assert flashes[flash["index"]].tolist()[:3] == pytest.approx(expected, rel=0, abs=0.002)
