export { AlertBanners } from './AlertBanners';
export { AlertCountButton } from './AlertCountButton';
export { alertLayers } from './alertLayer';
export { AlertLayerRows } from './AlertLayerRows';
export { CoveringAlerts } from './CoveringAlerts';
