import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCountryName, getRegionName } from '@/core/sites/regionNames';
import { isTerminalRadar } from '@/core/sites/sites';

import { selectIsArchive } from '../archive/slice';
import type { RootState } from '../store';
import { selectOutages, type SiteOutage } from './availability';
import { type RadarSite, selectDisplayedSites } from './slice';

const OUTAGE_LABELS = { no_recent_data: 'Down', feed_not_licensed: 'Unavailable' };

/** Keeps the identity of the result while `sites` and `outages` keep theirs. */
export const getPickerItems = weakMapMemoize((sites: RadarSite[], outages?: Map<string, SiteOutage>) =>
  sites.map((site) => {
    const reason = outages?.get(site.id)?.reason;
    return {
      ...site,
      description: isTerminalRadar(site) ? `${getRegionName(site)} · TDWR` : getRegionName(site),
      keywords: `${site.state ?? ''} ${getCountryName(site.country)}`,
      problem: reason && OUTAGE_LABELS[reason],
      isMinor: isTerminalRadar(site) || reason !== undefined,
    };
  }),
);

/** Today's outages say nothing about the archive's date. */
export const selectPickerItems = (state: RootState) =>
  getPickerItems(selectDisplayedSites(state), selectIsArchive(state) ? undefined : selectOutages(state));
