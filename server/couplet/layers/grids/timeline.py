"""Chooses the frames of a request: a time span of an observed layer, or a run of a model."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast

from couplet.context import Context
from couplet.errors import InvalidParameterError, NotFoundError
from couplet.layers.errors import TimeOutOfRangeError
from couplet.layers.grids.datasets import Dataset, RunSchedule, get_archive_start
from couplet.layers.grids.frames import MAX_FORECAST_HOUR, Frame
from couplet.layers.grids.listings import list_hours
from couplet.layers.grids.products import PRODUCTS
from couplet.layers.grids.schemas import Forecast, GridKind, GridProductId, ModelId, ModelRun

HOUR = timedelta(hours=1)
CLOCK_TOLERANCE = timedelta(minutes=10)
MAX_LOOP_SPAN = timedelta(hours=12)
# Enough to include the newest extended run of the hourly models.
LISTED_RUN_COUNT = 9


@dataclass(frozen=True)
class Timeline:
    frames: list[Frame]
    selected_frame: Frame
    forecast: Forecast | None = None


def check_time_range(
    time: datetime, kind: GridKind, now: datetime, lead_time: timedelta = timedelta()
) -> None:
    start, end = get_archive_start(kind, now), now + lead_time
    if not start <= time <= end + CLOCK_TOLERANCE:
        raise TimeOutOfRangeError(f"{kind} covers {start:%FT%RZ} to {end:%FT%RZ}")


def check_frame_time(frame: Frame, now: datetime) -> None:
    """Accept every frame that a valid layer request can list."""
    kind = frame.dataset.kind
    oldest_time = get_archive_start(kind, now) - timedelta(days=3)
    if not oldest_time <= frame.time <= now + CLOCK_TOLERANCE:
        raise TimeOutOfRangeError(f"the frame is outside the archive of {kind}")


def get_max_age(dataset: Dataset, product_id: GridProductId) -> timedelta:
    return dataset.max_age + PRODUCTS[product_id].extra_age


def floor_to_hour(time: datetime, interval_h: int = 1) -> datetime:
    return time.replace(hour=time.hour - time.hour % interval_h, minute=0, second=0, microsecond=0)


async def find_observed_timeline(
    context: Context, dataset: Dataset, product_id: GridProductId, time: datetime, since: datetime
) -> Timeline:
    check_time_range(time, dataset.kind, context.get_time())
    if not timedelta() <= time - since <= MAX_LOOP_SPAN:
        raise InvalidParameterError("since", f"must be at most {MAX_LOOP_SPAN // HOUR} hours before time")
    start = since - get_max_age(dataset, product_id)
    first_hour = floor_to_hour(start)
    hours = [first_hour + index * HOUR for index in range((time - first_hour) // HOUR + 1)]
    listings = await list_hours(context, dataset, product_id, hours)
    frames = [frame for listing in listings for frame in listing if start <= frame.time <= time]
    if not frames:
        raise NotFoundError(f"{dataset.label} has no {product_id} from {start:%FT%RZ} to {time:%FT%RZ}")
    first_index = max((index for index, frame in enumerate(frames) if frame.time <= since), default=0)
    return Timeline(frames[first_index:], frames[-1])


async def list_runs(
    context: Context, dataset: Dataset, schedule: RunSchedule, product_id: GridProductId, time: datetime
) -> list[tuple[ModelRun, list[Frame]]]:
    """Return the runs that had started by `time` and have a frame of the product, newest first."""
    newest_time = floor_to_hour(time, schedule.interval_h)
    run_times = [newest_time - index * schedule.interval_h * HOUR for index in range(LISTED_RUN_COUNT)]
    first_hour = int(PRODUCTS[product_id].is_interval)
    runs = []
    for listing in await list_hours(context, dataset, product_id, run_times):
        if frames := [frame for frame in listing if first_hour <= frame.forecast_hour <= MAX_FORECAST_HOUR]:
            is_complete = frames[-1].forecast_hour >= schedule.get_last_hour(frames[-1].time.hour)
            runs.append((ModelRun(time=frames[-1].time, is_complete=is_complete), frames))
    return runs


async def find_forecast_timeline(
    context: Context,
    dataset: Dataset,
    schedule: RunSchedule,
    product_id: GridProductId,
    time: datetime,
    run_time: datetime | None,
) -> Timeline:
    now = context.get_time()
    check_time_range(time, dataset.kind, now, MAX_FORECAST_HOUR * HOUR)
    runs = await list_runs(context, dataset, schedule, product_id, min(time, now))
    candidates = runs
    if run_time is not None:
        check_time_range(run_time, dataset.kind, now)
        candidates = await list_runs(context, dataset, schedule, product_id, run_time)
    if not candidates or run_time not in (None, candidates[0][0].time):
        raise NotFoundError(f"{dataset.label} has no run for {run_time or time:%FT%RZ}")
    requested_run = candidates[0][0]
    run, frames = next((candidate for candidate in candidates if candidate[0].is_complete), candidates[0])
    if time > max(frames[-1].valid_time, now + CLOCK_TOLERANCE):
        raise TimeOutOfRangeError(f"the run ends at {frames[-1].valid_time:%FT%RZ}")
    forecast = Forecast(
        model=cast(ModelId, dataset.id),
        run=run,
        runs=[listed_run for listed_run, _ in runs],
        incomplete_run_time=None if run == requested_run else requested_run.time,
    )
    return Timeline(frames, min(frames, key=lambda frame: abs(frame.valid_time - time)), forecast)
