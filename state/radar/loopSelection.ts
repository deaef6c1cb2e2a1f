import { createSelector } from '@reduxjs/toolkit';

import { hasTilts, type ProductCode } from '@/core/radar/products';

import { selectArchiveWindow } from '../archive/slice';
import { type PaneIndex, selectPaneChoice, selectPaneCount } from '../panes/slice';
import { type FrameOptions, selectFrameOptions } from '../radarOptions/selectors';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';

/** The query parameters that name one loop. Only an archive loop has the three times. */
export interface LoopSelection extends FrameOptions {
  site: string;
  product: ProductCode;
  tilt: number | undefined;
  start?: string;
  end?: string;
  time?: string;
}

/** Options that are undefined are left out. */
export const getLoopKey = (selection: LoopSelection): string => JSON.stringify(selection);

const formatIsoTime = (timeMs: number) => new Date(timeMs).toISOString();

/** The selector gives null without a site, and for a pane that is not on screen. */
export function createLoopSelectionSelector(paneIndex: PaneIndex) {
  const selectProductCode = (state: RootState) => selectPaneChoice(state, paneIndex).productCode;
  return createSelector(
    [
      (state: RootState) => (paneIndex < selectPaneCount(state) ? selectSite(state)?.id : undefined),
      selectProductCode,
      (state: RootState) =>
        hasTilts(selectProductCode(state)) ? selectPaneChoice(state, paneIndex).tilt : null,
      (state: RootState) => selectFrameOptions(state, selectProductCode(state)),
      selectArchiveWindow,
    ],
    (site, product, tilt, options, window): LoopSelection | null => {
      if (!site) return null;
      const times = window && {
        start: formatIsoTime(window.startMs),
        end: formatIsoTime(window.endMs),
        time: formatIsoTime(window.timeMs),
      };
      return { site, product, tilt: tilt ?? undefined, ...options, ...times };
    },
  );
}
