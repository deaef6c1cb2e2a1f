import { router } from 'expo-router';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsChosenKeyRevoked } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';

import { Banner } from '../primitives/Banner';
import { IconButton } from '../primitives/IconButton';

export function RevokedKeyBanner() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsChosenKeyRevoked)) return null;
  return (
    <Banner
      icon={KeyIcon}
      title="Data plan key revoked"
      message="Showing the public feed."
      action={{ label: 'New key', onPress: () => router.push('/accounts') }}
      control={
        <IconButton
          icon={XIcon}
          variant="plain"
          label="Keep the public feed"
          onPress={() => dispatch(updateRadarOptions({ providerId: null }))}
        />
      }
    />
  );
}
