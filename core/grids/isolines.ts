import { type Point, type Size, toMercator } from '../geo/mercator';
import type { TileAddress } from '../geo/tiles';
import { formatColor, getScaleColor } from '../palettes/colorScale';
import { formatNumber, type UnitSystem } from '../units';
import type { ProductStyle } from './products';
import { TILE_SIZE, type TilePatch } from './tiles';

const LABEL_SIZE: Size = { width: 50, height: 22 };
const SAME_LEVEL_DISTANCE_PT = 170;
const MIN_LABELED_LENGTH_PT = 16;
/** A label would hide a line shorter than this, so it is set above the line. */
const MIN_INLINE_LENGTH_PT = 70;
/** Vertices between label candidates, where one code is one point wide. */
const CANDIDATE_STRIDE = 6;
const WHITE_FRACTION = 0.4;
const LEVEL_SUFFIXES: Record<string, string> = { '°C': '°', '°F': '°', '%': '%', in: ' in', mm: ' mm' };

export interface Level {
  /** In the layer's unit. */
  value: number;
  /** The same value in `unit`. */
  level: number;
  unit: string;
}

export interface Isoline {
  level: Level;
  /** Alternating x and y, in codes from the tile's north-west corner, and the length in the same unit. */
  lines: { coordinates: Float32Array; length: number }[];
}

export interface IsolineLabel extends Point {
  level: Level;
}

interface IsolineFeature {
  geometry: { coordinates: [lon: number, lat: number][][] };
  properties: Level;
}

function projectLine(positions: [number, number][], tile: TileAddress): Isoline['lines'][number] {
  const coordinates = new Float32Array(2 * positions.length);
  let length = 0;
  let previous: Point | undefined;
  positions.forEach(([lon, lat], index) => {
    const world = toMercator({ lat, lon });
    const point = {
      x: (world.x * 2 ** tile.z - tile.x) * TILE_SIZE,
      y: (world.y * 2 ** tile.z - tile.y) * TILE_SIZE,
    };
    coordinates[2 * index] = point.x;
    coordinates[2 * index + 1] = point.y;
    if (previous) length += Math.hypot(point.x - previous.x, point.y - previous.y);
    previous = point;
  });
  return { coordinates, length };
}

export function projectIsolines(features: readonly IsolineFeature[], tile: TileAddress): Isoline[] {
  return features.map(({ geometry, properties }) => ({
    level: properties,
    lines: geometry.coordinates.map((positions) => projectLine(positions, tile)),
  }));
}

/** The server sends round levels in every display unit of a quantity. */
export function isLevelDisplayed(level: Level, { quantity }: ProductStyle, units: UnitSystem): boolean {
  return quantity.metric === quantity.imperial || level.unit === quantity[units].symbol;
}

export function formatLevel({ level, unit }: Level): string {
  if (unit === '0.001/s') return formatNumber(level / 1000, 3);
  return String(level).replace('-', '−') + (LEVEL_SUFFIXES[unit] ?? '');
}

/** The palette's colour, made opaque. A fill's colours are lightened, to stand out on a dark casing. */
export function getLevelColor({ value }: Level, { palette, isContinuous }: ProductStyle): string {
  const [red, green, blue] = getScaleColor(palette.stops, value);
  const lighten = (channel: number) =>
    isContinuous ? Math.round(channel + (255 - channel) * WHITE_FRACTION) : channel;
  return formatColor([lighten(red), lighten(green), lighten(blue), 255]);
}

function getCandidates({ source: { rect }, clip }: TilePatch, { level, lines }: Isoline): IsolineLabel[] {
  const scale = rect.width / TILE_SIZE;
  const stride = Math.max(1, Math.round(CANDIDATE_STRIDE / scale));
  const candidates: IsolineLabel[] = [];
  for (const { coordinates, length } of lines) {
    if (length * scale < MIN_LABELED_LENGTH_PT) continue;
    const offsetY = length * scale < MIN_INLINE_LENGTH_PT ? -0.75 * LABEL_SIZE.height : 0;
    const vertexCount = coordinates.length / 2;
    for (let index = (vertexCount >> 1) % stride; index < vertexCount; index += stride) {
      const x = rect.x + (coordinates[2 * index] ?? 0) * scale;
      const y = rect.y + (coordinates[2 * index + 1] ?? 0) * scale;
      const isInClip = x >= clip.x && x <= clip.x + clip.width && y >= clip.y && y <= clip.y + clip.height;
      if (isInClip) candidates.push({ x, y: y + offsetY, level });
    }
  }
  return candidates;
}

export function getLabelBox({ x, y }: Point) {
  const { width, height } = LABEL_SIZE;
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

function areTooClose(first: IsolineLabel, second: IsolineLabel): boolean {
  const [dx, dy] = [Math.abs(first.x - second.x), Math.abs(first.y - second.y)];
  if (first.level.value === second.level.value) return dx * dx + dy * dy < SAME_LEVEL_DISTANCE_PT ** 2;
  return dx < LABEL_SIZE.width && dy < LABEL_SIZE.height;
}

/** Places labels on the lines inside the screen, without overlap. Higher levels have priority. */
export function placeLabels(
  patches: readonly (TilePatch & { isolines: readonly Isoline[] })[],
  { width, height }: Size,
): IsolineLabel[] {
  const margin = LABEL_SIZE.width / 2;
  const candidates = patches
    .flatMap((patch) => patch.isolines.flatMap((isoline) => getCandidates(patch, isoline)))
    .filter(({ x, y }) => x > margin && x < width - margin && y > margin && y < height - margin)
    .sort((first, second) => second.level.value - first.level.value);
  const labels: IsolineLabel[] = [];
  for (const candidate of candidates) {
    if (!labels.findLast((label) => areTooClose(label, candidate))) labels.push(candidate);
  }
  return labels;
}
