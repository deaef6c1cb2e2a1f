import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';

import { describeWeather, formatWind, getRelativeHumidity, SKY_COVER_NAMES } from '@/core/features/metarText';
import { getStationPosition } from '@/core/features/stations';
import {
  createUnit,
  formatValue,
  formatValueWithUnit,
  MISSING_VALUE,
  QUANTITIES,
  type UnitSystem,
} from '@/core/units';
import type { Schemas } from '@/services/api/types';
import { selectReport } from '@/state/features/observations';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { Card } from '../../primitives/Card';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { type Stat, StatGrid } from '../../primitives/StatGrid';
import { Text } from '../../primitives/Text';
import { FeatureDetailSheet } from '../FeatureDetailSheet';
import { SkyCoverSymbol } from './StationSymbols';

type Observation = Schemas['Observation'];

const ALTIMETER_UNITS = { metric: createUnit('hPa', 0), imperial: createUnit('inHg', 2, 1 / 33.8639) };
const SEA_LEVEL_PRESSURE_UNIT = createUnit('hPa', 1);

function formatVisibility({ visibilityM, isVisibilityLowerBound }: Observation, units: UnitSystem) {
  const unit = QUANTITIES.distance[units];
  if (!isVisibilityLowerBound)
    return formatValue(visibilityM, { ...unit, decimalCount: (visibilityM ?? 0) < 1500 ? 2 : 1 });
  const bound = formatValue(visibilityM, { ...unit, decimalCount: 0 });
  return { ...bound, value: `${bound.value}+` };
}

function getStats(report: Observation, units: UnitSystem): Stat[] {
  const humidity = getRelativeHumidity(report.temperatureC, report.dewpointC);
  return [
    { label: 'Temperature', ...formatValue(report.temperatureC, QUANTITIES.temperature[units]) },
    { label: 'Dewpoint', ...formatValue(report.dewpointC, QUANTITIES.temperature[units]) },
    { label: 'Humidity', ...formatValue(humidity, QUANTITIES.percentage[units]) },
    { label: 'Wind', ...formatWind(report, QUANTITIES.speed[units]) },
    { label: 'Gust', ...formatValue(report.windGustMps, QUANTITIES.speed[units]) },
    { label: 'Visibility', ...formatVisibility(report, units) },
    { label: 'Altimeter', ...formatValue(report.altimeterHpa, ALTIMETER_UNITS[units]) },
    { label: 'Sea level', ...formatValue(report.seaLevelPressureHpa, SEA_LEVEL_PRESSURE_UNIT) },
    { label: 'Flight rules', value: report.flightCategory ?? MISSING_VALUE },
  ];
}

function ReportDetails({ report }: { report: Observation }) {
  const units = useAppSelector(selectUnits);
  const { weather, skyCover, clouds, raw } = report;
  const cloudLayers = clouds.map(({ cover, baseM }) =>
    baseM === null
      ? SKY_COVER_NAMES[cover]
      : `${SKY_COVER_NAMES[cover]} at ${formatValueWithUnit(baseM, QUANTITIES.height[units])}`,
  );
  return (
    <>
      <Card>
        <StatGrid stats={getStats(report, units)} />
      </Card>
      {(weather !== null || skyCover !== null) && (
        <Section>
          {weather !== null && <ListRow icon={CloudRainIcon} title={describeWeather(weather)} />}
          {skyCover !== null && (
            <ListRow
              leading={<SkyCoverSymbol cover={skyCover} size={22} />}
              title={(cloudLayers.length === 1 && cloudLayers[0]) || SKY_COVER_NAMES[skyCover]}
              subtitle={cloudLayers.length > 1 ? cloudLayers.join('\n') : undefined}
            />
          )}
        </Section>
      )}
      <Card>
        <Text role="heading" variant="section" color="textSecondary">
          Raw report
        </Text>
        <Text selectable testID="raw-metar">
          {raw}
        </Text>
      </Card>
    </>
  );
}

export function StationSheet({ reportId }: { reportId: string | undefined }) {
  const report = useAppSelector((state) => selectReport(state, reportId));
  return (
    <FeatureDetailSheet
      id="observation"
      title={report ? `Station ${report.properties.stationId}` : 'Station'}
      item={report && { ...getStationPosition(report), timeMs: report.timeMs }}
    >
      {report && <ReportDetails report={report.properties} />}
    </FeatureDetailSheet>
  );
}
