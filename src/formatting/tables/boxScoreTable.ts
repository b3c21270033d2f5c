import {translate} from 'i18n';
import {BOX_SCORE_COLUMN_IDS} from 'stats/boxScoreColumns';
import type {PlayerStatisticId} from 'stats/playerStatistics';
import type {Report} from 'stats/report';

import {buildPlayerTable} from './playerTable';
import type {ReportRow, ReportTable} from './reportTable';

function omitColumnDetail(
  table: ReportTable,
  columnIndex: number,
): ReportTable {
  const omitDetail = (row: ReportRow): ReportRow => ({
    ...row,
    cells: row.cells.map((cell, index) =>
      index === columnIndex ? {...cell, detail: null} : cell,
    ),
  });
  return {
    ...table,
    rows: table.rows.map(omitDetail),
    footerRows: table.footerRows.map(omitDetail),
  };
}

export function buildBoxScoreTable(
  report: Report,
  columnIds: readonly PlayerStatisticId[] = BOX_SCORE_COLUMN_IDS,
): ReportTable {
  const table = buildPlayerTable(report, {
    title: translate('reports.tables.boxScore'),
    source: 'players',
    columnIds,
    includesRow: () => true,
  });
  // K, E and TA are the efficiency's counts, unless they include endings-only rallies.
  return report.totals.endingOnlyRallyCount === 0
    ? omitColumnDetail(table, columnIds.indexOf('efficiency'))
    : table;
}
