import { createSelector } from '@reduxjs/toolkit';

import type { Feature } from '@/core/billing/entitlement';
import { isReflectivity, type ProductCode } from '@/core/radar/products';

import { selectIsArchive } from '../archive/slice';
import { selectIsUnlocked } from '../entitlement';
import { selectIsDataPlanLinked, selectLinkedAccount } from '../linkedAccounts/slice';
import { selectVisibleProductCodes } from '../panes/slice';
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
export const selectShouldSuggestDataSaver = ({ radarOptions }: RootState): boolean =>
  radarOptions.isDownloadSlow && !radarOptions.isDataSaverOn;
export const selectMinReflectivityDbz = (state: RootState) => state.radarOptions.minReflectivityDbz;
export const selectManualMotion = (state: RootState) => state.radarOptions.manualMotion;
export const selectAppliedMotion = (state: RootState) => state.radarOptions.appliedMotion;
export const selectIsStormRelative = (state: RootState): boolean =>
  selectVisibleProductCodes(state).includes('SRV');

/** The value below which the gates of a product are hidden, or null. The default is any product on screen. */
export function selectWeakEchoThreshold(state: RootState, productCode?: ProductCode): number | null {
  const productCodes = productCode ? [productCode] : selectVisibleProductCodes(state);
  return productCodes.some(isReflectivity) ? selectMinReflectivityDbz(state) : null;
}

/** The chosen provider while the tier or the linked account grants it. Undefined is the server's default. */
export function selectPreferredProviderId(state: RootState): ProviderId | undefined {
  const { providerId } = state.radarOptions;
  if (providerId === 'dataPlan' && !selectIsDataPlanLinked(state)) return undefined;
  const feature = getProviderFeature(providerId);
  return feature && !selectIsUnlocked(state, feature) ? undefined : (providerId ?? undefined);
}

export const selectIsChosenKeyRevoked = (state: RootState): boolean =>
  state.radarOptions.providerId === 'dataPlan' &&
  selectLinkedAccount(state, 'dataPlan')?.status === 'revoked';

/** Only live US radar has a choice of providers. */
export const selectRequestedProviderId = (state: RootState): ProviderId | undefined =>
  selectSite(state)?.country === 'US' && !selectIsArchive(state)
    ? selectPreferredProviderId(state)
    : undefined;

/** Storm-relative velocity without a known motion subtracts a speed of 0. */
const selectMotionField = (state: RootState, productCode: ProductCode, field: 'fromDeg' | 'speedMps') =>
  productCode === 'SRV' ? (selectAppliedMotion(state)?.[field] ?? 0) : undefined;

export const selectFrameOptions = createSelector(
  [
    selectRequestedProviderId,
    selectIsDataSaverOn,
    (state: RootState, productCode: ProductCode) => selectMotionField(state, productCode, 'fromDeg'),
    (state: RootState, productCode: ProductCode) => selectMotionField(state, productCode, 'speedMps'),
  ],
  (provider, isDataSaverOn, motionFromDeg, motionSpeedMps): FrameOptions => ({
    provider,
    dataSaver: isDataSaverOn || undefined,
    motionFromDeg,
    motionSpeedMps,
  }),
);
