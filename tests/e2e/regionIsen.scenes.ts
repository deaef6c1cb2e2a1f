import { replaySamples } from './support/fixtures';
import { defineRegionScene } from './support/regions';

replaySamples({ mode: 'replay', time: '2026-09-16T11:56:00Z' });

defineRegionScene('isen', 'deisn', 'REF', { lat: 48.17, lon: 11.7, zoom: 7 });
