import { router } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import { useAppSelector } from '@/state/hooks';
import { selectLocationStatus } from '@/state/location/slice';
import { selectSite } from '@/state/sites/slice';

import { Banner } from '../primitives/Banner';

/** Shown over the map until a radar is chosen. */
export function PickRadarHint() {
  const hasSite = useAppSelector(selectSite) !== null;
  const isLocating = useAppSelector(selectLocationStatus) === 'locating';
  if (hasSite) return null;
  const action = { label: 'Search', onPress: () => router.push('/sites') };
  return isLocating ? (
    <Banner tone="accent" icon={NavigationArrowIcon} title="Finding your nearest radar" action={action} />
  ) : (
    <Banner
      tone="accent"
      icon={BroadcastIcon}
      title="Pick a radar"
      message="Tap a dot on the map, or search by name."
      action={action}
    />
  );
}
