import Svg, { Path, Rect } from 'react-native-svg';

import type { RiskLevel } from '@/core/text/outlooks';
import { useColors } from '@/theme/ThemeContext';

import { SymbolLegend } from '../SymbolLegend';

const HATCH_PATHS = {
  sparse: 'M2 10L10 2',
  dense: 'M1 7L7 1M2 10L10 2M5 11L11 5',
  crossed: 'M1 8L8 1M4 11L11 4M1 4L8 11M4 1L11 8',
};

export function AreaSwatch({
  color,
  hatching,
  size = 12,
}: Pick<RiskLevel, 'color' | 'hatching'> & { size?: number }) {
  const { text } = useColors();
  const stroke = hatching ? text : undefined;
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12">
      <Rect
        x={0.5}
        y={0.5}
        width={11}
        height={11}
        rx={3}
        fill={hatching ? 'none' : color}
        stroke={stroke}
        strokeWidth={0.8}
      />
      {hatching && <Path d={HATCH_PATHS[hatching]} stroke={stroke} strokeWidth={0.8} />}
    </Svg>
  );
}

export function RiskLegend({ levels }: { levels: readonly RiskLevel[] }) {
  const entries = levels.map(({ shortName, color, hatching }) => ({
    name: shortName,
    symbol: <AreaSwatch color={color} hatching={hatching} />,
  }));
  return <SymbolLegend entries={entries} />;
}
