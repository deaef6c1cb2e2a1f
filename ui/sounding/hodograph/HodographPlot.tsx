import { Circle, Group } from '@shopify/react-native-skia';

import type { Point, Size } from '@/core/geo/mercator';
import {
  createSpeedRings,
  getLayerWinds,
  HODOGRAPH_TOP_M,
  type HodographProjection,
} from '@/core/sounding/hodograph';
import type { Wind } from '@/core/sounding/profile';
import type { DisplayUnit } from '@/core/units';
import type { Sounding } from '@/state/sounding/endpoints';

import { useChart } from '../chart/ChartCanvas';
import { Area, Label, Stroke } from '../chart/shapes';
import { getMotion } from '../formatting';
import { HEIGHT_BANDS } from './bands';

const HELICITY_TOP_M = 3000;
const LABEL_MARGIN = 18;
const MOTION_LABELS = [
  ['rightMover', 'RM'],
  ['leftMover', 'LM'],
  ['meanWind', 'MW'],
] as const;

interface PlotProps {
  size: Size;
  projection: HodographProjection;
}

export function SpeedRings({ size, projection, unit }: PlotProps & { unit: DisplayUnit }) {
  const { colors } = useChart();
  const { x, y } = projection.origin;
  const rings = createSpeedRings(size, projection, unit.scale);
  const axes = [
    [0, size.width].map((endX) => ({ x: endX, y })),
    [0, size.height].map((endY) => ({ x, y: endY })),
  ];
  // The labels run along the longer half of the horizontal axis.
  const labels = rings
    .map(({ speed, radius }) => ({ speed, x: x > size.width / 2 ? x - radius : x + radius }))
    .filter((label) => label.x > LABEL_MARGIN && label.x < size.width - LABEL_MARGIN);
  return (
    <>
      {rings.map(({ speed, radius }) => (
        <Circle key={speed} cx={x} cy={y} r={radius} style="stroke" strokeWidth={1} color={colors.grid} />
      ))}
      <Stroke lines={axes} color="track" />
      {labels.map((label, index) => (
        <Label
          key={label.speed}
          x={label.x}
          y={y + 10}
          text={`${label.speed}${index === 0 ? ` ${unit.symbol}` : ''}`}
        />
      ))}
    </>
  );
}

function StormMotion({ x, y, label }: Point & { label: string }) {
  const { colors } = useChart();
  return (
    <Group>
      <Circle cx={x} cy={y} r={4.5} color={colors.surface} />
      <Circle cx={x} cy={y} r={4.5} style="stroke" strokeWidth={1.5} color={colors.text} />
      {label === 'RM' && <Circle cx={x} cy={y} r={2} color={colors.text} />}
      <Label text={label} x={x} y={label === 'LM' ? y - 13 : y + 13} color="text" />
    </Group>
  );
}

interface HodographTracesProps {
  projection: HodographProjection;
  sounding: Sounding;
  previous: Sounding | null;
}

export function HodographTraces({
  projection,
  sounding: { levels, indices },
  previous,
}: HodographTracesProps) {
  const { colors } = useChart();
  const project = (runs: Wind[][]) => runs.map((run) => run.map(projection.getPoint));
  const rightMover = getMotion(indices, 'rightMover');
  const helicityOutline = rightMover && [rightMover, ...getLayerWinds(levels, 0, HELICITY_TOP_M).flat()];
  return (
    <>
      {helicityOutline && indices.srh0To3Km !== null && (
        <Area outlines={project([helicityOutline])} color="helicity" />
      )}
      {previous && (
        <Stroke
          lines={project(getLayerWinds(previous.levels, 0, HODOGRAPH_TOP_M))}
          color="textSecondary"
          width={1.5}
          opacity={0.55}
        />
      )}
      {[...HEIGHT_BANDS].reverse().map(({ bottomM, topM, color }) => (
        <Stroke key={color} lines={project(getLayerWinds(levels, bottomM, topM))} color={color} width={3} />
      ))}
      {MOTION_LABELS.map(([name, label]) => {
        const motion = getMotion(indices, name);
        return motion && <StormMotion key={name} label={label} {...projection.getPoint(motion)} />;
      })}
      {HEIGHT_BANDS.map(({ topM, color }) => {
        const point = project(getLayerWinds(levels, topM, topM))[0]?.[0];
        if (!point) return null;
        return (
          <Group key={color}>
            <Circle cx={point.x} cy={point.y} r={8.5} color={colors[color]} />
            <Label text={String(topM / 1000)} {...point} color="surface" hasHalo={false} />
          </Group>
        );
      })}
    </>
  );
}
