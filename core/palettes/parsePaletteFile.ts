import { type LineProblem, readStatement } from './paletteStatements';
import {
  EMPTY_TABLE,
  MAX_FILE_BYTE_COUNT,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
  type PaletteStop,
  type PaletteTable,
} from './paletteTable';

const PROBLEM_MESSAGES = {
  tooLarge: 'The file is larger than 1 MB. A palette is a few kilobytes of text.',
  notText: 'The file is not UTF-8 text. If it is a palette saved as UTF-16 or “Unicode”, save it as UTF-8.',
  placefile: 'This is a placefile, not a palette.',
  blockSyntax: 'This is a GR version 3 color table, which is another format. Choose a .pal file.',
  noStops: 'The file has no Color lines, so it is not a palette.',
  tooFewStops: `A palette needs at least ${MIN_STOP_COUNT} stops, and this is the only one.`,
  tooManyStops: `A palette can have ${MAX_STOP_COUNT} stops, and this is one more.`,
  outOfOrder: 'Stops must be in ascending order, and this value is lower than the one before it.',
  multipleRamps: 'The file has a separate ramp for each precipitation type. Couplet reads one ramp per file.',
  invalidStop:
    'A stop needs a value, then red, green and blue from 0 to 255, and opacity for Color4. ' +
    'Decimals take a point, and a semicolon starts a comment.',
  invalidColor: 'RF needs red, green and blue from 0 to 255.',
  invalidNumber: 'Offset needs one number. Decimals take a point.',
  invalidScale: 'Scale needs one number above 0. Decimals take a point.',
  unknownKeyword: 'This line looks like a stop, but does not start with Color, Color4 or SolidColor.',
} satisfies Record<LineProblem, string> & Record<string, string>;

export type PaletteProblem = keyof typeof PROBLEM_MESSAGES;

export interface PaletteRejection {
  ok: false;
  problem: PaletteProblem;
  /** For the user. */
  message: string;
  /** Counted from 1. Null when the cause is the file as a whole. */
  lineNumber: number | null;
  line: string | null;
}

export type PaletteParseResult = ({ ok: true } & PaletteTable) | PaletteRejection;

const OTHER_FORMATS: [PaletteProblem, RegExp][] = [
  ['placefile', /^(place|object|iconfile|refresh|refreshseconds|threshold):/i],
  ['blockSyntax', /^colortable\b/i],
];

export function createRejection(problem: PaletteProblem, lines: string[] = [], index = -1): PaletteRejection {
  const line = lines[index]?.trim() ?? null;
  const lineNumber = line === null ? null : index + 1;
  return { ok: false, problem, message: PROBLEM_MESSAGES[problem], lineNumber, line };
}

/** A file without one valid stop may be in a related format, which is then the cause to report. */
function rejectOtherFormat(lines: string[]): PaletteRejection | undefined {
  for (const [problem, pattern] of OTHER_FORMATS) {
    const index = lines.findIndex((line) => pattern.test(line.trimStart()));
    if (index >= 0) return createRejection(problem, lines, index);
  }
  return undefined;
}

const getDirections = (stops: PaletteStop[]) =>
  stops.map((stop, index) => Math.sign(stop.value - (stops[index - 1] ?? stop).value));

/** A descending file also lists the two sides of a hard edge from high to low. */
function sortAscending(stops: PaletteStop[]): PaletteStop[] {
  const isDescending = getDirections(stops).reduce((sum, direction) => sum + direction, 0) < 0;
  return (isDescending ? [...stops].reverse() : [...stops]).sort(
    (first, second) => first.value - second.value,
  );
}

export function parsePaletteFile(
  text: string,
  { sortStops = false }: { sortStops?: boolean } = {},
): PaletteParseResult {
  if (text.length > MAX_FILE_BYTE_COUNT) return createRejection('tooLarge');
  if (text.includes('\0')) return createRejection('notText');
  const lines = text.split(/\r\n?|\n/);
  const table = { ...EMPTY_TABLE };
  const stops: PaletteStop[] = [];
  const stopLineIndexes: number[] = [];
  const reject = (problem: PaletteProblem, index?: number) =>
    (stops.length === 0 && rejectOtherFormat(lines)) || createRejection(problem, lines, index);

  for (const [index, line] of lines.entries()) {
    const statement = readStatement(line);
    if (statement.kind === 'problem') return reject(statement.problem, index);
    if (statement.kind === 'header') Object.assign(table, statement.fields);
    if (statement.kind !== 'stop') continue;
    if (stops.length === MAX_STOP_COUNT) return reject('tooManyStops', index);
    stops.push(statement.stop);
    stopLineIndexes.push(index);
  }

  if (stops.length === 0) return reject('noStops');
  if (stops.length < MIN_STOP_COUNT) return reject('tooFewStops', stopLineIndexes[0]);
  const descentIndex = getDirections(stops).indexOf(-1);
  if (descentIndex >= 0 && !sortStops) return reject('outOfOrder', stopLineIndexes[descentIndex]);
  return { ok: true, ...table, stops: sortAscending(stops) };
}
