import { StyleSheet, View } from 'react-native';

import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { chooseTrack, clearTrack, selectDistance } from '@/state/tracks/distance';
import { selectDisplayedCells } from '@/state/tracks/selectors';
import { SPACING } from '@/theme/tokens';

import { Chip } from '../../primitives/Chip';
import { Text } from '../../primitives/Text';

const MAX_CHOICE_COUNT = 3;

/** Offers the chosen track and the moving cells nearest to `target`. */
export function TrackChoices({ target }: { target: LatLon }) {
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector((state) => selectDistance(state).track?.cellId);
  const cells = useAppSelector(selectDisplayedCells)
    .filter(({ motion }) => motion !== null)
    .sort((first, second) => getDistanceM(first, target) - getDistanceM(second, target))
    .slice(0, MAX_CHOICE_COUNT);
  const cellIds = cells.map(({ cellId }) => cellId);
  if (chosenId && !cellIds.includes(chosenId)) cellIds.splice(MAX_CHOICE_COUNT - 1, 1, chosenId);
  if (cellIds.length === 0) return null;
  const toggleTrack = (cellId: string) => {
    const cell = cells.find((other) => other.cellId === cellId);
    dispatch(cell && cellId !== chosenId ? chooseTrack(cell) : clearTrack());
  };
  return (
    <View style={styles.choices}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        Storm track
      </Text>
      {cellIds.map((cellId) => (
        <Chip
          key={cellId}
          role="checkbox"
          aria-checked={cellId === chosenId}
          aria-label={`Cell ${cellId}`}
          label={cellId}
          isSelected={cellId === chosenId}
          onPress={() => toggleTrack(cellId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1 },
});
