// Reads one line of a colour table: https://www.grlevelx.com/manuals/color_tables/files_color_table.htm
import { formatColor } from './colorScale';
import { MAX_STOP_MAGNITUDE, type PaletteStop, type PaletteTable } from './paletteTable';

export type LineProblem =
  'invalidStop' | 'invalidColor' | 'invalidNumber' | 'invalidScale' | 'unknownKeyword' | 'multipleRamps';

export type Statement =
  | { kind: 'stop'; stop: PaletteStop }
  | { kind: 'header'; fields: Partial<PaletteTable> }
  | { kind: 'problem'; problem: LineProblem }
  | { kind: 'ignored' };

const MAX_LABEL_LENGTH = 64;
const COMMENT_PATTERN = /[;#]|\/\//;
const SEPARATOR_PATTERN = /[\s,|"\u001a]+/;
const KEYWORD_PATTERN = /^(solid ?colou?r4?|colou?r4?|product|units?|scale|offset|steps?|rf|nd)\b ?([:=]?)/i;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const PRECIPITATION_TYPE_PATTERN = /^(rain|snow|sleet|frzr|mix|ice)$/i;
const IGNORED: Statement = { kind: 'ignored' };

const splitTokens = (text: string) => text.split(SEPARATOR_PATTERN).filter(Boolean);
const createProblem = (problem: LineProblem): Statement => ({ kind: 'problem', problem });
const createHeader = (fields: Partial<PaletteTable>): Statement => ({ kind: 'header', fields });

/** Accepts a typographic minus sign. Returns NaN for anything but a decimal within MAX_STOP_MAGNITUDE. */
export function parseDecimal(token: string): number {
  const text = token.replace(/^[−–]/, '-');
  // Adding 0 turns -0 into 0.
  const value = NUMBER_PATTERN.test(text) ? Number(text) + 0 : Number.NaN;
  return Math.abs(value) <= MAX_STOP_MAGNITUDE ? value : Number.NaN;
}

const countNumbers = (tokens: string[]) =>
  tokens.filter((token) => !Number.isNaN(parseDecimal(token))).length;

/** Shared tables have components above 255, which are clamped. */
function createColor(components: number[]): string {
  const [red = 0, green = 0, blue = 0, alpha = 255] = components.map((component) =>
    Math.min(255, Math.round(component)),
  );
  return formatColor([red, green, blue, alpha]);
}

const areComponents = (numbers: number[]) => numbers.every((component) => component >= 0);

function readStop(keyword: string, tokens: string[]): Statement {
  if (PRECIPITATION_TYPE_PATTERN.test(tokens.at(-1) ?? '')) return createProblem('multipleRamps');
  const [value = Number.NaN, ...components] = tokens.map(parseDecimal);
  const channelCount = keyword.endsWith('4') ? 4 : 3;
  const colorCount = components.length / channelCount;
  if (Number.isNaN(value) || !areComponents(components) || (colorCount !== 1 && colorCount !== 2)) {
    return createProblem('invalidStop');
  }
  const rgba = createColor(components.slice(0, channelCount));
  if (keyword.startsWith('solid')) return { kind: 'stop', stop: { value, rgba, endRgba: rgba } };
  if (colorCount === 1) return { kind: 'stop', stop: { value, rgba } };
  return { kind: 'stop', stop: { value, rgba, endRgba: createColor(components.slice(channelCount)) } };
}

function readHeader(keyword: string, tokens: string[]): Statement {
  const label = tokens.join(' ').slice(0, MAX_LABEL_LENGTH).trim() || null;
  const numbers = tokens.map(parseDecimal);
  const [number = Number.NaN] = numbers.length === 1 ? numbers : [];
  switch (keyword) {
    case 'product':
      return createHeader({ product: label });
    case 'unit':
      return createHeader({ units: label });
    case 'scale':
      return number >= 1 / MAX_STOP_MAGNITUDE
        ? createHeader({ scale: number })
        : createProblem('invalidScale');
    case 'offset':
      return Number.isNaN(number) ? createProblem('invalidNumber') : createHeader({ offset: number });
    case 'step':
      return Number.isNaN(number) ? IGNORED : createHeader({ step: number });
    case 'rf':
      return areComponents(numbers) && (numbers.length === 3 || numbers.length === 4)
        ? createHeader({ rangeFoldedColor: createColor(numbers) })
        : createProblem('invalidColor');
    default:
      // ND colours gates without data, which stay transparent here.
      return IGNORED;
  }
}

/** Free text is a title or a credit, unless it has the numbers of a stop: dropping that would change colours. */
function readFreeText(tokens: string[]): Statement {
  const isStop =
    tokens.length >= 5 && countNumbers(tokens.slice(-4)) === 4 && countNumbers(tokens) >= tokens.length - 2;
  return isStop ? createProblem('unknownKeyword') : IGNORED;
}

export function readStatement(line: string): Statement {
  const lineTokens = splitTokens(line.split(COMMENT_PATTERN, 1)[0] ?? '');
  const content = lineTokens.join(' ');
  const [prefix, name, colon] = KEYWORD_PATTERN.exec(content) ?? [];
  if (!prefix || !name) return readFreeText(lineTokens);
  const keyword = name.toLowerCase().replace(/s$/, '');
  const tokens = splitTokens(content.slice(prefix.length));
  // Without its colon, a keyword can also be the first word of a title.
  const isLabel = (keyword === 'product' || keyword === 'unit') && tokens.length === 1;
  if (!colon && !isLabel && countNumbers(tokens) <= tokens.length / 2) return IGNORED;
  return keyword.includes('colo') ? readStop(keyword, tokens) : readHeader(keyword, tokens);
}
