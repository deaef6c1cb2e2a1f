import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import {
  createLaunchSlots,
  findAdjacentTimes,
  findNearestLaunchTime,
  type LaunchSlot,
} from '@/core/sounding/launches';
import { DAY_MS, floorTime, MINUTE_MS } from '@/core/time';
import { type ApiFailure, isTransientFailure } from '@/services/api/failure';

import { getQueryFailure } from '../api';
import { selectIsArchive } from '../archive/slice';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks';
import { selectMapClock } from '../radar/frameTime';
import { usePolling } from '../usePolling';
import {
  type Sounding,
  useGetSoundingQuery,
  useListSoundingStationsQuery,
  useListSoundingTimesQuery,
} from './endpoints';
import { selectSoundingState, selectStationId, updateSoundingState } from './slice';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
// A listing spans 7 days each way, so one request serves every time in a block of this length.
const LISTING_BLOCK_MS = 4 * DAY_MS;

export interface SoundingResult {
  stationId: string | null;
  /** With a `failure`, this is a stored copy. */
  sounding: Sounding | null;
  /** The sounding that was on screen before the one that is loading. */
  outgoingSounding: Sounding | null;
  failure: ApiFailure | null;
  isLoading: boolean;
  retry: () => void;
}

/**
 * Loads the selected station's launch at `timeMs`, or its newest, and stores it for offline use.
 * While `isTimePending`, it requests no launch.
 */
export function useSounding(timeMs: number | null, isTimePending: boolean): SoundingResult {
  const polling = usePolling(POLL_INTERVAL_MS);
  const dispatch = useAppDispatch();
  const { chosenStationId, lastViewed } = useAppSelector(selectSoundingState);
  const stationId = useAppSelector(selectStationId);
  const stationsQuery = useListSoundingStationsQuery();
  const query = useGetSoundingQuery(
    stationId && !isTimePending ? { stationId, timeMs } : skipToken,
    timeMs === null ? polling : {},
  );
  const { currentData } = query;
  useEffect(() => {
    if (currentData) dispatch(updateSoundingState({ lastViewed: currentData }));
  }, [currentData, dispatch]);

  const activeQuery = stationId ? query : stationsQuery;
  const failure = getQueryFailure(activeQuery.error);
  const canUseLastViewed =
    lastViewed !== null &&
    isTransientFailure(failure) &&
    (chosenStationId === null || chosenStationId === lastViewed.stationId) &&
    (timeMs === null || timeMs === Date.parse(lastViewed.time));
  const sounding = currentData ?? (canUseLastViewed ? lastViewed : null);
  const isLoading = !sounding && (activeQuery.isFetching || isTimePending);
  return {
    stationId: sounding?.stationId ?? stationId,
    sounding,
    outgoingSounding: isLoading ? (query.data ?? null) : null,
    failure,
    isLoading,
    retry: () => void activeQuery.refetch(),
  };
}

export interface LaunchSlotsResult {
  /** Null until the listing has arrived. */
  slots: LaunchSlot[] | null;
  failure: ApiFailure | null;
  retry: () => void;
}

/** The launches and gaps around `timeMs`, or the newest ones. */
export function useLaunchSlots(stationId: string | null, timeMs: number | null): LaunchSlotsResult {
  const polling = usePolling(POLL_INTERVAL_MS);
  const centerMs = timeMs === null ? null : floorTime(timeMs, LISTING_BLOCK_MS);
  const query = useListSoundingTimesQuery(stationId ? { stationId, timeMs: centerMs } : skipToken, polling);
  const { data, currentData } = query;
  // The last listing overlaps the next one, which keeps the stepper usable while that loads.
  const overlaps =
    data?.stationId === stationId &&
    timeMs !== null &&
    timeMs > Date.parse(data.startTime) &&
    timeMs < Date.parse(data.endTime);
  const listing = currentData ?? (overlaps ? data : undefined);
  const slots = useMemo(() => (listing ? createLaunchSlots(listing) : null), [listing]);
  return { slots, failure: getQueryFailure(query.error), retry: () => void query.refetch() };
}

/** The user's choice, where null is the newest launch. Until then, the radar archive's frame decides. */
export function useLaunchTime() {
  const store = useAppStore();
  const stationId = useAppSelector(selectStationId);
  const [{ timeMs, isApproximate }, setChoice] = useState(() => {
    const isArchive = selectIsArchive(store.getState());
    return { timeMs: isArchive ? selectMapClock(store.getState()) : null, isApproximate: isArchive };
  });
  const { slots, failure } = useLaunchSlots(stationId, timeMs);
  return {
    timeMs: isApproximate && timeMs !== null ? findNearestLaunchTime(slots ?? [], timeMs) : timeMs,
    isPending: isApproximate && stationId !== null && !slots && !failure,
    slots,
    setTime: (value: number | null) => setChoice({ timeMs: value, isApproximate: false }),
  };
}

export interface PreviousLaunch {
  timeMs: number | null;
  /** Null unless the comparison is on and the launch has loaded. */
  sounding: Sounding | null;
  hasFailed: boolean;
}

export function usePreviousLaunch({ stationId, time }: Sounding, slots: LaunchSlot[] | null): PreviousLaunch {
  const { isComparing } = useAppSelector(selectSoundingState);
  const launches = slots?.filter((slot) => slot.isAvailable) ?? [];
  const timeMs = findAdjacentTimes(launches, Date.parse(time)).earlierMs;
  const isRequested = isComparing && timeMs !== null;
  const { currentData, isError } = useGetSoundingQuery(isRequested ? { stationId, timeMs } : skipToken);
  return { timeMs, sounding: isRequested ? (currentData ?? null) : null, hasFailed: isError };
}
