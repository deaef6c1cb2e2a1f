import { FilmStripIcon } from 'phosphor-react-native/src/icons/FilmStrip';
import { StackPlusIcon } from 'phosphor-react-native/src/icons/StackPlus';

import { FEATURES, getFrameCap, getRequiredTier, type Tier } from '@/core/billing/entitlement';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { FEATURE_DESCRIPTIONS } from './featureDescriptions';

export function TierFeatures({ tier }: { tier: Tier }) {
  return (
    <Section title={`Included in Tier ${tier}`}>
      {tier === 2 && <ListRow title="Everything in Tier 1" icon={StackPlusIcon} />}
      <ListRow
        title={`${getFrameCap(tier)}-frame loops`}
        subtitle={`Base has ${getFrameCap(0)} frames`}
        icon={FilmStripIcon}
      />
      {FEATURES.filter((feature) => getRequiredTier(feature) === tier).map((feature) => {
        const { title, summary, icon } = FEATURE_DESCRIPTIONS[feature];
        return <ListRow key={feature} title={title} subtitle={summary} icon={icon} />;
      })}
    </Section>
  );
}
