import { findStation, findStorm, launchWithLayers, waitForData } from './support/featureLayers';
import { replaySamples } from './support/fixtures';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2026-10-13T00:00:30Z' });

const GREAT_LAKES = { site: 'KGRR', camera: { lat: 43.2, lon: -86.3, zoom: 6.6 } };

defineScene('replay-observations-and-probability', async (app) => {
  await launchWithLayers(app, ['observation', 'probability'], GREAT_LAKES);
  await waitForData(app, 'observation');
  await waitForData(app, 'probability');
});

defineScene('replay-observation-detail', async (app) => {
  const grandRapids = { lat: 42.88, lon: -85.52 };
  await launchWithLayers(app, ['observation'], { site: 'KGRR', camera: { ...grandRapids, zoom: 10 } });
  await app.tapMap(await findStation(app, grandRapids));
});

defineScene('replay-probability-detail', async (app) => {
  const camera = { lat: 43.14, lon: -85.55, zoom: 8.5 };
  await launchWithLayers(app, ['probability'], { site: 'KGRR', camera });
  await app.tapMap(await findStorm(app, camera));
});
