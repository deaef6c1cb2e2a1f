import { router } from 'expo-router';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { MAX_LOCATION_COUNT } from '@/core/savedLocations/locations';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { openLocationSettings } from '@/state/location/locate';
import { selectLocationStatus, selectUserPosition } from '@/state/location/slice';
import { addLocation, selectSavedLocations } from '@/state/savedLocations/slice';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { useLayerDependencies } from '../snapshot/useLayerDependencies';
import { findDefaultName } from './findDefaultName';

export function AddLocationButtons() {
  const dispatch = useAppDispatch();
  const dependencies = useLayerDependencies();
  const position = useAppSelector(selectUserPosition);
  const status = useAppSelector(selectLocationStatus);
  const isFull = useAppSelector(selectSavedLocations).length >= MAX_LOCATION_COUNT;

  async function addPosition(added: LatLon) {
    const name = await findDefaultName(dependencies, added);
    dispatch(addLocation({ id: dependencies.services.createUuid(), name, lat: added.lat, lon: added.lon }));
  }

  if (isFull) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.limit}>
        You can save up to {MAX_LOCATION_COUNT} locations. Delete one to add another.
      </Text>
    );
  }
  return (
    <View style={styles.stack}>
      <View style={styles.buttons}>
        <Button
          label="Add my position"
          icon={NavigationArrowIcon}
          variant="secondary"
          disabled={!position}
          isBusy={status === 'locating'}
          onPress={() => position && void addPosition(position)}
          style={styles.button}
        />
        <Button
          label="Drop a pin"
          icon={MapPinPlusIcon}
          onPress={() => router.push('/locations/edit')}
          style={styles.button}
        />
      </View>
      {(status === 'denied' || status === 'unavailable') && (
        <Banner
          icon={GpsSlashIcon}
          title={status === 'denied' ? 'Location is off' : 'Can’t find your location'}
          message="You can still drop a pin."
          action={{ label: 'Settings', onPress: () => void dispatch(openLocationSettings()) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  limit: { paddingHorizontal: SPACING.sm },
});
