import type { RootState } from '../store';

/** ISO 8601 times. */
export interface ArchiveWindow {
  start: string;
  end: string;
  /** The time that the user chose; its frame loads first. */
  target: string;
}

/** Null while the map is live. */
export const selectArchiveWindow = (_state: RootState): ArchiveWindow | null => null;
