export { radarLayers } from './radarLayer';
