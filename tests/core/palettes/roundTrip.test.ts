import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { formatColor } from '@/core/palettes/colorScale';
import { createDraft, customPaletteSchema, resolvePalette } from '@/core/palettes/customPalette';
import { formatPaletteFile } from '@/core/palettes/formatPaletteFile';
import type { PaletteTable } from '@/core/palettes/paletteTable';
import { parsePaletteFile } from '@/core/palettes/parsePaletteFile';
import { TARGET_IDS } from '@/core/palettes/targets';

const OPTIONS = { seed: 20130520, numRuns: 300 };

const channel = fc.integer({ min: 0, max: 255 });
const color = fc.tuple(channel, channel, channel, fc.oneof(fc.constant(255), channel)).map(formatColor);
const number = fc
  .oneof(fc.integer({ min: -5, max: 5 }), fc.double({ min: -1e9, max: 1e9, noNaN: true }))
  .map((value) => value + 0);
const label = fc.option(fc.stringMatching(/^[A-Za-z0-9%°²-]{1,8}(\/[a-z]{1,2})?$/));
const stop = fc.oneof(
  fc.record({ value: number, rgba: color, endRgba: color }, { requiredKeys: ['value', 'rgba'] }),
  fc.tuple(number, color).map(([value, rgba]) => ({ value, rgba, endRgba: rgba })),
);
const table: fc.Arbitrary<PaletteTable> = fc.record({
  product: label,
  units: label,
  scale: fc.oneof(fc.constant(1), fc.double({ min: 1e-6, max: 1e6, noNaN: true })),
  offset: number,
  step: fc.option(number),
  rangeFoldedColor: fc.option(color),
  stops: fc
    .array(stop, { minLength: 2, maxLength: 256, size: 'medium' })
    .map((stops) => stops.sort((first, second) => first.value - second.value)),
});

/** Mostly near misses of real statements, so that a good share of the texts is accepted. */
const token = fc.oneof(channel.map(String), number.map(String), fc.string({ unit: 'binary', maxLength: 3 }));
const line = fc.oneof(
  { weight: 12, arbitrary: fc.tuple(number, channel, channel, channel).map((values) => `Color: ${values}`) },
  fc
    .tuple(
      fc.constantFrom('Color4:', 'SolidColor', 'Scale:', 'Offset:', 'Units:', 'RF:', ''),
      fc.array(token),
    )
    .map(([keyword, tokens]) => [keyword, ...tokens].join(' ')),
);
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(line).map((lines) => lines.join('\n')),
);

test('any table survives export and import', () => {
  fc.assert(
    fc.property(table, fc.string({ unit: 'binary' }), (expected, title) => {
      expect(parsePaletteFile(formatPaletteFile(expected, title))).toEqual({ ok: true, ...expected });
    }),
    OPTIONS,
  );
});

test('any rejection that names a line quotes that line', () => {
  fc.assert(
    fc.property(text, (input) => {
      const result = parsePaletteFile(input);
      fc.pre(!result.ok && result.lineNumber !== null);
      expect(result.line).toBe(input.split(/\r\n?|\n/)[result.lineNumber! - 1]?.trim());
    }),
    OPTIONS,
  );
});

test('any accepted text gives a palette that can be stored and drawn for any product', () => {
  fc.assert(
    fc.property(text, fc.constantFrom(...TARGET_IDS), (input, targetId) => {
      const result = parsePaletteFile(input, { sortStops: true });
      fc.pre(result.ok);
      const palette = customPaletteSchema.parse({
        ...createDraft('A', result, targetId),
        id: '',
        updatedAt: '',
      });
      const [min, max] = resolvePalette(palette).legendRange;
      expect(max - min).toBeGreaterThan(0);
    }),
    OPTIONS,
  );
});

describe('the export of version 1', () => {
  const exported = readFileSync('tests/fixtures/palette-export-v1.pal', 'utf8');
  const expected: PaletteTable = {
    product: 'BV',
    units: 'KTS',
    scale: 1.9426,
    offset: 0.5,
    step: 10,
    rangeFoldedColor: '#77007dff',
    stops: [
      { value: -120, rgba: '#ffffffff', endRgba: '#ffffffff' },
      { value: -60.5, rgba: '#00ff00ff', endRgba: '#005a00ff' },
      { value: -2, rgba: '#6e6e6e40' },
      { value: 0, rgba: '#00000000', endRgba: '#00000000' },
      { value: 2, rgba: '#5a0000ff' },
      { value: 60, rgba: '#ff0000ff' },
      { value: 60, rgba: '#ffa000ff', endRgba: '#ffff0080' },
      { value: 120, rgba: '#ffffffff' },
    ],
  };

  test('still imports', () => {
    expect(parsePaletteFile(exported)).toEqual({ ok: true, ...expected });
  });

  test('is still what an export writes', () => {
    expect(formatPaletteFile(expected, 'Night chase')).toBe(exported);
  });
});
