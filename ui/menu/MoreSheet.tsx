import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';

import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { useHost } from '../root/HostContext';

export function MoreSheet() {
  const { MenuExtension } = useHost();
  const tier = useAppSelector(selectTier);
  return (
    <Sheet title="More">
      <Section>
        <ListRow
          title="Settings"
          subtitle="Loop, units, time and appearance"
          icon={GearSixIcon}
          onPress={() => router.replace('/settings')}
        />
        <ListRow
          title="Store"
          subtitle={tier === 0 ? 'Longer loops and more layers' : `You have Tier ${tier}`}
          icon={StorefrontIcon}
          onPress={() => router.replace('/store')}
        />
        <ListRow
          title="About"
          subtitle="Data credits and privacy"
          icon={InfoIcon}
          onPress={() => router.replace('/about')}
        />
      </Section>
      {MenuExtension && <MenuExtension />}
    </Sheet>
  );
}
