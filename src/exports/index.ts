import type {Report} from 'stats/report';

import {writeBoxScoreCsv} from './csv/boxScoreCsv';
import {listTouchesCsvParts} from './csv/touchesCsv';
import {writeDataVolley} from './datavolley';
import {writeMaxPreps} from './maxPreps';
import {writeVbgame} from './vbgame';
import {writeHudl} from './video/hudl';
import {writeSportscode} from './video/sportscode';
import {writeWebVtt} from './video/webVtt';

export {getReportHeading, writeReportHtml} from './pdf';

interface TextFormat {
  /** The last word of the file name. */
  nameSuffix: string;
  extension: string;
  mimeType: string;
  /** The file is its parts' results, joined. A long file has many, so that the caller can yield between them. */
  listParts: (report: Report, supplierId: string) => (() => string)[];
}

function defineFormat(
  nameSuffix: string,
  extension: string,
  mimeType: string,
  write: (report: Report, supplierId: string) => string,
): TextFormat {
  return {
    nameSuffix,
    extension,
    mimeType,
    listParts: (report, supplierId) => [() => write(report, supplierId)],
  };
}

export const TEXT_FORMATS = {
  maxPreps: defineFormat('maxpreps', 'txt', 'text/plain', writeMaxPreps),
  vbgame: defineFormat('vbgame', 'xml', 'text/xml', writeVbgame),
  hudl: defineFormat('hudl', 'xml', 'text/xml', writeHudl),
  sportscode: defineFormat('sportscode', 'xml', 'text/xml', writeSportscode),
  webVtt: defineFormat('rallies', 'vtt', 'text/vtt', writeWebVtt),
  dataVolley: defineFormat(
    'match',
    'dvw',
    'application/octet-stream',
    writeDataVolley,
  ),
  boxScoreCsv: defineFormat('box-score', 'csv', 'text/csv', writeBoxScoreCsv),
  touchesCsv: {
    nameSuffix: 'touches',
    extension: 'csv',
    mimeType: 'text/csv',
    listParts: listTouchesCsvParts,
  },
} satisfies Record<string, TextFormat>;

export type TextFormatId = keyof typeof TEXT_FORMATS;
