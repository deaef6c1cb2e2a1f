import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { shallowEqual } from 'react-redux';

import type { Strike } from '@/core/features/strikes';
import { getBearingDeg, getCompassPoint, getDistanceM } from '@/core/geo/greatCircle';
import { createUnit, formatValue, QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectUnits } from '@/state/settings';

import { Card } from '../../primitives/Card';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { type Stat, StatGrid } from '../../primitives/StatGrid';
import { FeatureDetailSheet } from '../FeatureDetailSheet';
import { selectLightningReadout } from '../readouts';

const CURRENT_UNIT = createUnit('kA', 0);

function formatCoordinate(degrees: number, positive: string, negative: string) {
  return { value: `${Math.abs(degrees).toFixed(2)}°`, unit: degrees < 0 ? negative : positive };
}

function describeCurrent(peakKA: number | null) {
  if (peakKA === null) {
    return {
      title: 'Peak current not measured',
      subtitle: 'The flash may have stayed in the cloud or reached the ground.',
    };
  }
  const { value, unit } = formatValue(Math.abs(peakKA), CURRENT_UNIT);
  return {
    title: `Peak current ${value} ${unit}`,
    subtitle: `${peakKA < 0 ? 'Negative' : 'Positive'} polarity`,
  };
}

function StrikeDetails({ strike }: { strike: Strike }) {
  const units = useAppSelector(selectUnits);
  const userPosition = useAppSelector(selectUserPosition);
  const nearby = useAppSelector((state) => selectLightningReadout(state, strike), shallowEqual);
  const stats: Stat[] = [
    { label: 'Latitude', ...formatCoordinate(strike.lat, 'N', 'S') },
    { label: 'Longitude', ...formatCoordinate(strike.lon, 'E', 'W') },
  ];
  if (userPosition) {
    const { value, unit } = formatValue(getDistanceM(userPosition, strike), QUANTITIES.distance[units]);
    stats.unshift({
      label: 'From you',
      value,
      unit: `${unit} ${getCompassPoint(getBearingDeg(userPosition, strike))}`,
    });
  }
  return (
    <>
      <Card>
        <StatGrid stats={stats} />
      </Card>
      <Section>
        <ListRow icon={GaugeIcon} {...describeCurrent(strike.peakKA)} />
        <ListRow icon={LightningIcon} title={nearby.value} subtitle={nearby.label} />
      </Section>
    </>
  );
}

export function StrikeSheet({ strike }: { strike: Strike | null }) {
  return (
    <FeatureDetailSheet id="lightning" title="Lightning" item={strike ?? undefined}>
      {strike && <StrikeDetails strike={strike} />}
    </FeatureDetailSheet>
  );
}
