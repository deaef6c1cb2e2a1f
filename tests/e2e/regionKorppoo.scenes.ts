import { replaySamples } from './support/fixtures';
import { defineRegionScene } from './support/regions';

replaySamples({ mode: 'replay', time: '2026-09-15T00:07:00Z' });

defineRegionScene('korppoo', 'fikor', 'REF', { lat: 60.13, lon: 21.64, zoom: 6 });
