import { MINUTE_MS } from '@/core/time';
import type { Alert, AlertList } from '@/state/alerts/types';

export const NOW_MS = Date.parse('2026-05-20T21:00:00Z');
export const MOORE = { lat: 35.34, lon: -97.49 };

export const getTimeAfter = (minuteCount: number) => new Date(NOW_MS + minuteCount * MINUTE_MS).toISOString();

export function createBox(west: number, south: number, east: number, north: number): Alert['polygon'] {
  // prettier-ignore
  return [[[[west, south], [east, south], [east, north], [west, north], [west, south]]]];
}

export function createHazards(overrides: Partial<Alert['hazards']> = {}): Alert['hazards'] {
  return {
    hailIn: null,
    isHailUpperBound: false,
    windMph: null,
    isWindUpperBound: false,
    tornado: null,
    waterspout: null,
    flashFlood: null,
    snowSquall: null,
    damageThreat: null,
    riskColor: null,
    motion: null,
    ...overrides,
  };
}

/** A tornado warning over MOORE, in effect for 30 minutes from NOW_MS. */
export function createAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'tornado',
    kind: 'warning',
    event: 'Tornado Warning',
    title: 'Tornado Warning',
    phenomenon: 'tornado',
    threatLevel: 0,
    rank: 2400,
    office: 'NWS Norman OK',
    country: 'US',
    areaNames: 'Cleveland, OK',
    firstIssued: getTimeAfter(-5),
    issued: getTimeAfter(-5),
    expires: getTimeAfter(30),
    polygon: createBox(-97.6, 35.25, -97.3, 35.45),
    isPolygonComplete: true,
    text: 'A tornado was located near Moore.',
    hazards: createHazards(),
    previous: null,
    ...overrides,
  };
}

export function createThunderstormWarning(overrides: Partial<Alert> = {}): Alert {
  const event = 'Severe Thunderstorm Warning';
  const polygon = createBox(-97.8, 35.1, -97.1, 35.6);
  return createAlert({
    id: 'thunderstorm',
    event,
    title: event,
    phenomenon: 'thunderstorm',
    rank: 2070,
    polygon,
    ...overrides,
  });
}

type Feed = AlertList['feeds'][number];

export function createFeed(overrides: Partial<Feed> = {}): Feed {
  const status = { isEnabled: true, isAvailable: true, updated: getTimeAfter(0) };
  return { id: 'nws', country: 'US', credit: 'Source: NWS', ...status, ...overrides };
}

export function createAlertList(alerts: Alert[], overrides: Partial<AlertList> = {}): AlertList {
  return { version: 1, alerts, unchangedIds: [], feeds: [createFeed()], ...overrides };
}

export const FAILED_FEEDS = [createFeed({ isAvailable: false, updated: getTimeAfter(-48) })];
