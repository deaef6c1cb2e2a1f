// The stored options of the map and its layers.
import { z } from 'zod';

import { HAZARDS } from '@/core/features/storms';
import { MAX_ZOOM } from '@/core/geo/mercator';
import { GRID_KINDS } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { PRODUCT_CODES } from '@/core/radar/products';
import { OUTLOOK_TYPES } from '@/core/text/outlooks';

import { STRIKE_HISTORY_CHOICES_MIN } from '../features/options';
import { REPORT_HISTORY_CHOICES_H } from '../text/options';
import { createKeySchema, filterEntries, filterMembers, timeMsSchema } from './filters';

export const storedSettings = filterMembers({
  units: z.enum(['metric', 'imperial']),
  frames: z.int().positive(),
  loopMs: z.number().positive(),
  smoothing: z.boolean(),
  mapStyle: z.enum(['dark', 'light']),
  baseMap: z.enum(['standard', 'satellite', 'transportation']),
  appearance: z.enum(['system', 'light', 'dark']),
  timeDisplay: z.enum(['local', 'utc']),
});

export const storedLayers = filterMembers({
  enabled: filterEntries(z.string(), z.boolean()),
  opacities: filterEntries(z.string(), z.number().min(0).max(1)),
});

export const storedMap = filterMembers({
  camera: z.object({ x: z.number(), y: z.number().min(0).max(1), zoom: z.number().min(0).max(MAX_ZOOM) }),
});

const paneSchema = z.object({ productCode: z.enum(PRODUCT_CODES), tilt: z.number().nullable() });

export const storedPanes = filterMembers({ extraPanes: filterEntries(z.enum(['1', '2', '3']), paneSchema) });

export const storedRadarOptions = filterMembers({
  providerId: z.enum(['noaa', 'nws', 'iowa', 'dataPlan']),
  isDataSaverOn: z.boolean(),
  minReflectivityDbz: z.number(),
  appliedMotion: z.object({
    fromDeg: z.number(),
    speedMps: z.number(),
    source: z.enum(['manual', 'warning', 'tracks']),
    siteId: z.string().nullable(),
    confirmedMs: timeMsSchema,
  }),
});

export const storedGridOptions = filterMembers({
  products: filterEntries(z.enum(GRID_KINDS), createKeySchema(PRODUCT_STYLES)),
  fields: filterEntries(
    z.enum(['analysis', 'model']),
    z.object({ display: z.enum(['fill', 'isolines']), hasBarbs: z.boolean() }),
  ),
  modelId: z.enum(['hrrr', 'rap', 'rrfs', 'gfs', 'ecmwf']),
});

export const storedFeatureOptions = filterMembers({
  stationProduct: z.enum(['plot', 'temperature', 'dewpoint', 'wind']),
  hazard: z.enum(HAZARDS),
  strikeHistoryMin: z.literal(STRIKE_HISTORY_CHOICES_MIN),
});

export const storedTextOptions = filterMembers({
  outlook: z
    .object({ type: createKeySchema(OUTLOOK_TYPES), day: z.int().positive() })
    .refine(({ type, day }) => day <= OUTLOOK_TYPES[type].dayCount),
  reportHistoryH: z.literal(REPORT_HISTORY_CHOICES_H),
});
