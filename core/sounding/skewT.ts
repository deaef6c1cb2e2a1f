import type { Point } from '../geo/mercator';
import { type Series, type SeriesPoint, TOP_PRESSURE_HPA } from './profile';
import { BOTTOM_PRESSURE_HPA } from './referenceLines';

const TEMPERATURE_SPAN_C = 85;
// How far an isotherm moves to the right between the bottom and the top, as a fraction of the width.
const SKEW = 0.88;

/** Maps the atmosphere to an unzoomed plot, whose origin is its top left corner. */
export interface SkewTProjection {
  width: number;
  height: number;
  getY: (pressureHpa: number) => number;
  getPoint: (point: SeriesPoint) => Point;
}

export function createSkewTProjection(width: number, height: number, surfaceC: number): SkewTProjection {
  const leftEdgeC = surfaceC < -10 ? -55 : -35;
  const getY = (pressureHpa: number) =>
    (height * Math.log(pressureHpa / TOP_PRESSURE_HPA)) / Math.log(BOTTOM_PRESSURE_HPA / TOP_PRESSURE_HPA);
  const getPoint = ({ pressureHpa, value }: SeriesPoint) => {
    const y = getY(pressureHpa);
    return { x: width * ((value - leftEdgeC) / TEMPERATURE_SPAN_C + SKEW * (1 - y / height)), y };
  };
  return { width, height, getY, getPoint };
}

export interface ParcelPoint {
  pressureHpa: number;
  virtualTemperatureC: number;
  environmentVirtualTemperatureC: number;
}

const getBuoyancyC = (point: ParcelPoint) => point.virtualTemperatureC - point.environmentVirtualTemperatureC;

function interpolateParcelPoint(below: ParcelPoint, above: ParcelPoint, fraction: number): ParcelPoint {
  const mix = (key: keyof ParcelPoint) => below[key] + fraction * (above[key] - below[key]);
  return {
    pressureHpa: below.pressureHpa * (above.pressureHpa / below.pressureHpa) ** fraction,
    virtualTemperatureC: mix('virtualTemperatureC'),
    environmentVirtualTemperatureC: mix('environmentVirtualTemperatureC'),
  };
}

/** Splits the path wherever the buoyancy changes sign. */
function splitAtCrossings(path: ParcelPoint[]): ParcelPoint[][] {
  const layers: ParcelPoint[][] = [[]];
  path.forEach((above, index) => {
    const below = path[index - 1];
    if (below && getBuoyancyC(below) > 0 !== getBuoyancyC(above) > 0) {
      const fraction = getBuoyancyC(below) / (getBuoyancyC(below) - getBuoyancyC(above));
      const crossing = interpolateParcelPoint(below, above, fraction);
      layers.at(-1)?.push(crossing);
      layers.push([crossing]);
    }
    layers.at(-1)?.push(above);
  });
  return layers;
}

function createOutline(layer: ParcelPoint[]): SeriesPoint[] {
  const environment = layer.map(({ pressureHpa, environmentVirtualTemperatureC: value }) => ({
    pressureHpa,
    value,
  }));
  const parcel = layer.map(({ pressureHpa, virtualTemperatureC: value }) => ({ pressureHpa, value }));
  return [...parcel, ...environment.reverse()];
}

/** Outlines of the buoyant layers above the LFC, and of the negatively buoyant layers below it. */
export function createBuoyancyAreas(
  path: ParcelPoint[],
  lfcHpa: number | null,
): Record<'cape' | 'cin', Series> {
  if (lfcHpa === null) return { cape: [], cin: [] };
  // The path has a point at the LFC when that is the LCL, and a crossing otherwise; both are rounded.
  const isAboveLfc = (point: ParcelPoint) => point.pressureHpa <= lfcHpa + 1;
  const layers = splitAtCrossings(path);
  const isBuoyant = (layer: ParcelPoint[]) => layer.reduce((sum, point) => sum + getBuoyancyC(point), 0) > 0;
  return {
    cape: layers
      .filter(isBuoyant)
      .map((layer) => layer.filter(isAboveLfc))
      .filter((layer) => layer.length > 1)
      .map(createOutline),
    cin: layers.filter((layer) => !isBuoyant(layer) && !layer.every(isAboveLfc)).map(createOutline),
  };
}
