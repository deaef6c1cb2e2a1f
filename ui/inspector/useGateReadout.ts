import { useMemo } from 'react';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { formatReading, getReadingDirection } from '@/core/radar/readout';
import type { PolarPosition } from '@/core/radar/sampling';
import { useAppSelector } from '@/state/hooks';
import { selectRadarPalette } from '@/state/palettes/selectors';
import type { Scan } from '@/state/radar/slice';
import { selectUnits } from '@/state/settings';

import { useGateSamplers } from './useGateSamplers';

interface GateReadout {
  text: string;
  /** The gate's colour on the map. It is absent where the map draws nothing. */
  color?: string;
  suffix?: string;
  isNumeric?: boolean;
  isLoading?: boolean;
}

export function useGateReadout(scan: Scan, position: PolarPosition): GateReadout {
  const units = useAppSelector(selectUnits);
  const palette = useAppSelector((state) => selectRadarPalette(state, scan.productCode));
  const sampleGate = useGateSamplers(useMemo(() => [scan], [scan]))[scan.dataPath];
  if (!sampleGate) return { text: 'Reading…', isLoading: true };
  if (sampleGate === 'failed') return { text: 'Unavailable' };

  const reading = sampleGate(position);
  const { value: text, unit } = formatReading(reading, scan.productCode, units);
  if (reading.kind === 'rangeFolded') return { text, color: palette.rangeFoldedColor };
  if (reading.kind !== 'value') return { text };
  return {
    text,
    color: formatColor(getScaleColor(palette.stops, reading.value)),
    suffix: [unit, getReadingDirection(reading, scan.productCode)].filter(Boolean).join(' '),
    isNumeric: !palette.categories,
  };
}
