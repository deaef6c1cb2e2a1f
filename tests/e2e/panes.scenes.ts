import { type App, type LaunchOptions, NORMAN } from './support/App';
import { openTool } from './support/archive';
import { expect } from './support/fixtures';
import { waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

const LAYER_IDS = ['warnings', 'lightning', 'observation', 'probability', 'contour', 'outlook'];

async function openPanes(app: App, state: LaunchOptions['state'] = {}) {
  const camera = { ...NORMAN, zoom: 9 };
  await app.launch({ tier: 1, position: null, camera, state: { settings: { frames: 3 }, ...state } });
  await waitForFrame(app);
  await openTool(app, /^Multi-pane/);
}

const waitForSecondPane = ({ page }: App) =>
  page.getByRole('button', { name: /^Pane 2: .*\d:\d\d/ }).waitFor({ timeout: 80_000 });

defineScene('panes', async (app) => {
  await openPanes(app);
  await waitForSecondPane(app);
});

defineScene('panes-inspector', async (app) => {
  await openPanes(app);
  await waitForSecondPane(app);
  await app.touch([[{ x: 210, y: 220 }]], 700);
});

defineScene('panes-missing-product', async (app) => {
  await app.page.route('**/scan?*product=VEL*', (route) => route.fulfill({ status: 422, json: {} }));
  await openPanes(app, { settings: { frames: 3, mapStyle: 'light' } });
});

defineScene('chips-collapsed', async (app) => {
  await app.failRequests('/lightning', 502);
  const layers = { enabled: Object.fromEntries(LAYER_IDS.map((id) => [id, true])) };
  await app.launch({ tier: 2, position: null, state: { settings: { frames: 1 }, layers } });
  await waitForFrame(app);
});

defineScene('data-plan-revoked', async (app) => {
  const linkedAccounts = { dataPlan: { label: '1234', status: 'revoked' } };
  await app.launch({ position: null, state: { radarOptions: { providerId: 'dataPlan' }, linkedAccounts } });
  await waitForFrame(app);
});

defineScene('panes-four-loaded', async (app) => {
  await app.page.setViewportSize({ width: 1080, height: 810 });
  await openPanes(app, { settings: { frames: 1 } });
  await expect(app.page.getByRole('button', { name: /^Pane \d: .*\d:\d\d/ })).toHaveCount(4, {
    timeout: 80_000,
  });
  await app.touch([[{ x: 270, y: 180 }]], 700);
  await expect(app.page.getByTestId('pane-value').last()).toContainText('dB');
});
