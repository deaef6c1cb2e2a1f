"""Loads the segments of a time window, newest first, for as long as the app's timeout allows."""

import time
from collections.abc import Callable, Hashable, Mapping
from concurrent.futures import Future, ThreadPoolExecutor, as_completed, wait
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from typing import TypeVar

from couplet.context import Context
from couplet.errors import CoupletError, NotFoundError, UpstreamUnavailableError
from couplet.layers.features.layers import FeatureLayer
from couplet.layers.features.segment_store import SegmentStore
from couplet.layers.features.segments import HOUR, Segment, SegmentSource, floor_time, list_times

Key = TypeVar("Key", bound=Hashable)
Value = TypeVar("Value")

THREAD_COUNT = 8
# The newest segment runs alone for this long, because threads that decode share one core.
HEAD_START_S = 1.5
# A step returns what it has after PARTIAL_RESULT_TIMEOUT_S, or waits for a first success until the deadline.
PARTIAL_RESULT_TIMEOUT_S = 3.0
WINDOW_TIMEOUT_S = 8.5


@dataclass(frozen=True)
class LoadedSegment:
    source_name: str
    segment: Segment
    content: bytes


@dataclass
class Window:
    sources: list[SegmentSource]
    start: datetime
    end: datetime
    # Newest first.
    segments: list[LoadedSegment] = field(default_factory=list)
    errors: list[CoupletError] = field(default_factory=list)
    unavailable_sources: set[str] = field(default_factory=set)
    is_complete: bool = True


def run_jobs(jobs: Mapping[Key, Callable[[], Value]], deadline: float) -> dict[Key, Value | CoupletError]:
    """Run `jobs` in order and return the finished ones. A running job still fills the cache afterwards."""
    executor = ThreadPoolExecutor(THREAD_COUNT)
    futures: dict[Key, Future[Value]] = {}
    for key, job in jobs.items():
        futures[key] = executor.submit(job)
        if len(futures) == 1:
            wait(futures.values(), min(HEAD_START_S, deadline - time.monotonic()))
    wait(futures.values(), min(PARTIAL_RESULT_TIMEOUT_S, deadline - time.monotonic()))
    with suppress(TimeoutError):
        for future in as_completed(futures.values(), deadline - time.monotonic()):
            if future.exception() is None:
                break
    finished = {key: future for key, future in futures.items() if future.done()}
    executor.shutdown(wait=False, cancel_futures=True)
    return {
        key: error if isinstance(error := future.exception(), CoupletError) else future.result()
        for key, future in finished.items()
    }


def select_segments(segments: list[Segment], window: Window, layer: FeatureLayer) -> list[Segment]:
    """Return the segments within the window and the one that was current at its start, newest first."""
    ordered = sorted(segments, key=lambda segment: segment.end, reverse=True)
    within = [segment for segment in ordered if segment.end > window.start and segment.start <= window.end]
    before = [segment for segment in ordered if window.start - layer.max_lag <= segment.end <= window.start]
    return within + before[:1]


def list_window(
    stores: dict[str, SegmentStore], window: Window, layer: FeatureLayer, deadline: float
) -> dict[str, list[Segment]]:
    hours = list_times(floor_time(window.start - layer.max_lag, HOUR), window.end, HOUR)
    jobs = {(name, hour): partial(stores[name].load_listing, hour) for hour in hours[::-1] for name in stores}
    results = run_jobs(jobs, deadline)
    window.is_complete &= len(results) == len(jobs)
    listed: dict[str, list[Segment]] = {name: [] for name in stores}
    for (name, hour), result in results.items():
        if not isinstance(result, CoupletError):
            listed[name] += result
            continue
        window.errors.append(result)
        if hour == hours[-1]:
            window.unavailable_sources.add(name)
    return {name: select_segments(segments, window, layer) for name, segments in listed.items()}


def fill_window(
    stores: dict[str, SegmentStore], window: Window, listed: dict[str, list[Segment]], deadline: float
) -> None:
    entries = [(name, segment) for name, segments in listed.items() for segment in segments]
    entries.sort(key=lambda entry: entry[1].end, reverse=True)
    cached = {(name, segment): stores[name].read_segment(segment) for name, segment in entries}
    jobs = {key: partial(stores[key[0]].load_segment, key[1]) for key in entries if cached[key] is None}
    results = run_jobs(jobs, deadline)
    window.is_complete &= len(results) == len(jobs)
    for name, segment in entries:
        result = results.get((name, segment), cached[name, segment])
        if isinstance(result, bytes):
            window.segments.append(LoadedSegment(name, segment, result))
        elif result is not None:
            window.errors.append(result)
            if segment == listed[name][0]:
                window.unavailable_sources.add(name)


def load_window(
    context: Context, layer: FeatureLayer, sources: list[SegmentSource], start: datetime, end: datetime
) -> Window:
    """Raises the first upstream failure, or NotFoundError for a gap, when no segment could be loaded."""
    deadline = time.monotonic() + WINDOW_TIMEOUT_S
    cache = layer.get_cache(context.settings.cache_directory)
    stores = {source.name: SegmentStore(context, cache, source) for source in sources}
    window = Window(sources, start, end)
    fill_window(stores, window, list_window(stores, window, layer, deadline), deadline)
    if window.segments:
        return window
    if failures := [error for error in window.errors if not isinstance(error, NotFoundError)]:
        raise failures[0]
    if not window.is_complete:
        raise UpstreamUnavailableError(f"no {layer.id} data arrived within {WINDOW_TIMEOUT_S} s")
    raise NotFoundError(f"there is no {layer.id} data from {start.isoformat()} to {end.isoformat()}")
