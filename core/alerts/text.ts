/** Bulletins wrap at 69 columns, of which up to 11 are an indent that the feed removes. */
const MIN_WRAPPED_LENGTH = 50;
const BULLET_PATTERN = /^[*-] /;
const COLUMN_GAP_PATTERN = / {3,}/g;

export interface Paragraph {
  /** A leading tag such as HAZARD, or an empty string. */
  label: string;
  body: string;
}

const hasColumns = (line: string) => line.search(COLUMN_GAP_PATTERN) >= 0;

function isSoftWrapped(line: string, nextLine: string): boolean {
  if (BULLET_PATTERN.test(nextLine) || line.endsWith('...') || hasColumns(line)) return false;
  const [nextWord = ''] = nextLine.split(' ');
  return line.length + 1 + nextWord.length >= MIN_WRAPPED_LENGTH;
}

function reflowParagraph(paragraph: string): Paragraph {
  const lines = paragraph.split('\n').map((line) => line.trim());
  const text = lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      const separator = nextLine === undefined ? '' : isSoftWrapped(line, nextLine) ? ' ' : '\n';
      return line.replace(/^\* /, '• ').replace(COLUMN_GAP_PATTERN, ', ').replaceAll('  ', ' ') + separator;
    })
    .join('');
  const [prefix = '', label = ''] = /^([A-Z]{3,})\.\.\.(?=\S)/.exec(text) ?? [];
  return { label, body: text.slice(prefix.length) };
}

/** Joins the lines that the teletype width broke, and keeps the breaks of headings, lists and tables. */
export function reflowText(text: string): Paragraph[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => !['', '&&', '$$'].includes(paragraph))
    .map(reflowParagraph);
}
