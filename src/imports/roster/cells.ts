/** By precedence: a comma is last because names and position lists also contain commas. */
export const DELIMITERS = ['\t', ';', '|', ','];

/** Matches 7, #7, "No. 7" and (7), and a spreadsheet's '07, ="07" and 7.0. */
const JERSEY_CELL_PATTERN =
  /^(?:no\.?|[#('="]{1,2})? ?(\d{1,3})(?:[.,]0+)?[.,:)"]{0,2}$/i;

/** False for a line of only whitespace, delimiters and quotes. */
export function hasContent(line: string): boolean {
  return /[^\s,;|"]/.test(line);
}

export function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

/** The digits as typed, or null. Three digits match, so that validation can report them as out of range. */
export function parseJersey(cell: string): string | null {
  return JERSEY_CELL_PATTERN.exec(cell.normalize('NFKC'))?.[1] ?? null;
}

/** Drops case, spaces and punctuation other than "#": "First Name" becomes "firstname". */
export function buildLookupKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,:;_*?'’"()/-]/g, '');
}
