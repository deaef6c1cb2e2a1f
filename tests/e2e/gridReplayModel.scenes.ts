import { replaySamples } from './support/fixtures';
import { showGrids } from './support/gridLayers';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2026-10-12T18:00:00Z' });

defineScene('replay-grid-model', (app) =>
  showGrids(app, { model: 'temperature' }, { camera: { lat: 20, lon: 0, zoom: 3 }, modelId: 'gfs' }),
);
