import bz2
import gzip

import pytest

from couplet.radar.level2 import container
from couplet.radar.level2.reader import Level2Reader, read_level2_sweeps
from dev.level2_builder import CutSpec, VolumeSpec, build_chunks, build_uncompressed_volume, build_volume

TILTS_DEG = [0.5, 1.5, 2.4]
VOLUME = VolumeSpec([CutSpec(tilt_deg, ["REF"]) for tilt_deg in TILTS_DEG])
LAYOUTS = {
    "records": build_volume(VOLUME),
    "uncompressed": build_uncompressed_volume(VOLUME),
    "gzip": gzip.compress(build_uncompressed_volume(VOLUME)),
    "bzip2": bz2.compress(build_uncompressed_volume(VOLUME)),
    "gzip around records": gzip.compress(build_volume(VOLUME)),
}


@pytest.fixture
def decompressed_records(monkeypatch):
    records = []
    decompress_record = container.decompress_record

    def record_call(record):
        records.append(record)
        return decompress_record(record)

    monkeypatch.setattr(container, "decompress_record", record_call)
    return records


def read_tilts(reader, data=b""):
    reader.feed(data)
    return [sweep.tilt_deg for sweep in reader.read_sweeps()]


@pytest.mark.parametrize("layout", LAYOUTS)
def test_whole_file_gives_every_sweep(layout):
    assert [sweep.tilt_deg for sweep in read_level2_sweeps(LAYOUTS[layout])] == TILTS_DEG


@pytest.mark.parametrize("layout", LAYOUTS)
def test_file_fed_byte_by_byte_gives_every_sweep_once(layout):
    reader = Level2Reader()
    assert [tilt for byte in LAYOUTS[layout] for tilt in read_tilts(reader, bytes([byte]))] == TILTS_DEG


def test_sweep_is_complete_with_the_chunk_that_holds_its_last_radial():
    reader = Level2Reader()
    tilts_by_chunk = [read_tilts(reader, chunk) for chunk in build_chunks(VOLUME)]
    assert tilts_by_chunk == [[], [], [0.5], [], [1.5], [], [2.4]]


@pytest.mark.parametrize("chunks_per_cut", [1, 4])
def test_volume_ends_with_its_last_chunk(chunks_per_cut):
    *chunks, end_chunk = build_chunks(VOLUME, chunks_per_cut)
    reader = Level2Reader()
    read_tilts(reader, b"".join(chunks))
    assert not reader.has_ended
    read_tilts(reader, end_chunk)
    assert reader.has_ended


def test_start_chunk_gives_the_tilts_of_the_volume():
    reader = Level2Reader()
    read_tilts(reader, build_chunks(VOLUME)[0])
    assert reader.tilts_deg == TILTS_DEG


def test_each_chunk_is_decompressed_once(decompressed_records):
    reader, chunks = Level2Reader(), build_chunks(VOLUME)
    for chunk in chunks:
        read_tilts(reader, chunk)
    assert len(decompressed_records) == len(chunks)


def test_decompression_stops_after_the_requested_sweep(decompressed_records):
    next(read_level2_sweeps(b"".join(build_chunks(VOLUME, chunks_per_cut=3))))
    assert len(decompressed_records) == 1 + 3


def test_reading_resumes_within_a_cut():
    reader = Level2Reader(build_volume(VolumeSpec()))
    next(reader.read_sweeps())
    assert [sweep.product_code for sweep in reader.read_sweeps()] == ["VEL", "SW"]


def test_intermediate_chunk_decodes_without_a_volume_header():
    reader = Level2Reader()
    assert read_tilts(reader, build_chunks(VOLUME, chunks_per_cut=1)[2]) == [1.5]
    assert reader.site_id == "KTLX"


@pytest.mark.parametrize("missing_index", [1, 2])
def test_cut_without_its_first_or_last_chunk_gives_no_sweep(missing_index):
    chunks = build_chunks(VOLUME)
    del chunks[missing_index]
    assert read_tilts(Level2Reader(), b"".join(chunks)) == [1.5, 2.4]
