import { router } from 'expo-router';

import type { LatLon } from '@/core/geo/greatCircle';
import type { ProductQuery } from '@/state/text/endpoints';

export function openOutlook({ lat, lon }: LatLon): void {
  router.push({ pathname: '/features/outlook', params: { lat, lon } });
}

/** `position` is the point of the discussion that the sheet keeps in view. */
export function openDiscussion(id: string, { lat, lon }: LatLon): void {
  router.push({ pathname: '/features/discussion', params: { id, lat, lon } });
}

export function openStormReport(id: string): void {
  router.push({ pathname: '/features/stormReport', params: { id } });
}

/** `query` is that of the list which holds the product. */
export function openTextProduct(id: string, query: ProductQuery): void {
  router.push({ pathname: '/text/product', params: { id, ...query } });
}

export function parsePosition(params: { lat?: string; lon?: string }): LatLon | undefined {
  const [lat, lon] = [Number(params.lat), Number(params.lon)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
