import type { LatLon } from '../geo/greatCircle';
import { type Area, isWithinArea } from './areas';

export const OUTLOOK_TYPES = {
  convective: { name: 'Convective', dayCount: 8 },
  tornado: { name: 'Tornado', dayCount: 2 },
  hail: { name: 'Hail', dayCount: 2 },
  wind: { name: 'Wind', dayCount: 2 },
  fire: { name: 'Fire', dayCount: 2 },
  rainfall: { name: 'Excessive rainfall', dayCount: 5 },
};
export type OutlookType = keyof typeof OUTLOOK_TYPES;

export interface OutlookKey {
  type: OutlookType;
  day: number;
}

/** West, south, east and north of the contiguous United States. */
export const OUTLOOK_BOUNDS = [-127, 23, -65, 50];

export interface OutlookFields {
  features: { geometry: { coordinates: Area }; properties: { label: string } }[];
  issued: string | null;
  validFrom: string | null;
  expires: string | null;
}

export interface RiskLevel {
  /** For the map and the legend. */
  shortName: string;
  name: string;
  meaning: string;
  color: string;
  hatching?: 'sparse' | 'dense' | 'crossed';
}

/** `code` has at most four characters, such as SLGT or 15%. */
export type RiskArea = RiskLevel & { code: string; area: Area };

const [MINT, GREEN, BROWN, YELLOW, ORANGE] = ['#A5DDB0', '#3FB868', '#C79A72', '#FFE066', '#FFA14F'];
const [RED, MAGENTA, VIOLET, BLUE, GRAY] = ['#FF6B6B', '#F47BF4', '#B592FF', '#6FA8FF', '#D5DCE8'];

type Category = [label: string, color: string, name: string, meaning: string];

const SEVERE_CATEGORIES: Category[] = [
  ['TSTM', MINT, 'General thunder', 'Lightning is possible. Severe storms are not expected.'],
  ['MRGL', GREEN, 'Marginal risk', 'Level 1 of 5. Isolated severe storms are possible.'],
  ['SLGT', YELLOW, 'Slight risk', 'Level 2 of 5. Scattered severe storms are possible.'],
  ['ENH', ORANGE, 'Enhanced risk', 'Level 3 of 5. Numerous severe storms are possible.'],
  ['MDT', RED, 'Moderate risk', 'Level 4 of 5. Widespread severe storms are likely.'],
  ['HIGH', MAGENTA, 'High risk', 'Level 5 of 5. Widespread severe storms are expected.'],
];
const CATEGORIES: Partial<Record<OutlookType, Category[]>> = {
  convective: SEVERE_CATEGORIES,
  fire: [
    ['IDRT', BROWN, 'Isolated dry thunder', 'Lightning with little rain may start fires.'],
    ['ELEV', ORANGE, 'Elevated risk', 'Wind and dry air favor the spread of fire.'],
    ['SDRT', VIOLET, 'Scattered dry thunder', 'Frequent lightning with little rain may start fires.'],
    ['CRIT', RED, 'Critical risk', 'Fires can spread rapidly.'],
    ['EXTM', MAGENTA, 'Extreme risk', 'Fires can spread very rapidly and be hard to control.'],
  ],
  rainfall: [
    ['MRGL', GREEN, 'Marginal risk', 'At least a 5% chance of flash-flood rain within 25 miles.'],
    ['SLGT', YELLOW, 'Slight risk', 'At least a 15% chance of flash-flood rain within 25 miles.'],
    ['MDT', RED, 'Moderate risk', 'At least a 40% chance of flash-flood rain within 25 miles.'],
    ['HIGH', MAGENTA, 'High risk', 'At least a 70% chance of flash-flood rain within 25 miles.'],
  ],
};

/** Each colour applies from its percentage up. */
const TORNADO_COLORS = { 2: GREEN, 5: BROWN, 10: YELLOW, 15: RED, 30: MAGENTA, 45: VIOLET, 60: BLUE };
const SEVERE_COLORS = { 5: BROWN, 15: YELLOW, 30: RED, 45: MAGENTA, 60: VIOLET, 75: BLUE };
const HAZARD_TEXTS: Partial<Record<OutlookType, { event: string; significant: string }>> = {
  tornado: { event: 'a tornado', significant: 'EF2 or stronger tornadoes' },
  hail: { event: 'hail of 1 inch or more', significant: 'hail of 2 inches or more' },
  wind: { event: 'gusts of 58 mph or more', significant: 'gusts of 75 mph or more' },
};
const ANY_HAZARD_TEXTS = { event: 'severe weather', significant: 'significant severe weather' };
const GROUP_HATCHINGS = ['sparse', 'dense', 'crossed'] as const;

