import { replaySamples } from './support/fixtures';
import { showGrids } from './support/gridLayers';
import { defineScene } from './support/scenes';

replaySamples({ mode: 'replay', time: '2026-10-13T04:34:00Z' });

defineScene('replay-grid-contour', (app) =>
  showGrids(app, { contour: 'rotation-track-1h' }, { camera: { lat: 47.6, lon: -88, zoom: 6.5 } }),
);
