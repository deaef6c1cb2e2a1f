import { createSelector } from '@reduxjs/toolkit';

import { getCountryName, getRegionName } from '@/core/sites/regionNames';
import { isTerminalRadar } from '@/core/sites/sites';

import { selectOutages } from './availability';
import { selectOperatingSites } from './slice';

const OUTAGE_LABELS = { no_recent_data: 'Down', feed_not_licensed: 'Unavailable' };

export const selectPickerItems = createSelector([selectOperatingSites, selectOutages], (sites, outages) =>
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
