import type { Sounding, SoundingIndices, SoundingStation } from '@/state/sounding/endpoints';

import openApi from '../../server/openapi.json';

type LevelRow = [pressureHpa: number, heightAglM: number, ...measurements: (number | null)[]];

/** A row is pressure, height, temperature, dewpoint, wind direction and wind speed. */
export function createLevels(...rows: LevelRow[]): Sounding['levels'] {
  return rows.map(
    ([
      pressureHpa,
      heightAglM,
      temperatureC = null,
      dewpointC = null,
      windDirectionDeg = null,
      windSpeedMps = null,
    ]) => ({
      pressureHpa,
      heightM: heightAglM + 350,
      heightAglM,
      temperatureC,
      dewpointC,
      windDirectionDeg,
      windSpeedMps,
    }),
  );
}

export function createIndices(values: Partial<SoundingIndices> = {}): SoundingIndices {
  const names = Object.keys(openApi.components.schemas.SoundingIndices.properties);
  return { ...(Object.fromEntries(names.map((name) => [name, null])) as SoundingIndices), ...values };
}

export function createSounding(overrides: Partial<Sounding> = {}): Sounding {
  return {
    stationId: 'KOUN',
    time: '2026-05-20T12:00:00Z',
    providerName: 'Test',
    reportedLevelCount: 3,
    levels: createLevels(
      [970, 0, 25, 20, 180, 10],
      [850, 1150, 18, 10, 225, 20],
      [700, 2800, 8, -5, 270, 20],
    ),
    parcels: { surfaceBased: null, mixedLayer: null, mostUnstable: null },
    indices: createIndices(),
    ...overrides,
  };
}

export const STATIONS: SoundingStation[] = [
  { id: 'KOAX', name: 'Omaha', state: 'NE', country: 'US', lat: 41.32, lon: -96.37, lastLaunchDate: null },
  {
    id: 'KOKC',
    name: 'Oklahoma City',
    state: 'OK',
    country: 'US',
    lat: 35.33,
    lon: -97.3,
    lastLaunchDate: '1989-03-28',
  },
  { id: 'KOUN', name: 'Norman', state: 'OK', country: 'US', lat: 35.18, lon: -97.44, lastLaunchDate: null },
];
