import Svg, { Circle, Line, Path, Polygon } from 'react-native-svg';

import type { SkyCover } from '@/core/features/metarText';
import { createWindBarb } from '@/core/geo/windBarb';
import { useColors } from '@/theme/ThemeContext';

import { COVER_FRACTIONS } from './StationPainter';

const STROKE_WIDTH = 1.5;
const STAFF_LENGTH = 26;
const RADIUS = 7;

export function SkyCoverSymbol({ cover, size = 18 }: { cover: SkyCover; size?: number }) {
  const color = useColors().text;
  const fraction = COVER_FRACTIONS[cover];
  const [endX, endY] = [
    RADIUS * Math.sin(2 * Math.PI * fraction),
    -RADIUS * Math.cos(2 * Math.PI * fraction),
  ];
  const sector = `M0 0V${-RADIUS}A${RADIUS} ${RADIUS} 0 ${fraction > 0.5 ? 1 : 0} 1 ${endX.toFixed(2)} ${endY.toFixed(2)}Z`;
  return (
    <Svg width={size} height={size} viewBox="-9 -9 18 18" stroke={color} strokeWidth={STROKE_WIDTH}>
      <Circle r={RADIUS} fill={fraction === 1 ? color : 'none'} />
      {fraction > 0 && fraction < 1 && <Path d={sector} fill={color} stroke="none" />}
      {cover === 'OVX' && <Path d="M-5 -5L5 5M-5 5L5 -5" />}
    </Svg>
  );
}

/** A barb for a west wind, or the two circles of a calm. */
export function WindBarbSymbol({ speedMps }: { speedMps: number }) {
  const color = useColors().text;
  const { lines, pennants } = createWindBarb(speedMps, 270, STAFF_LENGTH);
  return (
    <Svg
      width={36}
      height={18}
      viewBox="-33 -13 36 18"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    >
      {lines.length === 0 &&
        [4, 7.5].map((radius) => <Circle key={radius} cx={-15} cy={-4} r={radius} fill="none" />)}
      {lines.map(([from, to], index) => (
        <Line key={index} x1={from.x} y1={from.y} x2={to.x} y2={to.y} />
      ))}
      {pennants.map((corners, index) => (
        <Polygon key={index} points={corners.map(({ x, y }) => `${x},${y}`).join(' ')} fill={color} />
      ))}
    </Svg>
  );
}
