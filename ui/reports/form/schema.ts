import { z } from 'zod';

import {
  DESTINATION_NAMES,
  isTooOld,
  MAX_AGE_MS,
  MAX_NOTES_LENGTH,
  MAX_WIND_SPEED_MPS,
} from '@/core/reports/rules';
import { formatDuration, MINUTE_MS } from '@/core/time';
import {
  convertFromDisplay,
  convertToDisplay,
  type DisplayUnit,
  formatValueWithUnit,
  QUANTITIES,
  type UnitSystem,
} from '@/core/units';
import type { ReportDraft, SpotterReportType } from '@/state/reports/types';

const FIELDS = z.object({
  target: z.enum(['spotter', 'crowd']),
  /** A spotter type or an mPING category has been chosen, so the later steps have something to show. */
  hasType: z.boolean(),
  spotterType: z.custom<SpotterReportType>(),
  crowdCategory: z.string(),
  crowdOption: z.object({ id: z.number(), name: z.string() }).nullable(),
  hailSizeMm: z.number().nullable(),
  /** As typed, in the display unit. */
  windSpeed: z.string(),
  isWindMeasured: z.boolean(),
  hasDamage: z.boolean(),
  hasInjury: z.boolean(),
  timeMs: z.number(),
  /** The shortcut that set `timeMs`; null when the time picker did. */
  minutesAgo: z.number().nullable(),
  position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  isPin: z.boolean(),
  notes: z.string(),
});

export type ReportValues = z.infer<typeof FIELDS>;

export const EMPTY_VALUES: ReportValues = {
  target: 'crowd',
  hasType: false,
  spotterType: 'other',
  crowdCategory: '',
  crowdOption: null,
  hailSizeMm: null,
  windSpeed: '',
  isWindMeasured: false,
  hasDamage: false,
  hasInjury: false,
  timeMs: 0,
  minutesAgo: 0,
  position: null,
  isPin: false,
  notes: '',
};

export const formatWindInput = (speedMps: number, unit: DisplayUnit): string =>
  convertToDisplay(speedMps, unit).toFixed(unit.decimalCount);

/** NaN unless `text` is a plain decimal number. Some keypads offer only a decimal comma. */
function parseWindInput(text: string, unit: DisplayUnit): number {
  return /^\d+([.,]\d*)?$/.test(text.trim()) ? convertFromDisplay(Number(text.replace(',', '.')), unit) : NaN;
}

type Errors = Partial<Record<keyof ReportValues, string | false>>;

function findSpotterErrors(values: ReportValues, speedUnit: DisplayUnit): Errors {
  const speedMps = parseWindInput(values.windSpeed, speedUnit);
  const { spotterType, notes } = values;
  return {
    hailSizeMm:
      spotterType === 'hail' && values.hailSizeMm === null && 'Choose the size of the largest stone.',
    windSpeed:
      spotterType === 'wind' &&
      !(speedMps > 0 && speedMps < MAX_WIND_SPEED_MPS) &&
      `Enter a speed below ${formatValueWithUnit(MAX_WIND_SPEED_MPS, speedUnit)}.`,
    notes:
      (notes.length > MAX_NOTES_LENGTH && `Shorten the notes to ${MAX_NOTES_LENGTH} characters.`) ||
      (spotterType === 'other' && notes.trim() === '' && 'Describe what you saw.'),
  };
}

function findErrors(values: ReportValues, speedUnit: DisplayUnit, nowMs: number): Errors {
  const { target, timeMs } = values;
  const maxAge = formatDuration(MAX_AGE_MS[target]);
  return {
    ...(target === 'spotter'
      ? findSpotterErrors(values, speedUnit)
      : { crowdOption: values.crowdOption === null && 'Choose what you saw.' }),
    timeMs:
      (timeMs > nowMs + MINUTE_MS && 'That time is in the future.') ||
      (isTooOld(target, timeMs, nowMs) &&
        `Reports to ${DESTINATION_NAMES[target]} can be up to ${maxAge} old.`),
    position: values.position === null && 'Place a map pin, or wait for your location.',
  };
}

/** Leaves out what belongs to another type or destination. Null while a required value is missing. */
export function createDraft(values: ReportValues, units: UnitSystem): ReportDraft | null {
  const { position, crowdOption, spotterType, isPin } = values;
  if (!values.hasType || position === null) return null;
  const common = { time: new Date(values.timeMs).toISOString(), lat: position.lat, lon: position.lon };
  if (values.target === 'crowd') {
    if (crowdOption === null) return null;
    const crowdNames = { category: values.crowdCategory, option: crowdOption.name };
    return { content: { target: 'crowd', ...common, descriptionId: crowdOption.id }, crowdNames, isPin };
  }
  const isWind = spotterType === 'wind';
  return {
    content: {
      target: 'spotter',
      ...common,
      type: spotterType,
      hailSizeMm: spotterType === 'hail' ? values.hailSizeMm : null,
      windSpeedMps: isWind ? parseWindInput(values.windSpeed, QUANTITIES.speed[units]) : null,
      isWindMeasured: isWind && values.isWindMeasured,
      hasDamage: values.hasDamage,
      hasInjury: values.hasInjury,
      isTimeExact: !values.minutesAgo,
      isGpsPosition: !isPin,
      notes: values.notes.trim(),
    },
    crowdNames: null,
    isPin,
  };
}

/** Keeps the original time and position, which a retry must not change unnoticed. */
export function createRetryValues(
  { content, crowdNames, isPin }: ReportDraft,
  units: UnitSystem,
): ReportValues {
  const { target, time, lat, lon } = content;
  const common = {
    target,
    hasType: true,
    timeMs: Date.parse(time),
    minutesAgo: null,
    position: { lat, lon },
    isPin,
  };
  if (content.target === 'crowd') {
    const crowdOption = { id: content.descriptionId, name: crowdNames?.option ?? '' };
    return { ...EMPTY_VALUES, ...common, crowdCategory: crowdNames?.category ?? '', crowdOption };
  }
  const { type, hailSizeMm = null, windSpeedMps, isWindMeasured, hasDamage, hasInjury, notes } = content;
  const windSpeed = windSpeedMps ? formatWindInput(windSpeedMps, QUANTITIES.speed[units]) : '';
  const details = { spotterType: type, hailSizeMm, windSpeed, isWindMeasured, hasDamage, hasInjury, notes };
  return { ...EMPTY_VALUES, ...common, ...details };
}

export function hasEnteredDetails(values: ReportValues): boolean {
  return values.notes !== '' || values.windSpeed !== '' || values.hailSizeMm !== null || values.isPin;
}

export function createReportSchema(units: UnitSystem, getTime: () => number) {
  return FIELDS.superRefine((values, context) => {
    for (const [name, message] of Object.entries(findErrors(values, QUANTITIES.speed[units], getTime()))) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
