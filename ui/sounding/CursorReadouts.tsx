import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { getDirectionDeg, getSpeedMps, type Sample, type Wind } from '@/core/sounding/profile';
import {
  createUnit,
  formatValue,
  formatValueWithUnit,
  MPS_PER_KNOT,
  QUANTITIES,
  type UnitSystem,
} from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { type Stat, StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';
import { type Cursor, useCursorSample } from './chart/cursor';
import { formatWind } from './formatting';

const KNOTS = createUnit('kt', 0, 1 / MPS_PER_KNOT);
const ACCESSIBILITY_STEP_HPA = 25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ReadoutProps {
  title: string;
  cursor: Cursor;
  getStats: (sample: Sample, units: UnitSystem) => Stat[];
}

/** The values at the cursor. To a screen reader it is a slider that moves the cursor. */
function Readout({ title, cursor, getStats }: ReadoutProps): ReactNode {
  const units = useAppSelector(selectUnits);
  const sample = useCursorSample(cursor);
  if (!sample) return null;
  const height =
    sample.heightAglM === 0 ? 'Ground' : formatValueWithUnit(sample.heightAglM, QUANTITIES.height[units]);
  const position = `${Math.round(sample.pressureHpa)} hPa · ${height}`;
  const stats = getStats(sample, units);
  const moveCursor = ({ nativeEvent }: AccessibilityActionEvent) =>
    cursor.pressureHpa.set(
      sample.pressureHpa + (nativeEvent.actionName === 'increment' ? -1 : 1) * ACCESSIBILITY_STEP_HPA,
    );
  return (
    <View
      accessible
      role="slider"
      aria-label={`${title} level`}
      aria-valuetext={[position, ...stats.map(({ label, value, unit }) => `${label} ${value} ${unit}`)].join(
        ', ',
      )}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveCursor}
      style={styles.readout}
    >
      <View style={styles.header}>
        <Text variant="section" color="textSecondary">
          {title}
        </Text>
        <Text variant="label" color="accent">
          {position}
        </Text>
      </View>
      <StatGrid stats={stats} />
    </View>
  );
}

function getSkewTStats(sample: Sample, units: UnitSystem): Stat[] {
  const createTemperatureStat = (label: string, valueC: number | null) => {
    const { value, unit } = formatValue(valueC, QUANTITIES.temperature[units]);
    // The chart's axis is in Celsius in both unit systems.
    const celsius = formatValue(valueC, createUnit('°C', 0));
    return { label, value, unit: units === 'imperial' && unit ? `${unit} ${celsius.value} °C` : unit };
  };
  return [
    createTemperatureStat('Temperature', sample.temperatureC),
    createTemperatureStat('Dewpoint', sample.dewpointC),
    { label: 'Wind', ...formatWind(sample.wind, units) },
  ];
}

export function SkewTReadout({ cursor }: { cursor: Cursor }) {
  return <Readout title="Skew-T" cursor={cursor} getStats={getSkewTStats} />;
}

export function HodographReadout({ cursor, rightMover }: { cursor: Cursor; rightMover: Wind | null }) {
  const getStats = ({ wind }: Sample, units: UnitSystem): Stat[] => {
    const relativeMps =
      wind && rightMover && Math.hypot(wind.uMps - rightMover.uMps, wind.vMps - rightMover.vMps);
    const speed = formatValue(wind && getSpeedMps(wind), QUANTITIES.speed[units]);
    const knots = wind ? ` ${formatValueWithUnit(getSpeedMps(wind), KNOTS)}` : '';
    return [
      { label: 'Wind from', value: wind ? `${Math.round(getDirectionDeg(wind))}°` : speed.value, unit: '' },
      { label: 'Speed', value: speed.value, unit: speed.unit + knots },
      { label: 'Storm-relative', ...formatValue(relativeMps, QUANTITIES.speed[units]) },
    ];
  };
  return <Readout title="Hodograph" cursor={cursor} getStats={getStats} />;
}

const styles = StyleSheet.create({
  readout: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
