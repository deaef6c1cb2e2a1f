import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getScaleColor } from '@/core/palettes/colorScale';
import { createDraft, resolvePalette } from '@/core/palettes/customPalette';
import { guessTarget } from '@/core/palettes/fileProducts';
import { formatPaletteFile } from '@/core/palettes/formatPaletteFile';
import { parsePaletteFile } from '@/core/palettes/parsePaletteFile';
import type { TargetId } from '@/core/palettes/targets';
import { MPS_PER_KNOT } from '@/core/units';

const SAMPLES_DIR = process.env.SAMPLES_DIR;
const directory = path.join(SAMPLES_DIR ?? '', 'palettes');
const describeSamples = SAMPLES_DIR ? describe : describe.skip;

const parseSample = (name: string, sortStops = true) =>
  parsePaletteFile(readFileSync(path.join(directory, name), 'utf8'), { sortStops });

function readTable(name: string) {
  const result = parseSample(`pal/${name}`);
  if (!result.ok) throw new Error(`${name}: ${result.problem} on line ${result.lineNumber}`);
  return result;
}

const listSingleRampFiles = () =>
  readdirSync(path.join(directory, 'pal')).filter(
    (name) => /\.pal$/i.test(name) && !name.startsWith('ptype'),
  );

describeSamples('sample palettes', () => {
  test('each single-ramp file has one stop for each of its colour lines', () => {
    for (const name of listSingleRampFiles()) {
      const colorLines = readFileSync(path.join(directory, 'pal', name), 'utf8').match(
        /^ *(solid)?color4?[: ]/gim,
      );
      expect([name, readTable(name).stops.length]).toEqual([name, colorLines?.length]);
    }
  });

  test('each single-ramp file survives export and import', () => {
    for (const table of listSingleRampFiles().map(readTable)) {
      expect(parsePaletteFile(formatPaletteFile(table, 'Sample'))).toEqual(table);
    }
  });

  // The values are in API units, and the colours are worked out by hand from the files.
  test.each<[string, TargetId, number, number[]]>([
    ['br-two-colour.pal', 'REF', 15, [132, 132, 224, 255]],
    ['br-awips-color4.pal', 'REF', -25, [132, 110, 145, 128]],
    ['br-descending-leading-zeros.pal', 'REF', 60, [176, 32, 128, 255]],
    ['br-component-256.pal', 'REF', 24, [1, 131, 255, 255]],
    ['br-missing-colon.pal', 'REF', 54, [196, 0, 0, 255]],
    ['br-ascending-duplicate.pal', 'REF', 65, [10, 10, 10, 255]],
    ['br-solid-two-colour.pal', 'REF', 34, [4, 52, 3, 255]],
    ['br-offset.pal', 'REF', 43, [255, 42, 0, 255]],
    ['bv-descending-plus-sign.pal', 'VEL', 35 * MPS_PER_KNOT, [165, 0, 0, 255]],
    ['bv-descending-nd.PAL', 'VEL', 40 * MPS_PER_KNOT, [255, 102, 0, 255]],
    ['bv-outward-from-zero.pal', 'VEL', -45 * MPS_PER_KNOT, [0, 255, 0, 255]],
    ['bv-mph-descending.pal', 'VEL', 70 / 2.237, [255, 255, 0, 255]],
    ['cc-descending-duplicate.pal', 'CC', 0.99, [168, 21, 51, 255]],
    ['cc-descending-duplicate.pal', 'CC', 1.02, [255, 180, 215, 255]],
    ['hc-tabs-solid.pal', 'HCA', 10, [255, 0, 0, 255]],
    ['sw-hash-comment.pal', 'SW', 12 * MPS_PER_KNOT, [255, 0, 0, 255]],
    ['zdr-mixed-decimals.pal', 'ZDR', -1, [137, 50, 241, 255]],
    ['phi-255-stops.pal', 'PHI', 3, [5, 5, 5, 255]],
  ])('%s colours %s at %d', (name, targetId, value, expected) => {
    const { stops } = resolvePalette(createDraft(name, readTable(name), targetId));
    expect(getScaleColor(stops, value)).toEqual(expected);
  });

  test.each([
    ['bv-descending-plus-sign.pal', 'VEL'],
    ['zdr-mixed-decimals.pal', 'ZDR'],
    ['br-descending-wct.pal', 'REF'],
  ])('%s is assigned to %s', (name, expected) => {
    expect(guessTarget(readTable(name), 'CC')).toBe(expected);
  });

  test.each([
    ['pal/br-descending-wct.pal', 'outOfOrder'],
    ['pal/ptype-suffixes.pal', 'multipleRamps'],
    ['pal/cc-gr3-syntax.pal3', 'blockSyntax'],
    ['placefiles/places.txt', 'placefile'],
    ['placefiles/kentucky-observations.txt', 'placefile'],
    ['placefiles/field-mills.txt', 'placefile'],
  ])('%s is refused as %s', (name, problem) => {
    expect(parseSample(name, false)).toMatchObject({ ok: false, problem });
  });
});
