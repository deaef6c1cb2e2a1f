import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';

import { useAppSelector } from '@/state/hooks';
import { selectSharing } from '@/state/linkedAccounts/sharingSlice';

import { MapChip } from '../primitives/MapChip';
import { useSharingStatus } from './useSharingStatus';

export function SharingChip() {
  const status = useSharingStatus();
  const wasDenied = useAppSelector((state) => selectSharing(state).wasDenied);
  if (wasDenied) {
    return (
      <MapChip
        tone="caution"
        icon={GpsSlashIcon}
        title="Sharing turned off"
        detail="Location is off"
        href="/accounts"
      />
    );
  }
  return (
    status && (
      <MapChip
        tone={status.isCurrent ? 'success' : 'caution'}
        icon={BroadcastIcon}
        title="Sharing your location"
        detail={status.text}
        href="/accounts"
      />
    )
  );
}
