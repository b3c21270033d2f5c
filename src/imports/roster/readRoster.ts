import type {Player} from 'types/player';
import {translate} from 'i18n';

import {hasContent} from './cells';
import {findHeader} from './header';
import {readList} from './readList';
import {readTable} from './readTable';
import type {RosterReadResult} from './types';

export const MAX_ROSTER_MEGABYTES = 1;
export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;
export const MAX_ROSTER_LINE_COUNT = 1000;

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const DOCUMENT_NAME_PATTERN =
  /\.(pdf|docx?|pages|rtf|html?|xml|json|png|jpe?g|heic)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const REPLACEMENT_CHARACTER = '\uFFFD';

function describeSizeLimit(): string {
  return translate('rosterImport.refusals.tooLarge', {
    megabytes: MAX_ROSTER_MEGABYTES,
  });
}

/** The reason to refuse a file without reading it, or null. */
export function findFileRefusal(
  fileName: string,
  byteCount: number,
): string | null {
  if (WORKBOOK_NAME_PATTERN.test(fileName)) {
    return translate('rosterImport.refusals.workbook');
  }
  if (DOCUMENT_NAME_PATTERN.test(fileName)) {
    return translate('rosterImport.refusals.notCsv', {fileName});
  }
  return byteCount > MAX_ROSTER_BYTES ? describeSizeLimit() : null;
}

function findTextRefusal(text: string): string | null {
  if (text.length > MAX_ROSTER_BYTES) {
    return describeSizeLimit();
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    return translate('rosterImport.refusals.workbook');
  }
  // Decoding as UTF-8 leaves U+FFFD for a legacy code page and NUL for UTF-16.
  return text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')
    ? translate('rosterImport.refusals.notUtf8')
    : null;
}

/** Reads a CSV file's text or pasted rows, with or without a header. */
export function readRosterText(text: string): RosterReadResult {
  const refusal = findTextRefusal(text);
  if (refusal !== null) {
    return {refusal};
  }
  const lines = text.split(/\r\n|[\r\n\u2028]/);
  if (lines.filter(hasContent).length > MAX_ROSTER_LINE_COUNT) {
    return {
      refusal: translate('rosterImport.refusals.tooManyRows', {
        max: MAX_ROSTER_LINE_COUNT,
      }),
    };
  }
  const normalizedText = lines.join('\n');
  const header = findHeader(normalizedText);
  const result = header
    ? readTable(normalizedText, header)
    : {rows: readList(lines)};
  return 'rows' in result && result.rows.length === 0
    ? {refusal: translate('rosterImport.refusals.noPlayers')}
    : result;
}

/** The active ones among another season's `players`. */
export function readSeasonPlayers(
  players: readonly Player[],
): RosterReadResult {
  const rows = players
    .filter(({active}) => active)
    .map(({jersey, name, positions}, index) => ({
      rowNumber: index + 1,
      jersey,
      name,
      positions,
      unknownPositions: [],
      ambiguity: null,
    }));
  return rows.length > 0
    ? {rows}
    : {refusal: translate('rosterImport.refusals.emptySeason')};
}
