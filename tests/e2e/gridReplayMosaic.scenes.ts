import { replaySamples } from './support/fixtures';
import { showGrids } from './support/gridLayers';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2026-08-21T00:02:00Z' });

defineScene('replay-grid-mosaic', (app) =>
  showGrids(app, { mosaic: 'composite-reflectivity' }, { camera: { lat: 30, lon: -108, zoom: 4.2 } }),
);
