from datetime import datetime, timedelta

import numpy as np

from couplet.bbox import BoundingBox
from couplet.layers.features.segments import Records, Segment, list_query_segments
from couplet.lightning.strikes import create_strikes, select_strikes
from dev.features.storm_geometry import get_flash_rate_per_min, project_core_offsets
from dev.storms import Storm, get_storms

SEGMENT_DURATION = timedelta(minutes=10)
ANVIL_FRACTION = 0.12
POSITIVE_FRACTION = 0.1


def list_strike_segments(hour: datetime, now: datetime) -> list[Segment]:
    return list_query_segments(hour, now, SEGMENT_DURATION, latency=timedelta(0))


def create_segment_strikes(storm: Storm, start: datetime, has_peak_current: bool) -> Records:
    generator = np.random.default_rng([storm.seed, int(start.timestamp())])
    duration_s = SEGMENT_DURATION.total_seconds()
    count = generator.poisson(get_flash_rate_per_min(storm, start + SEGMENT_DURATION / 2) * duration_s / 60)
    offsets_s = generator.uniform(0, duration_s, count)
    anvil_m = generator.exponential(16_000, count) * (generator.random(count) < ANVIL_FRACTION)
    ahead_m = generator.normal(0, 5_500, count) + anvil_m + offsets_s * storm.speed_mps / storm.size_factor
    left_m = generator.normal(0, 3_800, count) + 0.4 * anvil_m
    peak_ka = generator.lognormal(2.8, 0.6, count) * np.sign(POSITIVE_FRACTION - generator.random(count))
    lon, lat = project_core_offsets(storm, start, ahead_m, left_m)
    return create_strikes(start.timestamp() + offsets_s, lon, lat, peak_ka if has_peak_current else np.nan)


def create_storm_strikes(coverage: BoundingBox, has_peak_current: bool, segment: Segment) -> Records:
    storms = get_storms(segment.start)
    strikes = np.concatenate(
        [create_segment_strikes(storm, segment.start, has_peak_current) for storm in storms]
    )
    return select_strikes(strikes[strikes["time"] < segment.end.timestamp()], coverage)
