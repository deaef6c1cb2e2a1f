export { inspectorLayers } from './crosshairLayer';
