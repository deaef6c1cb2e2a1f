export interface ColorStop {
  value: number;
  /** #RRGGBB or #RRGGBBAA */
  rgba: string;
}

/** Channels from 0 to 255, not premultiplied. */
export type Rgba = [number, number, number, number];

const TRANSPARENT: Rgba = [0, 0, 0, 0];

export function parseColor(hex: string): Rgba {
  const packed = Number.parseInt(hex.slice(1).padEnd(8, 'F'), 16);
  return [packed >>> 24, (packed >>> 16) & 255, (packed >>> 8) & 255, packed & 255];
}

export function formatColor(color: Rgba): string {
  return `#${color.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates linearly between ascending stops. Values below the first stop, and NaN, are transparent. */
export function getScaleColor(stops: readonly ColorStop[], value: number): Rgba {
  const lowerIndex = stops.findLastIndex((stop) => stop.value <= value);
  const [lower, upper] = [stops[lowerIndex], stops[lowerIndex + 1]];
  if (!lower) return TRANSPARENT;
  if (!upper) return parseColor(lower.rgba);
  const fraction = (value - lower.value) / (upper.value - lower.value);
  const [from, to] = [parseColor(lower.rgba), parseColor(upper.rgba)];
  const mix = (index: 0 | 1 | 2 | 3) => Math.round(from[index] + (to[index] - from[index]) * fraction);
  return [mix(0), mix(1), mix(2), mix(3)];
}

/** Returns RGBA bytes, one pixel for each code. `reservedColors` are those of codes 0, 1 and so on. */
export function createColorLookup(
  stops: readonly ColorStop[],
  valueTable: ArrayLike<number | null>,
  reservedColors: readonly string[],
): Uint8Array {
  const colors = Array.from(valueTable, (value, code) => {
    const reservedColor = reservedColors[code];
    return reservedColor ? parseColor(reservedColor) : getScaleColor(stops, value ?? Number.NaN);
  });
  return Uint8Array.from(colors.flat());
}
