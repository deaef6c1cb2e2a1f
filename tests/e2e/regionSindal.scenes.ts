import { replaySamples } from './support/fixtures';
import { defineRegionScene } from './support/regions';

replaySamples({ mode: 'replay', time: '2026-09-14T09:49:00Z' });

defineRegionScene('sindal', 'dksin', 'REF', { lat: 57.49, lon: 10.14, zoom: 7.5 });
