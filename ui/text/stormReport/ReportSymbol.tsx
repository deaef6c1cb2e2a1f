import Svg, { Circle, Path } from 'react-native-svg';

import {
  REPORT_SYMBOLS,
  type ReportType,
  SYMBOL_BOX_SIZE,
  SYMBOL_STROKE_COLOR,
  SYMBOL_STROKE_WIDTH,
} from '@/core/text/stormReports';

const MARGIN = 3;
const CENTER = SYMBOL_BOX_SIZE / 2;
const VIEW_BOX = [-MARGIN, -MARGIN, SYMBOL_BOX_SIZE + 2 * MARGIN, SYMBOL_BOX_SIZE + 2 * MARGIN].join(' ');

export function ReportSymbol({ type, size }: { type: ReportType; size: number }) {
  const { color, path } = REPORT_SYMBOLS[type];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER + MARGIN} fill={color} />
      <Path
        d={path}
        fill="none"
        stroke={SYMBOL_STROKE_COLOR}
        strokeWidth={SYMBOL_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