function getIntensityLevel(type: OutlookType, label: string): RiskLevel | undefined {
  const { significant } = HAZARD_TEXTS[type] ?? ANY_HAZARD_TEXTS;
  if (label === 'SIGN') {
    const meaning = `At least a 10% chance of ${significant} within 25 miles.`;
    return { shortName: 'Significant', name: 'Significant severe', meaning, color: GRAY, hatching: 'dense' };
  }
  const group = Number(/^CIG(\d)$/.exec(label)?.[1]);
  if (!group) return undefined;
  const name = `Intensity ${group}`;
  const meaning = `If storms occur, ${significant} ${type === 'hail' ? 'is' : 'are'} more likely than usual. A higher number is more intense.`;
  return { shortName: name, name, meaning, color: GRAY, hatching: GROUP_HATCHINGS[group - 1] ?? 'crossed' };
}

function getProbabilityLevel(type: OutlookType, percent: number): RiskLevel {
  const colors = Object.entries(type === 'tornado' ? TORNADO_COLORS : SEVERE_COLORS);
  return {
    shortName: `${percent}%`,
    name: `${percent}% risk`,
    meaning: `Chance of ${(HAZARD_TEXTS[type] ?? ANY_HAZARD_TEXTS).event} within 25 miles of a point.`,
    color: colors.findLast(([minPercent]) => Number(minPercent) <= percent)?.[1] ?? GRAY,
  };
}

/** A label that this version does not know is still drawn, under the issuer's name for it. */
function getRiskLevel(type: OutlookType, label: string): RiskLevel {
  const [, color, name, meaning] = CATEGORIES[type]?.find(([code]) => code === label) ?? [];
  if (color && name && meaning) return { shortName: name.replace(/ risk$/, ''), name, meaning, color };
  if (Number(label) > 0) return getProbabilityLevel(type, Math.round(Number(label) * 100));
  return getIntensityLevel(type, label) ?? { shortName: label, name: label, meaning: '', color: GRAY };
}

/** One entry for each level, lowest first, and then the hatched ones. */
export function getRiskAreas(type: OutlookType, { features }: OutlookFields): RiskArea[] {
  const getRank = (label: string) =>
    Number(label) || (CATEGORIES[type]?.findIndex(([code]) => code === label) ?? -1);
  const levels = [...new Set(features.map(({ properties }) => properties.label))]
    .sort((first, second) => getRank(first) - getRank(second) || first.localeCompare(second))
    .map((label) => ({
      ...getRiskLevel(type, label),
      code: Number(label) > 0 ? `${Math.round(Number(label) * 100)}%` : label,
      area: features.flatMap(({ geometry, properties }) =>
        properties.label === label ? geometry.coordinates : [],
      ),
    }));
  return [...levels.filter((level) => !level.hatching), ...levels.filter((level) => level.hatching)];
}

/** The highest level and the highest intensity at `position`. */
export function findRisksAt(areas: readonly RiskArea[], position: LatLon): RiskArea[] {
  const containing = areas.filter(({ area }) => isWithinArea(area, position));
  return [
    containing.findLast((level) => !level.hatching),
    containing.findLast((level) => level.hatching),
  ].filter((level) => level !== undefined);
}

export function summarizeRisk(areas: readonly RiskArea[]): string {
  const highest = areas.findLast((level) => !level.hatching) ?? areas.at(-1);
  return highest ? `Up to ${highest.name.toLowerCase()}` : 'No risk area';
}

export const isExpired = ({ expires }: { expires: string | null }, timeMs: number): boolean =>
  expires !== null && Date.parse(expires) <= timeMs;

/**
 * Returns the outlook that was current at `timeMs`; `outlooks` are oldest first.
 * At night, the day 1 outlook for the next morning is newer than the one that covers the time.
 */
export function findOutlookAt<Outlook extends OutlookFields>(
  outlooks: readonly Outlook[],
  day: number,
  timeMs: number,
): Outlook | undefined {
  const hasPassed = (time: string | null) => time === null || Date.parse(time) <= timeMs;
  const current = outlooks.filter((outlook) => hasPassed(outlook.issued) && !isExpired(outlook, timeMs));
  return current.findLast((outlook) => day === 1 && hasPassed(outlook.validFrom)) ?? current.at(-1);
}

export const formatOutlookTitle = ({ type, day }: OutlookKey): string =>
  `Day ${day} ${OUTLOOK_TYPES[type].name.toLowerCase()} outlook`;
