import { parseColor } from './colorScale';
import type { PaletteStop, PaletteTable } from './paletteTable';

function formatComponents(colors: string[]): { components: string; hasAlpha: boolean } {
  const channels = colors.map(parseColor);
  const hasAlpha = channels.some(([, , , alpha]) => alpha < 255);
  return {
    components: channels.map((color) => color.slice(0, hasAlpha ? 4 : 3).join(' ')).join('  '),
    hasAlpha,
  };
}

function formatStop({ value, rgba, endRgba }: PaletteStop): string {
  const isSolid = endRgba === rgba;
  const { components, hasAlpha } = formatComponents(endRgba && !isSolid ? [rgba, endRgba] : [rgba]);
  return `${isSolid ? 'SolidColor' : 'Color'}${hasAlpha ? '4' : ''}: ${value}  ${components}`;
}

/** Writes the text that `parsePaletteFile` reads as the same table. `title` becomes a comment. */
export function formatPaletteFile(table: PaletteTable, title: string): string {
  const headers = {
    Product: table.product,
    Units: table.units,
    Scale: table.scale === 1 ? null : table.scale,
    Offset: table.offset === 0 ? null : table.offset,
    Step: table.step,
    RF: table.rangeFoldedColor && formatComponents([table.rangeFoldedColor]).components,
  };
  const lines = [
    `; ${title.replace(/[\s\0]+/g, ' ')}`,
    ...Object.entries(headers).flatMap(([key, value]) => (value === null ? [] : `${key}: ${value}`)),
    '',
    ...table.stops.map(formatStop),
  ];
  return `${lines.join('\n')}\n`;
}
