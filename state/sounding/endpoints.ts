import type { Schemas } from '@/services/api/types';

import { api } from '../api';

export type Sounding = Schemas['Sounding'];
export type SoundingStation = Schemas['SoundingStation'];
export type SoundingIndices = Schemas['SoundingIndices'];
export type ParcelKind = keyof Schemas['Parcels'];

interface LaunchQuery {
  stationId: string;
  /** Null means the newest. */
  timeMs: number | null;
}

const UNUSED_DATA_TTL_S = 600;

function createLaunchRequest(url: string, { stationId, timeMs }: LaunchQuery) {
  const time = timeMs === null ? undefined : new Date(timeMs).toISOString();
  return { url, params: { station: stationId, time }, requiresTier: true };
}

export const soundingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSounding: build.query<Sounding, LaunchQuery>({
      query: (query) => createLaunchRequest('/sounding', query),
      keepUnusedDataFor: UNUSED_DATA_TTL_S,
    }),
    listSoundingTimes: build.query<Schemas['SoundingTimes'], LaunchQuery>({
      query: (query) => createLaunchRequest('/sounding/times', query),
    }),
    listSoundingStations: build.query<SoundingStation[], void>({
      query: () => ({ url: '/sounding/stations', requiresTier: true }),
      keepUnusedDataFor: UNUSED_DATA_TTL_S,
    }),
  }),
});

export const { useGetSoundingQuery, useListSoundingTimesQuery, useListSoundingStationsQuery } = soundingApi;
