import { getOutlinePositions } from '@/core/alerts/geometry';
import type { LatLon } from '@/core/geo/greatCircle';
import type { Alert, AlertList } from '@/state/alerts/types';

import type { App } from './App';

export const OUTSIDE_WARNINGS: LatLon = { lat: 34.2, lon: -99.5 };

/** Returns the newest warning whose id starts with `idPrefix`, and the mean of its vertices. */
export async function fetchWarning(
  app: App,
  idPrefix = 'US-KTLX-TO-W',
): Promise<{ warning: Alert; center: LatLon }> {
  const { alerts } = (await (await fetch(`${app.api.url}/alerts`)).json()) as AlertList;
  const warning = alerts
    .filter((alert) => alert.id.startsWith(idPrefix))
    .sort((first, second) => second.firstIssued.localeCompare(first.firstIssued))[0]!;
  const positions = getOutlinePositions(warning).slice(1);
  const getMean = (key: keyof LatLon) =>
    positions.reduce((sum, position) => sum + position[key], 0) / positions.length;
  return { warning, center: { lat: getMean('lat'), lon: getMean('lon') } };
}

/** Answers each request for /alerts with the server's whole list after `transform`. */
export async function transformAlertList(app: App, transform: (list: AlertList) => Partial<AlertList>) {
  await app.page.route(
    (url) => url.origin === app.api.url && url.pathname === '/alerts',
    async (route) => {
      const url = new URL(route.request().url());
      url.searchParams.delete('since');
      const list = (await (await fetch(url)).json()) as AlertList;
      await route.fulfill({ json: { ...list, ...transform(list) } });
    },
  );
}

export async function waitForWarnings(app: App) {
  await app.page.getByRole('button', { name: /^\d+ warnings?$/ }).waitFor();
}

export async function openAlertList(app: App) {
  await app.page.getByTestId('alert-count').click();
  await app.page.getByRole('heading', { name: 'Warnings and watches' }).waitFor();
}
