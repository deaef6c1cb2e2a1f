import { replaySamples } from './support/fixtures';
import { defineRegionScene } from './support/regions';

replaySamples({ mode: 'replay', time: '2026-07-17T19:35:00Z' });

const CAMERA = { lat: 41.6, lon: -87.7, zoom: 7 };

defineRegionScene('chicago', 'KLOT', 'REF', CAMERA);
defineRegionScene('chicago-hydrometeors', 'KLOT', 'HCA', CAMERA);
