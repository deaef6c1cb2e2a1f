import type { SavedLocation } from '@/core/savedLocations/locations';

import type { App } from './App';

/** The `state` option of a launch with `locations` saved. */
export function createLocationState(locations: Omit<SavedLocation, 'order'>[], previewId = 'current') {
  return {
    savedLocations: { items: locations.map((location, order) => ({ ...location, order })), previewId },
  };
}

/** Gives the dev entry's simulated home screen one widget for each id. Call it before the launch. */
export async function installWidgets({ page }: App, locationIds: string[]) {
  await page.addInitScript((ids) => (globalThis.coupletWidgetLocationIds = ids), locationIds);
}

export const readWidgetUpdates = ({ page }: App) =>
  page.evaluate(() => globalThis.coupletWidgetUpdates ?? []);
