import { createSelector } from '@reduxjs/toolkit';

import { type Cell, compareThreat, createCell, MAX_TRACK_AGE_MS } from '@/core/tracks/cells';
import type { ApiClient } from '@/services/api/client';
import { type ApiFailure, toApiFailure } from '@/services/api/failure';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/types';

import { api } from '../api';
import { selectArchiveWindow } from '../archive/slice';
import { selectNow } from '../device';
import { selectFrameTimes } from '../radar/frameTime';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';

export type StormCell = Cell<Schemas['StormTrack']>;

export interface TrackVolume {
  timeMs: number;
  /** Most dangerous first. */
  cells: StormCell[];
}

export interface TrackHistory {
  provider: string;
  /** Oldest first. */
  volumes: TrackVolume[];
  /** The time from which volumes have been requested. */
  startMs: number;
  nextSince: string;
  hasMore: boolean;
}

export interface TrackRequest {
  site: string;
  /** The end of an archive window. */
  end: string | undefined;
}

export const selectTrackRequest = createSelector(
  [(state: RootState) => selectSite(state)?.id, (state: RootState) => selectArchiveWindow(state)?.endMs],
  (site, endMs): TrackRequest | null =>
    site ? { site, end: endMs === undefined ? undefined : new Date(endMs).toISOString() } : null,
);

/** The earliest volume time that a frame of the loop can show. */
export const selectHistoryStart = (state: RootState): number =>
  (selectArchiveWindow(state)?.startMs ?? selectFrameTimes(state)[0] ?? selectNow(state)) - MAX_TRACK_AGE_MS;

async function fetchHistory(
  client: ApiClient,
  request: TrackRequest,
  startMs: number,
  previous?: TrackHistory,
) {
  const since =
    previous && previous.startMs <= startMs ? previous.nextSince : new Date(startMs).toISOString();
  const { data: page } = await client.send<Schemas['TrackPage']>({
    url: '/tracks',
    params: { ...request, since },
    requiresTier: request.end !== undefined,
  });
  const added = page.volumes.map(({ time, tracks }) => ({
    timeMs: Date.parse(time),
    cells: tracks.flatMap(createCell).sort(compareThreat),
  }));
  const volumesByTime = new Map(
    [...(previous?.volumes ?? []), ...added].map((volume) => [volume.timeMs, volume]),
  );
  const volumes = [...volumesByTime.values()]
    .filter(({ timeMs }) => timeMs >= startMs)
    .sort((first, second) => first.timeMs - second.timeMs);
  return { provider: page.provider, volumes, startMs, nextSince: page.nextSince, hasMore: page.hasMore };
}

/** One cache entry for each site and archive window. A request adds the volumes that the entry lacks; a failure keeps it. */
export const trackEndpoint = api.injectEndpoints({
  endpoints: (build) => ({
    getTracks: build.query<TrackHistory, TrackRequest>({
      structuralSharing: false,
      async queryFn(request, { getState, extra }): Promise<{ data: TrackHistory } | { error: ApiFailure }> {
        const state = getState() as RootState;
        // An entry that has just lost its subscriber can still be refetched on focus, perhaps without the tier.
        if (request.end !== selectTrackRequest(state)?.end) return { error: { kind: 'locked', code: null } };
        const previous = trackEndpoint.select(request)(state).data;
        try {
          return {
            data: await fetchHistory((extra as Services).api, request, selectHistoryStart(state), previous),
          };
        } catch (error) {
          return { error: toApiFailure(error) };
        }
      },
    }),
  }),
}).endpoints.getTracks;
