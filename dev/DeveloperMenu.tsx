import { useState } from 'react';

import type { Entitlement } from '@/core/billing/entitlement';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { ChoiceRow } from '@/ui/primitives/ChoiceRow';
import { Section } from '@/ui/primitives/Section';

import type { FakeBilling, FakeBillingState } from './FakeBilling';

const TIERS = ([0, 1, 2] as const).map((value) => ({ value, label: `Tier ${value}` }));
const SOURCES = [
  { value: 'store', label: 'Store' },
  { value: 'family', label: 'Family' },
  { value: 'shared', label: 'Shared' },
] as const;
const EXPIRIES = [
  { value: 365 * DAY_MS, label: 'In a year' },
  { value: MINUTE_MS, label: 'In a minute' },
  { value: -DAY_MS, label: 'Yesterday' },
];
const FAILURES = [
  { value: null, label: 'Works' },
  { value: 'refused', label: 'Refuses' },
  { value: 'timeout', label: 'Times out' },
  { value: 'unreachable', label: 'Unreachable' },
] as const;

export function DeveloperMenu({ billing, getTime }: { billing: FakeBilling; getTime: () => number }) {
  const [{ entitlement, failure }, setState] = useState(billing.getState());
  const [expiryOffsetMs, setExpiryOffsetMs] = useState<number>();
  const update = (changes: Partial<FakeBillingState>) => {
    billing.update(changes);
    setState(billing.getState());
  };
  const updateEntitlement = (changes: Partial<Entitlement>) =>
    update({ entitlement: { ...entitlement, ...changes } });
  const setExpiry = (offsetMs: number) => {
    setExpiryOffsetMs(offsetMs);
    updateEntitlement({ expiresAt: new Date(getTime() + offsetMs).toISOString() });
  };
  return (
    <Section
      title="Developer menu"
      footer="These controls drive the fake store. A release build has neither."
    >
      <ChoiceRow
        label="Tier"
        options={TIERS}
        value={entitlement.tier}
        onChange={(tier) => updateEntitlement({ tier })}
      />
      <ChoiceRow label="Expires" options={EXPIRIES} value={expiryOffsetMs} onChange={setExpiry} />
      <ChoiceRow
        label="Source"
        options={SOURCES}
        value={entitlement.source}
        onChange={(source) => updateEntitlement({ source })}
      />
      <ChoiceRow
        label="Fake store"
        options={FAILURES}
        value={failure}
        onChange={(value) => update({ failure: value })}
      />
    </Section>
  );
}
