// What the user has made or bought. A corrupt item costs only itself.
import { z } from 'zod';

import { customPaletteSchema } from '@/core/palettes/customPalette';
import { TARGET_IDS } from '@/core/palettes/targets';

import {
  filterEntries,
  filterItems,
  filterMembers,
  positionShape,
  timeMsSchema,
  timeSchema,
} from './filters';

export const storedEntitlement = filterMembers({
  cached: z.object({
    tier: z.literal([0, 1, 2]),
    period: z.enum(['annual', 'monthly']).nullable(),
    expiresAt: timeSchema.nullable(),
    source: z.enum(['store', 'family', 'shared']),
  }),
});

export const storedPalettes = filterMembers({
  custom: filterItems(customPaletteSchema),
  choices: filterEntries(z.enum(TARGET_IDS), z.string()),
});

export const storedSavedLocations = filterMembers({
  items: filterItems(z.object({ id: z.string(), name: z.string(), order: z.number(), ...positionShape })),
  previewId: z.string(),
});

export const storedWidgetPosition = z.object({ position: z.object(positionShape), timeMs: timeMsSchema });

const linkedAccountSchema = z.object({
  label: z.string(),
  marker: z.number().optional(),
  status: z.enum(['active', 'restricted', 'revoked']),
});

export const storedLinkedAccounts = filterMembers({
  spotter: linkedAccountSchema,
  dataPlan: linkedAccountSchema,
});

export const storedSharing = filterMembers({ isOn: z.boolean(), wasDenied: z.boolean() });

const reportContentSchema = z.discriminatedUnion('target', [
  z.object({ target: z.literal('crowd'), time: timeSchema, ...positionShape, descriptionId: z.int() }),
  z.object({
    target: z.literal('spotter'),
    time: timeSchema,
    ...positionShape,
    type: z.enum([
      'tornado',
      'funnelCloud',
      'wallCloud',
      'rotation',
      'hail',
      'wind',
      'flashFlood',
      'flood',
      'other',
    ]),
    hailSizeMm: z.number().nullish(),
    windSpeedMps: z.number().nullish(),
    isWindMeasured: z.boolean(),
    hasDamage: z.boolean(),
    hasInjury: z.boolean(),
    isTimeExact: z.boolean(),
    isGpsPosition: z.boolean(),
    notes: z.string(),
  }),
]);

const reportFailureSchema = z.enum([
  'too_old',
  'time_in_future',
  'may_have_been_received',
  'token_revoked',
  'reporting_not_permitted',
  'rejected',
  'destination_unreachable',
  'destination_disabled',
  'payload_unreadable',
  'server_unreachable',
]);

const reportSchema = z.object({
  id: z.string(),
  content: reportContentSchema,
  crowdNames: z.object({ category: z.string(), option: z.string() }).nullable(),
  isPin: z.boolean(),
  stage: z.enum(['waiting', 'forwarding', 'unconfirmed', 'sent', 'failed']),
  // A newer server can name a failure that this version lacks.
  failure: reportFailureSchema.nullable().catch('rejected'),
  attemptCount: z.int(),
  wasSubmitted: z.boolean(),
  pollCount: z.int(),
  dueAtMs: timeMsSchema,
  isAcknowledged: z.boolean(),
});

const crowdCategorySchema = z.object({
  name: z.string(),
  options: z.array(z.object({ id: z.int(), name: z.string() })),
});

export const storedReports = filterMembers({
  records: filterItems(reportSchema),
  lastTarget: z.enum(['spotter', 'crowd']),
  crowdMenu: z.object({
    isEnabled: z.boolean(),
    categories: z.array(crowdCategorySchema),
    fetchedAtMs: timeMsSchema,
  }),
});
