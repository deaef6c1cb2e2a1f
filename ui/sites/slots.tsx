export { PickRadarHint } from './PickRadarHint';
export { siteLayers } from './siteLayers';
