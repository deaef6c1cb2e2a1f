import { formatColor, getScaleColor } from './colorScale';
import { flattenStops, MAX_STOP_COUNT, MIN_STOP_COUNT, type PaletteStop } from './paletteTable';

/** Ascending stops, and the index of the one being edited. */
export interface StopSelection {
  stops: PaletteStop[];
  index: number;
}

export type Transition = 'blend' | 'solid' | 'twoColors';

const VALUE_STEP_COUNT = 100;

export function getTransition({ rgba, endRgba }: PaletteStop): Transition {
  if (!endRgba) return 'blend';
  return endRgba === rgba ? 'solid' : 'twoColors';
}

/** Removes the error of binary fractions, as in 0.30000000000000004. */
export const trimValue = (value: number) => Number(value.toPrecision(10)) + 0;

/** Replaces the selected stop. The selection follows it when its value passes a neighbour's. */
export function replaceStop({ stops, index }: StopSelection, stop: PaletteStop): StopSelection {
  const sorted = stops
    .map((other, otherIndex) => (otherIndex === index ? stop : other))
    .sort((first, second) => first.value - second.value);
  return { stops: sorted, index: sorted.indexOf(stop) };
}

function getMeanSpacing(stops: PaletteStop[]): number {
  return ((stops.at(-1)?.value ?? 0) - (stops[0]?.value ?? 0)) / (stops.length - 1) || 1;
}

/** Adds a stop halfway to the next one, or beyond the last, in the colour that the palette has there. */
export function addStop({ stops, index }: StopSelection): StopSelection {
  const [stop, next] = [stops[index], stops[index + 1]];
  if (!stop || stops.length >= MAX_STOP_COUNT) return { stops, index };
  const value = trimValue(
    next ? (stop.value + next.value) / 2 : stop.value + Math.ceil(getMeanSpacing(stops)),
  );
  const rgba = formatColor(getScaleColor(flattenStops(stops), value));
  const pair = stop.endRgba
    ? [
        { ...stop, endRgba: rgba },
        { value, rgba, endRgba: stop.endRgba },
      ]
    : [stop, { value, rgba }];
  return { stops: [...stops.slice(0, index), ...pair, ...stops.slice(index + 1)], index: index + 1 };
}

export function removeStop({ stops, index }: StopSelection): StopSelection {
  if (stops.length <= MIN_STOP_COUNT) return { stops, index };
  return { stops: stops.filter((_, otherIndex) => otherIndex !== index), index: Math.max(0, index - 1) };
}

/** A round amount by which one press moves a stop: about a hundredth of the palette's span. */
export function getValueStep(stops: PaletteStop[]): number {
  const span = getMeanSpacing(stops) * (stops.length - 1);
  return 10 ** Math.round(Math.log10(span / VALUE_STEP_COUNT));
}
