import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectSpokenSummary } from '@/state/radar/spokenSummary';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** What a screen reader says about the map. It is the map's sibling, so a new label renders only this view. */
export function MapSummary() {
  const summary = useAppSelector(selectSpokenSummary);
  return <View accessible role="summary" aria-label={summary} testID="map-summary" style={styles.summary} />;
}

const styles = StyleSheet.create({
  summary: {
    position: 'absolute',
    top: '40%',
    right: 0,
    left: 0,
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});
