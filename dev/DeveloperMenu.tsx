import { openURL } from 'expo-linking';
import { useState } from 'react';

import type { Entitlement } from '@/core/billing/entitlement';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { ChoiceRow } from '@/ui/primitives/ChoiceRow';
import { ListRow } from '@/ui/primitives/ListRow';
import { Section } from '@/ui/primitives/Section';

import type { FakeBilling, FakeBillingState } from './FakeBilling';
import type { FakeStore, FakeStoreState } from './FakeStore';
import { devOptions } from './options';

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
  { value: 'cancelled', label: 'Cancels' },
  { value: 'pending', label: 'Awaits approval' },
  { value: 'timeout', label: 'Times out' },
  { value: 'unreachable', label: 'Unreachable' },
] as const;
const STORES = [
  { value: 'apple', label: 'App Store' },
  { value: 'google', label: 'Google Play' },
] as const;
const CUSTOMERS = ['Alex', 'Sam'].map((value) => ({ value, label: value }));

interface DeveloperMenuProps {
  fakeBilling: FakeBilling;
  fakeStore: FakeStore;
  getTime: () => number;
}

export function DeveloperMenu({ fakeBilling, fakeStore, getTime }: DeveloperMenuProps) {
  const [{ storeName, customer }, setStoreState] = useState(fakeStore.getState());
  const switchAccount = (newStoreName: FakeStoreState['storeName'], newCustomer?: string) => {
    fakeStore.switchAccount(newStoreName, newCustomer);
    setStoreState(fakeStore.getState());
  };
  const [{ entitlement, failure }, setState] = useState(fakeBilling.getState());
  const [expiryOffsetMs, setExpiryOffsetMs] = useState<number>();
  const update = (changes: Partial<FakeBillingState>) => {
    fakeBilling.update(changes);
    setState(fakeBilling.getState());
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
        onChange={(tier) => {
          updateEntitlement({ tier });
          switchAccount(storeName);
        }}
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
      <ChoiceRow
        label="Platform"
        options={STORES}
        value={storeName}
        onChange={(value) => switchAccount(value)}
      />
      <ChoiceRow
        label="Store account"
        subtitle="Choose the same one on another device to restore there"
        options={CUSTOMERS}
        value={customer}
        onChange={(value) => switchAccount(storeName, value)}
      />
      <ListRow
        title="Development mail"
        subtitle="Codes for accounts"
        onPress={() => void openURL(`${devOptions.apiUrl}/dev/mail`)}
      />
    </Section>
  );
}
