import type { App, LaunchOptions } from './App';

export async function openSounding(app: App, options: LaunchOptions = {}) {
  await app.launch({ tier: 2, path: '/sounding', ...options });
  await app.page.getByTestId('launch-time').waitFor();
}

export async function waitForCharts(app: App) {
  // The first sounding of a server waits for the import of MetPy.
  await app.page.getByTestId('skew-t-cursor').waitFor({ timeout: 60_000 });
  await app.page.getByRole('progressbar').waitFor({ state: 'detached' });
}

/** `date` is in UTC, as YYYY-MM-DD, and `launch` is a label such as 00Z. */
export async function chooseLaunch(app: App, date: string, launch: string) {
  await app.page.getByTestId('launch-time').click();
  await app.page.getByLabel('Date', { exact: true }).fill(date);
  await app.page.getByRole('radio', { name: launch }).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await waitForCharts(app);
}
