import { Group } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { type Series, TOP_PRESSURE_HPA } from '@/core/sounding/profile';
import {
  BOTTOM_PRESSURE_HPA,
  createIsotherm,
  createRange,
  DRY_ADIABATS,
  getMixingRatioDewpointC,
  ISOTHERMS,
  MIXING_RATIO_LINES,
  MIXING_RATIOS,
  MOIST_ADIABATS,
} from '@/core/sounding/referenceLines';
import type { SkewTProjection } from '@/core/sounding/skewT';
import { thinByScale } from '@/core/sounding/viewport';
import { formatNumber } from '@/core/units';

import { useChart } from '../chart/ChartCanvas';
import { Anchor, Label, Stroke, ZoomGroup } from '../chart/shapes';
import { AXIS } from './layout';

const ISOBARS_HPA = [1000, 850, 700, 500, 300, 200, 100, 400, 250, 150];
// In order of priority, for when the labels would overlap.
const PRESSURE_LABELS_HPA = [...ISOBARS_HPA, 925, 600, 800];
const MIXING_RATIO_LABEL_HPA = 1025;
const LABEL_SPACING = 15;
const MIN_TEMPERATURE_LABEL_SPACING = 26;

interface GridProps {
  projection: SkewTProjection;
}

export function SkewTGrid({ projection }: GridProps) {
  const { width, getY, getPoint } = projection;
  const project = (series: Series) => series.map((line) => line.map(getPoint));
  const isobars = ISOBARS_HPA.map((pressureHpa) => [0, width].map((x) => ({ x, y: getY(pressureHpa) })));
  return (
    <>
      <ZoomGroup>
        <Stroke lines={[...isobars, ...project(ISOTHERMS)]} color="grid" />
        <Stroke lines={project(DRY_ADIABATS)} color="dryAdiabat" width={0.8} />
        <Stroke lines={project(MOIST_ADIABATS)} color="moistAdiabat" width={0.8} dashLength={5} />
        <Stroke lines={project(MIXING_RATIO_LINES)} color="mixingRatio" dashLength={1} />
        <Stroke lines={project([createIsotherm(0)])} color="accent" opacity={0.55} />
      </ZoomGroup>
      {MIXING_RATIOS.map((gramsPerKg) => {
        const value = getMixingRatioDewpointC(gramsPerKg, MIXING_RATIO_LABEL_HPA);
        return (
          <Anchor
            key={gramsPerKg}
            {...getPoint({ pressureHpa: MIXING_RATIO_LABEL_HPA, value })}
            minScale={1.8}
          >
            <Label text={`${gramsPerKg} g/kg`} color="dewpoint" />
          </Anchor>
        );
      })}
    </>
  );
}

export function PressureAxis({ projection }: GridProps) {
  const ticks = PRESSURE_LABELS_HPA.map((pressureHpa) => ({ pressureHpa, y: projection.getY(pressureHpa) }));
  return thinByScale(ticks, LABEL_SPACING).map(({ pressureHpa, y, minScale }) => (
    <Anchor key={pressureHpa} isPinnedX x={-4} y={y} minScale={minScale}>
      <Label text={String(pressureHpa)} align="right" hasHalo={false} />
    </Anchor>
  ));
}

/** Labels the isotherms where they meet the bottom edge, which moves up the slanted lines when zoomed. */
export function TemperatureAxis({ projection }: GridProps) {
  const { viewport } = useChart();
  const { width, height, getPoint } = projection;
  const getBottomX = (value: number) => getPoint({ pressureHpa: BOTTOM_PRESSURE_HPA, value }).x;
  const topOfZero = getPoint({ pressureHpa: TOP_PRESSURE_HPA, value: 0 });
  const slope = (topOfZero.x - getBottomX(0)) / height;
  const transform = useDerivedValue(() => {
    const { scale, offsetY } = viewport.get();
    return [{ translateX: slope * (height * scale + offsetY - height) }, { translateY: height - offsetY }];
  });
  const isCrowded = getBottomX(10) - getBottomX(0) < MIN_TEMPERATURE_LABEL_SPACING;
  return (
    <Group clip={{ x: 0, y: height, width: width + 8, height: AXIS.bottom }}>
      <Group transform={transform}>
        {createRange(-100, 40, 10).map((value) => (
          <Anchor key={value} x={getBottomX(value)} y={0} minScale={isCrowded && value % 20 !== 0 ? 1.4 : 1}>
            <Label
              text={formatNumber(value)}
              y={11}
              color={value === 0 ? 'accent' : 'textSecondary'}
              hasHalo={false}
            />
          </Anchor>
        ))}
      </Group>
    </Group>
  );
}
