import type { LatLon } from '../geo/greatCircle';

export interface NotableEvent {
  name: string;
  kind: 'tornado' | 'hurricane' | 'wind';
  siteId: string;
  time: string;
  /** Where the storm is at `time`. */
  center: LatLon;
  zoom: number;
}

/** Newest first. */
export const NOTABLE_EVENTS: readonly NotableEvent[] = [
  {
    name: 'Mayfield, Kentucky tornado',
    kind: 'tornado',
    siteId: 'KPAH',
    time: '2021-12-11T03:27:00Z',
    center: { lat: 36.74, lon: -88.64 },
    zoom: 9,
  },
  {
    name: 'Iowa derecho',
    kind: 'wind',
    siteId: 'KDVN',
    time: '2020-08-10T17:30:00Z',
    center: { lat: 41.98, lon: -91.67 },
    zoom: 7.5,
  },
  {
    name: 'Hurricane Harvey’s landfall',
    kind: 'hurricane',
    siteId: 'KCRP',
    time: '2017-08-26T03:00:00Z',
    center: { lat: 28.0, lon: -96.9 },
    zoom: 7,
  },
  {
    name: 'Moore, Oklahoma tornado',
    kind: 'tornado',
    siteId: 'KTLX',
    time: '2013-05-20T20:16:00Z',
    center: { lat: 35.32, lon: -97.52 },
    zoom: 9.5,
  },
  {
    name: 'Joplin, Missouri tornado',
    kind: 'tornado',
    siteId: 'KSGF',
    time: '2011-05-22T22:43:00Z',
    center: { lat: 37.06, lon: -94.51 },
    zoom: 9,
  },
  {
    name: 'Tuscaloosa, Alabama tornado',
    kind: 'tornado',
    siteId: 'KBMX',
    time: '2011-04-27T22:13:00Z',
    center: { lat: 33.2, lon: -87.53 },
    zoom: 9,
  },
  {
    name: 'Hurricane Katrina’s landfall',
    kind: 'hurricane',
    siteId: 'KLIX',
    time: '2005-08-29T11:10:00Z',
    center: { lat: 29.3, lon: -89.6 },
    zoom: 6.8,
  },
  {
    name: 'Bridge Creek, Oklahoma tornado',
    kind: 'tornado',
    siteId: 'KTLX',
    time: '1999-05-03T23:56:00Z',
    center: { lat: 35.25, lon: -97.7 },
    zoom: 9,
  },
];
