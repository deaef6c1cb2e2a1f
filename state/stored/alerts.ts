import { z } from 'zod';

import type { Alert } from '../alerts/types';
import { filterEntries, filterMembers, timeMsSchema, timeSchema } from './filters';

const optionalText = z.string().nullable();
const threatLevelSchema = z.literal([0, 1, 2, 3]);

function isCoordinateArray(value: unknown, depth: number): boolean {
  if (!Array.isArray(value)) return false;
  if (depth > 0) return value.every((item) => isCoordinateArray(item, depth - 1));
  return Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

// A schema for each vertex would delay the launch during an outbreak.
const polygonSchema = z.custom<Alert['polygon']>((value) => isCoordinateArray(value, 3));

const hazardsSchema = z.object({
  hailIn: z.number().nullable(),
  isHailUpperBound: z.boolean(),
  windMph: z.number().nullable(),
  isWindUpperBound: z.boolean(),
  tornado: optionalText,
  waterspout: optionalText,
  flashFlood: optionalText,
  snowSquall: optionalText,
  damageThreat: optionalText,
  riskColor: optionalText,
  motion: z
    .object({
      time: timeSchema,
      headingDeg: z.number(),
      speedMps: z.number(),
      positions: z.array(z.tuple([z.number(), z.number()])),
    })
    .nullable(),
});

const alertSchema = z.object({
  id: z.string(),
  kind: z.enum(['warning', 'watch', 'statement']),
  event: z.string(),
  title: z.string(),
  phenomenon: z.enum([
    'tornado',
    'extremeWind',
    'thunderstorm',
    'flashFlood',
    'snowSquall',
    'marine',
    'hurricane',
    'stormSurge',
    'tropicalStorm',
    'other',
  ]),
  threatLevel: threatLevelSchema,
  rank: z.number(),
  office: z.string(),
  country: z.string(),
  areaNames: z.string(),
  firstIssued: timeSchema,
  issued: timeSchema,
  expires: timeSchema,
  polygon: polygonSchema,
  isPolygonComplete: z.boolean(),
  text: z.string(),
  hazards: hazardsSchema,
  previous: z
    .object({
      threatLevel: threatLevelSchema,
      expires: timeSchema,
      hazards: hazardsSchema,
      areaRatio: z.number().nullable(),
    })
    .nullable(),
});

/** All or nothing: given the cursor of a list that lacks an alert, the server would never send that alert again. */
export const storedAlertList = z.object({
  alerts: z.array(alertSchema),
  cursor: z.object({ bbox: optionalText, version: z.number(), etag: optionalText }).nullable(),
});

const feedSchema = z.object({
  id: z.string(),
  country: z.string(),
  credit: z.string(),
  isEnabled: z.boolean(),
  isAvailable: z.boolean(),
  updated: timeSchema.nullable(),
});

/** All or nothing: a response time without its feeds would hide a failed feed. */
export const storedAlertHealth = z.object({
  feeds: z.array(feedSchema),
  respondedMs: timeMsSchema.nullable(),
});

export const storedAlertBanners = filterMembers({
  announcedById: filterEntries(z.string(), z.object({ threatLevel: threatLevelSchema, expires: timeSchema })),
});
