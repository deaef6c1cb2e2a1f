import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';

import { selectAccountEmail } from '@/state/account/slice';
import { useAppSelector } from '@/state/hooks';

import { ListRow } from '../primitives/ListRow';

/** Never locked: signing in is how a second device gets the tier. */
export function CoupletAccountRow() {
  const email = useAppSelector(selectAccountEmail);
  return (
    <ListRow
      title="Couplet account"
      subtitle={email ?? 'Share Tier 2 between iOS and Android'}
      icon={DevicesIcon}
      onPress={() => router.push('/account')}
    />
  );
}
