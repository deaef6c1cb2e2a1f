import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { turnSharingOff, turnSharingOn } from '@/state/linkedAccounts/sharing';
import { resetSharing, selectSharing } from '@/state/linkedAccounts/sharingSlice';
import { openLocationSettings } from '@/state/location/locate';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { ListRow } from '../primitives/ListRow';
import { Toggle } from '../primitives/Toggle';
import { useSharingStatus } from './useSharingStatus';

const LABEL = 'Share my location';

export function SharingRow() {
  const dispatch = useAppDispatch();
  const { isOn, wasDenied } = useAppSelector(selectSharing);
  const status = useSharingStatus();
  const setSharing = (value: boolean) => void dispatch(value ? turnSharingOn() : turnSharingOff());
  return (
    <ListRow
      title={LABEL}
      subtitle={status ? `On · ${status.text}` : 'Off'}
      subtitleColor={status ? (status.isCurrent ? 'success' : 'caution') : undefined}
      icon={BroadcastIcon}
      control={<Toggle label={LABEL} value={isOn} onChange={setSharing} />}
    >
      {wasDenied && (
        <>
          <Banner
            icon={GpsSlashIcon}
            title="Sharing was turned off"
            message="Couplet isn’t allowed to use your location. Allow it, then turn sharing on again."
            control={
              <IconButton
                icon={XIcon}
                label="Dismiss"
                variant="plain"
                onPress={() => dispatch(resetSharing({}))}
              />
            }
          />
          <Button
            variant="secondary"
            label="Open device settings"
            onPress={() => void dispatch(openLocationSettings())}
          />
        </>
      )}
    </ListRow>
  );
}
