import {useState} from 'react';

import type {
  ReportColumn,
  ReportRow,
  ReportTable,
} from 'formatting/tables/reportTable';
import {sortRows, type SortDirection} from 'formatting/tables/sortRows';

interface SortOrder {
  columnId: string;
  direction: SortDirection;
}

interface TableSort {
  /** Footer rows included. */
  rows: ReportRow[];
  sortColumn: ReportColumn | undefined;
  direction: SortDirection | undefined;
  onSort: (columnId: string) => void;
  onResetSort: () => void;
}

export function useTableSort({
  columns,
  rows,
  footerRows,
}: ReportTable): TableSort {
  const [order, setOrder] = useState<SortOrder | null>(null);
  const columnIndex = columns.findIndex(({id}) => id === order?.columnId);
  const sortColumn = columns[columnIndex];
  const sortedRows =
    order && sortColumn ? sortRows(rows, columnIndex, order.direction) : rows;
  return {
    rows: [...sortedRows, ...footerRows],
    sortColumn,
    direction: order?.direction,
    onSort: columnId => {
      const isReversal =
        order?.columnId === columnId && order.direction === 'descending';
      setOrder({columnId, direction: isReversal ? 'ascending' : 'descending'});
    },
    onResetSort: () => setOrder(null),
  };
}
