import { getDestination, type LatLon } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

export const CELL_POSITION: LatLon = { lat: 35.3, lon: -97.6 };

/** A cell that moves east at 10 m/s, with two forecast positions. */
export function createTrack(
  timeMs: number,
  { position = CELL_POSITION, ...fields }: Partial<Schemas['StormTrack']> & { position?: LatLon } = {},
): Schemas['StormTrack'] {
  return {
    id: `${timeMs}-${fields.cellId ?? 'A1'}`,
    cellId: 'A1',
    time: new Date(timeMs).toISOString(),
    positions: [-5, 0, 15, 30].map((minutes) => ({
      ...getDestination(position, 90, minutes * 600),
      time: new Date(timeMs + minutes * MINUTE_MS).toISOString(),
    })),
    motion: { headingDeg: 90, speedMps: 10 },
    hailProb: 0,
    severeHailProb: 0,
    hailSizeMm: 0,
    hailSizeBound: null,
    tvs: false,
    tvsPositions: [],
    meso: false,
    mesoRank: null,
    circulations: [],
    maxDbz: 50,
    vilKgM2: 10,
    topM: 9000,
    topBound: null,
    ...fields,
  };
}
