import type { ColorStop } from './colorScale';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 256;
export const MAX_STOP_MAGNITUDE = 1e9;
export const MAX_FILE_BYTE_COUNT = 1_000_000;

export interface PaletteStop extends ColorStop {
  /** The colour just below the next stop. Without it, the colour blends into the next stop's. */
  endRgba?: string;
}

/** The content of a `.pal` file. Values are in the file's own unit, and colours are lower-case #rrggbbaa. */
export interface PaletteTable {
  product: string | null;
  units: string | null;
  /** A stop's value is the measured value * `scale` + `offset`. */
  scale: number;
  offset: number;
  /** The tick spacing of other programs' legends, kept for export. */
  step: number | null;
  rangeFoldedColor: string | null;
  /** Ascending. Equal neighbours are a hard edge. */
  stops: PaletteStop[];
}

export const EMPTY_TABLE: PaletteTable = {
  product: null,
  units: null,
  scale: 1,
  offset: 0,
  step: null,
  rangeFoldedColor: null,
  stops: [],
};

/** Replaces each end colour by a stop at the next value, which is the form that `getScaleColor` reads. */
export function flattenStops(stops: readonly PaletteStop[]): ColorStop[] {
  return stops.flatMap(({ value, rgba, endRgba }, index) => {
    const next = stops[index + 1];
    return [{ value, rgba }, ...(next && endRgba ? [{ value: next.value, rgba: endRgba }] : [])];
  });
}
