import type { LatLon } from '@/core/geo/greatCircle';

import type { RootState } from '../store';

export const selectUserPosition = (_state: RootState): LatLon | null => null;
