import { useMemo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { getProductLabel, PRODUCT_CODES } from '@/core/radar/products';
import { formatReading } from '@/core/radar/readout';
import type { PolarPosition } from '@/core/radar/sampling';
import { MISSING_VALUE, type UnitSystem } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { radarApi } from '@/state/radar/api';
import { selectFrameParams } from '@/state/radar/productList';
import type { Scan } from '@/state/radar/slice';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { type Stat, StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';
import { type GateSamplers, useGateSamplers } from './useGateSamplers';

function getMomentStat(scan: Scan, samplers: GateSamplers, position: PolarPosition, units: UnitSystem): Stat {
  const label = getProductLabel(scan.productCode, scan.isRawVelocity);
  const sampleGate = samplers[scan.dataPath];
  if (!sampleGate) return { label, value: '…' };
  if (sampleGate === 'failed') return { label, value: MISSING_VALUE, unit: 'unavailable' };
  const reading = sampleGate(position);
  const formatted = formatReading(reading, scan.productCode, units);
  if (reading.kind === 'value') return { label, ...formatted };
  return { label, value: MISSING_VALUE, unit: reading.kind === 'rangeFolded' ? formatted.value : undefined };
}

/** The other products of the displayed sweep at `position`. */
export function MomentStats({ scan, position }: { scan: Scan; position: PolarPosition }) {
  const styles = useStyles();
  const units = useAppSelector(selectUnits);
  const params = useAppSelector((state) => selectFrameParams(state, scan), shallowEqual);
  const { currentData: moments, isError } = radarApi.useGetMomentsQuery({ ...params, tilt: scan.tilt });
  const otherScans = useMemo(
    () =>
      PRODUCT_CODES.filter((code) => code !== scan.productCode).flatMap(
        (code) => moments?.find((moment) => moment.productCode === code) ?? [],
      ),
    [moments, scan.productCode],
  );
  const samplers = useGateSamplers(otherScans);
  if (moments && otherScans.length === 0) return null;
  return (
    <View style={styles.section}>
      {moments ? (
        <StatGrid
          stats={otherScans.map((otherScan) => getMomentStat(otherScan, samplers, position, units))}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {isError ? 'The other products are unavailable right now.' : 'Loading the other products…'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingTop: SPACING.sm + 2, borderTopWidth: 1, borderColor: colors.divider },
}));
