import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useEffect, useEffectEvent } from 'react';

import { formatCoordinates } from '@/core/geo/coordinates';
import { useAppSelector } from '@/state/hooks';
import { type LocationStatus, selectLocationStatus, selectUserPosition } from '@/state/location/slice';

import { ChipGroup } from '../../primitives/ChipGroup';
import { ListRow } from '../../primitives/ListRow';
import { useReportForm } from './useReportForm';

const SOURCES = [
  { value: false, label: 'My location' },
  { value: true, label: 'Map pin' },
];
const MISSING_POSITION_TEXTS: Record<LocationStatus, string> = {
  locating: 'Finding you…',
  located: 'Finding you…',
  denied: 'Location is off. Place a map pin instead.',
  unavailable: 'Can’t find you. Place a map pin instead.',
};

export function LocationRow() {
  const userPosition = useAppSelector(selectUserPosition);
  const status = useAppSelector(selectLocationStatus);
  const { values, errors, setValues } = useReportForm();
  const takeUserPosition = () => setValues({ isPin: false, position: userPosition });
  const takeFirstPosition = useEffectEvent(takeUserPosition);
  const hasFirstPosition = values.position === null && userPosition !== null;
  useEffect(() => {
    if (hasFirstPosition) takeFirstPosition();
  }, [hasFirstPosition]);
  return (
    <ListRow
      title="Location"
      subtitle={values.position ? formatCoordinates(values.position) : MISSING_POSITION_TEXTS[status]}
      subtitleColor={errors.position ? 'danger' : undefined}
      icon={MapPinIcon}
    >
      <ChipGroup
        label="Location"
        options={SOURCES}
        value={values.isPin}
        onChange={(isPin) => (isPin ? router.push('/report/pin') : takeUserPosition())}
      />
    </ListRow>
  );
}
