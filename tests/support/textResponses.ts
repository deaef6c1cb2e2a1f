import type { Tier } from '@/core/billing/entitlement';
import type { Schemas } from '@/services/api/types';
import { type PaidLayerId, setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';

import { createFakeServices } from './fakeServices';
import { CENTER, formatPastTime, NOW_MS, VIEWPORT } from './featureResponses';
import { startStore } from './startStore';

function createSquare(radiusDeg: number) {
  const corners = [-1, 1, 1, -1, -1].map((east, index): [number, number] => [
    CENTER.lon + radiusDeg * east,
    CENTER.lat + radiusDeg * (index === 2 || index === 3 ? 1 : -1),
  ]);
  return [[corners]];
}

/** `radii` maps each label to the radius of its area in degrees. */
export function createOutlook(radii: Record<string, number>, times: Partial<Schemas['Outlook']> = {}) {
  const features = Object.entries(radii).map(([label, radiusDeg]) => ({
    geometry: { coordinates: createSquare(radiusDeg) },
    properties: { label },
  }));
  const period = { issued: formatPastTime(60), validFrom: formatPastTime(55), expires: formatPastTime(-900) };
  return { features, note: null, ...period, ...times };
}

export const createOutlookBody = (...outlooks: object[]) => ({ outlooks, credit: 'Test center' });

export function createProduct(values: Partial<Schemas['TextProduct']> = {}): Schemas['TextProduct'] {
  return {
    id: 'discussion-655',
    type: 'discussion',
    title: 'Mesoscale Discussion 655',
    office: 'Storm Prediction Center',
    issued: formatPastTime(30),
    expires: formatPastTime(-60),
    summary: 'Severe potential, Watch likely',
    areaNames: 'Central Oklahoma',
    text: 'SUMMARY...Supercells are expected to develop along the dryline during\nthe next hour.',
    areaPolygon: null,
    outlook: null,
    watchProbabilityPercent: 80,
    credit: 'Test center',
    ...values,
  };
}

export function createDiscussion(values: Partial<Schemas['TextProduct']> = {}) {
  const properties = createProduct(values);
  return { id: properties.id, geometry: { coordinates: createSquare(0.1) }, properties };
}

export function createStormReport(ageMin: number, values: Partial<Schemas['StormReport']> = {}) {
  const properties: Schemas['StormReport'] = {
    type: 'hail',
    name: 'Hail',
    time: formatPastTime(ageMin),
    sizeMm: 44.45,
    speedMps: null,
    magnitudeText: null,
    isMeasured: false,
    location: '2 W Moore, OK',
    source: 'Trained Spotter',
    office: 'NWS Norman OK',
    remark: 'Windows are broken.',
    ...values,
  };
  return {
    id: `${properties.type}-${ageMin}`,
    geometry: { coordinates: [CENTER.lon, CENTER.lat] },
    properties,
  };
}

/** Switches a layer on over Oklahoma. Use it with fake timers. */
export async function startTextLayer(id: PaidLayerId, data: object, tier: Tier = 2) {
  jest.setSystemTime(NOW_MS);
  const services = createFakeServices({ tier });
  const path = `/layer/${id}`;
  services.server.handlers.set(path, () => ({ data }));
  const { store } = await startStore(services);
  [setViewport(VIEWPORT), setLayerEnabled({ id, isEnabled: true })].forEach((action) =>
    store.dispatch(action),
  );
  await jest.advanceTimersByTimeAsync(500);
  return {
    store,
    services,
    setData: (next: object) => services.server.handlers.set(path, () => ({ data: next })),
    disconnect: () => services.server.handlers.delete(path),
    getParams: () => services.server.getRequests(path).map((request) => request.params),
  };
}
