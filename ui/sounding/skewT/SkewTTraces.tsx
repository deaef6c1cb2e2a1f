import { createSeries, type Series } from '@/core/sounding/profile';
import { createBuoyancyAreas, type SkewTProjection } from '@/core/sounding/skewT';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';

import { Area, Stroke, ZoomGroup } from '../chart/shapes';

interface SkewTTracesProps {
  projection: SkewTProjection;
  sounding: Sounding;
  previous: Sounding | null;
  parcelKind: ParcelKind;
}

export function SkewTTraces({ projection, sounding, previous, parcelKind }: SkewTTracesProps) {
  const project = (series: Series) => series.map((line) => line.map(projection.getPoint));
  const getTrace = ({ levels }: Sounding, key: 'temperatureC' | 'dewpointC') =>
    project(createSeries(levels, (level) => level[key]));
  const path = sounding.parcels[parcelKind]?.path ?? [];
  const getParcelTrace = (key: 'virtualTemperatureC' | 'environmentVirtualTemperatureC') =>
    project(createSeries(path, (point) => point[key]));
  const areas = createBuoyancyAreas(path, sounding.indices[`${parcelKind}LfcHpa`]);
  return (
    <ZoomGroup>
      <Area outlines={project(areas.cape)} color="cape" />
      <Area outlines={project(areas.cin)} color="cin" />
      {previous && (
        <>
          <Stroke lines={getTrace(previous, 'dewpointC')} color="dewpoint" width={1.5} opacity={0.45} />
          <Stroke lines={getTrace(previous, 'temperatureC')} color="temperature" width={1.5} opacity={0.45} />
        </>
      )}
      <Stroke lines={getParcelTrace('environmentVirtualTemperatureC')} color="temperature" dashLength={2} />
      <Stroke lines={getTrace(sounding, 'dewpointC')} color="dewpoint" width={2.4} />
      <Stroke lines={getTrace(sounding, 'temperatureC')} color="temperature" width={2.4} />
      <Stroke lines={getParcelTrace('virtualTemperatureC')} color="text" width={1.5} dashLength={5} />
    </ZoomGroup>
  );
}

export function HailGrowthZone({ projection, sounding }: Pick<SkewTTracesProps, 'projection' | 'sounding'>) {
  const { hailGrowthBottomHpa, hailGrowthTopHpa } = sounding.indices;
  if (hailGrowthBottomHpa === null || hailGrowthTopHpa === null) return null;
  const [bottomY, topY] = [projection.getY(hailGrowthBottomHpa), projection.getY(hailGrowthTopHpa)];
  const outline = [
    { x: 0, y: bottomY },
    { x: 0, y: topY },
    { x: projection.width, y: topY },
    { x: projection.width, y: bottomY },
  ];
  return (
    <ZoomGroup>
      <Area outlines={[outline]} color="hailZone" />
    </ZoomGroup>
  );
}
