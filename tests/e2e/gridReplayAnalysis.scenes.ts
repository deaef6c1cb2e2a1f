import { replaySamples } from './support/fixtures';
import { showGrids } from './support/gridLayers';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2026-11-04T01:00:00Z' });

defineScene('replay-grid-analysis', (app) =>
  showGrids(app, { analysis: 'shear-6km' }, { camera: { lat: 35, lon: -88, zoom: 4 } }),
);
