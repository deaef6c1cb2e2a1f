import contextlib
import gzip
import random

import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.encoding import encode_sweep
from couplet.radar.level2 import container
from couplet.radar.level2.reader import MAX_CUT_RADIAL_COUNT, Level2Reader, read_level2_sweeps
from dev.level2_builder import (
    CutSpec,
    VolumeSpec,
    build_chunks,
    build_cut_messages,
    build_record,
    build_uncompressed_volume,
    build_volume,
    build_volume_header,
    create_split_cut,
)

VOLUME = VolumeSpec([CutSpec(0.5, ["REF"]), CutSpec(1.5, ["REF"])])
HEADER = build_volume_header(VOLUME)


def read_tilts_until_error(content):
    tilts_deg = []
    with pytest.raises(DecodeError):
        for sweep in read_level2_sweeps(content):
            tilts_deg.append(sweep.tilt_deg)
    return tilts_deg


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"AR2V0006.", id="part of a header"),
        pytest.param(b"<html><body>503 Service Unavailable</body></html>", id="html"),
        pytest.param(gzip.compress(b"not a radar file" * 10), id="foreign gzip"),
        pytest.param(b"\x1f\x8b" + bytes(100), id="corrupt gzip"),
    ],
)
def test_foreign_file_is_a_decode_error(content):
    assert read_tilts_until_error(content) == []


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_volume(VOLUME)[:-20], id="records"),
        pytest.param(build_uncompressed_volume(VOLUME)[:-20], id="uncompressed"),
        pytest.param(gzip.compress(build_uncompressed_volume(VOLUME), 0)[:-200], id="gzip"),
    ],
)
def test_truncated_volume_gives_its_complete_sweeps_before_the_error(content):
    assert read_tilts_until_error(content) == [0.5]


@pytest.mark.parametrize("offset", [4, 30], ids=["prefix", "stream"])
def test_corrupt_record_does_not_discard_earlier_sweeps(offset):
    chunks = list(map(bytearray, build_chunks(VOLUME)))
    chunks[3][offset] ^= 0xFF
    assert read_tilts_until_error(b"".join(chunks)) == [0.5]


def test_reader_does_not_continue_past_an_error():
    start_chunk, *chunks = build_chunks(VOLUME)
    reader = Level2Reader(start_chunk + b"\0\0\0\4BZh9" + b"".join(chunks))
    for _ in range(2):
        with pytest.raises(DecodeError):
            next(reader.read_sweeps())


def test_oversized_input_is_refused(monkeypatch):
    monkeypatch.setattr(container, "MAX_INPUT_BYTE_COUNT", 100)
    with pytest.raises(SizeLimitError):
        Level2Reader(build_volume(VOLUME))


@pytest.mark.parametrize(
    ("limit", "content"),
    [
        pytest.param("MAX_RECORD_BYTE_COUNT", HEADER + build_record(bytes(20_000)), id="one record"),
        pytest.param("MAX_DECOMPRESSED_BYTE_COUNT", HEADER + build_record(bytes(2432)) * 9, id="all records"),
        pytest.param("MAX_DECOMPRESSED_BYTE_COUNT", gzip.compress(HEADER + bytes(20_000)), id="gzip"),
    ],
)
def test_decompression_is_size_capped(monkeypatch, limit, content):
    monkeypatch.setattr(container, limit, 10_000)
    with pytest.raises(SizeLimitError):
        list(read_level2_sweeps(content))


def test_cut_that_never_ends_is_refused():
    intermediate_radial = build_cut_messages(VOLUME, 0)[1]
    with pytest.raises(SizeLimitError):
        list(read_level2_sweeps(HEADER + intermediate_radial * (MAX_CUT_RADIAL_COUNT + 1)))


def mutate_bytes(content, generator):
    mutated = bytearray(content)
    for _ in range(generator.choice([1, 3, 20])):
        mutated[generator.randrange(len(mutated))] = generator.choice(
            [0, 0x7F, 0xFF, generator.randrange(256)]
        )
    return mutated[: generator.randrange(len(mutated))] if generator.random() < 0.2 else mutated


@pytest.mark.filterwarnings("error")
@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_volume(VolumeSpec(create_split_cut())), id="records"),
        pytest.param(build_uncompressed_volume(VolumeSpec(create_split_cut())), id="message 31"),
        pytest.param(build_uncompressed_volume(VolumeSpec(is_legacy=True)), id="message 1"),
        pytest.param(gzip.compress(build_uncompressed_volume(VolumeSpec()), mtime=0), id="gzip"),
    ],
)
def test_mutated_bytes_raise_only_decode_errors(content):
    generator = random.Random(1)
    for _ in range(150):
        with contextlib.suppress(DecodeError):
            for sweep in read_level2_sweeps(mutate_bytes(content, generator)):
                assert len(encode_sweep(sweep).sweep.codes) == len(sweep.azimuths_deg)
