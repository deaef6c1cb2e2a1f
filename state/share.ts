import { formatTilt, PRODUCTS } from '@/core/radar/products';
import { formatSiteId } from '@/core/sites/sites';
import { formatTime } from '@/core/time';

import { selectDisplayedNotice } from './alerts/selectors';
import { selectIsArchive } from './archive/slice';
import { selectRadarPalette } from './palettes/selectors';
import { selectDisplayedScan, selectProductLabel, selectTilt } from './radar/selectors';
import { selectSettings } from './settings';
import { selectSite } from './sites/slice';
import type { RootState } from './store';

/** The state without the places that identify the user, so that nothing drawn from it can depend on them. */
export function redactPrivateState(state: RootState): RootState {
  return {
    ...state,
    location: { ...state.location, position: null },
    savedLocations: { ...state.savedLocations, items: [] },
    map: { ...state.map, inspectedPosition: null },
  };
}

/** Why the image may lack a warning, or null. */
function selectWarningNotice(state: RootState): string | null {
  if (!state.layers.enabled.warnings) return 'Warnings not shown';
  return selectDisplayedNotice(state);
}

/** The texts and the legend of the shared image; null while the map shows no scan. */
export function selectShareCaption(state: RootState) {
  const [site, scan, tilt] = [selectSite(state), selectDisplayedScan(state), selectTilt(state)];
  if (!site || !scan) return null;
  const { units, timeDisplay } = selectSettings(state);
  const siteId = formatSiteId(site.id);
  const product = PRODUCTS[scan.productCode];
  const productName = scan.isRawVelocity ? selectProductLabel(state) : product.name;
  const timestamp = new Date(scan.scanTime).toISOString().slice(0, 16).replaceAll(/[-:]/g, '');
  return {
    siteId,
    siteName: site.name,
    product: tilt === null ? productName : `${productName} · ${formatTilt(tilt)}`,
    time: formatTime(scan.scanTime, timeDisplay),
    date: formatTime(scan.scanTime, timeDisplay, 'date'),
    isArchive: selectIsArchive(state),
    credit: scan.providerName,
    notice: selectWarningNotice(state),
    palette: selectRadarPalette(state, scan.productCode),
    unit: product.quantity[units],
    fileName: `couplet-${siteId}-${scan.productCode}-${timestamp}Z.png`,
  };
}

export type ShareCaption = NonNullable<ReturnType<typeof selectShareCaption>>;
