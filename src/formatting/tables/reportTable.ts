import {formatMeasure, formatMeasureCounts} from 'formatting/measures';
import {translate} from 'i18n';
import {countObservations, getMeasureValue, type Measure} from 'stats/measures';
import type {Metric} from 'stats/metrics';
import type {PlayerStatisticId} from 'stats/playerStatistics';
import type {RotationStatisticId} from 'stats/rotationStatistics';

export interface ReportColumn {
  id: string;
  abbreviation: string;
  name: string;
  explanation: string;
}

export interface ReportCell {
  /** Unrounded; null for an undefined ratio. */
  value: number | null;
  text: string;
  /** The counts behind a ratio, such as "6 of 10". */
  detail: string | null;
  /** Null when no rally contributes to the cell. */
  metric: Metric | null;
}

export interface ReportRow {
  key: string;
  label: string;
  /** Replaces `label` where space is short. */
  shortLabel?: string;
  /** One for each of the table's columns, at the same index. */
  cells: ReportCell[];
}

/** A table as the screens, the PDF and the CSV show it. */
export interface ReportTable {
  title: string;
  /** The heading of the column of row labels. */
  rowHeading: string;
  columns: ReportColumn[];
  rows: ReportRow[];
  /** Team and Total rows, which stay last however `rows` is sorted. */
  footerRows: ReportRow[];
}

export interface TableTotal {
  column: ReportColumn;
  cell: ReportCell;
}

export const TOTAL_ROW_KEY = 'total';

export function describeColumn(
  id: PlayerStatisticId | RotationStatisticId,
): ReportColumn {
  return {
    id,
    abbreviation: translate(`statistics.${id}.abbreviation`),
    name: translate(`statistics.${id}.name`),
    explanation: translate(`statistics.${id}.explanation`),
  };
}

export function buildCell(measure: Measure, metric: Metric | null): ReportCell {
  return {
    value: getMeasureValue(measure),
    text: formatMeasure(measure),
    detail: formatMeasureCounts(measure),
    metric: countObservations(measure) > 0 ? metric : null,
  };
}

export function buildTotalRow(cells: ReportCell[]): ReportRow {
  return {key: TOTAL_ROW_KEY, label: translate('reports.total'), cells};
}

/** "6 of 10, 60%", or the text alone for a count. */
export function formatCell({text, detail}: ReportCell): string {
  return detail === null ? text : `${detail}, ${text}`;
}

/** The cells of the Total row, each with its column. */
export function listTableTotals({
  columns,
  footerRows,
}: ReportTable): TableTotal[] {
  const totalRow = footerRows.find(({key}) => key === TOTAL_ROW_KEY);
  return columns.flatMap((column, index) => {
    const cell = totalRow?.cells[index];
    return cell ? [{column, cell}] : [];
  });
}

/** One cell for each of `table.rows`. */
export function listColumnCells(
  {columns, rows}: ReportTable,
  columnId: string,
): ReportCell[] {
  const columnIndex = columns.findIndex(({id}) => id === columnId);
  return rows.flatMap(({cells}) => cells[columnIndex] ?? []);
}
