import { GRID_KINDS } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { formatTilt, PRODUCTS } from '@/core/radar/products';
import { formatSiteId } from '@/core/sites/sites';
import { formatTime } from '@/core/time';

import { selectDisplayedNotice } from './alerts/selectors';
import { selectIsArchive } from './archive/slice';
import { selectProductId } from './grids/options';
import { selectSourceName } from './grids/sourceName';
import { selectGridStatus } from './grids/status';
import { selectRadarPalette } from './palettes/selectors';
import type { PaneIndex } from './panes/slice';
import { PANE_SELECTORS } from './radar/selectors';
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

/** Names each gridded layer on the map with its own time, so that a forecast is not taken for the radar. */
export function selectGridCaptions(state: RootState): string[] {
  return GRID_KINDS.flatMap((kind) => {
    const { validTimeMs } = selectGridStatus(state, kind);
    if (validTimeMs === null) return [];
    const time = formatTime(validTimeMs, selectSettings(state).timeDisplay, 'full');
    return [PRODUCT_STYLES[selectProductId(state, kind)].label, selectSourceName(state, kind), time].join(
      ' · ',
    );
  });
}

/** The texts and the legend of one pane in the shared image; null while that pane shows no scan. */
export function selectShareCaption(state: RootState, paneIndex: PaneIndex = 0) {
  const { selectDisplayedScan, selectProductLabel, selectTilt } = PANE_SELECTORS[paneIndex];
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
    gridCaptions: selectGridCaptions(state),
    notice: selectWarningNotice(state),
    palette: selectRadarPalette(state, scan.productCode),
    unit: product.quantity[units],
    fileName: `couplet-${siteId}-${scan.productCode}-${timestamp}Z.png`,
  };
}

export type ShareCaption = NonNullable<ReturnType<typeof selectShareCaption>>;
