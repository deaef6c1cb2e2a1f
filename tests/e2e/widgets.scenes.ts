import { mkdir, writeFile } from 'node:fs/promises';

import { MINUTE_MS } from '@/core/time';

import { FAILED_FEEDS } from '../support/alerts';
import { HOME } from '../support/savedLocations';
import { fetchWarning, transformAlertList } from './support/alerts';
import type { App, LaunchOptions } from './support/App';
import { expect, test } from './support/fixtures';
import { createLocationState, installWidgets, readWidgetUpdates } from './support/savedLocations';
import { defineScene } from './support/scenes';

const SIZES = ['Small', 'Medium', 'Large', 'Lock Screen', 'Watch'];

async function launchAtWarning(app: App, latOffsetDeg = 0, options: LaunchOptions = {}) {
  const { center } = await fetchWarning(app);
  const state = createLocationState([{ ...HOME, ...center, lat: center.lat + latOffsetDeg }], HOME.id);
  await app.launch({ path: '/locations', state, ...options });
}

const STATES: Record<string, (app: App) => Promise<void>> = {
  inside: (app) => launchAtWarning(app),
  nearby: (app) => launchAtWarning(app, -0.45),
  async clear(app) {
    await transformAlertList(app, () => ({ alerts: [] }));
    await app.launch({ path: '/locations' });
  },
  async 'feed-failed'(app) {
    await transformAlertList(app, () => ({ feeds: FAILED_FEEDS }));
    await launchAtWarning(app);
  },
  async 'feed-failed-empty'(app) {
    await transformAlertList(app, () => ({ alerts: [], feeds: FAILED_FEEDS }));
    await launchAtWarning(app);
  },
  async stale(app) {
    await transformAlertList(app, () => ({ alerts: [] }));
    const api = { ...app.api, clockOffsetMs: app.api.clockOffsetMs + 20 * MINUTE_MS };
    await launchAtWarning(Object.assign(app, { api }));
  },
  async offline(app) {
    await app.failRequests('/', null);
    await app.launch({ path: '/locations' });
  },
  unconfigured: (app) => app.launch({ path: '/locations', site: null, position: null }),
};

for (const [name, arrange] of Object.entries(STATES)) {
  test(`widget-${name}`, async ({ app, page }) => {
    await arrange(app);
    for (const size of SIZES) {
      await page.getByRole('radio', { name: size }).click({ timeout: 60_000 });
      const path = `screenshots/widget-${name}.${size.replace(' ', '-').toLowerCase()}.png`;
      await page.getByTestId('widget-preview').screenshot({ path, timeout: 60_000 });
    }
  });
}

defineScene('widget-section', async (app) => {
  await launchAtWarning(app);
  await app.page.getByTestId('widget-preview').waitFor({ timeout: 60_000 });
  await app.page.getByText(/^Your phone decides/).scrollIntoViewIfNeeded();
});

test('widget-thumbnail', async ({ app }) => {
  await installWidgets(app, [HOME.id]);
  await launchAtWarning(app, 0, { path: '/' });
  await expect.poll(() => readWidgetUpdates(app), { timeout: 60_000 }).not.toHaveLength(0);
  const { frames, overlays } = (await readWidgetUpdates(app))[0]!.snapshots[0]!;
  await mkdir('screenshots', { recursive: true });
  await writeFile('screenshots/widget-thumbnail.frame.jpg', frames[0]!.image, 'base64');
  await writeFile('screenshots/widget-thumbnail.overlay.png', overlays[0]!, 'base64');
});
