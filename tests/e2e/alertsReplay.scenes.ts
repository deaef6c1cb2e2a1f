import { openAlertList } from './support/alerts';
import { replaySamples } from './support/fixtures';
import { defineScene } from './support/scenes';
import { expandSheet } from './support/sheets';

replaySamples({ mode: 'replay', time: '2023-01-12T19:06:00Z' });

const AUTAUGA = { lat: 32.7, lon: -86.3, zoom: 8 };

defineScene('alerts-replay-list', async (app) => {
  await app.launch({ site: 'KBMX', camera: AUTAUGA, position: null });
  await openAlertList(app);
});

defineScene('alerts-replay-text', async (app) => {
  await app.launch({ site: 'KBMX', camera: AUTAUGA, position: null, path: '/alerts/US-KBMX-TO-W-29' });
  await app.page.getByTestId('alert-text').waitFor();
  await expandSheet(app);
});
