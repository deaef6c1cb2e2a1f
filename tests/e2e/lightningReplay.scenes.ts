import { getChip, launchWithLayers, waitForData } from './support/featureLayers';
import { replaySamples } from './support/fixtures';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2025-06-29T12:00:30Z' });

defineScene('replay-lightning', async (app) => {
  await launchWithLayers(app, ['lightning'], { site: 'KOAX', camera: { lat: 41.5, lon: -96, zoom: 5.8 } });
  await waitForData(app, 'lightning');
});

// The samples have no file from GOES-West.
defineScene('replay-lightning-partial', async (app) => {
  await launchWithLayers(app, ['lightning'], { site: 'KUDX', camera: { lat: 43, lon: -103.5, zoom: 6 } });
  await waitForData(app, 'lightning');
  await getChip(app, 'lightning').click();
});
