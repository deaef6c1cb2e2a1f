import { type Feature, FEATURES, getFrameCap, getRequiredTier, type Tier } from '@/core/billing/entitlement';

import { FEATURE_DESCRIPTIONS } from './featureDescriptions';

export const TIERS = [0, 1, 2] as const;
export const TIER_NAMES = ['Base', 'Tier 1', 'Tier 2'] as const;

export interface ComparisonRow {
  title: string;
  summary: string;
  requiredTier: Tier;
  /** Shown instead of a check mark. */
  getValue?: (tier: Tier) => number;
}

const GROUP_TITLES = ['Radar', 'Severe weather', 'Environment', 'Personalize'] as const;
type GroupTitle = (typeof GROUP_TITLES)[number];

const FEATURE_GROUPS: Record<Feature, GroupTitle> = {
  multiPane: 'Radar',
  mosaic: 'Radar',
  archive: 'Radar',
  thirdProvider: 'Radar',
  push: 'Radar',
  lightning: 'Severe weather',
  statement: 'Severe weather',
  textProducts: 'Severe weather',
  outlook: 'Severe weather',
  discussion: 'Severe weather',
  stormReport: 'Severe weather',
  probability: 'Severe weather',
  contour: 'Severe weather',
  bulletinArchive: 'Severe weather',
  satellite: 'Environment',
  analysis: 'Environment',
  model: 'Environment',
  observation: 'Environment',
  sounding: 'Environment',
  radarPalettes: 'Personalize',
  layerPalettes: 'Personalize',
  richBaseMaps: 'Personalize',
  deviceSharing: 'Personalize',
};

const BASE_ROWS: Partial<Record<GroupTitle, ComparisonRow[]>> = {
  Radar: [
    { title: 'Live radar', summary: 'Every site and product', requiredTier: 0 },
    { title: 'Loop length', summary: 'In frames', requiredTier: 0, getValue: getFrameCap },
  ],
  'Severe weather': [{ title: 'Warnings', summary: 'With watches and storm tracks', requiredTier: 0 }],
};

export const COMPARISON_GROUPS = GROUP_TITLES.map((title) => {
  const paidRows = FEATURES.filter((feature) => FEATURE_GROUPS[feature] === title)
    .map((feature): ComparisonRow => ({
      ...FEATURE_DESCRIPTIONS[feature],
      requiredTier: getRequiredTier(feature),
    }))
    .sort((first, second) => first.requiredTier - second.requiredTier);
  return { title, rows: [...(BASE_ROWS[title] ?? []), ...paidRows] };
});
