import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import type { Schemas } from '@/services/api/types';

import type { LaunchOptions } from './support/App';
import { waitForWindow } from './support/archive';
import { expandChips } from './support/chips';
import { waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

const ONE_FRAME = { settings: { frames: 1 } };
const LAYER_IDS = [
  'lightning',
  'observation',
  'probability',
  'contour',
  'outlook',
  'statement',
  'discussion',
];
const ARCHIVE: LaunchOptions = {
  tier: 2,
  position: null,
  path: '/radar?site=KTLX&time=2013-05-20T20:16Z',
  state: ONE_FRAME,
};

defineScene('home-data-saver', async (app) => {
  await app.launch({ position: null, state: { ...ONE_FRAME, radarOptions: { isDataSaverOn: true } } });
  await waitForFrame(app);
});

defineScene('home-tier-ended', async (app) => {
  await app.launch({ state: { ...ONE_FRAME, entitlement: { cached: { ...BASE_ENTITLEMENT, tier: 2 } } } });
  await app.page.getByText('Tier 2 has ended').waitFor();
  await waitForFrame(app);
});

defineScene('home-chips-scrolling', async (app) => {
  const layers = { enabled: Object.fromEntries(LAYER_IDS.map((id) => [id, true])) };
  await app.launch({ tier: 2, state: { ...ONE_FRAME, layers } });
  await waitForFrame(app);
  await expandChips(app);
});

for (const isDetailOpen of [false, true]) {
  defineScene(`home-threat-levels-missing${isDetailOpen ? '-detail' : ''}`, async (app) => {
    await app.page.route('**/alerts/history?*', async (route) => {
      const history: Schemas['AlertHistory'] = await (await route.fetch()).json();
      const revisions = history.revisions.map((revision) => ({ ...revision, areTagsMissing: true }));
      await route.fulfill({ json: { ...history, revisions } });
    });
    await app.launch(ARCHIVE);
    await waitForWindow(app);
    await app.page.getByText('Threat levels missing').waitFor();
    if (!isDetailOpen) return;
    await app.pressButton(/Threat levels missing/);
    await app.page
      .getByRole('button', { name: /Tornado/ })
      .first()
      .click();
    await app.page.getByText('The threat level didn’t load').waitFor();
  });
}

defineScene('track-cell-out-of-date', (app) => app.launch({ path: '/tracks/cell?id=0' }));
