import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';

import { selectTier } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { useHost } from '../root/HostContext';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';

export function MoreSheet() {
  const { MenuExtension } = useHost();
  const tier = useAppSelector(selectTier);
  const textProducts = FEATURE_DESCRIPTIONS.textProducts;
  return (
    <Sheet title="More">
      <Section>
        <GatedRow
          feature="textProducts"
          title={textProducts.title}
          subtitle={textProducts.summary}
          icon={textProducts.icon}
          onPress={() => router.replace('/text')}
        />
        <ListRow
          title="Saved locations"
          subtitle="Places to watch, and widgets"
          icon={MapPinIcon}
          onPress={() => router.replace('/locations')}
        />
        <ListRow
          title="Palettes"
          subtitle="Colors for radar and layers"
          icon={PaletteIcon}
          onPress={() => router.replace('/palettes')}
        />
        <ListRow
          title="Accounts"
          subtitle="Spotter Network and data plan"
          icon={UserCircleIcon}
          onPress={() => router.replace('/accounts')}
        />
      </Section>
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
