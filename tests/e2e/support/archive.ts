import type { App } from './App';
import { expect } from './fixtures';

export const getArchiveBar = (app: App) => app.page.getByTestId('archive-bar');

export async function openTool(app: App, name: RegExp) {
  await app.pressButton('Tools');
  await app.pressButton(name);
}

/** Fills the open Archive page in UTC. `time` is such as 2005-08-28T18:02. */
export async function fillArchiveForm({ page }: App, time: string, siteId?: string) {
  await page.getByRole('radio', { name: 'UTC' }).click();
  await page.getByLabel('Date', { exact: true }).fill(time.slice(0, 10));
  await page.getByLabel('Time', { exact: true }).fill(time.slice(11));
  if (!siteId) return;
  await page.getByRole('button', { name: /Radar$/ }).click();
  await page.getByLabel('Search by ID, name or region').fill(siteId);
  await page
    .getByRole('button', { name: new RegExp(siteId) })
    .last()
    .click();
}

export async function waitForWindow(app: App) {
  await expect(getArchiveBar(app)).toContainText(/\d\d( [AP]M)? to \d/, { timeout: 80_000 });
}
