from pathlib import Path

from couplet.clock import Clock
from dev.fake_upstream import FakeUpstream


def add_text_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    pass
