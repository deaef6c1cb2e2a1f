import { z } from 'zod';

import type { RadarPalette } from '../radar/palettes';
import { convertToDisplay, QUANTITIES, type UnitSystem } from '../units';
import { type ColorStop, formatColor, getScaleColor, parseColor } from './colorScale';
import { getProductName } from './fileProducts';
import { resolveStopUnit } from './fileUnits';
import { EMPTY_TABLE, flattenStops, MAX_STOP_COUNT, MIN_STOP_COUNT, type PaletteTable } from './paletteTable';
import { getTarget, isTargetId, type TargetId } from './targets';

export const MAX_NAME_LENGTH = 40;
/** Keeps the stored record under the 2 MB that Android's AsyncStorage can read. */
export const MAX_PALETTE_COUNT = 100;
const LEGEND_MARGIN_FRACTION = 0.05;

const colorSchema = z.string().regex(/^#[0-9a-f]{8}$/);
const stopsSchema = z
  .array(z.object({ value: z.number(), rgba: colorSchema, endRgba: colorSchema.optional() }))
  .min(MIN_STOP_COUNT)
  .max(MAX_STOP_COUNT)
  .refine((stops) => stops.every((stop, index) => stop.value >= (stops[index - 1] ?? stop).value));

export const customPaletteSchema = z.object({
  id: z.string(),
  name: z
    .string()
    .trim()
    .min(1, 'Give the palette a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  targetId: z.custom<TargetId>(isTargetId),
  /** Resolved when the palette is assigned to `targetId`. The table keeps its values, so export is exact. */
  unit: z.object({ symbol: z.string(), scale: z.number().positive(), offset: z.number() }),
  table: z.object({
    product: z.string().nullable(),
    units: z.string().nullable(),
    scale: z.number().positive(),
    offset: z.number(),
    step: z.number().nullable(),
    rangeFoldedColor: colorSchema.nullable(),
    stops: stopsSchema,
  }),
  updatedAt: z.string(),
});

export type CustomPalette = z.infer<typeof customPaletteSchema>;
export type PaletteDraft = Omit<CustomPalette, 'id' | 'updatedAt'> & { id?: string };

export function createDraft(name: string, table: PaletteTable, targetId: TargetId): PaletteDraft {
  return { name: name.slice(0, MAX_NAME_LENGTH), targetId, table, unit: resolveStopUnit(table, targetId) };
}

export function reassignDraft(draft: PaletteDraft, targetId: TargetId): PaletteDraft {
  const table = { ...draft.table, product: getProductName(targetId) };
  return { ...draft, ...createDraft(draft.name, table, targetId) };
}

export const normalizeColor = (hex: string) => formatColor(parseColor(hex));
export const roundStopValue = (value: number) => Number(value.toPrecision(4)) + 0;

/** Writes a built-in palette as a table in the user's units. */
export function createTable(palette: RadarPalette, targetId: TargetId, units: UnitSystem): PaletteTable {
  const { quantity } = getTarget(targetId);
  const unit = quantity[units];
  const stops = palette.stops.map(({ value, rgba }) => ({
    value: roundStopValue(convertToDisplay(value, unit)),
    rgba: normalizeColor(rgba),
  }));
  return {
    ...EMPTY_TABLE,
    product: getProductName(targetId),
    units: unit.symbol.replace('°', '') || null,
    // Other programs convert a velocity only by its Scale line.
    scale: quantity === QUANTITIES.speed ? Number(unit.scale.toFixed(5)) : 1,
    rangeFoldedColor: quantity === QUANTITIES.speed ? normalizeColor(palette.rangeFoldedColor) : null,
    stops: stops.flatMap((stop, index) => {
      const [previous, next] = [stops[index - 1], stops[index + 1]];
      const isBandEnd = previous?.rgba === stop.rgba && next?.value === stop.value;
      const isBandStart = next?.rgba === stop.rgba && stops[index + 2]?.value === next.value;
      return isBandEnd ? [] : [isBandStart ? { ...stop, endRgba: stop.rgba } : stop];
    }),
  };
}

/** Shortens a long constant colour at the low end, and makes room for a last colour that starts at a hard edge. */
function getLegendRange(stops: ColorStop[]): [number, number] {
  const [first = 0, second = 0] = stops.map(({ value }) => value);
  const last = stops.at(-1)?.value ?? 0;
  if (first === last) return [first - 1, last + 1];
  const isLongBand =
    stops[0]?.rgba === stops[1]?.rgba && second - first > (last - first) / 4 && second < last;
  const start = isLongBand ? second : first;
  const margin = (last - start) * LEGEND_MARGIN_FRACTION;
  return [
    isLongBand ? Math.max(first, start - margin) : start,
    stops.at(-2)?.value === last ? last + margin : last,
  ];
}

/** Converts the stops to API units, for drawing. */
export function resolvePalette({ table, unit, targetId }: PaletteDraft): RadarPalette {
  const { rangeFoldedColor, categories } = getTarget(targetId).defaultPalette;
  const stops = flattenStops(table.stops).map(({ value, rgba }) => ({
    value: (value - unit.offset) / unit.scale,
    rgba,
  }));
  return {
    stops,
    rangeFoldedColor: table.rangeFoldedColor ?? rangeFoldedColor,
    legendRange: getLegendRange(stops),
    categories: categories?.map((category) => ({
      ...category,
      rgba: formatColor(getScaleColor(stops, category.value)),
    })),
  };
}
