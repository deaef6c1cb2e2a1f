"""The cuts of one site and feed in Redis: polled forward for live data and extended backward for the loop."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import cast

from pydantic import BaseModel, TypeAdapter

from couplet.cache.locks import is_loading, load_once
from couplet.context import Context
from couplet.errors import DecodeError, NotFoundError, UpstreamUnavailableError
from couplet.push.notices import publish_notice
from couplet.radar.catalog import Catalog, NewestTimes
from couplet.radar.provider import MAX_FUTURE_OFFSET, CutEntry, RadarFeed, SeekableFeed, VolumeEntry
from couplet.radar.schemas import ProductCode

logger = logging.getLogger(__name__)

# Holds 50 frames of the slowest scan pattern.
HISTORY_WINDOW = timedelta(hours=10)
# A request polls by itself when the worker has not done so for this long.
MAX_POLL_AGE = timedelta(seconds=10)
# After a longer pause it is faster to start at the newest volume than to catch up.
MAX_CURSOR_AGE = timedelta(minutes=2)
# More than the cuts of the catalog's current-pattern window, duplicates included.
RECENT_CUT_COUNT = 400
# The worker retries a failed feed. For this long, a request that has another feed does not wait for it.
FAILURE_MEMORY = timedelta(minutes=1)
# A poll that takes longer to fail has timed out, and those of the provider's other sites would too.
MIN_TIMEOUT_DURATION = timedelta(seconds=5)
UPSTREAM_ERRORS = (UpstreamUnavailableError, DecodeError, NotFoundError)
CUT_LIST = TypeAdapter(list[CutEntry])


class PollState(BaseModel):
    attempt_time: datetime
    cursor: str = ""
    # Polling has seen every cut since this time.
    restart_time: datetime
    newest_times: NewestTimes = {}
    error_message: str | None = None
    is_decode_error: bool = False

    def is_fresh(self, time: datetime) -> bool:
        return time - self.attempt_time < MAX_POLL_AGE

    def get_newest_time(self) -> datetime | None:
        return max((time for times in self.newest_times.values() for time in times.values()), default=None)

    def check_success(self) -> None:
        if self.error_message is not None:
            raise (DecodeError if self.is_decode_error else UpstreamUnavailableError)(self.error_message)


def get_poll_state_key(site_id: str, feed_id: str) -> str:
    return f"couplet:radar:{site_id}:{feed_id}:poll"


@dataclass(frozen=True)
class CutIndex:
    context: Context
    site_id: str
    feed_id: str
    feed: RadarFeed

    def read_catalog(self, max_cut_count: int | None = None) -> Catalog:
        stop = -1 if max_cut_count is None else max_cut_count - 1
        members = cast(list[bytes], self.context.redis.zrange(self._get_key("cuts"), 0, stop, desc=True))
        cuts = (CutEntry.model_validate_json(member) for member in members)
        window_start = self._get_window_start()
        return Catalog(cut for cut in cuts if cut.start_time >= window_start)

    def read_state(self) -> PollState | None:
        stored = self.context.redis.get(get_poll_state_key(self.site_id, self.feed_id))
        return None if stored is None else PollState.model_validate_json(stored)

    def has_failed_recently(self) -> bool:
        """Without a fresh poll of this site, a recent timeout at any other site counts."""
        state, now = self.read_state(), self.context.get_time()
        if (
            state is not None
            and state.error_message is not None
            and now - state.attempt_time < FAILURE_MEMORY
        ):
            return True
        if state is not None and state.is_fresh(now):
            return False
        timestamp = self.context.redis.get(self._get_timeout_key())
        return timestamp is not None and now - datetime.fromtimestamp(float(timestamp), UTC) < FAILURE_MEMORY

    def seek_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        """Find and index the cuts of one frame before the first poll. Empty when only a poll can."""
        feed, key = self.feed, self._get_key(f"seek:{product_code}:{tilt_deg}")
        if not isinstance(feed, SeekableFeed) or self.read_state() is not None or self.has_failed_recently():
            return []

        def read_cuts() -> list[CutEntry] | None:
            stored = self.context.redis.get(key)
            return None if stored is None else CUT_LIST.validate_json(stored)

        def find_cuts() -> list[CutEntry]:
            try:
                cuts = self._add_cuts(feed.seek_cuts(product_code, tilt_deg))
            except UPSTREAM_ERRORS as error:
                logger.warning("Seeking a cut of %s failed: %s", self.site_id, error)
                cuts = []
            self.context.redis.set(key, CUT_LIST.dump_json(cuts), ex=MAX_POLL_AGE)
            return cuts

        return load_once(self.context.redis, key, read_cuts, find_cuts)

    def remove_cut(self, cut: CutEntry) -> None:
        self.context.redis.zrem(self._get_key("cuts"), cut.model_dump_json())

    def poll(self, max_age: timedelta = MAX_POLL_AGE) -> PollState:
        """Poll the feed unless another caller did so within `max_age`. The state records a failure."""
        key, oldest_time = self._get_key("poll"), self.context.get_time() - max_age
        # The retry of a failed feed may hang, so only the caller that started it waits.
        if is_loading(self.context.redis, key) and (last := self.read_state()) and last.error_message:
            return last

        def read_recent_state() -> PollState | None:
            state = self.read_state()
            if state is None:
                return None
            is_backing_off = state.error_message is not None and state.is_fresh(self.context.get_time())
            return state if state.attempt_time > oldest_time or is_backing_off else None

        return load_once(self.context.redis, key, read_recent_state, self._poll_feed)

    def get_history_start(self, state: PollState) -> datetime:
        """Return the time since which no cut is missing from the index."""
        stored = self.context.redis.get(self._get_history_key(state))
        return state.restart_time if stored is None else datetime.fromtimestamp(float(stored), UTC)

    def is_history_exhausted(self, history_start: datetime) -> bool:
        return history_start <= self._get_window_start()

    def extend_history(self, state: PollState, history_start: datetime) -> None:
        """Index the volume that precedes `history_start`, unless another caller already has."""

        def read_earlier_start() -> datetime | None:
            current_start = self.get_history_start(state)
            is_done = current_start < history_start or self.is_history_exhausted(current_start)
            return current_start if is_done else None

        def index_previous_volume() -> datetime:
            window_start = self._get_window_start()
            volume = next(self.feed.list_volumes(window_start, history_start), None)
            if volume is not None:
                self._index_volume(volume)
            new_start = window_start if volume is None else volume.start_time
            self.context.redis.set(self._get_history_key(state), new_start.timestamp(), ex=HISTORY_WINDOW)
            return new_start

        lock_key = self._get_key(f"history:{history_start.isoformat()}")
        load_once(self.context.redis, lock_key, read_earlier_start, index_previous_volume)

    def _index_volume(self, volume: VolumeEntry) -> None:
        marker_key = self._get_key(f"volume:{volume.locator}")
        if self.context.redis.exists(marker_key):
            return
        try:
            self._add_cuts(self.feed.list_cuts(volume))
        except (DecodeError, NotFoundError) as error:
            logger.warning("Skipped volume %s: %s", volume.locator, error)
        self.context.redis.set(marker_key, 1, ex=HISTORY_WINDOW)

    def _poll_feed(self) -> PollState:
        now = self.context.get_time()
        previous = self.read_state()
        if previous is None or now - previous.attempt_time > MAX_CURSOR_AGE:
            previous = PollState(attempt_time=now, restart_time=now)
        state = PollState(attempt_time=now, cursor=previous.cursor, restart_time=previous.restart_time)
        try:
            result = self.feed.poll_cuts(previous.cursor)
        except UPSTREAM_ERRORS as error:
            logger.warning("Polling %s from %s failed: %s", self.site_id, self.feed_id, error)
            state.error_message, state.is_decode_error = str(error), isinstance(error, DecodeError)
        else:
            self._add_cuts(result.cuts)
            state.cursor, state.restart_time = result.cursor, result.restart_time or previous.restart_time
        state.attempt_time = self.context.get_time()
        if state.error_message is not None and state.attempt_time - now > MIN_TIMEOUT_DURATION:
            self.context.redis.set(self._get_timeout_key(), state.attempt_time.timestamp(), ex=FAILURE_MEMORY)
        state.newest_times = self.read_catalog(RECENT_CUT_COUNT).newest_times
        key = get_poll_state_key(self.site_id, self.feed_id)
        self.context.redis.set(key, state.model_dump_json(), ex=MAX_CURSOR_AGE)
        if (state.newest_times, state.error_message) != (previous.newest_times, previous.error_message):
            publish_notice(self.context.redis, self.site_id)
        return state

    def _add_cuts(self, cuts: list[CutEntry]) -> list[CutEntry]:
        """Return the cuts that were accepted."""
        window_start, latest_time = self._get_window_start(), self.context.get_time() + MAX_FUTURE_OFFSET
        accepted_cuts = []
        for cut in cuts:
            if window_start <= cut.start_time <= latest_time:
                accepted_cuts.append(cut)
            else:
                logger.warning("Rejected a cut of %s with start_time %s", self.site_id, cut.start_time)
        scores = {cut.model_dump_json(): cut.start_time.timestamp() for cut in accepted_cuts}
        if scores:
            key = self._get_key("cuts")
            with self.context.redis.pipeline() as pipeline:
                pipeline.zadd(key, scores)
                pipeline.zremrangebyscore(key, "-inf", f"({window_start.timestamp()}")
                pipeline.expire(key, HISTORY_WINDOW)
                pipeline.execute()
        return accepted_cuts

    def _get_window_start(self) -> datetime:
        return self.context.get_time() - HISTORY_WINDOW

    def _get_history_key(self, state: PollState) -> str:
        return self._get_key(f"history:{state.restart_time.isoformat()}")

    def _get_timeout_key(self) -> str:
        return f"couplet:radar:timeout:{self.feed_id}"

    def _get_key(self, name: str) -> str:
        return f"couplet:radar:{self.site_id}:{self.feed_id}:{name}"
