import { Circle, Path, Rect } from '@shopify/react-native-skia';

import { createWindBarb } from '@/core/geo/windBarb';
import { getPressureAtHeight, type Level, TOP_PRESSURE_HPA } from '@/core/sounding/profile';
import type { SkewTProjection } from '@/core/sounding/skewT';
import { stackLabels, thinByScale } from '@/core/sounding/viewport';
import { convertFromDisplay, QUANTITIES, type UnitSystem } from '@/core/units';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';

import { useChart } from '../chart/ChartCanvas';
import type { ChartColor } from '../chart/chartColors';
import { Anchor, Label, toSvgPath } from '../chart/shapes';
import { AXIS } from './layout';

const BARB_LENGTH = 21;
const BARB_SPACING = 15;
const MARKER_SPACING = 12;
const TICK_LENGTH = 7;
// Thousands of the height unit, in order of priority.
const HEIGHT_TICKS = { metric: [1, 3, 6, 9, 12, 15, 2, 0.5], imperial: [5, 10, 20, 30, 40, 50, 2, 15] };

interface LevelsProps {
  projection: SkewTProjection;
  levels: Level[];
}

function Tick({ x, color }: { x: number; color: ChartColor }) {
  return <Rect x={x} y={-0.75} width={TICK_LENGTH} height={1.5} color={useChart().colors[color]} />;
}

export function HeightAxis({ projection, levels, units }: LevelsProps & { units: UnitSystem }) {
  const ticks = [0, ...HEIGHT_TICKS[units]].flatMap((thousands) => {
    const pressureHpa = getPressureAtHeight(
      levels,
      convertFromDisplay(thousands * 1000, QUANTITIES.height[units]),
    );
    const text = thousands === 0 ? 'Ground' : `${thousands}${units === 'metric' ? ' km' : 'k ft'}`;
    // The cursor starts at the ground, and would strike that label through.
    return pressureHpa === null
      ? []
      : { text, y: projection.getY(pressureHpa), labelOffset: thousands === 0 ? -7 : 0 };
  });
  return thinByScale(ticks, 22).map(({ text, y, labelOffset, minScale }) => (
    <Anchor key={text} isPinnedX x={0} y={y} minScale={minScale}>
      <Tick x={0} color="accent" />
      <Label text={text} x={TICK_LENGTH + 3} y={labelOffset} align="left" color="accent" />
    </Anchor>
  ));
}

interface LevelMarkersProps {
  projection: SkewTProjection;
  indices: Sounding['indices'];
  parcelKind: ParcelKind;
}

export function LevelMarkers({ projection, indices, parcelKind }: LevelMarkersProps) {
  const levels: [string, number | null, ChartColor][] = [
    ['LCL', indices[`${parcelKind}LclHpa`], 'text'],
    ['LFC', indices[`${parcelKind}LfcHpa`], 'text'],
    ['EL', indices[`${parcelKind}ElHpa`], 'text'],
    ['0 °C', indices.freezingLevelHpa, 'accent'],
  ];
  const markers = levels.flatMap(([text, pressureHpa, color]) =>
    pressureHpa === null ? [] : { text, color, y: projection.getY(pressureHpa) },
  );
  return stackLabels(markers, MARKER_SPACING).map(({ text, color, y, labelOffset }) => (
    <Anchor key={text} isPinnedX x={projection.width} y={y}>
      <Tick x={-TICK_LENGTH} color={color} />
      <Label text={text} x={-TICK_LENGTH - 3} y={labelOffset} align="right" color={color} />
    </Anchor>
  ));
}

function WindBarb({ speedMps, directionDeg }: { speedMps: number; directionDeg: number }) {
  const color = useChart().colors.text;
  const { lines, pennants } = createWindBarb(speedMps, directionDeg, BARB_LENGTH);
  if (lines.length === 0)
    return <Circle cx={0} cy={0} r={3} style="stroke" strokeWidth={1.1} color={color} />;
  return (
    <>
      <Path path={toSvgPath(lines)} style="stroke" strokeWidth={1.1} strokeCap="round" color={color} />
      <Path path={toSvgPath(pennants)} color={color} />
    </>
  );
}

export function WindBarbs({ projection, levels }: LevelsProps) {
  const barbs = levels.flatMap(({ pressureHpa, windSpeedMps: speedMps, windDirectionDeg: directionDeg }) =>
    speedMps === null || directionDeg === null || pressureHpa < TOP_PRESSURE_HPA
      ? []
      : { y: projection.getY(pressureHpa), speedMps, directionDeg },
  );
  return thinByScale(barbs, BARB_SPACING).map(({ y, minScale, ...wind }) => (
    <Anchor key={y} isPinnedX x={projection.width + AXIS.right / 2 + 2} y={y} minScale={minScale}>
      <WindBarb {...wind} />
    </Anchor>
  ));
}
