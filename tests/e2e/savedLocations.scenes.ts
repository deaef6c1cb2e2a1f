import { FAILED_FEEDS } from '../support/alerts';
import { CABIN, HOME, WORK } from '../support/savedLocations';
import { fetchWarning, transformAlertList, waitForWarnings } from './support/alerts';
import type { App, LaunchOptions } from './support/App';
import { expect } from './support/fixtures';
import { createLocationState } from './support/savedLocations';
import { defineScene } from './support/scenes';

const LONG_NAME = 'Grandma and Grandpa’s place by the lake';

async function launchWithLocations(app: App, options: LaunchOptions = {}) {
  const { center } = await fetchWarning(app);
  const school = { id: 'school', name: 'School', lat: center.lat + 0.08, lon: center.lon + 0.3 };
  const state = createLocationState(
    [{ ...HOME, ...center }, school, WORK, { ...CABIN, name: LONG_NAME }],
    HOME.id,
  );
  const camera = { ...center, lat: center.lat - 0.15, zoom: 8.6 };
  await app.launch({ path: '/locations', camera, state, ...options });
  return center;
}

const waitForPreview = ({ page }: App) => page.getByTestId('widget-preview').waitFor({ timeout: 60_000 });

defineScene('locations-empty', async (app) => {
  await app.launch({ path: '/locations', position: null });
  await waitForPreview(app);
});

defineScene('locations-list', async (app) => {
  await launchWithLocations(app);
  await waitForPreview(app);
  await app.pressButton('Add my position');
  await app.pressButton('Options for Norman');
  await app.pressButton('Move up');
});

defineScene('locations-reordered-and-undo', async (app) => {
  await launchWithLocations(app);
  await waitForPreview(app);
  const handle = (await app.page.getByTestId('drag-handle').nth(2).boundingBox())!;
  const steps = Array.from({ length: 13 }, (_, index) => [
    { x: handle.x + 22, y: handle.y + 32 - 20 * index },
  ]);
  await app.touch(steps, 400);
  await expect(app.page.getByRole('radiogroup', { name: 'Widget location' })).toHaveText(/Work.*School/);
  await app.pressButton('Options for School');
  await app.pressButton('Delete');
});

defineScene('locations-feed-failed', async (app) => {
  await transformAlertList(app, () => ({ feeds: FAILED_FEEDS }));
  await launchWithLocations(app);
  await waitForPreview(app);
});

defineScene('locations-pin', async (app) => {
  await launchWithLocations(app);
  await app.pressButton('Drop a pin');
  await expect(app.page.getByRole('textbox', { name: 'Name' })).not.toHaveValue('');
});

defineScene('locations-rename-invalid', async (app) => {
  await launchWithLocations(app, { path: `/locations/edit?id=${WORK.id}` });
  await app.page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await app.pressButton('Save');
});

defineScene('locations-widget-link', async (app) => {
  await launchWithLocations(app, { path: `/locations/open?id=${WORK.id}` });
  await expect(app.page.getByTestId('site-header')).toContainText(/KINX.*\d:\d\d/);
  await expect(app.page).not.toHaveURL(/locations/);
});

defineScene('locations-arrival', async (app) => {
  const { warning } = await fetchWarning(app);
  await launchWithLocations(app, { path: `/alerts/${warning.id}` });
  await app.page.getByText('Home is inside this warning').waitFor();
});

defineScene('locations-map', async (app) => {
  await launchWithLocations(app, { path: '/' });
  await waitForWarnings(app);
  await app.page.getByTestId('scan-time').waitFor();
});
