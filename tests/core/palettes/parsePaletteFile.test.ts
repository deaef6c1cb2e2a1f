import { getScaleColor } from '@/core/palettes/colorScale';
import { flattenStops } from '@/core/palettes/paletteTable';
import { parsePaletteFile } from '@/core/palettes/parsePaletteFile';

const LINES = [
  'Product: BV',
  'Units: KTS',
  'Scale: 1.9426',
  'RF: 1 2 3',
  'Color: -10 0 255 0',
  'Color: 10 255 0 5',
];
const CLEAN = LINES.join('\n');
const createStops = (count: number) =>
  Array.from({ length: count }, (_, index) => `Color: ${index} 0 0 0`).join('\n');

function getColor(text: string, value: number, sortStops = false) {
  const result = parsePaletteFile(text, { sortStops });
  if (!result.ok) throw new Error(result.problem);
  return getScaleColor(flattenStops(result.stops), value);
}

test('reads the headers and stops', () => {
  expect(parsePaletteFile(CLEAN)).toEqual({
    ok: true,
    product: 'BV',
    units: 'KTS',
    scale: 1.9426,
    offset: 0,
    step: null,
    rangeFoldedColor: '#010203ff',
    stops: [
      { value: -10, rgba: '#00ff00ff' },
      { value: 10, rgba: '#ff0005ff' },
    ],
  });
});

test.each([
  ['CRLF', LINES.join('\r\n')],
  ['CR', LINES.join('\r')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['tabs', CLEAN.replaceAll(' ', '\t')],
  ['commas', CLEAN.replaceAll(' ', ', ')],
  ['no-break spaces', CLEAN.replaceAll(' ', '\u00A0')],
  ['quoted cells', LINES.map((line) => `"${line.replaceAll(' ', '","')}",,`).join('\n')],
  ['other letter case', CLEAN.replaceAll('Color', 'cOLOR').replace('Scale', 'SCALE')],
  ['British spelling', CLEAN.replaceAll('Color', 'Colour')],
  ['no colons', CLEAN.replaceAll(':', '')],
  ['a space before the colon', CLEAN.replaceAll(': ', ' :')],
  ['title lines', `Color table by A. Author\nMy colors (2024):\n\n${CLEAN}\nMade on 5 20 2024`],
  ['comments', `; Color: 99 0 0 0\n# note\n${LINES.join(' ; remark\n')} // end`],
  ['signs and leading zeros', CLEAN.replace('-10', '−10.0').replace(' 10 255 0 5', ' +10 255 000 005')],
  ['a component above 255', CLEAN.replaceAll('255', '262')],
  ['an ND line', `${CLEAN}\nND: 0 0 0 0`],
])('a file with %s reads as the clean one', (_, text) => {
  expect(parsePaletteFile(text)).toEqual(parsePaletteFile(CLEAN));
});

test.each([
  ['Color blends into the next stop', 'Color: 0 0 0 0', [100, 0, 0, 255]],
  ['Color4 blends its opacity', 'Color4: 0 0 0 0 55', [100, 0, 0, 155]],
  ['a second colour ends the blend', 'Color: 0 0 0 0  0 100 0', [0, 50, 0, 255]],
  ['SolidColor holds', 'SolidColor: 0 1 2 3', [1, 2, 3, 255]],
  ['SolidColor ignores a second colour', 'SolidColor: 0 1 2 3  9 9 9', [1, 2, 3, 255]],
  ['SolidColor4 holds its opacity', 'SolidColor4: 0 1 2 3 4', [1, 2, 3, 4]],
])('%s', (_, line, expected) => {
  expect(getColor(`${line}\nColor: 10 200 0 0`, 5)).toEqual(expected);
});

test('equal neighbours are a hard edge', () => {
  const text = 'Color: 0 9 0 0\nColor: 5 9 0 0\nColor: 5 0 9 0\nColor: 9 0 9 0';
  expect([getColor(text, 4.99), getColor(text, 5)]).toEqual([
    [9, 0, 0, 255],
    [0, 9, 0, 255],
  ]);
});

test('a descending stop is rejected with its line', () => {
  expect(parsePaletteFile('; title\r\n\r\nColor: 20 0 0 0\r\n  Color: 10 1 1 1 ; low\r\n')).toMatchObject({
    ok: false,
    problem: 'outOfOrder',
    lineNumber: 4,
    line: 'Color: 10 1 1 1 ; low',
  });
});

test('sorting keeps a two-colour ramp', () => {
  expect(getColor('Color: 10 9 9 9\nColor: 0 0 0 0  0 100 0', 5, true)).toEqual([0, 50, 0, 255]);
});

test('sorting a descending file keeps each side of a hard edge', () => {
  const text = 'Color: 9 0 9 0\nColor: 5 0 9 0\nColor: 5 9 0 0\nColor: 0 9 0 0';
  expect(getColor(text, 4, true)).toEqual([9, 0, 0, 255]);
});

test('256 stops are accepted', () => {
  expect(parsePaletteFile(createStops(256)).ok).toBe(true);
});

test.each([
  ['no text', '', 'noStops', null],
  ['prose', 'Dear reader,\nhello', 'noStops', null],
  ['one stop', `Units: dBZ\n${createStops(1)}`, 'tooFewStops', 2],
  ['257 stops', createStops(257), 'tooManyStops', 257],
  ['over 1 MB', CLEAN.padEnd(1_000_001), 'tooLarge', null],
  ['UTF-16', Buffer.from(CLEAN, 'utf16le').toString(), 'notText', null],
  ['a missing component', `${CLEAN}\nColor: 20 1 2`, 'invalidStop', 7],
  ['a negative component', `${CLEAN}\nColor: 20 1 2 -3`, 'invalidStop', 7],
  ['a letter for a digit', `${CLEAN}\nColor 20 1 O 3`, 'invalidStop', 7],
  ['a decimal comma in a stop', `${CLEAN}\nColor: 20,5 1 2 3`, 'invalidStop', 7],
  ['an infinite value', `${CLEAN}\nColor: 1e999 1 2 3`, 'invalidStop', 7],
  ['a misspelt keyword', `${CLEAN}\nColr: 20 1 2 3`, 'unknownKeyword', 7],
  ['a decimal comma in Scale', CLEAN.replace('1.9', '1,9'), 'invalidScale', 3],
  ['a zero Scale', CLEAN.replace('1.9426', '0'), 'invalidScale', 3],
  ['a word for Offset', `Offset: none\n${CLEAN}`, 'invalidNumber', 1],
  ['a short RF', CLEAN.replace('1 2 3', '1 2'), 'invalidColor', 4],
  ['precipitation types', 'Color: 0 1 2 3 RAIN', 'multipleRamps', 1],
  ['placefile statements', 'Color: 255 255 255\nPlace: 33, -86, KBMX', 'placefile', 2],
  ['version 3 blocks', 'ColorTable\n{\nColor[10] = rgb(1,2,3)\n}', 'blockSyntax', 1],
])('a file with %s is refused with the cause', (_, text, problem, lineNumber) => {
  expect(parsePaletteFile(text, { sortStops: true })).toMatchObject({ ok: false, problem, lineNumber });
});
