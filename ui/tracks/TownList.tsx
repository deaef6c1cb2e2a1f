import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/core/time';
import { PATH_HALF_WIDTH_M } from '@/core/tracks/arrival';
import { describeCountdown } from '@/core/tracks/text';
import type { PathOrigin, TownArrival } from '@/core/tracks/towns';
import { formatValueWithUnit, QUANTITIES } from '@/core/units';
import { selectMapClock } from '@/state/radar/frameTime';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay, selectUnits } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';
import { useTownsInPath } from './useTownsInPath';

const OVERHEAD_DISTANCE_M = 1500;
const PART_NAMES = { center: 'Cell center', mesocyclone: 'Mesocyclone', tvs: 'Vortex signature' };

function TownRow({ town }: { town: TownArrival }) {
  const distance = formatValueWithUnit(town.distanceM, QUANTITIES.distance[useAppSelector(selectUnits)]);
  const countdown = useAppSelector((state) => describeCountdown(town.timeMs, selectMapClock(state)));
  const time = formatTime(town.timeMs, useAppSelector(selectTimeDisplay), 'clock');
  return (
    <ListRow
      title={town.name}
      subtitle={`${PART_NAMES[town.part]} ${town.distanceM <= OVERHEAD_DISTANCE_M ? 'overhead' : `${distance} away`}`}
      subtitleColor={town.part === 'tvs' ? 'danger' : 'textSecondary'}
      accessory={
        <View testID="town-arrival" style={styles.arrival}>
          <Text variant="bodyStrong">{time}</Text>
          <Text variant="caption" color="textSecondary">
            {countdown}
          </Text>
        </View>
      }
    />
  );
}

export function TownList({ origins }: { origins: PathOrigin[] }) {
  const towns = useTownsInPath(origins);
  const unit = { ...QUANTITIES.distance[useAppSelector(selectUnits)], decimalCount: 0 };
  const halfWidth = formatValueWithUnit(PATH_HALF_WIDTH_M, unit);
  if (!towns) return null;
  return (
    <Section
      title="In its path"
      footer={`Estimates for the largest towns that the cell’s center or rotation passes within ${halfWidth}. Wind, hail and tornadoes can arrive earlier and reach farther.`}
    >
      {towns.length === 0 && <ListRow title="No towns on the map in the next hour" />}
      {towns.map((town) => (
        <TownRow key={`${town.name} ${town.part}`} town={town} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ arrival: { alignItems: 'flex-end' } });
