import type { BasemapService } from '@/services/basemap';

export const browserBasemap: BasemapService = {};
