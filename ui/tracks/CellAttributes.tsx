import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import { TriangleIcon } from 'phosphor-react-native/src/icons/Triangle';
import { StyleSheet, View } from 'react-native';

import { getHailLevel } from '@/core/tracks/cells';
import { describeMotion } from '@/core/tracks/text';
import { createUnit, type DisplayUnit, formatValue, QUANTITIES, type UnitSystem } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import type { StormCell } from '@/state/tracks/endpoint';
import { SPACING } from '@/theme/tokens';

import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { type Stat, StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';

const PERCENT = QUANTITIES.percentage.metric;
const TOP_UNITS = { metric: createUnit('km', 1, 0.001), imperial: createUnit('kft', 1, 1 / 304.8) };

function formatBoundedValue(value: number | null, bound: string | null, unit: DisplayUnit) {
  const formatted = formatValue(value, unit);
  return { ...formatted, value: (bound ?? '') + formatted.value };
}

function getStats(cell: StormCell, units: UnitSystem): Stat[] {
  return [
    { label: 'Hail chance', ...formatValue(cell.hailProb, PERCENT) },
    { label: 'Severe hail', ...formatValue(cell.severeHailProb, PERCENT) },
    {
      label: 'Max hail size',
      ...formatBoundedValue(cell.hailSizeMm, cell.hailSizeBound, QUANTITIES.depth[units]),
    },
    { label: 'Max echo', ...formatValue(cell.maxDbz, createUnit('dBZ', 0)) },
    { label: 'VIL', ...formatValue(cell.vilKgM2, createUnit('kg/m²', 0)) },
    { label: 'Cell top', ...formatBoundedValue(cell.topM, cell.topBound, TOP_UNITS[units]) },
  ];
}

export function CellAttributes({ cell }: { cell: StormCell }) {
  const units = useAppSelector(selectUnits);
  const hailLevel = getHailLevel(cell);
  const rotation = cell.meso ? 'Mesocyclone' : 'Weak rotation';
  return (
    <Card>
      <Text variant="value">
        {cell.motion ? `Moving ${describeMotion(cell.motion, units)}` : 'Motion not known yet'}
      </Text>
      {(cell.tvs || cell.mesoRank !== null || hailLevel !== null) && (
        <View style={styles.badges}>
          {cell.tvs && <Badge tone="danger" icon={TornadoIcon} label="Tornado vortex signature" />}
          {cell.mesoRank !== null && (
            <Badge
              tone={cell.meso ? 'caution' : 'accent'}
              icon={CircleIcon}
              label={`${rotation}, rank ${cell.mesoRank}`}
            />
          )}
          {hailLevel && (
            <Badge
              tone="success"
              icon={TriangleIcon}
              label={hailLevel === 'severe' ? 'Severe hail likely' : 'Hail likely'}
            />
          )}
        </View>
      )}
      <StatGrid stats={getStats(cell, units)} />
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 } });
