import { HOME } from '../support/savedLocations';
import { waitForWarnings } from './support/alerts';
import type { App, LaunchOptions } from './support/App';
import { createLocationState } from './support/savedLocations';
import { defineScene } from './support/scenes';

/** Also saves the shared file as screenshots/<name>.image.png. */
function defineShareScene(name: string, state: LaunchOptions['state']) {
  defineScene(name, async (app: App) => {
    await app.launch({ state: { ...createLocationState([HOME]), ...state } });
    await app.page.getByTestId('scan-time').waitFor();
    await waitForWarnings(app);
    await app.pressButton('Tools');
    await app.pressButton(/^Share image/);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(/^Share$/)]);
    await download.saveAs(`screenshots/${name}.image.png`);
  });
}

defineShareScene('share', {});
defineShareScene('share-classes-light-map', {
  settings: { mapStyle: 'light' },
  radar: { productCode: 'HCA' },
});

defineScene('share-no-radar', (app) => app.launch({ path: '/share', site: null, position: null }));
