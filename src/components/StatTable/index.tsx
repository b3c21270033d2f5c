import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {HorizontalScroller} from 'components/HorizontalScroller';
import {Text} from 'components/Text';
import type {ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';

import {LabelColumn} from './LabelColumn';
import {useStyles} from './styles';
import {useTableSort} from './useTableSort';
import {ValueColumn} from './ValueColumn';

interface StatTableProps {
  table: ReportTable;
  /** Shown until a heading is tapped and its explanation replaces it. */
  hint: string;
  /** Makes the labels of `table.rows` buttons. */
  onRowPress?: (rowKey: string) => void;
}

/** The headings of a longer table scroll out of view, so they are repeated below it. */
const MAX_ROWS_UNDER_ONE_HEADING = 9;

/**
 * A sortable table whose labels stay fixed while the values scroll sideways.
 * It extends into the horizontal padding of the `Panel` that holds it.
 */
export const StatTable = memo(function StatTableView({
  table,
  hint,
  onRowPress,
}: StatTableProps): ReactElement {
  const styles = useStyles();
  const {rows, sortColumn, direction, onSort, onResetSort} =
    useTableSort(table);
  const repeatsHeadings = rows.length > MAX_ROWS_UNDER_ONE_HEADING;
  return (
    <View>
      <View aria-live="polite" collapsable={false} style={styles.explanation}>
        <Text variant="caption" tone={sortColumn ? 'gold' : 'muted'}>
          {sortColumn
            ? translate('reports.table.explanation', {...sortColumn})
            : hint}
        </Text>
      </View>
      <View style={styles.table}>
        <LabelColumn
          table={table}
          rows={rows}
          onHeadingPress={onResetSort}
          onRowPress={onRowPress}
        />
        <HorizontalScroller style={styles.valueColumns}>
          {table.columns.map((column, columnIndex) => (
            <ValueColumn
              key={column.id}
              column={column}
              columnIndex={columnIndex}
              rows={rows}
              direction={column === sortColumn ? direction : undefined}
              repeatsHeading={repeatsHeadings}
              onSort={onSort}
            />
          ))}
        </HorizontalScroller>
      </View>
    </View>
  );
});
