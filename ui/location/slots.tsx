import type { MapLayerFactory } from '../map/mapLayer';
import { createLocationLayer } from './locationLayer';

export { LocateButton } from './LocateButton';
export { LocationBanners } from './LocationBanners';

export const locationLayers: MapLayerFactory[] = [createLocationLayer];
