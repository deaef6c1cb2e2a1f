import type { App } from './App';
import { expect } from './fixtures';

/** Signs in on the Accounts page with a test login of `server/dev/reports/spotter_network.py`. */
export async function signInSpotter(app: App, username = 'spotter', password = 'couplet') {
  await app.page.getByLabel('Username').fill(username);
  await app.page.getByLabel('Password', { exact: true }).fill(password);
  await app.pressButton('Sign in');
}

export async function chooseOption(app: App, name: string | RegExp) {
  await app.page.getByRole('radio', { name }).last().click();
}

/** From the map, through the form and the review, and back to the map. */
export async function submitRainReport(app: App) {
  await app.pressButton(/^Report$/);
  await chooseOption(app, 'mPING');
  await app.pressButton('Rain/Snow');
  await chooseOption(app, /^Rain$/);
  await app.pressButton('Review');
  await app.pressButton(/(Send|Queue) report/);
  await expect(app.page.getByRole('heading', { name: 'Review' })).toBeHidden();
}

export async function waitForStoredMenu(app: App) {
  await app.page.waitForFunction(() => localStorage['simulated:persist:reports']?.includes('Rain/Snow'));
}
