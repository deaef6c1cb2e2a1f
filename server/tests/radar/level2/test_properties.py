import itertools

import numpy as np
from hypothesis import given
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays

from couplet.radar.level2.reader import Level2Reader, read_level2_sweeps
from dev.level2_builder import CutSpec, VolumeSpec, build_volume, create_split_cut

VOLUME = build_volume(VolumeSpec(create_split_cut()))


def describe_sweep(sweep):
    return sweep.product_code, sweep.tilt_deg, sweep.codes.tobytes()


@given(arrays(np.uint8, st.tuples(st.just(12), st.sampled_from([2, 8, 30]))))
def test_any_reflectivity_codes_are_read_as_written(codes):
    cut = CutSpec(moments=("REF",), codes={"REF": codes}, gate_count=codes.shape[1])
    [sweep] = read_level2_sweeps(build_volume(VolumeSpec([cut])))
    assert np.array_equal(sweep.codes, codes)


@given(st.lists(st.integers(0, len(VOLUME)), max_size=8))
def test_the_sweeps_do_not_depend_on_where_the_input_is_split(offsets):
    reader, sweeps, bounds = Level2Reader(), [], [0, *sorted(offsets), len(VOLUME)]
    for start, end in itertools.pairwise(bounds):
        reader.feed(VOLUME[start:end])
        sweeps += reader.read_sweeps()
    assert list(map(describe_sweep, sweeps)) == list(map(describe_sweep, read_level2_sweeps(VOLUME)))
