import { KTLX } from './support/App';
import { fillArchiveForm, getArchiveBar, openTool, waitForWindow } from './support/archive';
import { expect } from './support/fixtures';
import { waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

const MOORE_LINK = '/radar?site=KTLX&time=2013-05-20T20:16Z';
const OPTIONS = { tier: 2, position: null, state: { settings: { frames: 1 } } } as const;

defineScene('archive-form', (app) => app.launch({ ...OPTIONS, path: '/archive' }));

defineScene('archive-form-future', async (app) => {
  await app.launch({ ...OPTIONS, path: '/archive' });
  await fillArchiveForm(app, '2031-05-20T20:16');
});

defineScene('archive-locked', (app) => app.launch({ path: '/archive' }));

defineScene('archive-bad-link', (app) => app.launch({ path: '/radar?site=KHDC&time=2005-08-28T18:02Z' }));

defineScene('archive-loop-with-gap', async (app) => {
  await app.page.route('**/scans?*start=*', async (route) => {
    const response = await route.fetch();
    const scans: unknown[] = await response.json();
    const headers = { ...response.headers(), 'unreadable-volume-times': '2013-05-20T20:35:00Z' };
    await route.fulfill({ headers, json: scans.filter((_, index) => index < 2 || index > 4) });
  });
  await app.launch({ ...OPTIONS, path: MOORE_LINK });
  await waitForWindow(app);
});

defineScene('archive-loading-under-warning', async (app) => {
  let downloadCount = 0;
  await app.page.route('**/scan/data/*', (route) => (downloadCount++ < 6 ? route.continue() : undefined));
  await app.launch({ ...OPTIONS, position: undefined, path: MOORE_LINK });
  await expect(getArchiveBar(app)).toContainText(/[1-9]\d%/, { timeout: 80_000 });
});

defineScene('archive-empty-window', async (app) => {
  await app.failRequests('/scans', 404, 'empty_window');
  await app.launch({ ...OPTIONS, path: MOORE_LINK });
  await waitForWindow(app);
});

defineScene('archive-warnings', async (app) => {
  await app.launch({ ...OPTIONS, position: undefined, path: MOORE_LINK });
  await waitForWindow(app);
  await app.page.getByTestId('alert-count').click();
});

defineScene('archive-panes', async (app) => {
  await app.launch({ ...OPTIONS, camera: { ...KTLX, zoom: 8.5 }, path: MOORE_LINK });
  await waitForFrame(app);
  await openTool(app, /^Multi-pane/);
  await app.page.getByRole('button', { name: /^Pane 2: .*\d:\d\d/ }).waitFor({ timeout: 80_000 });
  await waitForWindow(app);
});

defineScene('archive-layers', async (app) => {
  const layers = { enabled: { warnings: true, stormReport: true, lightning: true, mosaic: true } };
  await app.launch({ ...OPTIONS, state: { ...OPTIONS.state, layers }, path: MOORE_LINK });
  await waitForWindow(app);
});
