import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { locateUser, openLocationSettings } from '@/state/location/locate';
import { selectIsLocatePending, selectLocationStatus, setLocatePending } from '@/state/location/slice';

import { Banner } from '../primitives/Banner';
import { IconButton } from '../primitives/IconButton';

const FAILURES = {
  denied: {
    title: 'Location is off',
    message: 'Allow it to get warnings for where you are.',
    actionLabel: 'Settings',
    createAction: openLocationSettings,
  },
  unavailable: {
    title: 'Can’t find your location',
    message: 'Check location services.',
    actionLabel: 'Retry',
    createAction: locateUser,
  },
};

/** Explains why the locate button could not move the map. */
export function LocationBanners() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLocationStatus);
  const isPending = useAppSelector(selectIsLocatePending);
  if (!isPending || (status !== 'denied' && status !== 'unavailable')) return null;
  const { title, message, actionLabel, createAction } = FAILURES[status];
  return (
    <Banner
      icon={GpsSlashIcon}
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: () => void dispatch(createAction()) }}
      control={
        <IconButton
          icon={XIcon}
          label="Dismiss"
          variant="plain"
          onPress={() => dispatch(setLocatePending(false))}
        />
      }
    />
  );
}
