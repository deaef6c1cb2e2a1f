// The stored radar and sounding state: choices, and the responses that an offline launch shows.
import { z } from 'zod';

import { PRODUCT_CODES } from '@/core/radar/products';

import type { SoundingIndices } from '../sounding/endpoints';
import { filterItems, filterMembers, positionShape, timeSchema } from './filters';

const optionalNumber = z.number().nullable();
const productCodeSchema = z.enum(PRODUCT_CODES);

export const scanListSchema = filterItems(
  z.object({
    siteId: z.string(),
    productCode: productCodeSchema,
    tilt: z.number(),
    scanTime: timeSchema,
    providerId: z.string(),
    providerName: z.string(),
    radialCount: z.int(),
    gateCount: z.int(),
    gateStartM: z.number(),
    gateSizeM: z.number(),
    radialWidthDeg: z.number(),
    isRawVelocity: z.boolean(),
    dataPath: z.string(),
  }),
);

export const storedRadar = filterMembers({
  productCode: productCodeSchema,
  previousProductCode: productCodeSchema,
  tilt: z.number(),
  loops: filterItems(z.object({ key: z.string(), scans: scanListSchema })),
  isPanelCollapsed: z.boolean(),
});

const stationShape = { id: z.string(), name: z.string(), state: z.string().nullable(), ...positionShape };

const siteSchema = z.object({
  ...stationShape,
  country: z.string(),
  network: z.string(),
  elevationM: optionalNumber,
  towerHeightM: optionalNumber,
  rangeM: z.number(),
  providerIds: z.array(z.string()),
  validFrom: timeSchema.nullable(),
  validUntil: timeSchema.nullable(),
});

export const storedSites = filterMembers({
  selectedId: z.string(),
  favoriteIds: filterItems(z.string()),
  // The bundled list replaces a list with a corrupt site.
  fetchedSites: z.array(siteSchema).min(1),
});

const levelSchema = z.object({
  pressureHpa: z.number(),
  heightM: optionalNumber,
  heightAglM: z.number(),
  temperatureC: optionalNumber,
  dewpointC: optionalNumber,
  windDirectionDeg: optionalNumber,
  windSpeedMps: optionalNumber,
});

const parcelPointSchema = z.object({
  pressureHpa: z.number(),
  temperatureC: z.number(),
  virtualTemperatureC: z.number(),
  environmentVirtualTemperatureC: z.number(),
});

const parcelKindSchema = z.enum(['surfaceBased', 'mixedLayer', 'mostUnstable']);
const parcelSchema = z.object({ path: z.array(parcelPointSchema), isTruncated: z.boolean() });

export const storedSounding = filterMembers({
  stations: filterItems(
    z.object({ ...stationShape, country: z.string().nullable(), lastLaunchDate: timeSchema.nullable() }),
  ),
  chosenStationId: z.string(),
  parcelKind: parcelKindSchema,
  isComparing: z.boolean(),
  lastViewed: z.object({
    stationId: z.string(),
    time: timeSchema,
    providerName: z.string(),
    reportedLevelCount: z.int(),
    levels: z.array(levelSchema).min(1),
    parcels: z.record(parcelKindSchema, parcelSchema.nullable()),
    // The index names exist only as a type. An absent index is shown as missing.
    indices: z.record(z.string(), optionalNumber).transform((indices) => indices as SoundingIndices),
  }),
});
