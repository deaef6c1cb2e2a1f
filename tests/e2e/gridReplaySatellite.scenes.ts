import { replaySamples } from './support/fixtures';
import { showGrids } from './support/gridLayers';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2022-09-24T19:00:00Z' });

defineScene('replay-grid-satellite', (app) =>
  showGrids(app, { satellite: 'infrared' }, { camera: { lat: 24.5, lon: -82, zoom: 4.8 } }),
);
