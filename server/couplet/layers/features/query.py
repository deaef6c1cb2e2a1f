from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Query

from couplet.bbox import BoundingBox, parse_bbox
from couplet.errors import InvalidParameterError
from couplet.layers.errors import TimeOutOfRangeError
from couplet.layers.features.layers import FeatureLayer
from couplet.schemas import UtcTime

# 50 frames of 10 minutes, and the history that the first frame shows.
MAX_SPAN = timedelta(hours=10)
MAX_CLOCK_SKEW = timedelta(minutes=5)


def validate_span(
    start: datetime, time: datetime, now: datetime, earliest_time: datetime, max_span: timedelta
) -> tuple[datetime, datetime]:
    """Return (start, time), neither later than `now`."""
    if not earliest_time <= time <= now + MAX_CLOCK_SKEW:
        raise TimeOutOfRangeError(f"the layer has data from {earliest_time:%Y-%m-%dT%H:%MZ} until now")
    if not timedelta(0) <= time - start <= max_span:
        raise InvalidParameterError("start", f"must be from 0 to {max_span} (h:mm:ss) before time")
    return min(start, now), min(time, now)


@dataclass(frozen=True)
class FeatureQuery:
    bbox: BoundingBox
    start: datetime | None
    time: datetime | None

    def resolve_span(self, layer: FeatureLayer, now: datetime) -> tuple[datetime, datetime]:
        """Return the validated (start, end) of the window."""
        time = self.time or now
        start = self.start or time - layer.default_span
        return validate_span(start, time, now, layer.get_earliest_time(now), MAX_SPAN)


async def parse_query(
    bbox: Annotated[str, Query(description="west,south,east,north in degrees")],
    time: Annotated[UtcTime | None, Query(description="End of the window. The default is now.")] = None,
    start: Annotated[UtcTime | None, Query(description="Start of the window, for a loop.")] = None,
) -> FeatureQuery:
    return FeatureQuery(parse_bbox(bbox), start, time)


QueryDependency = Annotated[FeatureQuery, Depends(parse_query)]
