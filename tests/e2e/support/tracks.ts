import { expect } from '@playwright/test';

import { getDestination } from '@/core/geo/greatCircle';
import { compareThreat, createCell } from '@/core/tracks/cells';
import type { Schemas } from '@/services/api/types';

import type { App } from './App';
import { waitForFrame } from './radar';

/** Opens the map on the most dangerous cell of KTLX's newest volume, and returns that cell. */
export async function launchOnCell(app: App, zoom = 8.5) {
  const response = await app.page.request.get(`${app.api.url}/tracks?site=KTLX`, { timeout: 60_000 });
  const { volumes }: Schemas['TrackPage'] = await response.json();
  const cell = volumes.at(-1)!.tracks.flatMap(createCell).sort(compareThreat)[0]!;
  const tracksResponse = app.page.waitForResponse(/\/tracks\?/, { timeout: 60_000 });
  await app.launch({ camera: { ...getDestination(cell, 150, 12_000), zoom } });
  await tracksResponse;
  await waitForFrame(app);
  return cell;
}

export async function openDistanceTool(app: App) {
  await app.pressButton('Tools');
  await app.pressButton(/^Distance/);
  await expect(app.page.getByText('Tap the first point')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Tools' })).toHaveCount(0);
}
