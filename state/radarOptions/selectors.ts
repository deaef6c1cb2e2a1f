import { createSelector } from '@reduxjs/toolkit';

import type { Feature } from '@/core/billing/entitlement';
import { isReflectivity } from '@/core/radar/products';

import { selectIsUnlocked } from '../entitlement';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import type { ProviderId } from './slice';

/** The query parameters that, with the site and product, determine a frame's content. */
export interface FrameOptions {
  provider: ProviderId | undefined;
  dataSaver: true | undefined;
  motionFromDeg: number | undefined;
  motionSpeedMps: number | undefined;
}

export const getProviderFeature = (providerId: ProviderId | null | undefined): Feature | undefined =>
  providerId === 'iowa' ? 'thirdProvider' : undefined;

export const selectIsDataSaverOn = (state: RootState): boolean => state.radarOptions.isDataSaverOn;
export const selectMinReflectivityDbz = (state: RootState) => state.radarOptions.minReflectivityDbz;
export const selectManualMotion = (state: RootState) => state.radarOptions.manualMotion;
export const selectAppliedMotion = (state: RootState) => state.radarOptions.appliedMotion;
export const selectIsStormRelative = (state: RootState): boolean => state.radar.productCode === 'SRV';

/** The value below which the selected product's gates are hidden, or null. */
export const selectWeakEchoThreshold = (state: RootState): number | null =>
  isReflectivity(state.radar.productCode) ? selectMinReflectivityDbz(state) : null;

/** The chosen provider while the tier grants it. Undefined is the server's default. */
export function selectPreferredProviderId(state: RootState): ProviderId | undefined {
  const { providerId } = state.radarOptions;
  const feature = getProviderFeature(providerId);
  return feature && !selectIsUnlocked(state, feature) ? undefined : (providerId ?? undefined);
}

/** Storm-relative velocity without a known motion subtracts a speed of 0. */
const selectMotionField = (state: RootState, field: 'fromDeg' | 'speedMps') =>
  selectIsStormRelative(state) ? (selectAppliedMotion(state)?.[field] ?? 0) : undefined;

export const selectFrameOptions = createSelector(
  [
    (state: RootState) =>
      selectSite(state)?.country === 'US' ? selectPreferredProviderId(state) : undefined,
    selectIsDataSaverOn,
    (state: RootState) => selectMotionField(state, 'fromDeg'),
    (state: RootState) => selectMotionField(state, 'speedMps'),
  ],
  (provider, isDataSaverOn, motionFromDeg, motionSpeedMps): FrameOptions => ({
    provider,
    dataSaver: isDataSaverOn || undefined,
    motionFromDeg,
    motionSpeedMps,
  }),
);
