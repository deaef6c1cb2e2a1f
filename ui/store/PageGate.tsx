import type { ReactNode } from 'react';

import { type Feature, getRequiredTier } from '@/core/billing/entitlement';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Columns } from '../primitives/Columns';
import { ListRow } from '../primitives/ListRow';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { listHighlights } from './featureDescriptions';
import { LockedView } from './FeatureGate';

interface PageGateProps {
  feature: Feature;
  /** Of the locked page. */
  title: string;
  /** The unlocked `Page`. */
  children: ReactNode;
}

/** The `FeatureGate` of a whole page. It has room to show more of the tier. */
export function PageGate({ feature, title, children }: PageGateProps) {
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, feature));
  if (isUnlocked) return children;
  const tier = getRequiredTier(feature);
  const rows = listHighlights(tier, feature);
  return (
    <Page title={title}>
      <Columns
        isBrief
        first={<LockedView feature={feature} />}
        second={
          <Section title={`Also in Tier ${tier}`}>
            {rows.map((row) => (
              <ListRow key={row.title} icon={row.icon} title={row.title} subtitle={row.summary} />
            ))}
          </Section>
        }
      />
    </Page>
  );
}
