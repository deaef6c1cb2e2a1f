from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from couplet.bbox import BoundingBox
from couplet.clock import Clock
from couplet.layers.features.segments import Records, Segment


@dataclass
class SimulatedSource:
    clock: Clock
    name: str
    coverage: BoundingBox
    list_published: Callable[[datetime, datetime], list[Segment]]
    create_records: Callable[[Segment], Records]
    credit: str = "Simulated"

    def list_segments(self, hour: datetime) -> list[Segment]:
        return self.list_published(hour, self.clock())

    def fetch_records(self, segment: Segment) -> Records:
        return self.create_records(segment)
