import { HOME } from '../support/savedLocations';
import { waitForWarnings } from './support/alerts';
import type { App, LaunchOptions } from './support/App';
import { launchWithGrids, waitForGrid, waitForGridRequests } from './support/gridLayers';
import { createLocationState } from './support/savedLocations';
import { defineScene } from './support/scenes';

/** Also saves the shared file as screenshots/<name>.image.png. */
function defineShareScene(name: string, launch: (app: App) => Promise<void>) {
  defineScene(name, async (app) => {
    await launch(app);
    await app.page.getByTestId('scan-time').waitFor();
    await app.pressButton('Tools');
    await app.pressButton(/^Share image/);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(/^Share$/)]);
    await download.saveAs(`screenshots/${name}.image.png`);
  });
}

async function launchWithWarnings(app: App, state: LaunchOptions['state'] = {}) {
  await app.launch({ state: { ...createLocationState([HOME]), ...state } });
  await waitForWarnings(app);
}

defineShareScene('share', launchWithWarnings);

defineShareScene('share-classes-light-map', (app) =>
  launchWithWarnings(app, { settings: { mapStyle: 'light' }, radar: { productCode: 'HCA' } }),
);

defineShareScene('share-layers', async (app) => {
  await launchWithGrids(app, { satellite: 'infrared', model: 'temperature' }, { isolineKinds: ['model'] });
  // The chips may collapse by themselves as they grow, until the user has chosen.
  const toggle = app.page.getByRole('button', { name: /the legends of 2 layers/ });
  await toggle.click();
  if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
  await waitForGrid(app, 'satellite');
  await waitForGrid(app, 'model');
  await waitForGridRequests(app);
});

defineScene('share-no-radar', (app) => app.launch({ path: '/share', site: null, position: null }));
