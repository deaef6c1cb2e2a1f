import { StyleSheet, View } from 'react-native';

import { describeTrend, getPercent, getStormCenter, getTrend, HAZARD_NAMES } from '@/core/features/storms';
import { createUnit, formatValue, formatValueWithUnit, QUANTITIES, type UnitSystem } from '@/core/units';
import { selectStormHistory, type Storm } from '@/state/features/probabilities';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { useColors } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { type Stat, STAT_TEXT_PROPS, StatGrid } from '../../primitives/StatGrid';
import { Text } from '../../primitives/Text';
import { FeatureDetailSheet } from '../FeatureDetailSheet';
import { SeriesSwatch, TrendChart } from './TrendChart';

const PERCENT = QUANTITIES.percentage.metric;
const ENERGY = createUnit('J/kg', 0);
const AZIMUTHAL_SHEAR = createUnit('/s', 3);
const SERIES_STYLES = [
  { hazard: 'hail', color: 'success', dashes: '7 6' },
  { hazard: 'wind', color: 'accent', dashes: '1 5' },
  { hazard: 'tornado', color: 'danger', dashes: undefined },
] as const;

function getPredictors({ properties }: Storm, units: UnitSystem): Stat[] {
  return [
    { label: 'Max hail size', ...formatValue(properties.meshMm, QUANTITIES.depth[units]) },
    { label: 'Low rotation', ...formatValue(properties.lowLevelShearPerS, AZIMUTHAL_SHEAR) },
    { label: 'Mid rotation', ...formatValue(properties.midLevelShearPerS, AZIMUTHAL_SHEAR) },
    { label: 'Flash rate', ...formatValue(properties.flashRatePerMin, createUnit('/min', 0)) },
    { label: 'Effective shear', ...formatValue(properties.effectiveShearMps, QUANTITIES.speed[units]) },
    { label: '0–1 km helicity', ...formatValue(properties.helicityM2S2, createUnit('m²/s²', 0)) },
    { label: 'MUCAPE', ...formatValue(properties.muCapeJKg, ENERGY) },
    { label: 'MLCAPE', ...formatValue(properties.mlCapeJKg, ENERGY) },
    { label: 'MLCIN', ...formatValue(properties.mlCinJKg, ENERGY) },
  ];
}

function StormDetails({ storm, history }: { storm: Storm; history: Storm[] }) {
  const colors = useColors();
  const units = useAppSelector(selectUnits);
  const series = SERIES_STYLES.map(({ hazard, color, dashes }) => ({
    name: HAZARD_NAMES[hazard],
    color: colors[color],
    dashes,
    value: formatValueWithUnit(getPercent(storm, hazard), PERCENT),
    samples: getTrend(history, storm, hazard),
  }));
  const hasTrend = series.some(({ samples }) => samples.length > 1);
  const chartLabel = series.map(({ name, samples }) => `${name}: ${describeTrend(samples)}`).join('. ');
  return (
    <>
      <Card>
        <View style={styles.summary}>
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatValueWithUnit(getPercent(storm, 'severe'), PERCENT)}
          </Text>
          <View style={styles.summaryText}>
            <Text variant="bodyStrong">Any severe, next hour</Text>
            <Text variant="caption" color="textSecondary">
              {describeTrend(getTrend(history, storm, 'severe'))}
            </Text>
          </View>
        </View>
        <View style={styles.hazards}>
          {series.map(({ name, value, color, dashes }) => (
            <View key={name} accessible testID={`hazard-${name}`} style={styles.hazard}>
              <View style={styles.hazardName}>
                {hasTrend && <SeriesSwatch color={color} dashes={dashes} />}
                <Text variant="caption" color="textSecondary" {...STAT_TEXT_PROPS}>
                  {name}
                </Text>
              </View>
              <Text variant="value" {...STAT_TEXT_PROPS}>
                {value}
              </Text>
            </View>
          ))}
        </View>
        {hasTrend && (
          <TrendChart series={series} endMs={storm.timeMs} label={`Trend over 30 minutes. ${chartLabel}`} />
        )}
      </Card>
      <Card>
        <Text role="heading" variant="section" color="textSecondary">
          Predictors
        </Text>
        <StatGrid stats={getPredictors(storm, units)} />
      </Card>
    </>
  );
}

export function StormSheet({ outlineId }: { outlineId: string | undefined }) {
  const history = useAppSelector(selectStormHistory);
  const storm = history.find((outline) => outline.id === outlineId);
  return (
    <FeatureDetailSheet
      id="probability"
      title="Storm probabilities"
      item={storm && { ...getStormCenter(storm), timeMs: storm.timeMs }}
    >
      {storm && <StormDetails storm={storm} history={history} />}
    </FeatureDetailSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  summaryText: { flex: 1, minWidth: 140 },
  hazards: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  hazard: { minWidth: '33.3%' },
  hazardName: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
