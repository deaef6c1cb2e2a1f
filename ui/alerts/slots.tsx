import type { MapLayerFactory } from '../map/mapLayer';
import { createAlertLayer } from './alertLayer';

export { AlertBanners } from './AlertBanners';
export { AlertCountButton } from './AlertCountButton';
export { AlertLayerRows } from './AlertLayerRows';
export { CoveringAlerts } from './CoveringAlerts';

export const alertLayers: MapLayerFactory[] = [createAlertLayer];
