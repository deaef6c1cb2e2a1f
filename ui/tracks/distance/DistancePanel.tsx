import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { getBearingDeg, getCompassPoint, getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { formatValue, QUANTITIES } from '@/core/units';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectUnits } from '@/state/settings';
import {
  resetDistance,
  selectDistance,
  selectMeasuredStorm,
  setDistanceEnd,
  stopMeasuring,
} from '@/state/tracks/distance';
import { selectVisibleCells } from '@/state/tracks/selectors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { MapPanel } from '../../home/MapPanel';
import { useBackButton } from '../../home/useBackButton';
import { Chip } from '../../primitives/Chip';
import { IconButton } from '../../primitives/IconButton';
import { Text } from '../../primitives/Text';
import { ApproachStats } from './ApproachStats';
import { TrackChoices } from './TrackChoices';

function Measurement({ start, end }: { start: LatLon; end: LatLon }) {
  const storm = useAppSelector(selectMeasuredStorm);
  const { value, unit } = formatValue(
    getDistanceM(start, end),
    QUANTITIES.distance[useAppSelector(selectUnits)],
  );
  const bearingDeg = getBearingDeg(start, end);
  return (
    <>
      <View accessible testID="distance-value" style={styles.measurement}>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {value}
          <Text color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.unit}>{` ${unit}`}</Text>
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {Math.round(bearingDeg) % 360}°
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.unit}
          >{` ${getCompassPoint(bearingDeg)}`}</Text>
        </Text>
      </View>
      {storm && <ApproachStats storm={storm} target={end} />}
      <TrackChoices target={end} />
    </>
  );
}

function Instructions({ hasStart }: { hasStart: boolean }) {
  const dispatch = useAppDispatch();
  const userPosition = useAppSelector(selectUserPosition);
  const hasCells = useAppSelector((state) => selectVisibleCells(state).length > 0);
  return (
    <>
      <View aria-live="polite">
        <Text variant="value">{hasStart ? 'Tap the second point' : 'Tap the first point'}</Text>
        <Text variant="caption" color="textSecondary">
          {!hasStart && hasCells
            ? 'Start on a storm cell to get its arrival time.'
            : 'You can drag both points.'}
        </Text>
      </View>
      {hasStart && userPosition && (
        <Chip
          icon={NavigationArrowIcon}
          label="To my location"
          onPress={() => dispatch(setDistanceEnd(userPosition))}
        />
      )}
    </>
  );
}

export function DistancePanel() {
  const dispatch = useAppDispatch();
  const { start, end } = useAppSelector(selectDistance);
  useBackButton(() => dispatch(stopMeasuring()));
  return (
    <MapPanel testID="distance">
      <View style={styles.content}>
        <View style={styles.header}>
          <Text role="heading" variant="section" color="textSecondary" style={styles.title}>
            {end ? 'Distance · A to B' : 'Distance'}
          </Text>
          {start && (
            <IconButton
              variant="muted"
              icon={ArrowCounterClockwiseIcon}
              label="Start over"
              onPress={() => dispatch(resetDistance())}
            />
          )}
          <IconButton
            variant="muted"
            icon={XIcon}
            label="Close distance tool"
            onPress={() => dispatch(stopMeasuring())}
          />
        </View>
        {start && end ? <Measurement start={start} end={end} /> : <Instructions hasStart={start !== null} />}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
  measurement: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gutter },
  unit: { letterSpacing: 0 },
});
