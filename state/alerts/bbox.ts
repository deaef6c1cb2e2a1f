import { createSelector } from '@reduxjs/toolkit';

import { getCoverageBbox } from '@/core/alerts/geometry';

import { selectSite } from '../sites/slice';
import type { RootState } from '../store';

/** Depends on the selected radar, never on the device's position. */
export const selectAlertBbox = createSelector(
  (state: RootState) => selectSite(state),
  (site) => site && getCoverageBbox(site),
);
