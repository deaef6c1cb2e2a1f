import { StyleSheet, View } from 'react-native';

import { formatUtcHour } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { ChartFrame } from '../chart/ChartFrame';
import { CursorReadout } from '../chart/CursorReadout';
import { Legend, type LegendItem } from '../chart/Legend';
import { getSkewTValues } from '../readoutValues';
import { describeThermodynamics } from '../summaries';
import { SkewT, type SkewTProps } from './SkewT';

const LEGEND: LegendItem[] = [
  { label: 'Temperature', color: 'temperature', shape: 'line' },
  { label: 'Dewpoint', color: 'dewpoint', shape: 'line' },
  { label: 'Parcel', color: 'text', shape: 'dashes' },
  { label: 'Virtual temp.', color: 'temperature', shape: 'dashes' },
  { label: 'CAPE', color: 'cape', shape: 'area' },
  { label: 'CIN', color: 'cin', shape: 'area' },
  { label: 'Hail growth', color: 'hailKey', shape: 'area' },
];

export function SkewTCard(props: SkewTProps) {
  const units = useAppSelector(selectUnits);
  const { sounding, previous, parcelKind, cursor } = props;
  const previousItems: LegendItem[] = previous
    ? [
        {
          label: `Previous, ${formatUtcHour(previous.time)}`,
          color: 'temperature',
          shape: 'faintLine',
        },
      ]
    : [];
  return (
    <Card>
      <CursorReadout title="Skew-T" cursor={cursor} getValues={getSkewTValues} />
      <View style={styles.chart}>
        <ChartFrame
          heightRatio={1.12}
          testID="skew-t"
          summary={describeThermodynamics(sounding, parcelKind, units)}
        >
          {(size) => <SkewT size={size} {...props} />}
        </ChartFrame>
      </View>
      <Legend items={[...LEGEND, ...previousItems]} />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: -SPACING.sm } });
