import featureTable from '../generated/features.json';

export type Tier = 0 | 1 | 2;
export type Feature = keyof typeof featureTable.requiredTiers;
export type BillingPeriod = 'annual' | 'monthly';

export interface Entitlement {
  tier: Tier;
  period: BillingPeriod | null;
  expiresAt: string | null;
  source: 'store' | 'family' | 'shared';
}

export const BASE_ENTITLEMENT: Entitlement = { tier: 0, period: null, expiresAt: null, source: 'store' };
export const FEATURES = Object.keys(featureTable.requiredTiers) as Feature[];
export const HIGHEST_TIER: Tier = 2;
export const ACCOUNT_RULES = featureTable.accountRules;
/** The subscriptions, whose IDs are the same in both stores. */
export const PRODUCTS = Object.entries(featureTable.products).map(([id, { tier, period }]) => ({
  id,
  tier: tier as Tier,
  period: period as BillingPeriod,
}));

export function getRequiredTier(feature: Feature): Tier {
  return featureTable.requiredTiers[feature] as Tier;
}

export function getFrameCap(tier: Tier): number {
  return featureTable.frameCaps[tier];
}

/** ISO 3166 codes of the countries whose radars the tier grants. */
export function getRegions(tier: Tier): readonly string[] {
  return featureTable.regions[tier];
}

export function getTierForFrameCount(frameCount: number): Tier {
  return ([0, 1] as const).find((tier) => frameCount <= getFrameCap(tier)) ?? 2;
}

export function getActiveTier({ tier, expiresAt }: Entitlement, nowMs: number): Tier {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs ? 0 : tier;
}

export function isSameEntitlement(first: Entitlement, second: Entitlement | null): boolean {
  return (['tier', 'period', 'expiresAt', 'source'] as const).every((key) => first[key] === second?.[key]);
}
