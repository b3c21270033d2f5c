import type {ReportRow} from './reportTable';

export type SortDirection = 'descending' | 'ascending';

/** Rows whose value is undefined come last in both directions. */
export function sortRows(
  rows: readonly ReportRow[],
  columnIndex: number,
  direction: SortDirection,
): ReportRow[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const getValue = (row: ReportRow): number | null =>
    row.cells[columnIndex]?.value ?? null;
  return [...rows].sort((left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
    return leftValue === null || rightValue === null
      ? Number(leftValue === null) - Number(rightValue === null)
      : sign * (leftValue - rightValue);
  });
}
