import { reflowText } from '../alerts/text';

/** From the WMO header to the date line, which the page shows in its own form. */
const PREAMBLE_PATTERN =
  /^[A-Z]{4}\d\d [A-Z]{4} \d{6}[^]{0,900}?^.*\d{3,4} [AP]M \w+ \w{3} \w{3} +\d+ \d{4}.*$/im;
/** Codes, and the fields that the page shows above the text. */
const OMITTED_PARAGRAPH_PATTERN =
  /^(LAT\.\.\.LON|ATTN\.\.\.|TIME\.\.\.MOT|Valid \d{6}Z|\.\.\.Please see www|(Areas affected|Concerning|Probability of Watch Issuance)\.\.\.)/i;
/** "...SUMMARY..." or ".SHORT TERM..." on a line of its own, above its paragraph. */
const HEADING_PATTERN = /^ *\.(?:\.\.)?([^.\n].*?)\.\.\. *\n(?=.*\S)/gm;
const HEADLINE_PATTERN = /^\.(?:\.\.)?([^.][^]*?)\.\.\.$/;
const FIELD_NAMES = 'Summary|Discussion|Most probable [a-z ]+';
const FIELD_PATTERN = new RegExp(`^(${FIELD_NAMES})\\.\\.\\.`, 'i');
const FIELD_START_PATTERN = new RegExp(`\\n(?=(?:${FIELD_NAMES})\\.\\.\\.|Valid \\d{6}Z)`, 'gi');

export interface BulletinParagraph {
  /** A leading tag such as SUMMARY, or an empty string. */
  label: string;
  body: string;
  isHeading: boolean;
}

/** Returns the prose of a bulletin, without its routing codes and coordinates. */
export function reflowBulletin(text: string): BulletinParagraph[] {
  const separated = text
    .replace(PREAMBLE_PATTERN, '')
    .replace(FIELD_START_PATTERN, '\n\n')
    .replace(HEADING_PATTERN, '\n...$1...\n\n');
  return reflowText(separated)
    .filter(({ label, body }) => !OMITTED_PARAGRAPH_PATTERN.test(label ? `${label}...${body}` : body))
    .map(({ label, body }) => {
      const headline = HEADLINE_PATTERN.exec(body)?.[1];
      if (headline) return { label, body: headline, isHeading: true };
      const [prefix = '', fieldName = label] = (label === '' && FIELD_PATTERN.exec(body)) || [];
      return { label: fieldName, body: body.slice(prefix.length), isHeading: false };
    });
}
