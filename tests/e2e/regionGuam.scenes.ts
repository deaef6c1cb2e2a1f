import { replaySamples } from './support/fixtures';
import { defineRegionScene } from './support/regions';

replaySamples({ mode: 'replay', time: '2023-05-23T21:48:00Z' });

defineRegionScene('guam', 'PGUA', 'VEL', { lat: 13.3, lon: 145.2, zoom: 6.5 });
