import type { LatLon } from '@/core/geo/greatCircle';

export interface LocationService {
  watchPosition?(listener: (position: LatLon) => void): Promise<() => void>;
}

export const deviceLocation: LocationService = {};
