import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { locateUser } from '@/state/location/locate';
import { type LocationStatus, selectIsLocatePending, selectLocationStatus } from '@/state/location/slice';
import { useColors } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { IconButton } from '../primitives/IconButton';

const APPEARANCES = {
  located: { icon: NavigationArrowIcon, weight: 'fill', color: 'text', label: 'Show my location' },
  locating: { icon: NavigationArrowIcon, weight: 'regular', color: 'text', label: 'Show my location' },
  denied: {
    icon: GpsSlashIcon,
    weight: 'regular',
    color: 'textSecondary',
    label: 'Show my location, location is off',
  },
  unavailable: {
    icon: GpsSlashIcon,
    weight: 'regular',
    color: 'caution',
    label: 'Show my location, no signal',
  },
} as const satisfies Record<LocationStatus, object>;

export function LocateButton() {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const status = useAppSelector(selectLocationStatus);
  const isWaiting = useAppSelector(selectIsLocatePending) && status === 'locating';
  return (
    <FloatingSurface>
      {isWaiting ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-label="Finding your location" color={colors.accent} />
        </View>
      ) : (
        <IconButton variant="plain" {...APPEARANCES[status]} onPress={() => void dispatch(locateUser())} />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  progress: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
