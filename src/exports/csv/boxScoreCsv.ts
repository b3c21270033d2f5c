import {UNDEFINED_RATIO_TEXT} from 'formatting/numbers';
import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import {translate} from 'i18n';
import type {Report} from 'stats/report';

import {formatCsvHeader, formatCsvRows} from './csv';

/** An undefined ratio is an empty cell, so that its column stays numeric. */
export function writeBoxScoreCsv(report: Report): string {
  const {columns, rows, footerRows} = buildBoxScoreTable(report);
  const header = formatCsvHeader([
    translate('exportFiles.columns.number'),
    translate('exportFiles.columns.player'),
    ...columns.map(({abbreviation}) => abbreviation),
  ]);
  const csvRows = [...rows, ...footerRows].map(({key, label, cells}) => {
    const player = report.players.find(({id}) => id === key);
    return [
      player?.jersey ?? null,
      player?.name ?? label,
      ...cells.map(({text}) => (text === UNDEFINED_RATIO_TEXT ? null : text)),
    ];
  });
  return header + formatCsvRows(csvRows);
}
