import {translate} from 'i18n';
import {ROTATIONS} from 'rules/rotation';
import type {RotationMetric} from 'stats/metrics';
import type {Report} from 'stats/report';
import {
  ROTATION_STATISTIC_IDS,
  ROTATION_STATISTICS,
  type RotationStatisticId,
} from 'stats/rotationStatistics';
import {sumRotationCounts} from 'stats/sum';
import {createRotationCounts, type RotationCounts} from 'stats/totals';

import {
  buildCell,
  buildTotalRow,
  describeColumn,
  type ReportCell,
  type ReportTable,
} from './reportTable';

/** Six rows, by rotation or by the setter's zone. */
export function buildRotationTable(
  {totals}: Report,
  source: RotationMetric['source'],
  columnIds: readonly RotationStatisticId[] = ROTATION_STATISTIC_IDS,
): ReportTable {
  const total = sumRotationCounts(Object.values(totals[source]));
  const buildCells = (
    rowKey: number | null,
    counts: RotationCounts,
  ): ReportCell[] =>
    columnIds.map(statisticId =>
      buildCell(ROTATION_STATISTICS[statisticId](counts, total), {
        source,
        rowKey,
        statisticId,
      }),
    );
  return {
    title: translate(`reports.tables.${source}`),
    rowHeading: translate(`reports.rowHeadings.${source}`),
    columns: columnIds.map(describeColumn),
    rows: ROTATIONS.map(number => ({
      key: String(number),
      label: translate(`reports.rowLabels.${source}`, {number}),
      shortLabel: translate(`reports.shortRowLabels.${source}`, {number}),
      cells: buildCells(
        number,
        totals[source][number] ?? createRotationCounts(),
      ),
    })),
    footerRows: [buildTotalRow(buildCells(null, total))],
  };
}
