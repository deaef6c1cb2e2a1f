import type { LatLon } from '../geo/greatCircle';
import { MINUTE_MS } from '../time';
import type { Motion } from './motion';

/** Tracks appear when their volume ends, so the newest frame can be two clear-air volumes ahead of them. */
export const MAX_TRACK_AGE_MS = 22 * MINUTE_MS;
/** The first sweep of a volume can be stamped slightly earlier than the volume's products. */
const FRAME_TIME_TOLERANCE_MS = MINUTE_MS;
const LIKELY_PERCENT = 50;

interface TimedPosition extends LatLon {
  time: string;
}

export interface Track {
  cellId: string;
  time: string;
  positions: TimedPosition[];
  motion: Motion | null;
  hailProb: number | null;
  severeHailProb: number | null;
  tvs: boolean;
  meso: boolean;
  maxDbz: number | null;
}

/** A track with its positions split at the volume's time. `lat` and `lon` are the current position. */
export type Cell<Source extends Track = Track> = Omit<Source, 'positions'> &
  LatLon & { timeMs: number; past: LatLon[]; forecast: LatLon[] };

export function createCell<Source extends Track>({ positions, ...track }: Source): Cell<Source>[] {
  const index = positions.findIndex(({ time }) => time === track.time);
  const current = positions[index];
  if (!current) return [];
  const [past, forecast] = [positions.slice(0, index), positions.slice(index + 1)];
  return [{ ...track, lat: current.lat, lon: current.lon, timeMs: Date.parse(track.time), past, forecast }];
}

export function getHailLevel({ hailProb, severeHailProb }: Cell): 'severe' | 'likely' | null {
  if ((severeHailProb ?? 0) >= LIKELY_PERCENT) return 'severe';
  return (hailProb ?? 0) >= LIKELY_PERCENT ? 'likely' : null;
}

export const isSevere = (cell: Cell): boolean => cell.tvs || cell.meso || getHailLevel(cell) === 'severe';

/** Sorts the most dangerous cell first. */
export function compareThreat(first: Cell, second: Cell): number {
  const getDifference = (getValue: (cell: Cell) => number | boolean | null) =>
    Number(getValue(second)) - Number(getValue(first));
  return (
    getDifference((cell) => cell.tvs) ||
    getDifference((cell) => cell.meso) ||
    getDifference((cell) => cell.severeHailProb) ||
    getDifference((cell) => cell.hailProb) ||
    getDifference((cell) => cell.maxDbz)
  );
}

/** Returns the volume that belongs to a frame. `volumes` are oldest first. */
export function findVolume<Volume extends { timeMs: number }>(volumes: Volume[], frameTimeMs: number) {
  const volume = volumes.findLast(({ timeMs }) => timeMs <= frameTimeMs + FRAME_TIME_TOLERANCE_MS);
  return volume && frameTimeMs - volume.timeMs <= MAX_TRACK_AGE_MS ? volume : null;
}
